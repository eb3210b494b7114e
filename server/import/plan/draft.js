/** Works out what a sheet does: as a plan for people to read, and as the edits that carry it out. */
import { scheduleVersion } from '../../schedule/edits.js';
import { routeKey, sameRoute } from '../../schedule/entries.js';
import { digestOf, stopSeed, unusedIds } from '../../db/ids.js';
import { placeChanges, reasonToPassOver } from './effects.js';
import { readLines } from './lines.js';
import { matchLines } from './match.js';
import { planProperties } from './properties.js';
import { questionOf } from './questions.js';
import { draftRoute } from './route.js';
import { respellings, stopEdits } from './stopEdits.js';

/**
 * @import { Answers, Plan, PlanDay, Visit } from '../../forms/schedule.js'
 * @import { Business } from '../../db/business.js'
 * @import { Database } from '../../db/database.js'
 * @import { LeftOutRow, SheetStop } from '../read/readSheet.js'
 * @import { Property, Route } from '../../schedule/entries.js'
 * @import { Line } from './lines.js'
 * @import { Drafting } from './route.js'
 */

/**
 * @typedef {object} Sheet
 * @property {SheetStop[]} stops In route order.
 * @property {LeftOutRow[]} [leftOutRows]
 * @property {(keyof Visit)[]} [absentFields] Those that it has no column for, which a known stop keeps.
 */

/**
 * A row with a Stop ID that this folder lacks keeps it: a phone may hold work for that stop.
 * @param {Database} db
 * @param {Line[]} lines
 * @returns {Drafting['idOf']}
 */
function idsFor(db, lines) {
  const given = new Set(lines.flatMap(({ row }) => row.stopId ?? []));
  const unnamed = lines.filter(({ entry, row }) => !entry && !row.stopId);
  const seeds = unnamed.map((line) => stopSeed(line, line.key, line.row));
  const made = new Map(unusedIds(db, 'stops', seeds, given).map((id, n) => [unnamed[n], id]));
  return (line) => line.entry?.id ?? made.get(line) ?? String(line.row.stopId);
}

/**
 * @param {Property} before
 * @param {Property} after
 */
function correctionOf(before, after) {
  const details = placeChanges(before, after).filter(
    ({ field }) => field !== 'Customer' && field !== 'Address',
  );
  /** @type {(place: Property, side: 'from' | 'to') => string} */
  const inWords = ({ customerName, addressLine }, side) =>
    [
      customerName,
      addressLine,
      ...details.map((change) => `${change.field.toLowerCase()} ${change[side] || 'none'}`),
    ].join(', ');
  return { from: inWords(before, 'from'), to: inWords(after, 'to') };
}

/** @param {PlanDay} day */
const isEventful = ({ added, changed, moved, cancelled, order }) =>
  order !== 'same' || [added, changed, moved, cancelled].some(({ length }) => length > 0);

/**
 * Only reads.
 * @param {Business} business
 * @param {Sheet} sheet
 * @param {{ answers: Answers, today: string }} options
 */
export function draftSheet(business, sheet, options) {
  const { db } = business;
  const version = scheduleVersion(db);
  const calledOff = sheet.leftOutRows?.flatMap(({ stop }) => stop ?? []) ?? [];
  const { lines, routes, newCrews, crewNames } = readLines(business, sheet.stops, calledOff);
  routes.sort((a, b) => (routeKey(a) < routeKey(b) ? -1 : 1));
  const doubts = matchLines(db, routes, options);
  /** @param {Route} route */
  const slotOf = ({ crewId, date }) => ({ date, crew: crewNames.get(crewId) ?? '' });

  const leftOutRows = sheet.leftOutRows?.map(({ row, reason }) => ({ row, reason })) ?? [];
  const loading = lines.filter((line) => {
    const { entry, undecided } = line;
    if (!entry || undecided) return !undecided;
    const reason = reasonToPassOver(line, entry, slotOf(entry), options.today);
    if (reason) leftOutRows.push({ row: line.row.row, reason });
    return !reason;
  });
  const inDoubt = doubts.map(({ entry }) => entry.propertyId);
  const properties = planProperties(db, loading, inDoubt);

  /** @type {Drafting} */
  const drafting = {
    slotOf,
    idOf: idsFor(db, lines),
    properties,
    absentFields: sheet.absentFields ?? [],
    loading: new Set(loading),
    leaving: new Set(
      loading.flatMap((line) => (line.entry && !sameRoute(line, line.entry) ? line.entry.id : [])),
    ),
    leftOut: new Map(doubts.filter(({ line }) => !line).map((one) => [one.entry.id, one.answer])),
    steps: new Map(),
    leftOutRows,
  };
  const drafted = routes.map((route) => draftRoute(route, drafting));
  const known = properties.written.filter((one) => !properties.isNew(one));

  const days = drafted
    .map(({ day }) => day)
    .filter(isEventful)
    .sort((a, b) => a.date.localeCompare(b.date) || a.crew.localeCompare(b.crew));
  /** @param {'added' | 'changed' | 'moved' | 'cancelled'} list */
  const count = (list) => days.reduce((sum, day) => sum + day[list].length, 0);
  const corrected = known.map((one) => correctionOf(properties.before(one.id), one));
  const questions = doubts.map((doubt) =>
    questionOf(doubt, properties.before(doubt.entry.propertyId), slotOf),
  );
  leftOutRows.sort((a, b) => a.row - b.row);
  const bases = drafted.map(({ record, lostOrder }) => [record.digest, lostOrder]);

  /** @type {Plan} */
  const plan = {
    id: digestOf([...bases, ...days, ...corrected, ...questions, ...leftOutRows, newCrews]),
    stops: lines.length,
    routes: routes.filter((route) => route.lines.length > 0).length,
    added: count('added'),
    changed: count('changed'),
    moved: count('moved'),
    removed: count('cancelled'),
    reordered: days.filter(({ order }) => order === 'replaced').length,
    newCrews: newCrews.map(({ name }) => name),
    days,
    corrected,
    leftOutRows,
    questions,
    openQuestions: questions.filter(({ answer }) => answer === null).length,
  };
  const edits = {
    crews: newCrews,
    properties: properties.written,
    stops: stopEdits(drafting, respellings(db, known, drafting)),
    sheetRoutes: drafted.map(({ record }) => record),
  };
  return { plan, edits, version };
}
