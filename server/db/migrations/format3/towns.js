/** What tells two towns apart. Format 3 divided properties by it, so it never changes. */
import { streetSpelling, wordsOf } from '../format2/spelling.js';

/** @param {string} locality City, state and zip, or any of them. */
function partsOf(locality) {
  const zip = /\b\d{5}\b/.exec(locality)?.[0];
  const rest = locality.replace(/\b\d{5}(-\d{4})?\b.*/, '').replace(/[, ]+$/, '');
  const state = /(?:^|[, ])([a-z]{2})$/i.exec(rest)?.[1].toUpperCase();
  const town = (state ? rest.slice(0, -state.length) : rest).split(',')[0];
  return { town: wordsOf(town).map(streetSpelling).join(' '), state, zip };
}

/**
 * A part that one of them lacks tells nothing.
 * @param {{ locality: string }} one
 * @param {{ locality: string }} other
 */
export function inOtherTowns(one, other) {
  if (one.locality === other.locality) return false;
  const [a, b] = [partsOf(one.locality), partsOf(other.locality)];
  if (a.state && b.state && a.state !== b.state) return true;
  if (!a.town || !b.town) return Boolean(a.zip && b.zip && a.zip !== b.zip);
  // A state may be written out after the town, with no comma.
  return !`${a.town} `.startsWith(`${b.town} `) && !`${b.town} `.startsWith(`${a.town} `);
}
