/**
 * Ids come from what a thing first was, so that a sheet loaded again into a restored folder gives
 * the same ones, and work that waits on a phone finds its stop.
 */
import { createHash } from 'node:crypto';
import { readEach } from './bulk.js';

/** @import { Database } from './database.js' */

/** @param {Iterable<unknown>} parts */
export function digestOf(parts) {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(JSON.stringify(part));
  return hash.digest('hex').slice(0, 32);
}

/**
 * Shaped as a UUID of version 8, since 0.1.0's ids were UUIDs.
 * @param {string} seed
 * @param {number} [attempt]
 */
export function idFrom(seed, attempt = 0) {
  const hex = digestOf([[seed, attempt]]);
  const [version, variant] = [`8${hex.slice(13, 16)}`, `8${hex.slice(17, 20)}`];
  return [hex.slice(0, 8), hex.slice(8, 12), version, variant, hex.slice(20)].join('-');
}

/**
 * An unused id for each seed. Equal seeds get different ids.
 * @param {Database} db
 * @param {'crews' | 'properties' | 'stops'} table
 * @param {string[]} seeds
 * @param {Set<string>} [reserved] Ids that are about to be used.
 */
export function unusedIds(db, table, seeds, reserved = new Set()) {
  /** @type {Map<string, number>} */
  const attempts = new Map();
  /** @type {string[]} */
  const ids = [];
  const sql = `SELECT json_quote(${table}.id) AS json
    FROM json_each(?) AS item CROSS JOIN ${table} ON ${table}.id = item.value`;
  for (let open = [...seeds.keys()]; open.length > 0;) {
    for (const n of open) {
      const attempt = attempts.get(seeds[n]) ?? 0;
      attempts.set(seeds[n], attempt + 1);
      ids[n] = idFrom(seeds[n], attempt);
    }
    const tried = open.map((n) => ids[n]);
    const taken = new Set(readEach(db, sql, tried));
    open = open.filter((n) => taken.has(ids[n]) || reserved.has(ids[n]));
  }
  return ids;
}

/**
 * Holds the time and services, so that after a restore no other visit takes a waiting completion.
 * @param {{ crewId: string, date: string }} slot
 * @param {string} placeKey
 * @param {{ windowStart: string | null, services: string[] }} visit
 */
export const stopSeed = ({ crewId, date }, placeKey, { windowStart, services }) =>
  JSON.stringify([crewId, date, placeKey, windowStart, services]);
