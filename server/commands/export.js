/** The commands that print a report as CSV. What the file cannot say goes to standard error. */
import { pipeline } from 'node:stream/promises';
import { withDataFolder } from '../db/dataFolder.js';
import { counted } from '../forms/english.js';
import { reportRange } from '../forms/reports.js';
import { valid } from '../Refusal.js';
import { billsBetween, totalsCsv } from '../reports/billing.js';
import { hoursBetween, hoursCsv } from '../reports/hours.js';
import { visitsCsv } from '../reports/visitsCsv.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Range } from '../forms/reports.js'
 * @typedef {Range & { data: string }} Options
 */

/**
 * @param {Options} options
 * @param {(business: Business, range: Range) => AsyncIterable<string>} report
 */
async function print({ data, from, to }, report) {
  const range = valid(reportRange, { from, to });
  await withDataFolder(data, { create: false, readOnly: true }, (business) =>
    pipeline(report(business, range), process.stdout).catch((error) => {
      // The reader, such as `head`, has had enough.
      if (error.code !== 'EPIPE') throw error;
    }),
  );
}

/** @type {Parameters<typeof print>[1]} */
async function* totals(business, range) {
  const bills = await billsBetween(business, range);
  yield totalsCsv(bills);
  const short = bills.filter(({ unpriced }) => unpriced > 0).length;
  if (short > 0)
    console.error(
      `Work without a price is missing from the first ${counted(short, 'total')}. Price it under Reports.`,
    );
}

/** @param {Options & { totals?: boolean, completed?: boolean }} options */
export const exportVisits = (options) =>
  print(
    options,
    options.totals
      ? totals
      : (business, range) => visitsCsv(business, { ...range, completedOnly: options.completed }),
  );

/** @param {Options} options */
export const exportHours = (options) =>
  print(options, async function* hours(business, range) {
    const days = hoursBetween(business, range);
    yield hoursCsv(business, days);
    const open = days.filter(({ end }) => end === null).length;
    if (open > 0)
      console.error(
        `Not ended, and so without hours: ${counted(open, 'day')}. Correct them under Reports.`,
      );
  });
