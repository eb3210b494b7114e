/** The office's actions that touch a stop's work. */
import { readEach } from '../db/bulk.js';
import { Refusal } from '../Refusal.js';
import { visitWarnings } from '../schedule/actions/choices.js';
import { addStop } from '../schedule/actions/stops.js';
import { undoChange } from '../schedule/actions/undo.js';
import { refuseFarDay } from '../schedule/calendar.js';
import { moveStops } from '../schedule/changes.js';
import { save } from '../schedule/edits.js';
import { chosenStops } from '../schedule/stops.js';
import { namesIn, slotInWords } from '../schedule/wording.js';
import { removeUndoneExtras } from './extras.js';
import { recordForOffice } from './operations.js';
import { settle } from './stops.js';

/**
 * @import { Office } from '../schedule/edits.js'
 * @import { Result } from '../schedule/perform.js'
 */

/** @type {(office: Office, form: { date?: string }, stopId: string) => Result} */
export function completeStop(office, form, stopId) {
  const { business, today } = office;
  const [found] = chosenStops(business, [stopId]);
  const { date = found.date } = form;
  const stop = namesIn(business).stop(found);
  if (found.status === 'completed') {
    return { unchanged: [{ ...stop, reason: 'It is already completed.' }] };
  }
  if (date > today) {
    throw new Refusal('invalid', 'This stop is on a later day. If it is done, say on which day.');
  }
  if (date !== found.date) {
    refuseFarDay(date, today);
    moveStops(office, [{ id: stopId, crewId: found.crewId, date }]);
  }
  recordForOffice(business, { id: office.authorId ?? '' }, { type: 'complete', stopId });
  const what = `${stop.customerName} complete for ${slotInWords({ ...stop, date })}`;
  return { did: ['mark', 'Marked', what], isWork: true, stops: [stop] };
}

/** @type {(office: Office, form: unknown, stopId: string) => Result} */
export function reopenStop(office, _form, stopId) {
  const { business, today } = office;
  const names = namesIn(business);
  const [found] = chosenStops(business, [stopId]);
  const stop = names.stop(found);
  if (found.status === 'scheduled')
    return { unchanged: [{ ...stop, reason: 'It is not completed or skipped.' }] };
  // Only its completion kept a cancelled stop on the route, and reopening must not hide it.
  save(office, 'stop', [{ id: stopId, cancelled: false, removed: false }]);
  recordForOffice(business, { id: office.authorId ?? '' }, { type: 'reopen', stopId });

  // A stop that was completed on an earlier placement goes back to its latest.
  const [reopened] = chosenStops(business, [stopId]);
  const to = names.slot(reopened);
  const passed = 'Its day has passed, so it waits under Not done to be moved or marked complete.';
  return {
    did: ['reopen', 'Reopened', `${stop.customerName} for ${slotInWords(to)}`],
    isWork: true,
    stops: [{ ...stop, to }],
    warnings: to.date < today ? [passed] : visitWarnings(business, [reopened]),
  };
}

/** @type {(...asked: Parameters<typeof addStop>) => Result} */
export function addOrRecordStop(office, form) {
  const added = addStop(office, form);
  if (!form.done) return added;
  const [stop] = added.stops;
  completeStop(office, {}, stop.id);
  return {
    ...added,
    isWork: true,
    did: ['record', 'Recorded', `a visit to ${stop.customerName} by ${slotInWords(stop)}`],
  };
}

/**
 * Undoes a change, and brings the work into line. A skip counts again once its stop is back on the
 * crew and day where it was made.
 * @type {(...asked: Parameters<typeof undoChange>) => Result}
 */
export function undoWithWork(office, form) {
  const { placedIds = [], ...result } = undoChange(office, form);
  const sql = `SELECT DISTINCT json_quote(stop_id) AS json FROM operations
    WHERE type = 'skip' AND stop_id IN (SELECT value FROM json_each(?))`;
  for (const id of readEach(office.business.db, sql, placedIds)) settle(office.business, id);
  removeUndoneExtras(
    office,
    (result.stops ?? []).map(({ id }) => id),
  );
  return result;
}
