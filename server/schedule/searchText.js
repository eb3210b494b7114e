import { streetSpelling } from './spelling.js';

/**
 * Words as a search compares them: without case, accents or apostrophes.
 * @param {string} text
 * @returns {string[]}
 */
export const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * What a property is found by: its words and their short forms, so that Road finds Rd and Rd finds
 * Road. Each stands between spaces. It is stored, so a change here needs a migration.
 * @param {string} text
 */
export function searchText(text) {
  const words = wordsOf(text);
  return ` ${[...new Set([...words, ...words.map(streetSpelling)])].join(' ')} `;
}
