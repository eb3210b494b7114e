/** Where a crew is, from nothing but the taps and photos that it has sent. */

/** @import { Stop } from '../../src/utils/rules/snapshot.js' */

/** @param {Stop} stop */
export const lastTouched = ({ updatedAt, photos }) =>
  Math.max(0, ...[updatedAt ?? [], photos.map(({ at }) => at)].flat().map(Date.parse));

/**
 * The crew is at an open stop when a photo there is the latest that we have heard from it.
 * Otherwise it is on its way to the first open stop after the one that it finished last.
 * @param {Stop[]} stops In the route's order.
 */
export function presentYard(stops) {
  const latest = stops
    .filter((stop) => lastTouched(stop) > 0)
    .sort((a, b) => lastTouched(a) - lastTouched(b))
    .at(-1);
  if (latest?.status === 'scheduled' && latest.photos.length > 0) {
    return { stop: latest, since: Math.min(...latest.photos.map(({ at }) => Date.parse(at))) };
  }
  const from = latest ? stops.indexOf(latest) : 0;
  const next = [...stops.slice(from), ...stops].find(({ status }) => status === 'scheduled');
  return next && { stop: next, since: null };
}
