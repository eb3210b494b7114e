import { setImmediate as letOthersRun } from 'node:timers/promises';
import { openBusiness } from '../db/business.js';
import { datesBetween } from '../schedule/calendar.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Range } from '../forms/reports.js'
 */

/**
 * The business as it is at this moment, on a connection of its own. A stop that is moved during a
 * long report is then neither doubled nor missed. Close it when the report ends.
 * @param {Business} business
 */
export function snapshotOf({ dir, clock }) {
  const snapshot = openBusiness(dir, clock);
  snapshot.db.exec('BEGIN');
  return {
    ...snapshot,
    close() {
      snapshot.db.exec('ROLLBACK');
      snapshot.db.close();
    },
  };
}

/**
 * The dates of a range, with a turn for the crews' requests between each two.
 * @param {Range} range
 */
export async function* dayByDay({ from, to }) {
  for (const date of datesBetween(from, to)) {
    yield date;
    await letOthersRun();
  }
}
