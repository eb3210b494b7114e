/** A plan in the few words that a table has room for. */
import { moneyInWords } from '../../server/forms/fields.js';
import { rhythmInWords, WEEKDAY_NAMES } from '../../server/forms/rhythm.js';
import { shortDate } from '../dates.js';
import { weekdaysOf } from '../forms/RhythmFields.js';

/**
 * @import { Rhythm } from '../../server/forms/rhythm.js'
 * @import { PlanToday } from '../../server/forms/schedule.js'
 */

/** @param {string} words */
export const capitalized = (words) => words.charAt(0).toUpperCase() + words.slice(1);

/** @param {Rhythm} rhythm */
export function howOften(rhythm) {
  if (rhythm.kind !== 'weeks') return capitalized(rhythmInWords(rhythm));
  return rhythm.everyWeeks === 1 ? 'Every week' : `Every ${rhythm.everyWeeks} weeks`;
}

/** @param {Rhythm} rhythm */
export const dayNames = (rhythm) => weekdaysOf(rhythm).map((day) => WEEKDAY_NAMES[day - 1]);

/** @param {{ priceCents: number | null }} job */
export const priceOf = ({ priceCents }) =>
  priceCents === null ? 'No price' : moneyInWords(priceCents);

/**
 * @param {PlanToday} plan
 * @param {string} today
 */
export const hasEnded = ({ lastDay }, today) => lastDay !== null && lastDay < today;

/**
 * When the plan starts, rests and ends.
 * @param {PlanToday} plan
 * @param {string} today
 */
export function datesOf(plan, today) {
  const { firstDay, lastDay, pauses } = plan;
  return [
    ...(firstDay > today ? [`Starts ${shortDate(firstDay)}`] : []),
    ...pauses.map(({ from, to }) =>
      from > today
        ? `Pauses ${shortDate(from)} to ${shortDate(to)}`
        : `Paused through ${shortDate(to)}`,
    ),
    ...(lastDay ? [`${hasEnded(plan, today) ? 'Ended' : 'Ends'} ${shortDate(lastDay)}`] : []),
  ];
}
