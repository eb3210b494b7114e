import { randomUUID } from 'node:crypto';

/** @import { Business } from './business.js' */

/** Names match whatever their letter case and spacing. @param {string} name */
export const nameKey = (name) => name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();

/** Finds the crew of this name, or starts one. @param {Business} business @param {string} name @returns {string} */
export function crewIdFor({ db }, name) {
  const [crew] = db.all('SELECT id FROM crews WHERE name_key = ?', nameKey(name));
  if (crew) return crew.id;
  const id = randomUUID();
  db.run('INSERT INTO crews VALUES (?, ?, ?)', id, name.trim(), nameKey(name));
  return id;
}

/** @param {Business} business @returns {{ id: string, name: string }[]} */
export const listCrews = ({ db }) => db.all('SELECT id, name FROM crews ORDER BY rowid');
