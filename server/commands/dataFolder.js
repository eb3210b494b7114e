import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'libsql';
import { DATABASE_FILE, openBusiness } from '../db/business.js';

const LOCK_FILE = 'serve.lock';

/**
 * Kept from the garbage collector, which would close them and so let go.
 * @type {Sqlite.Database[]}
 */
const heldLocks = [];

/** @param {string} dir */
export const holdsBusiness = (dir) => existsSync(path.join(dir, DATABASE_FILE));

/** @param {string} dir */
export function requireBusiness(dir) {
  if (!holdsBusiness(dir)) throw new Error(`${dir} holds no business. Check --data.`);
}

/**
 * Takes the folder for this process until it ends, however it ends. Node has no file lock of its
 * own, so this borrows SQLite's.
 * @param {string} dir
 * @returns {boolean} False if another process has it.
 */
export function lockDataFolder(dir) {
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  const file = path.join(dir, LOCK_FILE);
  writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const lock = new Sqlite(file, { timeout: 0 });
  try {
    lock.exec('PRAGMA journal_mode = OFF; BEGIN EXCLUSIVE');
  } catch (error) {
    if (/** @type {NodeJS.ErrnoException} */ (error).code === 'SQLITE_BUSY') return false;
    throw error;
  }
  heldLocks.push(lock);
  return true;
}

/**
 * Never starts a business silently, since a mistyped path would look like lost data.
 * @param {string} dir
 * @param {{ create: boolean }} options
 */
export function openDataFolder(dir, { create }) {
  if (!create) requireBusiness(dir);
  const isNew = !holdsBusiness(dir);
  const business = openBusiness(dir);
  if (isNew) console.error(`Started a new business in ${business.dir}`);
  return business;
}

/**
 * @param {string} dir
 * @param {{ create: boolean }} options
 * @param {(business: import('../db/business.js').Business) => unknown} work
 */
export async function withDataFolder(dir, options, work) {
  const business = openDataFolder(dir, options);
  try {
    await work(business);
  } finally {
    business.db.close();
  }
}
