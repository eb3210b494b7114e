/** The single visits that a list's customers have already, as from route sheets. */
import { grouped } from '../../db/bulk.js';
import { daysAfter } from '../../schedule/calendar.js';
import { occurrencesBetween, runsOn } from '../../schedule/occurrences.js';
import { adoptions } from '../../schedule/savePlans.js';
import { isOnRoute, rowsAmong } from '../../schedule/stopRecords.js';
import { stopsWithIds } from '../../schedule/stops.js';
import { counted } from '../../forms/english.js';
import { saveStops } from './Draft.js';
import { named, NEAR_DAYS, stopAndSlotInWords } from './findStops.js';
import { shareAService } from './threeWay.js';

/**
 * @import { Plan, ScheduledStop } from '../../forms/schedule.js'
 * @import { Draft } from './Draft.js'
 */

/** The last visit of one who comes every six weeks still tells which weeks are theirs. */
const DAYS_BEHIND = 42;

/**
 * Gives a function that finds the single visits of a new plan's customer, by date.
 * @param {Draft} draft
 * @param {Plan[]} plans
 * @param {string} start
 * @returns {(plan: Plan) => ScheduledStop[]}
 */
export function singleVisitsAt({ business }, plans, start) {
  const rows = rowsAmong(
    business,
    'property_id',
    plans.map(({ propertyId }) => propertyId),
    'plan_id IS NULL AND NOT removed AND date >= ?',
    daysAfter(start, -DAYS_BEHIND),
  );
  const ids = rows.map(({ id }) => id);
  const stops = stopsWithIds(business, ids).sort((a, b) => a.date.localeCompare(b.date));
  const byCustomer = grouped(stops, ({ propertyId }) => propertyId);
  return ({ propertyId }) => byCustomer.get(propertyId) ?? [];
}

/**
 * A new plan takes over a single visit for the same job on the same day. One that is only like it
 * would be doubled, and so is asked about.
 * @param {Draft} draft
 * @param {Plan[]} plans The new ones.
 * @param {ReturnType<typeof singleVisitsAt>} visitsAt
 */
export function askAboutDoubles(draft, plans, visitsAt) {
  const settled = new Set(adoptions(draft, plans).map(({ id }) => id));
  const cancelled = plans.flatMap((plan) =>
    visitsAt(plan).filter((stop) => {
      const { id, date } = stop;
      if (settled.has(id) || stop.status !== 'scheduled' || !isOnRoute(stop)) return false;
      const near = occurrencesBetween(
        daysAfter(date, -NEAR_DAYS),
        daysAfter(date, NEAR_DAYS),
      )(plan);
      const isAlike = shareAService(stop, plan.terms[0]) || near.some(({ due }) => due === date);
      if (!isAlike || !runsOn(plan, date)) return false;
      settled.add(id);
      const text = `A new plan may double ${stopAndSlotInWords(draft, stop)}.`;
      const doubt =
        !(shareAService(stop, plan.terms[0]) && near.length > 0) && 'It may be other work.';
      return draft.askToKeep({ id, text, doubt }, named(draft, stop)) === 'cancel';
    }),
  );
  if (cancelled.length === 0) return;
  draft.changedStopIds.push(...cancelled.map(({ id }) => id));
  draft.merge.remarks.push(`The new plans replace ${counted(cancelled.length, 'single visit')}.`);
  draft.willWrite(
    saveStops,
    cancelled.map(({ id }) => ({ id, cancelled: true })),
  );
}
