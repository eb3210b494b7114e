/** Calendar dates, written YYYY-MM-DD. They have no time of day, so no clock change moves one. */
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { businessDate, chosenSettings } from '../db/settings.js';
import { Refusal } from '../Refusal.js';

const DAY_MS = 86_400_000;
const YEARS_AHEAD_MAX = 2;

/**
 * Days since 1970. Counting with these is quicker than a date library, which matters for a
 * season's visits.
 * @param {string} date
 */
export const dayNumber = (date) => Date.parse(date) / DAY_MS;

/**
 * @param {string} date
 * @param {number} days
 */
export const daysAfter = (date, days) =>
  utcTimestamp(Date.parse(date) + days * DAY_MS).slice(0, 10);

/**
 * @param {string} from
 * @param {string} to
 */
export const datesBetween = (from, to) =>
  Array.from({ length: dayNumber(to) - dayNumber(from) + 1 }, (_, n) => daysAfter(from, n));

/**
 * Monday is 1, and Sunday 7.
 * @param {string} date
 */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

/** @param {string} date */
export const mondayOf = (date) => daysAfter(date, 1 - weekdayOf(date));

/** @param {string} date */
export function yearsAfter(date, years = 1) {
  const later = new Date(date);
  later.setUTCFullYear(later.getUTCFullYear() + years);
  return later.toISOString().slice(0, 10);
}

/** @type {(...dates: string[]) => string} */
export const earliest = (...dates) => dates.reduce((a, b) => (a < b ? a : b));
/** @type {(...dates: string[]) => string} */
export const latest = (...dates) => dates.reduce((a, b) => (a > b ? a : b));

const inWords = new Intl.DateTimeFormat('en-US', {
  weekday: 'long',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
  timeZone: 'UTC',
});

/** @param {string} date */
export const dayInWords = (date) => inWords.format(new Date(date));

/**
 * The business's time zone decides what today is. Until one is chosen the caller may say, within
 * what time zones allow.
 * @param {import('../db/business.js').Business} business
 * @param {string} [claimed]
 */
export function officeToday(business, claimed) {
  if (claimed === undefined || chosenSettings(business).timeZone) return businessDate(business);
  const utcDate = utcTimestamp(business.now()).slice(0, 10);
  if (Math.abs(dayNumber(claimed) - dayNumber(utcDate)) <= 1) return claimed;
  throw new Refusal(
    'invalid',
    `Your computer says that today is ${claimed}, and the server ${utcDate}. Correct the clock that is wrong.`,
  );
}

/**
 * @param {string} date
 * @param {string} today
 */
export function refuseFarDay(date, today) {
  if (Math.abs(dayNumber(date) - dayNumber(today)) <= YEARS_AHEAD_MAX * 366) return;
  throw new Refusal(
    'invalid',
    `${dayInWords(date)} is more than ${YEARS_AHEAD_MAX} years away. Check the year.`,
  );
}

/**
 * Refuses a day that has passed, or whose year must be a slip.
 * @param {string} date
 * @param {string} today
 */
export function requireComingDay(date, today) {
  if (date >= today) return refuseFarDay(date, today);
  throw new Refusal('invalid', `${dayInWords(date)} has passed. Choose today or a later day.`);
}
