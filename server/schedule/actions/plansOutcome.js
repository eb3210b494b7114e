/** What a change of plans comes to, in dates. */
import { grouped, idsOf, known } from '../../db/bulk.js';
import { isSameJob, labelOf } from '../../forms/fields.js';
import { yearsAfter } from '../calendar.js';
import { isTouched } from '../followPlans.js';
import { termsOn } from '../occurrences.js';
import { propertiesWithIds, propertyIdsOf } from '../properties.js';
import { isOnRoute, recordsToCome, rowsAmong } from '../stopRecords.js';
import { asStops } from '../stops.js';
import { namesIn } from '../wording.js';

/**
 * @import { Outcome, Plan, ScheduledStop } from '../../forms/schedule.js'
 * @import { Office } from '../edits.js'
 */

const DATES_NAMED = 4;

/** @param {ScheduledStop} stop */
function whyItDiffers({ planId, status, cancelled, moved, thisVisitOnly }) {
  if (!planId) return 'It is a one-off for the same job, and stays beside the plan.';
  if (status !== 'scheduled') return `It is ${status}, and stays as it was.`;
  if (cancelled) return 'It was cancelled, and stays so.';
  const own = [
    ...(moved ? ['day and crew'] : []),
    ...thisVisitOnly.map((name) => labelOf(name).toLowerCase()),
  ];
  return `It keeps its own ${own.join(', ')}.`;
}

/**
 * Each plan's next visits, and the single visits that do not simply follow it.
 * @param {Office} office
 * @param {Plan[]} plans As they are now saved.
 * @param {string} from
 * @param {(plan: Plan) => string} detailOf
 * @returns {Pick<Outcome, 'plans' | 'unchanged'>}
 */
export function plansOutcome({ business, today }, plans, from, detailOf) {
  const propertyIds = propertyIdsOf(plans);
  const planIds = new Set(idsOf(plans));
  const plansAt = grouped(plans, ({ propertyId }) => propertyId);
  const all = rowsAmong(business, 'property_id', propertyIds, 'date >= ?', from);
  const rows = all.filter(({ planId }) => planIds.has(planId ?? ''));
  const oneOffs = all.filter(
    (row) =>
      !row.planId &&
      row.status === 'scheduled' &&
      isOnRoute(row) &&
      known(plansAt, row.propertyId).some((plan) =>
        isSameJob({ services: [], ...row.own }, termsOn(plan, row.date)),
      ),
  );
  const toCome = recordsToCome(
    business,
    () => plans,
    { from, to: yearsAfter(today), today },
    DATES_NAMED,
  );
  const visits = grouped([...rows.filter(isOnRoute), ...toCome], ({ planId }) => planId);
  const properties = propertiesWithIds(business, propertyIds);
  const names = namesIn(business);
  const single = rows.filter((row) => !row.removed && isTouched(row));
  return {
    plans: plans.map((plan) => {
      const { customerName, streetLine } = known(properties, plan.propertyId);
      const dates = (visits.get(plan.id) ?? [])
        .map(({ date }) => date)
        .sort()
        .slice(0, DATES_NAMED);
      return {
        id: plan.id,
        propertyId: plan.propertyId,
        customerName,
        streetLine,
        detail: detailOf(plan),
        dates,
      };
    }),
    unchanged: asStops(business, [...single, ...oneOffs]).map((stop) => ({
      ...names.stop(stop),
      reason: whyItDiffers(stop),
    })),
  };
}
