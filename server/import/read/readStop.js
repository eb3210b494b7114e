import { readLatitude, readLongitude } from './cells/coordinates.js';
import { dateReadings, splitDateAndTime } from './cells/dates.js';
import { readHoursAsMinutes, readMinutes } from './cells/durations.js';
import { readPhone } from './cells/numbers.js';
import { readLine, readNote, splitServices } from './cells/text.js';
import { readEndOfWindow, readStartOfWindow, readTime } from './cells/times.js';
import { comparable } from './fields.js';
import { readAddress } from './readAddress.js';
import { sharing } from './sharing.js';

/**
 * @import { Column } from './mapping.js'
 * @import { SheetStop } from './readSheet.js'
 * @import { RowFields } from './RowFields.js'
 */

const SHORTEST_DATE = '1/1/27'.length;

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

/**
 * Reads a time that may come with a date. A job that ends on another day has no end on this one.
 * @param {string} date
 */
const timeOn = (date) => (/** @type {string} */ text) => {
  if (text.length < SHORTEST_DATE) return readTime(text);
  const { day, time } = splitDateAndTime(text);
  const { mdy, dmy } = dateReadings(day);
  if (!mdy && !dmy) return readTime(text);
  return time && (mdy === date || dmy === date) ? readTime(time) : null;
};

/**
 * @param {RowFields} fields
 * @param {string} date
 */
function timeWindow(fields, date) {
  const windowStart =
    fields.agreed([
      ...fields.all('windowStart', timeOn(date)),
      ...fields.all('window', readStartOfWindow),
    ]) ??
    fields.optional('date', (text) => (splitDateAndTime(text).time ? timeOn(date)(text) : null));
  const windowEnd = fields.agreed([
    ...fields.all('windowEnd', timeOn(date)),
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
 * @param {'instructions' | 'accessNotes'} field
 */
function note(fields, field) {
  const firstColumn = fields.mapping.byField[field][0];
  return fields
    .all(field, readNote)
    .filter(({ text }, index, notes) => notes.findIndex((other) => other.text === text) === index)
    .map(({ column, text }) => (column === firstColumn ? text : `${column.name}: ${text}`))
    .join('\n');
}

/** @param {RowFields} fields */
function services(fields) {
  const listed = fields.all('services', readNote).flatMap(({ column, text }) =>
    // An invoice's line carries its quantity, which says nothing when it is one.
    splitServices(
      comparable(column.name) === 'lineitems' ? text.replace(/ \(1(\.0+)?\)/g, '') : text,
    ),
  );
  return [...new Set(listed)];
}

/**
 * @param {(text: string) => string} readDate
 * @param {Column[]} extraColumns
 * @returns {(fields: RowFields) => SheetStop}
 */
export function stopReader(readDate, extraColumns) {
  const [shared, sharedList] = [sharing(), sharing()];
  return (fields) => {
    const { number, cells } = fields.row;
    const date = fields.required('date', readDate);
    const crew = fields.required('crew', readLine);
    const customerName = fields.required('customer', readLine);
    const { streetLine, addressLine } = readAddress(fields);
    const { lat, lng } = position(fields);
    const { windowStart, windowEnd } = timeWindow(fields, date);
    const listed = services(fields);
    return {
      row: number,
      stopId: fields.optional('stopId', readLine),
      date,
      crew,
      customerName,
      streetLine: shared(streetLine),
      addressLine: shared(addressLine),
      lat,
      lng,
      phone: fields.all('phone', readPhone)[0]?.value ?? '',
      windowStart: shared(windowStart),
      windowEnd: shared(windowEnd),
      services: sharedList(listed, listed.join('\n')),
      estMinutes: fields.agreed([
        ...fields.all('minutes', readMinutes),
        ...fields.all('hours', readHoursAsMinutes),
      ]),
      instructions: note(fields, 'instructions'),
      accessNotes: note(fields, 'accessNotes'),
      extras: Object.fromEntries(
        extraColumns.map(({ index, label }) => [label, cells[index] ?? '']),
      ),
    };
  };
}
