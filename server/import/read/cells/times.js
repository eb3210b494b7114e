import { CellError } from '../SheetError.js';

const ANY_TIME = /^(any ?(time)?|all day)$/i;
const TWELVE_HOUR = /^(0?[1-9]|1[0-2])(?:[:.]?([0-5]\d)(?::[0-5]\d)?)? ?([ap])\.? ?(?:m\.?)?$/i;
// A number below 1, such as 0.25, is a spreadsheet's fraction of a day.
const TWENTY_FOUR_HOUR = /^(?!0\.)([01]?\d|2[0-3])[:.h]?([0-5]\d)(?::[0-5]\d(?:\.0+)?)?$/i;
/** Nobody mows at 2:30 at night, so this is probably an afternoon that lacks its PM. */
const SMALL_HOUR = /^[1-4]$/;
const RANGE_DASH = /[-–—]| to /i;

/** @param {number} hour @param {string} minute */
const clock = (hour, minute = '00') => `${String(hour).padStart(2, '0')}:${minute}`;

/**
 * @param {string} text
 * @returns {string | null} HH:mm
 */
export function readTime(text) {
  if (ANY_TIME.test(text)) return null;
  if (/^noon$/i.test(text)) return '12:00';

  const twelveHour = TWELVE_HOUR.exec(text);
  if (twelveHour) {
    const [, hour, minute, half] = twelveHour;
    return clock((Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0), minute);
  }

  const [, hour, minute] = TWENTY_FOUR_HOUR.exec(text) ?? [];
  if (!hour) throw new CellError('is not a time of day. Write it as 07:30 or 7:30 AM.');
  if (SMALL_HOUR.test(hour)) throw new CellError('could be night or afternoon. Add AM or PM.');
  return clock(Number(hour), minute);
}

/** @param {string} text */
export function readWindow(text) {
  if (ANY_TIME.test(text)) return [null, null];
  const ends = text.split(RANGE_DASH).map((end) => end.trim());
  const [start, end] = ends;
  // In "5:00-6:00 PM" the PM may be meant for both ends.
  if (ends.length !== 2 || TWELVE_HOUR.test(start) !== TWELVE_HOUR.test(end)) {
    throw new CellError('is not a time window. Write it as 07:00-08:30 or 7 AM - 8:30 AM.');
  }
  return ends.map(readTime);
}
