import { CellError } from './CellError.js';
import { meansNoValue } from './text.js';

const MAX_MINUTES = 24 * 60;

const NUMBER = /^(?=[.,]?\d)\d{0,4}(?:[.,]\d+)?(?:e[-+]?\d\d?)?$/i;
const THOUSANDS = /^[1-9][.,]\d{3}$/;
// Fewer than this, with a fraction, are more likely hours.
const FEWEST_ROUNDED_MINUTES = 10;
// Under ten hours, since "20:00" may be minutes and seconds.
const CLOCK = /^0?(\d):([0-5]\d)(?::00)?$/;
const WITH_UNITS =
  /^(?:(\d{0,2}[.,]\d+|\d{1,2}) ?(?:h|hrs?|hours?)\.? ?)?(?:(\d{1,4}) ?(?:m|mins?|minutes?)?\.?)?$/i;

const decimal = (digits = '0') => Number(digits.replace(',', '.'));

/**
 * @param {string} text
 * @param {'minutes' | 'hours'} unit of a number that names none
 */
function minutesIn(text, unit) {
  if (NUMBER.test(text)) {
    const number = decimal(text);
    if (unit === 'hours') return Math.round(number * 60);
    if (THOUSANDS.test(text)) return NaN;
    return number < FEWEST_ROUNDED_MINUTES ? number : Math.round(number);
  }
  const match = CLOCK.exec(text) ?? WITH_UNITS.exec(text);
  return match ? Math.round(decimal(match[1]) * 60) + decimal(match[2]) : NaN;
}

/** @param {'minutes' | 'hours'} unit */
const durationReader = (unit) => (/** @type {string} */ text) => {
  if (meansNoValue(text)) return null;
  const minutes = minutesIn(text, unit);
  if (!Number.isInteger(minutes) || minutes > MAX_MINUTES) {
    throw new CellError('is not a duration of up to a day. Write it as 45 min, 1:30 or 1.5 h.');
  }
  // Exports fill an hours column with 0.00 where nobody entered any.
  return minutes === 0 && unit === 'hours' ? null : minutes;
};

export const readMinutes = durationReader('minutes');
export const readHoursAsMinutes = durationReader('hours');
