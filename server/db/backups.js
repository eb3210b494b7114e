/** What a data folder knows of its last backup and its last restore. */
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { parseJson } from '../../src/utils/rules/json.js';

/** @import { Business } from './business.js' */

/** A file of its own, because a backup writes nothing to the database that it copies. */
export const LAST_BACKUP_FILE = 'last-backup.json';

const backupSchema = z.object({
  madeAt: z.number(),
  onSameDisk: z.boolean(),
  missingPhotos: z.number(),
  folder: z.string(),
  /** When the earliest day that can be restored was backed up. */
  earliestAt: z.number(),
});

/** @typedef {z.infer<typeof backupSchema>} Backup */

/** @param {Pick<Business, 'dir'>} business */
export function lastBackup({ dir }) {
  const file = path.join(dir, LAST_BACKUP_FILE);
  return existsSync(file) ? parseJson(backupSchema, readFileSync(file, 'utf8')) : null;
}

/**
 * Whichever day is restored, it holds everything that was confirmed before this time. A backup that
 * is dated in the future was made by a wrong clock, and vouches for nothing.
 * @param {Backup | null} backup
 * @param {number} now
 */
export const backedUpUntil = (backup, now) =>
  backup && backup.madeAt <= now ? backup.earliestAt : 0;

/**
 * @param {Business} business
 * @returns {{ id: string, at: number, backupMadeAt: number | null } | null}
 */
export const lastRestore = ({ db }) =>
  db.all(
    'SELECT id, at, backup_made_at AS backupMadeAt FROM restores ORDER BY rowid DESC LIMIT 1',
  )[0] ?? null;

/**
 * @param {Business} business
 * @param {number | null} backupMadeAt Null for a plain copy of a data folder.
 */
export function noteRestore({ db, now }, backupMadeAt) {
  const sql = 'INSERT INTO restores (id, at, backup_made_at) VALUES (?, ?, ?)';
  db.run(sql, randomUUID(), now(), backupMadeAt);
}
