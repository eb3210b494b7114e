import { existsSync } from 'node:fs';
import path from 'node:path';
import { DATABASE_FILE, openBusiness } from '../data/business.js';

/**
 * Never starts a business silently, since a mistyped path would look like lost data.
 * @param {string} dir
 * @param {{ create: boolean }} options
 */
export function openDataFolder(dir, { create }) {
  const isNew = !existsSync(path.join(dir, DATABASE_FILE));
  if (isNew && !create) throw new Error(`${dir} holds no business. Check --data.`);
  const business = openBusiness(dir);
  if (isNew) console.error(`Started a new business in ${business.dir}`);
  return business;
}

/**
 * @param {string} dir
 * @param {{ create: boolean }} options
 * @param {(business: import('../data/business.js').Business) => unknown} work
 */
export async function withDataFolder(dir, options, work) {
  const business = openDataFolder(dir, options);
  try {
    await work(business);
  } finally {
    business.db.close();
  }
}
