/** Random tokens, kept only as hashes, so that a copy of the database signs nobody in. */
import { createHash, randomBytes } from 'node:crypto';
import { refuse } from '../Refusal.js';

/**
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 */

export const LIFETIME_S = { access: 15 * 60, office: 12 * 3600, refresh: 90 * 86_400 };

/**
 * @typedef {keyof typeof LIFETIME_S} TokenKind
 * @typedef {object} Session
 * @property {string} id The hash of a phone's refresh token, or of an office cookie.
 * @property {string} userId
 * @property {number | null} seenAt
 */

export const randomToken = () => randomBytes(32).toString('base64url');

/** @param {string} token */
export const hashOf = (token) => createHash('sha256').update(token).digest('hex');

/**
 * Every way of signing in ends here, so none admits an account that has ended.
 * @param {Business} business
 * @param {TokenKind} kind
 * @param {string} userId
 * @param {string} [parent] The refresh token whose revocation ends this one too.
 */
export function issueToken({ db, now }, kind, userId, parent) {
  const token = randomToken();
  const expiresAt = now() + LIFETIME_S[kind] * 1000;
  db.transaction(() => {
    const [account] = db.all('SELECT deactivated_at, erased_at FROM users WHERE id = ?', userId);
    if (account.erased_at !== null) throw refuse('accountErased');
    if (account.deactivated_at !== null) throw refuse('accountDeactivated');
    db.run('DELETE FROM tokens WHERE expires_at <= ?', now());
    db.run(
      'INSERT INTO tokens (hash, kind, user_id, parent_hash, expires_at) VALUES (?, ?, ?, ?, ?)',
      ...[hashOf(token), kind, userId, parent ? hashOf(parent) : null, expiresAt],
    );
  });
  return token;
}

/**
 * Issues an access token, and restarts the refresh token's lifetime.
 * @param {Business} business
 * @param {string} userId
 * @param {string} refreshToken
 */
export function grantAccess(business, userId, refreshToken) {
  const { db, now } = business;
  return db.transaction(() => {
    const expiresAt = now() + LIFETIME_S.refresh * 1000;
    db.run('UPDATE tokens SET expires_at = ? WHERE hash = ?', expiresAt, hashOf(refreshToken));
    const accessToken = issueToken(business, 'access', userId, refreshToken);
    return { accessToken, expiresIn: LIFETIME_S.access };
  });
}

/**
 * Signs a phone in, and gives the sign-in reply.
 * @param {Business} business
 * @param {User} user
 */
export const startSession = (business, user) =>
  business.db.transaction(() => {
    const refreshToken = issueToken(business, 'refresh', user.id);
    return { ...grantAccess(business, user.id, refreshToken), refreshToken, user };
  });

/**
 * @param {Business} business
 * @param {TokenKind} kind
 * @param {string} token
 * @returns {Session | undefined}
 */
export function sessionHolding({ db, now }, kind, token) {
  const sql = `
    SELECT session.hash AS id, session.user_id AS userId, session.seen_at AS seenAt
    FROM tokens JOIN tokens AS session ON session.hash = coalesce(tokens.parent_hash, tokens.hash)
    WHERE tokens.hash = ? AND tokens.kind = ? AND tokens.expires_at > ?`;
  return db.all(sql, hashOf(token), kind, now())[0];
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
export function revokeToken({ db }, token) {
  db.run('DELETE FROM tokens WHERE hash = ?', hashOf(token));
}

/**
 * @param {Business} business
 * @param {string} userId
 * @param {string} [sparedSession] The session that asked, which goes on.
 */
export function revokeAllTokens({ db }, userId, sparedSession = '') {
  const sql = 'DELETE FROM tokens WHERE user_id = ? AND coalesce(parent_hash, hash) != ?';
  db.run(sql, userId, sparedSession);
}

/**
 * For an account that has ended. Its phones keep their tokens, with which they hand in their work.
 * @param {Business} business
 * @param {string} userId
 */
export function keepOnlyHandInTokens({ db }, userId) {
  db.run("DELETE FROM tokens WHERE user_id = ? AND kind = 'office'", userId);
  db.run('UPDATE tokens SET push_token = NULL WHERE user_id = ?', userId);
}
