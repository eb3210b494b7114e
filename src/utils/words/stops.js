/** Lines about stops that the app and the office page share. */
import { decidingChange, summarize } from '../rules/stops.js';
import { timeSeenFrom } from './times.js';

/**
 * @import { TFunction } from 'i18next'
 * @import { StatusChange, Stop } from '../rules/snapshot.js'
 */

/**
 * Joins the parts that are there.
 * @param {(string | null | undefined | false)[]} parts
 */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/**
 * @param {TFunction} t
 * @param {{ authorName: string | null }} work
 */
export const authorOf = (t, { authorName }) => authorName ?? t('stop.erasedAuthor');

/**
 * "Ana, 8:30 AM"
 * @param {TFunction} t
 * @param {{ authorName: string | null, at: string }} work
 * @param {string} date The stop's. A time on another day comes with its own date.
 */
export const signature = (t, work, date) =>
  `${authorOf(t, work)}, ${timeSeenFrom(t, work.at, date)}`;

/**
 * The reason in the reader's language, and the details as they were typed.
 * @param {TFunction} t
 * @param {{ reason: string, detail: string }} skip
 */
export const skipLine = (t, { reason, detail }) =>
  [t(`skipReason.${reason}`, { defaultValue: reason }), detail].filter(Boolean).join(': ');

/**
 * "4 of 11 done · 1 skipped"
 * @param {TFunction} t
 * @param {Stop[]} stops
 */
export function progressLine(t, stops) {
  const { completed, skipped, total } = summarize(stops);
  return dotted(
    t('route.done', { completed, total }),
    skipped > 0 && t('route.skipped', { count: skipped }),
  );
}

/**
 * "8 stops · 240 min". A total that leaves out stops without an estimate says so.
 * @param {TFunction} t
 * @param {Stop[]} stops
 */
export function workloadLine(t, stops) {
  const { total, minutes, unestimated } = summarize(stops);
  if (total === 0) return t('route.noStops');
  const length =
    unestimated > 0 ? t('route.atLeastMinutes', { minutes }) : t('route.minutes', { minutes });
  return dotted(t('route.stops', { count: total }), unestimated < total && length);
}

/**
 * "Completed at 8:30 AM by Ana"
 * @param {TFunction} t
 * @param {StatusChange} change
 * @param {string} date The stop's. A time on another day comes with its own date.
 */
export const changeLine = (t, change, date) =>
  t(`change.${change.status}`, {
    time: timeSeenFrom(t, change.at, date),
    author: authorOf(t, change),
  });

/**
 * What to say beside the status chip, or null for an untouched stop.
 * @param {TFunction} t
 * @param {Stop} stop
 */
export function statusLine(t, stop) {
  const change = decidingChange(stop);
  if (!change) return null;
  if (change.status === 'scheduled') return changeLine(t, change, stop.date);
  return t('stop.whenAndWho', {
    time: timeSeenFrom(t, change.at, stop.date),
    author: authorOf(t, change),
  });
}
