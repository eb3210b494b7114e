/**
 * Stops as they are stored. A plan's visit is a row once it is near, or once someone has changed
 * it. Any other is worked out from its plan whenever it is read.
 */
import { grouped, idsOf, PARSED_ITEMS, readEach, readJson, writeEach } from '../db/bulk.js';
import { businessDate } from '../db/settings.js';
import { daysAfter, earliest, latest, yearsAfter } from './calendar.js';
import { occurrencesBetween, readOccurrenceId } from './occurrences.js';
import { plansWithIds } from './plans.js';

/**
 * @import { Status } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @import { Job } from '../forms/fields.js'
 * @import { OwnFields, Plan } from '../forms/schedule.js'
 * @import { Occurrence } from './occurrences.js'
 * @typedef {{ crewId: string, date: string }} Route One crew's day.
 */

/**
 * @typedef {object} StopRecord
 * @property {string} id
 * @property {string} propertyId
 * @property {string | null} planId Null for a one-off.
 * @property {string | null} period The week or month that it serves its plan for.
 * @property {string | null} due The day that its plan gave it.
 * @property {string} crewId
 * @property {string} date
 * @property {number} placement Which of the crews and days that it has been given is in force.
 * @property {boolean} moved The office chose its crew and day, so it no longer follows its plan's.
 * @property {boolean} cancelled
 * @property {boolean} removed Its plan no longer has it, or adding it was undone. The row stays,
 *   since a phone without signal may still be working on it.
 * @property {OwnFields} own What differs from its plan and property.
 * @property {Status} status
 * @property {string | null} finishedAt
 * @property {Job | null} kept What its plan said when it was finished.
 */

/** A completion stands, even on a stop that was taken off its route meanwhile. */
export const ON_ROUTE = "(NOT stops.cancelled AND NOT stops.removed OR stops.status = 'completed')";

/** @param {Pick<StopRecord, 'cancelled' | 'removed' | 'status'>} stop */
export const isOnRoute = ({ cancelled, removed, status }) =>
  !(cancelled || removed) || status === 'completed';

/**
 * The office sees cancelled stops, but not removed ones that nobody completed.
 * @param {Pick<StopRecord, 'removed' | 'status'>} stop
 */
export const isListed = ({ removed, status }) => !removed || status === 'completed';

/** @param {Route} route */
export const routeKey = ({ crewId, date }) => `${date} ${crewId}`;

/** @type {(one: Route, other: Route) => boolean} */
export const sameRoute = (one, other) => one.crewId === other.crewId && one.date === other.date;

const ROW = `SELECT json_array(id, property_id, plan_id, period, due, crew_id, date, placement, moved,
  cancelled, removed, json(own), status, finished_at, json(kept)) AS json FROM stops`;

/** @type {(columns: any[]) => StopRecord} */
const fromRow = ([id, propertyId, planId, period, due, crewId, date, placement, ...rest]) => {
  const [moved, cancelled, removed, own, status, finishedAt, kept] = rest;
  return {
    id,
    propertyId,
    planId,
    period,
    due,
    crewId,
    date,
    placement,
    moved: moved === 1,
    cancelled: cancelled === 1,
    removed: removed === 1,
    own,
    status,
    finishedAt,
    kept,
  };
};

/**
 * Only those that are rows, in the order in which they were made.
 * @param {Business} business
 * @param {string} condition
 * @param {(string | number)[]} parameters
 */
export const rowsWhere = ({ db }, condition, ...parameters) =>
  readJson(db, `${ROW} WHERE ${condition} ORDER BY +rowid`, ...parameters).map(fromRow);

/**
 * The rows whose column holds one of these values. The condition's parameters begin at ?2.
 * @param {Business} business
 * @param {'id' | 'property_id' | 'plan_id'} column
 * @param {Iterable<string>} values
 * @param {string[]} parameters
 */
export const rowsAmong = ({ db }, column, values, condition = 'TRUE', ...parameters) =>
  readEach(
    db,
    `${ROW} WHERE ${column} IN (SELECT value FROM json_each(?)) AND ${condition} ORDER BY +rowid`,
    new Set(values),
    ...parameters,
  ).map(fromRow);

/**
 * @param {Pick<StopRecord, 'id' | 'propertyId' | 'crewId' | 'date'> & Partial<StopRecord>} fields
 * @returns {StopRecord}
 */
export const newRecord = (fields) => ({
  planId: null,
  period: null,
  due: null,
  placement: 1,
  moved: false,
  cancelled: false,
  removed: false,
  own: {},
  status: 'scheduled',
  finishedAt: null,
  kept: null,
  ...fields,
});

/**
 * @param {Plan} plan
 * @param {Occurrence} occurrence
 */
export const recordOf = ({ id: planId, propertyId }, { id, period, due, crewId }) =>
  newRecord({ id, propertyId, planId, period, due, crewId, date: due });

/**
 * The last day for which every plan's visits are rows.
 * @param {Business} business
 * @returns {string}
 */
export const laidOutUntil = ({ db }) => db.all('SELECT until FROM laid_out')[0].until;

/**
 * These plans' visits that are not rows yet. They reach a year ahead.
 * @param {Business} business
 * @param {() => Plan[]} plans Not asked for where the days are all laid out.
 * @param {{ from: string, to: string, today: string }} days
 * @param {number} [limit] Stops looking at a plan after this many.
 */
export function recordsToCome(business, plans, days, limit = Infinity) {
  const until = laidOutUntil(business);
  const [from, to] = [
    until && latest(days.from, daysAfter(until, 1)),
    earliest(days.to, yearsAfter(days.today)),
  ];
  if (!until || from > to) return [];
  const all = plans();
  const sql = `SELECT json_array(plan_id, due) AS json FROM stops
    WHERE plan_id IN (SELECT value FROM json_each(?)) AND due BETWEEN ? AND ?`;
  const rows = readEach(business.db, sql, idsOf(all), from, to);
  const taken = grouped(rows, ([planId]) => planId);
  const occurrences = occurrencesBetween(from, to);
  return all.flatMap((plan) => {
    const dues = taken.get(plan.id)?.map(([, due]) => due) ?? [];
    return occurrences(plan, limit + dues.length)
      .filter(({ due }) => !dues.includes(due))
      .map((occurrence) => recordOf(plan, occurrence));
  });
}

/**
 * Finds stops whether they are rows yet or not. Leaves out ids that no stop has.
 * @param {Business} business
 * @param {string[]} ids
 * @param {string} [today]
 */
export function recordsWithIds(business, ids, today) {
  const rows = rowsAmong(business, 'id', ids);
  const missing = new Set(ids);
  for (const { id } of rows) missing.delete(id);
  const named = [...missing].flatMap((id) => readOccurrenceId(id) ?? []);
  if (named.length === 0) return rows;
  const starts = [...new Set(named.map(({ from }) => from))];
  const days = {
    from: earliest(...starts),
    to: daysAfter(latest(...starts), 31),
    today: today ?? businessDate(business),
  };
  const plans = () => [
    ...plansWithIds(
      business,
      named.map(({ planId }) => planId),
    ).values(),
  ];
  return [...rows, ...recordsToCome(business, plans, days).filter(({ id }) => missing.has(id))];
}

/**
 * Gives all of these plans' visits to the customer that has the plan now.
 * @param {Business} business
 * @param {Plan[]} plans
 */
export function moveToPlansProperty({ db }, plans) {
  for (const { id, propertyId } of plans)
    db.run('UPDATE stops SET property_id = ? WHERE plan_id = ?', propertyId, id);
}

/**
 * Writes these stops. One whose placement is 0 gets a new one, for its crew and day.
 * @param {Business} business
 * @param {StopRecord[]} records
 */
export function writeRecords({ db }, records) {
  writeEach(
    db,
    `INSERT INTO stops (id, property_id, plan_id, period, due, crew_id, date, placement, moved,
      cancelled, removed, own, status, finished_at, kept)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
      coalesce(nullif(value ->> 7, 0), (SELECT max(number) + 1 FROM placements WHERE stop_id = value ->> 0), 1),
      value ->> 8, value ->> 9, value ->> 10, value ->> 11, value ->> 12, value ->> 13, value ->> 14
    FROM ${PARSED_ITEMS} WHERE TRUE
    ON CONFLICT DO UPDATE SET (property_id, plan_id, period, due, crew_id, date, placement, moved,
      cancelled, removed, own, status, finished_at, kept) = (excluded.property_id, excluded.plan_id,
      excluded.period, excluded.due, excluded.crew_id, excluded.date, excluded.placement, excluded.moved,
      excluded.cancelled, excluded.removed, excluded.own, excluded.status, excluded.finished_at, excluded.kept)`,
    records.map((one) => [
      ...[
        one.id,
        one.propertyId,
        one.planId,
        one.period,
        one.due,
        one.crewId,
        one.date,
        one.placement,
      ],
      ...[one.moved, one.cancelled, one.removed, one.own, one.status, one.finishedAt, one.kept],
    ]),
  );
  writeEach(
    db,
    `INSERT OR IGNORE INTO placements (stop_id, number, crew_id, date)
    SELECT id, placement, crew_id, date FROM stops WHERE id IN (SELECT value FROM json_each(?))`,
    idsOf(records),
  );
}
