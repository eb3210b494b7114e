/** Finds a file's header and rows, which the owner can look at even when its stops are refused. */
import { csvTables } from './csv.js';
import { FIELD_KEYS, fieldName, REQUIRED_FIELDS } from './fields.js';
import { findHeader } from './findHeader.js';
import { SHEET_MAX_BYTES } from './limits.js';
import { readRows } from './readRows.js';
import { SheetError } from './SheetError.js';
import { excerpt } from './wording.js';

/**
 * @import { ColumnOptions, Table } from './findHeader.js'
 * @typedef {ReturnType<typeof sheetIn>} Sheet
 */

const SAMPLES = 3;

/** @param {Uint8Array} bytes */
function checkSize(bytes) {
  if (bytes.length > SHEET_MAX_BYTES) {
    throw new SheetError(
      `The file is larger than ${SHEET_MAX_BYTES / 2 ** 20} MB. Split it into several files.`,
    );
  }
}

/** @param {Uint8Array} bytes */
const isZip = (bytes) => Buffer.compare(bytes.subarray(0, 4), Buffer.from('PK\x03\x04')) === 0;

/**
 * @param {Table[]} tables
 * @param {ColumnOptions} options
 */
function sheetIn(tables, options) {
  const header = findHeader(tables, options);
  const { delimiter, tab, hiddenRows } = header.table;
  const { mapping, otherTabs } = header;
  const rows = readRows(header);
  return { headerRow: header.row, mapping, rows, delimiter, tab, otherTabs, hiddenRows };
}

/**
 * @param {Uint8Array} bytes
 * @param {ColumnOptions} options
 */
export function openCsv(bytes, options) {
  checkSize(bytes);
  return sheetIn(csvTables(bytes), options);
}

/**
 * Opens CSV or .xlsx, whatever the file is called.
 * @param {Uint8Array} bytes
 * @param {ColumnOptions} options
 */
export async function openSheet(bytes, options) {
  if (!isZip(bytes)) return openCsv(bytes, options);
  checkSize(bytes);
  const { workbookTables } = await import('./workbook/tables.js');
  return sheetIn(await workbookTables(bytes), options);
}

/**
 * @param {Sheet['rows']} rows
 * @param {number} index
 */
function samplesOf(rows, index) {
  const samples = new Set();
  for (const { cells } of rows) {
    if (cells[index] && samples.add(cells[index]).size === SAMPLES) break;
  }
  return [...samples].map(excerpt);
}

/**
 * Which column became which field, with some of each column's values.
 * @param {Sheet} sheet
 * @returns {import('../../forms/sheet.js').Layout}
 */
export const describeLayout = ({ mapping, rows, tab }) => ({
  tab: tab ?? null,
  columns: mapping.columns
    .map(({ index, name, label }) => ({ name, label, samples: samplesOf(rows, index) }))
    .filter(({ name, samples }) => name || samples.length > 0)
    .map(({ label, samples }) => ({ label, samples })),
  fields: FIELD_KEYS.map((field) => ({
    name: fieldName(field),
    required: REQUIRED_FIELDS.includes(field),
    chosen: field in mapping.choices,
    columns: mapping.byField[field].map(({ label }) => label),
  })),
});
