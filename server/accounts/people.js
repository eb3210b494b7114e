/** Everyone with an account, as the office and `user list` show them. */
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { accountsWhere } from './accounts.js';

/**
 * @typedef {{ seenAt: string | null, appVersion: string | null }} Phone
 * @typedef {import('../../src/utils/rules/snapshot.js').User & {
 *   active: boolean, hasPassword: boolean, linkExpiresAt: string | null, phones: Phone[],
 *   officeSessions: number, sendsUntil: string | null,
 * }} Person
 */

/** @param {number | null} ms */
const timestampOf = (ms) => (ms === null ? null : utcTimestamp(ms));

/**
 * A person's phones are those still signed in, the last to sync first. `sendsUntil` is set while a
 * phone whose session has ended may still send its waiting work.
 * @param {import('../db/business.js').Business} business
 * @param {string} [ownSession] The session that asks, which `officeSessions` does not count.
 * @returns {Person[]}
 */
export function listPeople(business, ownSession) {
  const { db, now } = business;
  const sessions = db.all(
    `SELECT hash, kind, user_id, seen_at, app_version, ended_at, sends_until FROM tokens
    WHERE kind != 'access' AND expires_at > ? ORDER BY seen_at DESC`,
    now(),
  );
  const waysIn = `
    SELECT password_hash IS NOT NULL AS has_password, (
      SELECT max(expires_at) FROM links WHERE user_id = users.id AND used_at IS NULL AND expires_at > ?
    ) AS link_expires_at
    FROM users WHERE id = ?`;

  return accountsWhere(business, 'email IS NOT NULL').map(({ user, deactivatedAt }) => {
    const [ways] = db.all(waysIn, now(), user.id);
    const theirs = sessions.filter((session) => session.user_id === user.id);
    const sendsUntil = Math.max(...theirs.map((session) => session.sends_until));
    return {
      ...user,
      active: deactivatedAt === null,
      hasPassword: ways.has_password === 1,
      linkExpiresAt: timestampOf(ways.link_expires_at),
      officeSessions: theirs.filter(({ kind, hash }) => kind === 'office' && hash !== ownSession)
        .length,
      sendsUntil: timestampOf(sendsUntil > now() ? sendsUntil : null),
      phones: theirs
        .filter(({ kind, ended_at }) => kind === 'refresh' && ended_at === null)
        .map((one) => ({ seenAt: timestampOf(one.seen_at), appVersion: one.app_version })),
    };
  });
}
