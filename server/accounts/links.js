/** One-time links: an invitation to choose a password, or the first administrator's setup. */
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { refuse } from '../Refusal.js';
import { hashOf, isUnexpired, randomToken } from './tokens.js';

/**
 * @import { Business } from '../db/business.js'
 * @typedef {'invitation' | 'setup'} LinkKind
 * @typedef {{ path: string, expiresAt: string }} Link
 */

export const LINK_DAYS = 3;
const LINK_MS = LINK_DAYS * 86_400_000;

// A browser never sends the fragment, so no log holds the token and no link preview can spend it.
const PATH_BEFORE_TOKEN = { invitation: '/#invite=', setup: '/office/setup#' };

/**
 * @param {Business} business
 * @param {string | null} userId Null for the setup link.
 */
export function endLinks({ db }, userId) {
  db.run('UPDATE links SET expires_at = 0 WHERE user_id IS ?', userId);
}

/** @param {Business} business */
export const endAllLinks = ({ db }) => db.run('UPDATE links SET expires_at = 0');

/**
 * Ends the link that was made before it.
 * @param {Business} business
 * @param {LinkKind} kind
 * @param {string | null} userId
 * @returns {Link}
 */
export function issueLink(business, kind, userId) {
  const { db, now } = business;
  const token = randomToken();
  const expiresAt = now() + LINK_MS;
  db.transaction(() => {
    endLinks(business, userId);
    db.run(
      'INSERT INTO links (hash, kind, user_id, expires_at) VALUES (?, ?, ?, ?)',
      ...[hashOf(token), kind, userId, expiresAt],
    );
  });
  return { path: PATH_BEFORE_TOKEN[kind] + token, expiresAt: utcTimestamp(expiresAt) };
}

/**
 * Refuses a link that is not good, and spends nothing.
 * @param {Business} business
 * @param {LinkKind} kind
 * @param {string} token
 * @returns {{ userId: string }}
 */
export function checkLink(business, kind, token) {
  const sql = 'SELECT user_id, expires_at, used_at FROM links WHERE hash = ? AND kind = ?';
  const [link] = business.db.all(sql, hashOf(token), kind);
  if (!link) throw refuse('linkInvalid');
  if (link.used_at !== null) throw refuse('linkUsed');
  if (!isUnexpired(business, link.expires_at, LINK_MS)) throw refuse('linkExpired');
  return { userId: link.user_id };
}

/**
 * Call it in the transaction that does what the link is for.
 * @param {Business} business
 * @param {LinkKind} kind
 * @param {string} token
 */
export function spendLink(business, kind, token) {
  const link = checkLink(business, kind, token);
  business.db.run('UPDATE links SET used_at = ? WHERE hash = ?', business.now(), hashOf(token));
  return link;
}
