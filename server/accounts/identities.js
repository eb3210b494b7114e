/** Which account belongs to a person at the business's sign-in provider. */
import { refuse } from '../Refusal.js';
import { findUser, userById } from './accounts.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Identity } from '../services/openid.js'
 */

/**
 * @param {Business} business
 * @param {Identity} identity
 * @returns {string} The account's id.
 */
function linkByEmail(business, { issuer, subject, email }) {
  const { db } = business;
  if (!email) throw refuse('emailUnverified');
  const account = findUser(business, email);
  if (!account) throw refuse('noAccount');
  // An address that has passed to someone else does not bring the account with it.
  const linked = 'SELECT 1 FROM identities WHERE issuer = ? AND user_id = ?';
  if (db.all(linked, issuer, account.id).length > 0) throw refuse('signInRefused');
  const sql = 'INSERT INTO identities (issuer, subject, user_id) VALUES (?, ?, ?)';
  db.run(sql, issuer, subject, account.id);
  return account.id;
}

/**
 * @param {Business} business
 * @param {Identity} identity
 * @returns {string | undefined}
 */
const linkedUserId = ({ db }, { issuer, subject }) =>
  db.all('SELECT user_id FROM identities WHERE issuer = ? AND subject = ?', issuer, subject)[0]
    ?.user_id;

/**
 * Finds the account by a verified email the first time, and by issuer and subject ever after.
 * @param {Business} business
 * @param {Identity} identity
 */
function userWithIdentity(business, identity) {
  const user = userById(
    business,
    linkedUserId(business, identity) ?? linkByEmail(business, identity),
  );
  if (!user) throw refuse('noAccount');
  return user;
}

/**
 * Signs in whoever has this identity. A first sign-in that is refused links nothing. A later one
 * needs no transaction, and so works on a full disk.
 * @template Reply
 * @param {Business} business
 * @param {Identity} identity
 * @param {(user: import('../../src/utils/rules/snapshot.js').User) => Reply} startSession
 */
export function signInByIdentity(business, identity, startSession) {
  const signIn = () => startSession(userWithIdentity(business, identity));
  return linkedUserId(business, identity) ? signIn() : business.db.transaction(signIn);
}
