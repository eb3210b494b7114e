/** Saves plans, and makes each take over the one-off stops that were already its visits. */
import { byId, grouped, readEach } from '../db/bulk.js';
import { idFrom } from '../db/ids.js';
import { BLANK_JOB, JOB_FIELD_NAMES, pick, servicesKey } from '../forms/fields.js';
import { latest } from './calendar.js';
import { differing, stopSeed } from './changes.js';
import { calendarOf, save } from './edits.js';
import { pairUp } from './followPlans.js';
import { occurrencesBetween, termsOn } from './occurrences.js';
import { plansWithIds, writePlans } from './plans.js';
import { isOnRoute, rowsAmong, sameRoute } from './stopRecords.js';
import { sourcesOf } from './stops.js';

/**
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
 */
export function adopted(row, plan, { period, due, crewId }, today) {
  const fields = { ...BLANK_JOB, ...row.own };
  const isComing = row.status === 'scheduled' && row.date >= today;
  // What a copy left empty, such as its price, is the plan's to say.
  const own = isComing
    ? differing(differing(fields, BLANK_JOB), pick(termsOn(plan, row.date), JOB_FIELD_NAMES))
    : fields;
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
 * The one-offs that were first put on a day of one of these plans, for the same job. They may have
 * been moved, cancelled or edited since.
 * @param {Office} office
 * @param {Plan[]} plans
 */
function adoptions({ business, today }, plans) {
  const propertyIds = plans.map(({ propertyId }) => propertyId);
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
      oneOffs.map(({ id }) => id),
    ),
  );
  const lastDate = oneOffs.reduce(
    (last, { id, date }) => latest(last, date, firstRoutes.get(id)?.date ?? ''),
    today,
  );
  const occurrences = occurrencesBetween(today, lastDate);
  const served = rowsAmong(
    business,
    'plan_id',
    plans.map(({ id }) => id),
    'due >= ? AND NOT removed',
    today,
  );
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
    return [...open].flatMap((occurrence) => {
      const { due } = occurrence;
      const terms = termsOn(plan, due);
      const at = rows.findIndex((row) => {
        const first = firstRoutes.get(row.id) ?? row;
        if (first.date !== due && row.date !== due) return false;
        const services = row.own.services ?? [];
        const isSameJob =
          servicesKey({ services }) === servicesKey(terms) ||
          services.length === 0 ||
          terms.services.length === 0;
        // A copy's id tells which services it was made with, whatever they are now.
        return isSameJob || row.id === idFrom(stopSeed(first, sources(row)[0], terms));
      });
      return at < 0 ? [] : adopted(rows.splice(at, 1)[0], plan, occurrence, today);
    });
  });
}

/**
 * @param {Office} office
 * @param {Plan[]} plans Whole, new or changed.
 * @returns {Plan[]} Those that are now different.
 */
export function savePlans(office, plans) {
  const former = plansWithIds(
    office.business,
    plans.map(({ id }) => id),
  );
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
