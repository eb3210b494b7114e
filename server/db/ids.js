/**
 * Ids come from what a thing first was, so that a sheet loaded again into a restored folder gives
 * the same ones, and work that waits on a phone finds its stop.
 */
import { createHash } from 'node:crypto';
import { readEach } from './bulk.js';
import { idFrom } from './migrations/format2/ids.js';

export { idFrom };

/** @import { Database } from './database.js' */

/** @param {Iterable<unknown>} parts */
export function digestOf(parts) {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(JSON.stringify(part));
  return hash.digest('hex').slice(0, 32);
}

/**
 * An unused id for each seed. Equal seeds get different ids.
 * @param {Database} db
 * @param {'crews' | 'properties' | 'plans' | 'stops'} table
 * @param {string[]} seeds
 */
export function unusedIds(db, table, seeds) {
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
    open = open.filter((n) => taken.has(ids[n]));
  }
  return ids;
}
