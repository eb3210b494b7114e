/** Reads stops with their work. */
import { NO_WORK } from '../../src/utils/rules/stops.js';
import { withWork } from '../work/stops.js';

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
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
export const stopsBeforeWork = ({ db }, condition, ...parameters) =>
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
        ...NO_WORK,
      },
      crewId: row.crew_id,
      propertyId: row.property_id,
      extras: JSON.parse(row.extras),
      removed: row.on_route === 0,
    }));

/**
 * In the order of date and route.
 * @param {Business} business
 * @param {string} condition On the columns of `stops` and `properties`.
 * @param {(string | number)[]} parameters
 */
export const stopsWhere = (business, condition, ...parameters) => {
  const stored = stopsBeforeWork(business, condition, ...parameters);
  const stops = withWork(
    business,
    stored.map(({ stop }) => stop),
  );
  return stored.map((one, n) => ({ ...one, stop: stops[n] }));
};

/**
 * Includes cancelled stops.
 * @param {Business} business
 * @param {string} crewId
 * @param {string} from
 */
export const stopsOfCrew = (business, crewId, from, to = from) =>
  stopsWhere(business, 'stops.crew_id = ? AND stops.date BETWEEN ? AND ?', crewId, from, to);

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
