/** A file in, and its rows out, in the schedule's own fields. */
import { CLASH_MARK, WORK_COLUMNS } from '../../forms/sheet.js';
import { isDate } from './cells/dates.js';
import { labelOf } from './columnNames.js';
import { dateReaderFor } from './dateReader.js';
import { noticesFor } from './notices.js';
import { openSheet } from './openSheet.js';
import { readRow } from './readRow.js';
import { RowCells } from './RowCells.js';
import { whyLeftOut } from './rowStatus.js';
import { SheetError } from './SheetError.js';
import { excerpt, quoted } from './wording.js';

/**
 * @import { Customer, Job } from '../../forms/fields.js'
 * @import { RhythmReading } from './cells/rhythm.js'
 * @import { Column, Mapping } from './mapping.js'
 * @import { HeaderOptions, OpenSheet } from './openSheet.js'
 * @typedef {{ dates?: import('./cells/dates.js').DateOrder, today?: string }} DateOptions
 */

/**
 * @typedef {object} Sheet
 * @property {import('../../forms/sheet.js').SheetKind} kind
 * @property {SheetRow[]} rows In the file's order, or by route and then by their Route order.
 * @property {LeftOutRow[]} leftOutRows
 * @property {string[]} ignoredColumns The labels of those that no field uses.
 * @property {string[]} notices
 */

/**
 * A field whose column the sheet lacks is absent, and one whose cell is empty is blank. Only the
 * rows of a customer list have a rhythm.
 * @typedef {RowFacts & Partial<Customer & Job> & RhythmReading} SheetRow
 * @typedef {object} RowFacts
 * @property {number} row As a spreadsheet numbers it.
 * @property {string} customerName
 * @property {string} streetLine
 * @property {string} [crew] Its name. Every row of a route sheet has one.
 * @property {string} [date] Every row of a route sheet has one, and no row of a list.
 * @property {string} [stopId]
 * @property {string} [downloadId] Which of our downloads the row left in.
 * @property {number} [order] Its place in its route, where the sheet numbers them.
 * @property {string | null} [firstDay]
 * @property {string | null} [lastDay]
 * @property {Record<string, string>} otherColumns The cells that no field uses, by column label.
 */

/**
 * A row that the sheet itself marks as done or called off.
 * @typedef {object} LeftOutRow
 * @property {number} row
 * @property {'finished' | 'calledOff'} status
 * @property {string} reason Such as: Status is "Cancelled".
 * @property {SheetRow | null} fields Null where the row cannot be read, which is no fault here.
 */

const BAD_ROWS_LISTED = 5;

/** @param {OpenSheet} sheet @param {HeaderOptions} options */
function checkUsable({ table, header, mapping, rows }, { headerRow }) {
  const { columns, byField, missing, unknown } = mapping;
  if (unknown.length > 0) {
    throw new SheetError(
      `The sheet has no column ${unknown.map(quoted).join(' or ')}. Its header, in row ` +
        `${header.number}, has ${columns.map(({ label }) => excerpt(label)).join(', ')}.`,
    );
  }
  if (missing.length > 0) {
    const asList = missing.includes('date')
      ? ' A customer list needs a Frequency column in place of Date.'
      : '';
    throw new SheetError(
      `Row ${header.number}: the header has no ${missing.map(labelOf).join(' or ')} column. ` +
        `Add what is missing, or choose the column that holds it.${asList}`,
      { needs: 'columns' },
    );
  }
  // Sorting a sheet can move its header down among the other rows, which must not pass for a title.
  const required = [byField.customer, byField.street, byField.crew, byField.frequency].flat();
  const stray = table.topRows.find(
    ({ number, cells }) =>
      number < header.number &&
      required.every(({ index }) => cells[index]) &&
      (byField.date.some(({ index }) => isDate(cells[index] ?? '')) ||
        byField.street.some(({ index }) => /^\d+ \p{L}/u.test(cells[index]))),
  );
  if (stray && !headerRow) {
    throw new SheetError(
      `Row ${stray.number} looks like a stop, but the header is below it, in row ` +
        `${header.number}. Move the header to the top.`,
    );
  }
  if (rows.length === 0) {
    throw new SheetError(`The sheet has nothing below its header, in row ${header.number}.`);
  }
  table.checkAlignment?.(rows, header.cells);
}

/**
 * Our own export of visits loads back. Its work columns are not kept, and the owner's columns get
 * their names back, or the next export would hold both twice.
 * @param {Mapping} mapping
 * @param {Column[]} unused
 */
function columnsToKeep({ columns, byField }, unused) {
  /** @param {string[]} list @param {string} name */
  const holds = (list, name) => list.some((one) => one.toLowerCase() === name.toLowerCase());
  const names = columns.map(({ name }) => name);
  const isOurs = byField.stopId.length > 0 || WORK_COLUMNS.every((name) => holds(names, name));
  if (!isOurs) return unused;
  return unused.flatMap((column) => {
    if (holds(WORK_COLUMNS, column.label)) return [];
    const label = column.label.slice(0, -CLASH_MARK.length);
    const isMarked = column.label.endsWith(CLASH_MARK) && holds([...names, ...WORK_COLUMNS], label);
    return isMarked ? { ...column, label } : column;
  });
}

/**
 * Each route's rows come together, by their numbers, with unnumbered ones last.
 * @param {SheetRow[]} rows
 */
function inRouteOrder(rows) {
  if (rows.every(({ order }) => order === undefined)) return rows;
  const routeOf = (/** @type {SheetRow} */ { date, crew }) => `${date} ${crew?.toLowerCase()}`;
  const firstRows = new Map(rows.toReversed().map((row) => [routeOf(row), row.row]));
  return rows
    .map((row) => ({
      row,
      route: firstRows.get(routeOf(row)) ?? 0,
      order: row.order ?? Number.MAX_VALUE,
    }))
    .sort((a, b) => a.route - b.route || a.order - b.order)
    .map(({ row }) => row);
}

/**
 * Reads all of the rows, or throws a SheetError that lists the first bad ones.
 * @param {OpenSheet} sheet
 * @param {HeaderOptions & DateOptions} options
 * @returns {Sheet}
 */
export function readRows(sheet, options) {
  checkUsable(sheet, options);
  const { mapping } = sheet;
  const used = Object.values(mapping.byField).flat();
  const unused = mapping.columns
    .filter((column) => !used.includes(column))
    .filter(({ index, name }) => name || sheet.rows.some(({ cells }) => cells[index]));
  const otherColumns = columnsToKeep(mapping, unused);
  const allCells = sheet.rows.map((row) => new RowCells(row, mapping));
  const readDate = dateReaderFor(allCells, options);

  /** @type {Pick<Sheet, 'rows' | 'leftOutRows'> & { refusals: SheetError[] }} */
  const { rows, leftOutRows, refusals } = { rows: [], leftOutRows: [], refusals: [] };
  for (const cells of allCells) {
    const leftOut = whyLeftOut(cells);
    let fields = null;
    try {
      fields = readRow(cells, readDate, otherColumns);
    } catch (error) {
      if (!(error instanceof SheetError)) throw error;
      if (!leftOut && refusals.push(error) > BAD_ROWS_LISTED) break;
    }
    if (leftOut) leftOutRows.push({ row: cells.row.number, ...leftOut, fields });
    else if (fields) rows.push(fields);
  }
  if (refusals.length > 0) {
    const lines = refusals.map(({ message }, n) =>
      n < BAD_ROWS_LISTED ? message : 'Later rows have problems too.',
    );
    throw new SheetError(lines.join('\n'), refusals[0]);
  }

  const fallbacks = Object.values(mapping.fallbacks).flat();
  return {
    kind: mapping.kind,
    rows: inRouteOrder(rows),
    leftOutRows,
    ignoredColumns: unused.flatMap((one) => (fallbacks.includes(one) ? [] : excerpt(one.label))),
    notices: [...noticesFor(sheet, rows, unused)],
  };
}

/**
 * Reads a route sheet or a customer list, as CSV or .xlsx, or throws a SheetError.
 * @param {Uint8Array} bytes
 * @param {HeaderOptions & DateOptions} [options]
 */
export const readSheet = (bytes, options = {}) => readRows(openSheet(bytes, options), options);
