/** Everyone with an account, as the office and `user list` show them. */
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { accountsWhere } from './accounts.js';

/**
 * @typedef {{ seenAt: string | null, appVersion: string | null }} Phone
 * @typedef {import('../../src/utils/rules/snapshot.js').User & {
 *   active: boolean, hasPassword: boolean, linkExpiresAt: string | null, phones: Phone[],
 * }} Person
 */

/** @param {number | null} ms */
const timestampOf = (ms) => (ms === null ? null : utcTimestamp(ms));

/**
 * A person's phones are those still signed in, the last to sync first.
 * @param {import('../db/business.js').Business} business
 * @returns {Person[]}
 */
export function listPeople(business) {
  const { db, now } = business;
  const sessions = db.all(
    `SELECT user_id, seen_at, app_version FROM tokens
    WHERE kind = 'refresh' AND expires_at > ? ORDER BY seen_at DESC`,
    now(),
  );
  const waysIn = `
    SELECT password_hash IS NOT NULL AS has_password, (
      SELECT max(expires_at) FROM links WHERE user_id = users.id AND used_at IS NULL AND expires_at > ?
    ) AS link_expires_at
    FROM users WHERE id = ?`;

  return accountsWhere(business, 'email IS NOT NULL').map(({ user, deactivatedAt }) => {
    const [ways] = db.all(waysIn, now(), user.id);
    return {
      ...user,
      active: deactivatedAt === null,
      hasPassword: ways.has_password === 1,
      linkExpiresAt: timestampOf(ways.link_expires_at),
      phones: sessions
        .filter((session) => session.user_id === user.id)
        .map((one) => ({ seenAt: timestampOf(one.seen_at), appVersion: one.app_version })),
    };
  });
}
