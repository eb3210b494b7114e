/** The export: one row for each visit of a range of days. */
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { decidingChange } from '../../src/utils/rules/stops.js';
import { english } from '../forms/english.js';
import { authorOf, skipLine } from '../../src/utils/words/stops.js';
import { stopsWhere } from '../schedule/storedStops.js';
import { Refusal } from '../Refusal.js';
import { BYTE_ORDER_MARK, csvLines, SHEET_COLUMNS, sheetCells } from '../import/download.js';
import { CLASH_MARK, WORK_COLUMNS } from '../forms/sheet.js';
import { crewNames, keptPhotos, ON_RECORD } from './property.js';

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @typedef {{ from: string, to: string }} Range
 */

// A few milliseconds of work, which is all that a crew's request may have to wait for.
const VISITS_PER_TURN = 100;
const AMONG = 'stops.id IN (SELECT value FROM json_each(?))';

/**
 * Writes "2027-01-05 14:30", which spreadsheets read as a time.
 * @param {string} [timeZone] This computer's own, unless given.
 */
function clockIn(timeZone) {
  try {
    return new Intl.DateTimeFormat('sv-SE', { dateStyle: 'short', timeStyle: 'short', timeZone });
  } catch {
    throw new Refusal('invalid', 'timeZone must name a time zone, such as America/Chicago.');
  }
}

/**
 * In the order of WORK_COLUMNS.
 * @param {Stop} stop
 * @param {Intl.DateTimeFormat} clock
 * @param {string} timeZone
 */
function workCells(stop, clock, timeZone) {
  const isCompleted = stop.status === 'completed';
  const change = stop.status === 'scheduled' ? undefined : decidingChange(stop);
  /** @param {string} wanted */
  const photoCount = (wanted) => keptPhotos(stop).filter(({ phase }) => phase === wanted).length;
  return [
    stop.cancelled && !isCompleted ? 'Cancelled' : english(`status.${stop.status}`),
    change ? clock.format(new Date(change.at)) : '',
    change ? timeZone : '',
    change ? authorOf(english, change) : '',
    stop.skip ? skipLine(english, stop.skip) : '',
    stop.notes.map(({ text }) => text).join('\n'),
    photoCount('before'),
    photoCount('after'),
    stop.cancelled && isCompleted ? 'Yes' : '',
  ];
}

/**
 * A credit stays a number that can be summed. As text, its minus would be guarded like a formula.
 * @param {string} text
 */
const extraCell = (text) => (/^-\d{1,9}(\.\d{1,4})?$/.test(text) ? Number(text) : text);

/**
 * The visits are chosen at one moment, so one that is moved during a long export is neither
 * doubled nor missed.
 * @param {Business} business
 * @param {Range} range
 * @returns {string[][]} Stop ids, in the export's order.
 */
function turnsOf({ db }, { from, to }) {
  const [{ ids }] = db.all(
    `SELECT json_group_array(id) AS ids FROM (
       SELECT stops.id FROM stops JOIN crews ON crews.id = crew_id
       WHERE date BETWEEN ? AND ? AND ${ON_RECORD} ORDER BY date, name_key, sequence, stops.rowid)`,
    from,
    to,
  );
  const all = JSON.parse(ids);
  return Array.from({ length: Math.ceil(all.length / VISITS_PER_TURN) }, (_, n) =>
    all.slice(n * VISITS_PER_TURN, (n + 1) * VISITS_PER_TURN),
  );
}

/**
 * The sheet's own columns that any of these visits has.
 * @param {Business} business
 * @param {string[][]} turns
 */
async function extraNames({ db }, turns) {
  /** @type {Set<string>} */
  const names = new Set();
  const sql = `SELECT DISTINCT extra.key FROM stops, json_each(extras) AS extra WHERE ${AMONG}`;
  for (const ids of turns) {
    for (const { key } of db.all(sql, JSON.stringify(ids))) names.add(key);
    await letOthersRun();
  }
  return [...names];
}

/**
 * A sheet's own Status column must not pass for ours.
 * @param {string[]} extras
 */
function headerWith(extras) {
  const header = [...SHEET_COLUMNS, ...WORK_COLUMNS];
  /** @type {(name: string) => string} */
  const unused = (name) =>
    header.some((taken) => taken.toLowerCase() === name.toLowerCase())
      ? unused(name + CLASH_MARK)
      : name;
  for (const name of extras) header.push(unused(name));
  return header;
}

/**
 * @param {Business} business
 * @param {Range} range
 * @param {Intl.DateTimeFormat} clock
 */
async function* pieces(business, range, clock) {
  const { timeZone } = clock.resolvedOptions();
  const turns = turnsOf(business, range);
  const extras = await extraNames(business, turns);
  yield BYTE_ORDER_MARK + csvLines([headerWith(extras)]);
  for (const ids of turns) {
    const names = crewNames(business);
    const visits = business.db.reading(() => stopsWhere(business, AMONG, JSON.stringify(ids)));
    visits.sort((a, b) => ids.indexOf(a.stop.id) - ids.indexOf(b.stop.id));
    yield csvLines(
      visits.map(({ stop, crewId, extras: own }) => [
        ...sheetCells(stop, names.get(crewId) ?? ''),
        ...workCells(stop, clock, timeZone),
        ...extras.map((name) => (Object.hasOwn(own, name) ? extraCell(own[name]) : '')),
      ]),
    );
    await letOthersRun();
  }
}

/**
 * The file's text, piece by piece. A wrong time zone is refused before the first.
 * @param {Business} business
 * @param {Range} range
 * @param {string} [timeZone]
 */
export const visitsCsv = (business, range, timeZone) => pieces(business, range, clockIn(timeZone));
