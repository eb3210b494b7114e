/** Dates and times in the reader's language. The catalogues hold the names and their order. */
import moment from 'moment';

/** @import { TFunction } from 'i18next' */

/**
 * @param {TFunction} t
 * @param {moment.Moment} day
 */
const dayAndMonth = (t, day) =>
  t('time.dayAndMonth', { day: day.date(), month: t(`month.${day.month() + 1}`) });

/**
 * @param {TFunction} t
 * @param {moment.Moment} time
 */
function hourAndMinute(t, time) {
  const clock = `${time.hour() % 12 || 12}:${String(time.minute()).padStart(2, '0')}`;
  return time.hour() < 12 ? t('time.morning', { clock }) : t('time.afternoon', { clock });
}

/**
 * "Tuesday, Jan 5"
 * @param {TFunction} t
 * @param {string} date
 */
export function longDate(t, date) {
  const day = moment(date);
  return t('time.longDate', {
    weekday: t(`weekday.${day.isoWeekday()}`),
    date: dayAndMonth(t, day),
  });
}

/**
 * "8:30 AM", in the device's time zone.
 * @param {TFunction} t
 * @param {string} timestamp
 */
export const clockTime = (t, timestamp) => hourAndMinute(t, moment(timestamp));

/**
 * "Jan 5, 8:30 AM", in the device's time zone.
 * @param {TFunction} t
 * @param {string} timestamp
 */
export const dateAndTime = (t, timestamp) =>
  `${dayAndMonth(t, moment(timestamp))}, ${clockTime(t, timestamp)}`;

/**
 * The time alone, or with its date when that is not `date`.
 * @param {TFunction} t
 * @param {string} timestamp
 * @param {string} date The day that the reader has in mind.
 */
export const timeSeenFrom = (t, timestamp, date) =>
  moment(timestamp).isSame(date, 'day') ? clockTime(t, timestamp) : dateAndTime(t, timestamp);

/**
 * @param {TFunction} t
 * @param {{ windowStart: string | null, windowEnd: string | null }} stop
 */
export function timeWindow(t, { windowStart, windowEnd }) {
  const [from, to] = [windowStart, windowEnd].map(
    (time) => time && hourAndMinute(t, moment.utc(time, 'HH:mm')),
  );
  if (from && to) return `${from} – ${to}`;
  if (from) return t('time.from', { time: from });
  return to ? t('time.by', { time: to }) : t('time.any');
}
