/** Which property each row is at, and what the sheet corrects in it. A blank corrects nothing. */
import { addressOf, localityOf } from '../../forms/schedule.js';
import { grouped } from '../../db/bulk.js';
import { detailsOf, hasOwnPlace, propertiesBy } from '../../schedule/entries.js';
import { unusedIds } from '../../db/ids.js';
import { corrected, inOtherTowns, newProperty, samePosition } from '../../schedule/places.js';
import { nameIn, streetIn } from '../../schedule/spelling.js';

/**
 * @import { Database } from '../../db/database.js'
 * @import { SheetStop } from '../read/readSheet.js'
 * @import { Place, Property } from '../../schedule/entries.js'
 * @import { Line } from './lines.js'
 */

/**
 * Whether two places share their name or their street, so that one may be the other, misspelt.
 * @param {string} key
 * @param {string} other
 */
export const sharesNameOrStreet = (key, other) =>
  nameIn(key) === nameIn(other) || streetIn(key) === streetIn(other);

/**
 * A row's address, with the city, state and zip of a known place where it gives less of them.
 * @param {SheetStop} row
 * @param {Place} known
 */
function addressFor(row, known) {
  if (row.addressLine === known.addressLine) return row.addressLine;
  const [given, locality] = [localityOf(row), localityOf(known)];
  const givesLess = !given || [',', ' '].some((next) => locality.startsWith(given + next));
  return givesLess ? addressOf(row.streetLine, locality) : row.addressLine;
}

/**
 * What a row's stop has of its own that the row repeats, and so says nothing about the property.
 * @param {Line} line
 * @param {Property} property
 * @returns {Partial<Place>}
 */
function repeatedOwn({ row, key, entry }, property) {
  if (entry?.key !== key || !hasOwnPlace(entry)) return {};
  const own = detailsOf(entry);
  const seen = { ...property, ...own };
  const { customerName, streetLine, addressLine, lat, lng } = seen;
  const keepsAddress = addressFor(row, seen) === addressLine;
  const keepsPosition = row.lat === null ? keepsAddress : samePosition(row, seen);
  return {
    ...(own.customerName === row.customerName && { customerName }),
    ...('addressLine' in own && keepsAddress && { streetLine, addressLine }),
    ...('lat' in own && keepsPosition && { lat, lng }),
  };
}

/**
 * The first row that says something else, unless any row agrees with what is there.
 * @param {SheetStop[]} rows
 * @param {(row: SheetStop) => boolean} agrees
 */
const dissenting = (rows, agrees) => (rows.some(agrees) ? undefined : rows[0]);

/**
 * @param {Property} property
 * @param {Line[]} lines All of the sheet's rows at it.
 */
function asTheSheetHasIt(property, lines) {
  const owns = lines.map((line) => repeatedOwn(line, property));
  /** @param {keyof Place} field */
  const speakingOf = (field) => lines.filter((_, n) => !(field in owns[n])).map(({ row }) => row);
  const isRespelt = lines[0].key !== property.key;

  const name = dissenting(
    speakingOf('customerName'),
    (row) => row.customerName === property.customerName,
  );
  const address = dissenting(
    speakingOf('addressLine').filter((row) => isRespelt || !inOtherTowns(row, property)),
    (row) => addressFor(row, property) === property.addressLine,
  );
  const phone = dissenting(
    lines.map(({ row }) => row).filter((row) => row.phone),
    (row) => row.phone === property.phone,
  );
  const fields = {
    ...(name && { customerName: name.customerName }),
    ...(address && { streetLine: address.streetLine, addressLine: addressFor(address, property) }),
    ...(phone && { phone: phone.phone }),
  };
  const next = name || address || phone ? corrected(property, fields) : property;
  const position = dissenting(
    speakingOf('lat').filter((row) => row.lat !== null && !inOtherTowns(row, next)),
    (row) => samePosition(row, next),
  );
  return position ? { ...next, lat: position.lat, lng: position.lng, positionSource: null } : next;
}

/**
 * What a row's stop must hold for itself, since its property has something else: another town, or
 * another gate's position.
 * @param {Line} line
 * @param {Property} property
 * @returns {Partial<Place>}
 */
export function ownPlaceOf(line, property) {
  const { streetLine, addressLine, lat, lng } = line.row;
  const isElsewhere = inOtherTowns(line.row, property);
  return {
    ...(isElsewhere && { streetLine, addressLine }),
    ...((isElsewhere || (lat !== null && !samePosition(line.row, property))) && { lat, lng }),
    ...repeatedOwn(line, property),
  };
}

/**
 * @param {Database} db
 * @param {Line[]} lines Those that will be loaded.
 * @param {string[]} otherIds Of properties that the plan also names.
 */
export function planProperties(db, lines, otherIds) {
  const groups = grouped(lines, ({ key }) => key);
  const byKey = new Map(
    Array.from(propertiesBy(db, 'spelling_key', groups.keys()), (one) => [one.key, one]),
  );
  const before = new Map(Array.from(byKey.values(), (one) => [one.id, one]));
  const ids = [...lines.flatMap(({ entry }) => entry?.propertyId ?? []), ...otherIds];
  const unread = ids.filter((id) => !before.has(id));
  for (const one of propertiesBy(db, 'id', unread)) before.set(one.id, one);

  // A new spelling corrects the property itself, unless the sheet still uses the old one too.
  const inUse = new Set(groups.keys());
  for (const { key, entry } of lines) {
    if (!entry || byKey.has(key) || inUse.has(entry.key)) continue;
    if (!sharesNameOrStreet(key, entry.key)) continue;
    byKey.set(key, /** @type {Property} */ (before.get(entry.propertyId)));
    inUse.add(entry.key);
  }

  const newKeys = [...groups.keys()].filter((key) => !byKey.has(key));
  for (const [n, id] of unusedIds(db, 'properties', newKeys).entries()) {
    const [{ row, key }] = /** @type {Line[]} */ (groups.get(newKeys[n]));
    byKey.set(key, newProperty(id, key, row));
  }
  for (const [key, group] of groups) {
    const property = asTheSheetHasIt(/** @type {Property} */ (byKey.get(key)), group);
    byKey.set(key, property);
    // Equal texts, so that a large sheet holds each of them once.
    for (const line of group) {
      line.key = property.key;
      if (line.entry?.key !== key) continue;
      line.entry.key = property.key;
      line.entry.propertyId = property.id;
    }
  }

  return {
    written: [...byKey.values()].filter((one) => one !== before.get(one.id)),
    /** @param {Line} line */
    after: ({ key }) => /** @type {Property} */ (byKey.get(key)),
    /** @param {string} id */
    before: (id) => /** @type {Property} */ (before.get(id)),
    /** @param {Property} property */
    isNew: ({ id }) => !before.has(id),
  };
}
