import { FORMAT_1 } from './format1.js';
import * as people from './format2/people.js';
import * as schedule from './format2/schedule.js';
import * as work from './format2/work.js';

/**
 * The data folder's format version is the number of these that have run. A released migration is
 * never edited: a change of format is a new one at the end.
 * @type {((db: import('./database.js').Database) => void)[]}
 */
export const MIGRATIONS = [
  (db) => db.exec(FORMAT_1),
  (db) => [schedule, people, work].forEach(({ migrate }) => migrate(db)),
];
