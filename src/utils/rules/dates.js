import moment from 'moment';
import { WEEK_DAYS } from './limits.js';

const DATE = 'YYYY-MM-DD';
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/**
 * The device's own date.
 * @param {number} now
 */
export const localDate = (now) =>
  dateOf(utcTimestamp(now - new Date(now).getTimezoneOffset() * MINUTE_MS));

/**
 * A moment with the device's UTC offset, so that it also tells the local date. It is written
 * in English, because some locales print other digits.
 * @param {number} now
 */
export const localTimestamp = (now) => moment(now).locale('en').format(`${DATE}THH:mm:ss.SSSZ`);

/** @param {string} timestamp */
export const dateOf = (timestamp) => timestamp.slice(0, DATE.length);

/**
 * The date at a moment, in the time zone of a timestamp.
 * @param {string} at
 * @param {string} timestamp
 */
export function dateAt(at, timestamp) {
  const offsetMs = Date.parse(timestamp.replace(/[+-]\d\d:\d\d$/, 'Z')) - Date.parse(timestamp);
  return dateOf(utcTimestamp(Date.parse(at) + offsetMs));
}

/** @param {number} time */
export const utcTimestamp = (time) => new Date(time).toISOString();

/**
 * @param {string} date
 * @param {number} days
 */
export const addDays = (date, days) => dateOf(utcTimestamp(Date.parse(date) + days * DAY_MS));

/** @param {string} first */
export const weekFrom = (first) => Array.from({ length: WEEK_DAYS }, (_, n) => addDays(first, n));

/** @param {number} now */
export const msUntilMidnight = (now) => moment(now).endOf('day').valueOf() + 1 - now;

/**
 * A tap's time, less its clock's error. A phone that is over a week off shows no route to tap on, so
 * such an error is the server's, and is left out.
 * @param {string} tappedAt
 * @param {number} errorMs
 */
export const correctedTime = (tappedAt, errorMs) =>
  Date.parse(tappedAt) - (Math.abs(errorMs) <= WEEK_DAYS * DAY_MS ? errorMs : 0);
