/** Works out what a sheet does: as a plan for people to read, and as the edits that carry it out. */
import { editOf, scheduleVersion } from '../edits.js';
import { detailsOf, entriesWhere, isOnRoute, routeKey, sameRoute } from '../entries.js';
import { digestOf, stopSeed, unusedIds } from '../ids.js';
import { detailsAfterCorrection } from '../places.js';
import { extrasAsJson, newDetails, placeChanges, reasonToPassOver, revise } from './effects.js';
import { readLines } from './lines.js';
import { matchLines } from './match.js';
import { orderRoute } from './order.js';
import { planProperties } from './properties.js';
import { questionOf } from './questions.js';

/**
 * @import { Answers, Plan, PlanDay, Slot, Visit } from '../../../src/utils/rules/schedule.js'
 * @import { Business } from '../../data/business.js'
 * @import { Database } from '../../data/database.js'
 * @import { LeftOutRow, SheetStop } from '../../sheet/readSheet.js'
 * @import { SheetRoute, StopEdit } from '../edits.js'
 * @import { Property, Route } from '../entries.js'
 * @import { Line, NamedRoute } from './lines.js'
 */

/**
 * @typedef {object} Sheet
 * @property {SheetStop[]} stops In route order.
 * @property {LeftOutRow[]} [leftOutRows]
 * @property {(keyof Visit)[]} [absentFields] Those that it has no column for, which a known stop keeps.
 */

/**
 * What the planning of each route reads, and adds to.
 * @typedef {object} Drafting
 * @property {(route: Route) => Slot} slotOf
 * @property {(line: Line) => string} idOf
 * @property {ReturnType<typeof planProperties>} properties
 * @property {(keyof Visit)[]} absentFields
 * @property {Set<Line>} loading
 * @property {Set<string>} leaving Stops that move to another route.
 * @property {Map<string, string | null>} leftOut The answer for each stop that has no row.
 * @property {Map<string, StopEdit>} edits
 * @property {Plan['leftOutRows']} leftOutRows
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
 * @param {Line} line
 * @param {PlanDay} day
 * @param {Drafting} drafting
 */
function draftLine(line, day, { idOf, slotOf, properties, absentFields, edits, leftOutRows }) {
  const { entry, crewId, date } = line;
  const { row, customerName, streetLine } = line.row;
  const id = idOf(line);
  const after = properties.after(line);
  if (!entry) {
    day.added.push({ id, row, customerName, streetLine });
    edits.set(id, {
      id,
      kind: 'add',
      propertyId: after.id,
      crewId,
      date,
      sequence: null,
      details: newDetails(line, after),
      extras: extrasAsJson(Object.entries(line.row.extras)),
      placement: 1,
      cancelled: 0,
      status: 'scheduled',
    });
    return;
  }

  const before = properties.before(entry.propertyId);
  const { changes, refusedFields, rewritten } = revise(
    line,
    entry,
    { before, after },
    absentFields,
  );
  if (refusedFields.length > 0) {
    const reason =
      `${customerName} was ${entry.status}, so its record stays as it is ` +
      `(the row differs in ${refusedFields.join(', ')}). To go again, add a stop.`;
    leftOutRows.push({ row, reason });
  }
  if (!sameRoute(line, entry)) {
    day.moved.push({ id, row, customerName, streetLine, changes, from: slotOf(entry) });
    edits.set(id, editOf(entry, 'move', { ...rewritten, crewId, date, cancelled: 0 }));
  } else if (!isOnRoute(entry)) {
    day.added.push({ id, row, customerName, streetLine });
    edits.set(id, editOf(entry, 'edit', { ...rewritten, cancelled: 0 }));
  } else {
    if (changes.length > 0) day.changed.push({ id, row, customerName, streetLine, changes });
    else day.unchanged += 1;
    if (rewritten) edits.set(id, editOf(entry, 'edit', rewritten));
  }
}

/**
 * @param {NamedRoute} route
 * @param {Drafting} drafting
 */
function draftRoute(route, drafting) {
  const { idOf, slotOf, properties, loading, leaving, leftOut, edits } = drafting;
  /** @type {PlanDay} */
  const day = {
    ...slotOf(route),
    ...{ added: [], changed: [], moved: [], cancelled: [], unchanged: 0, order: 'same' },
  };
  const lines = route.lines.filter((line) => loading.has(line));
  for (const line of lines) draftLine(line, day, drafting);

  for (const entry of route.entries.filter(({ id }) => leftOut.get(id) === 'cancel')) {
    const place = { ...properties.before(entry.propertyId), ...detailsOf(entry) };
    day.cancelled.push({
      id: entry.id,
      customerName: place.customerName,
      streetLine: place.streetLine,
    });
    edits.set(entry.id, editOf(entry, 'edit', { cancelled: 1 }));
  }

  const staying = route.entries
    .filter((entry) => isOnRoute(entry) && !leaving.has(entry.id))
    .filter(({ id }) => leftOut.get(id) !== 'cancel');
  const stayingIds = staying.map(({ id }) => id);
  const { order, ids } = orderRoute(stayingIds, lines.map(idOf), route.lastSheet?.stopIds ?? []);
  day.order = order;
  if (order === 'replaced' || ids.length > staying.length) {
    const entries = new Map(staying.map((entry) => [entry.id, entry]));
    for (const [n, id] of ids.entries()) {
      const [edit, entry] = [edits.get(id), entries.get(id)];
      if (edit) edit.sequence = n + 1;
      else if (entry && entry.sequence !== n + 1) {
        edits.set(id, editOf(entry, 'shift', { sequence: n + 1 }));
      }
    }
  }

  /** @type {SheetRoute} */
  const record = {
    crewId: route.crewId,
    date: route.date,
    digest: route.digest,
    stopIds: route.lines.map(idOf),
    keptIds: stayingIds.filter((id) => leftOut.get(id) === 'keep'),
  };
  return { day, record, lostOrder: order === 'replaced' ? stayingIds : [] };
}

/**
 * A customer whose name or street is corrected loses the old spelling on every stop.
 * @param {Database} db
 * @param {Property[]} known As they are to be.
 * @param {Drafting} drafting
 */
function dropOldSpellings(db, known, { properties, loading, edits }) {
  const respelt = new Map(
    known.filter(({ id, key }) => properties.before(id).key !== key).map((one) => [one.id, one]),
  );
  if (respelt.size === 0) return;
  const withRow = new Set(Array.from(loading, ({ entry }) => entry?.id));
  const entries = entriesWhere(
    db,
    `property_id IN (SELECT value FROM json_each(?))
    AND coalesce(details ->> 'customerName', details ->> 'addressLine') IS NOT NULL`,
    JSON.stringify([...respelt.keys()]),
  );
  for (const entry of entries.filter(({ id }) => !withRow.has(id))) {
    const [before, after] = [properties.before(entry.propertyId), respelt.get(entry.propertyId)];
    const details = detailsAfterCorrection(entry, {
      name: before.customerName !== after?.customerName,
      address: before.streetLine !== after?.streetLine,
    });
    const edit = edits.get(entry.id) ?? entry;
    edits.set(entry.id, { ...edit, kind: 'edit', details: JSON.stringify(details) });
  }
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
    edits: new Map(),
    leftOutRows,
  };
  const drafted = routes.map((route) => draftRoute(route, drafting));
  const known = properties.written.filter((one) => !properties.isNew(one));
  dropOldSpellings(db, known, drafting);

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
    stops: drafting.edits.values(),
    sheetRoutes: drafted.map(({ record }) => record),
  };
  return { plan, edits, version };
}
