import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { SHEET_MAX_BYTES } from '../forms/sheet.js';
import { addressOf, BLANK_CUSTOMER, BLANK_JOB, line, pick } from '../forms/fields.js';
import { valid } from '../Refusal.js';
import { leftOutLine, mergeLines, questionsText, summaryOf } from '../import/planText.js';
import { reportFromWorker } from '../import/inWorker.js';
import { holdsBusiness } from '../db/dataFolder.js';

/**
 * @import { Answers, Merge } from '../forms/merge.js'
 * @import { Layout, SheetProblem } from '../forms/sheet.js'
 * @import { Report, SheetJob } from '../import/job.js'
 * @typedef {{ dates?: 'mdy' | 'dmy', column?: string[], headerRow?: number }} SheetOptions
 * @typedef {Omit<SheetJob, 'task'>} Source
 */

const listOptions = z.object({
  start: z.iso.date('Write the day as in 2027-04-05.').optional(),
  crew: line.min(1, "Enter the crew's name.").optional(),
});

const REMEDIES = {
  rhythm:
    'Write these as in "every 2 weeks on Friday", or load the list at a terminal or on the office page.',
  conflict: 'Pass --conflict office or --conflict sheet.',
  similar: 'Pass --similar same or --similar new.',
  leftOut: 'Pass --left-out keep or --left-out cancel.',
};

/**
 * @param {SheetProblem} problem
 * @param {Layout | null} layout
 */
function refusalText({ code, message, needsColumns }, layout) {
  if (code === 'dateOrderUnclear') return `${message} Pass --dates mdy or --dates dmy.`;
  if (message.startsWith('Choose a crew')) return `${message} Pass --crew NAME.`;
  if (!needsColumns || !layout) return message;
  const labels = layout.columns.map(({ label }) => JSON.stringify(label)).join(', ');
  return `${message}\nChoose as in --column "Customer=Client Name". The columns are ${labels}.`;
}

/** @param {SheetJob} job */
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
 * @param {Merge} plan
 * @param {(text: string) => void} [print]
 */
const printPlan = (plan, print = console.log) =>
  print([...mergeLines(plan), summaryOf(plan)].join('\n'));

/**
 * @param {string} file
 * @param {SheetOptions} options
 * @returns {Promise<Source>}
 */
export async function sheetSource(file, { dates, column, headerRow }) {
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(createReadStream(file, { end: SHEET_MAX_BYTES }));
  return { bytes, dates, headerRow, columns: column };
}

/** @param {Source} source */
export async function readSource(source) {
  const report = await run({ ...source, task: 'read' });
  printReading(report);
  return report.sheet;
}

/**
 * A row as a dry run prints it. Scripts read these fields, so each is there even without its column.
 * @param {import('../import/read/readSheet.js').SheetRow} row
 */
function printable(row) {
  const all = { ...BLANK_CUSTOMER, ...BLANK_JOB, ...row };
  return {
    ...pick(all, ['date', 'crew', 'customerName']),
    addressLine: addressOf(all),
    ...pick(all, [
      'lat',
      'lng',
      'windowStart',
      'windowEnd',
      'services',
      'estMinutes',
      'instructions',
      'accessNotes',
    ]),
    ...(row.phone && { phone: row.phone }),
    ...pick(row, ['stopId', 'priceCents', 'rhythm', 'firstDay', 'lastDay']),
  };
}

/** @param {Source} source */
async function dryRun(source) {
  const { rows, leftOutRows } = await readSource(source);
  console.log(JSON.stringify(rows.map(printable), null, 2));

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
  let { options } = source;
  printPlan(plan);
  while (!plan.loaded) {
    if (!process.stdin.isTTY || !process.stdout.isTTY)
      throw new Error(questionsText(plan, REMEDIES));
    const { askQuestions } = await import('./askQuestions.js');
    const each = await askQuestions(plan);

    const { plan: now } = await run({ ...source, options, task: 'plan' });
    if (now.id === plan.id) {
      const { answers } = options ?? {};
      options = { ...options, answers: { ...answers, each: { ...answers?.each, ...each } } };
      ({ plan } = await run({ ...source, options, task: 'load' }));
    } else {
      console.log('The schedule changed meanwhile, so here is what the sheet would do now.');
      plan = now;
    }
    printPlan(plan);
  }
}

/**
 * @param {string} file
 * @param {SheetOptions & Answers & { data?: string, dryRun?: boolean, start?: string, crew?: string }} given
 */
export async function importSheet(file, given) {
  if (!given.data && !given.dryRun) {
    throw new Error('Pass --data DIR to load the sheet, or --dry-run to check it.');
  }
  const options = {
    ...valid(listOptions, given),
    answers: pick(given, ['leftOut', 'similar', 'conflict']),
  };
  await (given.dryRun ? dryRun : load)({
    ...(await sheetSource(file, given)),
    dir: given.data,
    options,
  });
}
