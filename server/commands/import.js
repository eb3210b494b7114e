import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { SHEET_MAX_BYTES } from '../../src/utils/rules/limits.js';
import { ignoredColumnsLine, sheetLoadedLine } from '../../src/utils/rules/words.js';
import { loadSheet } from '../data/loadSheet.js';
import { readSheet } from '../sheet/readSheet.js';
import { withDataFolder } from './dataFolder.js';

/** @typedef {{ dates?: 'mdy' | 'dmy' }} SheetOptions */

/** @param {string} file @param {SheetOptions} options */
export async function readSheetFile(file, { dates }) {
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(createReadStream(file, { end: SHEET_MAX_BYTES }));
  const { stops, ignoredColumns } = readSheet(bytes, { dates });
  if (ignoredColumns.length > 0) console.error(ignoredColumnsLine(ignoredColumns));
  return stops;
}

/** @param {string} file @param {SheetOptions & { data?: string, dryRun?: boolean }} options */
export async function importSheet(file, options) {
  if (options.dryRun) {
    const stops = await readSheetFile(file, options);
    console.log(
      JSON.stringify(
        stops.map(({ streetLine: _, ...stop }) => stop),
        null,
        2,
      ),
    );
    return;
  }
  if (!options.data)
    throw new Error('Pass --data DIR to load the sheet, or --dry-run to check it.');
  const stops = await readSheetFile(file, options);
  await withDataFolder(options.data, { create: true }, (business) =>
    console.log(sheetLoadedLine(loadSheet(business, stops))),
  );
}
