/** A standing is a crew with a role on it. Work is judged by those that its author had at the tap. */
import { addDays, dateOf, utcTimestamp } from '../../src/utils/rules/dates.js';
import { HAND_IN_MS, WEEK_DAYS } from '../../src/utils/rules/limits.js';

/**
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @typedef {{ crewId: string, role: User['role'], lastDate?: string }} Standing
 */

/**
 * Call it before a user's crew or role changes, or their account ends.
 * @param {Business} business
 * @param {string} userId
 */
export function keepStanding({ db, now }, userId) {
  db.run(
    `INSERT INTO former_standings (user_id, crew_id, role, ended_at)
    SELECT id, crew_id, role, ? FROM users
    WHERE id = ? AND crew_id IS NOT NULL AND deactivated_at IS NULL`,
    ...[now(), userId],
  );
}

/**
 * A phone without signal cannot know that a standing has ended, so that one holds until the phone's
 * next read, for the days that the phone may have held.
 * @param {Business} business
 * @param {User} user
 * @param {number} at The tap's true time.
 * @param {string} [readAt]
 * @returns {Standing[]}
 */
export function standingsAt({ db, now }, user, at, readAt) {
  const sql = 'SELECT crew_id AS crewId, role, ended_at FROM former_standings WHERE user_id = ?';
  const former = db
    .all(sql, user.id)
    .filter(({ crewId, ended_at }) => {
      // A client that does not say what it knew loses nothing by a move to another crew.
      const wasMoved = user.crewId !== null && user.crewId !== crewId;
      const didNotKnow = readAt ? Date.parse(readAt) <= ended_at : wasMoved;
      return (
        (at < ended_at || didNotKnow) && (user.crewId !== null || now() <= ended_at + HAND_IN_MS)
      );
    })
    .map(({ crewId, role, ended_at }) => ({
      crewId,
      role,
      lastDate: addDays(dateOf(utcTimestamp(ended_at)), WEEK_DAYS),
    }));
  return user.crewId ? [{ crewId: user.crewId, role: user.role }, ...former] : former;
}
