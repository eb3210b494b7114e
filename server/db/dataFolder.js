/** How a command opens a data folder, which a server or a restore may be using too. */
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DATABASE_FILE, openBusiness } from './business.js';
import { takeLock } from './lock.js';
import { MIGRATIONS } from './migrations/index.js';
import { readStored } from './stored.js';

/** @typedef {{ create: boolean, readOnly?: boolean }} FolderOptions */

const LOCK_FILE = 'serve.lock';
/** Where a restore gets its copy ready. */
export const STAGING_FOLDER = 'restoring';
/** It exists only while a restore swaps the data, and names the folder that the old data goes to. */
export const SWAP_FILE = 'restore-unfinished';

/** @param {string} dir */
export const databaseIn = (dir) => path.join(dir, DATABASE_FILE);

/** @param {string} dir */
export const holdsBusiness = (dir) => existsSync(databaseIn(dir));

/**
 * Takes the folder for a server or a restore, and drops the copy that a cut-off restore left.
 * @param {string} dir
 * @returns {ReturnType<typeof takeLock>}
 */
export function lockDataFolder(dir) {
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  const letGo = takeLock(path.join(dir, LOCK_FILE));
  if (letGo) rmSync(path.join(dir, STAGING_FOLDER), { recursive: true, force: true });
  return letGo;
}

/** @param {string} dir */
function refuseDuringRestore(dir) {
  if (existsSync(path.join(dir, STAGING_FOLDER))) {
    const letGo = lockDataFolder(dir);
    if (!letGo) throw new Error(`A restore into ${dir} is running. Try again when it has ended.`);
    letGo();
  }
  if (existsSync(path.join(dir, SWAP_FILE))) {
    throw new Error(`A restore into ${dir} was cut off. Run the restore again.`);
  }
}

/** @param {string} dir */
export function requireBusiness(dir) {
  refuseDuringRestore(dir);
  if (!holdsBusiness(dir)) throw new Error(`${dir} holds no business. Check --data.`);
}

/**
 * Reading an older format takes a migration, which must not touch a folder that the older release
 * may be serving. So that is done to a copy, which closing throws away.
 * @param {string} dir
 */
function openCopy(dir) {
  const scratch = mkdtempSync(path.join(tmpdir(), 'lawn-care-crew-'));
  const discard = () => rmSync(scratch, { recursive: true, force: true });
  try {
    readStored(databaseIn(dir), (stored) => stored.copyTo(databaseIn(scratch)));
    const business = openBusiness(scratch);
    return { ...business, db: { ...business.db, close: () => (business.db.close(), discard()) } };
  } catch (error) {
    discard();
    throw error;
  }
}

/**
 * Never starts a business silently, since a mistyped path would look like lost data.
 * @param {string} dir
 * @param {FolderOptions} options
 */
export function openDataFolder(dir, { create, readOnly }) {
  if (create) refuseDuringRestore(dir);
  else requireBusiness(dir);
  const isNew = !holdsBusiness(dir);
  const isOld = () => readStored(databaseIn(dir), ({ format }) => format()) < MIGRATIONS.length;
  if (readOnly && !isNew && isOld()) return openCopy(dir);
  const business = openBusiness(dir, undefined, { migrateAlone: true });
  if (isNew) console.error(`Started a new business in ${business.dir}`);
  return business;
}

/**
 * @param {string} dir
 * @param {FolderOptions} options
 * @param {(business: import('./business.js').Business) => unknown} work
 */
export async function withDataFolder(dir, options, work) {
  const business = openDataFolder(dir, options);
  try {
    await work(business);
  } finally {
    business.db.close();
  }
}
