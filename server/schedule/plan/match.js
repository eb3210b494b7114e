/** Finds the stop that each row already is. Where that is not certain, it is a question. */
import { grouped } from '../bulk.js';
import { dayNumber } from '../calendar.js';
import {
  detailsOf,
  entriesByIds,
  entriesMovedBefore,
  entriesNear,
  isOnRoute,
  routeKey,
  sameRoute,
  servicesKey,
} from '../entries.js';
import { nameIn, streetIn } from '../spelling.js';
import { settledBefore } from './lines.js';

/**
 * @import { Answers } from '../../../src/utils/rules/schedule.js'
 * @import { Database } from '../../data/database.js'
 * @import { Entry, Route } from '../entries.js'
 * @import { Line, NamedRoute } from './lines.js'
 * @typedef {{ id: string, entry: Entry, line?: Line, answer: Answer | null }} Doubt
 * @typedef {NonNullable<Answers['each']>[string]} Answer
 * @typedef {{ windowStart: string | null, services: string[], addressLine?: string }} Task
 * @typedef {(at: Route & { key: string }) => string} KeyOf
 */

const NEAR_DAYS = 3;
const DAY_SHIFTS = [1, -1, 2, -2, 3, -3];

/**
 * Another hour and other services make another visit, even to one place on one day.
 * @param {Task} one
 * @param {Task} other
 */
function couldBeOneVisit(one, other) {
  if (!one.windowStart || !other.windowStart || one.windowStart === other.windowStart) return true;
  const [some, others] = [one, other].map((task) => servicesKey(task).split(';'));
  return !some[0] || !others[0] || some.some((service) => others.includes(service));
}

/** @param {Task} task */
const wholeTask = (task) => `${task.windowStart} ${servicesKey(task)}`;

/** @param {Entry} entry */
const isScheduled = ({ status }) => status === 'scheduled';

/** Pairs rows with stops, each at most once. */
class Pairing {
  /** @type {Map<Line, Entry>} */
  pairs = new Map();
  /** @type {Set<string>} */
  taken = new Set();

  /**
   * @param {Line} line
   * @param {Entry} entry
   */
  add(line, entry) {
    this.pairs.set(line, entry);
    this.taken.add(entry.id);
  }

  /** @param {Line[]} lines */
  loose = (lines) => lines.filter((line) => !this.pairs.has(line));

  /** @param {Entry[]} entries */
  free = (entries) => entries.filter(({ id }) => !this.taken.has(id));

  /**
   * Pairs those with equal keys, in order.
   * @param {Line[]} lines
   * @param {Entry[]} entries
   * @param {(line: Line) => string} lineKey
   * @param {(entry: Entry) => string} entryKey
   * @param {(line: Line, entry: Entry) => boolean} [fits]
   */
  join(lines, entries, lineKey, entryKey, fits = () => true) {
    const loose = this.loose(lines);
    if (loose.length === 0 || entries.length === 0) return;
    const groups = grouped(this.free(entries), entryKey);
    for (const line of loose) {
      const group = groups.get(lineKey(line)) ?? [];
      const at = group.findIndex((entry) => !this.taken.has(entry.id) && fits(line, entry));
      if (at >= 0) this.add(line, group.splice(at, 1)[0]);
    }
  }

  /**
   * Pairs those with equal keys, the ones for the same services first.
   * @param {Line[]} lines
   * @param {Entry[]} entries
   * @param {(line: Line) => string} lineKey
   * @param {(entry: Entry) => string} entryKey
   * @param {(line: Line, entry: Entry) => boolean} [fits]
   */
  joinAlike(lines, entries, lineKey, entryKey, fits) {
    this.join(
      lines,
      entries,
      (line) => `${lineKey(line)} ${servicesKey(line.row)}`,
      (entry) => `${entryKey(entry)} ${servicesKey(detailsOf(entry))}`,
      fits,
    );
    this.join(lines, entries, lineKey, entryKey, fits);
  }

  /**
   * Tells one route's visits to a place apart. A row that is not exactly a finished visit goes to
   * one that is still to do, if there is any.
   * @param {Line[]} lines
   * @param {Entry[]} entries
   */
  joinVisits(lines, entries) {
    if (entries.length === 0 || this.loose(lines).length === 0) return;
    const tasks = new Map(entries.map((entry) => [entry, detailsOf(entry)]));
    /** @param {Entry} entry */
    const taskOf = (entry) => /** @type {Task} */ (tasks.get(entry));
    const finished = entries.filter((entry) => !isScheduled(entry));
    const scheduledFirst = [...entries.filter(isScheduled), ...finished];
    /** @type {[Entry[], (task: Task) => unknown][]} */
    const passes = [
      [
        entries.filter((entry) => taskOf(entry).addressLine),
        (task) => task.addressLine + wholeTask(task),
      ],
      [entries, wholeTask],
      [scheduledFirst, servicesKey],
      [scheduledFirst, (task) => task.windowStart],
      [scheduledFirst, () => ''],
    ];
    for (const [pool, part] of passes) {
      this.join(
        lines,
        pool,
        ({ key, row }) => `${key} ${part(row)}`,
        (entry) => `${entry.key} ${part(taskOf(entry))}`,
        ({ row }, entry) => couldBeOneVisit(row, taskOf(entry)),
      );
    }
  }
}

/**
 * Pairs by Stop ID, and then as the last load of the same rows did, so that loading a sheet twice
 * asks nothing.
 * @param {Database} db
 * @param {NamedRoute[]} routes
 * @param {Pairing} pairing
 * @param {string} today
 */
function pairByIds(db, routes, pairing, today) {
  const known = new Map(routes.flatMap(({ entries }) => entries.map((entry) => [entry.id, entry])));
  const elsewhere = routes
    .flatMap((route) => [
      ...route.lines.flatMap(({ row }) => row.stopId ?? []),
      ...(settledBefore(route)?.stopIds ?? []),
    ])
    .filter((id) => !known.has(id));
  for (const entry of entriesByIds(db, new Set(elsewhere))) known.set(entry.id, entry);

  for (const line of routes.flatMap(({ lines }) => lines)) {
    const entry = known.get(line.row.stopId ?? '');
    if (entry) pairing.add(line, entry);
  }
  for (const route of routes) {
    for (const [n, id] of settledBefore(route)?.stopIds.entries() ?? []) {
      const [line, entry] = [route.lines[n], known.get(id)];
      if (!entry || !isOnRoute(entry) || pairing.pairs.has(line) || pairing.taken.has(id)) continue;
      // One that has since gone to another route is asked about, if the row could bring it back.
      const cannotMove = entry.status === 'completed' || line.date < today;
      if (sameRoute(line, entry) ? entry.key === line.key : cannotMove) pairing.add(line, entry);
    }
  }
}

/**
 * Pairs each row with an unfinished visit to its place on a nearby day. The shift that explains
 * the most rows comes first, since rain moves a whole day at once.
 * @param {Line[]} lines
 * @param {Entry[]} entries
 * @param {Pairing} pairing
 */
function pairAcrossDays(lines, entries, pairing) {
  /** @type {(shift: number) => KeyOf} */
  const shifted = (shift) => (at) => `${at.key} ${dayNumber(at.date) + shift}`;
  const visits = new Set(entries.map(shifted(0)));
  if (visits.size === 0) return;
  const shifts = DAY_SHIFTS.map((shift) => ({
    lineKey: shifted(-shift),
    rows: lines.filter((line) => visits.has(shifted(-shift)(line))).length,
  }));
  for (const { lineKey, rows } of shifts.sort((a, b) => b.rows - a.rows)) {
    if (rows > 0) pairing.joinAlike(lines, entries, lineKey, shifted(0));
  }
}

/**
 * The stop that each of these rows most resembles, among those that no row accounts for.
 * @param {Database} db
 * @param {Line[]} lines
 * @param {NamedRoute[]} routes
 * @param {Pairing} certain
 */
function findSimilar(db, lines, routes, certain) {
  /** @param {Iterable<Entry>} entries */
  function unaccounted(entries) {
    /** @type {Map<string, Entry>} */
    const found = new Map();
    for (const entry of entries) {
      if (isOnRoute(entry) && !certain.taken.has(entry.id)) found.set(entry.id, entry);
    }
    return [...found.values()];
  }
  const similar = new Pairing();

  // However far a stop has moved, a row for where it was is likely to be that stop.
  const formerRoutes = entriesMovedBefore(db, new Set(lines.map(({ key }) => key)));
  similar.joinAlike(
    lines,
    certain.free([...formerRoutes.keys()]).filter(isOnRoute),
    (line) => `${line.key} ${routeKey(line)}`,
    (entry) => `${entry.key} ${routeKey(formerRoutes.get(entry) ?? entry)}`,
    (line, entry) => !sameRoute(line, entry),
  );

  const visits = new Map(lines.map((line) => [line.key + line.date, line])).values();
  const near = unaccounted(entriesNear(db, visits, NEAR_DAYS));
  const beside = unaccounted(routes.flatMap(({ entries }) => entries));
  /** @type {KeyOf} */
  const byName = (at) => `${routeKey(at)} ${nameIn(at.key)}`;
  /** @param {KeyOf} keyOf */
  const joinBeside = (keyOf) =>
    similar.joinAlike(lines, beside, keyOf, keyOf, (line, entry) => line.key !== entry.key);
  /** @type {KeyOf} */
  const byDay = ({ key, date }) => `${key} ${date}`;

  similar.joinAlike(lines, near, byDay, byDay, (line, entry) => line.crewId !== entry.crewId);
  joinBeside((at) => `${routeKey(at)} ${streetIn(at.key)}`);
  joinBeside((at) => `${byName(at)} ${parseInt(streetIn(at.key), 10)}`);
  pairAcrossDays(similar.loose(lines), similar.free(near).filter(isScheduled), similar);
  // Last, since one customer may well have several places.
  joinBeside(byName);
  return similar.pairs;
}

/**
 * @param {Answers} answers
 * @param {string} id
 * @param {Answer[]} choices
 * @param {Answer} [forAll]
 */
const answerTo = ({ each }, id, choices, forAll) =>
  choices.find((choice) => choice === each?.[id]) ?? forAll ?? null;

/**
 * Gives each line its stop, if it has one, and returns the questions that this took.
 * @param {Database} db
 * @param {NamedRoute[]} routes
 * @param {{ answers: Answers, today: string }} options
 * @returns {Doubt[]}
 */
export function matchLines(db, routes, { answers, today }) {
  const pairing = new Pairing();
  pairByIds(db, routes, pairing, today);
  for (const { lines, entries } of routes) pairing.joinVisits(lines, entries.filter(isOnRoute));

  /** @type {Doubt[]} */
  const doubts = [];
  const loose = routes.flatMap(({ lines }) => pairing.loose(lines));
  for (const [line, entry] of findSimilar(db, loose, routes, pairing)) {
    const id = `similar:${line.row.row}:${entry.id}`;
    const answer = answerTo(answers, id, ['same', 'new'], answers.similar);
    doubts.push({ id, entry, line, answer });
    line.undecided = answer === null;
    if (answer !== 'new') pairing.add(line, entry);
  }
  doubts.sort((a, b) => (a.line?.row.row ?? 0) - (b.line?.row.row ?? 0));

  for (const route of routes) {
    const { lines, entries } = route;
    // A cancelled stop comes back with its notes and photos.
    pairing.joinVisits(
      lines,
      entries.filter((entry) => !isOnRoute(entry)),
    );
    for (const line of lines) line.entry = pairing.pairs.get(line);

    const keptBefore = new Set(settledBefore(route)?.keptIds);
    for (const entry of pairing.free(entries).filter(isOnRoute).filter(isScheduled)) {
      const id = `leftOut:${entry.id}`;
      const forAll = answers.leftOut ?? (keptBefore.has(entry.id) ? 'keep' : undefined);
      doubts.push({ id, entry, answer: answerTo(answers, id, ['keep', 'cancel'], forAll) });
    }
  }
  return doubts;
}
