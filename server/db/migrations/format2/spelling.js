/**
 * What makes two spellings one property: letter case, accents, spaces, punctuation and the usual
 * short forms do not count. What these functions give is stored, so they are part of the format and
 * never change. New rules need a new file and a migration.
 */

const NAME_WORDS = new Map(
  Object.entries({
    '&': 'and',
    company: 'co',
    corporation: 'corp',
    incorporated: 'inc',
    saint: 'st',
  }),
);

const STREET_WORDS = new Map(
  Object.entries({
    '&': 'and',
    alley: 'aly',
    av: 'ave',
    avenue: 'ave',
    boulevard: 'blvd',
    building: 'bldg',
    circle: 'cir',
    court: 'ct',
    cove: 'cv',
    crescent: 'cres',
    crossing: 'xing',
    drive: 'dr',
    expressway: 'expy',
    fort: 'ft',
    freeway: 'fwy',
    heights: 'hts',
    highway: 'hwy',
    lane: 'ln',
    mount: 'mt',
    parkway: 'pkwy',
    place: 'pl',
    plaza: 'plz',
    point: 'pt',
    road: 'rd',
    route: 'rte',
    saint: 'st',
    square: 'sq',
    str: 'st',
    street: 'st',
    terrace: 'ter',
    trail: 'trl',
    turnpike: 'tpke',

    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',

    apartment: '#',
    apt: '#',
    ste: '#',
    suite: '#',
    unit: '#',
  }),
);

/**
 * Two numbers stay apart: 1 23rd St is not 123rd St.
 * @param {string} text
 * @param {Map<string, string>} shortForms
 */
const plain = (text, shortForms) =>
  (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[\p{L}\p{M}\p{N}\p{So}]+|[&#]/gu) ?? []
  )
    .map((word) => shortForms.get(word) ?? word)
    .join(' ')
    .replace(/(?<!\d) | (?!\d)/g, '')
    .replace(/#+/g, '#');

/** @param {string} text */
export const streetSpelling = (text) => plain(text, STREET_WORDS);

/** @param {{ customerName: string, streetLine: string }} place */
export const spellingKey = ({ customerName, streetLine }) =>
  [plain(customerName, NAME_WORDS), streetSpelling(streetLine)].join('|');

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
 * Road. Each stands between spaces.
 * @param {string} text
 */
export function searchText(text) {
  const words = wordsOf(text);
  return ` ${[...new Set([...words, ...words.map(streetSpelling)])].join(' ')} `;
}
