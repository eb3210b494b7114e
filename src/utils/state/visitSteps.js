/** The order of a visit and of a day, which the main action follows. */
import { decidingChange, photosIn } from '../rules/stops.js';

/** @import { Stop } from '../rules/snapshot.js' */

const STEPS = /** @type {const} */ (['navigate', 'before', 'after', 'complete']);

/** @typedef {(typeof STEPS)[number]} Step */

/** After this many yards in a row without a before photo, the app stops suggesting one. */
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
 * A later step that is done makes the earlier ones needless. A photo of extra work is no step.
 * @param {Stop} stop
 * @param {{ hasNavigated: boolean, skipsBefore: boolean }} crew
 * @returns {Step}
 */
function nextStep(stop, { hasNavigated, skipsBefore }) {
  const ofExtras = stop.extraWork.map(({ photoId }) => photoId);
  if (photosIn(stop, 'after').some(({ id }) => !ofExtras.includes(id))) return 'complete';
  if (photosIn(stop, 'before').length > 0) return 'after';
  if (!hasNavigated) return 'navigate';
  return skipsBefore ? 'after' : 'before';
}

/**
 * The main action, and the three steps beside it. At a closed stop, it goes to the next one.
 * @param {Stop} stop
 * @param {Parameters<typeof nextStep>[1] & { wasOpen: boolean, userId: string }} crew
 *   `wasOpen` says that the stop was open when this user came to it.
 * @returns {{ main: Step | 'onward', others: Step[] }}
 */
export function stepsAt(stop, crew) {
  const isOpen = stop.status === 'scheduled';
  const isCalledOff = 'gone' in stop && stop.photos.length === 0;
  if (isOpen && !isCalledOff) {
    const main = nextStep(stop, crew);
    return { main, others: STEPS.filter((step) => step !== main) };
  }
  // The yard may have been mown by the time that a move, or someone else's skip, is heard of.
  const wasSkippedMeanwhile =
    stop.status === 'skipped' && crew.wasOpen && decidingChange(stop)?.authorId !== crew.userId;
  const needless = isOpen || wasSkippedMeanwhile ? 'navigate' : 'complete';
  return { main: 'onward', others: STEPS.filter((step) => step !== needless) };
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
