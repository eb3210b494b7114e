/** Reads a sheet, then plans or loads it. It blocks its thread, so it runs in the worker. */
import { holdsBusiness, openDataFolder } from '../db/dataFolder.js';
import { businessDate } from '../db/settings.js';
import { Refusal } from '../Refusal.js';
import { rememberColumns, rememberedColumns } from './layouts.js';
import { loadSheet, planSheet } from './loadSheet.js';
import { layoutOf } from './read/layout.js';
import { parseChoices } from './read/mapping.js';
import { openSheet } from './read/openSheet.js';
import { readRows } from './read/readSheet.js';
import { SheetError } from './read/SheetError.js';

/** @import { Reading, SheetProblem } from '../forms/sheet.js' */

/**
 * @typedef {object} SheetJob
 * @property {Uint8Array} bytes
 * @property {'read' | 'plan' | 'load'} task
 * @property {string} [dir] The data folder. Loading starts a business there if it holds none.
 * @property {number} [now] The server's clock, which cannot cross threads.
 * @property {'mdy' | 'dmy'} [dates]
 * @property {number} [headerRow]
 * @property {string[]} [columns] Each is "Field=Column".
 * @property {Parameters<typeof loadSheet>[2]} [options] For planning and loading.
 */

/**
 * How far a job got. A refused sheet has its layout too, so that the owner can mend the columns.
 * @typedef {Reading & {
 *   problem: SheetProblem | null,
 *   sheet?: import('./read/readSheet.js').Sheet,
 *   plan?: ReturnType<typeof planSheet> & Partial<ReturnType<typeof loadSheet>>,
 * }} Report
 */

/**
 * @param {unknown} error
 * @returns {SheetProblem}
 */
function problemOf(error) {
  if (error instanceof SheetError) {
    const code = error.needs === 'dateOrder' ? 'dateOrderUnclear' : 'invalid';
    return { code, message: error.message, needsColumns: error.needs === 'columns' };
  }
  if (!(error instanceof Refusal)) throw error;
  const code = error.code === 'conflict' ? error.code : 'invalid';
  return { code, message: error.message, needsColumns: false };
}

/** @param {SheetJob} job */
export function runJob({ bytes, task, dir = '', now, dates, headerRow, columns = [], options }) {
  /** @type {Report} */
  const report = { layout: null, ignoredColumns: [], notices: [], problem: null };
  const open = () => ({
    ...openDataFolder(dir, { create: task === 'load', readOnly: task !== 'load' }),
    ...(now && { now: () => now }),
  });
  // A sheet that is refused must not start a business.
  let business = dir && holdsBusiness(dir) ? open() : undefined;
  try {
    const remembered = business && rememberedColumns(business);
    const opened = openSheet(bytes, { headerRow, columns: parseChoices(columns), remembered });
    report.layout = layoutOf(opened);
    const sheet = readRows(opened, { headerRow, dates, today: business && businessDate(business) });
    report.ignoredColumns = sheet.ignoredColumns;
    report.notices = sheet.notices;
    if (task === 'read') return { ...report, sheet };

    business ??= open();
    report.plan = (task === 'load' ? loadSheet : planSheet)(business, sheet, options);
    if (report.plan?.loaded) rememberColumns(business, opened.mapping);
  } catch (error) {
    report.problem = problemOf(error);
  } finally {
    business?.db.close();
  }
  return report;
}
