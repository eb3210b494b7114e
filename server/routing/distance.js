/** Great-circle distances, in whole metres, so that equal routes compare as equal. */

/**
 * @typedef {{ lat: number | null, lng: number | null }} Place
 * @typedef {{ lat: number, lng: number }} Position
 * @typedef {object} Ends
 * @property {Place | null} [shop] Where the route starts and ends. Without one, it does so anywhere.
 * @property {Place | null} [from] Where it starts instead, such as the stop in hand.
 */

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/**
 * @param {Place | null | undefined} place
 * @returns {place is Position}
 */
export const hasPosition = (place) => Number.isFinite(place?.lat) && Number.isFinite(place?.lng);

/**
 * It is 0 where either place is unknown, which is what leaves the end of a route open.
 * @param {Place | null | undefined} a
 * @param {Place | null | undefined} b
 */
export function metersBetween(a, b) {
  if (!hasPosition(a) || !hasPosition(b)) return 0;
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  const half = north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, half))));
}

/**
 * The stops, with the route's start before them and its end after them.
 * @param {Place[]} stops
 * @param {Ends} ends
 */
export const withEnds = (stops, { shop, from }) => [from ?? shop, ...stops, shop];
