import moment from 'moment';

/** @typedef {'mdy' | 'dmy'} DateOrder */
/**
 * YYYY-MM-DD under each order, if valid.
 * @typedef {Record<DateOrder, string | null>} Readings
 */

const LONGEST_DATE = 50;
const MONTHS = [
  ...moment.localeData('en').months(),
  ...'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(
    ' ',
  ),
];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const WITH_TIME =
  /^(.*?\d)(?:T|,? (?:at )?)(\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.?m\.?)?|\d\d? ?[ap]m) ?(Z|UTC|GMT|[-+]\d\d:?\d\d|[ECMP][SD]T)?$/i;
const MIDNIGHT = /^(0?0:00(:00(\.0+)?)?|12:00(:00)? ?AM)$/i;
const UNIVERSAL_TIME = /^(Z|UTC|GMT|[-+]00:?00)$/i;

const YEAR_FIRST = /^(?<year>\d{4})[-/. ]+(?<month>\d\d?|[a-z]+)[-/. ]+(?<day>\d\d?)$/i;
const COMPACT = /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/;
const DAY_THEN_NAME = /^(?<day>\d\d?)[-/. ]*(?<month>[a-z]+)[-/., ]*(?<year>\d{4}|\d\d)$/i;
const NAME_THEN_DAY = /^(?<month>[a-z]+)[-/. ]+(?<day>\d\d?)[-/., ]+(?<year>\d{4}|\d\d)$/i;
const EITHER_ORDER = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
/** 27-03-15 may as well begin with its year. */
const YEAR_AT_EITHER_END = /^[23]\d-\d\d-\d\d$/;

/**
 * Takes a month's number, or at least three letters of its English or Spanish name.
 * @param {string} month
 */
function monthIndex(month) {
  if (/^\d/.test(month)) return Number(month) - 1;
  if (month.length < 3) return -1;
  return MONTHS.findIndex((name) => name.toLowerCase().startsWith(month.toLowerCase())) % 12;
}

/** @param {Record<string, string>} parts */
function calendarDate({ year, month, day }) {
  const fullYear = year.padStart(4, '20');
  const date = moment.utc([Number(fullYear), monthIndex(month), Number(day)]);
  return fullYear.startsWith('20') && date.isValid() ? date.format('YYYY-MM-DD') : null;
}

/**
 * A date and time are taken as written, whatever their zone. Midnight stands for no time. Any
 * other time in UTC stays with its date and is refused, as the business's own day is unknown.
 * @param {string} text
 */
export function splitDateAndTime(text) {
  const [, day, time, zone = ''] = (text.length <= LONGEST_DATE && WITH_TIME.exec(text)) || [];
  if (day && MIDNIGHT.test(time)) return { day, time: null };
  return day && !UNIVERSAL_TIME.test(zone) ? { day, time } : { day: text, time: null };
}

/**
 * @param {string} text
 * @returns {Readings}
 */
export function dateReadings(text) {
  const { day } = splitDateAndTime(text);
  if (day.length > LONGEST_DATE || YEAR_AT_EITHER_END.test(day)) return { mdy: null, dmy: null };
  const bare = day
    .replace(WEEKDAY, '')
    .replaceAll(' de ', ' ')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '');

  const [, first, second, year] = EITHER_ORDER.exec(bare) ?? [];
  if (year) {
    return {
      mdy: calendarDate({ year, month: first, day: second }),
      dmy: calendarDate({ year, month: second, day: first }),
    };
  }

  const parts = [YEAR_FIRST, COMPACT, DAY_THEN_NAME, NAME_THEN_DAY]
    .map((spelling) => spelling.exec(bare)?.groups)
    .find(Boolean);
  const date = parts ? calendarDate(parts) : null;
  return { mdy: date, dmy: date };
}

/** @param {string} text */
export const isDate = (text) => Object.values(dateReadings(text)).some(Boolean);

/**
 * What is wrong with text that neither order can read.
 * @param {string} text
 */
export function whyNotADate(text) {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return "is a spreadsheet's day number. Format the column as dates.";
  }
  if (UNIVERSAL_TIME.test(WITH_TIME.exec(text.slice(0, LONGEST_DATE))?.[3] ?? '')) {
    return 'is in UTC, so it may be another day here. Export it in local time.';
  }
  return 'is not a date. Write year, month and day, as in 2027-03-15.';
}
