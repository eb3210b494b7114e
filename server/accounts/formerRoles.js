/** The crews and roles that people have had, for judging work that their phones send late. */

/**
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @typedef {object} FormerRole
 * @property {string} crewId
 * @property {User['role']} role
 * @property {number} endedAt
 * @property {Record<string, number>} lastReads By session, when its phone last read before the role ended.
 * @property {number | null} toldAt When one of the person's phones first read after it.
 */

/** How long a former crew, role or account still admits a phone's work. */
export const LATE_WORK_MS = 7 * 86_400_000;

/**
 * Call it before a user's crew or role changes, or their account ends.
 * @param {Business} business
 * @param {string} userId
 */
export function keepFormerRole({ db, now }, userId) {
  db.run(
    `INSERT INTO former_roles (user_id, crew_id, role, ended_at, last_reads)
    SELECT id, crew_id, role, ?, (SELECT json_group_object(hash, seen_at) FROM tokens
      WHERE user_id = users.id AND kind = 'refresh' AND seen_at IS NOT NULL)
    FROM users WHERE id = ? AND crew_id IS NOT NULL AND deactivated_at IS NULL`,
    ...[now(), userId],
  );
}

/**
 * @param {Business} business
 * @param {string} userId
 * @returns {FormerRole[]}
 */
export const formerRolesOf = ({ db }, userId) =>
  db
    .all(
      `SELECT crew_id AS crewId, role, ended_at AS endedAt, last_reads AS lastReads, told_at AS toldAt
      FROM former_roles WHERE user_id = ?`,
      userId,
    )
    .map((row) => ({ ...row, lastReads: JSON.parse(row.lastReads) }));

/**
 * Notes that a phone is being told this user's present crew and role.
 * @param {Business} business
 * @param {string} userId
 */
export function noteToldOfRole(business, userId) {
  const { db, now } = business;
  if (formerRolesOf(business, userId).every(({ toldAt }) => toldAt !== null)) return;
  const sql = 'UPDATE former_roles SET told_at = ? WHERE user_id = ? AND told_at IS NULL';
  db.unlessLocked(() => db.run(sql, now(), userId));
}
