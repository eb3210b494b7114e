/** How operations change a stop. The server and the phone run the same functions. */
import { dateOf } from './dates.js';
import { UNDO_MS } from './limits.js';

/**
 * @import { StopOperation } from './operations.js'
 * @import { Stamp, StatusChange, Stop, User } from './snapshot.js'
 */

const STATUS_AFTER = /** @type {const} */ ({
  complete: 'completed',
  skip: 'skipped',
  reopen: 'scheduled',
});

/**
 * The change that decides the status: the latest that was not undone. Of two at the same time, the
 * one applied last.
 * @param {StatusChange[]} changes
 */
export function decidingChange(changes) {
  /** @type {StatusChange | undefined} */
  let latest;
  for (const change of changes) {
    if (!change.undone && (!latest || change.at >= latest.at)) latest = change;
  }
  return latest;
}

/** The status fields only ever change together. @param {StatusChange[]} changes */
function statusFields(changes) {
  const change = decidingChange(changes);
  const completion = change?.status === 'completed' ? change : undefined;
  return {
    changes,
    status: change?.status ?? 'scheduled',
    completedAt: completion?.at ?? null,
    completedBy: completion?.authorId ?? null,
    skipReason: change?.skipReason ?? null,
    updatedAt: change?.at ?? null,
  };
}

export const NO_WORK = { ...statusFields([]), notes: [], photos: [] };

/**
 * Adds an item once, in the order of time.
 * @template {{ id: string, at: string }} Item
 * @param {Item[]} items
 * @param {Item} item
 */
function withItem(items, item) {
  if (items.some(({ id }) => id === item.id)) return items;
  const earlier = items.filter(({ at }) => at <= item.at);
  return [...earlier, item, ...items.slice(earlier.length)];
}

/**
 * Applying an operation a second time changes nothing.
 * @param {Stop} stop
 * @param {StopOperation} operation
 * @param {Stamp} stamp
 * @returns {Stop}
 */
export function applyOperation(stop, operation, stamp) {
  const work = { id: operation.id, ...stamp };
  switch (operation.type) {
    case 'note':
      return { ...stop, notes: withItem(stop.notes, { ...work, text: operation.text }) };
    case 'photo': {
      const { phase, width, height } = operation;
      return { ...stop, photos: withItem(stop.photos, { ...work, phase, width, height }) };
    }
    case 'undo': {
      const changes = stop.changes.map((change) =>
        change.id === operation.completionId ? { ...change, undone: true } : change,
      );
      return { ...stop, ...statusFields(changes) };
    }
    default: {
      // Whatever the clocks say, a change is no older than the one its author was looking at.
      const followed = stop.changes.find(({ id }) => id === operation.follows);
      const change = {
        ...work,
        at: followed && followed.at > work.at ? followed.at : work.at,
        status: STATUS_AFTER[operation.type],
        skipReason: operation.type === 'skip' ? skipReasonOf(operation) : null,
        tappedAt: operation.tappedAt,
        undone: false,
      };
      return { ...stop, ...statusFields(withItem(stop.changes, change)) };
    }
  }
}

/** @param {{ reason: string, detail: string }} skip */
const skipReasonOf = ({ reason, detail }) => (detail ? `${reason}: ${detail}` : reason);

export const FUTURE_STOP = 'This stop is on a later day, so it cannot be changed yet.';

/**
 * Why this user may not do this, or null. Dates and Undo's window are judged at the tap.
 * @param {Stop} stop
 * @param {StopOperation} operation
 * @param {User} user
 */
export function refusalOf(stop, operation, user) {
  if (stop.date > dateOf(operation.tappedAt)) return FUTURE_STOP;
  if (operation.type === 'skip' && user.role !== 'lead') return 'Only a crew lead can skip a stop.';
  if (operation.type === 'note' && user.role !== 'lead') return 'Only a crew lead can add a note.';
  if (operation.type === 'undo') {
    const completion = stop.changes.find(({ id }) => id === operation.completionId);
    if (completion?.status !== 'completed' || completion.authorId !== user.id) {
      return 'Only your own completion of this stop can be undone.';
    }
    if (Date.parse(operation.tappedAt) - Date.parse(completion.tappedAt) > UNDO_MS) {
      return 'It is too late to undo. Ask the office to reopen the stop.';
    }
  }
  return null;
}

/** @param {Stop[]} stops */
export function summarize(stops) {
  /** @param {Stop['status']} wanted */
  const count = (wanted) => stops.filter(({ status }) => status === wanted).length;
  return {
    total: stops.length,
    completed: count('completed'),
    skipped: count('skipped'),
    minutes: stops.reduce((sum, stop) => sum + (stop.estMinutes ?? 0), 0),
  };
}

/** @param {Stop} stop @param {Stop['photos'][number]['phase']} phase */
export const photosIn = (stop, phase) => stop.photos.filter((photo) => photo.phase === phase);
