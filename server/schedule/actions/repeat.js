/** Repeating a stop gives it a plan, or carries its plan on. */
import { JOB_FIELD_NAMES, pick, servicesKey } from '../../forms/fields.js';
import { rhythmInWords } from '../../forms/rhythm.js';
import { Refusal } from '../../Refusal.js';
import { byId, grouped, idsOf, known } from '../../db/bulk.js';
import {
  dayInWords,
  daysAfter,
  latest,
  mondayOf,
  requireComingDay,
  weekdayOf,
  yearsAfter,
} from '../calendar.js';
import { save } from '../edits.js';
import { hasEndedBy, termsOn } from '../occurrences.js';
import { newPlans, plansOfProperties } from '../plans.js';
import { propertyIdsOf } from '../properties.js';
import { adopted, savePlans } from '../savePlans.js';
import { rowsAmong } from '../stopRecords.js';
import { chosenStops } from '../stops.js';
import { rhythmChangeFrom } from '../terms.js';
import { nameOrCount, namesIn } from '../wording.js';
import { sortOut } from './choices.js';
import { plansOutcome } from './plansOutcome.js';

/**
 * @import { z } from 'zod'
 * @import { Rhythm } from '../../forms/rhythm.js'
 * @import { repeatForm, ScheduledStop } from '../../forms/schedule.js'
 */

/**
 * A customer who is repeated for the same job on the same weekday has one plan for it.
 * @param {{ propertyId: string, services: string[], windowStart: string | null }} job
 * @param {number} weekday
 */
const jobKey = (job, weekday) =>
  [job.propertyId, servicesKey(job), job.windowStart, weekday].join('\n');

/**
 * @param {import('../edits.js').Office} office
 * @param {z.output<typeof repeatForm>} form
 * @returns {import('../perform.js').Result}
 */
export function repeatStops(office, { stopIds, everyWeeks, until }) {
  const { business, today } = office;
  if (until) requireComingDay(until, today);
  if (until && until > yearsAfter(today)) {
    throw new Refusal(
      'invalid',
      `Repeat for at most a year, to ${dayInWords(yearsAfter(today))}, or leave the last day empty.`,
    );
  }
  const { taken, unchanged } = sortOut(
    business,
    chosenStops(business, stopIds),
    ({ date, planId, removed }) => {
      if (removed) return 'It is no longer on the schedule.';
      const isTooLate = !planId && until !== null && daysAfter(date, everyWeeks * 7) > until;
      return isTooLate && 'Its next visit would be after the last day.';
    },
  );

  const existing = plansOfProperties(business, propertyIdsOf(taken));
  const plansById = byId(existing);
  const plansByJob = new Map(
    existing.flatMap((plan) => {
      const { rhythm, ...job } = termsOn(plan, today);
      const weekdays = rhythm.kind === 'weeks' ? rhythm.weekdays : [];
      return weekdays.map((weekday) => [jobKey({ ...plan, ...job }, weekday), plan]);
    }),
  );
  /** @param {ScheduledStop} stop */
  const keyOf = (stop) => jobKey(stop, weekdayOf(stop.date));
  /** @param {ScheduledStop} stop */
  function planOf(stop) {
    if (stop.planId) return plansById.get(stop.planId);
    const plan = plansByJob.get(keyOf(stop));
    return plan && !hasEndedBy(plan, stop.date) ? plan : undefined;
  }
  const firsts = [...grouped(taken, (stop) => planOf(stop)?.id ?? keyOf(stop)).values()].map(
    ([first]) => first,
  );
  /** @type {(stop: ScheduledStop, weekdays?: number[]) => Rhythm} */
  const rhythmOf = ({ date }, weekdays = [weekdayOf(date)]) => ({
    kind: 'weeks',
    everyWeeks,
    weekdays,
    inWeekOf: date,
  });

  const carriedOn = firsts.flatMap((stop) => {
    const plan = planOf(stop);
    if (!plan) return [];
    const lastDay = until && plan.lastDay && latest(until, plan.lastDay);
    const from = latest(today, stop.date);
    const { rhythm } = termsOn(plan, from);
    if (rhythm.kind === 'weeks' && rhythm.everyWeeks === everyWeeks) return { ...plan, lastDay };
    return rhythmChangeFrom(from)({ ...plan, lastDay }, (was) =>
      rhythmOf(stop, was.kind === 'weeks' ? was.weekdays : undefined),
    );
  });
  const oneOffs = firsts.filter((stop) => !planOf(stop));
  // New plans join the standing order as they are made, and so in their route's order.
  const added = newPlans(
    business,
    oneOffs.map((stop) => ({
      ...pick(stop, [...JOB_FIELD_NAMES, 'propertyId', 'crewId']),
      rhythm: rhythmOf(stop),
      firstDay: latest(today, stop.date),
      lastDay: until,
    })),
  );
  const changed = byId(savePlans(office, [...carriedOn, ...added]));

  // A visit of an earlier day is the plan's too, so that repeating it again finds the plan.
  const rows = byId(rowsAmong(business, 'id', idsOf(oneOffs)));
  save(
    office,
    'stop',
    oneOffs.flatMap(({ id, crewId, date }, n) =>
      date < today
        ? adopted(known(rows, id), added[n], { period: mondayOf(date), due: date, crewId }, today)
        : [],
    ),
  );

  const names = namesIn(business);
  const isChanged = (/** @type {ScheduledStop} */ stop) =>
    !planOf(stop) || changed.has(planOf(stop)?.id ?? '');
  const repeated = taken.filter(isChanged);
  const already = taken
    .filter((stop) => !isChanged(stop))
    .map((stop) => ({
      ...names.stop(stop),
      reason: 'It is already on the schedule, with a plan for that weekday.',
    }));
  if (repeated.length === 0) return { unchanged: [...unchanged, ...already] };
  const outcome = plansOutcome(office, [...changed.values()], today, (plan) => {
    const end = plan.lastDay ? `until ${dayInWords(plan.lastDay)}` : 'with no last day';
    return `Comes ${rhythmInWords(termsOn(plan, yearsAfter(today)).rhythm)}, ${end}.`;
  });
  // A repeat never shortens a plan, so some may go on beyond `until`.
  const allEndThen = until && [...changed.values()].every(({ lastDay }) => lastDay === until);
  const howOften = everyWeeks === 1 ? 'every week' : `every ${everyWeeks} weeks`;
  return {
    did: [
      'repeat',
      'Repeated',
      `${nameOrCount(repeated)} ${howOften}${allEndThen ? ` until ${dayInWords(until)}` : ''}`,
    ],
    stops: repeated.map(names.stop),
    plans: outcome.plans,
    unchanged: [...unchanged, ...already, ...outcome.unchanged],
  };
}
