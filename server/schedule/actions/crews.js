import { crewIdFor, crewNamed } from '../../accounts/crews.js';
import { ON_ROUTE } from '../storedStops.js';
import { Refusal } from '../../Refusal.js';
import { changeSchedule } from '../edits.js';
import { stopCount } from '../wording.js';
import { crewById } from './outcome.js';

/**
 * @import { Crew } from '../../forms/schedule.js'
 * @import { Office, Result } from './outcome.js'
 */

/**
 * @param {Office} office
 * @param {{ name: string }} form
 * @returns {Result & { crew: Crew }}
 */
export function addCrew({ business }, { name }) {
  const known = crewNamed(business, name);
  if (known) return { crew: known };
  return {
    did: ['add', 'Added', `the crew ${name}`],
    crew: { id: crewIdFor(business, name), name },
  };
}

/**
 * Giving a crew another's name merges the two, which has to be asked for.
 * @param {Office} office
 * @param {string} id
 * @param {{ name: string, merge: boolean }} form
 * @returns {Result}
 */
export function renameCrew({ business }, id, { name, merge }) {
  const crew = crewById(business, id);
  if (crew.name === name) return {};
  const other = crewNamed(business, name);
  if (!other || other.id === id) {
    changeSchedule(business, { crews: [{ id, name }] });
    return { did: ['rename', 'Renamed', `${crew.name} to ${name}`] };
  }
  if (!merge) {
    throw new Refusal(
      'conflict',
      `There is already a crew named ${other.name}. Merge the two, or choose another name.`,
    );
  }

  const [{ stops, people }] = business.db.all(
    `SELECT (SELECT count(*) FROM stops WHERE crew_id = ? AND ${ON_ROUTE}) AS stops,
      (SELECT count(*) FROM users WHERE crew_id = ?) AS people`,
    ...[id, id],
  );
  changeSchedule(business, { crewMerges: [{ from: id, to: other.id }] });
  const what = `${stopCount(stops)} and ${people} ${people === 1 ? 'person' : 'people'}`;
  return {
    did: ['merge', 'Merged', `${crew.name}, with its ${what}, into ${other.name}`],
    warnings: ['A merge cannot be undone.'],
  };
}
