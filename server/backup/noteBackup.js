import fs from 'node:fs/promises';
import path from 'node:path';
import { LAST_BACKUP_FILE, lastBackup } from '../db/backups.js';
import { isDiskFull } from '../db/diskFull.js';
import { daysIn } from './backupFolder.js';
import { realPath, writeWhole } from './files.js';

/**
 * Notes in the data folder when it was last backed up, for the office and the phones.
 * @param {string} dataDir
 * @param {string} backupDir
 * @param {{ madeAt: number, missingPhotos: number, isOffSite?: boolean }} backup
 */
export async function noteBackup(dataDir, backupDir, { isOffSite, ...facts }) {
  const [one, other] = await Promise.all([fs.stat(dataDir), fs.stat(backupDir)]);
  const [folder, last] = [await realPath(backupDir), lastBackup({ dir: dataDir })];
  const days = await daysIn(folder);
  const earliestAt = Math.min(
    ...days.flatMap(({ madeAt }) => (madeAt ? Date.parse(madeAt) : [])),
    // One backup into another folder leaves the usual folder's days as they are.
    last && last.folder !== folder ? last.earliestAt : Infinity,
  );
  const onSameDisk = one.dev === other.dev && !isOffSite;
  /** @type {import('../db/backups.js').Backup} */
  const backup = { ...facts, onSameDisk, folder, earliestAt };
  // A backup of a full disk is as good as any, though there is no room to say so.
  await writeWhole(path.join(dataDir, LAST_BACKUP_FILE), JSON.stringify(backup)).catch((error) => {
    if (!isDiskFull(error)) throw error;
  });
}
