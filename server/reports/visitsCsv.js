/** The export: one row for each visit of a range of days. */
import { decidingChange } from '../../src/utils/rules/stops.js';
import { authorOf, skipLine } from '../../src/utils/words/stops.js';
import { settingsOf } from '../db/settings.js';
import { english } from '../forms/english.js';
import { CLASH_MARK, WORK_COLUMNS } from '../forms/sheet.js';
import { SHEET_COLUMNS, sheetCells } from '../import/download.js';
import { stopsOnDays } from '../schedule/stops.js';
import { namesIn } from '../schedule/wording.js';
import { withWork } from '../work/stops.js';
import { dayByDay, snapshotOf } from './byDay.js';
import { moneyCell, reportFile, reportLines } from './csv.js';
import { holdsWork } from './days.js';
import { keptPhotos } from './proof.js';
import { wallClockIn } from './wallClock.js';

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @import { Range } from '../forms/reports.js'
 * @import { ScheduledStop } from '../forms/schedule.js'
 */

/**
 * The file goes to a bookkeeper, who needs no gate codes.
 * @template Item
 * @param {Item[]} cells
 */
const withoutGateNotes = (cells) => cells.filter((_, n) => SHEET_COLUMNS[n] !== 'Access notes');

/**
 * In the order of WORK_COLUMNS. The office's click says nothing of when the work was done.
 * @param {Stop & ScheduledStop} stop
 * @param {ReturnType<typeof wallClockIn>} clock
 */
function workCells(stop, clock) {
  const isCompleted = stop.status === 'completed';
  const change = stop.status === 'scheduled' ? undefined : decidingChange(stop);
  const tapped = change?.byOffice ? undefined : change;
  /** @param {string} wanted */
  const photoCount = (wanted) => keptPhotos(stop).filter(({ phase }) => phase === wanted).length;
  return [
    stop.cancelled && !isCompleted ? 'Cancelled' : english(`status.${stop.status}`),
    tapped ? clock.shows(tapped.at) : '',
    tapped ? clock.timeZone : '',
    change ? authorOf(english, change) + (tapped ? '' : ' (entered by the office)') : '',
    stop.skip ? skipLine(english, stop.skip) : '',
    stop.notes.map(({ text }) => text).join('\n'),
    photoCount('before'),
    photoCount('after'),
    stop.cancelled && isCompleted ? 'Yes' : '',
    stop.extraWork.map(({ service }) => service).join('\n'),
    moneyCell(stop.extraWork.reduce((sum, { id }) => sum + (stop.extraPrices[id] ?? 0), 0) || null),
  ];
}

/**
 * A credit stays a number that can be summed. As text, its minus would be guarded like a formula.
 * @param {string} text
 */
const otherCell = (text) => (/^-\d{1,9}(\.\d{1,4})?$/.test(text) ? Number(text) : text);

/**
 * A sheet's own Status column must not pass for ours.
 * @param {string[]} otherColumns
 */
function headerWith(otherColumns) {
  const header = [...withoutGateNotes(SHEET_COLUMNS), ...WORK_COLUMNS, 'Price'];
  /** @type {(name: string) => string} */
  const unused = (name) =>
    header.some((taken) => taken.toLowerCase() === name.toLowerCase())
      ? unused(name + CLASH_MARK)
      : name;
  for (const name of otherColumns) header.push(unused(name));
  return header;
}

/**
 * @param {Business} business
 * @param {Range & { completedOnly?: boolean }} asked
 * @param {ReturnType<typeof wallClockIn>} clock
 */
async function* pieces(business, { completedOnly, ...range }, clock) {
  const snapshot = snapshotOf(business);
  try {
    const names = namesIn(snapshot);
    /** @param {string} date */
    const stopsOn = (date) =>
      stopsOnDays(snapshot, { from: date, to: date }).filter(
        ({ status }) => !completedOnly || status === 'completed',
      );
    /** @type {Set<string>} */
    const found = new Set();
    for await (const date of dayByDay(range)) {
      for (const stop of stopsOn(date))
        for (const name of Object.keys(stop.otherColumns)) found.add(name);
    }
    const otherColumns = [...found];
    yield reportFile([headerWith(otherColumns)]);

    for await (const date of dayByDay(range)) {
      const visits = withWork(snapshot, stopsOn(date))
        .filter((stop) => !stop.cancelled || holdsWork(stop))
        .sort((a, b) => names.slot(a).crew.localeCompare(names.slot(b).crew));
      yield reportLines(
        visits.map((stop) => [
          ...withoutGateNotes(sheetCells(stop, names.slot(stop).crew)),
          ...workCells(stop, clock),
          moneyCell(stop.priceCents),
          ...otherColumns.map((name) =>
            Object.hasOwn(stop.otherColumns, name) ? otherCell(stop.otherColumns[name]) : '',
          ),
        ]),
      );
    }
  } finally {
    snapshot.close();
  }
}

/**
 * The file's text, piece by piece. A wrong time zone is refused before the first.
 * @param {Business} business
 * @param {Range & { completedOnly?: boolean, timeZone?: string }} asked
 */
export const visitsCsv = (business, { timeZone = settingsOf(business).timeZone, ...asked }) =>
  pieces(business, asked, wallClockIn(timeZone));
