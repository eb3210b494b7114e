import { FORMAT_1 } from './format1.js';
import * as people2 from './format2/people.js';
import * as schedule2 from './format2/schedule.js';
import * as work2 from './format2/work.js';
import * as accounts3 from './format3/accounts.js';
import * as hours3 from './format3/hours.js';
import * as schedule3 from './format3/schedule.js';
import * as settings3 from './format3/settings.js';
import * as sheets3 from './format3/sheets.js';
import * as work3 from './format3/work.js';
import * as workingDays3 from './format3/workingDays.js';

/**
 * The data folder's format version is the number of these that have run. A released migration never
 * changes what it does: a change of format is a new one at the end.
 * @type {((db: import('../database.js').Database) => void)[]}
 */
export const MIGRATIONS = [
  (db) => db.exec(FORMAT_1),
  (db) => [schedule2, people2, work2].forEach(({ migrate }) => migrate(db)),
  (db) =>
    [settings3, accounts3, work3, schedule3, sheets3, workingDays3, hours3].forEach(({ migrate }) =>
      migrate(db),
    ),
];
