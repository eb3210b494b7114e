/** How often a plan comes round. */
import { z } from 'zod';

export const RHYTHM_MAX_WEEKS = 52;

/** Monday is weekday 1, and Sunday 7. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const WEEKS = `Enter whole weeks, from 1 to ${RHYTHM_MAX_WEEKS}.`;
const WEEKDAY = 'Choose a day of the week.';
const MONTH_DAY = 'Enter a day of the month, from 1 to 31.';

const weekday = z.int(WEEKDAY).min(1, WEEKDAY).max(7, WEEKDAY);
export const everyWeeks = z.coerce
  .number(WEEKS)
  .int(WEEKS)
  .min(1, WEEKS)
  .max(RHYTHM_MAX_WEEKS, WEEKS);
export const weekdays = z
  .array(weekday, WEEKDAY)
  .min(1, WEEKDAY)
  .overwrite((days) => [...new Set(days)].sort());

export const rhythmSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({
      kind: z.literal('weeks'),
      everyWeeks,
      weekdays,
      /** Any day of a week in which it falls. Without it, the first such weekday begins the count. */
      inWeekOf: z.iso.date('Choose a day.').optional(),
    }),
    /** A month that lacks the day takes its last. */
    z.object({
      kind: z.literal('monthDay'),
      day: z.int(MONTH_DAY).min(1, MONTH_DAY).max(31, MONTH_DAY),
    }),
    /** An `nth` of -1 is the month's last. */
    z.object({
      kind: z.literal('monthWeekday'),
      nth: z.literal([1, 2, 3, 4, -1], 'Choose the first to the fourth, or the last.'),
      weekday,
    }),
  ],
  'Choose how often.',
);

/** @typedef {z.output<typeof rhythmSchema>} Rhythm */

const inList = new Intl.ListFormat('en-US');
const ordinals = new Intl.PluralRules('en-US', { type: 'ordinal' });

/** @param {number} number */
function ordinal(number) {
  /** @type {Record<string, string>} */
  const endings = { one: 'st', two: 'nd', few: 'rd' };
  return `${number}${endings[ordinals.select(number)] ?? 'th'}`;
}

/**
 * Such as "every 2 weeks on Friday".
 * @param {Rhythm} rhythm
 */
export function rhythmInWords(rhythm) {
  if (rhythm.kind === 'monthDay') return `monthly on the ${ordinal(rhythm.day)}`;
  if (rhythm.kind === 'monthWeekday') {
    const nth = rhythm.nth === -1 ? 'last' : ordinal(rhythm.nth);
    return `monthly on the ${nth} ${WEEKDAY_NAMES[rhythm.weekday - 1]}`;
  }
  const days = inList.format(rhythm.weekdays.map((day) => WEEKDAY_NAMES[day - 1]));
  return `${rhythm.everyWeeks === 1 ? 'every week' : `every ${rhythm.everyWeeks} weeks`} on ${days}`;
}
