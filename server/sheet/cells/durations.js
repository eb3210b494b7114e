import { CellError } from './CellError.js';
import { meansNoValue } from './text.js';

const MAX_MINUTES = 24 * 60;

// Two decimals at most, since "1,200" may be a thousand and two hundred.
const NUMBER = /^\d{1,4}(?:[.,]\d\d?)?$|^\d(?:[.,]\d+)?e\+?\d\d?$/i;
// Under ten hours, since "20:00" may be minutes and seconds.
const CLOCK = /^0?(\d):([0-5]\d)(?::00)?$/;
const WITH_UNITS =
  /^(?:(\d{0,2}[.,]?\d{1,2}) ?(?:h|hrs?|hours?)\.? ?)?(?:(\d{1,4}) ?(?:m|mins?|minutes?)?\.?)?$/i;

const decimal = (digits = '0') => Number(digits.replace(',', '.'));

/**
 * @param {string} text
 * @param {'minutes' | 'hours'} unit of a number that names none
 */
function minutesIn(text, unit) {
  if (NUMBER.test(text)) return unit === 'hours' ? Math.round(decimal(text) * 60) : decimal(text);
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
  return minutes;
};

export const readMinutes = durationReader('minutes');
export const readHoursAsMinutes = durationReader('hours');
