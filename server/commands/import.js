import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { SHEET_MAX_BYTES } from '../../src/utils/rules/limits.js';
import { leftOutLine, planLines, questionsText, summaryOf } from '../import/planText.js';
import { reportFromWorker } from '../import/inWorker.js';
import { holdsBusiness } from '../db/dataFolder.js';

/**
 * @import { Answers, Plan } from '../forms/schedule.js'
 * @import { Layout, SheetProblem } from '../forms/sheet.js'
 * @import { Job, Report } from '../import/job.js'
 * @typedef {{ dates?: 'mdy' | 'dmy', column?: string[] }} SheetOptions
 * @typedef {Omit<Job, 'task'>} Source
 */

const REMEDIES = {
  similar: 'Pass --similar same or --similar new.',
  leftOut: 'Pass --left-out keep or --left-out cancel.',
};

/**
 * @param {SheetProblem} problem
 * @param {Layout | null} layout
 */
function refusalText({ code, message, needsColumns }, layout) {
  if (code === 'dateOrderUnclear') return `${message} Pass --dates mdy or --dates dmy.`;
  if (!needsColumns || !layout) return message;
  const labels = layout.columns.map(({ label }) => JSON.stringify(label)).join(', ');
  return `${message}\nChoose as in --column "Customer=Client Name". The columns are ${labels}.`;
}

/** @param {Job} job */
async function run(job) {
  const report = await reportFromWorker(job);
  if (report.problem) throw new Error(refusalText(report.problem, report.layout));
  return /** @type {Required<Report>} */ (report);
}

/**
 * Says how the sheet was understood, where its own words leave that open.
 * @param {Report} report
 */
function printReading({ layout, ignoredColumns, notices }) {
  for (const { name, columns } of layout?.fields ?? []) {
    const source = columns.map((label) => JSON.stringify(label)).join(' and ');
    const isObvious = !source || source.toLowerCase() === `"${name.toLowerCase()}"`;
    if (!isObvious) console.error(`${name} is read from ${source}.`);
  }
  if (ignoredColumns.length > 0) {
    console.error(`Columns that were ignored: ${ignoredColumns.join(', ')}.`);
  }
  for (const notice of notices) console.error(notice);
}

/**
 * @param {Plan} plan
 * @param {(text: string) => void} [print]
 */
const printPlan = (plan, print = console.log) =>
  print([...planLines(plan), summaryOf(plan)].join('\n'));

/**
 * @param {string} file
 * @param {SheetOptions} options
 * @returns {Promise<Source>}
 */
export async function sheetSource(file, { dates, column }) {
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(createReadStream(file, { end: SHEET_MAX_BYTES }));
  return { bytes, dates, columns: column };
}

/** @param {Source} source */
export async function readSource(source) {
  const report = await run({ ...source, task: 'read' });
  printReading(report);
  return report.sheet;
}

/** @param {Source} source */
async function dryRun(source) {
  const { stops, leftOutRows } = await readSource(source);
  const shown = stops.map(({ row, streetLine, extras, stopId, phone, ...stop }) => ({
    ...stop,
    ...(phone && { phone }),
    ...(stopId && { stopId }),
  }));
  console.log(JSON.stringify(shown, null, 2));

  if (source.dir && holdsBusiness(source.dir)) {
    const { plan } = await run({ ...source, task: 'plan' });
    printPlan(plan, console.error);
    if (plan.openQuestions > 0) console.error(questionsText(plan, REMEDIES));
  } else {
    for (const row of leftOutRows) console.error(leftOutLine(row));
  }
}

/** @param {Source} source */
async function load(source) {
  const report = await run({ ...source, task: 'load' });
  printReading(report);
  let { plan } = report;
  let { answers } = source;
  printPlan(plan);
  while (!plan.loaded) {
    if (!process.stdin.isTTY || !process.stdout.isTTY)
      throw new Error(questionsText(plan, REMEDIES));
    const { askQuestions } = await import('./askQuestions.js');
    const each = await askQuestions(plan);

    const { plan: now } = await run({ ...source, answers, task: 'plan' });
    if (now.id === plan.id) {
      answers = { ...answers, each: { ...answers?.each, ...each } };
      ({ plan } = await run({ ...source, answers, task: 'load' }));
    } else {
      console.log('The schedule changed meanwhile, so here is the new plan.');
      plan = now;
    }
    printPlan(plan);
  }
}

/**
 * @param {string} file
 * @param {SheetOptions & Answers & { data?: string, dryRun?: boolean }} options
 */
export async function importSheet(file, options) {
  const { data: dir, leftOut, similar } = options;
  if (!dir && !options.dryRun) {
    throw new Error('Pass --data DIR to load the sheet, or --dry-run to check it.');
  }
  const source = { ...(await sheetSource(file, options)), dir, answers: { leftOut, similar } };
  await (options.dryRun ? dryRun : load)(source);
}
