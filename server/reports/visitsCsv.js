/** The export: one row for each visit of a range of days. */
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { decidingChange } from '../../src/utils/rules/stops.js';
import { english } from '../forms/english.js';
import { authorOf, skipLine } from '../../src/utils/words/stops.js';
import { datesBetween } from '../schedule/calendar.js';
import { stopsOnDays } from '../schedule/stops.js';
import { holdsWork, officeStops } from './days.js';
import { Refusal } from '../Refusal.js';
import { BYTE_ORDER_MARK, csvLines, SHEET_COLUMNS, sheetCells } from '../import/download.js';
import { CLASH_MARK, WORK_COLUMNS } from '../forms/sheet.js';
import { keptPhotos } from './property.js';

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
  const extras = [
    ...new Set(stopsOnDays(business, range).flatMap((stop) => Object.keys(stop.otherColumns))),
  ];
  yield BYTE_ORDER_MARK + csvLines([headerWith(extras)]);
  for (const date of datesBetween(range.from, range.to)) {
    const visits = officeStops(business, stopsOnDays(business, { from: date, to: date }));
    yield csvLines(
      visits
        .filter((stop) => !stop.cancelled || holdsWork(stop))
        .map((stop) => [
          ...sheetCells(stop, stop.crewName),
          ...workCells(stop, clock, timeZone),
          ...extras.map((name) => extraCell(stop.otherColumns[name] ?? '')),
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
