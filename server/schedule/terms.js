/** Changes a plan from a date, which leaves every day before it as it was. */
import { isDeepStrictEqual } from 'node:util';
import {
  BACKWARD_WINDOW,
  BLANK_JOB,
  JOB_FIELD_NAMES,
  pick,
  windowRunsForward,
} from '../forms/fields.js';
import { Refusal } from '../Refusal.js';
import { daysAfter, earliest, latest } from './calendar.js';
import { anchored, occurrencesBetween, periodStart, termsOn } from './occurrences.js';

/**
 * @import { Job } from '../forms/fields.js'
 * @import { Rhythm } from '../forms/rhythm.js'
 * @import { Plan, Terms } from '../forms/schedule.js'
 */

/**
 * @param {{ id: string, propertyId: string, firstDay: string, lastDay?: string | null,
 *   rhythm: Rhythm, crewId: string } & Partial<Job>} fields
 * @returns {Plan}
 */
export function newPlan({ id, propertyId, firstDay, lastDay = null, rhythm, crewId, ...job }) {
  const terms = { from: firstDay, rhythm: anchored(rhythm, firstDay), crewId };
  return {
    ...{ id, propertyId, lastDay, pauses: [], removed: false },
    terms: [{ ...terms, ...BLANK_JOB, ...pick(job, JOB_FIELD_NAMES) }],
  };
}

/**
 * Changes the terms from this day on, those that are to begin later included.
 * @param {Plan} plan
 * @param {string} day
 * @param {(terms: Terms) => Partial<Terms>} change
 * @returns {Plan}
 */
export function withTerms(plan, day, change) {
  const from = latest(day, plan.terms[0].from);
  const later = plan.terms.filter((one) => one.from > from);
  const changed = [{ ...termsOn(plan, from), from }, ...later].map((one) => ({
    ...one,
    ...change(one),
  }));
  if (!changed.every(windowRunsForward)) throw new Refusal('invalid', BACKWARD_WINDOW);
  const terms = [...plan.terms.filter((one) => one.from < from), ...changed].filter(
    (one, n, all) => n === 0 || !isDeepStrictEqual({ ...all[n - 1], from: one.from }, one),
  );
  return { ...plan, terms };
}

/**
 * Gives a function that changes any plan's rhythm from this day on. A week, or for two monthly
 * rhythms a month, is never served by both: where the old one has already come round in it, or the
 * new one's day has passed, the new one begins with the next.
 * @param {string} from
 */
export function rhythmChangeFrom(from) {
  const nextMonth = periodStart(daysAfter(periodStart(from, true), 31), true);
  const [week, month] = [daysAfter(periodStart(from, false), 7), nextMonth].map((next, n) => ({
    next,
    occurrences: occurrencesBetween(periodStart(from, n === 1), daysAfter(next, -1)),
  }));

  /** @type {(plan: Plan, change: (rhythm: Rhythm) => Rhythm) => Plan} */
  return (plan, change) => {
    const { rhythm: old } = termsOn(plan, from);
    const begins = latest(from, plan.terms[0].from);
    const rhythm = anchored(change(old), begins, old);
    const { next, occurrences } = old.kind !== 'weeks' && rhythm.kind !== 'weeks' ? month : week;
    const asItWas = occurrences(plan);
    const asItWouldBe = occurrences({ ...plan, terms: [{ ...plan.terms[0], from: '', rhythm }] });
    const isCut = asItWas.length > 0 && [...asItWas, ...asItWouldBe].some(({ due }) => due < from);
    return withTerms(plan, isCut ? next : from, (terms) => ({
      rhythm: anchored(change(terms.rhythm), begins, terms.rhythm),
    }));
  };
}

/**
 * Joins a pause to those that it touches.
 * @param {Plan} plan
 * @param {Plan['pauses'][number]} pause
 * @returns {Plan}
 */
export function withPause(plan, pause) {
  const apart = plan.pauses.filter(({ from, to }) => to < pause.from || from > pause.to);
  const joined = [pause, ...plan.pauses.filter((one) => !apart.includes(one))];
  const whole = {
    from: earliest(...joined.map(({ from }) => from)),
    to: latest(...joined.map(({ to }) => to)),
  };
  return { ...plan, pauses: [...apart, whole].sort((a, b) => a.from.localeCompare(b.from)) };
}
