/** Which customer each row is. */
import { grouped } from '../../db/bulk.js';
import { addressOf } from '../../forms/fields.js';
import { Refusal } from '../../Refusal.js';
import {
  allProperties,
  newProperties,
  propertiesAt,
  propertiesWithIds,
} from '../../schedule/properties.js';
import { inOtherTowns, streetSpelling, wordsOf } from '../../schedule/spelling.js';
import { placeInWords } from '../../schedule/wording.js';

/**
 * @import { Business } from '../../db/business.js'
 * @import { Property } from '../../forms/schedule.js'
 * @import { Place } from '../../schedule/properties.js'
 * @import { Remembered, Said } from '../memory.js'
 * @import { Draft } from './Draft.js'
 * @import { Line } from './lines.js'
 */

const NAMESAKES_NAMED = 5;

/** @type {(said: Said) => Place} */
export const placeOf = ({ customerName = '', streetLine = '', locality = '' }) => ({
  customerName,
  streetLine,
  locality,
});

/** @type {(key: string, other: string) => boolean} */
export const shareNameOrStreet = (key, other) =>
  key.split('|').some((part, n) => part === other.split('|')[n]);

/**
 * Twins in one town are a customer who was entered twice, and the first stands for both.
 * @param {Place[]} places
 */
const areOnePlace = (places) =>
  places.every((one) => places.every((other) => !inOtherTowns(one, other)));

/** @param {Line[]} lines */
const byPlace = (lines) => [...grouped(lines, ({ key, row }) => `${key} ${row.locality}`).values()];

/**
 * The same for "Example, Bo" and "Bo Example", and for an address in one cell or in several.
 * @param {Place} place
 */
function looseKeys(place) {
  const firstNameFirst = place.customerName.replace(/^([^,\d]+),([^,\d]+)$/, '$2 $1');
  const name = wordsOf(firstNameFirst).join(' ') || place.customerName;
  return [place.streetLine, addressOf(place)].map((text) => `${name}|${streetSpelling(text)}`);
}

/** @param {Place[]} places Those to begin with. */
function looseIndex(places) {
  /** @type {Map<string, Place[]>} */
  const index = new Map();
  /** @param {Place} place */
  function add(place) {
    for (const key of looseKeys(place)) index.set(key, [...(index.get(key) ?? []), place]);
    return place;
  }
  places.forEach(add);
  /** @param {Place} place */
  const find = (place) =>
    [...new Set(looseKeys(place).flatMap((key) => index.get(key) ?? []))].filter(
      (one) => !inOtherTowns(one, place),
    );
  return { add, find };
}

/**
 * @param {Business} business
 * @param {string} id
 * @returns {Property | undefined}
 */
function presentProperty(business, id) {
  const property = propertiesWithIds(business, [id]).get(id);
  if (property?.joinedTo) return presentProperty(business, property.joinedTo);
  return property?.removed ? undefined : property;
}

/**
 * Gives each line its customer, unless it has none yet or could be in several towns. A sheet may still have
 * the name or address that the office has since changed.
 * @param {Draft} draft
 * @param {Line[]} lines
 * @param {Map<string, Remembered>} memory Of customers.
 */
export function findCustomers({ business }, lines, memory) {
  const groups = byPlace(lines);
  const places = groups.map(([{ row }]) => placeOf(row));
  const formerly = grouped(memory.values(), ({ key }) => key);
  /** @type {ReturnType<typeof looseIndex> | undefined} */
  let everyone;
  propertiesAt(business, places).forEach((exact, n) => {
    let found = exact;
    if (found.length !== 1) {
      const meant = (formerly.get(groups[n][0].key) ?? [])
        .filter(({ said }) => !inOtherTowns(placeOf(said), places[n]))
        .flatMap(({ id }) => presentProperty(business, id.split(' ')[0]) ?? []);
      if (meant.length > 0) found = meant;
    }
    if (found.length === 0) {
      everyone ??= looseIndex(allProperties(business));
      found = /** @type {Property[]} */ (everyone.find(places[n]));
    }
    if (areOnePlace(found)) for (const line of groups[n]) line.property = found[0];
  });
}

/**
 * Two names at one address are often one customer, but may be neighbors or a new owner.
 * @param {Draft} draft
 * @param {Property[]} added
 */
function remarkOnSharedAddresses({ business, merge }, added) {
  const all = grouped([...allProperties(business), ...added], (one) =>
    streetSpelling(one.streetLine),
  );
  const pairs = added.flatMap((one) => {
    const other = all.get(streetSpelling(one.streetLine))?.find((at) => !inOtherTowns(at, one));
    return other && other !== one ? `${placeInWords(one)} and ${other.customerName}` : [];
  });
  if (pairs.length === 0) return;
  const more = pairs.length > NAMESAKES_NAMED ? `, and ${pairs.length - NAMESAKES_NAMED} more` : '';
  merge.remarks.push(
    `These share an address: ${pairs.slice(0, NAMESAKES_NAMED).join('; ')}${more}. ` +
      'If two are one customer, join them under Customers.',
  );
}

/**
 * Gives the remaining lines new customers, not yet saved.
 * @param {Draft} draft
 * @param {Line[]} lines
 */
export function addCustomers(draft, lines) {
  const { business } = draft;
  const groups = byPlace(lines).flatMap((group) => {
    const { property } = group.find(({ corrects }) => corrects) ?? {};
    for (const line of group) line.property ??= property;
    const loose = group.filter((line) => !line.property);
    return loose.length > 0 ? [loose] : [];
  });
  if (groups.length === 0) return [];
  const known = propertiesAt(
    business,
    groups.map(([{ row }]) => placeOf(row)),
  );
  // Those that name their town go first, since one that names none may be any of them.
  const towns = [...groups.entries()].sort(
    ([, a], [, b]) => Number(!a[0].row.locality) - Number(!b[0].row.locality),
  );
  const index = looseIndex([]);
  /** @type {Map<Place, Line[]>} */
  const linesAt = new Map();
  for (const [n, group] of towns) {
    const [{ row }] = group;
    const found = [...known[n], ...index.find(placeOf(row))];
    if (!areOnePlace(found)) {
      const choice = found.map(({ locality }) => locality || 'no town').join('; ');
      throw new Refusal(
        'invalid',
        `Row ${row.row}: more than one customer is ${placeInWords(row)}: ${choice}. Give the town.`,
      );
    }
    const place = found[0] ?? index.add(placeOf(row));
    linesAt.set(place, [...(linesAt.get(place) ?? []), ...group]);
  }
  const inRowOrder = [...linesAt].sort(([, a], [, b]) => a[0].row.row - b[0].row.row);
  const added = newProperties(
    business,
    inRowOrder.map(([place, [{ row }]]) => ({ ...place, otherColumns: row.otherColumns })),
  );
  inRowOrder.forEach(([, group], n) => group.forEach((line) => (line.property = added[n])));
  remarkOnSharedAddresses(draft, added);
  return added;
}
