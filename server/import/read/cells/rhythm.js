/** How often a customer comes round, as people write it in English and in Spanish. */
import moment from 'moment';
import { rhythmSchema } from '../../../forms/rhythm.js';

/** @import { Rhythm } from '../../../forms/rhythm.js' */

/**
 * @typedef {object} RhythmReading
 * @property {Rhythm | null} [rhythm] Null for a customer who has none, and absent where unclear.
 * @property {string} [readAs] Says how words that could mean something else were taken.
 * @property {{ text: string, reason: string, weekdays: number[] }} [unclear] The row's own words,
 *   why they give no rhythm (a clause that follows them), and the weekdays that they do name.
 */

const NO_RHYTHM =
  /^(|no|never|on call|will call|call( first)?|by request|(on|per|upon) request|as (needed|required)|on demand|once|one ?(time|off)|1 ?(x|time)|no (plan|schedule)|does not repeat|una vez|ocasional|a pedido|(por|bajo) llamada|cuando llam[ae])$/;
const WEEKDAYS = [
  /^(mo|mon|monday|lu|lun|lunes)s?$/,
  /^(tu|tue|tues|tuesday|ma|mar|martes)s?$/,
  /^(w|we|wed|wednesday|mi|mie|mier|miercoles)s?$/,
  /^(th|thu|thur|thursday|ju|jue|jueves)s?$/,
  /^(f|fr|fri|friday|vi|vie|viernes)s?$/,
  /^(sa|sat|saturday|sab|sabado)s?$/,
  /^(su|sun|sunday|dom|domingo)s?$/,
];
/** Alone, M may be martes and T Thursday. In M/W/F and T/Th they are clear. */
const INITIALS = ['m', 't'];
const FILLER =
  /^(every|each|on|the|of|and|per|in|x|times?|cada|todos|todas|los|las|el|la|del?|y|al|por|vez|veces)$/;

/**
 * Each spelling becomes one of a few words, which the patterns further down expect.
 * @type {[RegExp, string][]}
 */
const SPELLINGS = [
  [/(\d)(?=w|day)/g, '$1 '],
  [/\b(\d+)(?= de cada mes| del mes)/g, '$1th'],
  [
    /\b(bi ?weekly|bi ?wkly|bw|eow|fortnight(ly)?|quincenal(mente)?|(cada )?quincena|15 dias)\b/g,
    '2 week',
  ],
  [/\b(every other|alternate|alternating)( weeks?)?\b/g, '2 week'],
  [/\b(weeks|weekly|wkly|wks?|semanas?|semanal(mente)?)\b/g, 'week'],
  [/\b(months|monthly|mes|meses|mensual(mente)?)\b/g, 'month'],
  [/\b(days|dias?)\b/g, 'day'],
  [/\b(once|one|una?)\b/g, '1'],
  [/\b(two|dos)\b/g, '2'],
  [/\b(three|tres)\b/g, '3'],
  [/\b(four|cuatro)\b/g, '4'],
  [/\b(first|primero?)\b/g, '1st'],
  [/\b(second|segundo)\b/g, '2nd'],
  [/\b(third|tercero?)\b/g, '3rd'],
  [/\b(fourth|cuarto)\b/g, '4th'],
  [/\bultimo\b/g, 'last'],
  [/\btwice\b/g, '2 x'],
  [/\ba (?=week|month)/g, 'per '],
];
/** The day comes before or after the word. "2 month" is every two months, unlike "2nd month". */
const MONTHLY =
  /^(?:1 )?(?:(\d+(?:st|nd|rd|th)|last) )?month(?: (\d+(?:st|nd|rd|th)?|last))?(?: month)?$/;
const TIMES = /\b(\d) ?(?:x|times?|vez|veces|per)\b/;

/** @param {string} text */
const plain = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

/**
 * Takes a cell apart into its weekdays, how many times it says, and the words that remain.
 * @param {string} text
 */
function partsOf(text) {
  const spelt = SPELLINGS.reduce((words, [from, to]) => words.replace(from, to), text);
  const words = spelt.replace(TIMES, '').split(' ').filter(Boolean);
  const dayOf = (/** @type {string} */ word) =>
    WEEKDAYS.findIndex((names) => names.test(word)) + 1 ||
    (words.length > 1 ? INITIALS.indexOf(word) + 1 : 0);
  return {
    weekdays: [...new Set(words.map(dayOf).filter(Boolean))].sort(),
    times: Number(TIMES.exec(spelt)?.[1] ?? 0),
    rest: words.filter((word) => !dayOf(word) && !FILLER.test(word)).join(' '),
  };
}

/**
 * @param {string} rest
 * @param {number[]} weekdays Those that the row names.
 * @param {moment.Moment} firstDay It settles the day where the words do not, if it is valid.
 * @returns {object | undefined} A rhythm whose numbers are not yet checked.
 */
function rhythmOf(rest, weekdays, firstDay) {
  const [, every = '1', unit] = /^(?:(\d+)(?:nd|rd|th)? )?(week|day)$/.exec(rest) ?? [];
  if (unit) {
    const days = weekdays.length > 0 ? weekdays : [firstDay.isoWeekday()];
    return { kind: 'weeks', everyWeeks: Number(every) / (unit === 'day' ? 7 : 1), weekdays: days };
  }
  const [isMonthly, before, after] = MONTHLY.exec(rest.replace(/ day|^day /g, '')) ?? [];
  if (!isMonthly || weekdays.length > 1) return undefined;
  const which = before ?? after;
  const [weekday] = weekdays;
  if (weekday && !which) return { kind: 'weeks', everyWeeks: 4, weekdays };
  if (weekday)
    return { kind: 'monthWeekday', nth: which === 'last' ? -1 : parseInt(which, 10), weekday };
  if (!which) return { kind: 'monthDay', day: firstDay.date() };
  return { kind: 'monthDay', day: which === 'last' ? 31 : parseInt(which, 10) };
}

/**
 * Words that are not understood in full are never guessed at.
 * @param {{ frequency: string, weekday: string, firstDay: string | null }} cells
 * @returns {RhythmReading}
 */
export function readRhythm({ frequency, weekday, firstDay }) {
  if (NO_RHYTHM.test(plain(frequency))) return { rhythm: null };
  const text = [frequency, weekday].filter(Boolean).join(', ');
  // Alone in the Frequency column, W is weekly and not Wednesday.
  const often = partsOf(plain(frequency).replace(/^w$/, 'week'));
  const on = partsOf(plain(weekday));
  const weekdays = on.weekdays.length > 0 ? on.weekdays : often.weekdays;
  const unclear = (/** @type {string} */ reason) => ({ unclear: { text, reason, weekdays } });

  if (often.weekdays.length > 0 && often.weekdays.join() !== weekdays.join()) {
    return unclear('names different weekdays in two columns');
  }
  // "Every Tuesday" names no period, and means a week.
  const period = often.rest || (often.weekdays.length > 0 ? 'week' : '');
  const rest = `${period} ${on.rest}`.trim();
  if (weekdays.length === 0 && !firstDay && /^(\d+ )?week$|^month$/.test(rest)) {
    return unclear('does not say on which day');
  }
  const { data: rhythm } = rhythmSchema.safeParse(rhythmOf(rest, weekdays, moment.utc(firstDay)));
  if (!rhythm) return unclear('is not a known rhythm');
  if (often.times && often.times !== Math.max(weekdays.length, 1)) {
    return unclear('does not name a day for each visit');
  }
  const isRange = weekdays.length === 2 && /[-–] ?\p{L}+\.?$/u.test(text);
  if (isRange && !often.times) return unclear('may mean two days, or all of those between them');
  if (rhythm.kind !== 'weeks' || !rest.includes('month')) return { rhythm };
  return { rhythm, readAs: `"${frequency}" with a weekday is read as every 4 weeks.` };
}
