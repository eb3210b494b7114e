/** Turns taps of Start day, Break and End day into worked days, for the phone and the office alike. */
import { dateAt, localDate } from './dates.js';

/**
 * @typedef {(typeof HOURS_EVENTS)[number]} HoursEvent
 * @typedef {{ id: string, personId: string, event: HoursEvent, at: string, date: string }} HoursTap
 *   `at` is in UTC, and `date` is the date where it was tapped.
 * @typedef {object} WorkedDay
 * @property {string} id That of the tap that started it.
 * @property {string} personId
 * @property {string} date The date on which it started.
 * @property {string} start
 * @property {string | null} end Null for a day that nobody has ended.
 * @property {number} breakMs Of the breaks that are over.
 * @property {string | null} breakSince
 * @property {number | null} workedMs Null until the day is ended.
 */

export const HOURS_EVENTS = /** @type {const} */ (['start', 'break', 'resume', 'end']);

/** The events that change each state. Any other is a second phone saying the same. */
export const EVENTS_WHEN = /** @type {Record<'off' | 'working' | 'onBreak', HoursEvent[]>} */ ({
  off: ['start'],
  working: ['break', 'end'],
  onBreak: ['resume', 'end'],
});

const HOUR_MS = 3_600_000;
/** After midnight, a start this soon after the last is the same start, from another phone. */
const SAME_START_MS = 6 * HOUR_MS;
/** After midnight, a phone takes an open day of this length for one that was never ended. */
const FORGOTTEN_MS = 16 * HOUR_MS;
/** No tap belongs to a day that started longer ago. */
const LONGEST_DAY_MS = 24 * HOUR_MS;

/** @type {(from: string, to: string) => number} */
const msBetween = (from, to) => Date.parse(to) - Date.parse(from);

/**
 * @param {{ id: string, personId: string, event: HoursEvent, tappedAt: string }} operation
 * @param {string} at The tap's true time.
 * @returns {HoursTap}
 */
export const hoursTapOf = ({ id, personId, event, tappedAt }, at) => ({
  id,
  personId,
  event,
  at,
  date: dateAt(at, tappedAt),
});

/**
 * @param {WorkedDay | undefined} day
 * @param {HoursTap} tap
 * @returns {day is WorkedDay}
 */
const belongsTo = (day, { event, at, date }) =>
  day?.end === null &&
  (date === day.date ||
    msBetween(day.start, at) < (event === 'start' ? SAME_START_MS : LONGEST_DAY_MS));

/**
 * @param {WorkedDay} day
 * @param {HoursTap} tap
 */
function addTap(day, { event, at }) {
  if (event === 'break') day.breakSince ??= at;
  if (day.breakSince && (event === 'resume' || event === 'end')) {
    day.breakMs += msBetween(day.breakSince, at);
    day.breakSince = null;
  }
  if (event === 'end') {
    day.end = at;
    day.workedMs = msBetween(day.start, at) - day.breakMs;
  }
}

/**
 * In the order of their starts. Of two phones' taps for one person, the first counts. Someone who
 * starts again after ending has two days on that date.
 * @param {HoursTap[]} taps Of any people. Those made at the same time keep their order.
 * @returns {WorkedDay[]}
 */
export function workedDays(taps) {
  /** @type {WorkedDay[]} */
  const days = [];
  /** @type {Map<string, WorkedDay>} */
  const latest = new Map();
  for (const tap of [...taps].sort((a, b) => msBetween(b.at, a.at))) {
    const { id, personId, date, at } = tap;
    const day = latest.get(personId);
    if (belongsTo(day, tap)) addTap(day, tap);
    else if (tap.event === 'start') {
      const open = { end: null, breakMs: 0, breakSince: null, workedMs: null };
      days.push({ id, personId, date, start: at, ...open });
      latest.set(personId, days[days.length - 1]);
    }
  }
  return days;
}

/**
 * What a person is doing now, and the day that they are in.
 * @param {WorkedDay[]} days
 * @param {string} personId
 * @param {number} now
 * @returns {{ state: 'off', day: null } | { state: 'working' | 'onBreak', day: WorkedDay }}
 */
export function hoursState(days, personId, now) {
  const day = days.filter((one) => one.personId === personId).pop();
  const isRunning =
    day?.end === null &&
    (day.date === localDate(now) || now - Date.parse(day.start) < FORGOTTEN_MS);
  return isRunning
    ? { state: day.breakSince ? 'onBreak' : 'working', day }
    : { state: 'off', day: null };
}
