/** Properties, which the office calls customers. */
import { byId, PARSED_ITEMS, readEach, readJson, writeEach } from '../db/bulk.js';
import { unusedIds } from '../db/ids.js';
import { addressOf, BLANK_CUSTOMER, CUSTOMER_FIELD_NAMES, pick } from '../forms/fields.js';
import { Refusal } from '../Refusal.js';
import { inOtherTowns, searchText, spellingKey, streetSpelling, wordsOf } from './spelling.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Customer } from '../forms/fields.js'
 * @import { Property } from '../forms/schedule.js'
 * @typedef {Pick<Customer, 'customerName' | 'streetLine' | 'locality'>} Place
 */

const SEARCH_WORDS_MAX = 8;

/** @param {{ propertyId: string }[]} things */
export const propertyIdsOf = (things) => things.map(({ propertyId }) => propertyId);

/**
 * @param {Business} business
 * @param {Iterable<string>} ids
 * @returns {Map<string, Property>}
 */
export const propertiesWithIds = ({ db }, ids) =>
  byId(
    readEach(
      db,
      'SELECT body AS json FROM properties WHERE id IN (SELECT value FROM json_each(?))',
      new Set(ids),
    ),
  );

/**
 * @param {Business} business
 * @param {string} id
 */
export function propertyById(business, id) {
  const property = propertiesWithIds(business, [id]).get(id);
  if (!property) throw new Refusal('notFound', 'The server does not know this customer.');
  if (!property.removed) return property;
  const why = property.joinedTo ? 'has been joined to another customer' : 'has been taken back';
  throw new Refusal('conflict', `${property.customerName} ${why}.`);
}

/**
 * @param {Business} business
 * @returns {Property[]}
 */
export const allProperties = ({ db }) =>
  readJson(db, 'SELECT body AS json FROM properties ORDER BY rowid').filter(
    ({ removed }) => !removed,
  );

/**
 * For each place, the properties that it can be: those of the same name and street, however spelt,
 * that are not in another town. Where some name its town, one that names none is not among them.
 * @param {Business} business
 * @param {Place[]} places
 * @returns {Property[][]}
 */
export function propertiesAt(business, places) {
  const keys = places.map(spellingKey);
  /** @type {Map<string, Property[]>} */
  const spelt = new Map();
  const sql = `SELECT json_array(spelling_key, json(body)) AS json FROM properties
    WHERE spelling_key IN (SELECT value FROM json_each(?)) ORDER BY rowid`;
  for (const [key, property] of readEach(business.db, sql, new Set(keys))) {
    spelt.set(key, [...(spelt.get(key) ?? []), property]);
  }
  /** @type {(property?: Property) => Property[]} */
  const present = (property) => {
    if (!property?.joinedTo) return property && !property.removed ? [property] : [];
    return present(propertiesWithIds(business, [property.joinedTo]).get(property.joinedTo));
  };
  return places.map((place, n) => {
    const possible = (spelt.get(keys[n]) ?? []).filter((one) => !inOtherTowns(one, place));
    const found = [...byId(possible.flatMap(present)).values()];
    const inTown = found.filter(({ locality }) => locality && place.locality);
    return inTown.length > 0 ? inTown : found;
  });
}

/**
 * New properties, not yet saved.
 * @param {Business} business
 * @param {(Place & Partial<Customer> & Partial<Pick<Property, 'otherColumns'>>)[]} customers
 * @returns {Property[]}
 */
export function newProperties({ db }, customers) {
  const ids = unusedIds(db, 'properties', customers.map(spellingKey));
  return customers.map((customer, n) => ({
    ...BLANK_CUSTOMER,
    ...pick(customer, CUSTOMER_FIELD_NAMES),
    id: ids[n],
    positionSource: null,
    otherColumns: customer.otherColumns ?? {},
    former: [],
    removed: false,
    joinedTo: null,
  }));
}

/**
 * Those whose name or address holds every word, in any order. Those where the words begin a word
 * come first, so that "oak" finds Oak Lane before Roanoak.
 * @param {Business} business
 * @param {string} query
 * @param {number} limit
 * @returns {Property[]}
 */
export function searchProperties({ db }, query, limit) {
  const words = wordsOf(query).slice(0, SEARCH_WORDS_MAX);
  if (words.length === 0) return [];
  const holdsAll = words
    .map(() => '(instr(search_text, ?) OR instr(search_text, ?))')
    .join(' AND ');
  const beginnings = words.map(() => '(instr(search_text, ?) > 0)').join(' + ');
  return readJson(
    db,
    `SELECT body AS json FROM properties WHERE ${holdsAll} AND NOT body ->> 'removed'
    ORDER BY ${beginnings} DESC, search_text LIMIT ?`,
    ...words.flatMap((word) => [word, ` ${streetSpelling(word)} `]),
    ...words.map((word) => ` ${word}`),
    limit,
  );
}

/**
 * @param {Business} business
 * @param {Property[]} properties
 */
export const writeProperties = ({ db }, properties) =>
  writeEach(
    db,
    `INSERT INTO properties (id, spelling_key, search_text, body)
    SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM ${PARSED_ITEMS} WHERE TRUE
    ON CONFLICT DO UPDATE SET spelling_key = excluded.spelling_key,
      search_text = excluded.search_text, body = excluded.body`,
    properties.map((one) => [
      one.id,
      spellingKey(one),
      searchText(`${one.customerName} ${addressOf(one)}`),
      one,
    ]),
  );
