/** What screens show: the snapshot, with the outbox applied on top. */
import { utcTimestamp } from '../rules/dates.js';
import { applyOperation } from '../rules/stops.js';

/**
 * @import { StopOperation } from '../rules/operations.js'
 * @import { Snapshot, Stop, User } from '../rules/snapshot.js'
 * @import { Entry } from './outbox.js'
 */

/** A refused record did not happen. A failed photo is still on the phone. @param {Entry} entry */
const isApplied = ({ state, operation }) => state !== 'failed' || operation.type === 'photo';

/**
 * The last result for each stop of a snapshot. An untouched stop keeps its identity, so that a tap
 * re-renders one row.
 * @type {WeakMap<Stop, { operations: StopOperation[], result: Stop }>}
 */
const replays = new WeakMap();

/** @param {Stop} stop @param {StopOperation[]} operations @param {User} user */
function replay(stop, operations, user) {
  const last = replays.get(stop);
  const isSame = (/** @type {StopOperation} */ operation, /** @type {number} */ n) =>
    operation === last?.operations[n];
  if (last?.operations.length === operations.length && operations.every(isSame)) return last.result;

  let result = stop;
  for (const operation of operations) {
    const at = utcTimestamp(Date.parse(operation.tappedAt));
    result = applyOperation(result, operation, {
      at,
      authorId: user.id,
      authorName: user.displayName,
    });
  }
  replays.set(stop, { operations, result });
  return result;
}

/** @param {Snapshot} snapshot @param {Entry[]} entries */
export function viewOf({ user, days }, entries) {
  /** @type {Map<string, StopOperation[]>} */
  const operationsByStop = new Map();
  for (const { operation } of entries.filter(isApplied)) {
    if (operation.type === 'deletionRequest') continue;
    const operations = operationsByStop.get(operation.stopId) ?? [];
    operations.push(operation);
    operationsByStop.set(operation.stopId, operations);
  }

  /** A date that is missing here has not been fetched. @type {Map<string, Stop[]>} */
  const stopsByDate = new Map(
    days.map(({ date, stops }) => [
      date,
      stops.map((stop) => replay(stop, operationsByStop.get(stop.id) ?? [], user)),
    ]),
  );
  return {
    user,
    stopsByDate,
    stopsById: new Map([...stopsByDate.values()].flat().map((stop) => [stop.id, stop])),
    unsent: entries.filter(({ state }) => state !== 'confirmed'),
  };
}

/** @typedef {ReturnType<typeof viewOf>} View */
