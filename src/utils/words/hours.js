/** Lines about a person's hours. */
import { timeSeenFrom } from './times.js';

/**
 * @import { TFunction } from 'i18next'
 * @import { WorkedDay } from '../rules/hours.js'
 */

/** @param {number} ms */
export const wholeMinutes = (ms) => Math.round(ms / 60_000);

/**
 * "8 h 05". A day that nobody has ended adds nothing, since its length is unknown.
 * @param {TFunction} t
 * @param {WorkedDay[]} days
 */
export function workedLength(t, days) {
  const total = wholeMinutes(days.reduce((sum, { workedMs }) => sum + (workedMs ?? 0), 0));
  const minutes = `${total % 60}`.padStart(2, '0');
  return t('hours.length', { hours: Math.floor(total / 60), minutes });
}

/**
 * "Since 7:02 AM"
 * @param {TFunction} t
 * @param {import('../state/useHours.js').Person} person
 * @param {string} today
 */
export function hoursLine(t, { state, day, days }, today) {
  if (day) {
    const time = timeSeenFrom(t, day.breakSince ?? day.start, today);
    return t(`hours.state.${state}`, { time });
  }
  const ended = days.filter(({ date }) => date === today);
  if (ended.length === 0) return t('hours.state.off');
  return t('hours.state.ended', { length: workedLength(t, ended) });
}
