/** A stop with its work: the schedule's stop, and its operations replayed on it. */
import { applyOperation } from '../../src/utils/rules/operationTable.js';
import { decidingChange, statusFields } from '../../src/utils/rules/stops.js';
import { refuse } from '../Refusal.js';
import { listCrews } from '../accounts/crews.js';
import { addPlacement, placementsOf, settleStop } from '../schedule/placements.js';
import { recordsWithIds, sameRoute, writeRecords } from '../schedule/stopRecords.js';
import { stopsWithIds } from '../schedule/stops.js';

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @import { ScheduledStop } from '../schedule/stops.js'
 */

export const NO_YARD = { pinnedNotes: [], recentNotes: [], lastVisit: null, lastMown: null };

const NO_WORK = {
  ...NO_YARD,
  phones: [],
  ...statusFields({ changes: [], placement: 1 }),
  notes: [],
  photos: [],
  removedPhotos: [],
  extraWork: [],
};

/**
 * Applies these stops' operations that meet a condition.
 * @template {{ id: string }} Bare
 * @param {Business} business
 * @param {Bare[]} stops
 * @param {string} stopIdSql How an operation names its stop.
 * @param {string} condition
 * @param {string[]} parameters
 * @returns {(Bare & Stop)[]}
 */
function replay({ db }, stops, stopIdSql, condition, ...parameters) {
  if (stops.length === 0) return [];
  // Node spreads one large object over another ten times more slowly than it assigns.
  /** @type {Map<string, any>} */
  const byId = new Map(stops.map((stop) => [stop.id, Object.assign({}, stop, NO_WORK)]));
  const rows = db.all(
    `SELECT ${stopIdSql} AS stopId, operations.id, body, services, at, placement, user_id,
      display_name, by_office,
      CASE WHEN erased THEN 'erased' WHEN remote_handle IS NOT NULL THEN 'full'
        WHEN photos.id IS NOT NULL THEN 'preview' ELSE 'record' END AS received
    FROM operations JOIN users ON users.id = user_id LEFT JOIN photos ON photos.id = operations.id
    WHERE ${stopIdSql} IN (SELECT value FROM json_each(?)) AND ${condition} ORDER BY position`,
    ...[JSON.stringify([...byId.keys()]), ...parameters],
  );
  for (const { stopId, body, at, placement, user_id, display_name, by_office } of rows) {
    const author = { authorId: user_id, authorName: display_name, byOffice: by_office === 1 };
    const stamp = { at, placement, ...author };
    byId.set(stopId, applyOperation(byId.get(stopId), JSON.parse(body), stamp));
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

/** The stop that the phone named, which the server may not have. */
const NAMED_STOP = "body ->> 'stopId'";

/**
 * @template {Omit<ScheduledStop, 'crewId' | 'propertyId'>} Scheduled
 * @param {Business} business
 * @param {Scheduled[]} stops
 */
export const withWork = (business, stops) => replay(business, stops, 'stop_id', 'TRUE');

/**
 * @template {{ id: string }} Missing
 * @param {Business} business
 * @param {Missing[]} stops
 */
export const withUnplacedWork = (business, stops) =>
  replay(
    business,
    stops.map((stop) => ({ ...stop, placement: 0 })),
    NAMED_STOP,
    'stop_id IS NULL',
  );

/**
 * @param {Business} business
 * @param {string} id
 */
export function scheduledStop(business, id) {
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
 * An operation's stop, which is null while that is missing, and the stop that its phone named.
 * @param {Business} business
 * @returns {{ type: string, stopId: string | null, namedId: string, receivedAt: number } | undefined}
 */
export const storedWork = ({ db }, id = '') =>
  db.all(
    `SELECT type, stop_id AS stopId, ${NAMED_STOP} AS namedId, received_at AS receivedAt
    FROM operations WHERE id = ?`,
    id,
  )[0];

/**
 * A stop with only the operation applied that another amends, which is all that it takes to judge
 * that other. A note may be of any visit to the same yard. Where a restore has lost either visit,
 * nobody can tell the yard, and the phone is believed.
 * @param {Business} business
 * @param {{ id: string, propertyId?: string }} stop It has no property if it is a missing one.
 */
export function stopToJudge(business, stop, targetId = '') {
  const note = storedWork(business, targetId);
  const isOfYard =
    note?.type === 'note' &&
    (!stop.propertyId ||
      note.stopId !== note.namedId ||
      scheduledStop(business, note.namedId).propertyId === stop.propertyId);
  /** @type {typeof stop} */
  const visit = isOfYard ? { id: note.namedId } : stop;
  const stopIdSql = visit.propertyId ? 'stop_id' : NAMED_STOP;
  return replay(business, [visit], stopIdSql, 'operations.id = ?', targetId)[0];
}

/**
 * The number of a stop's placement on a crew and day. A restore may have forgotten that one, and
 * then it is added, without moving the stop. The stop's own crew stands in for one that is gone.
 * @param {Business} business
 * @param {ScheduledStop} stop
 * @param {{ crewId: string, date: string }} place
 */
export function placementAt(business, stop, place) {
  // A plan's visit that lies far ahead is not a row yet.
  if (placementsOf(business, stop.id).length === 0) {
    writeRecords(business, recordsWithIds(business, [stop.id]));
  }
  const isCrewKnown = listCrews(business).some(({ id }) => id === place.crewId);
  const route = { crewId: isCrewKnown ? place.crewId : stop.crewId, date: place.date };
  const isThere = sameRoute(stop, route) && stop.status !== 'completed';
  return isThere ? stop.placement : addPlacement(business, stop.id, route);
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
