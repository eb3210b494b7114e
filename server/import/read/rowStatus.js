/** Whether a row is work to do, by its Status and Leave out columns. */
import { meansNoValue } from './cells/text.js';
import { excerpt, quoted } from './wording.js';

const TO_DO =
  /^(scheduled|pending|upcoming|open|new|activ[eoa]|current|confirmed|assigned|dispatched|planned|booked|today|late|overdue|in progress|on my way|not started|not done|incomplete|to ?do|y|yes|s[ií]|true|1)$/i;
const FINISHED = /^(pro |job |visit |date )?(complete|done\??$|finished|skip|closed$)/i;
const CALLED_OFF =
  /cancel|^(deleted|void|archived|inactiv[eoa]|former|(on )?hold$|paused|suspended|declined|unscheduled|needs scheduling|do not)/i;
const NO = /^(n|no|false|0|unchecked)$/i;

/** @param {string} text */
export const isKnownStatus = (text) =>
  meansNoValue(text) || [TO_DO, FINISHED, CALLED_OFF, NO].some((words) => words.test(text));

/**
 * @param {import('./RowCells.js').RowCells} cells
 * @returns {Pick<import('./readSheet.js').LeftOutRow, 'status' | 'reason'> | null}
 */
export function whyLeftOut(cells) {
  // A finished stop of our own download is still that stop, and the sheet may correct its name.
  const isOurs = cells.filled('stopId').length > 0;
  const status = cells
    .filled('status')
    .find(({ text }) => CALLED_OFF.test(text) || NO.test(text) || (!isOurs && FINISHED.test(text)));
  const mark = status ?? cells.filled('leaveOut').find(({ text }) => !NO.test(text));
  if (!mark) return null;
  return {
    status: FINISHED.test(status ? status.text : mark.column.name) ? 'finished' : 'calledOff',
    reason: `${excerpt(mark.column.label)} is ${quoted(mark.text)}`,
  };
}
