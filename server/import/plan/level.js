/** Chooses the weeks of plans that do not come every week, where the list leaves that open. */
import { dayNumber, daysAfter, mondayOf, weekdayOf } from '../../schedule/calendar.js';
import { occurrencesBetween, termsOn } from '../../schedule/occurrences.js';
import { shareAService } from './threeWay.js';

/** @import { Plan, ScheduledStop } from '../../forms/schedule.js' */

/** Rhythms of two, three, four and six weeks all come round in this many. */
const WEEKS = 12;
const USUAL_MINUTES = 30;

/**
 * Gives a new plan the weeks in which its customer has been getting that job.
 * @param {Plan} plan Its rhythm is changed in place.
 * @param {ScheduledStop[]} visits The customer's single ones, by date.
 * @param {string} start
 * @returns {boolean} Whether its weeks are now settled.
 */
export function keepWeeks({ terms: [terms] }, visits, start) {
  const { rhythm } = terms;
  if (rhythm.kind !== 'weeks' || rhythm.everyWeeks === 1) return true;
  const alike = visits.filter((visit) => shareAService(visit, terms));
  const onItsDay = alike.filter(({ date }) => rhythm.weekdays.includes(weekdayOf(date)));
  const telling = onItsDay.length > 0 ? onItsDay : alike;
  const nearest = telling.find(({ date }) => date >= start) ?? telling.at(-1);
  if (nearest) rhythm.inWeekOf = mondayOf(nearest.date);
  return Boolean(nearest);
}

/**
 * Gives each open plan the weeks in which its crew has the least to do on its weekday.
 * @param {Plan[]} open New ones, which begin on `start`. Their rhythms are changed in place.
 * @param {Plan[]} settled
 * @param {string} start
 */
export function level(open, settled, start) {
  if (open.length === 0) return;
  const occurrences = occurrencesBetween(start, daysAfter(start, WEEKS * 7 - 1));
  /** @type {Map<string, number>} By crew, and days from the start. */
  const minutes = new Map();
  /** @param {Plan} plan */
  function count(plan) {
    for (const { crewId, due } of occurrences(plan)) {
      const key = `${crewId} ${dayNumber(due) - dayNumber(start)}`;
      minutes.set(key, (minutes.get(key) ?? 0) + (termsOn(plan, due).estMinutes ?? USUAL_MINUTES));
    }
  }
  settled.forEach(count);

  for (const plan of open) {
    const [{ rhythm, crewId }] = plan.terms;
    if (rhythm.kind !== 'weeks') continue;
    const { everyWeeks, weekdays } = rhythm;
    const firstDay = Math.min(...weekdays.map((weekday) => (weekday - weekdayOf(start) + 7) % 7));
    const loads = Array.from({ length: Math.min(everyWeeks, WEEKS) }, (_, first) => {
      const weeks = Array.from(
        { length: Math.ceil((WEEKS - first) / everyWeeks) },
        (__, n) => first + n * everyWeeks,
      );
      return (
        weeks.reduce(
          (sum, week) => sum + (minutes.get(`${crewId} ${firstDay + week * 7}`) ?? 0),
          0,
        ) / weeks.length
      );
    });
    const first = daysAfter(start, firstDay + loads.indexOf(Math.min(...loads)) * 7);
    rhythm.inWeekOf = mondayOf(first);
    count(plan);
  }
}
