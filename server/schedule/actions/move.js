/** Moving and cancelling stops, and taking either back. */
import { refusePastDay, dayInWords } from '../calendar.js';
import { changeSchedule, editOf } from '../edits.js';
import { chosenEntries, sameRoute } from '../entries.js';
import { nameOrCount, slotInWords } from '../wording.js';
import { doubleVisitWarnings } from './doubles.js';
import { crewById, namesFor, sortOut } from './outcome.js';

/**
 * @import { Undo } from '../../forms/schedule.js'
 * @import { Business } from '../../db/business.js'
 * @import { Entry, Route } from '../entries.js'
 * @import { Office, Result } from './outcome.js'
 */

const COMPLETED = 'It is completed.';

/** @param {Entry} entry */
const positionOf = ({ placement, cancelled }) => ({ placement, cancelled: cancelled === 1 });

/**
 * @param {Business} business
 * @param {Entry[]} entries As they were before the change.
 * @returns {Undo}
 */
function undoFor({ db }, entries) {
  const before = new Map(entries.map((entry) => [entry.id, entry]));
  const steps = chosenEntries(db, [...before.keys()]).map((now) => {
    const was = before.get(now.id) ?? now;
    return { id: now.id, sequence: was.sequence, before: positionOf(was), after: positionOf(now) };
  });
  return { steps };
}

/**
 * Puts each stop at the end of its new route. A skipped or cancelled one is scheduled again.
 * @param {Office} office
 * @param {Entry[]} entries
 * @param {(entry: Entry) => Route} destinationOf
 * @param {(what: string) => Result['did']} describe
 * @returns {Result}
 */
export function moveEach({ business, today }, entries, destinationOf, describe) {
  const names = namesFor(business, entries);
  const { taken, unchanged } = sortOut(entries, names, (entry) => {
    if (entry.status === 'completed') return COMPLETED;
    refusePastDay(destinationOf(entry).date, today);
    const isWaiting = entry.status === 'scheduled' && !entry.cancelled;
    return isWaiting && sameRoute(entry, destinationOf(entry)) && 'It is already there.';
  });
  if (taken.length === 0) return { unchanged };

  changeSchedule(business, {
    stops: taken.map((entry) =>
      editOf(entry, 'move', { ...destinationOf(entry), cancelled: 0, sequence: null }),
    ),
  });
  const stops = taken.map((entry) => ({
    ...names.stop(entry),
    to: names.slot(destinationOf(entry)),
  }));
  return {
    did: describe(nameOrCount(stops)),
    stops,
    unchanged,
    warnings: doubleVisitWarnings(business, stops),
    undo: undoFor(business, taken),
  };
}

/**
 * @param {Office} office
 * @param {{ stopIds: string[], date?: string, crewId?: string }} form
 */
export function moveStops(office, { stopIds, date, crewId }) {
  if (date) refusePastDay(date, office.today);
  const crew = crewId && crewById(office.business, crewId).name;
  const where = crew && date ? slotInWords({ crew, date }) : date ? dayInWords(date) : crew;
  return moveEach(
    office,
    chosenEntries(office.business.db, stopIds),
    (entry) => ({ crewId: crewId ?? entry.crewId, date: date ?? entry.date }),
    (what) => ['move', 'Moved', `${what} to ${where}`],
  );
}

/**
 * @param {Office} office
 * @param {{ stopIds: string[] }} form
 * @returns {Result}
 */
export function cancelStops({ business }, { stopIds }) {
  const entries = chosenEntries(business.db, stopIds);
  const names = namesFor(business, entries);
  const { taken, unchanged } = sortOut(entries, names, ({ status, cancelled }) =>
    status === 'completed' ? COMPLETED : cancelled === 1 && 'It is already cancelled.',
  );
  if (taken.length === 0) return { unchanged };

  changeSchedule(business, {
    stops: taken.map((entry) => editOf(entry, 'edit', { cancelled: 1 })),
  });
  const stops = taken.map(names.stop);
  const undo = undoFor(business, taken);
  return { did: ['cancel', 'Cancelled', nameOrCount(stops)], stops, unchanged, undo };
}

/**
 * Puts stops back as they were, but for any that a crew or the office has since dealt with.
 * @param {Office} office
 * @param {Undo} undo
 * @returns {Result}
 */
export function undoChange({ business }, { steps }) {
  const { db } = business;
  const stepsById = new Map(steps.map((step) => [step.id, step]));
  /** @param {Entry} entry */
  const stepOf = ({ id }) => /** @type {Undo['steps'][number]} */ (stepsById.get(id));
  /**
   * @param {Entry} entry
   * @returns {Route}
   */
  const formerRoute = (entry) =>
    db.all(
      'SELECT crew_id AS crewId, date FROM placements WHERE stop_id = ? AND number = ?',
      ...[entry.id, stepOf(entry).before.placement],
    )[0];

  const entries = chosenEntries(db, [...stepsById.keys()]);
  const names = namesFor(business, entries);
  const { taken, unchanged } = sortOut(entries, names, (entry) => {
    const { before, after } = stepOf(entry);
    if (entry.status === 'completed') return 'It has been completed since.';
    const { placement, cancelled } = positionOf(entry);
    if (placement !== after.placement || cancelled !== after.cancelled || !formerRoute(entry)) {
      return 'It has been moved, cancelled or put back since.';
    }
    const wasMoved = before.placement !== after.placement;
    return wasMoved && entry.status === 'skipped' && 'It has been skipped since.';
  });
  if (taken.length === 0) return { unchanged };

  changeSchedule(business, {
    stops: taken.map((entry) => {
      const { sequence, before } = stepOf(entry);
      const position = { sequence, placement: before.placement, ...formerRoute(entry) };
      return editOf(entry, 'restore', { ...position, cancelled: before.cancelled ? 1 : 0 });
    }),
  });
  const stops = taken.map((entry) => ({
    ...names.stop(entry),
    to: names.slot(formerRoute(entry)),
  }));
  return { did: ['put back', 'Put back', nameOrCount(stops)], stops, unchanged };
}
