/** Stops as everyone reads them: each with what its property and its plan say, but without its work. */
import { grouped, known, readEach, readJson } from '../db/bulk.js';
import { businessDate } from '../db/settings.js';
import {
  addressOf,
  BLANK_JOB,
  CUSTOMER_FIELD_NAMES,
  CUSTOMER_FIELDS,
  FIELDS,
  JOB_FIELD_NAMES,
  pick,
} from '../forms/fields.js';
import { Refusal } from '../Refusal.js';
import { yearsAfter } from './calendar.js';
import { termsOn } from './occurrences.js';
import { inRouteOrder } from './orders.js';
import { allPlans, planIdsOf, plansOfProperties, plansWithIds } from './plans.js';
import { propertiesWithIds, propertyIdsOf } from './properties.js';
import {
  isListed,
  isOnRoute,
  ON_ROUTE,
  recordsToCome,
  recordsWithIds,
  routeKey,
  rowsAmong,
  rowsWhere,
} from './stopRecords.js';

/**
 * @import { Status } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @import { Plan, Property, ScheduledStop as Scheduled } from '../forms/schedule.js'
 * @import { StopRecord } from './stopRecords.js'
 * @typedef {Scheduled} ScheduledStop
 */

const USUAL_SERVICES = 12;
const USUAL_SERVICES_FROM = 500;

/**
 * The name and address that a property had before a later change, if this visit was before it.
 * @param {Pick<StopRecord, 'date' | 'status' | 'finishedAt'>} record
 * @param {Property} property
 */
export const formerPlaceOf = ({ date, status, finishedAt }, { former }) =>
  former.find(
    ({ until, at }) => date < until || (status !== 'scheduled' && (finishedAt ?? '') <= at),
  )?.place;

/**
 * What a stop would be without its own fields.
 * @param {StopRecord} record
 * @param {Property} property
 * @param {Plan} [plan]
 */
export const usualFields = (record, property, plan) =>
  Object.assign(
    pick(property, [...CUSTOMER_FIELD_NAMES, 'otherColumns']),
    formerPlaceOf(record, property),
    record.kept ?? (plan ? pick(termsOn(plan, record.date), JOB_FIELD_NAMES) : BLANK_JOB),
  );

/**
 * Gives a function that finds the property and the plan of any of these stops.
 * @param {Business} business
 * @param {Pick<StopRecord, 'propertyId' | 'planId'>[]} records
 * @returns {(record: Pick<StopRecord, 'propertyId' | 'planId'>) => [Property, Plan | undefined]}
 */
export function sourcesOf(business, records) {
  const properties = propertiesWithIds(business, propertyIdsOf(records));
  const plans = plansWithIds(business, planIdsOf(records));
  return ({ propertyId, planId }) => [known(properties, propertyId), plans.get(planId ?? '')];
}

/**
 * @param {Business} business
 * @param {StopRecord[]} records
 * @returns {ScheduledStop[]}
 */
export function asStops(business, records) {
  const sources = sourcesOf(business, records);
  return records.map((record) => {
    const [property, plan] = sources(record);
    const { id, propertyId, planId, crewId, date, placement, status, moved, removed, own } = record;
    const fields = Object.assign(usualFields(record, property, plan), own);
    return Object.assign(fields, {
      id,
      propertyId,
      planId,
      crewId,
      date,
      placement,
      status,
      moved,
      removed,
      cancelled: record.cancelled || removed,
      extraPrices: own.extraPrices ?? {},
      sequence: 0,
      addressLine: addressOf(fields),
      positionFound: property.positionSource === 'mapbox' && fields.lat === property.lat,
      thisVisitOnly: Object.keys(own).filter((name) =>
        Object.hasOwn(plan ? FIELDS : CUSTOMER_FIELDS, name),
      ),
    });
  });
}

/**
 * Leaves out ids that no stop has. Cancelled stops are included. Their `sequence` is 0.
 * @param {Business} business
 * @param {string[]} ids
 */
export const stopsWithIds = (business, ids) => asStops(business, recordsWithIds(business, ids));

/**
 * By date, crew and place in the route, each route numbered from 1. Cancelled stops are among them,
 * with a `sequence` of 0, and so are those that have left their plan.
 * @param {Business} business
 * @param {{ from: string, to: string, crewId?: string }} range
 */
export function stopsOnDays(business, { from, to, crewId }) {
  const rows =
    crewId === undefined
      ? rowsWhere(business, 'date BETWEEN ? AND ?', from, to)
      : rowsWhere(business, 'crew_id = ? AND date BETWEEN ? AND ?', crewId, from, to);
  const days = { from, to, today: businessDate(business) };
  const toCome = recordsToCome(business, () => allPlans(business), days).filter(
    (record) => record.crewId === (crewId ?? record.crewId),
  );
  const stops = asStops(business, inRouteOrder(business, [...rows, ...toCome]));
  for (const route of grouped(stops.filter(isOnRoute), routeKey).values()) {
    route.forEach((stop, n) => (stop.sequence = n + 1));
  }
  return stops;
}

/**
 * As `stopsOnDays`, but only what the crews are to do or have done.
 * @type {typeof stopsOnDays}
 */
export const stopsOnRoutes = (business, range) => stopsOnDays(business, range).filter(isOnRoute);

/**
 * The stops that the office named, in the order of their days and routes. Refuses an unknown id.
 * @param {Business} business
 * @param {string[]} ids
 */
export function chosenStops(business, ids) {
  const records = recordsWithIds(business, ids);
  if (records.length < new Set(ids).size) {
    throw new Refusal('notFound', 'The server does not know this stop. Its plan may have changed.');
  }
  return asStops(business, inRouteOrder(business, records));
}

/**
 * These customers' visits on some days, by date. Cancelled ones are included.
 * @param {Business} business
 * @param {string[]} propertyIds
 * @param {{ from: string, to: string }} range
 */
export function stopsOfProperties(business, propertyIds, { from, to }) {
  const rows = rowsAmong(business, 'property_id', propertyIds, 'date BETWEEN ? AND ?', from, to);
  const days = { from, to, today: businessDate(business) };
  const toCome = recordsToCome(business, () => plansOfProperties(business, propertyIds), days);
  const records = [...rows.filter(isListed), ...toCome];
  return asStops(
    business,
    records.sort((a, b) => a.date.localeCompare(b.date)),
  );
}

/**
 * The visits that are still to be made at these properties, by date: all that are rows, and of the
 * others at least the first few of each plan.
 * @param {Business} business
 * @param {string[]} propertyIds
 * @param {string} today
 * @param {number} few
 */
export function comingRecords(business, propertyIds, today, few) {
  const rows = rowsAmong(
    business,
    'property_id',
    propertyIds,
    `date >= ? AND status = 'scheduled' AND ${ON_ROUTE}`,
    today,
  );
  const days = { from: today, to: yearsAfter(today), today };
  const toCome = recordsToCome(business, () => plansOfProperties(business, propertyIds), days, few);
  return [...rows, ...toCome].sort((a, b) => (a.date < b.date ? -1 : Number(a.date > b.date)));
}

/**
 * The latest days, up to this one, on which a property had a visit.
 * @param {Business} business
 * @param {string} propertyId
 * @param {string} until
 * @param {number} limit
 * @returns {string[]}
 */
export const visitDays = ({ db }, propertyId, until, limit) =>
  readJson(
    db,
    `SELECT DISTINCT json_quote(date) AS json FROM stops
    WHERE property_id = ? AND date <= ? AND (NOT removed OR status = 'completed') ORDER BY date DESC LIMIT ?`,
    ...[propertyId, until, limit],
  );

/**
 * Each of these stops' earlier visits to its property, latest first. Cancelled ones are included.
 * @param {Business} business
 * @param {string[]} stopIds
 * @param {number} limit For each stop.
 * @returns {{ stopId: string, id: string, date: string, status: Status }[]}
 */
export const earlierVisits = ({ db }, stopIds, limit) =>
  readEach(
    db,
    `SELECT json_object('stopId', stops.id, 'id', visit.id, 'date', visit.date, 'status', visit.status) AS json
    FROM json_each(?) AS item CROSS JOIN stops ON stops.id = item.value
    JOIN stops AS visit ON visit.rowid IN (
      SELECT rowid FROM stops AS earlier WHERE property_id = stops.property_id AND date < stops.date
      ORDER BY date DESC LIMIT ?)
    ORDER BY visit.date DESC, visit.rowid DESC`,
    stopIds,
    limit,
  );

/**
 * Earlier days' skipped and unfinished stops, latest day first.
 * @param {Business} business
 * @param {string} today
 * @param {number} limit
 */
export function stopsNotDone(business, today, limit) {
  const notDone = "status <> 'completed' AND NOT cancelled AND NOT removed AND date < ?";
  /** @type {[{ total: number }]} */
  const [{ total }] = /** @type {any} */ (
    business.db.all(`SELECT count(*) AS total FROM stops WHERE ${notDone}`, today)
  );
  const latest = `rowid IN (SELECT rowid FROM stops WHERE ${notDone} ORDER BY date DESC LIMIT ?)`;
  const records = inRouteOrder(business, rowsWhere(business, latest, today, limit));
  return { total, stops: asStops(business, records).sort((a, b) => b.date.localeCompare(a.date)) };
}

/** @param {Business} business */
export const hasStops = ({ db }) =>
  db.all(
    "SELECT 1 FROM stops WHERE NOT removed UNION ALL SELECT 1 FROM plans WHERE NOT body ->> 'removed' LIMIT 1",
  ).length > 0;

/**
 * The services that the business does most often, commonest first.
 * @param {Business} business
 * @returns {string[]}
 */
export const usualServices = ({ db }) =>
  readJson(
    db,
    `SELECT json_quote(service.value) AS json FROM (
      SELECT * FROM (SELECT own -> 'services' AS list FROM stops WHERE NOT removed ORDER BY rowid DESC LIMIT ?1)
      UNION ALL
      SELECT * FROM (SELECT body -> '$.terms[#-1].services' FROM plans ORDER BY rowid DESC LIMIT ?1)
    ), json_each(list) AS service
    GROUP BY lower(service.value) ORDER BY count(*) DESC, service.value LIMIT ?2`,
    ...[USUAL_SERVICES_FROM, USUAL_SERVICES],
  );
