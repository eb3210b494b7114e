/** Which stop each row of a route sheet is. Where that is not certain, it is a question. */
import { nameKey } from '../../accounts/crews.js';
import { byId, grouped } from '../../db/bulk.js';
import { idFrom } from '../../db/ids.js';
import { pick, servicesKey } from '../../forms/fields.js';
import { dayNumber, daysAfter, mondayOf } from '../../schedule/calendar.js';
import { stopSeed } from '../../schedule/changes.js';
import { stopsThatLeft } from '../../schedule/placements.js';
import { propertiesWithIds } from '../../schedule/properties.js';
import { inOtherTowns, spellingKey } from '../../schedule/spelling.js';
import { isOnRoute, routeKey, sameRoute } from '../../schedule/stopRecords.js';
import { stopsOnDays, stopsWithIds } from '../../schedule/stops.js';
import { placeInWords, slotInWords } from '../../schedule/wording.js';
import { optionsOf } from './Draft.js';
import { byJob, earlierSheets, pairUp } from './lines.js';
import { placeOf, shareNameOrStreet } from './findCustomers.js';
import { shareAService } from './threeWay.js';

/**
 * @import { ScheduledStop } from '../../forms/schedule.js'
 * @import { Route } from '../../schedule/stopRecords.js'
 * @import { Remembered, Said } from '../memory.js'
 * @import { Draft } from './Draft.js'
 * @import { Line } from './lines.js'
 */

/**
 * @typedef {Line & Route & { id?: string, mark?: import('../read/readSheet.js').LeftOutRow,
 *   saidSame?: boolean, isUndecided?: boolean }} Visit `id` is its stop's, and `mark` the sheet's
 *   own word that it is done or called off.
 */

export const NEAR_DAYS = 3;
const SAME_OR_NEW = optionsOf({ same: 'The same stop', new: 'A new stop' });

/** @param {Said} job */
const servicesOf = ({ services = [] }) => servicesKey({ services });

/**
 * Another hour and other services make another visit, even to one place on one day.
 * @type {(one: Said, other: Said) => boolean}
 */
const couldBeOneVisit = (one, other) =>
  !one.windowStart || !other.windowStart || shareAService(one, other);

/** @type {((one: Said, other: Said) => boolean)[]} */
const JOB_LIKENESSES = [
  (a, b) => servicesOf(a) === servicesOf(b) && (a.windowStart ?? null) === (b.windowStart ?? null),
  (a, b) => servicesOf(a) === servicesOf(b),
  (a, b) => Boolean(a.windowStart) && a.windowStart === b.windowStart,
  couldBeOneVisit,
];

/** @type {(said: Said) => string} */
export const slotKey = ({ date, crew = '' }) => `${date} ${nameKey(crew)}`;

/** @type {(draft: Draft, stop: ScheduledStop) => import('../../forms/schedule.js').NamedStop} */
export const named = (draft, stop) => ({
  ...pick(stop, ['id', 'customerName', 'streetLine', 'date']),
  crew: draft.crewName(stop.crewId),
});

/** @param {ScheduledStop} stop */
const stopInWords = (stop) =>
  [placeInWords(stop), stop.services.join(' and ')].filter(Boolean).join(', ');

/** @type {(draft: Draft, stop: ScheduledStop) => string} */
export const stopAndSlotInWords = (draft, stop) =>
  `${stopInWords(stop)}, for ${slotInWords(named(draft, stop))}`;

/**
 * Gives a function that says whether the sheet speaks for a row's crew and day. One crew's sheet, one
 * day's, or the next few weeks' can have most of an earlier sheet's rows without taking back the rest.
 * @param {Visit[]} visits
 * @returns {(said?: Said) => boolean}
 */
function coverageOf(visits) {
  const crews = new Set(visits.map(({ row }) => nameKey(row.crew ?? '')));
  const dates = [...new Set(visits.map(({ date }) => date))].sort();
  const [first, last] = [dates[0], dates[dates.length - 1]];
  // A week's sheet ends on Thursday once its Friday is deleted.
  const end = first === last ? last : daysAfter(mondayOf(last), 6);
  return ({ crew = '', date = '' } = {}) =>
    crews.has(nameKey(crew)) && date >= first && date <= end;
}

/**
 * The stops on and around the sheet's days, in order, and those that have left its routes.
 * @param {Draft} draft
 * @param {Visit[]} visits
 */
function stopsAround({ business }, visits) {
  /** @type {{ from: string, to: string }[]} */
  const ranges = [];
  for (const date of [...new Set(visits.map((visit) => visit.date))].sort()) {
    const [from, to, last] = [
      daysAfter(date, -NEAR_DAYS),
      daysAfter(date, NEAR_DAYS),
      ranges.at(-1),
    ];
    if (last && from <= last.to) last.to = to;
    else ranges.push({ from, to });
  }
  const left = [...new Set(visits.map(({ crewId }) => crewId))].flatMap((crewId) =>
    ranges
      .flatMap((range) => stopsThatLeft(business, { crewId, ...range }))
      .map(({ id, leftDate }) => ({ id, crewId, date: leftDate })),
  );
  return { near: ranges.flatMap((range) => stopsOnDays(business, range)), left };
}

/**
 * @param {Map<string, Visit>} pairs
 * @param {Visit[]} visits
 * @param {{ memory: Map<string, Remembered>, stops: Map<string, ScheduledStop>, left: (Route & { id: string })[] }} known
 */
function pairCertain(pairs, visits, { memory, stops, left }) {
  // A copied row has its original's Stop ID, and a row that is typed over is another customer's.
  const withIds = visits.filter(({ row: { stopId = '' }, key, property }) => {
    const stop = stops.get(stopId);
    if (memory.get(stopId)?.key === key) return true;
    return (
      stop &&
      (property ? property.id === stop.propertyId : shareNameOrStreet(key, spellingKey(stop)))
    );
  });
  const ids = withIds.map(({ row: { stopId: id = '' } }) => ({ id, was: memory.get(id) }));
  pairUp(
    pairs,
    withIds,
    ids,
    [({ row }) => row.stopId ?? '', ({ id }) => id],
    [
      ...JOB_LIKENESSES.map(
        (isLike) =>
          (/** @type {Visit} */ { row, key }, /** @type {typeof ids[0]} */ { was }) =>
            was?.key === key && slotKey(was.said) === slotKey(row) && isLike(row, was.said),
      ),
      (visit, { id }) => sameRoute(visit, stops.get(id) ?? visit),
      () => true,
    ],
  );

  const remembered = [...memory.values()].sort(
    (a, b) => Number(Boolean(a.gone)) - Number(Boolean(b.gone)),
  );
  // The id of a stop that an earlier release added tells how its row began.
  const partial = remembered.filter(({ isPartial }) => isPartial);
  pairUp(
    pairs,
    visits,
    partial,
    [(visit) => idFrom(stopSeed(visit, visit.row, visit.row)), ({ id }) => id],
    [
      ({ row }, { said }) =>
        slotKey(row) === slotKey(said) && !inOtherTowns(placeOf(row), placeOf(said)),
    ],
  );
  pairUp(
    pairs,
    visits,
    remembered,
    [({ row, key }) => `${slotKey(row)} ${key}`, ({ said, key }) => `${slotKey(said)} ${key}`],
    JOB_LIKENESSES.map(
      (isLike) =>
        ({ row }, { id, said, isPartial }) =>
          isLike(row, (isPartial && stops.get(id)) || said) &&
          !inOtherTowns(placeOf(row), placeOf(said)),
    ),
  );

  const present = [...stops.values()].filter(
    ({ removed, status }) => !removed || status === 'completed',
  );
  const onRoutes = present
    .filter(isOnRoute)
    .sort((a, b) => Number(a.status !== 'scheduled') - Number(b.status !== 'scheduled'));
  const formerly = left.flatMap((route) => {
    const stop = stops.get(route.id);
    return stop && !stop.removed ? { ...stop, ...route } : [];
  });
  /** @type {[ScheduledStop[], (route: Route) => string][]} */
  const passes = [
    [onRoutes, routeKey],
    [present.filter(({ planId }) => planId), ({ date }) => date],
    [formerly, routeKey],
  ];
  for (const [some, where] of passes) {
    pairUp(
      pairs,
      visits,
      some,
      [
        (visit) => `${where(visit)} ${visit.property?.id}`,
        (stop) => `${where(stop)} ${stop.propertyId}`,
      ],
      byJob(JOB_LIKENESSES, (stop) => stop),
    );
  }
}

/**
 * Asks about each row that resembles a stop which no other row accounts for.
 * @param {Draft} draft
 * @param {Map<string, Visit>} pairs
 * @param {Visit[]} visits
 * @param {ScheduledStop[]} stops
 * @param {(stop: ScheduledStop) => boolean} mayHaveMovedFar
 */
function pairSimilar(draft, pairs, visits, stops, mayHaveMovedFar) {
  const paired = new Set(pairs.values());
  const free = stops.filter((stop) => isOnRoute(stop) && !pairs.has(stop.id));
  const [byProperty, byRoute] = [grouped(free, (stop) => stop.propertyId), grouped(free, routeKey)];
  const yesterday = daysAfter(draft.today, -1);
  const keys = new Map(free.map((stop) => [stop.id, spellingKey(stop)]));
  const proposed = new Set();

  for (const visit of visits.filter((one) => !paired.has(one) && !one.mark)) {
    const { row, key, property } = visit;
    /** @param {ScheduledStop} stop */
    const daysApart = ({ date }) => Math.abs(dayNumber(date) - dayNumber(visit.date));
    /** @param {ScheduledStop} stop */
    const distance = (stop) =>
      daysApart(stop) + (servicesOf(stop) === servicesOf(row) ? 0 : NEAR_DAYS + 1);
    /** @param {ScheduledStop} stop */
    const isNear = (stop) =>
      daysApart(stop) <= (stop.status === 'scheduled' || stop.date >= yesterday ? NEAR_DAYS : 0);
    const candidates = property
      ? (byProperty.get(property.id) ?? []).filter(
          (stop) => !sameRoute(stop, visit) && (isNear(stop) || mayHaveMovedFar(stop)),
        )
      : (byRoute.get(routeKey(visit)) ?? []).filter(({ id }) =>
          shareNameOrStreet(key, keys.get(id) ?? ''),
        );

    for (const stop of candidates.sort((a, b) => distance(a) - distance(b))) {
      if (proposed.has(stop.id)) continue;
      const [id, slot] = [`similar:${row.row}:${stop.id}`, named(draft, stop)];
      const text =
        `Row ${row.row}, ${placeInWords(row)} for ${slotInWords({ crew: draft.crewName(visit.crewId), date: visit.date })}, ` +
        `resembles ${stopInWords(stop)}, ${stop.status === 'scheduled' ? 'scheduled for' : `${stop.status} by`} ` +
        `${sameRoute(visit, stop) ? 'that crew on that day' : slotInWords(slot)}. Is it the same stop, or a new one?`;
      const answer = draft.ask(
        { id, kind: 'similar', text, options: SAME_OR_NEW, stop: slot },
        draft.answers.similar,
      );
      // A row that is said not to be one stop may still be another.
      if (draft.answers.each?.[id] === 'new') continue;
      proposed.add(stop.id);
      if (answer !== 'new')
        pairs.set(stop.id, Object.assign(visit, { saidSame: true, isUndecided: !answer }));
      break;
    }
  }
}

/**
 * Gives each visit its stop and its base, if it has them.
 * @param {Draft} draft
 * @param {Visit[]} visits
 * @param {Map<string, Remembered>} memory
 */
export function findStops(draft, visits, memory) {
  const { business, today } = draft;
  const { near, left } = stopsAround(draft, visits);
  const stops = byId(near);
  const ids = [
    ...memory.keys(),
    ...left.map(({ id }) => id),
    ...visits.flatMap(({ row }) => row.stopId ?? []),
  ];
  for (const stop of stopsWithIds(
    business,
    ids.filter((id) => !stops.has(id)),
  ))
    stops.set(stop.id, stop);

  // A later load may still remember the row of a stop whose adding was undone.
  for (const stop of visits.some(({ row }) => row.stopId) ? [] : stops.values()) {
    if (stop.removed && !stop.planId && !isOnRoute(stop)) memory.delete(stop.id);
  }

  /** @type {Map<string, Visit>} */
  const pairs = new Map();
  pairCertain(pairs, visits, { memory, stops, left });
  const coming = [...memory.values()].filter(({ said }) => (said.date ?? '') >= today);
  let sheets = earlierSheets(coming, pairs, visits);
  const slots = new Set(visits.flatMap(({ row, mark }) => (mark ? [] : slotKey(row))));
  /** @param {string} id */
  function hasLostItsRow(id) {
    const { said, sheet } = memory.get(id) ?? {};
    return Boolean(
      said &&
      (slots.has(slotKey(said)) || (sheets.edited.has(sheet) && (said.date ?? '') >= today)),
    );
  }
  const covers = coverageOf(visits);
  const rowsOn = grouped(coming, ({ said }) => slotKey(said));
  const recurring = new Set([...pairs.values()].map(({ property }) => property?.id));
  /**
   * Beyond what the sheet covers, only a stray row looks like a mended date. Otherwise the week that
   * a sheet drops would be taken for the week that it adds.
   * @param {ScheduledStop} stop
   */
  function mayHaveMovedFar({ id, propertyId }) {
    const { said = {} } = memory.get(id) ?? {};
    const isStray = rowsOn.get(slotKey(said))?.length === 1 && !recurring.has(propertyId);
    return hasLostItsRow(id) && (covers(said) || isStray);
  }
  pairSimilar(draft, pairs, visits, [...stops.values()], mayHaveMovedFar);
  sheets = earlierSheets(coming, pairs, visits);

  const properties = propertiesWithIds(
    business,
    [...pairs].flatMap(([id, { property }]) =>
      property?.id === stops.get(id)?.propertyId ? [] : (stops.get(id)?.propertyId ?? []),
    ),
  );
  for (const [id, visit] of pairs) {
    const [stop, base] = [stops.get(id), memory.get(id)];
    const property = (stop && properties.get(stop.propertyId)) ?? visit.property;
    Object.assign(visit, { id, stop, base, property, corrects: property !== visit.property });
  }
  const withoutRow = [...stops.values()].filter((stop) => !pairs.has(stop.id));
  return { stops, withoutRow, hasLostItsRow, covers, ...sheets };
}
