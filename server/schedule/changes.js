/** The changes that the office's actions and a sheet are made of. Each takes many things at once. */
import { isDeepStrictEqual } from 'node:util';
import { byId, grouped, idsOf, known } from '../db/bulk.js';
import { unusedIds } from '../db/ids.js';
import { addressOf, BACKWARD_WINDOW, pick, windowRunsForward } from '../forms/fields.js';
import { Refusal } from '../Refusal.js';
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { save } from './edits.js';
import { orderId } from './orders.js';
import { propertiesWithIds, propertyIdsOf } from './properties.js';
import { spellingKey, streetSpelling } from './spelling.js';
import { newRecord, recordsWithIds, routeKey, rowsAmong, sameRoute } from './stopRecords.js';
import { formerPlaceOf, sourcesOf, stopsOnRoutes, usualFields } from './stops.js';

/**
 * @import { Customer } from '../forms/fields.js'
 * @import { OwnFields, Property } from '../forms/schedule.js'
 * @import { Office } from './edits.js'
 * @import { Route, StopRecord } from './stopRecords.js'
 */

export const PLACE = /** @type {const} */ ([
  'customerName',
  'streetLine',
  'locality',
  'lat',
  'lng',
]);

/**
 * The fields that differ from the usual ones.
 * @template {object} Fields
 * @param {Fields} fields
 * @param {Record<string, any>} usual
 * @returns {Partial<Fields>}
 */
export const differing = (fields, usual) =>
  /** @type {Partial<Fields>} */ (
    Object.fromEntries(
      Object.entries(fields).filter(
        ([name, value]) => value !== undefined && !isDeepStrictEqual(value, usual[name]),
      ),
    )
  );

/**
 * @param {OwnFields} own
 * @param {string[]} names
 * @returns {OwnFields}
 */
export const without = (own, names) =>
  Object.fromEntries(Object.entries(own).filter(([name]) => !names.includes(name)));

/**
 * What a stop's id comes from. It holds the time and services, so that after a restore no other
 * visit takes a waiting completion.
 * @param {Route} route
 * @param {Pick<Customer, 'customerName' | 'streetLine'>} place
 * @param {OwnFields} job
 */
export const stopSeed = ({ crewId, date }, place, { windowStart = null, services = [] }) =>
  JSON.stringify([crewId, date, spellingKey(place), windowStart, services]);

/**
 * Adds one-off stops, each at the end of its route.
 * @param {Office} office
 * @param {(Route & { propertyId: string, fields: OwnFields })[]} stops
 * @returns {string[]} Their ids.
 */
export function addStops(office, stops) {
  const properties = propertiesWithIds(office.business, propertyIdsOf(stops));
  const seeds = stops.map((stop) =>
    stopSeed(stop, known(properties, stop.propertyId), stop.fields),
  );
  const ids = unusedIds(office.business.db, 'stops', seeds);
  const records = stops.map(({ propertyId, crewId, date, fields }, n) => {
    const record = newRecord({ id: ids[n], propertyId, crewId, date });
    return {
      ...record,
      own: differing(fields, usualFields(record, known(properties, propertyId))),
    };
  });
  save(office, 'stop', records);
  return ids;
}

/**
 * Changes single visits. A stop stores only what then differs from its plan and property.
 * @param {Office} office
 * @param {{ id: string, fields: OwnFields }[]} changes
 */
export function editStops(office, changes) {
  const { business, today } = office;
  const records = byId(recordsWithIds(business, idsOf(changes), today));
  const sources = sourcesOf(business, [...records.values()]);
  const edited = changes.map(({ id, fields }) => {
    const record = known(records, id);
    const usual = usualFields(record, ...sources(record));
    const given = differing(fields, { ...usual, ...record.own });
    const own = { ...without(record.own, Object.keys(given)), ...differing(given, usual) };
    // Half a position would be a wrong one, once the customer's own has changed.
    if ('lat' in own || 'lng' in own)
      Object.assign(own, pick({ ...usual, ...own }, ['lat', 'lng']));
    if (!windowRunsForward({ ...usual, ...own })) throw new Refusal('invalid', BACKWARD_WINDOW);
    return { id, own };
  });
  return save(office, 'stop', edited, records);
}

/**
 * Gives these routes this order, for their day only.
 * @param {Office} office
 * @param {(Route & { stopIds: string[] })[]} routes
 */
export const orderDays = (office, routes) =>
  save(
    office,
    'order',
    routes.map((route) => ({ id: orderId(route, false), ids: route.stopIds })),
  );

/**
 * Puts stops that are not completed at the end of other routes, in this order. A skipped or
 * cancelled one is scheduled again.
 * @param {Office} office
 * @param {(Route & { id: string })[]} moves
 */
export function moveStops(office, moves) {
  const { business, today } = office;
  const records = byId(recordsWithIds(business, idsOf(moves), today));
  save(
    office,
    'stop',
    moves.map(({ id, crewId, date }) => {
      const record = known(records, id);
      if (record.status === 'scheduled' && !record.removed && sameRoute(record, { crewId, date }))
        return { id, cancelled: false };
      // Gate notes that were for a day now past are out of date.
      const own = record.date < today ? without(record.own, ['accessNotes']) : record.own;
      const waiting = { status: /** @type {const} */ ('scheduled'), finishedAt: null, kept: null };
      return {
        id,
        crewId,
        date,
        placement: 0,
        moved: true,
        cancelled: false,
        removed: false,
        own,
        ...waiting,
      };
    }),
  );
  const arriving = moves.filter((move) => !sameRoute(known(records, move.id), move));
  const routes = [...grouped(arriving, routeKey).values()].map((stops) => {
    const [{ crewId, date }] = stops;
    const ids = new Set(idsOf(stops));
    const there = stopsOnRoutes(business, { crewId, from: date, to: date }).filter(
      ({ id }) => !ids.has(id),
    );
    return { crewId, date, stopIds: [...there.map(({ id }) => id), ...ids] };
  });
  orderDays(office, routes);
}

/**
 * Changes customers. An address that differs in more than its spelling drops the old position. The
 * new values replace any that a visit still to be made had of its own, so that no phone gets an
 * outdated gate code.
 * @param {Office} office
 * @param {{ id: string, fields: Partial<Customer & Pick<Property, 'otherColumns'>>, pastToo: boolean }[]} changes
 *   With `pastToo`, a name or address is corrected on past visits. Without, those keep what they had.
 * @returns {StopRecord[]} The visits that lost a value of their own.
 */
export function editCustomers(office, changes) {
  const { business, today } = office;
  const properties = propertiesWithIds(business, idsOf(changes));
  const edited = changes.map(({ id, fields, pastToo }) => {
    const old = known(properties, id);
    const next = { ...old, ...differing(fields, old) };
    const hasMoved = streetSpelling(addressOf(next)) !== streetSpelling(addressOf(old));
    if (hasMoved && fields.lat === undefined) Object.assign(next, { lat: null, lng: null });
    if (hasMoved || next.lat !== old.lat || next.lng !== old.lng) next.positionSource = null;
    if (
      !pastToo &&
      (addressOf(next) !== addressOf(old) || next.customerName !== old.customerName)
    ) {
      next.former = [
        ...old.former,
        { until: today, at: utcTimestamp(business.now()), place: pick(old, PLACE) },
      ];
    }
    return next;
  });
  save(office, 'property', edited);

  const [changeOf, now] = [byId(changes), byId(edited)];
  const stops = rowsAmong(business, 'property_id', changeOf.keys()).flatMap((row) => {
    const { fields, pastToo } = known(changeOf, row.propertyId);
    const given = Object.entries(fields).flatMap(([name, value]) =>
      value === undefined ? [] : name,
    );
    const isOfPlace = given.filter((name) => PLACE.some((one) => one === name));
    if (isOfPlace.some((name) => name === 'streetLine' || name === 'locality'))
      isOfPlace.push('streetLine', 'locality', 'lat', 'lng');
    const isWaiting = row.status !== 'completed';
    const readsPresentPlace =
      !formerPlaceOf(row, known(now, row.propertyId)) &&
      (pastToo || (isWaiting && row.date >= today));
    const replaced = [
      ...(readsPresentPlace ? isOfPlace : []),
      ...(isWaiting || row.date >= today
        ? given.filter((name) => name === 'accessNotes' || name === 'phone')
        : []),
    ];
    return replaced.some((name) => name in row.own)
      ? { id: row.id, own: without(row.own, replaced) }
      : [];
  });
  return save(office, 'stop', stops);
}
