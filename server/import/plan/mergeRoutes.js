/** What a route sheet adds, changes, moves and cancels. */
import { isDeepStrictEqual } from 'node:util';
import { grouped } from '../../db/bulk.js';
import { idFrom, unusedIds } from '../../db/ids.js';
import { BLANK_JOB, JOB_FIELD_NAMES, pick } from '../../forms/fields.js';
import { dayInWords } from '../../schedule/calendar.js';
import { differing, editStops, moveStops, orderDays, stopSeed } from '../../schedule/changes.js';
import { save } from '../../schedule/edits.js';
import { readOccurrenceId } from '../../schedule/occurrences.js';
import { isOnRoute, newRecord, routeKey, sameRoute } from '../../schedule/stopRecords.js';
import { placeInWords, slotInWords } from '../../schedule/wording.js';
import { keptDownload, recall, SOURCES } from '../memory.js';
import { readSheet } from '../read/readSheet.js';
import { lineOf, optionsOf, saidBy } from './Draft.js';
import { findCustomers } from './findCustomers.js';
import { findStops, named, slotKey, stopInWords } from './findStops.js';
import { DETAIL_GROUPS, mergeCustomers } from './mergeCustomers.js';
import { orderRoute } from './order.js';
import { changesOf, JOB_GROUPS, sidesInWords, valuesOf, verdictOn } from './threeWay.js';

/**
 * @import { MergeDay } from '../../forms/merge.js'
 * @import { OwnFields, Property, ScheduledStop } from '../../forms/schedule.js'
 * @import { Route } from '../../schedule/stopRecords.js'
 * @import { Remembered } from '../memory.js'
 * @import { Sheet } from '../read/readSheet.js'
 * @import { Draft } from './Draft.js'
 * @import { Visit } from './findStops.js'
 * @typedef {{ verb: 'add' } | { verb: 'edit', fields: OwnFields, to: Route | null }} Effect
 */

const STOP_ID = /^[\w-]{1,64}$/;
const ROUTE_GROUPS = [['date'], ['crew']];
const KEEP_OR_CANCEL = optionsOf({ keep: 'Keep it', cancel: 'Cancel it' });

/** @param {ScheduledStop} stop */
const isWaiting = (stop) => stop.status === 'scheduled' && isOnRoute(stop);

/**
 * A download's base is the file as it left, and then whatever its last load said.
 * @param {Draft} draft
 * @param {Visit[]} visits
 */
function memoryOf({ business, today }, visits) {
  const downloadId = visits.find(({ row }) => row.downloadId)?.row.downloadId;
  if (!downloadId) {
    const from = visits.reduce((first, { date }) => (date < first ? date : first), today);
    return { source: SOURCES.stops, memory: recall(business, SOURCES.stops, from) };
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
 * What a row's stop is compared with. A row that is new to a stop which has left the row's route
 * does not take it back there.
 * @param {Visit} visit
 * @param {ScheduledStop} stop
 */
function baseOf(visit, stop) {
  const { row, base, saidSame } = visit;
  if (base?.isPartial && stop.id === idFrom(stopSeed(visit, row, row))) {
    return { ...pick(row, ['services', 'windowStart', 'windowEnd']), ...base.said };
  }
  const isPlansDay = stop.planId && !stop.moved && stop.date === visit.date;
  return (
    base?.said ??
    (saidSame || isPlansDay || row.stopId === stop.id ? {} : pick(row, ['date', 'crew']))
  );
}

/**
 * @param {Draft} draft
 * @param {Visit} visit
 * @param {ScheduledStop} stop
 * @returns {Effect | null}
 */
function mergeStop(draft, visit, stop) {
  const { row, base, saidSame } = visit;
  const present = { ...stop, crew: draft.crewName(stop.crewId) };
  const sides = { row, present, base: baseOf(visit, stop) };
  const ownDetails = DETAIL_GROUPS.filter(([name]) => stop.thisVisitOnly.includes(name));
  const verdicts = new Map(
    [...ROUTE_GROUPS, ...JOB_GROUPS, ...ownDetails].flatMap((group) => {
      const isUnsure = base?.isPartial || stop.thisVisitOnly.includes(group[0]);
      // That it is the same stop, on another day or crew, has just been answered.
      const verdict =
        saidSame && ROUTE_GROUPS.includes(group)
          ? verdictOn(group, { row, present })
          : verdictOn(group, { ...sides, isUnsure });
      return verdict ? [[group, verdict]] : [];
    }),
  );
  let groups = [...verdicts.keys()];
  const isMove = () => ROUTE_GROUPS.some((group) => groups.includes(group));
  const slot = slotInWords(present);
  /** @param {string} reason */
  function leaveOut(reason) {
    draft.merge.leftOutRows.push({ row: row.row, reason });
    return null;
  }
  if (groups.includes(ROUTE_GROUPS[0]) && visit.date < draft.today) {
    return leaveOut(
      `${dayInWords(visit.date)} has passed, so ${stop.customerName} stays with ${slot}`,
    );
  }
  if (isMove() && saidSame && stop.status === 'completed') {
    return leaveOut(`${stop.customerName} was completed by ${slot}`);
  }

  const isOff = !isOnRoute(stop);
  let comesBack = isOff && base?.gone === 'cancel';
  const isFinished = stop.status !== 'scheduled' && !(saidSame && isMove());
  const isOverruled = isFinished || (isOff && !comesBack);
  const disputed = groups.filter((group) => isOverruled || verdicts.get(group) === 'ask');
  if (disputed.length > 0 || (isOff && !base)) {
    const state = isOff
      ? 'cancelled for'
      : stop.status === 'scheduled'
        ? 'scheduled for'
        : `${stop.status} by`;
    const isSecondVisit = stop.status === 'completed' && isMove();
    const sheet = isSecondVisit
      ? 'Add another visit'
      : isOff
        ? 'Bring it back'
        : "Take the sheet's";
    const answer = draft.askWhich(
      `${row.row}:${stop.id}`,
      `Row ${row.row}, ${placeInWords(stop)}, is ${state} ${slot}. ${sidesInWords(changesOf(present, valuesOf(row, disputed)))}`.trim(),
      { options: optionsOf({ office: 'Leave it as it is', sheet }), stop: named(draft, stop) },
    );
    if (answer === 'held') visit.held = [...(visit.held ?? []), ...disputed.flat()];
    if (answer !== 'sheet') groups = groups.filter((group) => !disputed.includes(group));
    else if (isSecondVisit) return { verb: 'add' };
    else comesBack = isOff;
  }

  const { date = stop.date, crew = present.crew, ...fields } = valuesOf(row, groups);
  if (!isOverruled || comesBack) Object.assign(fields, visit.own);
  const otherColumns = {
    ...stop.otherColumns,
    ...differing(row.otherColumns, base?.said.otherColumns ?? {}),
  };
  if (!isOff && !isDeepStrictEqual(otherColumns, stop.otherColumns))
    fields.otherColumns = otherColumns;
  const to = comesBack || isMove() ? { date, crewId: draft.giveWorkTo(draft.crewId(crew)) } : null;
  return to || Object.keys(fields).length > 0 || visit.changes
    ? { verb: 'edit', fields, to }
    : null;
}

/**
 * Asks about the stops that have lost their rows, those that the sheet calls off, and any others on
 * a route whose rows are not those of last time.
 * @param {Draft} draft
 * @param {Visit[]} visits
 * @param {ReturnType<typeof findStops>} found
 * @param {ReturnType<typeof memoryOf>} earlier
 */
function stopsToCancel(draft, visits, { withoutRow, hasLostItsRow, asGone }, { source, memory }) {
  const { leftOut } = draft.answers;
  const lostSlots = new Set(
    withoutRow.filter(isWaiting).flatMap(({ id }) => {
      const last = memory.get(id);
      return last && !last.gone ? slotKey(last.said) : [];
    }),
  );
  const redrawn = new Set(
    visits
      .filter(
        ({ row, base, mark }) =>
          !mark && source === SOURCES.stops && (!base || lostSlots.has(slotKey(row))),
      )
      .map(routeKey),
  );
  /** @type {{ stop: ScheduledStop, mark?: Visit['mark'] }[]} */
  const doubtful = [
    ...visits.flatMap(({ stop, mark }) =>
      stop && mark?.status === 'calledOff' ? { stop, mark } : [],
    ),
    ...withoutRow
      .filter((stop) => hasLostItsRow(stop.id) || redrawn.has(routeKey(stop)))
      .map((stop) => ({ stop })),
  ];
  return doubtful.flatMap(({ stop, mark }) => {
    const last = memory.get(stop.id);
    if (!isWaiting(stop)) return [];
    // One that the office has brought back since stays.
    if (last?.gone === 'cancel') return [];
    const what = `${stopInWords(stop)}, for ${slotInWords(named(draft, stop))}`;
    // A column that did not count when the stop was loaded cancels it only if that very stop is asked about.
    const ignored = Object.keys(last?.said.otherColumns ?? {});
    const isNewMark =
      mark &&
      (!last || last.isPartial || ignored.some((label) => mark.reason.startsWith(`${label} is `)));
    const text = mark
      ? `Row ${mark.row} calls off ${what}: ${mark.reason}.`
      : `The sheet leaves out ${what}.`;
    const question = {
      id: `leftOut:${stop.id}`,
      text: `${text} Keep it, or cancel it?`,
      stop: named(draft, stop),
    };
    const isHeld = isNewMark && leftOut === 'cancel' && !draft.answers.each?.[question.id];
    if (isHeld) draft.hold(`${text} That column did not count when the stop was loaded.`);
    const gone = /** @type {Remembered['gone']} */ (
      draft.ask(
        { ...question, kind: 'leftOut', options: KEEP_OR_CANCEL },
        isHeld ? 'keep' : (leftOut ?? last?.gone),
      )
    );
    if (!isHeld && (last || mark || gone === 'cancel')) {
      const unknown = { id: stop.id, said: { date: stop.date }, ...(mark && { isPartial: true }) };
      draft.remember(source, asGone(last ?? unknown, gone), last);
    }
    return gone === 'cancel' ? stop : [];
  });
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
    const one = { id, row: row.row, customerName: row.customerName, streetLine: row.streetLine };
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
    draft.statuses.set(id, stop.status);
    if (Object.keys(fields).length > 0) edits.push({ id, fields });
    if (to) moves.push({ id, ...to });
    if (to && !isOnRoute(stop)) dayOf(to).added.push(one);
    else if (to)
      dayOf(to).moved.push({ ...one, changes, from: pick(named(draft, stop), ['date', 'crew']) });
    else if (changes.length > 0) dayOf(stop).changed.push({ ...one, changes });
  }
  for (const stop of cancelled) {
    draft.statuses.set(stop.id, stop.status);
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
      if (isHeld) visit.held = [...(visit.held ?? []), 'order'];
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

  draft.steps.push((office) => {
    save(office, 'stop', [...records, ...cancelled.map(({ id }) => ({ id, cancelled: true }))]);
    moveStops(office, moves);
    editStops(office, edits);
    orderDays(office, orders);
  });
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
