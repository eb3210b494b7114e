/** A stop's status, and what follows from it. The server and the phone run the same functions. */
import { SKIP_REASON_NAMES } from './forms.js';

/** @import { GoneStop, Photo, Stamp, StatusChange, Stop, User } from './snapshot.js' */

/**
 * The change that decides the status. A reopening ends all that came before it. Since then, the
 * first completion stands, wherever the stop has been moved. Failing that, the latest skip counts,
 * unless the stop has been moved since.
 * @param {Pick<Stop, 'changes' | 'placement'>} stop
 */
export function decidingChange({ changes, placement }) {
  const standing = changes.filter(({ undone }) => !undone);
  const reopening = standing.filter(({ status }) => status === 'scheduled').pop();
  const since = standing.slice(reopening ? standing.indexOf(reopening) + 1 : 0);
  return (
    since.find(({ status }) => status === 'completed') ??
    since.filter((skip) => skip.placement === placement).pop() ??
    reopening
  );
}

/**
 * This user's last change, if someone else's gave the stop another status.
 * @param {Stop} stop
 * @param {string} userId
 */
export function overruledChange(stop, userId) {
  const own = stop.changes.filter(({ authorId, undone }) => authorId === userId && !undone).pop();
  return own && own.status !== stop.status && decidingChange(stop) ? own : undefined;
}

/**
 * The status fields only ever change together.
 * @param {Pick<Stop, 'changes' | 'placement'>} stop
 */
export function statusFields({ changes, placement }) {
  const change = decidingChange({ changes, placement });
  const completion = change?.status === 'completed' ? change : undefined;
  return {
    changes,
    status: change?.status ?? 'scheduled',
    completedAt: completion?.at ?? null,
    completedBy: completion?.authorId ?? null,
    skip: change?.skip ?? null,
    skipReason: change?.skipReason ?? null,
    updatedAt: change?.at ?? null,
  };
}

/**
 * Adds an item once, in the order of time. Of two at the same time, the one added last is later.
 * @template {{ id: string, at: string }} Item
 * @param {Item[]} items
 * @param {Item} item
 */
export function withItem(items, item) {
  if (items.some(({ id }) => id === item.id)) return items;
  const earlier = items.filter(({ at }) => at <= item.at);
  return [...earlier, item, ...items.slice(earlier.length)];
}

/**
 * @param {Stop} stop
 * @param {{ id: string, tappedAt: string, follows: string | null }} operation
 * @param {Stamp} stamp
 * @param {Stop['status']} status
 * @param {{ reason: import('./forms.js').SkipReason, detail: string }} [skip]
 * @returns {Stop}
 */
export function withChange(stop, { id, tappedAt, follows }, stamp, status, skip) {
  // Whatever the clocks say, a change is no older than the one its author was looking at.
  const followed = stop.changes.find((change) => change.id === follows);
  const changes = withItem(stop.changes, {
    id,
    ...stamp,
    at: followed && followed.at > stamp.at ? followed.at : stamp.at,
    status,
    skip: skip ?? null,
    skipReason: skip
      ? [SKIP_REASON_NAMES[skip.reason], skip.detail].filter(Boolean).join(': ')
      : null,
    tappedAt,
    undone: false,
    byOffice: stamp.byOffice ?? false,
  });
  return { ...stop, ...statusFields({ ...stop, changes }) };
}

/**
 * @param {Stop} stop
 * @param {string} changeId
 * @returns {Stop}
 */
export function withUndone(stop, changeId) {
  const changes = stop.changes.map((one) => (one.id === changeId ? { ...one, undone: true } : one));
  return { ...stop, ...statusFields({ ...stop, changes }) };
}

/**
 * Someone who was made a lead after a stop had left their route never led that stop.
 * @param {Stop & Partial<Pick<GoneStop, 'wasMember'>>} stop
 * @param {Pick<User, 'role'>} user
 */
export const isLeadOf = (stop, user) => user.role === 'lead' && !stop.wasMember;

/**
 * @param {Stop} stop
 * @param {Photo} photo
 * @param {Pick<User, 'id' | 'role'>} user
 * @param {string} today
 */
export function photoMendRefusal(stop, photo, user, today) {
  const isAuthor = photo.authorId === user.id;
  if (!isAuthor && !isLeadOf(stop, user)) return 'notYourPhoto';
  // A photo whose file never arrived can be given up on any day.
  return stop.date === today || (isAuthor && photo.received !== 'full') ? null : 'notItsDay';
}

/** @type {(...question: Parameters<typeof photoMendRefusal>) => boolean} */
export const mayMendPhoto = (stop, photo, user, today) =>
  stop.date === today && photoMendRefusal(stop, photo, user, today) === null;

/** @param {Stop[]} stops */
export function summarize(stops) {
  /** @param {Stop['status']} wanted */
  const count = (wanted) => stops.filter(({ status }) => status === wanted).length;
  return {
    total: stops.length,
    completed: count('completed'),
    skipped: count('skipped'),
    minutes: stops.reduce((sum, stop) => sum + (stop.estMinutes ?? 0), 0),
    unestimated: stops.filter(({ estMinutes }) => estMinutes === null).length,
  };
}

/**
 * @param {Stop} stop
 * @param {Photo['phase']} phase
 */
export const photosIn = (stop, phase) => stop.photos.filter((photo) => photo.phase === phase);
