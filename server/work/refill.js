/** Tells a phone which of its kept copies the server lacks, and the office which phones have asked. */
import { COPIES_KEPT_MS } from '../../src/utils/rules/limits.js';
import { accountsWhere } from '../accounts/accounts.js';
import { backedUpUntil, lastBackup, lastRestore } from '../db/backups.js';

/**
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @typedef {{ recordIds: string[], photoIds: string[], unsent: number }} Copies
 */

/**
 * The last restore, for as long as phones can hold work from before it.
 * @param {Business} business
 */
export function recentRestore(business) {
  const restore = lastRestore(business);
  return restore && business.now() <= restore.at + COPIES_KEPT_MS ? restore : null;
}

/**
 * Changes whenever a phone could drop some of its copies.
 * @param {Business} business
 */
export function copiesMark(business) {
  const [{ count }] = business.db.all('SELECT count(*) AS count FROM photos WHERE erased');
  return `${backedUpUntil(lastBackup(business), business.now())}.${count}`;
}

/**
 * `missing` are to be sent again. `released` are in every kept backup, or were erased and must stay so.
 * @param {Business} business
 * @param {User} user
 * @param {Copies} copies
 */
export function checkCopies(business, user, { recordIds, photoIds }) {
  const [ids, withFile] = [[...recordIds, ...photoIds], new Set(photoIds)];
  const backup = lastBackup(business);
  const rows = business.db.all(
    // A backup from before the erasure brings its photo back, and then needs what was done to it.
    `SELECT work.id, work.received_at AS recordAt,
      iif(remote_handle IS NULL, NULL, photos.received_at) AS fileAt,
      erased AND (photo.id = work.id OR photo.received_at > ?) AS erased
    FROM json_each(?) AS asked CROSS JOIN operations AS work ON work.id = asked.value
    LEFT JOIN photos ON photos.id =
      iif(work.type IN ('removePhoto', 'setPhase'), work.body ->> 'photoId', work.id)
    LEFT JOIN operations AS photo ON photo.id = photos.id
    WHERE work.user_id = ?`,
    ...[backup?.madeAt ?? 0, JSON.stringify(ids), user.id],
  );
  const arrivals = new Map(
    rows.map(({ id, recordAt, fileAt, erased }) => [
      id,
      erased ? -Infinity : withFile.has(id) ? fileAt : recordAt,
    ]),
  );
  const until = backedUpUntil(backup, business.now());
  return {
    missing: ids.filter((id) => (arrivals.get(id) ?? null) === null),
    released: ids.filter((id) => (arrivals.get(id) ?? Infinity) < until),
  };
}

/**
 * @param {Business} business
 * @param {{ userId: string, sessionId: string, missing: number, waiting: number }} report
 * @returns {boolean} False unless the office is waiting for phones, after a restore.
 */
export function noteReport(business, { userId, sessionId, missing, waiting }) {
  const restore = recentRestore(business);
  if (!restore) return false;
  business.db.run(
    `INSERT INTO refill_reports (restore_id, session_id, user_id, missing, waiting, at)
    VALUES (?, ?, ?, ?, ?, ?)
    ON CONFLICT DO UPDATE SET missing = max(missing, excluded.missing), waiting = excluded.waiting
    WHERE waiting > 0 OR excluded.missing > 0`,
    ...[restore.id, sessionId, userId, missing, waiting, business.now()],
  );
  return true;
}

/**
 * Everyone on a crew, with each phone of theirs that has reported since this restore.
 * @param {Business} business
 * @param {string} restoreId
 */
export function reportsSince(business, restoreId) {
  /** @type {{ userId: string, at: number, missing: number, waiting: number }[]} */
  const reports = business.db.all(
    `SELECT user_id AS userId, at, missing, waiting FROM refill_reports WHERE restore_id = ?
    ORDER BY at`,
    restoreId,
  );
  return accountsWhere(business, 'crew_id IS NOT NULL AND deactivated_at IS NULL').map(
    ({ user: { id, displayName, crewName } }) => ({
      id,
      displayName,
      crewName,
      phones: reports.filter(({ userId }) => userId === id),
    }),
  );
}
