/** The schedule as a route sheet, which loads back with no change. */
import { once } from 'node:events';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { stringify } from 'csv-stringify/sync';
import { listCrews } from '../accounts/crews.js';
import { digestOf } from '../db/ids.js';
import { businessDate } from '../db/settings.js';
import { Refusal } from '../Refusal.js';
import { dayInWords, daysAfter, earliest, latest, yearsAfter } from '../schedule/calendar.js';
import { scheduleVersion } from '../schedule/history.js';
import { stopsOnRoutes } from '../schedule/stops.js';
import { keepDownload } from './memory.js';
import { SHEET_MAX_BYTES, SHEET_MAX_ROWS } from './read/limits.js';

/**
 * @import { ScheduledStop as Stop } from '../forms/schedule.js'
 * @import { Business } from '../db/business.js'
 * @typedef {string | number | null} Cell
 * @typedef {{ from: string, to?: string }} Range
 */

/**
 * Without a semicolon, the reader would part the services at their commas.
 * @param {string[]} services
 */
const servicesCell = (services) =>
  services.join('; ') + (services.length === 1 && services[0].includes(',') ? ';' : '');

/** @type {Record<string, (stop: Stop, crew: string) => Cell>} */
const CELLS = {
  Date: (stop) => stop.date,
  Crew: (_stop, crew) => crew,
  Customer: (stop) => stop.customerName,
  Address: (stop) => stop.streetLine,
  City: (stop) => stop.locality,
  Phone: (stop) => stop.phone,
  // A position that Mapbox found would come back as the owner's own.
  Latitude: (stop) => (stop.positionFound ? null : stop.lat),
  Longitude: (stop) => (stop.positionFound ? null : stop.lng),
  'Window start': (stop) => stop.windowStart,
  'Window end': (stop) => stop.windowEnd,
  Services: (stop) => servicesCell(stop.services),
  Minutes: (stop) => stop.estMinutes,
  Instructions: (stop) => stop.instructions,
  'Access notes': (stop) => stop.accessNotes,
  'Stop ID': (stop) => stop.id,
};

export const SHEET_COLUMNS = Object.keys(CELLS);

/**
 * @param {Stop} stop
 * @param {string} crew Its name.
 */
export const sheetCells = (stop, crew) => Object.values(CELLS).map((cellOf) => cellOf(stop, crew));

/** It makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** @type {import('csv-stringify').Options} */
const CSV_STYLE = { record_delimiter: 'windows', quoted_match: /[\n\r;\t]/ };

/**
 * Text that a spreadsheet would take for a formula gets an apostrophe, which the reader drops.
 * @param {string} text
 */
const notAFormula = (text) => (/^'*[=+\-@\t\r＝＋－＠]/.test(text) ? `'${text}` : text);

/** @param {Cell[][]} rows */
export const csvLines = (rows) => stringify(rows, { ...CSV_STYLE, cast: { string: notAFormula } });

const HEADER = [...SHEET_COLUMNS, 'Price', 'Route order', 'Download ID'];
/** Half of what can be loaded, which leaves room for edits and for a spreadsheet's own bulk. */
const LIMITS = { rows: SHEET_MAX_ROWS / 2, bytes: SHEET_MAX_BYTES / 2 };
/** Crews' requests wait while this much is read or written. */
const DAYS_AT_ONCE = 7;
const ROWS_AT_ONCE = 1_000;

/** Text that a spreadsheet would turn into a number, a date or a time: 0417, 12-25, $5, Mar 5, TRUE. */
const AT_RISK =
  /^(?=.*\d)([\d .,:/$%()-]|[ap]m|e(?=\d)|(jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*(?![a-z])){2,30}$|^(true|false)$/i;
/** Plain numbers and phones come back as they were. */
const SAFE = /^([1-9]\d{0,10}|\(?\d{3}\)?[-. ]\d{3}[-. ]\d{4}|\d{3}-\d{4})$/;
const AS_TYPED = [
  'Crew',
  'Customer',
  'Address',
  'City',
  'Phone',
  'Services',
  'Instructions',
  'Access notes',
].map((name) => HEADER.indexOf(name));

/**
 * Such text is written as ="0417", which a spreadsheet keeps and the reader takes as 0417.
 * @param {Cell[][]} rows
 */
const guardedCsv = (rows) =>
  stringify(rows, {
    ...CSV_STYLE,
    cast: {
      string: (text, { index }) =>
        AS_TYPED.includes(index) && AT_RISK.test(text) && !SAFE.test(text)
          ? `="${text}"`
          : notAFormula(text),
    },
  });

/**
 * Reads the routes, and keeps them as they leave. Without a last day it gives as many whole weeks
 * of the coming year as load back.
 * @param {Business} business
 * @param {Range} range
 */
async function download(business, { from, to }) {
  const today = businessDate(business);
  if (from < yearsAfter(today, -10))
    throw new Refusal(
      'invalid',
      `From: ${dayInWords(from)} is more than 10 years ago. Check the year.`,
    );
  const last = earliest(to ?? latest(from, yearsAfter(today)), yearsAfter(today, 2));
  const crews = listCrews(business);
  /** @type {Cell[][]} */
  let rows = [];
  let [bytes, reached] = [0, daysAfter(from, -1)];
  const parts = [String(scheduleVersion(business))];
  while (reached < last) {
    const days = {
      from: daysAfter(reached, 1),
      to: earliest(daysAfter(reached, DAYS_AT_ONCE), last),
    };
    const week = stopsOnRoutes(business, days)
      .map((stop) => ({ stop, crew: crews.findIndex(({ id }) => id === stop.crewId) }))
      .sort((a, b) => a.stop.date.localeCompare(b.stop.date) || a.crew - b.crew)
      .map(({ stop, crew }) => [
        ...sheetCells(stop, crews[crew].name),
        stop.priceCents === null ? null : stop.priceCents / 100,
        stop.sequence,
      ]);
    bytes += Buffer.byteLength(JSON.stringify(week));
    if (!to && rows.length > 0 && (rows.length + week.length > LIMITS.rows || bytes > LIMITS.bytes))
      break;
    if (rows.length + week.length > SHEET_MAX_ROWS || bytes > SHEET_MAX_BYTES) {
      throw new Refusal(
        'invalid',
        `To: these days are too many to load back. Choose ${dayInWords(reached)} or earlier.`,
      );
    }
    [rows, reached] = [rows.concat(week), days.to];
    parts.push(digestOf(week));
    await letOthersRun();
  }
  // The letter keeps a spreadsheet from taking it for a number.
  const id = `D${digestOf(parts).slice(0, 11)}`;
  for (const row of rows) row.push(id);
  let csv = BYTE_ORDER_MARK + csvLines([HEADER]);
  for (let n = 0; n < rows.length; n += ROWS_AT_ONCE) {
    csv += guardedCsv(rows.slice(n, n + ROWS_AT_ONCE));
    await letOthersRun();
  }
  if (rows.length > 0) await keepDownload(business, id, csv);
  return { rows, csv, to: reached };
}

/** @type {(business: Business, range: Range) => Promise<{ file: string | Buffer, to: string }>} */
export async function downloadCsv(business, range) {
  const { csv, to } = await download(business, range);
  return { file: csv, to };
}

/** @type {typeof downloadCsv} */
export async function downloadWorkbook(business, range) {
  const { rows, to } = await download(business, range);
  // A cell's type keeps text as it is. Only the reader's own mark, a leading apostrophe, needs a second.
  const cells = rows.map((row) =>
    row.map((cell) => (/^'/.test(`${cell}`) ? notAFormula(`${cell}`) : cell)),
  );
  const worker = new Worker(new URL('workbookWorker.js', import.meta.url), {
    workerData: [HEADER, ...cells],
  });
  const [bytes] = await once(worker, 'message');
  return { file: Buffer.from(bytes), to };
}
