/** Reads stops with their work. */
import { applyOperation } from '../../src/utils/rules/operationTable.js';
import { decidingChange, NO_WORK } from '../../src/utils/rules/stops.js';
import { refuse } from '../Refusal.js';

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from './business.js'
 * @typedef {object} StoredStop
 * @property {Stop} stop
 * @property {string} crewId
 * @property {string} propertyId
 * @property {Record<string, string>} extras The sheet's other columns, which phones never get.
 * @property {boolean} removed
 */

/** A completion stands, even on a stop that was cancelled meanwhile. */
export const ON_ROUTE = "(stops.cancelled = 0 OR stops.status = 'completed')";

const FROM = 'stops JOIN properties ON properties.id = stops.property_id';

/**
 * @param {Business} business
 * @param {string} condition
 * @param {(string | number)[]} parameters
 * @returns {StoredStop[]}
 */
const stopsBeforeWork = ({ db }, condition, ...parameters) =>
  db
    .all(
      `SELECT stops.*, customer_name, street_line, address_line, lat, lng, position_source, phone,
        ${ON_ROUTE} AS on_route
      FROM ${FROM} WHERE ${condition} ORDER BY stops.date, stops.sequence, stops.rowid`,
      ...parameters,
    )
    .map((row) => ({
      stop: {
        id: row.id,
        date: row.date,
        sequence: row.sequence,
        customerName: row.customer_name,
        streetLine: row.street_line,
        addressLine: row.address_line,
        lat: row.lat,
        lng: row.lng,
        positionFound: row.position_source === 'mapbox',
        phone: row.phone,
        ...JSON.parse(row.details),
        placement: row.placement,
        cancelled: row.cancelled === 1,
        lastVisit: null,
        ...NO_WORK,
      },
      crewId: row.crew_id,
      propertyId: row.property_id,
      extras: JSON.parse(row.extras),
      removed: row.on_route === 0,
    }));

/**
 * Applies these stops' operations: all of them, or those that meet a condition.
 * @param {Business} business
 * @param {StoredStop[]} stops
 * @param {string} [condition]
 * @param {string[]} parameters
 */
function replayWork({ db }, stops, condition = 'TRUE', ...parameters) {
  const byId = new Map(stops.map((stored) => [stored.stop.id, stored]));
  const rows = db.all(
    `SELECT stop_id, operations.id, body, services, at, placement, user_id, display_name,
      CASE WHEN erased THEN 'erased' WHEN remote_handle IS NOT NULL THEN 'full'
        WHEN photos.id IS NOT NULL THEN 'preview' ELSE 'record' END AS received
    FROM operations JOIN users ON users.id = user_id LEFT JOIN photos ON photos.id = operations.id
    WHERE stop_id IN (SELECT value FROM json_each(?)) AND ${condition} ORDER BY position`,
    ...[JSON.stringify([...byId.keys()]), ...parameters],
  );
  for (const { stop_id, body, at, placement, user_id, display_name } of rows) {
    const stored = /** @type {StoredStop} */ (byId.get(stop_id));
    const stamp = { at, authorId: user_id, authorName: display_name, placement };
    stored.stop = applyOperation(stored.stop, JSON.parse(body), stamp);
  }

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const { stop } of stops) {
    for (const photo of [...stop.photos, ...stop.removedPhotos]) {
      photo.received = rowsById.get(photo.id).received;
    }
    // What the crew saw when it completed the stop is what was done.
    const { services } = rowsById.get(decidingChange(stop)?.id) ?? {};
    if (services) stop.services = JSON.parse(services);
  }
  return stops;
}

/**
 * In the order of date and route.
 * @param {Business} business
 * @param {string} condition On the columns of `stops` and `properties`.
 * @param {(string | number)[]} parameters
 */
export const stopsWhere = (business, condition, ...parameters) =>
  replayWork(business, stopsBeforeWork(business, condition, ...parameters));

/**
 * Includes cancelled stops.
 * @param {Business} business
 * @param {string} crewId
 * @param {string} from
 */
export const stopsOfCrew = (business, crewId, from, to = from) =>
  stopsWhere(business, 'stops.crew_id = ? AND stops.date BETWEEN ? AND ?', crewId, from, to);

/**
 * @param {Business} business
 * @param {string} id
 */
function stopBeforeWork(business, id) {
  const [stored] = stopsBeforeWork(business, 'stops.id = ?', id);
  if (!stored) throw refuse('unknownStop');
  return stored;
}

/**
 * @param {Business} business
 * @param {string} id
 */
export const stopById = (business, id) => replayWork(business, [stopBeforeWork(business, id)])[0];

/**
 * A stop with only one of its operations applied, which is all that it takes to judge another.
 * @param {Business} business
 * @param {string} id
 * @param {string} [operationId]
 */
export function stopToJudge(business, id, operationId) {
  const stored = stopBeforeWork(business, id);
  if (operationId) replayWork(business, [stored], 'operations.id = ?', operationId);
  return stored.stop;
}

/**
 * Numbers each route from 1.
 * @param {StoredStop[]} stored Whole routes.
 */
export function onRoute(stored) {
  /** @type {Map<string, number>} */
  const counts = new Map();
  return stored
    .filter(({ removed }) => !removed)
    .map(({ stop, crewId }) => {
      const sequence = (counts.get(crewId + stop.date) ?? 0) + 1;
      counts.set(crewId + stop.date, sequence);
      return { ...stop, sequence };
    });
}

/** @param {StoredStop[]} stored */
export const removedWithWork = (stored) =>
  stored
    .filter(({ removed }) => removed)
    .map(({ stop }) => stop)
    .filter(({ changes, notes, photos, removedPhotos }) =>
      [changes, notes, photos, removedPhotos].some(({ length }) => length > 0),
    );
