/** What screens show: the snapshot, with the outbox applied on top. */
import { addDays, correctedTime, utcTimestamp } from '../rules/dates.js';
import { hoursTapOf, workedDays } from '../rules/hours.js';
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

/** @param {Entry} entry */
const timeOf = ({ operation, context }) =>
  utcTimestamp(correctedTime(operation.tappedAt, context.clockErrorMs));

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
  for (const entry of entries) {
    result = applyOperation(result, entry.operation, {
      at: timeOf(entry),
      authorId: user.id,
      authorName: user.displayName,
      placement: entry.context.placement ?? stop.placement,
    });
  }
  const sent = entries
    .filter(({ state, resending }) => state === 'confirmed' && resending !== 'record')
    .map((one) => one.operation.id);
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
 * Gives a way to lay these entries over a stop.
 * @param {Entry[]} entries
 * @param {User} user
 * @returns {<Shown extends Stop>(stop: Shown) => Shown}
 */
export function overlayOf(entries, user) {
  /** @type {Map<string, Entry[]>} */
  const entriesByStop = new Map();
  for (const entry of entries.filter(isApplied)) {
    if (!('stopId' in entry.operation)) continue;
    const { stopId } = entry.operation;
    entriesByStop.set(stopId, [...(entriesByStop.get(stopId) ?? []), entry]);
  }
  return (stop) => /** @type {any} */ (replay(stop, entriesByStop.get(stop.id) ?? [], user));
}

/**
 * @param {Snapshot} snapshot
 * @param {Entry[]} entries
 * @param {string} today
 */
export function stopsView({ user, days, goneStops }, entries, today) {
  const shown = overlayOf(entries, user);
  // A date that is missing here has not been fetched.
  const stopsByDate = new Map(days.map(({ date, stops }) => [date, stops.map(shown)]));
  const yesterdays = stopsByDate.get(addDays(today, -1)) ?? [];
  // A stop that was moved to tomorrow is back at midnight, also on a phone without signal.
  const todaysIds = new Set(stopsByDate.get(today)?.map(({ id }) => id));
  const gone = goneStops.filter(({ id }) => !todaysIds.has(id));
  return {
    stopsByDate,
    stopsById: new Map([...stopsByDate.values()].flat().map((stop) => [stop.id, stop])),
    goneStops: new Map(gone.map((stop) => [stop.id, shown(stop)])),
    unfinished: yesterdays.filter(({ status }) => status === 'scheduled'),
  };
}

/**
 * @param {Snapshot} snapshot
 * @param {Entry[]} entries
 */
export function crewView({ user, settings, people, hours }, entries) {
  const own = entries
    .filter(isApplied)
    .flatMap((entry) =>
      entry.operation.type === 'hours' ? hoursTapOf(entry.operation, timeOf(entry)) : [],
    )
    .filter(({ id }) => !hours.some((tap) => tap.id === id));
  return { user, settings, people, workedDays: workedDays([...hours, ...own]) };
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

/** @typedef {ReturnType<typeof stopsView> & ReturnType<typeof crewView> & ReturnType<typeof queueView>} View */
