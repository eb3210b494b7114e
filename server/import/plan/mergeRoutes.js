/** What a route sheet adds, changes, moves and cancels. */
import { isDeepStrictEqual } from 'node:util';
import { grouped } from '../../db/bulk.js';
import { unusedIds } from '../../db/ids.js';
import { BLANK_JOB, JOB_FIELD_NAMES, pick } from '../../forms/fields.js';
import { differing, editStops, moveStops, orderDays, stopSeed } from '../../schedule/changes.js';
import { readOccurrenceId } from '../../schedule/occurrences.js';
import { isOnRoute, newRecord, routeKey, sameRoute } from '../../schedule/stopRecords.js';
import { recall, SOURCES } from '../memory.js';
import { saveStops } from './Draft.js';
import { lineOf, saidBy } from './lines.js';
import { findCustomers } from './findCustomers.js';
import { findStops } from './findStops.js';
import { mergeCustomers } from './mergeCustomers.js';
import { stopsToCancel } from './leftOutStops.js';
import { mergeStop } from './mergeStop.js';
import { orderRoute } from './order.js';
import { reportRoutes } from './reportRoutes.js';
import { memoryOf } from './routeMemory.js';

/**
 * @import { Property } from '../../forms/schedule.js'
 * @import { Sheet } from '../read/readSheet.js'
 * @import { Draft } from './Draft.js'
 * @import { Visit } from './findStops.js'
 * @import { Effect } from './mergeStop.js'
 */

const STOP_ID = /^[\w-]{1,64}$/;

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
 * The office may have moved or cancelled a row's stop, and that stands.
 * @param {Visit} visit
 * @param {Effect | null} [effect] Undefined for a row that is not loaded.
 */
function willBeOnItsRoute(visit, effect) {
  const { stop } = visit;
  if (effect === undefined) return false;
  if (effect?.verb === 'add' || !stop) return true;
  return effect?.to ? sameRoute(visit, effect.to) : isOnRoute(stop) && sameRoute(visit, stop);
}

/**
 * @param {Draft} draft
 * @param {Sheet} sheet
 */
export function mergeRoutes(draft, sheet) {
  const { business } = draft;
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

  const edited = [...effects].flatMap(([{ id = '' }, effect]) =>
    effect?.verb === 'edit' ? { id, ...effect } : [],
  );
  const edits = edited.filter(({ fields }) => Object.keys(fields).length > 0);
  const moves = edited.flatMap(({ id, to }) => (to ? { id, ...to } : []));
  const leaving = new Set([...cancelled, ...moves].map(({ id }) => id));
  const staying = grouped(
    [...found.stops.values()].filter((stop) => isOnRoute(stop) && !leaving.has(stop.id)),
    routeKey,
  );
  const routes = [...grouped(rows, routeKey)].map(([key, group]) => {
    const present = (staying.get(key) ?? []).map(({ id }) => id);
    const onRoute = group.filter((visit) => willBeOnItsRoute(visit, effects.get(visit)));
    const { order, stopIds, isHeld } = orderRoute(draft, onRoute, present);
    group.forEach((visit, n) => {
      const { id, base, held } = visit;
      if (!id) return;
      const place = isHeld ? (base?.place ?? stopIds.indexOf(id)) : n;
      const next = { id, key: visit.key, said: saidBy(visit), sheet: found.sheetFor(base), place };
      draft.remember(source, base?.isPartial && held ? { ...next, isPartial: true } : next, base);
    });
    const [{ crewId, date }] = group;
    return { crewId, date, order, stopIds, differs: !isDeepStrictEqual(stopIds, present) };
  });

  draft.changedStopIds = [...edited, ...cancelled].map(({ id }) => id);
  draft.willWrite(saveStops, [...records, ...cancelled.map(({ id }) => ({ id, cancelled: true }))]);
  draft.willWrite(moveStops, moves);
  draft.willWrite(editStops, edits);
  draft.willWrite(
    orderDays,
    routes.filter(({ differs }) => differs),
  );
  reportRoutes(draft, effects, cancelled, routes);
}
