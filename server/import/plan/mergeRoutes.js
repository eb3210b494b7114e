/** What a route sheet adds, changes, moves and cancels. */
import { isDeepStrictEqual } from 'node:util';
import { grouped } from '../../db/bulk.js';
import { unusedIds } from '../../db/ids.js';
import { BLANK_JOB, JOB_FIELD_NAMES, pick } from '../../forms/fields.js';
import { differing, editStops, moveStops, orderDays, stopSeed } from '../../schedule/changes.js';
import { readOccurrenceId } from '../../schedule/occurrences.js';
import { isOnRoute, newRecord, routeKey, sameRoute } from '../../schedule/stopRecords.js';
import { keptDownload, recall, SOURCES } from '../memory.js';
import { readSheet } from '../read/readSheet.js';
import { lineOf, saidBy, saveStops } from './Draft.js';
import { findCustomers } from './findCustomers.js';
import { findStops, named } from './findStops.js';
import { mergeCustomers } from './mergeCustomers.js';
import { stopsToCancel } from './leftOutStops.js';
import { mergeStop } from './mergeStop.js';
import { orderRoute } from './order.js';
import { changesOf } from './threeWay.js';

/**
 * @import { MergeDay } from '../../forms/merge.js'
 * @import { OwnFields, Property } from '../../forms/schedule.js'
 * @import { Route } from '../../schedule/stopRecords.js'
 * @import { Remembered } from '../memory.js'
 * @import { Sheet } from '../read/readSheet.js'
 * @import { Draft } from './Draft.js'
 * @import { Visit } from './findStops.js'
 * @import { Effect } from './mergeStop.js'
 */

const STOP_ID = /^[\w-]{1,64}$/;
/**
 * A download's base is the file as it left, and then whatever its last load said.
 * @param {Draft} draft
 * @param {Visit[]} visits
 */
function memoryOf({ business, today }, visits) {
  const downloadId = visits.find(({ row }) => row.downloadId)?.row.downloadId;
  if (!downloadId) {
    const from = visits.reduce((first, { date }) => (date < first ? date : first), today);
    const memory = recall(business, SOURCES.stops, from);
    if (!visits.some(({ row }) => row.stopId)) return { source: SOURCES.stops, memory };
    // An export holds the office's edits, which must not become the base of the owner's own sheet.
    return {
      source: SOURCES.exports,
      memory: new Map([...memory, ...recall(business, SOURCES.exports, from)]),
    };
  }
  const csv = keptDownload(business, downloadId);
  /** @type {Map<string, Remembered>} */
  const memory = new Map();
  for (const line of csv ? readSheet(csv).rows.map(lineOf) : []) {
    const { stopId: id = '', order = 1 } = line.row;
    memory.set(id, { id, key: line.key, said: saidBy(line), sheet: downloadId, place: order - 1 });
  }
  // For a row of a forgotten download, or one pasted in from another, each difference is a question.
  for (const { row, key } of visits) {
    const isUnknown = !csv || (row.downloadId ?? downloadId) !== downloadId;
    if (row.stopId && isUnknown)
      memory.set(row.stopId, { id: row.stopId, key, said: {}, isPartial: true });
  }
  return { source: downloadId, memory: new Map([...memory, ...recall(business, downloadId)]) };
}

/**
 * New stops for these rows. A Stop ID that the folder lacks is kept, since work for it may be
 * waiting on a phone after a restore.
 * @param {Draft} draft
 * @param {Visit[]} visits
 * @param {Map<string, unknown>} stops Those that exist.
 */
function newStops(draft, visits, stops) {
  const ids = unusedIds(
    draft.business.db,
    'stops',
    visits.map((visit) => stopSeed(visit, visit.row, visit.row)),
  );
  const taken = new Set([...stops.keys(), ...ids]);
  return visits.map((visit, n) => {
    const { row, crewId, date, own } = visit;
    const property = /** @type {Property} */ (visit.property);
    const { stopId = '' } = row;
    const id =
      STOP_ID.test(stopId) && !readOccurrenceId(stopId)?.planId && !taken.has(stopId)
        ? stopId
        : ids[n];
    taken.add(id);
    Object.assign(visit, { id, base: undefined });
    const otherColumns = { ...property.otherColumns, ...row.otherColumns };
    const fields = differing(
      { ...pick(row, JOB_FIELD_NAMES), ...own, otherColumns },
      { ...BLANK_JOB, ...property },
    );
    return newRecord({
      id,
      propertyId: property.id,
      crewId: draft.giveWorkTo(crewId),
      date,
      own: fields,
    });
  });
}

/**
 * @param {Draft} draft
 * @param {Sheet} sheet
 */
export function mergeRoutes(draft, sheet) {
  const { business, today, merge } = draft;
  /** @type {(row: Visit['row'], mark?: Visit['mark']) => Visit} */
  const visitOf = (row, mark) =>
    Object.assign(lineOf(row), {
      crewId: draft.crewId(row.crew ?? ''),
      date: row.date ?? '',
      mark,
    });
  const rows = sheet.rows.map((row) => visitOf(row));
  const visits = [
    ...rows,
    ...sheet.leftOutRows.flatMap((mark) => (mark.fields ? visitOf(mark.fields, mark) : [])),
  ];
  const earlier = memoryOf(draft, visits);
  const { source, memory } = earlier;
  const customers = recall(business, SOURCES.customers);
  findCustomers(draft, visits, customers);
  const found = findStops(draft, visits, memory);
  const cancelled = stopsToCancel(draft, visits, found, earlier);

  // A far visit that its plan no longer has is no stop any more, and its row does not make one.
  const loading = rows.filter(
    ({ id, stop, isUndecided, row }) =>
      !isUndecided && (stop || !id || (row.stopId && !readOccurrenceId(id)?.planId)),
  );
  for (const visit of loading) {
    // A copied row says of its customer what its original said.
    const original = memory.get(visit.row.stopId ?? '');
    if (!visit.id && original?.key === visit.key) visit.base = original;
  }
  mergeCustomers(draft, loading, customers, { isDownload: source !== SOURCES.stops });
  const effects = new Map(
    loading.map((visit) => [
      visit,
      visit.stop ? mergeStop(draft, visit, visit.stop) : /** @type {Effect} */ ({ verb: 'add' }),
    ]),
  );
  const adding = loading.filter((visit) => effects.get(visit)?.verb === 'add');
  for (const { base, stop } of adding)
    if (stop && base) draft.remember(source, { ...base, gone: 'keep' });
  const records = newStops(draft, adding, found.stops);

  /** @type {Map<string, MergeDay>} */
  const days = new Map();
  /** @param {Route} route */
  function dayOf(route) {
    const slot = { date: route.date, crew: draft.crewName(route.crewId) };
    const day = days.get(routeKey(route)) ?? {
      ...slot,
      added: [],
      changed: [],
      moved: [],
      cancelled: [],
      order: /** @type {const} */ ('same'),
    };
    days.set(routeKey(route), day);
    return day;
  }
  /** @type {{ edits: { id: string, fields: OwnFields }[], moves: (Route & { id: string })[] }} */
  const { edits, moves } = { edits: [], moves: [] };
  /** @type {Map<Visit, Route>} Where each row's stop will be. */
  const routeOf = new Map();
  for (const [visit, effect] of effects) {
    const { id = '', row, stop } = visit;
    const { customerName, streetLine } = visit.property ?? row;
    const one = { id, row: row.row, customerName, streetLine };
    if (effect?.verb === 'add' || !stop) {
      dayOf(visit).added.push(one);
      routeOf.set(visit, visit);
      continue;
    }
    if (effect?.to || isOnRoute(stop)) routeOf.set(visit, effect?.to ?? stop);
    if (!effect) continue;
    const { fields, to } = effect;
    const { otherColumns = {}, ...shown } = fields;
    const changes = [
      ...(visit.changes ?? []),
      ...changesOf(stop, shown),
      ...changesOf(stop.otherColumns, otherColumns),
    ];
    draft.changedStopIds.push(id);
    if (Object.keys(fields).length > 0) edits.push({ id, fields });
    if (to) moves.push({ id, ...to });
    if (to && !isOnRoute(stop)) dayOf(to).added.push(one);
    else if (to)
      dayOf(to).moved.push({ ...one, changes, from: pick(named(draft, stop), ['date', 'crew']) });
    else if (changes.length > 0) dayOf(stop).changed.push({ ...one, changes });
  }
  for (const stop of cancelled) {
    draft.changedStopIds.push(stop.id);
    dayOf(stop).cancelled.push(pick(stop, ['id', 'customerName', 'streetLine']));
  }

  const leaving = new Set([...cancelled, ...moves].map(({ id }) => id));
  const staying = grouped(
    [...found.stops.values()].filter((stop) => isOnRoute(stop) && !leaving.has(stop.id)),
    routeKey,
  );
  const routes = [...grouped(rows, routeKey)];
  const orders = routes.flatMap(([key, group]) => {
    const there = (staying.get(key) ?? []).map(({ id }) => id);
    const { order, stopIds, isHeld } = orderRoute(
      draft,
      group.filter((visit) => routeOf.has(visit) && sameRoute(visit, routeOf.get(visit) ?? visit)),
      there,
    );
    const [{ crewId, date }] = group;
    if (order === 'replaced' || days.has(key)) dayOf(group[0]).order = order;
    group.forEach((visit, n) => {
      const { id, key: spelling, base } = visit;
      if (!id) return;
      const place = isHeld ? (base?.place ?? stopIds.indexOf(id)) : n;
      const isPartial = base?.isPartial && visit.held && { isPartial: true };
      draft.remember(
        source,
        {
          id,
          key: spelling,
          said: saidBy(visit),
          sheet: found.sheetFor(base),
          place,
          ...isPartial,
        },
        base,
      );
    });
    return isDeepStrictEqual(stopIds, there) ? [] : { crewId, date, stopIds };
  });

  draft.willWrite(saveStops, [...records, ...cancelled.map(({ id }) => ({ id, cancelled: true }))]);
  draft.willWrite(moveStops, moves);
  draft.willWrite(editStops, edits);
  draft.willWrite(orderDays, orders);
  merge.days = [...days.values()].sort(
    (a, b) => a.date.localeCompare(b.date) || a.crew.localeCompare(b.crew),
  );
  /** @param {'added' | 'changed' | 'moved' | 'cancelled'} list */
  const count = (list) => merge.days.reduce((sum, day) => sum + day[list].length, 0);
  const dates = routes.map(([, [{ date }]]) => date).sort();
  Object.assign(merge, {
    ...{
      added: count('added'),
      changed: count('changed'),
      moved: count('moved'),
      removed: count('cancelled'),
    },
    reordered: merge.days.filter(({ order }) => order === 'replaced').length,
    routes: routes.length,
    firstDate: dates.find((date) => date >= today) ?? dates[0] ?? null,
  });
}
