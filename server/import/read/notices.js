/** What the owner should check in a sheet that can be read, but may mean something else. */
import { isKnownStatus } from './rowStatus.js';
import { columnLabel, count, quoted } from './wording.js';

/**
 * @import { Sheet } from './openSheet.js'
 * @import { SheetStop } from './readSheet.js'
 */

const EXAMPLES = 3;
const SHORTEST_LIKELY_VISIT_MINUTES = 5;

/** @param {string[]} items */
const some = (items) =>
  items.slice(0, EXAMPLES).join(', ') +
  (items.length > EXAMPLES ? ` and ${count(items.length - EXAMPLES)} more` : '');

/**
 * @param {Sheet} sheet
 * @param {SheetStop[]} stops
 * @returns {string[]}
 */
export function noticesFor({ mapping, rows, tab = '', otherTabs, hiddenRows }, stops) {
  const notices = [];
  const stopRows = new Set(stops.map(({ row }) => row));
  const loaded = rows.filter(({ number }) => stopRows.has(number));

  if (otherTabs.length > 0) {
    notices.push(
      `Only the tab ${quoted(tab)} is read, and not ${some(otherTabs.map(quoted))}. ` +
        'To load another, move it to the front.',
    );
  }

  const hidden = loaded.filter(({ number }) => hiddenRows?.has(number));
  if (hidden.length > 0) {
    const numbers = some(hidden.map(({ number }) => String(number)));
    notices.push(`Hidden or filtered rows count as stops too: ${numbers}.`);
  }

  for (const column of mapping.columns) {
    const isStatus = mapping.byField.status.includes(column);
    const doubtful = loaded
      .map(({ cells }) => cells[column.index] ?? '')
      .filter((text) => (isStatus ? text && !isKnownStatus(text) : /^cancell?ed$/i.test(text)));
    if (doubtful.length > 0) {
      notices.push(
        `Rows with ${some([...new Set(doubtful)].map(quoted))} in ${columnLabel(column)} count ` +
          `as stops. To leave them out, ${isStatus ? 'write Cancelled there' : 'choose that column for Status'}.`,
      );
    }
  }

  const [minutesColumn] = mapping.byField.minutes;
  const estimates = stops.flatMap(({ estMinutes }) => estMinutes || []);
  const allShort = estimates.every((minutes) => minutes < SHORTEST_LIKELY_VISIT_MINUTES);
  if (minutesColumn && estimates.length > 0 && allShort) {
    notices.push(
      `Every visit is under ${SHORTEST_LIKELY_VISIT_MINUTES} minutes. If ` +
        `${columnLabel(minutesColumn)} holds hours, choose it for Estimated hours.`,
    );
  }
  return notices;
}
