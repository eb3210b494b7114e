/** Adding, changing and erasing accounts. The office page and the command line both come here. */
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { identityForm, loginKey, nameSchema } from '../forms/logins.js';
import { ROLES } from '../../src/utils/rules/snapshot.js';
import { idFrom } from '../db/ids.js';
import { Refusal, valid } from '../Refusal.js';
import { crewIdFor, listCrews } from './crews.js';
import { endLinks } from './links.js';
import { hashNewPassword, storePassword } from './passwords.js';
import { keepFormerRole, LATE_WORK_MS } from './formerRoles.js';
import { endSessions, letEndedSessionsSend } from './tokens.js';

/**
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 */

/** `crew` is a name, and starts that crew if need be. `takeLogin` takes the login from a leaver. */
export const accountSchema = identityForm.extend({
  crew: nameSchema.nullable().optional(),
  crewId: z.string().nullable().optional(),
  role: z.enum(ROLES).optional(),
  admin: z.boolean().optional(),
  takeLogin: z.boolean().optional(),
});
export const changesSchema = accountSchema.extend({ active: z.boolean() }).partial();

/**
 * @typedef {z.input<typeof accountSchema> & { password?: string }} Account
 * @typedef {z.input<typeof changesSchema> & { password?: string }} Changes
 * @typedef {{ user: User, deactivatedAt: number | null, erasedAt: number | null }} StoredAccount
 */

/**
 * Erased accounts too, whose name and sign-in are empty.
 * @param {Business} business
 * @param {string} condition
 * @param {string[]} parameters
 * @returns {StoredAccount[]}
 */
export function accountsWhere({ db }, condition, ...parameters) {
  const sql = `
    SELECT users.id, coalesce(display_name, '') AS displayName, coalesce(email, '') AS email,
      crew_id AS crewId, name AS crewName, role, is_admin AS isAdmin,
      deactivated_at AS deactivatedAt, erased_at AS erasedAt
    FROM users LEFT JOIN crews ON crews.id = crew_id
    WHERE ${condition} ORDER BY email`;
  return db.all(sql, ...parameters).map(({ deactivatedAt, erasedAt, ...user }) => ({
    user: { ...user, isAdmin: user.isAdmin === 1 },
    deactivatedAt,
    erasedAt,
  }));
}

/**
 * For an id that the database itself gave. No account's row is ever deleted, so it is there.
 * @param {Business} business
 * @param {string} id
 */
export const storedAccount = (business, id) => accountsWhere(business, 'users.id = ?', id)[0];

/** @type {(business: Business, id: string) => StoredAccount | undefined} */
export const findAccount = storedAccount;

/**
 * Those of these ids whose accounts were erased.
 * @param {Business} business
 * @param {string[]} ids
 */
export function erasedAmong(business, ids) {
  const isErased = 'erased_at IS NOT NULL AND users.id IN (SELECT value FROM json_each(?))';
  return accountsWhere(business, isErased, JSON.stringify(ids)).map(({ user }) => user.id);
}

/**
 * @param {Business} business
 * @param {string} id
 * @returns {User | undefined}
 */
export const userById = (business, id) =>
  accountsWhere(business, 'users.id = ? AND email IS NOT NULL', id)[0]?.user;

/**
 * @param {Business} business
 * @param {string} id
 */
export function existingUser(business, id) {
  const user = userById(business, id);
  if (!user) throw new Refusal('notFound', 'The server does not know this person.');
  return user;
}

/**
 * @param {Business} business
 * @param {string} email
 */
export function userByEmail(business, email) {
  const user = findUser(business, email);
  if (user) return user;
  throw new Refusal('notFound', `No account has the email, phone or user name ${email}.`);
}

/**
 * @param {Business} business
 * @param {string} email
 * @returns {User | undefined}
 */
export const findUser = (business, email) =>
  accountsWhere(business, 'email = ?', loginKey(email))[0]?.user;

/** @param {Business} business */
export const administratorIds = (business) =>
  accountsWhere(business, 'is_admin AND deactivated_at IS NULL').map(({ user }) => user.id);

/**
 * Someone must be left who can sign in to the office. An invitation that is still open may be lost.
 * @param {Business} business
 * @param {User} user
 */
export function refuseIfLastAdministrator(business, { id, displayName }) {
  const joined = accountsWhere(
    business,
    `is_admin AND deactivated_at IS NULL
      AND (password_hash IS NOT NULL OR users.id IN (SELECT user_id FROM identities))`,
  ).map(({ user }) => user.id);
  /** @param {string[]} ids */
  const isAloneIn = (ids) => ids.length === 1 && ids[0] === id;
  if (isAloneIn(administratorIds(business))) {
    throw new Refusal(
      'conflict',
      `${displayName} is the last administrator. Make someone else an administrator first.`,
    );
  }
  if (isAloneIn(joined)) {
    throw new Refusal(
      'conflict',
      `${displayName} is the last administrator who can sign in. Wait until another one has chosen a password.`,
    );
  }
}

/**
 * A login can pass from a leaver to someone else, as a company phone does. The leaver keeps their
 * name and their work, under a spare login.
 * @param {Business} business
 * @param {string} email
 * @param {Pick<Account, 'takeLogin'>} choice
 */
function claimLogin(business, email, { takeLogin }) {
  const [holder] = accountsWhere(business, 'email = ?', email);
  if (!holder) return;
  if (holder.deactivatedAt === null) {
    throw new Refusal('conflict', `${email} already has an account.`);
  }
  const { id, displayName } = holder.user;
  if (!takeLogin) {
    throw new Refusal(
      'conflict',
      `${email} belongs to the deactivated account of ${displayName}. For the same person, reactivate it instead.`,
      { leaver: displayName },
    );
  }
  let number = 1;
  while (findUser(business, `former-${number}`)) number++;
  business.db.run('UPDATE users SET email = ? WHERE id = ?', `former-${number}`, id);
  business.db.run('DELETE FROM identities WHERE user_id = ?', id);
}

/**
 * Someone who is added again after a restore gets the id that they had, and with it the work on
 * their phone. The first account's id is random, and makes this business's ids its own.
 * @param {Business} business
 * @param {string} email
 */
function newUserId(business, email) {
  const [first] = business.db.all('SELECT id FROM users ORDER BY rowid LIMIT 1');
  if (!first) return randomUUID();
  for (let attempt = 0; ; attempt++) {
    const id = idFrom(`${first.id} ${email}`, attempt);
    if (!findAccount(business, id)) return id;
  }
}

/**
 * Undefined where no crew is mentioned, and null for none.
 * @param {Business} business
 * @param {Pick<Account, 'crew' | 'crewId'>} choice
 */
function chosenCrewId(business, { crew, crewId }) {
  if (crew !== undefined) return crew === null ? null : crewIdFor(business, crew);
  if (typeof crewId === 'string' && !listCrews(business).some(({ id }) => id === crewId)) {
    throw new Refusal('notFound', 'That crew no longer exists. Pick another.');
  }
  return crewId;
}

/**
 * @param {Business} business
 * @param {Omit<Account, 'password'>} account
 * @param {string | null} passwordHash Null for someone who will choose their own.
 */
export function insertUser(business, account, passwordHash) {
  const { email, name, role = 'member', admin, ...choice } = valid(accountSchema, account);
  return business.db.transaction(() => {
    claimLogin(business, email, choice);
    const id = newUserId(business, email);
    const crewId = chosenCrewId(business, choice) ?? null;
    business.db.run(
      `INSERT INTO users (id, email, display_name, password_hash, crew_id, role, is_admin)
      VALUES (?, ?, ?, ?, ?, ?, ?)`,
      ...[id, email, name, passwordHash, crewId, role, admin ? 1 : 0],
    );
    return existingUser(business, id);
  });
}

/**
 * @param {Business} business
 * @param {Account & { password: string }} account
 */
export const addUser = async (business, account) =>
  insertUser(business, account, await hashNewPassword(account.password));

/**
 * A new password signs the user out everywhere.
 * @param {Business} business
 * @param {string} email
 * @param {Changes} changes
 */
export async function changeUser(business, email, { password, ...changes }) {
  const { db, now } = business;
  const wanted = valid(changesSchema, changes);
  const passwordHash = password === undefined ? null : await hashNewPassword(password);
  return db.transaction(() => {
    const user = userByEmail(business, email);
    const { name = user.displayName, role = user.role, admin = user.isAdmin, active } = wanted;
    const { email: login = user.email } = wanted;
    const chosen = chosenCrewId(business, wanted);
    const crewId = chosen === undefined ? user.crewId : chosen;

    if (login !== user.email) claimLogin(business, login, wanted);
    if (!admin || active === false) refuseIfLastAdministrator(business, user);
    const { deactivatedAt } = storedAccount(business, user.id);
    const isLeaving = active === false && deactivatedAt === null;
    if (isLeaving || crewId !== user.crewId || role !== user.role)
      keepFormerRole(business, user.id);

    db.run(
      `UPDATE users SET email = ?, display_name = ?, crew_id = ?, role = ?, is_admin = ?,
        deactivated_at = ? WHERE id = ?`,
      ...[login, name, crewId, role, Number(admin)],
      ...[isLeaving ? now() : active ? null : deactivatedAt, user.id],
    );
    // The business account was matched by the former email.
    if (login !== user.email) db.run('DELETE FROM identities WHERE user_id = ?', user.id);
    if (isLeaving) shutOut(business, user.id);
    if (passwordHash) storePassword(business, user.id, passwordHash);
    return existingUser(business, user.id);
  });
}

/**
 * @param {Business} business
 * @param {string} id
 */
function shutOut(business, id) {
  endSessions(business, id, { maySend: true });
  endLinks(business, id);
}

/**
 * Erases name and sign-in at once. The work stays, unattributed.
 * @param {Business} business
 * @param {string} id
 * @returns {Promise<boolean>} False while another program's read keeps the old row in the files.
 */
export function eraseUser(business, id) {
  const { db, now } = business;
  db.transaction(() => {
    const user = userById(business, id);
    if (!user) return;
    refuseIfLastAdministrator(business, user);
    keepFormerRole(business, id);
    shutOut(business, id);
    // A phone that was signed out may send too: its owner can never sign in on it again.
    const { deactivatedAt } = storedAccount(business, id);
    letEndedSessionsSend(business, id, (deactivatedAt ?? now()) + LATE_WORK_MS);
    db.run('DELETE FROM identities WHERE user_id = ?', id);
    db.run(
      `UPDATE users SET email = NULL, display_name = NULL, password_hash = NULL, crew_id = NULL,
        is_admin = 0, erased_at = ? WHERE id = ?`,
      ...[now(), id],
    );
  });
  return db.purge();
}
