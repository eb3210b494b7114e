import { nameKey } from '../../accounts/crews.js';
import { grouped } from '../../db/bulk.js';
import { readOrder } from './cells/numbers.js';
import { checkCrewDaySize } from './crewDaySize.js';
import { dateReaderFor } from './dateOrder.js';
import { extraColumns } from './extras.js';
import { fieldName } from './fields.js';
import { unusedColumns } from './mapping.js';
import { noticesFor } from './notices.js';
import { openCsv } from './openSheet.js';
import { stopReader } from './readStop.js';
import { RowFields } from './RowFields.js';
import { shapeCheckFor } from './rowShape.js';
import { reasonToLeaveOut } from './rowStatus.js';
import { SheetError } from './SheetError.js';
import { excerpt, quoted } from './wording.js';

/**
 * @import { Visit } from '../../forms/schedule.js'
 * @import { DateOrder } from './cells/dates.js'
 * @import { Field } from './fields.js'
 * @import { Sheet } from './openSheet.js'
 * @import { Row } from './readRows.js'
 */

/**
 * Missing text is ''.
 * @typedef {object} SheetStop
 * @property {number} row
 * @property {string | null} stopId
 * @property {string} date YYYY-MM-DD
 * @property {string} crew
 * @property {string} customerName
 * @property {string} streetLine
 * @property {string} addressLine The street line with city, state and zip.
 * @property {number | null} lat
 * @property {number | null} lng
 * @property {string} phone
 * @property {string | null} windowStart HH:mm
 * @property {string | null} windowEnd HH:mm
 * @property {string[]} services
 * @property {number | null} estMinutes
 * @property {string} instructions
 * @property {string} accessNotes
 * @property {Record<string, string>} extras The cells of the columns that no field uses.
 */

/**
 * A row that the sheet itself marks as done or called off.
 * @typedef {object} LeftOutRow
 * @property {number} row
 * @property {string} reason
 * @property {SheetStop | null} stop Null where the row cannot be read, which is no fault here.
 */

const BAD_ROWS_LISTED = 5;

/** @param {Sheet} sheet */
function checkUsable({ headerRow, mapping: { columns, missing, unknown }, rows }) {
  if (unknown.length > 0) {
    throw new SheetError(
      `The sheet has no column ${unknown.map(quoted).join(' or ')}. Its header, in row ` +
        `${headerRow.number}, has ${columns.map(({ label }) => excerpt(label)).join(', ')}.`,
    );
  }
  if (missing.length > 0) {
    throw new SheetError(
      `Row ${headerRow.number}: the header has no ${missing.map(fieldName).join(' or ')} column. ` +
        'Add what is missing, or choose the column that holds it.',
      { needsColumns: true },
    );
  }
  if (rows.length === 0) {
    throw new SheetError(
      `The sheet has no stops. Add them below the header, row ${headerRow.number}.`,
    );
  }
}

/**
 * @template Value
 * @param {() => Value} read
 */
function valueOrRefusal(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof SheetError) return error;
    throw error;
  }
}

/**
 * Reads on past a bad row, so that several can be fixed at once.
 * @param {Row[]} rows
 * @param {(row: Row) => void} read
 */
function readEveryRow(rows, read) {
  /** @type {SheetError[]} */
  const refusals = [];
  for (const row of rows) {
    const refusal = valueOrRefusal(() => read(row));
    if (refusal && refusals.push(refusal) > BAD_ROWS_LISTED) break;
  }
  if (refusals.length === 0) return;
  const lines = refusals.map(({ message }, n) =>
    n < BAD_ROWS_LISTED ? message : 'Later rows have problems too.',
  );
  throw new SheetError(lines.join('\n'), refusals[0]);
}

/**
 * Each crew's day follows the order column, with unnumbered stops last, and takes up the same
 * places in the list as before.
 * @param {SheetStop[]} stops
 * @param {number[]} orders One for each stop.
 */
function inRouteOrder(stops, orders) {
  const routes = grouped(stops.keys(), (place) => stops[place].date + nameKey(stops[place].crew));
  const ordered = [...stops];
  for (const places of routes.values()) {
    checkCrewDaySize(places.map((place) => stops[place]));
    places
      .toSorted((a, b) => orders[a] - orders[b])
      .forEach((place, n) => (ordered[places[n]] = stops[place]));
  }
  return ordered;
}

/**
 * What the sheet has no column for, and so says nothing about.
 * @param {Sheet['mapping']} mapping
 * @param {SheetStop[]} stops
 */
function absentFields({ byField }, stops) {
  const has = (/** @type {Field[]} */ ...fields) =>
    fields.some((field) => byField[field].length > 0);
  const hasTimes =
    has('window', 'windowStart', 'windowEnd') || stops.some((stop) => stop.windowStart);
  /** @type {[keyof Visit, boolean][]} */
  const present = [
    ['windowStart', hasTimes],
    ['windowEnd', hasTimes],
    ['services', has('services')],
    ['estMinutes', has('minutes', 'hours')],
    ['instructions', has('instructions')],
    ['accessNotes', has('accessNotes')],
  ];
  return present.flatMap(([name, isThere]) => (isThere ? [] : [name]));
}

/**
 * Reads all of a sheet's stops, or throws a SheetError.
 * @param {Sheet} sheet
 * @param {{ dates?: DateOrder }} options
 */
export function readStops(sheet, { dates }) {
  checkUsable(sheet);
  const { mapping, rows } = sheet;
  const unused = unusedColumns(mapping).filter(
    ({ index, name }) => name || rows.some(({ cells }) => cells[index]),
  );
  const readStop = stopReader(dateReaderFor(rows, mapping, dates), extraColumns(mapping, unused));
  const checkShape = shapeCheckFor(sheet);

  /** @type {SheetStop[]} */
  const stops = [];
  /** @type {number[]} */
  const orders = [];
  /** @type {LeftOutRow[]} */
  const leftOutRows = [];
  readEveryRow(rows, (row) => {
    checkShape(row);
    const fields = new RowFields(row, mapping);
    const reason = reasonToLeaveOut(fields);
    if (reason) {
      const stop = valueOrRefusal(() => readStop(fields));
      leftOutRows.push({ row: row.number, reason, stop: stop instanceof SheetError ? null : stop });
    } else {
      stops.push(readStop(fields));
      orders.push(fields.optional('order', readOrder) ?? Number.MAX_VALUE);
    }
  });

  return {
    stops: inRouteOrder(stops, orders),
    leftOutRows,
    absentFields: absentFields(mapping, stops),
    ignoredColumns: unused.map(({ label }) => excerpt(label)),
    notices: noticesFor(sheet, stops),
  };
}

/**
 * Reads a route sheet in CSV, or throws a SheetError.
 * @param {Uint8Array} bytes
 * @param {{ dates?: DateOrder } & import('./findHeader.js').ColumnOptions} [options]
 */
export const readSheet = (bytes, options = {}) => readStops(openCsv(bytes, options), options);
