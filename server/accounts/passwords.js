import { hash, verify } from '@node-rs/argon2';
import { loginKey } from '../forms/logins.js';
import { choosePasswordForm, PASSWORD_MIN_CHARACTERS } from '../../src/utils/rules/passwords.js';
import { refuse, valid } from '../Refusal.js';
import { endLinks } from './links.js';
import { endSessions } from './tokens.js';

/** @import { Business } from '../db/business.js' */

/** @param {string} password */
export async function hashNewPassword(password) {
  if (password.length < PASSWORD_MIN_CHARACTERS) throw refuse('passwordTooShort');
  return hash(valid(choosePasswordForm, { password }).password);
}

/**
 * It signs nobody out. Null leaves the account without a password.
 * @param {Business} business
 * @param {string} userId
 * @param {string | null} passwordHash
 */
export function setPasswordHash({ db }, userId, passwordHash) {
  db.run('UPDATE users SET password_hash = ? WHERE id = ?', passwordHash, userId);
}

/**
 * A new password ends the account's sessions and its open link.
 * @param {Business} business
 * @param {string} userId
 * @param {string} passwordHash
 * @param {string} [sparedSession]
 */
export function storePassword(business, userId, passwordHash, sparedSession) {
  business.db.transaction(() => {
    setPasswordHash(business, userId, passwordHash);
    endSessions(business, userId, { maySend: false, spared: sparedSession });
    endLinks(business, userId);
  });
}

/**
 * @param {Business} business
 * @param {string} login
 * @returns {{ id: string, hash: string } | undefined}
 */
export function storedPassword({ db }, login) {
  const sql = `
    SELECT id, password_hash AS hash FROM users WHERE email = ? AND password_hash IS NOT NULL`;
  return db.all(sql, loginKey(login))[0];
}

/**
 * The id of the account that this login and password open, if any.
 * @param {Business} business
 * @param {{ email: string, password: string }} credentials
 */
export async function accountOpenedBy(business, { email, password }) {
  const stored = storedPassword(business, email);
  // An unknown name costs a hash too, so that timing does not tell who has an account.
  if (!stored) return hash(password).then(() => undefined);
  const isRight = await verify(stored.hash, password);
  // The password may have been replaced while it was being checked.
  return isRight && storedPassword(business, email)?.hash === stored.hash ? stored.id : undefined;
}
