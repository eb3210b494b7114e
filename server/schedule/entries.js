/** The schedule as it is stored: stops without their work, and properties. */
import { Refusal } from '../Refusal.js';
import { readEach } from './bulk.js';

/**
 * @import { Visit } from '../../src/utils/rules/schedule.js'
 * @import { Status } from '../../src/utils/rules/snapshot.js'
 * @import { Database } from '../data/database.js'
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

const ENTRY = `stops.id, property_id AS propertyId, spelling_key AS key, stops.crew_id AS crewId,
  stops.date, sequence, details, extras, placement, cancelled, status`;

const PROPERTY = `properties.id, spelling_key AS key, customer_name AS customerName,
  street_line AS streetLine, address_line AS addressLine, lat, lng,
  position_source AS positionSource, phone`;

const ROUTES_PER_STATEMENT = 20;

/**
 * @param {Entry} entry
 * @returns {Details}
 */
export const detailsOf = (entry) => JSON.parse(entry.details);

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

/**
 * @param {Database} db
 * @param {string} condition
 * @param {(string | number)[]} parameters
 * @returns {Entry[]}
 */
export const entriesWhere = (db, condition, ...parameters) =>
  db.all(
    `SELECT ${ENTRY} FROM stops JOIN properties ON properties.id = property_id
    WHERE ${condition} ORDER BY date, crew_id, sequence, stops.rowid`,
    ...parameters,
  );

/**
 * CROSS JOIN makes SQLite start from the items.
 * @param {string} joins
 */
const entriesFrom = (joins) => `SELECT ${ENTRY} FROM json_each(?) AS item ${joins}
  CROSS JOIN properties ON properties.id = property_id
  ORDER BY stops.date, stops.crew_id, sequence, stops.rowid`;

/**
 * @param {Database} db
 * @param {Iterable<string>} ids
 * @returns {Iterable<Entry>}
 */
export const entriesByIds = (db, ids) =>
  readEach(db, entriesFrom('CROSS JOIN stops ON stops.id = item.value'), ids);

/**
 * Includes cancelled stops.
 * @param {Database} db
 * @param {Route[]} routes
 * @returns {Iterable<Entry>}
 */
export const entriesOnRoutes = (db, routes) =>
  readEach(
    db,
    entriesFrom(
      'CROSS JOIN stops ON stops.crew_id = item.value ->> 0 AND stops.date = item.value ->> 1',
    ),
    routes.map(({ crewId, date }) => [crewId, date]),
    ROUTES_PER_STATEMENT,
  );

/**
 * The stops at these properties that have been moved, once for each route that they were on.
 * @param {Database} db
 * @param {Iterable<string>} keys
 * @returns {Map<Entry, Route>}
 */
export function entriesMovedBefore(db, keys) {
  const rows = readEach(
    db,
    `SELECT ${ENTRY}, former.crew_id AS formerCrewId, former.date AS formerDate
    FROM json_each(?) AS item CROSS JOIN properties ON spelling_key = item.value
    CROSS JOIN stops ON property_id = properties.id AND placement > 1
    CROSS JOIN placements AS former ON stop_id = stops.id`,
    keys,
  );
  return new Map(
    Array.from(rows, ({ formerCrewId: crewId, formerDate: date, ...entry }) => [
      entry,
      { crewId, date },
    ]),
  );
}

/**
 * The visits to each property within some days of a date.
 * @param {Database} db
 * @param {{ key: string, date: string }[]} visits
 * @param {number} days
 * @returns {Iterable<Entry>}
 */
export const entriesNear = (db, visits, days) =>
  readEach(
    db,
    entriesFrom(`CROSS JOIN stops ON stops.id IN (
      SELECT near.id FROM properties AS place JOIN stops AS near ON near.property_id = place.id
      WHERE place.spelling_key = item.value ->> 0 AND near.date
        BETWEEN date(item.value ->> 1, '-${days} days') AND date(item.value ->> 1, '+${days} days'))`),
    new Map(visits.map(({ key, date }) => [key + date, [key, date]])).values(),
  );

/**
 * The stops that a request names, in the order of their routes.
 * @param {Database} db
 * @param {string[]} ids
 */
export function chosenEntries(db, ids) {
  const entries = entriesWhere(
    db,
    'stops.id IN (SELECT value FROM json_each(?))',
    JSON.stringify(ids),
  );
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
    `SELECT ${PROPERTY} FROM json_each(?) AS item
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
