/** The schedule as it is stored: stops without their work, and properties. */
import { Refusal } from '../Refusal.js';
import { sharing } from '../import/read/sharing.js';
import { grouped, readEach, readJson } from '../db/bulk.js';

/**
 * @import { Visit } from '../forms/schedule.js'
 * @import { Status } from '../../src/utils/rules/snapshot.js'
 * @import { Database } from '../db/database.js'
 * @typedef {{ crewId: string, date: string }} Route One crew's day.
 */

/**
 * @typedef {object} Place
 * @property {string} customerName
 * @property {string} streetLine
 * @property {string} addressLine
 * @property {number | null} lat
 * @property {number | null} lng
 */

/**
 * @typedef {Place & { id: string, key: string, phone: string, positionSource: string | null }} Property
 * @typedef {Visit & Partial<Place>} Details Place fields are here only where they differ from the
 *   property's.
 */

/**
 * @typedef {object} Entry
 * @property {string} id
 * @property {string} propertyId
 * @property {string} key Its property's spelling key.
 * @property {string} crewId
 * @property {string} date
 * @property {number} sequence
 * @property {string} details As JSON.
 * @property {string} extras As JSON.
 * @property {number} placement
 * @property {0 | 1} cancelled
 * @property {Status} status
 */

/** @type {Visit} */
export const BLANK_VISIT = {
  windowStart: null,
  windowEnd: null,
  services: [],
  estMinutes: null,
  instructions: '',
  accessNotes: '',
};

export const VISIT_FIELDS = /** @type {(keyof Visit)[]} */ (Object.keys(BLANK_VISIT));

const ENTRY = `json_array(stops.id, property_id, spelling_key, stops.crew_id, stops.date, sequence,
  details, extras, placement, cancelled, status)`;

/** A condition on stops, whose parameter is a list of ids as JSON. */
export const AMONG_IDS = 'stops.id IN (SELECT value FROM json_each(?))';

const ROUTES_PER_STATEMENT = 20;

/**
 * @param {Entry} entry
 * @returns {Details}
 */
export const detailsOf = (entry) => JSON.parse(entry.details);

/**
 * Whether its details hold anything of a place, found without parsing them. Few do.
 * @param {Entry} entry
 */
export const hasOwnPlace = ({ details }) => /"(customerName|addressLine|lat)":/.test(details);

/** @param {Entry} entry */
export const isOnRoute = ({ cancelled, status }) => !cancelled || status === 'completed';

/** @param {Entry} entry */
export const isScheduled = ({ status }) => status === 'scheduled';

/** @param {Route} route */
export const routeKey = ({ crewId, date }) => `${date} ${crewId}`;

/**
 * @param {Route} one
 * @param {Route} other
 */
export const sameRoute = (one, other) => one.crewId === other.crewId && one.date === other.date;

/**
 * The same for any spelling or order of the same services.
 * @param {{ services: string[] }} visit
 */
export const servicesKey = ({ services }) =>
  services
    .map((service) => service.toLowerCase())
    .sort()
    .join(';');

/** Makes entries that share their equal texts, since a large sheet reads 50,000 of them. */
function entryMaker() {
  const shared = sharing();
  /** @type {(columns: any[]) => Entry} */
  return ([id, propertyId, key, crewId, date, sequence, details, extras, ...state]) => ({
    id,
    propertyId: shared(propertyId),
    key: shared(key),
    crewId: shared(crewId),
    date,
    sequence,
    details: shared(details),
    extras: shared(extras),
    placement: state[0],
    cancelled: state[1],
    status: state[2],
  });
}

/**
 * @param {Database} db
 * @param {string} condition
 * @param {(string | number)[]} parameters
 */
export const entriesWhere = (db, condition, ...parameters) =>
  readJson(
    db,
    `SELECT ${ENTRY} AS json FROM stops JOIN properties ON properties.id = property_id
    WHERE ${condition} ORDER BY date, crew_id, sequence, stops.rowid`,
    ...parameters,
  ).map(entryMaker());

/**
 * CROSS JOIN makes SQLite start from the items.
 * @param {Database} db
 * @param {string} joins Those that lead from `item` to `stops` and `properties`.
 * @param {Iterable<unknown>} items
 * @param {number} [size]
 */
function* entriesFor(db, joins, items, size) {
  const sql = `SELECT ${ENTRY} AS json FROM json_each(?) AS item CROSS JOIN ${joins}
    ORDER BY item.key, sequence, stops.rowid`;
  const entryOf = entryMaker();
  for (const columns of readEach(db, sql, items, size)) yield entryOf(columns);
}

const WITH_PROPERTY = 'CROSS JOIN properties ON properties.id = property_id';

/**
 * @param {Database} db
 * @param {Iterable<string>} ids
 */
export const entriesByIds = (db, ids) =>
  entriesFor(db, `stops ON stops.id = item.value ${WITH_PROPERTY}`, ids);

/**
 * Includes cancelled stops.
 * @param {Database} db
 * @param {Route[]} routes
 */
export const entriesOnRoutes = (db, routes) =>
  entriesFor(
    db,
    `stops ON crew_id = item.value ->> 0 AND date = item.value ->> 1 ${WITH_PROPERTY}`,
    routes.map(({ crewId, date }) => [crewId, date]),
    ROUTES_PER_STATEMENT,
  );

/**
 * The visits to each property within some days of a date. One may come more than once.
 * @param {Database} db
 * @param {{ key: string, date: string }[]} visits
 * @param {number} days
 */
export function entriesNear(db, visits, days) {
  function* distinct() {
    for (const [key, group] of grouped(visits, (visit) => visit.key)) {
      for (const date of new Set(group.map((visit) => visit.date))) yield [key, date];
    }
  }
  return entriesFor(
    db,
    `properties ON spelling_key = item.value ->> 0
    CROSS JOIN stops ON property_id = properties.id AND date
      BETWEEN date(item.value ->> 1, '-${days} days') AND date(item.value ->> 1, '+${days} days')`,
    distinct(),
  );
}

/**
 * The stops at these places that were once on these routes, and are now on another.
 * @param {Database} db
 * @param {(Route & { key: string })[]} visits
 * @returns {Map<Entry, Route>} A stop comes once for each of the routes.
 */
export function entriesMovedFrom(db, visits) {
  const routes = new Set(visits.map(routeKey));
  const rows = readEach(
    db,
    `SELECT json_array(${ENTRY}, former.crew_id, former.date) AS json
    FROM json_each(?) AS item CROSS JOIN properties ON spelling_key = item.value
    CROSS JOIN stops ON property_id = properties.id
      AND EXISTS (SELECT 1 FROM placements WHERE stop_id = stops.id AND number = 2)
    CROSS JOIN placements AS former ON stop_id = stops.id
      AND (former.crew_id, former.date) <> (stops.crew_id, stops.date)`,
    new Set(visits.map(({ key }) => key)),
  );
  const entryOf = entryMaker();
  const moved = new Map();
  for (const [columns, crewId, date] of rows) {
    if (routes.has(routeKey({ crewId, date }))) moved.set(entryOf(columns), { crewId, date });
  }
  return moved;
}

/**
 * The stops that a request names, in the order of their routes.
 * @param {Database} db
 * @param {string[]} ids
 */
export function chosenEntries(db, ids) {
  const entries = entriesWhere(db, AMONG_IDS, JSON.stringify(ids));
  if (entries.length === new Set(ids).size) return entries;
  throw new Refusal('notFound', 'The server does not know this stop.');
}

/**
 * @param {Database} db
 * @param {'id' | 'spelling_key'} column
 * @param {Iterable<string>} values
 * @returns {Iterable<Property>}
 */
export const propertiesBy = (db, column, values) =>
  readEach(
    db,
    `SELECT json_object('id', properties.id, 'key', spelling_key, 'customerName', customer_name,
      'streetLine', street_line, 'addressLine', address_line, 'lat', lat, 'lng', lng,
      'positionSource', position_source, 'phone', phone) AS json
    FROM json_each(?) AS item
    CROSS JOIN properties ON properties.${column} = item.value`,
    new Set(values),
  );

/**
 * @param {Database} db
 * @param {string} id
 */
export function propertyById(db, id) {
  const [property] = propertiesBy(db, 'id', [id]);
  if (!property) throw new Refusal('notFound', 'The server does not know this customer.');
  return property;
}
