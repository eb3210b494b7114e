import { unusedIds } from '../db/ids.js';

/**
 * @import { Crew } from '../forms/schedule.js'
 * @import { Business } from '../db/business.js'
 */

/**
 * Names match whatever their letter case and spacing.
 * @param {string} name
 */
export const nameKey = (name) => name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();

/**
 * @param {Business} business
 * @param {string} name
 * @returns {Crew | undefined}
 */
export const crewNamed = ({ db }, name) =>
  db.all('SELECT id, name FROM crews WHERE name_key = ?', nameKey(name))[0];

/**
 * Finds the crew of this name, or starts one.
 * @param {Business} business
 * @param {string} name
 */
export function crewIdFor(business, name) {
  const known = crewNamed(business, name);
  if (known) return known.id;
  const [id] = unusedIds(business.db, 'crews', [nameKey(name)]);
  const sql = 'INSERT INTO crews (id, name, name_key) VALUES (?, ?, ?)';
  business.db.run(sql, id, name.trim(), nameKey(name));
  return id;
}

/**
 * @param {Business} business
 * @returns {Crew[]}
 */
export const listCrews = ({ db }) => db.all('SELECT id, name FROM crews ORDER BY rowid');

/**
 * @param {Business} business
 * @param {string} id
 * @param {string} name
 */
export function nameCrew({ db }, id, name) {
  db.run('UPDATE crews SET name = ?, name_key = ? WHERE id = ?', name.trim(), nameKey(name), id);
}

/**
 * @param {Business} business
 * @param {string} id
 * @returns {number}
 */
export const peopleOnCrew = ({ db }, id) =>
  db.all('SELECT count(*) AS count FROM users WHERE crew_id = ?', id)[0].count;

/**
 * Moves a crew's people to another, and deletes it. The schedule moves its own rows first.
 * @param {Business} business
 * @param {string} fromId
 * @param {string} toId
 */
export function mergeCrews({ db }, fromId, toId) {
  db.transaction(() => {
    for (const table of ['users', 'former_roles']) {
      db.run(`UPDATE ${table} SET crew_id = ? WHERE crew_id = ?`, toId, fromId);
    }
    db.run('DELETE FROM crews WHERE id = ?', fromId);
  });
}
