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
 * rhythms a month, is served by one rhythm only. It stays with the old one if either's day in it
 * has passed, so that it gets neither two visits nor none.
 * @param {string} from
 */
export function rhythmChangeFrom(from) {
  const [week, month] = [false, true].map((isMonthly) => {
    const start = periodStart(from, isMonthly);
    const following = periodStart(daysAfter(start, isMonthly ? 31 : 7), isMonthly);
    return { start, following, earlier: occurrencesBetween(start, daysAfter(from, -1)) };
  });

  /** @type {(plan: Plan, change: (rhythm: Rhythm) => Rhythm) => Plan} */
  return (plan, change) => {
    const terms = termsOn(plan, from);
    /** @param {Rhythm} old */
    const changed = (old) => anchored(change(old), latest(from, plan.terms[0].from), old);
    const next = changed(terms.rhythm);
    const period = terms.rhythm.kind === 'weeks' || next.kind === 'weeks' ? week : month;
    /** @type {(rhythm: Rhythm, since: string) => boolean} */
    const fellEarlier = (rhythm, since) =>
      period.earlier({
        ...plan,
        lastDay: null,
        pauses: [],
        terms: [{ ...terms, from: since, rhythm }],
      }).length > 0;
    const hasPassed = fellEarlier(terms.rhythm, plan.terms[0].from) || fellEarlier(next, '');
    const start = hasPassed ? period.following : period.start;
    const result = withTerms(plan, start, ({ rhythm }) => ({ rhythm: changed(rhythm) }));
    if (period === week) return result;
    // A weekly rhythm that was to begin in the rest of this month must not outlive the change.
    return withTerms(result, from, (one) => {
      if (one.from >= start || one.rhythm.kind !== 'weeks') return {};
      const rhythm = changed(one.rhythm);
      return { rhythm: rhythm.kind === 'weeks' ? rhythm : terms.rhythm };
    });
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
