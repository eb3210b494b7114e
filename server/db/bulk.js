/** Many rows to a statement, as JSON: a call into SQLite costs far more than a row does. */

/** @import { Database } from './database.js' */

const ITEMS_PER_STATEMENT = 500;

/**
 * @template Item
 * @param {Iterable<Item>} items
 * @param {number} [size]
 */
export function* asJsonChunks(items, size = ITEMS_PER_STATEMENT) {
  let chunk = [];
  for (const item of items) {
    chunk.push(item);
    if (chunk.length < size) continue;
    yield JSON.stringify(chunk);
    chunk = [];
  }
  if (chunk.length > 0) yield JSON.stringify(chunk);
}

/**
 * @param {Database} db
 * @param {string} sql Gives each row as one column, named `json`.
 * @param {(string | number)[]} parameters
 * @returns {any[]}
 */
export function readJson(db, sql, ...parameters) {
  const [{ list }] = db.all(`SELECT group_concat(json) AS list FROM (${sql})`, ...parameters);
  return JSON.parse(`[${list ?? ''}]`);
}

/**
 * @param {Database} db
 * @param {string} sql As for `readJson`. It reads the items from `json_each(?)`.
 * @param {Iterable<unknown>} items
 * @param {number} [size] Fewer for items that each give many rows.
 */
export function* readEach(db, sql, items, size) {
  for (const chunk of asJsonChunks(items, size)) yield* readJson(db, sql, chunk);
}

/**
 * @template Item, Key
 * @param {Iterable<Item>} items
 * @param {(item: Item) => Key} keyOf
 */
export function grouped(items, keyOf) {
  /** @type {Map<Key, Item[]>} */
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
