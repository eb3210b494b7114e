/** Many rows to a statement, as JSON: a call into SQLite costs far more than a row does. */

/** @import { Database } from './database.js' */

const ITEMS_PER_STATEMENT = 500;

/** Stands for `json_each(?1)` where items have many fields: that parses an item again for each. */
export const PARSED_ITEMS = `(WITH items AS MATERIALIZED (
  SELECT jsonb(value) AS value FROM json_each(?1)) SELECT value FROM items)`;

/**
 * @template Item
 * @param {Iterable<Item>} items
 */
function* asJsonChunks(items) {
  let chunk = [];
  for (const item of items) {
    chunk.push(item);
    if (chunk.length < ITEMS_PER_STATEMENT) continue;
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
 * @param {string} sql As for `readJson`. Its first parameter is the items, for `json_each`.
 * @param {Iterable<unknown>} items
 * @param {(string | number)[]} parameters
 */
export const readEach = (db, sql, items, ...parameters) =>
  [...asJsonChunks(items)].flatMap((chunk) => readJson(db, sql, chunk, ...parameters));

/**
 * @param {Database} db
 * @param {string} sql Its first parameter is the items, for `json_each`.
 * @param {Iterable<unknown>} items
 * @param {(string | number)[]} parameters
 */
export function writeEach(db, sql, items, ...parameters) {
  for (const chunk of asJsonChunks(items)) db.run(sql, chunk, ...parameters);
}

/**
 * @template {{ id: string }} Item
 * @param {Item[]} items
 */
export const byId = (items) => new Map(items.map((item) => [item.id, item]));

/** @param {{ id: string }[]} items */
export const idsOf = (items) => items.map(({ id }) => id);

/**
 * The value of a key that must be there.
 * @template Key, Value
 * @param {Map<Key, Value>} map
 * @param {Key} key
 */
export function known(map, key) {
  const value = map.get(key);
  if (value === undefined) throw new Error(`Nothing is known of ${key}.`);
  return value;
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
