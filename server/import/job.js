/** Reads a sheet, then plans or loads it. It blocks its thread, so it runs in the worker. */
import { holdsBusiness, openDataFolder } from '../commands/dataFolder.js';
import { Refusal } from '../Refusal.js';
import { loadSheet, planSheet } from './loadSheet.js';
import { parseChoices } from './read/mapping.js';
import { describeLayout, openSheet } from './read/openSheet.js';
import { readStops } from './read/readSheet.js';
import { SheetError } from './read/SheetError.js';
import { collectGarbage } from './collectGarbage.js';
import { rememberColumns, rememberedColumns } from './layouts.js';

/**
 * @import { Answers, Plan } from '../forms/schedule.js'
 * @import { Layout, SheetProblem } from '../forms/sheet.js'
 * @import { Business } from '../db/business.js'
 */

/**
 * @typedef {object} Job
 * @property {Uint8Array} bytes The worker lets go of them once they are read.
 * @property {'read' | 'plan' | 'load'} task
 * @property {string} [dir] The data folder. Reading needs it only for the remembered columns.
 * @property {'mdy' | 'dmy'} [dates]
 * @property {string[]} [columns] Each is "Field=Column".
 * @property {Answers} [answers]
 * @property {string} [today]
 * @property {string} [planId] Loads only if the plan is still this one.
 */

/**
 * How far a job got. A refused sheet has its layout too, so that the owner can mend the columns.
 * @typedef {object} Report
 * @property {Layout | null} layout
 * @property {string[]} ignoredColumns
 * @property {string[]} notices
 * @property {SheetProblem | null} problem
 * @property {ReturnType<typeof readStops>} [sheet] After reading.
 * @property {Plan & { loaded?: boolean, stale?: boolean }} [plan] After planning or loading.
 */

/**
 * @param {unknown} error
 * @returns {SheetProblem}
 */
function problemOf(error) {
  if (error instanceof SheetError) {
    const code = error.needsDateOrder ? 'dateOrderUnclear' : 'invalid';
    return { code, message: error.message, needsColumns: error.needsColumns };
  }
  if (!(error instanceof Refusal)) throw error;
  const code = error.code === 'conflict' ? error.code : 'invalid';
  return { code, message: error.message, needsColumns: false };
}

/**
 * A function of its own, so that the file's cells can be freed before planning starts.
 * @param {Job} job
 * @param {Business | undefined} business
 * @param {Report} report
 */
async function read({ bytes, columns = [], dates }, business, report) {
  const opened = await openSheet(bytes, {
    columns: parseChoices(columns),
    remembered: business && rememberedColumns(business),
  });
  report.layout = describeLayout(opened);
  const sheet = readStops(opened, { dates });
  report.ignoredColumns = sheet.ignoredColumns;
  report.notices = sheet.notices;
  return { sheet, mapping: opened.mapping };
}

/** @param {Job} job */
export async function runJob(job) {
  const { task, dir = '', answers, today, planId } = job;
  /** @type {Report} */
  const report = { layout: null, ignoredColumns: [], notices: [], problem: null };
  // A sheet that is refused must not start a business.
  let business = dir && holdsBusiness(dir) ? openDataFolder(dir, { create: false }) : undefined;
  try {
    const { sheet, mapping } = await read(job, business, report);
    if (task === 'read') return { ...report, sheet };
    job.bytes = new Uint8Array();
    collectGarbage();

    business ??= openDataFolder(dir, { create: task === 'load' });
    // libsql would hold a large sheet's staged rows in memory, outside the worker's limit.
    business.db.exec('PRAGMA temp_store = FILE');
    report.plan = (task === 'load' ? loadSheet : planSheet)(business, sheet, {
      answers,
      today,
      planId,
    });
    if (report.plan?.loaded) rememberColumns(business, mapping);
  } catch (error) {
    report.problem = problemOf(error);
  } finally {
    business?.db.close();
  }
  return report;
}
