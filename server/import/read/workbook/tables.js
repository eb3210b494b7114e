/** An .xlsx workbook as text, so that its cells are read by the same rules as those of CSV. */
import moment from 'moment';
import readWorkbook from 'read-excel-file/node';
import { tidy } from '../cells/text.js';
import { HEADER_WITHIN_ROWS } from '../limits.js';
import { SheetError } from '../SheetError.js';
import { positionOf, surveyWorkbook } from './survey.js';

/**
 * @import { Table } from '../findHeader.js'
 * @import { TabSurvey } from './survey.js'
 */

const MINUTE_MS = 60_000;
/** A time or a duration is a date soon after the start of the workbook's calendar. */
const [EPOCH_1900, EPOCH_1904] = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];
const EARLIEST_REAL_DATE = Date.UTC(1910, 0, 1);
const SPREADSHEET_DIGITS = 15;

/** @param {number} time */
function dateText(time) {
  // 14:00 is stored as 13:59:59.999.
  const rounded = Math.round(time / MINUTE_MS) * MINUTE_MS;
  if (rounded >= EARLIEST_REAL_DATE) {
    return moment.utc(rounded).format('YYYY-MM-DD H:mm').replace(' 0:00', '');
  }
  const minutes = (rounded - (rounded >= EPOCH_1904 ? EPOCH_1904 : EPOCH_1900)) / MINUTE_MS;
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/**
 * @param {unknown} value
 * @param {number} epochShift
 */
function cellText(value, epochShift) {
  if (value instanceof Date) return dateText(value.getTime() + epochShift);
  if (typeof value === 'number') return String(Number(value.toPrecision(SPREADSHEET_DIGITS)));
  return tidy(String(value ?? '').replace(/\r\n?/g, '\n'));
}

/**
 * Makes the cells say what a person sees in them.
 * @param {unknown[][]} grid
 * @param {TabSurvey} survey
 */
function showAsOnScreen(grid, { padded, failed, merged }) {
  for (const { row, column, digits } of padded) {
    const value = grid[row]?.[column];
    if (Number.isInteger(value)) grid[row][column] = String(value).padStart(digits, '0');
  }
  for (const [address, text] of failed) {
    const { row, column } = positionOf(address);
    if (grid[row]?.[column] === null) grid[row][column] = text;
  }
  // Downwards only: a date merged over its stops holds for each, but a title is no row of values.
  for (const [first, last = first] of merged) {
    for (const cells of grid.slice(first.row + 1, last.row + 1)) {
      if (first.column < cells.length) cells[first.column] = grid[first.row][first.column];
    }
  }
}

/**
 * @param {unknown[][]} grid
 * @param {TabSurvey} survey
 * @param {number} epochShift
 * @returns {Table}
 */
function tableOf(grid, survey, epochShift) {
  showAsOnScreen(grid, survey);
  const rowAt = (/** @type {number} */ index) => ({
    number: index + 1,
    cells: grid[index].map((value) => cellText(value, epochShift)),
  });
  return {
    tab: survey.name,
    hiddenRows: survey.hiddenRows,
    topRows: grid.slice(0, HEADER_WITHIN_ROWS).map((_cells, index) => rowAt(index)),
    eachRowBelow(header, onRow) {
      for (let index = header.number; index < grid.length; index++) onRow(rowAt(index));
    },
  };
}

/** @param {Uint8Array} bytes */
export async function workbookTables(bytes) {
  try {
    const { tabs, misreadEpoch } = surveyWorkbook(bytes);
    const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    const read = await readWorkbook(file);
    const grids = new Map(read.map(({ sheet, data }) => [sheet, data]));
    const epochShift = misreadEpoch ? EPOCH_1904 - EPOCH_1900 : 0;
    return tabs.map((tab) => tableOf(grids.get(tab.name) ?? [], tab, epochShift));
  } catch (error) {
    if (error instanceof SheetError) throw error;
    throw new SheetError(
      'The file is damaged, or is not an .xlsx workbook. Open it, and save it again as ' +
        '"Excel Workbook" or "CSV UTF-8".',
    );
  }
}
