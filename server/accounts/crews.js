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
