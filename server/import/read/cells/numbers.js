import { centsOf, JOB_FIELDS, JOB_MAX_MINUTES } from '../../../forms/fields.js';
import { CellError } from '../SheetError.js';
import { readLine } from './text.js';

const NUMBER = /^(?=[.,]?\d)\d*(?:[.,]\d+)?(?:e[-+]?\d\d?)?$/i;
/** 1.200 and 1,200 are a thousand to some people, and a fraction to others. */
const THOUSANDS = /^[1-9][.,]\d{3}$/;
const DEGREES = /^([-+−]?)([\d.,]+(?:e[-+]?\d\d?)?) ?°? ?([NSEW]?)$/i;
/** Fewer minutes than this, with a fraction, are more likely hours. */
const FEWEST_ROUNDED_MINUTES = 10;
/** Under ten hours, since "20:00" may be minutes and seconds. */
const HOURS_AND_MINUTES = /^0?(\d):([0-5]\d)(?::00)?$/;
const WITH_UNITS =
  /^(?:(\d{0,2}[.,]\d+|\d{1,2}) ?(?:h|hrs?|hours?|horas?)\.? ?)?(?:(\d{1,4}) ?(?:m|mins?|minut[eo]s?)?\.?)?$/i;
const AROUND_A_PRICE =
  /^(US ?\$|USD|\$) ?| ?(USD|\$)?( ?(\/|per|a|por) ?(visit|visita|cut|mow|corte)| each)?$/gi;

/** @param {string} text With a decimal point or a decimal comma. Anything else gives NaN. */
const decimal = (text = '0') => (NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN);

/** @param {string} text */
export function readOrder(text) {
  const order = decimal(text.replace(/^# ?|(\.|st|nd|rd|th)$/gi, ''));
  if (order >= 0) return order;
  throw new CellError('is not a place in the route. Write a number, or choose no Route order.');
}

/** @param {string} text */
export function readPhone(text) {
  if (/^\d[.,]\d+e\+\d+$/i.test(text)) {
    throw new CellError('has lost digits. Format the column as text, and type it again.');
  }
  // Programs that demand a number are given zeros.
  return /^[-0() .]+$/.test(text) ? null : readLine(text).replace(/^(\d+)[.,]0{1,2}$/, '$1');
}

/**
 * @param {string} text
 * @returns {number | null} In cents.
 */
export function readPrice(text) {
  const amount = text.replace(AROUND_A_PRICE, '').replace(/(?<=\d)[. ](?=\d{3},\d\d$)/, '');
  // A spreadsheet's accounting format shows nothing as "$ -".
  if (amount === '-') return null;
  const isUnclear = /^[1-9]\d{0,2}\.(?!000)\d{3}$|^[1-9]\.000$/.test(amount);
  const typed = centsOf(amount) ?? NaN;
  const cents = Number.isNaN(typed) && !isUnclear ? Math.round(decimal(amount) * 100) : typed;
  if (JOB_FIELDS.priceCents.schema.safeParse(cents).success) return cents;
  throw new CellError('is not the price of a visit. Write it as 45 or $52.50, or choose no Price.');
}

/** @param {'minutes' | 'hours'} unit Of a number that names none. */
const durationIn = (unit) => (/** @type {string} */ text) => {
  const match = HOURS_AND_MINUTES.exec(text) ?? WITH_UNITS.exec(text);
  let minutes = decimal(text);
  if (Number.isNaN(minutes)) {
    if (match) minutes = Math.round(decimal(match[1]) * 60) + decimal(match[2]);
  } else if (unit === 'hours') minutes = Math.round(minutes * 60);
  else if (THOUSANDS.test(text)) minutes = NaN;
  else if (minutes >= FEWEST_ROUNDED_MINUTES) minutes = Math.round(minutes);

  // Exports write 0 where nobody entered an estimate.
  if (Number.isInteger(minutes) && minutes <= JOB_MAX_MINUTES) return minutes || null;
  throw new CellError('is not a duration of up to a day. Write it as 45 min, 1:30 or 1.5 h.');
};

export const readMinutes = durationIn('minutes');
export const readHoursAsMinutes = durationIn('hours');

/** @param {{ name: string, limit: number, sides: string, example: number }} axis */
const coordinateOn =
  ({ name, limit, sides, example }) =>
  (/** @type {string} */ text) => {
    const [, sign, digits = '', letter = ''] = DEGREES.exec(text.toUpperCase()) ?? [];
    const degrees = decimal(digits);
    if (degrees <= limit && sides.includes(letter) && !(sign && letter)) {
      return /[-−SW]/.test(sign + letter) ? 0 - degrees : degrees;
    }
    throw new CellError(
      `is not a ${name}. Write decimal degrees from -${limit} to ${limit}, such as ${example}.`,
    );
  };

export const readLatitude = coordinateOn({
  name: 'latitude',
  limit: 90,
  sides: 'NS',
  example: 30.4515,
});
export const readLongitude = coordinateOn({
  name: 'longitude',
  limit: 180,
  sides: 'EW',
  example: -91.1871,
});
