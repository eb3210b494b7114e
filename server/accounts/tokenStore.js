/**
 * Where new tokens go. While the disk is full they wait in memory, so that people can still sign in
 * and read. They are saved at their first use after there is room.
 */
import { isDiskFull } from '../db/diskFull.js';

/**
 * @import { Business } from '../db/business.js'
 * @typedef {object} NewToken
 * @property {string} hash
 * @property {'access' | 'office' | 'refresh'} kind
 * @property {string} userId
 * @property {string | null} parentHash The refresh token of an access token.
 * @property {number} expiresAt
 * @typedef {NewToken & { seenAt: number | null, endedAt: number | null, sendsUntil: number }} StoredToken
 * @typedef {Map<string, NewToken & { signOuts: number }>} Unsaved
 */

/** @type {WeakMap<Business['db'], Unsaved>} */
const unsavedByDatabase = new WeakMap();

/** @param {Business} business */
function unsavedOf({ db }) {
  /** @type {Unsaved} */
  const unsaved = unsavedByDatabase.get(db) ?? new Map();
  unsavedByDatabase.set(db, unsaved);
  return unsaved;
}

/**
 * @param {Business} business
 * @param {string} userId
 * @returns {number}
 */
const signOutsOf = ({ db }, userId) =>
  db.all('SELECT sign_outs FROM users WHERE id = ?', userId)[0].sign_outs;

/**
 * @param {Business} business
 * @param {NewToken} token
 */
function insert({ db }, { hash, kind, userId, parentHash, expiresAt }) {
  db.run(
    `INSERT INTO tokens (hash, kind, user_id, parent_hash, expires_at) SELECT ?1, ?2, ?3, ?4, ?5
    WHERE ?4 IS NULL OR EXISTS (SELECT 1 FROM tokens WHERE hash = ?4) ON CONFLICT DO NOTHING`,
    ...[hash, kind, userId, parentHash, expiresAt],
  );
}

/**
 * Saves the tokens that wait, with whatever `alsoWrite` writes.
 * @param {Business} business
 * @param {() => void} [alsoWrite]
 * @returns {boolean} False if the disk is still full.
 */
export function saveWaitingTokens(business, alsoWrite) {
  const unsaved = unsavedOf(business);
  /** Another process, which cannot see this one's memory, may have signed a person out. */
  function dropSignedOut() {
    for (const { hash, userId, signOuts } of unsaved.values()) {
      if (signOuts !== signOutsOf(business, userId)) unsaved.delete(hash);
    }
  }
  // The caller's transaction may yet fail, and the tokens would then be in neither place.
  const commitsHere = !business.db.isInTransaction();
  try {
    business.db.transaction(() => {
      dropSignedOut();
      alsoWrite?.();
      for (const token of unsaved.values()) insert(business, token);
    });
  } catch (error) {
    if (commitsHere && isDiskFull(error)) return false;
    throw error;
  }
  if (commitsHere) unsaved.clear();
  return true;
}

/**
 * @param {Business} business
 * @param {NewToken[]} tokens
 * @param {() => void} alsoWrite Runs first, in the same transaction, and may refuse.
 */
export function storeTokens(business, tokens, alsoWrite) {
  const waiting = tokens.map((one) => ({ ...one, signOuts: signOutsOf(business, one.userId) }));
  const isSaved = saveWaitingTokens(business, () => {
    alsoWrite();
    for (const token of tokens) insert(business, token);
  });
  if (!isSaved) for (const token of waiting) unsavedOf(business).set(token.hash, token);
}

/**
 * @param {Business} business
 * @param {string} hash
 * @returns {StoredToken | undefined}
 */
export function findToken(business, hash) {
  const unsaved = unsavedOf(business);
  if (unsaved.has(hash)) saveWaitingTokens(business);
  const waiting = unsaved.get(hash);
  if (waiting) return { ...waiting, seenAt: null, endedAt: null, sendsUntil: 0 };
  const sql = `
    SELECT hash, kind, user_id AS userId, parent_hash AS parentHash, expires_at AS expiresAt,
      seen_at AS seenAt, ended_at AS endedAt, sends_until AS sendsUntil
    FROM tokens WHERE hash = ?`;
  return business.db.all(sql, hash)[0];
}

/**
 * @param {Business} business
 * @param {string} hash
 */
export function deleteToken(business, hash) {
  unsavedOf(business).delete(hash);
  business.db.run('DELETE FROM tokens WHERE hash = ?', hash);
}
