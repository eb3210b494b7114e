/** Dates as the office reads them: in English, and in the business's time zone. */
import moment from 'moment';
import { create } from 'zustand';

// Checked often, and not timed for midnight, because a sleeping computer's timers stand still.
const CLOCK_CHECK_MS = 1_000;
const MINUTE_MS = 60_000;
const DATE = 'YYYY-MM-DD';

export const BROWSER_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** @param {string} date */
export const fullDate = (date) => moment(date).format('dddd, MMM D, YYYY');

/**
 * Leaves out the year when it is this one.
 * @param {string} date
 */
export const shortDate = (date) =>
  moment(date).format(
    date.startsWith(useClock.getState().today.slice(0, 4)) ? 'ddd, MMM D' : 'ddd, MMM D, YYYY',
  );

/**
 * "13 h 15", "2 h" or "45 min".
 * @param {number} minutes
 */
export function duration(minutes) {
  const [hours, rest] = [Math.floor(Math.round(minutes) / 60), Math.round(minutes) % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${String(rest).padStart(2, '0')}`;
}

/**
 * Sweden writes a time as "2027-01-05 08:30:00", which moment reads.
 * @param {string} timeZone
 */
const wallClockIn = (timeZone) =>
  new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });

let wallClock = wallClockIn(BROWSER_TIME_ZONE);

/**
 * What a clock on the business's wall shows.
 * @param {string | number} at
 */
export const businessTime = (at) => moment.utc(wallClock.format(new Date(at)));

/** @param {string} timestamp */
export const dateAndTime = (timestamp) => businessTime(timestamp).format('MMM D, YYYY, h:mm A');

/**
 * The time alone, or with its date when that is not `date`.
 * @param {string} date The day that the reader has in mind.
 * @param {string | number} at
 */
export function timeOn(date, at) {
  const time = businessTime(at);
  return time.format(time.format(DATE) === date ? 'h:mm A' : 'MMM D, h:mm A');
}

function readClock() {
  const now = Date.now();
  return { today: businessTime(now).format(DATE), minute: now - (now % MINUTE_MS) };
}

const useClock = create(() => ({ ...readClock(), timeZone: '' }));

export function startClock() {
  setInterval(() => useClock.setState(readClock()), CLOCK_CHECK_MS);
}

/** @param {string} timeZone */
export function setTimeZone(timeZone) {
  wallClock = wallClockIn(timeZone);
  useClock.setState({ ...readClock(), timeZone });
}

/** Empty until the business's settings have been read. */
export const useTimeZone = () => useClock(({ timeZone }) => timeZone);

export const businessTimeZone = () => useClock.getState().timeZone;

export const useToday = () => useClock(({ today }) => today);

/** The present time, to the minute. */
export const useNow = () => useClock(({ minute }) => minute);

/** Keeps a date input's year to four digits. */
export const LAST_DATE = '9999-12-31';

/**
 * A year that is still being typed reads 0002, 0020, then 0202.
 * @param {string} text
 */
export const isWholeDate = (text) => text >= '1000' && moment(text, DATE, true).isValid();
