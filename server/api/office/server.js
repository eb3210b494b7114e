import fs from 'node:fs/promises';
import { utcTimestamp } from '../../../src/utils/rules/dates.js';
import { lastBackup, lastRestore } from '../../db/backups.js';
import { serverClockAheadMs } from '../phoneClocks.js';

const HOUR_MS = 3_600_000;
// A nightly backup is late once a night has been missed.
const BACKUP_DUE_MS = 30 * HOUR_MS;
// Ten crews' photos, with their backup, take this in about two weeks.
const LOW_DISK_BYTES = 5e9;
const RESTORE_NEWS_MS = 7 * 24 * HOUR_MS;

/** @param {import('../../db/business.js').Business} business */
async function serverState(business) {
  const [disk, folder] = await Promise.all([fs.statfs(business.dir), fs.stat(business.dir)]);
  const [backup, restore, now] = [lastBackup(business), lastRestore(business), business.now()];
  const freeBytes = disk.bavail * disk.bsize;
  const ageMs = now - (backup?.madeAt ?? folder.birthtimeMs);
  return {
    backup: backup && {
      madeAt: utcTimestamp(backup.madeAt),
      ageMs,
      onSameDisk: backup.onSameDisk,
      missingPhotos: backup.missingPhotos,
    },
    // A backup from the future was made under a wrong clock, and proves nothing.
    isBackupLate: Math.abs(ageMs) > BACKUP_DUE_MS,
    freeBytes,
    isDiskLow: freeBytes < LOW_DISK_BYTES,
    clockAheadMs: serverClockAheadMs(business),
    restoredAt: restore && now - restore.at < RESTORE_NEWS_MS ? utcTimestamp(restore.at) : null,
  };
}

/** @typedef {Awaited<ReturnType<typeof serverState>>} ServerState */

/** @type {import('../../app.js').Routes} */
export async function serverRoutes(app, { business }) {
  app.get('/office/server', () => serverState(business));
}
