/** Keeps the rows of a plan's visits in step with the plan. */
import { isDeepStrictEqual } from 'node:util';
import { grouped, idsOf } from '../db/bulk.js';
import { businessDate } from '../db/settings.js';
import { FIELDS } from '../forms/fields.js';
import { dayNumber, daysAfter, latest, mondayOf } from './calendar.js';
import { occurrencesBetween, periodStart, runsOn } from './occurrences.js';
import { allPlans } from './plans.js';
import {
  isListed,
  laidOutUntil,
  recordOf,
  recordsToCome,
  rowsAmong,
  sameRoute,
  writeRecords,
} from './stopRecords.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Plan } from '../forms/schedule.js'
 * @import { Occurrence } from './occurrences.js'
 * @import { Route, StopRecord } from './stopRecords.js'
 */

/** A phone holds a week. The second week keeps phones supplied while a full disk stops this. */
const DAYS_LAID_OUT = 14;

/**
 * Stores the visits of the next two weeks as rows. Every stop on a phone then has placements, which
 * remember each crew and day for which work on it may arrive.
 * @param {Business} business
 */
export function layOutVisits(business) {
  const today = businessDate(business);
  const to = daysAfter(today, DAYS_LAID_OUT);
  if (laidOutUntil(business) >= to) return;
  business.db.transaction(() => {
    writeRecords(
      business,
      recordsToCome(business, () => allPlans(business), { from: '', to, today }),
    );
    business.db.run('UPDATE laid_out SET until = max(until, ?)', to);
  });
}

/**
 * A sheet's other columns do not count, since they say nothing about whether a visit is wanted.
 * @param {StopRecord} row
 */
const hasOwnChanges = ({ moved, own }) => moved || Object.keys(own).some((name) => name in FIELDS);

/**
 * Whether the office or a crew has done anything with this one visit.
 * @param {StopRecord} row
 */
export const isTouched = (row) => hasOwnChanges(row) || row.cancelled || row.status !== 'scheduled';

/** @type {(row: StopRecord, occurrence: Occurrence) => boolean} */
const onItsDay = (row, { due }) => row.due === due;

/**
 * Between a weekly rhythm and a monthly one, whose periods differ in length, the week decides.
 * @type {(row: StopRecord, occurrence: Occurrence) => boolean}
 */
const inItsPeriod = (row, { period, due }) =>
  row.period === period ||
  (row.period?.length !== period.length && mondayOf(row.due ?? '') === mondayOf(due));

/** @type {(row: StopRecord, occurrence: Occurrence) => number} */
const daysApart = (row, { due }) => Math.abs(dayNumber(row.due ?? due) - dayNumber(due));

/**
 * Gives each occurrence the row that already serves its period, if one does. A visit that was moved,
 * cancelled, edited or finished goes first, so that it is never made again. Where a period has
 * several occurrences, a row takes the nearest.
 * @param {StopRecord[]} rows
 * @param {Occurrence[]} occurrences
 */
export function pairUp(rows, occurrences) {
  /** @type {Map<StopRecord, Occurrence>} */
  const pairs = new Map();
  const open = new Set(occurrences);
  const touchedFirst = rows.toSorted((a, b) => Number(isTouched(b)) - Number(isTouched(a)));
  // A row that the plan had dropped comes back only for an occurrence that no other row serves.
  for (const some of [
    touchedFirst.filter(isListed),
    touchedFirst.filter((row) => !isListed(row)),
  ]) {
    for (const fits of [onItsDay, inItsPeriod]) {
      for (const row of some.filter((one) => !pairs.has(one))) {
        const [occurrence] = occurrences
          .filter((one) => open.has(one) && fits(row, one))
          .sort((a, b) => daysApart(row, a) - daysApart(row, b));
        if (occurrence && open.delete(occurrence)) pairs.set(row, occurrence);
      }
    }
  }
  return { pairs, open };
}

/**
 * A row as its plan now wants it.
 * @param {StopRecord} row
 * @param {Occurrence | undefined} occurrence
 * @param {{ plan: Plan, before: Plan, today: string }} change
 * @returns {StopRecord}
 */
function rowAfter(row, occurrence, { plan, before, today }) {
  const next = occurrence ? { ...row, period: occurrence.period, due: occurrence.due } : row;
  if (row.status !== 'scheduled' || row.date < today) return next;
  if (row.moved || (!occurrence && !row.cancelled && hasOwnChanges(row))) {
    // The office asked for this very visit, so only a pause or an end over its day takes it away.
    // If it was moved to a day on which its plan does not run, the day that it came from decides.
    const day = runsOn(plan, row.date) || runsOn(before, row.date) ? row.date : (row.due ?? '');
    const runs = runsOn(plan, day);
    return runs === runsOn(before, day) ? next : { ...next, removed: !runs };
  }
  if (!occurrence) return { ...next, removed: true };
  const route = { crewId: occurrence.crewId, date: occurrence.due };
  if (route.date < today) return next;
  return {
    ...next,
    ...route,
    removed: false,
    placement: sameRoute(row, route) ? row.placement : 0,
  };
}

/**
 * Moves, adds and removes the rows of these plans' visits from today on.
 * @param {Business} business
 * @param {string} today
 * @param {{ plan: Plan, before: Plan }[]} changes
 * @returns {Route[]} Those that it changed.
 */
export function followPlans(business, today, changes) {
  if (changes.length === 0) return [];
  // This week's and this month's earlier visits still count for their periods.
  const from = mondayOf(periodStart(today, true));
  const planIds = changes.map(({ plan }) => plan.id);
  const rows = rowsAmong(
    business,
    'plan_id',
    planIds,
    '(due >= ?2 OR moved AND date >= ?3)',
    from,
    today,
  );
  const rowsByPlan = grouped(rows, ({ planId }) => planId);
  const until = laidOutUntil(business);
  const lastDue = rows.reduce((last, { due }) => latest(last, due ?? ''), until);
  const occurrences = occurrencesBetween(from, daysAfter(lastDue, 31));

  /** @type {Route[]} */
  const left = [];
  const written = changes.flatMap((change) => {
    const own = rowsByPlan.get(change.plan.id) ?? [];
    const { pairs, open } = pairUp(own, occurrences(change.plan));
    const ids = new Set(idsOf(own));
    // A far visit needs a row too, if its id is that of a row which now serves another day.
    const added = [...open]
      .filter(({ id, due }) => due >= today && (due <= until || ids.has(id)))
      .map((occurrence) => {
        let { id } = occurrence;
        while (ids.has(id)) id += '0';
        ids.add(id);
        return recordOf(change.plan, { ...occurrence, id });
      });
    const changed = own.flatMap((row) => {
      const next = rowAfter(row, pairs.get(row), { ...change, today });
      if (isDeepStrictEqual(next, row)) return [];
      left.push(row);
      return next;
    });
    return [...changed, ...added];
  });
  writeRecords(business, written);
  return [...left, ...written];
}
