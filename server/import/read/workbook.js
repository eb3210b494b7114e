/** An .xlsx workbook as text, so that its cells are read by the same rules as those of CSV. */
import { read, SSF, utils } from '@e965/xlsx';
import { unzipSync } from 'fflate';
import { NO_RESULT, tidy } from './cells/text.js';
import { HEADER_WITHIN_ROWS, WORKBOOK_MAX_BYTES } from './limits.js';
import { SheetError } from './SheetError.js';

/** @import { CellObject, WorkSheet } from '@e965/xlsx' */

const MINUTES_A_DAY = 24 * 60;
/** A time or a duration is stored as a date soon after the start of the workbook's calendar. */
const FIRST_REAL_DAY = 3_000;
const SPREADSHEET_DIGITS = 15;

/**
 * A date is written one way, however the cell shows it, and a number keeps all of its digits.
 * @param {CellObject | undefined} cell
 * @param {boolean | undefined} date1904
 */
function cellText(cell, date1904) {
  if (!cell || cell.t === 'z') return cell?.f ? NO_RESULT : '';
  if (cell.t === 'e') return utils.format_cell(cell) || NO_RESULT;
  if (typeof cell.v !== 'number') return tidy(String(cell.v ?? '').replace(/\r\n?/g, '\n'));

  const format = String(cell.z);
  if (SSF.is_date(format)) {
    // 14:00 is stored as 13:59:59.999.
    const days = Math.round(cell.v * MINUTES_A_DAY) / MINUTES_A_DAY;
    if (days < FIRST_REAL_DAY) return SSF.format('[h]:mm', days);
    return SSF.format('yyyy-mm-dd h:mm', days, { date1904 }).replace(' 0:00', '');
  }
  const [zeros = ''] = /^00+(?=$|;)/.exec(format) ?? [];
  return String(Number(cell.v.toPrecision(SPREADSHEET_DIGITS))).padStart(zeros.length, '0');
}

/**
 * @param {string} tab
 * @param {WorkSheet} worksheet
 * @param {boolean | undefined} date1904
 * @returns {import('./openSheet.js').Table}
 */
function tableOf(tab, worksheet, date1904) {
  /** @type {CellObject[][]} Both rows and cells may be missing. */
  const grid = worksheet['!data'] ?? [];
  // Downwards only: a date merged over its stops holds for each, but a title is no row of values.
  for (const { s: first, e: last } of worksheet['!merges'] ?? []) {
    grid.slice(first.r + 1, last.r + 1).forEach((row) => (row[first.c] = grid[first.r]?.[first.c]));
  }
  /** @param {CellObject[]} row @param {number} index */
  function rowOf(row, index) {
    // Formatting alone can reach far beyond the table.
    const width = row.findLastIndex((cell) => cell && (cell.t !== 'z' || cell.f)) + 1;
    const cells = Array.from(row.slice(0, width), (cell) => cellText(cell, date1904));
    return { number: index + 1, cells, isHidden: worksheet['!rows']?.[index]?.hidden };
  }
  return {
    tab,
    topRows: grid.slice(0, HEADER_WITHIN_ROWS).flatMap(rowOf),
    eachRow: (onRow) => grid.forEach((row, index) => onRow(rowOf(row, index))),
  };
}

/** @param {Uint8Array} bytes */
function checkUnpackedSize(bytes) {
  let size = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (name.endsWith('.xml')) size += originalSize;
      return false;
    },
  });
  if (size > WORKBOOK_MAX_BYTES) {
    throw new SheetError(
      `The workbook unpacks to more than ${WORKBOOK_MAX_BYTES / 2 ** 20} MB. Copy the table, ` +
        'without the empty rows below it, to a new workbook, or save its tab as "CSV UTF-8".',
    );
  }
}

/**
 * The tabs that are not hidden.
 * @param {Uint8Array} bytes
 */
export function workbookTables(bytes) {
  try {
    checkUnpackedSize(bytes);
    // Without cellStyles, the library tells neither which rows are hidden nor the cells' formats.
    const options = { dense: true, cellStyles: true, cellText: false, cellHTML: false };
    const { SheetNames, Sheets, Workbook } = read(bytes, options);
    const tables = SheetNames.filter((_tab, n) => !Workbook?.Sheets?.[n]?.Hidden).map((tab) =>
      tableOf(tab, Sheets[tab], Workbook?.WBProps?.date1904),
    );
    if (tables.some(({ topRows }) => topRows.length > 0)) return tables;
  } catch (error) {
    if (error instanceof SheetError) throw error;
  }
  throw new SheetError(
    'The file is damaged or empty, or is not an .xlsx workbook. Open it, and save it again as ' +
      '"Excel Workbook" or "CSV UTF-8".',
  );
}
