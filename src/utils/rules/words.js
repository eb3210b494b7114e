/** Wording that the app, the server and the office page share. */
import { clockTime } from './dates.js';
import { PHOTOS_PER_PHASE } from './limits.js';
import { decidingChange, summarize } from './stops.js';

/** @import { Stop } from './snapshot.js' */

export const NO_CREW = "Your account isn't on a crew yet — ask your admin.";
export const UNREACHABLE = "Can't reach the server. Check your signal and try again.";
export const PHOTO_LIMIT_REACHED = `Limit of ${PHOTOS_PER_PHASE} reached`;
export const PHASE_WORDS = { before: 'Before', after: 'After' };
export const STATUS_WORDS = { scheduled: 'Scheduled', completed: 'Completed', skipped: 'Skipped' };

/** @param {number} count @param {string} noun */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** @param {{ authorName: string | null }} work */
export const authorOf = ({ authorName }) => authorName ?? 'Erased account';

/** @param {Stop[]} stops */
export function progressLine(stops) {
  const { completed, skipped, total } = summarize(stops);
  return `${completed} of ${total} done${skipped > 0 ? ` · ${skipped} skipped` : ''}`;
}

const CHANGE_WORDS = { ...STATUS_WORDS, scheduled: 'Reopened' };

/** @param {Stop['changes'][number]} change */
export const changeLine = (change) =>
  `${CHANGE_WORDS[change.status]} at ${clockTime(change.at)} by ${authorOf(change)}`;

/** What to say beside the status chip, or null for an untouched stop. @param {Stop} stop */
export function statusLine(stop) {
  const change = decidingChange(stop);
  if (!change) return null;
  return change.status === 'scheduled'
    ? changeLine(change)
    : `${clockTime(change.at)} by ${authorOf(change)}`;
}

/** @param {unknown} error */
export const messageOf = (error) => (error instanceof Error ? error.message : String(error));

/**
 * @param {Record<'stops' | 'routes' | 'added' | 'changed' | 'removed', number> &
 *   { newCrews: string[] }} load
 */
export const sheetLoadedLine = ({ stops, routes, added, changed, removed, newCrews }) =>
  `Loaded ${counted(stops, 'stop')} on ${counted(routes, 'route')}: ` +
  `${added} added, ${changed} changed, ${removed} removed.` +
  (newCrews.length > 0 ? ` New crews: ${newCrews.join(', ')}.` : '');

/** @param {string[]} columns */
export const ignoredColumnsLine = (columns) => `Columns that were ignored: ${columns.join(', ')}.`;

/** @param {Stop[]} stops */
export function workloadLine(stops) {
  const { total, minutes } = summarize(stops);
  return total === 0 ? 'No stops' : `${counted(total, 'stop')} · ${minutes} min`;
}
