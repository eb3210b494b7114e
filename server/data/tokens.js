/** Random tokens, kept only as hashes, so that a copy of the database signs nobody in. */
import { createHash, randomBytes } from 'node:crypto';

/** @import { Business } from './business.js' */

export const LIFETIME_S = { access: 15 * 60, office: 12 * 3600, refresh: 90 * 86_400 };

/** @typedef {keyof typeof LIFETIME_S} TokenKind */

/** @param {string} token */
const hashOf = (token) => createHash('sha256').update(token).digest('hex');

/**
 * @param {Business} business
 * @param {TokenKind} kind
 * @param {string} userId
 * @param {string} [parent] The refresh token whose revocation ends this one too.
 */
export function issueToken({ db, now }, kind, userId, parent) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = now() + LIFETIME_S[kind] * 1000;
  const row = [hashOf(token), kind, userId, parent ? hashOf(parent) : null, expiresAt];
  db.transaction(() => {
    db.run('DELETE FROM tokens WHERE expires_at <= ?', now());
    db.run('INSERT INTO tokens VALUES (?, ?, ?, ?, ?)', ...row);
  });
  return token;
}

/** Issues an access token, and restarts the refresh token's lifetime. @param {Business} business @param {string} userId @param {string} refreshToken */
export function grantAccess(business, userId, refreshToken) {
  const { db, now } = business;
  return db.transaction(() => {
    const expiresAt = now() + LIFETIME_S.refresh * 1000;
    db.run('UPDATE tokens SET expires_at = ? WHERE hash = ?', expiresAt, hashOf(refreshToken));
    const accessToken = issueToken(business, 'access', userId, refreshToken);
    return { accessToken, expiresIn: LIFETIME_S.access };
  });
}

/** @param {Business} business @param {TokenKind} kind @param {string} token @returns {string | undefined} */
export function holderOf({ db, now }, kind, token) {
  const sql = 'SELECT user_id FROM tokens WHERE hash = ? AND kind = ? AND expires_at > ?';
  return db.all(sql, hashOf(token), kind, now())[0]?.user_id;
}

/** @param {Business} business @param {string} token */
export function revokeToken({ db }, token) {
  db.run('DELETE FROM tokens WHERE hash = ?', hashOf(token));
}

/** @param {Business} business @param {string} userId */
export function revokeAllTokens({ db }, userId) {
  db.run('DELETE FROM tokens WHERE user_id = ?', userId);
}
