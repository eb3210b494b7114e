/** The stop that a row most resembles, among those that no row accounts for. */
import { dayNumber } from '../../schedule/calendar.js';
import {
  detailsOf,
  entriesMovedFrom,
  entriesNear,
  isOnRoute,
  isScheduled,
  routeKey,
  sameRoute,
  servicesKey,
} from '../../schedule/entries.js';
import { nameIn, streetIn } from '../../schedule/spelling.js';
import { Pairing } from './Pairing.js';

/**
 * @import { Database } from '../../db/database.js'
 * @import { Entry, Route } from '../../schedule/entries.js'
 * @import { Line, NamedRoute } from './lines.js'
 * @typedef {(at: Route & { key: string }) => string} KeyOf
 */

/**
 * One way to resemble a stop: having its key.
 * @typedef {object} Likeness
 * @property {Entry[]} entries
 * @property {KeyOf} lineKey
 * @property {(entry: Entry) => string} [entryKey] The same as the line's, unless given.
 */

const NEAR_DAYS = 3;
const DAY_SHIFTS = [1, -1, 2, -2, 3, -3];

/** @type {(shift: number) => KeyOf} */
const placeAndDay = (shift) => (at) => `${at.key} ${dayNumber(at.date) + shift}`;

/**
 * The shift that explains the most rows comes first, since rain moves a whole day at once.
 * @param {Line[]} lines
 * @param {Entry[]} entries
 * @returns {Likeness[]}
 */
function onNearbyDays(lines, entries) {
  if (entries.length === 0) return [];
  const entryKey = placeAndDay(0);
  const visits = new Set(entries.map(entryKey));
  return DAY_SHIFTS.map((shift) => placeAndDay(-shift))
    .map((lineKey) => ({ lineKey, rows: lines.filter((line) => visits.has(lineKey(line))).length }))
    .filter(({ rows }) => rows > 0)
    .sort((a, b) => b.rows - a.rows)
    .map(({ lineKey }) => ({ entries, lineKey, entryKey }));
}

/**
 * @param {Database} db
 * @param {Line[]} lines Those without a stop.
 * @param {NamedRoute[]} routes
 * @param {Pairing} certain
 * @param {(line: Line, entry: Entry) => boolean} propose Whether to take this pair, or look on.
 */
export function findSimilar(db, lines, routes, certain, propose) {
  /** @param {Entry} entry */
  const isUnaccounted = (entry) => isOnRoute(entry) && !certain.taken.has(entry.id);
  const formerRoutes = entriesMovedFrom(db, lines);
  const beside = routes.flatMap(({ entries }) => entries.filter(isUnaccounted));
  // A large sheet that moves every stop must not hold each of them twice.
  const held = new Map(beside.map((entry) => [entry.id, entry]));
  /** @type {Map<string, Entry>} */
  const nearById = new Map();
  for (const entry of entriesNear(db, lines, NEAR_DAYS)) {
    const same = held.get(entry.id) ?? entry;
    if (isUnaccounted(same)) nearById.set(same.id, same);
  }
  const near = [...nearById.values()];

  /** @type {KeyOf} */
  const routeAndName = (at) => `${routeKey(at)} ${nameIn(at.key)}`;
  /** @type {Likeness[]} */
  const likeliestFirst = [
    // However far a stop has moved, a row for where it once was is likely to be that stop.
    {
      entries: [...formerRoutes.keys()].filter(isUnaccounted),
      lineKey: (line) => `${line.key} ${routeKey(line)}`,
      entryKey: (entry) => `${entry.key} ${routeKey(formerRoutes.get(entry) ?? entry)}`,
    },
    { entries: near, lineKey: placeAndDay(0) },
    { entries: beside, lineKey: (at) => `${routeKey(at)} ${streetIn(at.key)}` },
    { entries: beside, lineKey: (at) => `${routeAndName(at)} ${parseInt(streetIn(at.key), 10)}` },
    ...onNearbyDays(lines, near.filter(isScheduled)),
    // Last, since one customer may well have several places.
    { entries: beside, lineKey: routeAndName },
  ];

  /**
   * A stop at the very place on the very route was already found to be another visit.
   * @type {(line: Line, entry: Entry) => boolean}
   */
  const fits = (line, entry) =>
    !(sameRoute(line, entry) && line.key === entry.key) && propose(line, entry);
  const similar = new Pairing();
  for (const { entries, lineKey, entryKey = lineKey } of likeliestFirst) {
    similar.join(
      lines,
      entries,
      (line) => `${lineKey(line)} ${servicesKey(line.row)}`,
      (entry) => `${entryKey(entry)} ${servicesKey(detailsOf(entry))}`,
      fits,
    );
  }
  for (const { entries, lineKey, entryKey = lineKey } of likeliestFirst) {
    similar.join(lines, entries, lineKey, entryKey, fits);
  }
  return similar.pairs;
}
