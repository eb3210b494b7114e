/** The order of a visit and of a day, which the main action follows. */
import { photosIn } from '../rules/stops.js';

/** @import { Stop } from '../rules/snapshot.js' */

/** @typedef {'navigate' | 'before' | 'after' | 'complete'} Step */

/** One yard without a before photo is a slip. This many in a row are the crew's way. */
const YARDS_TO_A_HABIT = 2;

/**
 * Whether the last yards that the crew photographed all went without a before photo.
 * @param {Stop[]} stops
 */
export function skipsBeforePhotos(stops) {
  const latest = stops
    .filter(({ completedAt, photos }) => completedAt && photos.length > 0)
    .sort((a, b) => Date.parse(b.completedAt ?? '') - Date.parse(a.completedAt ?? ''))
    .slice(0, YARDS_TO_A_HABIT);
  return (
    latest.length === YARDS_TO_A_HABIT &&
    latest.every((stop) => photosIn(stop, 'before').length === 0)
  );
}

/**
 * What to do next at an open stop. A later step that is done makes the earlier ones needless.
 * @param {Stop} stop
 * @param {{ hasNavigated: boolean, skipsBefore: boolean }} crew
 * @returns {Step}
 */
export function nextStep(stop, { hasNavigated, skipsBefore }) {
  if (photosIn(stop, 'after').length > 0) return 'complete';
  if (photosIn(stop, 'before').length > 0) return 'after';
  if (!hasNavigated) return 'navigate';
  return skipsBefore ? 'after' : 'before';
}

/**
 * The next open stop down this one's day, or else the first that is still open today.
 * @param {Stop} stop It may have left the route.
 * @param {Map<string, Stop[]>} stopsByDate
 * @param {string} today
 */
export function stopAfter(stop, stopsByDate, today) {
  const further = (stopsByDate.get(stop.date) ?? []).filter(
    ({ sequence }) => sequence >= stop.sequence,
  );
  return [...further, ...(stopsByDate.get(today) ?? [])].find(
    ({ id, status }) => status === 'scheduled' && id !== stop.id,
  );
}
