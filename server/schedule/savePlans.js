/** Saves plans, and makes each take over the one-off stops that were already its visits. */
import { byId, grouped, idsOf, readEach } from '../db/bulk.js';
import { idFrom } from '../db/ids.js';
import { BLANK_JOB, JOB_FIELD_NAMES, isSameJob, pick } from '../forms/fields.js';
import { latest } from './calendar.js';
import { differing, stopSeed } from './changes.js';
import { calendarOf, save } from './edits.js';
import { pairUp } from './followPlans.js';
import { occurrencesBetween, termsOn } from './occurrences.js';
import { plansWithIds, writePlans } from './plans.js';
import { propertyIdsOf } from './properties.js';
import { isOnRoute, rowsAmong, sameRoute } from './stopRecords.js';
import { sourcesOf } from './stops.js';

/**
 * @import { Job } from '../forms/fields.js'
 * @import { Plan } from '../forms/schedule.js'
 * @import { Office } from './edits.js'
 * @import { Occurrence } from './occurrences.js'
 * @import { Route, StopRecord } from './stopRecords.js'
 */

/**
 * A one-off as a visit of a plan. One that is finished or past keeps all of its fields.
 * @param {StopRecord} row
 * @param {Plan} plan
 * @param {Pick<Occurrence, 'period' | 'due' | 'crewId'>} occurrence
 * @param {string} today
 * @param {Partial<Job>} [usual] What most of the copies that the plan takes over say.
 */
export function adopted(row, plan, { period, due, crewId }, today, usual = {}) {
  const fields = { ...BLANK_JOB, ...row.own };
  const isComing = row.status === 'scheduled' && row.date >= today;
  const job = pick(termsOn(plan, row.date), JOB_FIELD_NAMES);
  // The plan says what a copy left empty, and replaces what was only repeated on every copy.
  const stated = differing(job, BLANK_JOB);
  const replaced = pick(
    usual,
    JOB_FIELD_NAMES.filter((name) => name in stated),
  );
  const own = isComing ? differing(differing(differing(fields, BLANK_JOB), replaced), job) : fields;
  return {
    id: row.id,
    planId: plan.id,
    period,
    due,
    own,
    moved: !sameRoute(row, { crewId, date: due }),
  };
}

/**
 * The values of the job's fields that more than half of these stops share, where there are several.
 * @param {StopRecord[]} rows
 * @returns {Partial<Job>}
 */
function usualValues(rows) {
  const entries = JOB_FIELD_NAMES.flatMap((name) => {
    const alike = grouped(rows, ({ own }) => JSON.stringify(own[name]));
    const most = [...alike.values()].find(({ length }) => length > Math.max(1, rows.length / 2));
    return most ? [[name, most[0].own[name]]] : [];
  });
  return Object.fromEntries(entries);
}

/**
 * The one-offs that were first put on a day of one of these plans, for the same job. They may have
 * been moved, cancelled or edited since.
 * @param {Pick<Office, 'business' | 'today'>} office
 * @param {Plan[]} plans
 */
export function adoptions({ business, today }, plans) {
  const propertyIds = propertyIdsOf(plans);
  const oneOffs = rowsAmong(
    business,
    'property_id',
    propertyIds,
    "plan_id IS NULL AND NOT removed AND date >= date(?2, '-7 days')",
    today,
  );
  if (oneOffs.length === 0) return [];
  /** @type {Map<string, Route & { id: string }>} */
  const firstRoutes = byId(
    readEach(
      business.db,
      `SELECT json_object('id', stop_id, 'crewId', crew_id, 'date', date) AS json FROM placements
      WHERE stop_id IN (SELECT value FROM json_each(?)) AND number = 1`,
      idsOf(oneOffs),
    ),
  );
  const lastDate = oneOffs.reduce(
    (last, { id, date }) => latest(last, date, firstRoutes.get(id)?.date ?? ''),
    today,
  );
  const occurrences = occurrencesBetween(today, lastDate);
  const served = rowsAmong(business, 'plan_id', idsOf(plans), 'due >= ? AND NOT removed', today);
  const servedByPlan = grouped(served, ({ planId }) => planId);
  const candidates = grouped(
    oneOffs.sort((a, b) => Number(isOnRoute(b)) - Number(isOnRoute(a))),
    ({ propertyId }) => propertyId,
  );
  const sources = sourcesOf(business, oneOffs);

  return plans.flatMap((plan) => {
    const rows = candidates.get(plan.propertyId) ?? [];
    if (rows.length === 0) return [];
    const { open } = pairUp(servedByPlan.get(plan.id) ?? [], occurrences(plan));
    const copies = [...open].flatMap((occurrence) => {
      const { due } = occurrence;
      const terms = termsOn(plan, due);
      const at = rows.findIndex((row) => {
        const first = firstRoutes.get(row.id) ?? row;
        if (first.date !== due && row.date !== due) return false;
        const services = row.own.services ?? [];
        // A copy's id tells which services it was made with, whatever they are now.
        return (
          isSameJob({ services }, terms) ||
          row.id === idFrom(stopSeed(first, sources(row)[0], terms))
        );
      });
      return at < 0 ? [] : { row: rows.splice(at, 1)[0], occurrence };
    });
    const usual = usualValues(copies.map(({ row }) => row));
    return copies.map(({ row, occurrence }) => adopted(row, plan, occurrence, today, usual));
  });
}

/**
 * @param {Office} office
 * @param {Plan[]} plans Whole, new or changed.
 * @returns {Plan[]} Those that are now different.
 */
export function savePlans(office, plans) {
  const former = plansWithIds(office.business, idsOf(plans));
  const withOtherDays = plans.filter((plan) => {
    const old = former.get(plan.id);
    return !old || calendarOf(old) !== calendarOf(plan);
  });
  const taken = adoptions(office, withOtherDays);
  // A stop can name a new plan only once that is there. Until it is saved, it has no visits.
  const adopting = new Set(taken.map(({ planId }) => planId));
  writePlans(
    office.business,
    plans
      .filter(({ id }) => adopting.has(id) && !former.has(id))
      .map((plan) => ({ ...plan, removed: true })),
  );
  save(office, 'stop', taken);
  return save(office, 'plan', plans);
}
