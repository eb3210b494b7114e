/** After a lost day, each remaining day of the week takes the place of the next working day. */
import { settingsOf } from '../../db/settings.js';
import { Refusal } from '../../Refusal.js';
import { dayInWords, daysAfter, requireComingDay, weekdayOf } from '../calendar.js';
import { stopsOnRoutes } from '../stops.js';
import { crewById } from './choices.js';
import { moveEach } from './move.js';

/**
 * @param {import('../edits.js').Office} office
 * @param {{ from: string, crewId?: string, lastDayTo?: string }} form
 */
export function pushWeek(office, { from, crewId, lastDayTo }) {
  const { business, today } = office;
  requireComingDay(from, today);
  const whose = crewId ? ` of ${crewById(business, crewId).name}` : '';
  const { workingDays } = settingsOf(business);
  const week = stopsOnRoutes(business, { crewId, from, to: daysAfter(from, 7 - weekdayOf(from)) });
  // An odd job on a day off was put there for a reason, and the rain fell on another day.
  const stops = week.filter(({ date }) => date === from || workingDays.includes(weekdayOf(date)));
  const last = stops.findLast(({ status }) => status !== 'completed')?.date;
  if (!last) return {};
  if (lastDayTo && lastDayTo <= last) {
    throw new Refusal('invalid', `Choose a day after ${dayInWords(last)} for that day's stops.`);
  }

  /** @param {string} date */
  function nextWorkingDay(date) {
    if (date === last && lastDayTo) return lastDayTo;
    let next = daysAfter(date, 1);
    while (!workingDays.includes(weekdayOf(next))) next = daysAfter(next, 1);
    return next;
  }

  const spill = `those of ${dayInWords(last)} to ${dayInWords(nextWorkingDay(last))}`;
  const moved = moveEach(
    office,
    stops,
    (stop) => ({ crewId: stop.crewId, date: nextWorkingDay(stop.date) }),
    (what) => ['push', 'Pushed', `${what}${whose} back a working day: ${spill}`],
  );
  const left = week.length - stops.length;
  const staying = `Stops on days that are not working days stay where they are: ${left}.`;
  return { ...moved, warnings: [...(moved.warnings ?? []), ...(left > 0 ? [staying] : [])] };
}
