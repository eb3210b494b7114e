import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { messageOf } from '../forms/english.js';
import { DATABASE_FILE, openBusiness } from '../db/business.js';
import { listPeople } from '../accounts/people.js';
import {
  copyPhotos,
  copyPrivately,
  makePrivateFolder,
  nullIfMissing,
  PHOTOS_FOLDER,
  photoFilesIn,
} from './files.js';
import { countPhotos, photoHandlesIn, query } from './stored.js';

/**
 * @typedef {'erased' | 'deactivated' | 'password' | 'administrator'} Undone
 *   A change to an account that was made after the backup, and that the restore takes back.
 * @typedef {import('../accounts/people.js').Person & { undone: Undone[] }} RestoredPerson
 */

const STAGING_FOLDER = 'restoring';
// A folder that was copied by other means may have its last commits in the write-ahead log.
const DATABASE_PARTS = [DATABASE_FILE, `${DATABASE_FILE}-wal`];
const REPLACED = [...DATABASE_PARTS, `${DATABASE_FILE}-shm`, PHOTOS_FOLDER];

/** @param {string} dir */
const databaseIn = (dir) => path.join(dir, DATABASE_FILE);

/**
 * Null if the folder has no database, or one too damaged to read: a usual reason to restore.
 * @param {string} dir
 */
function accountRowsIn(dir) {
  if (!existsSync(databaseIn(dir))) return null;
  try {
    return new Map(query(databaseIn(dir), 'SELECT * FROM users').map((row) => [row.id, row]));
  } catch {
    return null;
  }
}

/**
 * @param {Record<string, unknown>} restored
 * @param {Record<string, unknown> | undefined} replaced
 * @returns {Undone[]}
 */
function undoneChanges(restored, replaced) {
  if (!replaced) return [];
  if (replaced.email === null) return ['erased'];
  /** @type {Undone[]} */
  const undone = [];
  if (replaced.deactivated_at && !restored.deactivated_at) undone.push('deactivated');
  if (restored.password_hash && restored.password_hash !== replaced.password_hash) {
    undone.push('password');
  }
  if (restored.is_admin && !replaced.is_admin) undone.push('administrator');
  return undone;
}

/**
 * Copies the database, checks it, and ends the sessions and links in the copy.
 * @param {string} source
 * @param {string} staging
 */
async function stageDatabase(source, staging) {
  for (const name of DATABASE_PARTS) {
    await copyPrivately(path.join(source, name), path.join(staging, name)).catch(nullIfMissing);
  }
  try {
    const [{ integrity_check: verdict }] = query(databaseIn(staging), 'PRAGMA integrity_check(1)');
    if (verdict !== 'ok') throw new Error(verdict);
    query(databaseIn(staging), 'SELECT 1 FROM users, stops LIMIT 1');
  } catch (error) {
    throw new Error(`The database in ${source} is damaged (${messageOf(error)}). Nothing changed.`);
  }

  const business = openBusiness(staging);
  const { db } = business;
  try {
    db.transaction(() => db.exec('DELETE FROM tokens; UPDATE links SET expires_at = 0'));
    const rows = new Map(db.all('SELECT * FROM users').map((row) => [row.id, row]));
    return listPeople(business).map((person) => ({ person, row: rows.get(person.id) }));
  } finally {
    db.close();
  }
}

/**
 * @param {string[]} names Those that are missing are passed over.
 * @param {string} from
 * @param {string} to
 */
async function move(names, from, to) {
  for (const name of names) {
    await fs.rename(path.join(from, name), path.join(to, name)).catch(nullIfMissing);
  }
}

/**
 * Moves the present data to a folder within `dir`, which may be a disk of its own.
 * @param {string} dir
 */
async function setAside(dir) {
  if (!REPLACED.some((name) => existsSync(path.join(dir, name)))) return null;
  const date = utcTimestamp(Date.now()).slice(0, 10);
  const kept = await fs.mkdtemp(path.join(dir, `before-restore-${date}-`));
  await move(REPLACED, dir, kept);
  return kept;
}

/**
 * The caller holds the data folder's lock. Nothing is replaced until the whole copy is ready.
 * @param {string} source
 * @param {string} dir
 */
export async function restoreBackup(source, dir) {
  const staging = path.join(dir, STAGING_FOLDER);
  await makePrivateFolder(dir);
  await fs.rm(staging, { recursive: true, force: true });
  await makePrivateFolder(staging);
  try {
    const accounts = await stageDatabase(source, staging);
    await copyPhotos(source, staging);
    const counts = countPhotos(photoHandlesIn(databaseIn(staging)), await photoFilesIn(staging));
    const replacedRows = accountRowsIn(dir);
    const keptIn = await setAside(dir);
    await move([PHOTOS_FOLDER, ...DATABASE_PARTS.toReversed()], staging, dir);

    /** @type {RestoredPerson[]} */
    const people = accounts.map(({ person, row }) => ({
      ...person,
      undone: undoneChanges(row, replacedRows?.get(person.id)),
    }));
    return { ...counts, people, keptIn, wasCompared: replacedRows !== null };
  } finally {
    await fs.rm(staging, { recursive: true, force: true });
  }
}
