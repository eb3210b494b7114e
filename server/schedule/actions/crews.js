/** Adding, renaming and merging crews. */
import { crewIdFor, crewNamed, mergeCrews, peopleOnCrew } from '../../accounts/crews.js';
import { Refusal } from '../../Refusal.js';
import { save } from '../edits.js';
import { mergeOrders } from '../orders.js';
import { plansWithIds, writePlans } from '../plans.js';
import { ON_ROUTE } from '../stopRecords.js';
import { counted } from '../../forms/english.js';
import { crewById } from './choices.js';

/**
 * @import { Crew } from '../../forms/schedule.js'
 * @import { Office } from '../edits.js'
 * @import { Result } from '../perform.js'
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
 * Gives everything of one crew to another.
 * @param {Office} office
 * @param {string} from
 * @param {string} to
 */
function handOver(office, from, to) {
  const { business, today } = office;
  const { db } = business;
  const planIds = db.all('SELECT id FROM plans WHERE instr(body, ?)', from).map(({ id }) => id);
  writePlans(
    business,
    [...plansWithIds(business, planIds).values()].map((plan) => ({
      ...plan,
      terms: plan.terms.map((terms) => (terms.crewId === from ? { ...terms, crewId: to } : terms)),
    })),
  );
  mergeOrders(business, from, to);
  for (const table of ['stops', 'placements'])
    db.run(`UPDATE ${table} SET crew_id = ? WHERE crew_id = ?`, to, from);
  mergeCrews(business, from, to);
  const routes = db.all(
    'SELECT DISTINCT crew_id AS crewId, date FROM stops WHERE crew_id = ? AND date >= ?',
    to,
    today,
  );
  office.routes.push({ crewId: to, date: '' }, ...routes);
}

/**
 * Giving a crew another's name merges the two, which has to be asked for.
 * @param {Office} office
 * @param {{ name: string, merge: boolean }} form
 * @param {string} id
 * @returns {Result}
 */
export function renameCrew(office, { name, merge }, id) {
  const { business } = office;
  const crew = crewById(business, id);
  if (crew.name === name) return {};
  const other = crewNamed(business, name);
  if (!other || other.id === id) {
    save(office, 'crew', [{ id, name }]);
    return { did: ['rename', 'Renamed', `${crew.name} to ${name}`] };
  }
  if (!merge) {
    throw new Refusal(
      'conflict',
      `There is already a crew named ${other.name}. Merge the two, or choose another name.`,
    );
  }

  const [{ stops }] = business.db.all(
    `SELECT count(*) AS stops FROM stops WHERE crew_id = ? AND ${ON_ROUTE}`,
    id,
  );
  const people = peopleOnCrew(business, id);
  handOver(office, id, other.id);
  const what = `${counted(stops, 'stop')} and ${people} ${people === 1 ? 'person' : 'people'}`;
  return {
    did: ['merge', 'Merged', `${crew.name}, with its ${what}, into ${other.name}`],
    warnings: ['A merge cannot be undone, and neither can the changes before it.'],
    final: true,
  };
}
