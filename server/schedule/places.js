/** Making and correcting properties. */
import { localityOf } from '../forms/schedule.js';
import { searchText } from './searchText.js';
import { detailsOf } from './entries.js';
import { spellingKey, streetSpelling } from './spelling.js';

/** @import { Details, Entry, Place, Property } from './entries.js' */

const NO_POSITION = { lat: null, lng: null, positionSource: null };

/**
 * @param {string} id
 * @param {string} key
 * @param {Omit<Place, 'lat' | 'lng'>} place
 * @returns {Property}
 */
export const newProperty = (id, key, { customerName, streetLine, addressLine }) => ({
  id,
  key,
  customerName,
  streetLine,
  addressLine,
  ...NO_POSITION,
  phone: '',
});

/**
 * An address that differs in more than its spelling drops the old position.
 * @param {Property} property
 * @param {Partial<Property>} fields
 * @returns {Property}
 */
export function corrected(property, fields) {
  const { addressLine = property.addressLine } = fields;
  const hasMoved =
    addressLine !== property.addressLine &&
    streetSpelling(addressLine) !== streetSpelling(property.addressLine);
  const next = { ...property, ...(hasMoved && NO_POSITION), ...fields };
  return { ...next, key: spellingKey(next) };
}

/**
 * A stop's details without its own name, or its own address and position, where a correction of
 * its property replaces them.
 * @param {Entry} entry
 * @param {{ name: boolean, address: boolean }} replaced
 * @returns {Details}
 */
export function detailsAfterCorrection(entry, { name, address }) {
  const { customerName, streetLine, addressLine, lat, lng, ...visit } = detailsOf(entry);
  const own = {
    ...(!name && { customerName }),
    ...(!address && { streetLine, addressLine, lat, lng }),
  };
  return {
    ...visit,
    ...Object.fromEntries(Object.entries(own).filter(([, is]) => is !== undefined)),
  };
}

/**
 * One name and street can be in two towns, and neither address may replace the other.
 * @param {{ streetLine: string, addressLine: string }} one
 * @param {{ streetLine: string, addressLine: string }} other
 */
export function inOtherTowns(one, other) {
  if (one.addressLine === other.addressLine) return false;
  const [a, b] = [one, other].map((place) => streetSpelling(localityOf(place).split(',')[0]));
  return !a.startsWith(b) && !b.startsWith(a);
}

/** @param {{ customerName: string, addressLine: string }} place */
export const searchTextOf = ({ customerName, addressLine }) =>
  searchText(`${customerName} ${addressLine}`);

/** A position loses its last digits on its way through JSON in SQLite. This is 0.1 mm. */
const SAME_DEGREES = 1e-9;

/**
 * @param {Partial<Place>} one
 * @param {Partial<Place>} other
 */
export const samePosition = (one, other) =>
  typeof one.lat === 'number' && typeof other.lat === 'number'
    ? Math.hypot(one.lat - other.lat, Number(one.lng) - Number(other.lng)) < SAME_DEGREES
    : one.lat === other.lat;
