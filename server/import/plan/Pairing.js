import { grouped } from '../../db/bulk.js';
import { detailsOf, isScheduled, servicesKey } from '../../schedule/entries.js';

/**
 * @import { Entry } from '../../schedule/entries.js'
 * @import { Line } from './lines.js'
 * @typedef {{ windowStart: string | null, services: string[], addressLine?: string }} Task
 */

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

/** Pairs rows with stops, each at most once. */
export class Pairing {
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
