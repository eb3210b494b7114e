import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { openDatabase } from './database.js';

export const DATABASE_FILE = 'business.db';

/**
 * Opens a data folder, which holds one business, and makes it if need be.
 * @param {string} dir
 * @param {() => number} [now]
 */
export function openBusiness(dir, now = Date.now) {
  // Private to its owner: it holds gate codes.
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  return { dir: path.resolve(dir), db: openDatabase(path.join(dir, DATABASE_FILE)), now };
}

/** @typedef {ReturnType<typeof openBusiness>} Business */
