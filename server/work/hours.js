/** Reads the taps of Start day, Break and End day. */
import { addDays } from '../../src/utils/rules/dates.js';
import { hoursTapOf, workedDays } from '../../src/utils/rules/hours.js';

/**
 * @import { HoursTap } from '../../src/utils/rules/hours.js'
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 */

const OWN_DAYS_ON_PHONE = 14;
/** Room for any time zone, and for a day that runs past midnight. */
const MARGIN_DAYS = 2;

/**
 * Everyone's taps that can bear on the days of these dates.
 * @param {Business} business
 * @param {{ from: string, to: string }} range
 * @returns {HoursTap[]}
 */
const tapsAround = ({ db }, { from, to }) =>
  db
    .all(
      `SELECT body, at FROM operations WHERE type = 'hours' AND at BETWEEN ? AND ?
      ORDER BY at, position`,
      ...[addDays(from, -MARGIN_DAYS), addDays(to, MARGIN_DAYS + 1)],
    )
    .map(({ body, at }) => hoursTapOf(JSON.parse(body), at));

/**
 * Everyone's days that started on these dates.
 * @param {Business} business
 * @param {{ from: string, to: string }} range
 */
export const workedDaysBetween = (business, range) =>
  workedDays(tapsAround(business, range)).filter(
    ({ date }) => date >= range.from && date <= range.to,
  );

/**
 * What a phone needs for its user's own weeks, and to tell what each of these people is doing.
 * @param {Business} business
 * @param {User} user
 * @param {{ id: string }[]} people
 * @param {string} today
 */
export function hoursForPhone(business, user, people, today) {
  const range = { from: addDays(today, -OWN_DAYS_ON_PHONE), to: today };
  const yesterday = addDays(today, -1);
  return tapsAround(business, range).filter(
    ({ personId, date }) =>
      personId === user.id || (date >= yesterday && people.some(({ id }) => id === personId)),
  );
}
