/** One property's visits, and the proof of one. */
import { listCrews } from '../accounts/crews.js';
import { refuse } from '../Refusal.js';
import { ON_ROUTE, stopsWhere } from '../schedule/storedStops.js';
import { Refusal } from '../Refusal.js';

/** @type {(business: Business, id: string) => import('../schedule/storedStops.js').StoredStop} */
function stopById(business, id) {
  const [stored] = stopsWhere(business, 'stops.id = ?', id);
  if (!stored) throw refuse('unknownStop');
  return stored;
}

/**
 * @import { Proof, PropertyRecord } from '../forms/records.js'
 * @import { Business } from '../db/business.js'
 */

export const PROPERTY_COLUMNS = `id, customer_name AS customerName, street_line AS streetLine,
  address_line AS addressLine, phone`;

/** A cancelled stop is on record only if a crew had worked on it. */
export const ON_RECORD = `(${ON_ROUTE} OR EXISTS (SELECT 1 FROM operations WHERE stop_id = stops.id))`;

/** @param {Business} business */
export const crewNames = (business) =>
  new Map(listCrews(business).map(({ id, name }) => [id, name]));

/**
 * The visits from today on, and those of the latest few days before it, so that years of history
 * cost nothing until they are asked for.
 * @param {Business} business
 * @param {string} id
 * @param {{ today: string, until?: string, days: number }} window
 * @returns {PropertyRecord}
 */
export function propertyRecord(business, id, { today, until = today, days }) {
  const { db } = business;
  const [property] = db.all(`SELECT ${PROPERTY_COLUMNS} FROM properties WHERE id = ?`, id);
  if (!property) throw new Refusal('notFound', 'The server does not know this property.');

  const pastDates = db
    .all(
      `SELECT DISTINCT date FROM stops
       WHERE property_id = ? AND date < ? AND date <= ? AND ${ON_RECORD}
       ORDER BY date DESC LIMIT ?`,
      ...[id, today, until, days + 1],
    )
    .map(({ date }) => date);
  const shownDates = pastDates.slice(0, days);
  const names = crewNames(business);
  /**
   * @param {string} dates
   * @param {string[]} parameters
   */
  const visits = (dates, ...parameters) =>
    stopsWhere(
      business,
      `stops.property_id = ? AND stops.date ${dates} AND ${ON_RECORD}`,
      ...[id, ...parameters],
    ).map(({ stop, crewId }) => ({
      ...stop,
      crewId,
      crewName: names.get(crewId) ?? '',
      propertyId: id,
    }));
  return {
    property,
    coming: visits('>= ?', today),
    past: visits('BETWEEN ? AND ?', shownDates.at(-1) ?? '', shownDates[0] ?? '').reverse(),
    more: pastDates.length > days,
  };
}

/**
 * Only what a customer may see: each field is named here, so a new one never leaks.
 * @param {Business} business
 * @param {string} stopId
 * @returns {Proof}
 */
export function proofOf(business, stopId) {
  const { stop, crewId, propertyId } = stopById(business, stopId);
  return {
    propertyId,
    customerName: stop.customerName,
    addressLine: stop.addressLine,
    date: stop.date,
    services: stop.services,
    status: stop.status,
    completedAt: stop.completedAt,
    crewName: crewNames(business).get(crewId) ?? '',
    photos: keptPhotos(stop).map(({ id, phase, at, received }) => ({ id, phase, at, received })),
  };
}

/** @param {import('../../src/utils/rules/snapshot.js').Stop} stop */
export const keptPhotos = (stop) => stop.photos.filter(({ received }) => received !== 'erased');
