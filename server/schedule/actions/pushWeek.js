/** After a lost day, each remaining day of the week takes the place of the next working day. */
import { addDays } from '../../../src/utils/rules/dates.js';
import { ON_ROUTE } from '../storedStops.js';
import { Refusal } from '../../Refusal.js';
import { dayInWords, refusePastDay, weekdayOf } from '../calendar.js';
import { entriesWhere } from '../entries.js';
import { moveEach } from './move.js';
import { crewById } from './outcome.js';

/** How far to look, each way, for the days of the week on which the business works. */
const HABIT_DAYS = 28;
const FRIDAY = 5;

const BETWEEN_DATES = `stops.crew_id IN (SELECT id FROM crews) AND date BETWEEN ? AND ? AND ${ON_ROUTE}`;

/**
 * The first day after this one that falls on a weekday which the business works. Until it has a
 * whole week of stops to judge by, Monday to Friday count as such.
 * @param {string} date
 * @param {string[]} busyDates In order.
 */
function nextUsualDay(date, busyDates) {
  const usual = new Set(busyDates.map(weekdayOf));
  const hasWholeWeek = addDays(busyDates[0], 6) <= busyDates[busyDates.length - 1];
  let next = addDays(date, 1);
  while (!usual.has(weekdayOf(next)) && (hasWholeWeek || weekdayOf(next) > FRIDAY)) {
    next = addDays(next, 1);
  }
  return next;
}

/**
 * @param {import('./outcome.js').Office} office
 * @param {{ from: string, crewId?: string, lastDayTo?: string }} form
 */
export function pushWeek(office, { from, crewId, lastDayTo }) {
  const { business, today } = office;
  refusePastDay(from, today);
  const whose = crewId ? ` of ${crewById(business, crewId).name}` : '';
  const sunday = addDays(from, 7 - weekdayOf(from));
  const entries = entriesWhere(business.db, BETWEEN_DATES, from, sunday).filter(
    (entry) => !crewId || entry.crewId === crewId,
  );
  const last = entries.filter(({ status }) => status !== 'completed').at(-1)?.date;
  if (!last) return {};
  if (lastDayTo && lastDayTo <= last) {
    throw new Refusal('invalid', `Choose a day after ${dayInWords(last)} for that day's stops.`);
  }

  /** @type {string[]} */
  const busyDates = business.db
    .all(
      `SELECT DISTINCT date FROM stops WHERE ${BETWEEN_DATES} ORDER BY date`,
      ...[addDays(from, -HABIT_DAYS), addDays(sunday, HABIT_DAYS)],
    )
    .map(({ date }) => date);
  /** @param {string} date */
  const nextWorkingDay = (date) =>
    (date === last && lastDayTo) ||
    (busyDates.find((busy) => busy > date && busy <= sunday) ?? nextUsualDay(date, busyDates));
  const dates = new Set(entries.map(({ date }) => date));
  const nextDays = new Map(Array.from(dates, (date) => [date, nextWorkingDay(date)]));

  const spill = `those of ${dayInWords(last)} to ${dayInWords(nextWorkingDay(last))}`;
  return moveEach(
    office,
    entries,
    (entry) => ({ crewId: entry.crewId, date: nextDays.get(entry.date) ?? entry.date }),
    (what) => ['push', 'Pushed', `${what}${whose} back a working day: ${spill}`],
  );
}
