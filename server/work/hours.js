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
 * The taps that can bear on the days of these dates.
 * @param {Business} business
 * @param {{ from: string, to: string }} range
 * @param {string[]} [personIds] By default, everyone's.
 * @returns {HoursTap[]}
 */
const tapsAround = ({ db }, { from, to }, personIds) =>
  db
    .all(
      `SELECT body, at FROM operations WHERE type = 'hours' AND at BETWEEN ?1 AND ?2
        AND (?3 IS NULL OR body ->> 'personId' IN (SELECT value FROM json_each(?3)))
      ORDER BY at, position`,
      ...[addDays(from, -MARGIN_DAYS), addDays(to, MARGIN_DAYS + 1)],
      personIds ? JSON.stringify(personIds) : null,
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
  const personIds = people.map(({ id }) => id);
  return tapsAround(business, range, personIds).filter(
    ({ personId, date }) => personId === user.id || date >= yesterday,
  );
}
