/** Random tokens, kept only as hashes, so that a copy of the database signs nobody in. */
import { createHash, randomBytes } from 'node:crypto';
import { refuse } from '../Refusal.js';
import { LATE_WORK_MS } from './formerRoles.js';
import { deleteToken, findToken, saveWaitingTokens, storeTokens } from './tokenStore.js';

/**
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @import { NewToken } from './tokenStore.js'
 */

export const LIFETIME_S = { access: 15 * 60, office: 12 * 3600, refresh: 90 * 86_400 };

/**
 * @typedef {keyof typeof LIFETIME_S} TokenKind
 * @typedef {object} Session
 * @property {string} id The hash of a phone's refresh token, or of an office cookie.
 * @property {string} userId
 * @property {number} expiresAt
 * @property {number | null} seenAt When the phone last read, to the minute.
 * @property {number | null} endedAt From then on it reads nothing.
 * @property {number} sendsUntil Until when it may send its waiting work, once it has ended.
 */

export const randomToken = () => randomBytes(32).toString('base64url');

/** @param {string} token */
export const hashOf = (token) => createHash('sha256').update(token).digest('hex');

/**
 * An expiry that lies too far ahead was set while the server's clock was wrong, and counts as past.
 * @param {Business} business
 * @param {number} expiresAt
 * @param {number} lifetimeMs
 */
export const isUnexpired = ({ now }, expiresAt, lifetimeMs) =>
  now() < expiresAt && expiresAt <= now() + 2 * lifetimeMs;

/**
 * @param {Business} business
 * @param {TokenKind} kind
 * @param {string} userId
 * @param {string} token
 * @param {string} [refreshToken]
 * @returns {NewToken}
 */
const newToken = ({ now }, kind, userId, token, refreshToken) => ({
  hash: hashOf(token),
  kind,
  userId,
  parentHash: refreshToken ? hashOf(refreshToken) : null,
  expiresAt: now() + LIFETIME_S[kind] * 1000,
});

/**
 * Every way of signing in ends here, so none admits an account that has ended.
 * @param {Business} business
 * @param {NewToken[]} tokens Of one person.
 */
function issue(business, tokens) {
  const { db, now } = business;
  const [{ userId, parentHash }] = tokens;
  storeTokens(business, tokens, () => {
    const [account] = db.all('SELECT deactivated_at, erased_at FROM users WHERE id = ?', userId);
    if (account.erased_at !== null) throw refuse('accountErased');
    if (account.deactivated_at !== null) throw refuse('accountDeactivated');
    // Sessions are never deleted or shortened by the clock, which may be wrong.
    db.run("DELETE FROM tokens WHERE expires_at <= ? AND kind = 'access'", now());
    const renewal = 'UPDATE tokens SET expires_at = max(expires_at, ?) WHERE hash = ?';
    db.run(renewal, now() + LIFETIME_S.refresh * 1000, parentHash);
  });
}

/**
 * @param {Business} business
 * @param {TokenKind} kind
 * @param {string} userId
 * @param {string} [refreshToken] The session that it belongs to, whose lifetime starts again.
 */
export function issueToken(business, kind, userId, refreshToken) {
  const token = randomToken();
  issue(business, [newToken(business, kind, userId, token, refreshToken)]);
  return token;
}

/**
 * @param {Business} business
 * @param {string} userId
 * @param {string} refreshToken
 */
export const grantAccess = (business, userId, refreshToken) => ({
  accessToken: issueToken(business, 'access', userId, refreshToken),
  expiresIn: LIFETIME_S.access,
});

/**
 * Signs a phone in, and gives the sign-in reply.
 * @param {Business} business
 * @param {User} user
 */
export function startSession(business, user) {
  const [refreshToken, accessToken] = [randomToken(), randomToken()];
  issue(business, [
    newToken(business, 'refresh', user.id, refreshToken),
    newToken(business, 'access', user.id, accessToken, refreshToken),
  ]);
  return { accessToken, expiresIn: LIFETIME_S.access, refreshToken, user };
}

/**
 * A refresh token gives its session also after that has expired or ended, for the caller to judge.
 * @param {Business} business
 * @param {TokenKind} kind
 * @param {string} token
 * @returns {Session | undefined}
 */
export function sessionHolding(business, kind, token) {
  const held = findToken(business, hashOf(token));
  if (held?.kind !== kind) return undefined;
  if (kind !== 'refresh' && !isUnexpired(business, held.expiresAt, LIFETIME_S[kind] * 1000)) {
    return undefined;
  }
  const session = held.parentHash ? findToken(business, held.parentHash) : held;
  return session && { ...session, id: session.hash };
}

/**
 * @param {Business} business
 * @param {string} sessionId
 * @param {string | null} appVersion
 */
export function noteSeen({ db, now }, sessionId, appVersion) {
  const sql = `
    UPDATE tokens SET seen_at = ?, app_version = coalesce(?, app_version) WHERE hash = ?`;
  db.unlessLocked(() => db.run(sql, now(), appVersion, sessionId));
}

/**
 * @param {Business} business
 * @param {string} token
 */
export const revokeToken = (business, token) => deleteToken(business, hashOf(token));

/**
 * Ends those of a person's sessions that are still open.
 * @param {Business} business
 * @param {string} userId
 * @param {object} options
 * @param {boolean} options.maySend Gives their phones a week to send the work that they hold.
 * @param {string} [options.spared] The session that asked, which goes on.
 */
export function endSessions(business, userId, { maySend, spared = '' }) {
  const { db, now } = business;
  db.transaction(() => {
    saveWaitingTokens(business);
    // A change to the person wakes their phones and pages, which then find themselves signed out.
    db.run('UPDATE users SET sign_outs = sign_outs + 1 WHERE id = ?', userId);
    db.run(
      "DELETE FROM tokens WHERE user_id = ? AND kind = 'office' AND hash != ?",
      userId,
      spared,
    );
    db.run(
      `UPDATE tokens SET ended_at = ?, sends_until = ?, push_token = NULL
      WHERE user_id = ? AND kind = 'refresh' AND ended_at IS NULL AND hash != ?`,
      ...[now(), maySend ? now() + LATE_WORK_MS : 0, userId, spared],
    );
  });
}

/**
 * @param {Business} business
 * @param {string} userId
 * @param {number} until
 */
export function letEndedSessionsSend({ db }, userId, until) {
  const sql = 'UPDATE tokens SET sends_until = ? WHERE user_id = ? AND ended_at IS NOT NULL';
  db.run(sql, until, userId);
}

/**
 * For a lost phone: none of the person's sessions reads or sends anything more.
 * @param {Business} business
 * @param {string} userId
 * @param {string} [spared] The session that asked, which goes on.
 */
export function revokeAllTokens(business, userId, spared) {
  business.db.transaction(() => {
    endSessions(business, userId, { maySend: false, spared });
    letEndedSessionsSend(business, userId, 0);
  });
}

/**
 * After a restore, which cannot know whose phone has been signed out since.
 * @param {Business} business
 */
export function signEveryoneOut({ db, now }) {
  db.transaction(() => {
    db.run("DELETE FROM tokens WHERE kind != 'refresh'");
    db.run(
      'UPDATE tokens SET ended_at = ?, sends_until = 0, push_token = NULL WHERE ended_at IS NULL',
      now(),
    );
  });
}
