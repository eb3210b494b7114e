/** Whether a row is a visit to make, by its Status and Leave out columns. */
import { meansNoValue } from './cells/text.js';
import { excerpt, quoted } from './wording.js';

const TO_DO =
  /^(scheduled|pending|upcoming|open|new|active|confirmed|assigned|dispatched|planned|booked|today|late|overdue|in progress|on my way|not started|not done|incomplete|to ?do|y|yes|true|1)$/i;
const FINISHED = /^(pro |job |visit )?(complete|done$|finished|skip|closed$)/i;
const CALLED_OFF =
  /cancel|^(deleted|void|archived|inactive|(on )?hold$|paused|suspended|declined|unscheduled|needs scheduling|do not)/i;
const NO = /^(n|no|false|0|unchecked)$/i;

/** @param {string} text */
export const isKnownStatus = (text) =>
  meansNoValue(text) || [TO_DO, FINISHED, CALLED_OFF, NO].some((words) => words.test(text));

/**
 * @param {import('./RowFields.js').RowFields} fields
 * @returns {string | null}
 */
export function reasonToLeaveOut(fields) {
  // A finished stop of our own download is still that stop, and the sheet may correct its name.
  const isOurs = fields.filled('stopId').length > 0;
  const mark =
    fields
      .filled('status')
      .find(
        ({ text }) => CALLED_OFF.test(text) || NO.test(text) || (!isOurs && FINISHED.test(text)),
      ) ?? fields.filled('leaveOut').find(({ text }) => !meansNoValue(text) && !NO.test(text));
  return mark ? `${excerpt(mark.column.label)} is ${quoted(mark.text)}` : null;
}
