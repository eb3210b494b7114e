import moment from 'moment';
import { localDate, utcTimestamp } from '../../src/utils/rules/dates.js';
import { Refusal } from '../Refusal.js';

const DAY_MS = 86_400_000;

/**
 * Quicker than a date library, which matters for each row of a large sheet.
 * @param {string} date
 */
export const dayNumber = (date) => Date.parse(date) / DAY_MS;

/**
 * Monday is 1, and Sunday 7.
 * @param {string} date
 */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

const inWords = new Intl.DateTimeFormat('en-US', {
  weekday: 'long',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
  timeZone: 'UTC',
});

/** @param {string} date */
export const dayInWords = (date) => inWords.format(new Date(date));

/** @param {string} date */
export const aYearAfter = (date) => moment.utc(date).add(1, 'year').toISOString().slice(0, 10);

/**
 * The office's date. It may differ from the server's, but only as far as time zones do.
 * @param {import('../db/business.js').Business} business
 * @param {string} [claimed]
 */
export function officeToday(business, claimed) {
  const now = business.now();
  if (claimed === undefined) return localDate(now);
  const utcDate = utcTimestamp(now).slice(0, 10);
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
export function refusePastDay(date, today) {
  if (date >= today) return;
  throw new Refusal('invalid', `${dayInWords(date)} has passed. Choose today or a later day.`);
}
