/** The days on which a plan falls. Nothing here reads or writes the database. */
import { datesBetween, dayNumber, daysAfter, mondayOf, weekdayOf } from './calendar.js';

/**
 * @import { Rhythm } from '../forms/rhythm.js'
 * @import { Plan, Terms } from '../forms/schedule.js'
 */

/**
 * A visit that a plan asks for. Its id names the plan and the period, and not the day, so it stays
 * when the plan changes its day and comes out the same after a restore.
 * @typedef {object} Occurrence
 * @property {string} id
 * @property {string} period The Monday of its week, or for a monthly plan its month as YYYY-MM.
 * @property {string} due
 * @property {string} crewId
 */

const OCCURRENCE_ID = /^(.+)_(\d{4})(\d\d)(\d\d)?_\d+$/;

/**
 * @param {Pick<Plan, 'terms'>} plan
 * @param {string} date
 * @returns {Terms}
 */
export const termsOn = ({ terms }, date) => terms.findLast(({ from }) => from <= date) ?? terms[0];

/** @type {(plan: Plan, date: string) => boolean} */
export const hasEndedBy = ({ lastDay }, date) => lastDay !== null && lastDay < date;

/** @type {(plan: Plan, date: string) => boolean} */
export const isPausedOn = ({ pauses }, date) =>
  pauses.some(({ from, to }) => from <= date && date <= to);

/** @type {(plan: Plan, date: string) => boolean} */
export const runsOn = (plan, date) =>
  !plan.removed && plan.terms[0].from <= date && !hasEndedBy(plan, date) && !isPausedOn(plan, date);

/**
 * Weeks since Monday, January 5, 1970.
 * @param {string} date
 */
const weekNumber = (date) => Math.floor((dayNumber(date) - 4) / 7);

/** @param {string} date */
function describeDay(date) {
  const [year, month, day] = date.split('-').map(Number);
  const daysLeft = new Date(Date.UTC(year, month, 0)).getUTCDate() - day;
  return {
    date,
    day,
    daysLeft,
    weekday: weekdayOf(date),
    week: weekNumber(date),
    monday: mondayOf(date),
  };
}

/**
 * @param {Rhythm} rhythm
 * @param {ReturnType<typeof describeDay>} day
 */
function fallsOn(rhythm, { day, daysLeft, weekday, week }) {
  if (rhythm.kind === 'monthDay') return day === rhythm.day || (daysLeft === 0 && day < rhythm.day);
  if (rhythm.kind === 'monthWeekday') {
    const isNth = rhythm.nth === -1 ? daysLeft < 7 : Math.ceil(day / 7) === rhythm.nth;
    return isNth && weekday === rhythm.weekday;
  }
  const { weekdays, inWeekOf, everyWeeks } = rhythm;
  return (
    weekdays.includes(weekday) && (!inWeekOf || (week - weekNumber(inWeekOf)) % everyWeeks === 0)
  );
}

/**
 * The first day of the period that holds a date.
 * @param {string} date
 * @param {boolean} isMonthly
 */
export const periodStart = (date, isMonthly) =>
  isMonthly ? `${date.slice(0, 8)}01` : mondayOf(date);

/**
 * Gives a function that lists any plan's occurrences on these days, in order.
 * @param {string} from
 * @param {string} to
 */
export function occurrencesBetween(from, to) {
  // An id counts the period's earlier occurrences, so whole periods are looked at.
  const days = datesBetween(mondayOf(periodStart(from, true)), to).map(describeDay);
  /** @type {(plan: Plan, limit?: number) => Occurrence[]} */
  return (plan, limit = Infinity) => {
    if (plan.removed || hasEndedBy(plan, from)) return [];
    const found = [];
    /** @type {Map<string, number>} */
    const counts = new Map();
    for (const day of days) {
      const { rhythm, crewId } = termsOn(plan, day.date);
      if (!fallsOn(rhythm, day)) continue;
      const period = rhythm.kind === 'weeks' ? day.monday : day.date.slice(0, 7);
      const number = (counts.get(period) ?? 0) + 1;
      counts.set(period, number);
      if (day.date < from || !runsOn(plan, day.date)) continue;
      const id = `${plan.id}_${period.replaceAll('-', '')}_${number}`;
      if (found.push({ id, period, due: day.date, crewId }) >= limit) break;
    }
    return found;
  };
}

/**
 * The plan, and a day of the period, that an occurrence's id names. Null for any other id.
 * @param {string} id
 */
export function readOccurrenceId(id) {
  const [, planId, year, month, day = '01'] = OCCURRENCE_ID.exec(id) ?? [];
  const from = `${year}-${month}-${day}`;
  return planId && !Number.isNaN(dayNumber(from)) ? { planId, from } : null;
}

/**
 * Says in which weeks a rhythm falls, where that is still open: as the rhythm before it did, or
 * else from its first weekday on.
 * @param {Rhythm} rhythm
 * @param {string} from
 * @param {Rhythm} [former]
 * @returns {Rhythm}
 */
export function anchored(rhythm, from, former) {
  if (rhythm.kind !== 'weeks') return rhythm;
  const { inWeekOf, ...rest } = rhythm;
  if (rhythm.everyWeeks === 1) return rest;
  const isAlike = former?.kind === 'weeks' && former.everyWeeks === rhythm.everyWeeks;
  const isStillToCome = rhythm.weekdays.some((weekday) => weekday >= weekdayOf(from));
  const first = isStillToCome ? from : daysAfter(from, 7);
  return { ...rest, inWeekOf: mondayOf(inWeekOf ?? ((isAlike && former.inWeekOf) || first)) };
}
