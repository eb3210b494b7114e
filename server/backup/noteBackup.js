import fs from 'node:fs/promises';
import path from 'node:path';
import { LAST_BACKUP_FILE } from '../db/backups.js';
import { isDiskFull } from '../db/diskFull.js';
import { writeWhole } from './files.js';

/**
 * Notes in the data folder when it was last backed up, for the office and the phones.
 * @param {string} dataDir
 * @param {string} backupDir
 * @param {{ madeAt: number, missingPhotos: number, isOffSite?: boolean }} backup
 */
export async function noteBackup(dataDir, backupDir, { isOffSite, ...facts }) {
  const [one, other] = await Promise.all([fs.stat(dataDir), fs.stat(backupDir)]);
  /** @type {import('../db/backups.js').Backup} */
  const backup = { ...facts, onSameDisk: one.dev === other.dev && !isOffSite };
  // A backup of a full disk is as good as any, though there is no room to say so.
  await writeWhole(path.join(dataDir, LAST_BACKUP_FILE), JSON.stringify(backup)).catch((error) => {
    if (!isDiskFull(error)) throw error;
  });
}
