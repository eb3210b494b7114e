/** The owner's choice of columns, remembered for each header. */
import { headerKey } from './read/mapping.js';

/** @import { Business } from '../db/business.js' */

/**
 * @param {Business} business
 * @returns {Map<string, import('./read/mapping.js').Choices>}
 */
export const rememberedColumns = ({ db }) =>
  new Map(
    db
      .all('SELECT header_key, columns FROM sheet_layouts ORDER BY rowid')
      .map((layout) => [layout.header_key, JSON.parse(layout.columns)]),
  );

/**
 * @param {Business} business
 * @param {import('./read/mapping.js').Mapping} mapping
 */
export function rememberColumns({ db }, { columns, choices }) {
  if (Object.keys(choices).length === 0) return;
  db.run(
    'INSERT OR REPLACE INTO sheet_layouts (header_key, columns) VALUES (?, ?)',
    headerKey(columns.map(({ name }) => name)),
    JSON.stringify(choices),
  );
}
