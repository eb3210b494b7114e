/** Adding a plan, and changing plans from a date. */
import { byId } from '../../db/bulk.js';
import {
  JOB_FIELD_NAMES,
  moneyInWords,
  pick,
  PRICE_MAX_CENTS,
  servicesKey,
} from '../../forms/fields.js';
import { rhythmInWords } from '../../forms/rhythm.js';
import { Refusal } from '../../Refusal.js';
import { dayInWords, daysAfter, latest, refuseFarDay, requireComingDay } from '../calendar.js';
import { differing, editCustomers } from '../changes.js';
import { hasEndedBy, occurrencesBetween, termsOn } from '../occurrences.js';
import { chosenPlans, newPlans, plansOfProperties } from '../plans.js';
import { savePlans } from '../savePlans.js';
import { rhythmChangeFrom, withPause, withTerms } from '../terms.js';
import { counted } from '../../forms/english.js';
import { crewById, customerFor } from './choices.js';
import { fieldsInWords } from './customers.js';
import { fittingPlans } from './fitPlans.js';
import { orderWeekday, placedAfter, plansOnWeekday } from './order.js';
import { plansOutcome } from './plansOutcome.js';

/**
 * @import { z } from 'zod'
 * @import { Rhythm } from '../../forms/rhythm.js'
 * @import * as forms from '../../forms/schedule.js'
 * @import { Plan } from '../../forms/schedule.js'
 * @import { Office } from '../edits.js'
 * @import { Result } from '../perform.js'
 */

/**
 * @param {Office} office
 * @param {z.output<typeof forms.addPlanForm>} form
 * @returns {Result}
 */
export function addPlan(office, form) {
  const { business, today } = office;
  const { rhythm, crewId, firstDay = today, lastDay, after, accessNotes } = form;
  for (const date of [firstDay, lastDay ?? firstDay]) requireComingDay(date, today);
  const crew = crewById(business, crewId).name;
  const property = customerFor(office, form);
  if (accessNotes)
    editCustomers(office, [
      { id: property.id, fields: differing({ accessNotes }, property), pastToo: true },
    ]);

  const [plan] = newPlans(business, [
    { ...pick(form, JOB_FIELD_NAMES), propertyId: property.id, rhythm, crewId, firstDay, lastDay },
  ]);
  const hasOneAlready = plansOfProperties(business, [property.id]).some(
    (other) =>
      !hasEndedBy(other, firstDay) &&
      servicesKey(termsOn(other, firstDay)) === servicesKey(plan.terms[0]),
  );
  const fit = after === undefined ? null : fittingPlans(office, [plan.id], firstDay);
  savePlans(office, [plan]);
  const [first] = occurrencesBetween(firstDay, daysAfter(firstDay, 366))(plan, 1);
  if (!first)
    throw new Refusal('invalid', 'No visit would fall between the first day and the last.');
  if (after !== undefined) {
    // The chosen slot is on one weekday, and the plan may have others.
    fit?.();
    const route = { crewId, date: first.due };
    const ids = plansOnWeekday(business, route).map(({ id }) => id);
    orderWeekday(office, route, placedAfter(ids, plan.id, after));
  }
  const often = rhythmInWords(rhythm);
  return {
    did: [
      'add',
      'Added',
      `${property.customerName} ${often} with ${crew}, from ${dayInWords(first.due)}`,
    ],
    ...plansOutcome(office, [plan], firstDay, () => `Comes ${often}.`),
    warnings: hasOneAlready
      ? [`${property.customerName} has another plan for the same services.`]
      : [],
  };
}

/**
 * Makes one change to each of some plans.
 * @param {Office} office
 * @param {{ planIds: string[], from?: string }} form
 * @param {(plan: Plan, from: string) => { plan: Plan, detail: string } | string} change A text says why the plan is left.
 * @param {(which: string, from: string) => Result['did']} describe
 * @returns {Result}
 */
function changeEach(office, { planIds, from = office.today }, change, describe) {
  requireComingDay(from, office.today);
  /** @type {Map<string, string>} */
  const details = new Map();
  const plans = chosenPlans(office.business, planIds).map((old) => {
    const result = change(old, from);
    details.set(old.id, typeof result === 'string' ? result : result.detail);
    return typeof result === 'string' ? old : result.plan;
  });
  const changed = byId(savePlans(office, plans));
  const outcome = plansOutcome(office, plans, from, ({ id }) => details.get(id) ?? '');
  if (changed.size === 0) return outcome;
  const [one] = outcome.plans.filter(({ id }) => changed.has(id));
  const which = changed.size === 1 ? `${one.customerName}'s plan` : counted(changed.size, 'plan');
  const left = plans.length - changed.size;
  return {
    did: describe(which, dayInWords(from)),
    ...outcome,
    warnings: left > 0 ? [`Left unchanged: ${counted(left, 'plan')}.`] : [],
  };
}

/**
 * @param {Rhythm} rhythm
 * @param {number[]} weekdays
 * @returns {Rhythm}
 */
function onWeekdays(rhythm, weekdays) {
  if (rhythm.kind === 'weeks') return { ...rhythm, weekdays };
  const nth =
    rhythm.kind === 'monthWeekday'
      ? rhythm.nth
      : /** @type {const} */ ([1, 2, 3, 4, -1])[Math.floor((rhythm.day - 1) / 7)];
  return { kind: 'monthWeekday', nth, weekday: weekdays[0] };
}

/** @type {(office: Office, form: z.output<typeof forms.changePlansForm>) => Result} */
export function changePlans(office, form) {
  const { rhythm, weekdays, crewId, from = office.today } = form;
  const crew = crewId && crewById(office.business, crewId).name;
  const job = pick(form, JOB_FIELD_NAMES);
  const withRhythm = rhythmChangeFrom(from);
  const what = fieldsInWords({
    ...(rhythm && { rhythm }),
    ...(weekdays && { day: weekdays }),
    ...pick(form, ['crewId']),
    ...job,
  });
  const fit = rhythm || weekdays || crewId ? fittingPlans(office, form.planIds, from) : null;
  const result = changeEach(
    office,
    form,
    (old) => {
      const changed = withTerms(old, from, () => ({ ...job, ...pick(form, ['crewId']) }));
      const plan =
        rhythm || weekdays
          ? withRhythm(changed, (was) =>
              weekdays ? onWeekdays(rhythm ?? was, weekdays) : (rhythm ?? was),
            )
          : changed;
      const now = plan.terms[plan.terms.length - 1];
      const price =
        typeof job.priceCents === 'number' ? `, at ${moneyInWords(job.priceCents)}` : '';
      return {
        plan,
        detail: `Comes ${rhythmInWords(now.rhythm)}${crew ? ` with ${crew}` : ''}${price}.`,
      };
    },
    (which, day) => [
      'change',
      'Changed',
      `${what.replace('how often', 'rhythm')} of ${which} from ${day}`,
    ],
  );
  fit?.();
  return result;
}

/** @type {(office: Office, form: z.output<typeof forms.pauseForm>) => Result} */
export function pausePlans(office, form) {
  const { to } = form;
  refuseFarDay(to, office.today);
  if (to < (form.from ?? office.today))
    throw new Refusal('invalid', 'The pause ends before it starts.');
  return changeEach(
    office,
    form,
    (plan, from) => ({
      plan: withPause(plan, { from, to }),
      detail: `Pauses through ${dayInWords(to)}.`,
    }),
    (which, from) => ['pause', 'Paused', `${which} from ${from} through ${dayInWords(to)}`],
  );
}

/** @type {(office: Office, form: z.output<typeof forms.plansForm>) => Result} */
export const resumePlans = (office, form) =>
  changeEach(
    office,
    form,
    (plan, from) => {
      // The pause that holds on that day, or else the next.
      const pause = plan.pauses.find(({ to }) => to >= from);
      if (!pause) return 'It is not paused.';
      const rest = pause.from < from ? [{ ...pause, to: daysAfter(from, -1) }] : [];
      return {
        plan: { ...plan, pauses: plan.pauses.flatMap((one) => (one === pause ? rest : one)) },
        detail: `Is no longer paused from ${dayInWords(latest(pause.from, from))} through ${dayInWords(pause.to)}.`,
      };
    },
    (which, from) => ['resume', 'Resumed', `${which} from ${from}`],
  );

/** @type {(office: Office, form: z.output<typeof forms.endPlansForm>) => Result} */
export function endPlans(office, { planIds, lastDay }) {
  const { today } = office;
  // Yesterday ends a plan before today's visit.
  if (lastDay && lastDay !== daysAfter(today, -1)) requireComingDay(lastDay, today);
  const end = lastDay && `after ${dayInWords(lastDay)}`;
  return changeEach(
    office,
    { planIds },
    (plan) =>
      plan.lastDay && plan.lastDay < today
        ? `It ended on ${dayInWords(plan.lastDay)}. Start its next season to bring it back.`
        : { plan: { ...plan, lastDay }, detail: end ? `Ends ${end}.` : 'Goes on.' },
    (which) =>
      end ? ['end', 'Ended', `${which} ${end}`] : ['let', 'Let', `${which} go on with no last day`],
  );
}

/**
 * Rounding never turns a rise into a cut, or a cut into a rise. Such a price stays as it is.
 * @type {(cents: number, percent: number, step: number) => number}
 */
function byPercent(cents, percent, step) {
  const rounded = Math.round((cents * (100 + percent)) / (100 * step)) * step;
  return Math.sign(rounded - cents) === Math.sign(percent) ? rounded : cents;
}

/** @type {(office: Office, form: z.output<typeof forms.raisePricesForm>) => Result} */
export function raisePrices(office, { percent, addCents = 0, roundToCents, ...form }) {
  /** @param {number | null} cents */
  function raised(cents) {
    if (cents === null) return null;
    const next = percent === undefined ? cents + addCents : byPercent(cents, percent, roundToCents);
    if (next >= 0 && next <= PRICE_MAX_CENTS) return next;
    throw new Refusal(
      'invalid',
      `A price of ${moneyInWords(cents)} would become ${moneyInWords(next)}.`,
    );
  }
  const by = percent === undefined ? moneyInWords(Math.abs(addCents)) : `${Math.abs(percent)}%`;
  /** @type {[string, string]} */
  const verbs = (percent ?? addCents) < 0 ? ['lower', 'Lowered'] : ['raise', 'Raised'];
  return changeEach(
    office,
    form,
    (old, from) => {
      const plan = withTerms(old, from, ({ priceCents }) => ({ priceCents: raised(priceCents) }));
      const [was, is] = [old, plan].map((one) => termsOn(one, from).priceCents);
      if (was === null || is === null) return 'It has no price.';
      return { plan, detail: `${moneyInWords(was)} becomes ${moneyInWords(is)}.` };
    },
    (which, from) => [...verbs, `the price of ${which} by ${by} from ${from}`],
  );
}

/**
 * The time between two seasons is a pause, so a plan keeps its place in the route and its fortnight.
 * @type {(office: Office, form: z.output<typeof forms.nextSeasonForm>) => Result}
 */
export function startNextSeason(office, { planIds, firstDay, lastDay }) {
  if (lastDay) refuseFarDay(lastDay, office.today);
  return changeEach(
    office,
    { planIds, from: firstDay },
    (old) => {
      if (!old.lastDay || old.lastDay >= firstDay) return 'It has not ended by then.';
      const winter = {
        from: latest(daysAfter(old.lastDay, 1), old.terms[0].from),
        to: daysAfter(firstDay, -1),
      };
      const plan = winter.from <= winter.to ? withPause(old, winter) : old;
      return {
        plan: { ...plan, lastDay },
        detail: `Comes ${rhythmInWords(termsOn(plan, firstDay).rhythm)}.`,
      };
    },
    (which, from) => [
      'start',
      'Started',
      `a new season of ${which} on ${from}${lastDay ? `, to ${dayInWords(lastDay)}` : ''}`,
    ],
  );
}
