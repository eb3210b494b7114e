import { readLatitude, readLongitude } from './cells/coordinates.js';
import { readHoursAsMinutes, readMinutes } from './cells/durations.js';
import { readLine, readNote, readStreet, readZip, splitServices } from './cells/text.js';
import { readEndOfWindow, readStartOfWindow, readTime } from './cells/times.js';

/**
 * @import { RowFields } from './RowFields.js'
 * @import { SheetStop } from './readSheet.js'
 */

/** A spreadsheet takes their zip codes for numbers and drops the zero. */
const STATES_WITH_LEADING_ZERO = /^(CT|MA|ME|NH|NJ|PR|RI|VI|VT)$/i;

/**
 * @param {(string | null)[]} parts
 * @param {string} separator
 */
const joinFilled = (parts, separator) => parts.filter(Boolean).join(separator);

/** @param {RowFields} fields */
function address(fields) {
  const street = fields.required('street', readStreet);
  const streetLine = joinFilled([street, fields.optional('street2', readStreet)], ', ');
  const city = fields.optional('city', readLine);
  const state = fields.optional('state', readLine) ?? '';
  const zip = fields.optional('zip', readZip) ?? '';
  const lostZero = STATES_WITH_LEADING_ZERO.test(state) && /^\d{3,4}$/.test(zip);
  const region = joinFilled([state, lostZero ? zip.padStart(5, '0') : zip], ' ');
  return { streetLine, addressLine: joinFilled([streetLine, city, region], ', ') };
}

/** @param {RowFields} fields */
function position(fields) {
  const lat = fields.optional('lat', readLatitude);
  const lng = fields.optional('lng', readLongitude);
  // Exports write 0, 0 for an address that they could not place.
  if (!lat && !lng) return { lat: null, lng: null };
  if (lat === null || lng === null) {
    throw fields.refusal(
      [lat === null ? 'lat' : 'lng'],
      'a position needs latitude and longitude. Fill in both, or neither.',
    );
  }
  return { lat, lng };
}

/** @param {RowFields} fields */
function timeWindow(fields) {
  const windowStart = fields.agreed([
    ...fields.all('windowStart', readTime),
    ...fields.all('window', readStartOfWindow),
  ]);
  const windowEnd = fields.agreed([
    ...fields.all('windowEnd', readTime),
    ...fields.all('window', readEndOfWindow),
  ]);
  if (windowStart && windowEnd && windowEnd < windowStart) {
    throw fields.refusal(
      ['windowEnd', 'window'],
      `the window ends at ${windowEnd}, before it starts at ${windowStart}. Check AM and PM.`,
    );
  }
  return { windowStart, windowEnd };
}

/**
 * Text from a further column keeps that column's name, as "0417" means little without "Gate code".
 * @param {RowFields} fields
 * @param {'instructions' | 'accessNotes'} kind
 */
function note(fields, kind) {
  const firstColumn = fields.columns(kind)[0];
  return fields
    .all(kind, readNote)
    .filter(({ text }, index, notes) => notes.findIndex((other) => other.text === text) === index)
    .map(({ column, text }) => (column === firstColumn ? text : `${column.name}: ${text}`))
    .join('\n');
}

/**
 * @param {RowFields} fields
 * @param {(text: string) => string} readDate
 * @returns {SheetStop}
 */
export const readStop = (fields, readDate) => ({
  date: fields.required('date', readDate),
  crew: fields.required('crew', readLine),
  customerName: fields.required('customer', readLine),
  ...address(fields),
  ...position(fields),
  ...timeWindow(fields),
  services: [
    ...new Set(fields.all('services', readNote).flatMap(({ text }) => splitServices(text))),
  ],
  estMinutes: fields.agreed([
    ...fields.all('minutes', readMinutes),
    ...fields.all('hours', readHoursAsMinutes),
  ]),
  instructions: note(fields, 'instructions'),
  accessNotes: note(fields, 'accessNotes'),
});
