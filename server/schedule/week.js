/** How much work each crew has on each day of a week, and what a change does to that. */
import { isDeepStrictEqual } from 'node:util';
import { listCrews } from '../accounts/crews.js';
import { grouped, idsOf } from '../db/bulk.js';
import { settingsOf } from '../db/settings.js';
import { metersOf } from '../routing/order.js';
import { datesBetween, daysAfter, mondayOf, yearsAfter } from './calendar.js';
import { occurrencesBetween, termsOn } from './occurrences.js';
import { perform } from './perform.js';
import { plansWithIds } from './plans.js';
import { routeKey, rowsAmong } from './stopRecords.js';
import { stopsOnRoutes } from './stops.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { ChangedWeek, Load, Week } from '../forms/routes.js'
 * @import { Plan } from '../forms/schedule.js'
 * @import { Settings } from '../forms/settings.js'
 * @import { Stop } from '../routing/Route.js'
 * @import { Office } from './edits.js'
 * @import { Asked, Result } from './perform.js'
 */

/** What a stop counts for when nobody has said how long it takes. */
const USUAL_MINUTES = 20;
/** Both weeks of a fortnight, or a pushed week and the one that it spills into. */
const WEEKS_SHOWN = 2;
/** Enough of a change's plans to tell in which weeks it begins. */
const PLANS_COMPARED = 50;

/** @param {Stop} stop */
export const minutesAt = ({ estMinutes }) => estMinutes ?? USUAL_MINUTES;

/**
 * @param {Stop[]} stops One crew's day, in order.
 * @param {Settings} settings
 * @returns {Load}
 */
export function loadOf(stops, { shop, dayHours }) {
  const minutes = stops.reduce((sum, stop) => sum + minutesAt(stop), 0);
  return {
    stops: stops.length,
    minutes,
    guessed: stops.some(({ estMinutes }) => typeof estMinutes !== 'number'),
    meters: metersOf(stops, { shop }),
    overloaded: minutes > dayHours * 60,
  };
}

/**
 * @param {Business} business
 * @param {string} date Any day of the week.
 * @returns {Week}
 */
export function weekOf(business, date) {
  const settings = settingsOf(business);
  const [from, to] = [mondayOf(date), daysAfter(mondayOf(date), 6)];
  const dates = datesBetween(from, to);
  const routes = grouped(stopsOnRoutes(business, { from, to }), routeKey);
  return {
    dates,
    workingDays: settings.workingDays,
    dayHours: settings.dayHours,
    crews: listCrews(business).map(({ id, name }) => ({
      id,
      name,
      days: dates.map((day) =>
        loadOf(routes.get(routeKey({ crewId: id, date: day })) ?? [], settings),
      ),
    })),
  };
}

/**
 * The days on which a change has added, moved, lengthened or taken away a visit.
 * @param {Office} office
 * @returns {string[]}
 */
function datesChanged({ business, today, edits }) {
  const byKind = grouped([...edits.values()], ({ kind }) => kind);
  const stopEdits = byKind.get('stop') ?? [];
  const rows = rowsAmong(business, 'id', idsOf(stopEdits));
  const planEdits = (byKind.get('plan') ?? []).slice(0, PLANS_COMPARED);
  const plans = plansWithIds(business, idsOf(planEdits));
  const occurrences = occurrencesBetween(today, plans.size > 0 ? yearsAfter(today) : today);
  /** @param {Plan} plan */
  const visitsOf = (plan) =>
    occurrences(plan).map(({ due, crewId }) => `${due} ${crewId} ${termsOn(plan, due).estMinutes}`);

  return [
    ...rows.map(({ date }) => date),
    ...stopEdits.flatMap(({ before }) => before.date ?? []),
    ...planEdits.flatMap(({ id, before }) => {
      const plan = /** @type {Plan} */ (plans.get(id));
      const [was, is] = [{ ...plan, ...before }, plan].map(visitsOf);
      return [...was, ...is]
        .filter((visit) => was.includes(visit) !== is.includes(visit))
        .map((visit) => visit.split(' ')[0]);
    }),
  ];
}

/** @param {Week} week */
const workIn = ({ crews }) =>
  crews.map(({ days }) => days.map(({ stops, minutes }) => [stops, minutes]));

/**
 * As `perform`. A preview that moves work also gets `weeks`: the first ones that it changes, each
 * as it is and as it would be.
 * @param {Business} business
 * @param {Asked} asked
 * @param {(office: Office) => Result} action
 */
export function performShowingWeeks(business, asked, action) {
  if (!asked.preview) return perform(business, asked, action);
  /** @type {Week[]} */
  let afterwards = [];
  const outcome = perform(business, asked, (office) => {
    const result = action(office);
    const mondays = [...new Set(datesChanged(office).map(mondayOf))]
      .filter((monday) => monday >= mondayOf(office.today))
      .sort();
    afterwards = mondays.slice(0, WEEKS_SHOWN).map((monday) => weekOf(business, monday));
    return result;
  });
  /** @type {ChangedWeek[]} */
  const weeks = afterwards
    .map((after) => ({ before: weekOf(business, after.dates[0]), after }))
    .filter(({ before, after }) => !isDeepStrictEqual(workIn(before), workIn(after)));
  return { ...outcome, weeks };
}
