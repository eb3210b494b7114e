/** A stop with its work: the schedule's stop, and its operations replayed on it. */
import { applyOperation } from '../../src/utils/rules/operationTable.js';
import { decidingChange, NO_WORK } from '../../src/utils/rules/stops.js';
import { refuse } from '../Refusal.js';
import { settleStop, stopsWithIds } from '../schedule/stops.js';

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @import { ScheduledStop } from '../schedule/stops.js'
 */

/**
 * Applies these stops' operations: all of them, or those that meet a condition.
 * @template {Omit<ScheduledStop, 'crewId' | 'propertyId'>} Scheduled
 * @param {Business} business
 * @param {Scheduled[]} stops
 * @param {string} [condition]
 * @param {string[]} parameters
 * @returns {(Scheduled & Stop)[]}
 */
export function withWork({ db }, stops, condition = 'TRUE', ...parameters) {
  /** @type {Map<string, any>} */
  const byId = new Map(stops.map((stop) => [stop.id, { ...stop, ...NO_WORK }]));
  const rows = db.all(
    `SELECT stop_id, operations.id, body, services, at, placement, user_id, display_name, by_office,
      CASE WHEN erased THEN 'erased' WHEN remote_handle IS NOT NULL THEN 'full'
        WHEN photos.id IS NOT NULL THEN 'preview' ELSE 'record' END AS received
    FROM operations JOIN users ON users.id = user_id LEFT JOIN photos ON photos.id = operations.id
    WHERE stop_id IN (SELECT value FROM json_each(?)) AND ${condition} ORDER BY position`,
    ...[JSON.stringify([...byId.keys()]), ...parameters],
  );
  for (const { stop_id, body, at, placement, user_id, display_name, by_office } of rows) {
    const author = { authorId: user_id, authorName: display_name, byOffice: by_office === 1 };
    const stamp = { at, placement, ...author };
    byId.set(stop_id, applyOperation(byId.get(stop_id), JSON.parse(body), stamp));
  }

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const stop of byId.values()) {
    for (const photo of [...stop.photos, ...stop.removedPhotos]) {
      photo.received = rowsById.get(photo.id).received;
    }
    // What the crew saw when it completed the stop is what was done.
    const { services } = rowsById.get(decidingChange(stop)?.id) ?? {};
    if (services) stop.services = JSON.parse(services);
  }
  return [...byId.values()];
}

/**
 * @param {Business} business
 * @param {string} id
 */
function scheduledStop(business, id) {
  const [stop] = stopsWithIds(business, [id]);
  if (!stop) throw refuse('unknownStop');
  return stop;
}

/**
 * @param {Business} business
 * @param {string} id
 */
export const stopById = (business, id) => withWork(business, [scheduledStop(business, id)])[0];

/**
 * A stop with only the operation applied that another amends, which is all that it takes to judge
 * that other. It may be one of another visit to the same yard, if it is a note.
 * @param {Business} business
 * @param {string} id
 */
export function stopToJudge(business, id, targetId = '') {
  const stop = scheduledStop(business, id);
  const sql = "SELECT stop_id FROM operations WHERE id = ? AND type = 'note'";
  const noteStopIds = business.db.all(sql, targetId).map(({ stop_id }) => stop_id);
  const visit = stopsWithIds(business, noteStopIds).find(
    (one) => one.propertyId === stop.propertyId,
  );
  const [judged, other] = withWork(business, [stop, visit ?? stop], 'operations.id = ?', targetId);
  return { ...judged, pinnedNotes: (other ?? judged).pinnedNotes };
}

/**
 * Tells the schedule the status that a stop's operations give it.
 * @param {Business} business
 * @param {string} id
 */
export function settle(business, id) {
  const stop = stopById(business, id);
  const { placement } = (stop.status === 'completed' && decidingChange(stop)) || stop;
  settleStop(business, id, { status: stop.status, at: stop.updatedAt, placement });
}
