/** Moving stops, cancelling them, and bringing them back. */
import { dayInWords, requireComingDay } from '../calendar.js';
import { moveStops } from '../changes.js';
import { save } from '../edits.js';
import { fitMovedStops } from '../slots.js';
import { sameRoute } from '../stopRecords.js';
import { chosenStops } from '../stops.js';
import { nameOrCount, namesIn, slotInWords } from '../wording.js';
import { crewById, visitWarnings, sortOut } from './choices.js';

/**
 * @import { ScheduledStop } from '../../forms/schedule.js'
 * @import { Office } from '../edits.js'
 * @import { Result } from '../perform.js'
 * @import { Route } from '../stopRecords.js'
 */

/** @param {ScheduledStop} stop */
function whyItIsSettled({ status, removed }) {
  if (status === 'completed') return 'It is completed.';
  return (
    removed && 'It is no longer on the schedule: its plan has changed, or adding it was undone.'
  );
}

/**
 * @param {Office} office
 * @param {ScheduledStop[]} chosen
 * @param {(stop: ScheduledStop) => Route} destinationOf
 * @param {(what: string) => Result['did']} describe
 * @returns {Result}
 */
export function moveEach(office, chosen, destinationOf, describe) {
  const { business, today } = office;
  const { taken, unchanged } = sortOut(business, chosen, (stop) => {
    const isWaiting = stop.status === 'scheduled' && !stop.cancelled;
    if (!whyItIsSettled(stop)) requireComingDay(destinationOf(stop).date, today);
    return (
      whyItIsSettled(stop) ||
      (isWaiting && sameRoute(stop, destinationOf(stop)) && 'It is already there.')
    );
  });
  if (taken.length === 0) return { unchanged };

  const moves = taken.map((stop) => ({
    id: stop.id,
    propertyId: stop.propertyId,
    ...destinationOf(stop),
  }));
  moveStops(office, moves);
  const names = namesIn(business);
  return {
    did: describe(nameOrCount(taken)),
    stops: taken.map((stop, n) => ({
      ...names.stop(stop),
      phone: stop.phone,
      to: names.slot(moves[n]),
    })),
    unchanged,
    warnings: visitWarnings(business, moves),
  };
}

/**
 * @param {Office} office
 * @param {{ stopIds: string[], date?: string, crewId?: string, bestSlot?: boolean }} form
 */
export function moveChosen(office, { stopIds, date, crewId, bestSlot }) {
  if (date) requireComingDay(date, office.today);
  const crew = crewId && crewById(office.business, crewId).name;
  const where = crew && date ? slotInWords({ crew, date }) : date ? dayInWords(date) : crew;
  const chosen = chosenStops(office.business, stopIds);
  const moved = moveEach(
    office,
    chosen,
    (stop) => ({ crewId: crewId ?? stop.crewId, date: date ?? stop.date }),
    (what) => ['move', 'Moved', `${what} to ${where}`],
  );
  if (bestSlot) fitMovedStops(office, chosen);
  return moved;
}

/**
 * @param {boolean} cancelled
 * @param {[string, string]} verbs
 * @param {string} already
 * @returns {(office: Office, form: { stopIds: string[] }) => Result}
 */
const settingCancelled =
  (cancelled, verbs, already) =>
  (office, { stopIds }) => {
    const { business } = office;
    const { taken, unchanged } = sortOut(
      business,
      chosenStops(business, stopIds),
      (stop) => whyItIsSettled(stop) || (stop.cancelled === cancelled && already),
    );
    if (taken.length === 0) return { unchanged };
    save(
      office,
      'stop',
      taken.map(({ id }) => ({ id, cancelled })),
    );
    const dates = new Set(taken.map(({ date }) => date));
    const when = dates.size === 1 ? ` on ${dayInWords(taken[0].date)}` : '';
    return {
      did: [...verbs, nameOrCount(taken) + when],
      stops: taken.map(namesIn(business).stop),
      unchanged,
      warnings: cancelled ? [] : visitWarnings(business, taken),
    };
  };

export const cancelStops = settingCancelled(
  true,
  ['cancel', 'Cancelled'],
  'It is already cancelled.',
);
export const bringBackStops = settingCancelled(
  false,
  ['bring back', 'Brought back'],
  'It is not cancelled.',
);
