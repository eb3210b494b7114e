import { parse } from 'csv-parse/sync';
import { tidy } from './cells/text.js';
import { MAX_ROW_BYTES } from './limits.js';

/**
 * Calls `onRow` with each row that is not an empty line. Rows count from 0.
 * @param {Buffer} csv with \n line ends
 * @param {string} delimiter
 * @param {(row: { cells: string[], index: number, endOffset: number }) => void} onRow
 * @param {number} [maxRows]
 */
export function eachCsvRow(csv, delimiter, onRow, maxRows) {
  parse(csv, {
    delimiter,
    record_delimiter: '\n',
    to: maxRows,
    max_record_size: MAX_ROW_BYTES,
    relax_column_count: true,
    skip_empty_lines: true,
    // Together these allow the inch mark in 3.5" and still refuse text after a closing quote.
    relax_quotes: true,
    trim: true,
    on_record: (cells, { records, empty_lines: emptyLines, bytes }) => {
      onRow({ cells: cells.map(tidy), index: records + emptyLines - 1, endOffset: bytes });
      return null;
    },
  });
}
