/** Lines about a stop, with their times in the business's time zone. */
import { english } from '../../server/forms/english.js';
import { labelOf } from '../../server/forms/fields.js';
import { decidingChange } from '../../src/utils/rules/stops.js';
import { authorOf } from '../../src/utils/words/stops.js';
import { timeOn } from '../dates.js';

/**
 * @import { StatusChange, Stop } from '../../src/utils/rules/snapshot.js'
 * @import { OfficeStop } from '../../server/forms/schedule.js'
 */

/** @param {Stop} stop */
export const isOffRoute = ({ cancelled, status }) => cancelled && status !== 'completed';

/**
 * @param {{ at: string, authorName: string | null }} work
 * @param {{ date: string }} stop
 */
export const whoAndWhen = (work, { date }) =>
  `${authorOf(english, work)}, ${timeOn(date, work.at)}`;

/**
 * @param {StatusChange} change
 * @param {Stop} stop
 */
export const changeLine = (change, { date }) =>
  english(`change.${change.status}`, {
    time: timeOn(date, change.at),
    author: authorOf(english, change),
  });

/**
 * What to say under the status. The time of the office's click says nothing about the work.
 * @param {Stop} stop
 */
export function statusLine(stop) {
  const change = decidingChange(stop);
  if (!change) return null;
  if (change.status === 'scheduled') return changeLine(change, stop);
  const author = authorOf(english, change);
  return change.byOffice
    ? `Entered in the office by ${author}`
    : `${timeOn(stop.date, change.at)} by ${author}`;
}

/**
 * Where a visit differs from its plan and its customer, such as "day or crew, price".
 * @param {OfficeStop} stop
 */
export const ownChanges = ({ planId, moved, thisVisitOnly }) =>
  [
    ...(planId && moved ? ['day or crew'] : []),
    ...thisVisitOnly.map((name) => labelOf(name).toLowerCase()),
  ].join(', ');
