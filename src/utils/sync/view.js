/** What screens show: the snapshot, with the outbox applied on top. */
import { utcTimestamp } from '../rules/dates.js';
import { applyOperation } from '../rules/operationTable.js';
import { isApplied, isUnsent } from './outbox.js';
import { RECORDS } from './sender.js';

/**
 * @import { Snapshot, Stop, User } from '../rules/snapshot.js'
 * @import { Entry } from './outbox.js'
 */

/**
 * The last result for each stop of a snapshot. An untouched stop keeps its identity, so that a tap
 * re-renders one row.
 * @type {WeakMap<Stop, { applied: string, result: Stop }>}
 */
const replays = new WeakMap();

/**
 * @param {Stop} stop
 * @param {Entry[]} entries
 * @param {User} user
 */
function replay(stop, entries, user) {
  const applied = entries.map(({ operation, state }) => operation.id + state).join();
  const last = replays.get(stop);
  if (last?.applied === applied) return last.result;

  let result = stop;
  for (const { operation, context } of entries) {
    result = applyOperation(result, operation, {
      at: utcTimestamp(Date.parse(operation.tappedAt) - context.clockErrorMs),
      authorId: user.id,
      authorName: user.displayName,
      placement: context.placement ?? stop.placement,
    });
  }
  const sent = entries.filter(({ state }) => state === 'confirmed').map((one) => one.operation.id);
  if (result.photos.some(({ id }) => sent.includes(id))) {
    const photos = result.photos.map((photo) =>
      sent.includes(photo.id) ? { ...photo, received: /** @type {const} */ ('full') } : photo,
    );
    result = { ...result, photos };
  }
  replays.set(stop, { applied, result });
  return result;
}

/**
 * @param {Snapshot} snapshot
 * @param {Stop[]} gone Stops that left today's route while the app was open.
 * @param {Entry[]} entries
 */
export function stopsView({ user, days }, gone, entries) {
  /** @type {Map<string, Entry[]>} */
  const entriesByStop = new Map();
  for (const entry of entries.filter(isApplied)) {
    if (!('stopId' in entry.operation)) continue;
    const { stopId } = entry.operation;
    entriesByStop.set(stopId, [...(entriesByStop.get(stopId) ?? []), entry]);
  }
  /** @param {Stop} stop */
  const shown = (stop) => replay(stop, entriesByStop.get(stop.id) ?? [], user);
  /** @param {Stop[]} stops */
  const byId = (stops) => new Map(stops.map((stop) => [stop.id, stop]));

  // A date that is missing here has not been fetched.
  const stopsByDate = new Map(days.map(({ date, stops }) => [date, stops.map(shown)]));
  return {
    user,
    stopsByDate,
    stopsById: byId([...stopsByDate.values()].flat()),
    goneStops: byId(gone.map(shown)),
  };
}

/**
 * @param {User} user
 * @param {Entry[]} entries
 * @param {import('./sender.js').SenderState['setbacks']} setbacks
 */
export function queueView(user, entries, setbacks) {
  const unsent = entries.filter(isUnsent).map((entry) => {
    const problem = setbacks[entry.operation.id] ?? (entry.recorded ? null : setbacks[RECORDS]);
    return problem && entry.state === 'queued' ? { ...entry, problem } : entry;
  });
  const requests = entries.filter(({ operation }) => operation.type === 'deletionRequest');
  const isSent = user.deletionRequested || requests.some(({ state }) => state === 'confirmed');
  /** @type {'sent' | 'waiting' | null} */
  const deletionRequest = isSent ? 'sent' : requests.some(isUnsent) ? 'waiting' : null;
  return { unsent, deletionRequest };
}

/** @typedef {ReturnType<typeof stopsView> & ReturnType<typeof queueView>} View */
