/** Dates as the office reads them: in English, and with the year. */
import moment from 'moment';
import { create } from 'zustand';
import { localDate } from '../src/utils/rules/dates.js';

// Checked often, and not timed for midnight, because a sleeping computer's timers stand still.
const CLOCK_CHECK_MS = 1_000;

/** @param {string} date */
export const fullDate = (date) => moment(date).format('dddd, MMM D, YYYY');

/**
 * Leaves out the year when it is this one.
 * @param {string} date
 */
export const shortDate = (date) =>
  moment(date).format(moment().isSame(date, 'year') ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');

/** @param {string} timestamp */
export const dateAndTime = (timestamp) => moment(timestamp).format('MMM D, YYYY, h:mm A');

/**
 * The time alone, or with its date when that is not `date`.
 * @param {string} date The day that the reader has in mind.
 * @param {string | number} at
 */
export function timeOn(date, at) {
  const time = moment(at);
  return time.format(time.isSame(date, 'day') ? 'h:mm A' : 'MMM D, h:mm A');
}

/**
 * "13 h 15", "2 h" or "45 min".
 * @param {number} minutes
 */
export function duration(minutes) {
  const [hours, rest] = [Math.floor(Math.round(minutes) / 60), Math.round(minutes) % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${String(rest).padStart(2, '0')}`;
}

const MINUTE_MS = 60_000;

/** @param {number} now */
const clockAt = (now) => ({ today: localDate(now), minute: now - (now % MINUTE_MS) });

const useClock = create(() => clockAt(Date.now()));

export function startClock() {
  setInterval(() => useClock.setState(clockAt(Date.now())), CLOCK_CHECK_MS);
}

export const useToday = () => useClock(({ today }) => today);

/** The present time, to the minute. */
export const useNow = () => useClock(({ minute }) => minute);

/** Keeps a date input's year to four digits. */
export const LAST_DATE = '9999-12-31';

/**
 * A year that is still being typed reads 0002, 0020, then 0202.
 * @param {string} text
 */
export const isWholeDate = (text) => text >= '1000' && moment(text, 'YYYY-MM-DD', true).isValid();
