/** Finds properties by any part of their name or address. */
import { ON_ROUTE } from '../schedule/storedStops.js';
import { streetSpelling } from '../schedule/spelling.js';
import { PROPERTY_COLUMNS } from './property.js';
import { wordsOf } from '../schedule/searchText.js';

const MATCHES_SHOWN = 20;
const WORDS_MAX = 8;

/**
 * Every word must be there, in any order. Those that begin a word come first, so that "oak" finds
 * Oak Lane before Roanoak.
 * @param {import('../db/business.js').Business} business
 * @param {string} query
 * @param {string} today
 * @returns {import('../forms/records.js').Matches}
 */
export function searchProperties({ db }, query, today) {
  const words = wordsOf(query).slice(0, WORDS_MAX);
  if (words.length === 0) return { properties: [], more: false };
  const holdsAll = words
    .map(() => '(instr(search_text, ?) OR instr(search_text, ?))')
    .join(' AND ');
  const beginnings = words.map(() => '(instr(search_text, ?) > 0)').join(' + ');
  const rows = db.all(
    `SELECT found.*, (
       SELECT details FROM stops WHERE property_id = found.id AND ${ON_ROUTE}
       ORDER BY date DESC LIMIT 1
     ) AS details, (
       SELECT date FROM stops WHERE property_id = found.id AND date <= ? AND ${ON_ROUTE}
       ORDER BY date DESC LIMIT 1
     ) AS lastDate
     FROM (
       SELECT ${PROPERTY_COLUMNS} FROM properties WHERE ${holdsAll}
       ORDER BY ${beginnings} DESC, search_text LIMIT ${MATCHES_SHOWN + 1}
     ) AS found`,
    today,
    ...words.flatMap((word) => [word, ` ${streetSpelling(word)} `]),
    ...words.map((word) => ` ${word}`),
  );
  const properties = rows.slice(0, MATCHES_SHOWN).map(({ details, ...property }) => {
    const { services = [], accessNotes = '' } = JSON.parse(details ?? '{}');
    return { ...property, services, accessNotes };
  });
  return { properties, more: rows.length > MATCHES_SHOWN };
}
