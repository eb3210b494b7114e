import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { systemClock } from '../../src/utils/rules/clock.js';
import { openDatabase } from './database.js';

export const DATABASE_FILE = 'business.db';

/**
 * Opens a data folder, which holds one business, and makes it if need be.
 * @param {string} dir
 * @param {import('../../src/utils/rules/clock.js').Clock} [clock]
 * @param {Parameters<typeof openDatabase>[1]} [options]
 */
export function openBusiness(dir, clock = systemClock, options = {}) {
  // Private to its owner, whoever made the folder: it holds gate codes.
  mkdirSync(dir, { recursive: true });
  chmodSync(dir, 0o700);
  const file = path.resolve(dir, DATABASE_FILE);
  const db = openDatabase(file, options);
  for (const one of [file, `${file}-wal`, `${file}-shm`].filter(existsSync)) chmodSync(one, 0o600);
  return { dir: path.resolve(dir), db, clock, now: clock.now };
}

/** @typedef {ReturnType<typeof openBusiness>} Business */
