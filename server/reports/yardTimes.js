/** How long each yard really takes, from the taps that the crews make anyway. */
import { grouped } from '../db/bulk.js';
import { pick, servicesKey } from '../forms/fields.js';
import { decidingChange } from '../../src/utils/rules/stops.js';
import { termsOn } from '../schedule/occurrences.js';
import { planIdsOf, plansWithIds } from '../schedule/plans.js';
import { completedOn } from './billing.js';
import { dayByDay } from './byDay.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Range, YardTime } from '../forms/reports.js'
 */

const MINUTE_MS = 60_000;
/** Any less, and the photos were taken when the work was done. */
const SHORTEST_MINUTES = 4;
const LONGEST_MINUTES = 10 * 60;

/**
 * From each stop's first photo to its completion. That is unknown without a before photo, or where
 * the office entered the completion, and implausible if the crew had begun another yard meanwhile.
 * @param {ReturnType<typeof completedOn>} route
 */
function minutesAtYards(route) {
  const starts = route.map(({ photos }) => (photos.length > 0 ? Date.parse(photos[0].at) : NaN));
  return route.map((stop, n) => {
    const end = Date.parse(stop.completedAt ?? '');
    const minutes = (end - starts[n]) / MINUTE_MS;
    const isKnown =
      stop.photos.some(({ phase }) => phase === 'before') && !decidingChange(stop)?.byOffice;
    const wasLeftEarlier = starts.some((start) => starts[n] < start && start < end);
    return isKnown && !wasLeftEarlier && minutes >= SHORTEST_MINUTES && minutes <= LONGEST_MINUTES
      ? minutes
      : null;
  });
}

/** @param {number[]} values */
function median(values) {
  const sorted = values.toSorted((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/**
 * One row for each plan and its services, or for a customer's one-offs of the same services. The
 * worst paid is first.
 * @param {Business} business
 * @param {Range & { today: string }} range
 * @returns {Promise<YardTime[]>}
 */
export async function yardTimes(business, { today, ...range }) {
  const visits = [];
  for await (const date of dayByDay(range)) {
    for (const route of grouped(completedOn(business, date), ({ crewId }) => crewId).values()) {
      const times = minutesAtYards(route);
      // Extra work makes a visit longer than its plan.
      visits.push(
        ...route.map((stop, n) => ({
          ...pick(stop, [
            'propertyId',
            'planId',
            'customerName',
            'streetLine',
            'services',
            'estMinutes',
            'priceCents',
          ]),
          id: `${stop.planId ?? stop.propertyId} ${servicesKey(stop)}`,
          minutes: stop.extraWork.length > 0 ? null : times[n],
        })),
      );
    }
  }

  const plans = plansWithIds(business, planIdsOf(visits));
  return [...grouped(visits, ({ id }) => id).values()]
    .map((own) => {
      const { minutes: _, ...latest } = own[own.length - 1];
      const plan = plans.get(latest.planId ?? '');
      const terms = plan && termsOn(plan, today);
      // The time of another job says nothing of the plan's estimate or its price.
      const isPlansJob = terms && servicesKey(terms) === servicesKey(latest);
      const job = pick(isPlansJob ? terms : latest, ['services', 'estMinutes', 'priceCents']);
      const times = own.flatMap(({ minutes }) => minutes ?? []);
      const usualMinutes = times.length > 0 ? Math.round(median(times)) : null;
      const centsPerHour =
        usualMinutes && job.priceCents !== null
          ? Math.round((job.priceCents * 60) / usualMinutes)
          : null;
      return {
        ...latest,
        ...job,
        planId: isPlansJob ? latest.planId : null,
        usualMinutes,
        centsPerHour,
        timed: times.length,
        leftOut: own.length - times.length,
      };
    })
    .sort((a, b) => (a.centsPerHour ?? Number.MAX_VALUE) - (b.centsPerHour ?? Number.MAX_VALUE));
}
