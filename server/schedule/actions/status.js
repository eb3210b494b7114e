/** The office marks a stop complete for its crew, or reopens it. Both are recorded as work. */
import { recordForOffice } from '../../work/operations.js';
import { Refusal } from '../../Refusal.js';
import { changeSchedule, editOf } from '../edits.js';
import { chosenEntries } from '../entries.js';
import { slotInWords } from '../wording.js';
import { namesFor } from './outcome.js';

/** @import { Office, Result } from './outcome.js' */

/**
 * @param {Office} office
 * @param {string} stopId
 * @returns {Result}
 */
export function completeStop({ business, today, admin }, stopId) {
  const [entry] = chosenEntries(business.db, [stopId]);
  const stop = namesFor(business, [entry]).stop(entry);
  if (entry.status === 'completed') {
    return { unchanged: [{ ...stop, reason: 'It is already completed.' }] };
  }
  if (entry.date > today) {
    throw new Refusal(
      'invalid',
      'This stop is on a later day. If it is done, move it to today first.',
    );
  }
  recordForOffice(business, admin, { type: 'complete', stopId });
  const what = `${stop.customerName} complete for ${slotInWords(stop)}`;
  return { did: ['mark', 'Marked', what], stops: [stop] };
}

/**
 * @param {Office} office
 * @param {string} stopId
 * @returns {Result}
 */
export function reopenStop({ business, today, admin }, stopId) {
  const [entry] = chosenEntries(business.db, [stopId]);
  const names = namesFor(business, [entry]);
  const stop = names.stop(entry);
  if (entry.status === 'scheduled') {
    return { unchanged: [{ ...stop, reason: 'It is not completed or skipped.' }] };
  }
  // Only its completion kept a cancelled stop on the route, and reopening must not hide it.
  if (entry.cancelled) {
    changeSchedule(business, { stops: [editOf(entry, 'edit', { cancelled: 0 })] });
  }
  recordForOffice(business, admin, { type: 'reopen', stopId });

  // A stop that was completed on an earlier placement goes back to its latest.
  const to = names.slot(chosenEntries(business.db, [stopId])[0]);
  const passed = 'Its day has passed, so it waits under Not done to be moved or marked complete.';
  return {
    did: ['reopen', 'Reopened', `${stop.customerName} for ${slotInWords(to)}`],
    stops: [{ ...stop, to }],
    warnings: to.date < today ? [passed] : [],
  };
}
