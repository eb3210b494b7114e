// Every name, address and gate code in these tests is made up.
import assert from 'node:assert/strict';
import { readSheet } from '../../server/import/read/readSheet.js';
import { SheetError } from '../../server/import/read/SheetError.js';

export const REQUIRED_HEADER = 'Date,Crew,Customer,Address';
export const REQUIRED_ROW = '2027-03-15,North,Ada Example,12 Sample St';

export const read = (text, options) =>
  readSheet(Buffer.from(text), { today: '2027-03-01', ...options });

/** What a sheet says of its stops, without the rows that they came from. */
export const visitsOf = ({ rows }) => rows.map(({ row, ...stop }) => stop);

export const lines = (...rows) => rows.join('\n');

/** Writes rows of cells as CSV, with quotes only where they are needed. */
export function toCsv(rows, { delimiter = ',', newline = '\n' } = {}) {
  const write = (cell) =>
    cell.includes(delimiter) || /["\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return rows.map((row) => row.map(write).join(delimiter) + newline).join('');
}

/** A sheet of one stop, with these cells added or replaced. */
export function sheetWith(cells) {
  const row = {
    Date: '2027-03-15',
    Crew: 'North',
    Customer: 'Ada Example',
    Address: '12 Sample St',
    ...cells,
  };
  return toCsv([Object.keys(row), Object.values(row)]);
}

export const rowWith = (cells, options) => read(sheetWith(cells), options).rows[0];

export function refusalOf(text, options) {
  try {
    read(text, options);
  } catch (error) {
    if (error instanceof SheetError) return error;
    throw error;
  }
  return assert.fail('The sheet was accepted.');
}
