import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { z } from 'zod';
import { addDays, dateOf, utcTimestamp } from '../../src/utils/rules/dates.js';
import { WEEK_DAYS } from '../../src/utils/rules/limits.js';
import { signInForm } from '../../src/utils/rules/operations.js';
import { ROLES } from '../../src/utils/rules/snapshot.js';
import { Refusal, valid } from '../Refusal.js';
import { crewIdFor } from './crews.js';
import { revokeAllTokens } from './tokens.js';

/**
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from './business.js'
 */

const nameSchema = z.string().trim().min(1, 'Must not be empty').max(100);
const accountSchema = z.object({
  email: signInForm.shape.email.pipe(z.email()),
  name: nameSchema,
  password: signInForm.shape.password.min(8, 'Use at least 8 characters'),
  crew: nameSchema.nullable().optional(),
  role: z.enum(ROLES).optional(),
  admin: z.boolean().optional(),
});

/** @typedef {z.input<typeof accountSchema>} Account */

/** @param {Business} business @param {string} condition @param {string[]} parameters @returns {User[]} */
function usersWhere({ db }, condition, ...parameters) {
  const sql = `
    SELECT users.id, display_name AS displayName, email, crew_id AS crewId, name AS crewName, role,
      is_admin AS isAdmin
    FROM users LEFT JOIN crews ON crews.id = crew_id
    WHERE email IS NOT NULL AND ${condition} ORDER BY email`;
  return db.all(sql, ...parameters).map((user) => ({ ...user, isAdmin: user.isAdmin === 1 }));
}

/** @param {Business} business */
export const listUsers = (business) => usersWhere(business, 'TRUE');

/** @param {Business} business @param {string} id @returns {User | undefined} */
export const userById = (business, id) => usersWhere(business, 'users.id = ?', id)[0];

/** @param {Business} business @param {string} email */
export function userByEmail(business, email) {
  const [user] = usersWhere(business, 'email = ?', valid(signInForm.shape.email, email));
  if (!user) throw new Refusal('notFound', `No account has the email ${email}.`);
  return user;
}

/** @param {Business} business @param {Account} account */
export async function addUser(business, account) {
  const { email, name, password, crew, role = 'member', admin } = valid(accountSchema, account);
  const passwordHash = await hash(password);
  return business.db.transaction(() => {
    if (usersWhere(business, 'email = ?', email).length > 0) {
      throw new Refusal('conflict', `${email} already has an account.`);
    }
    const crewId = crew ? crewIdFor(business, crew) : null;
    const row = [randomUUID(), email, name, passwordHash, crewId, role, admin ? 1 : 0];
    business.db.run('INSERT INTO users VALUES (?, ?, ?, ?, ?, ?, ?)', ...row);
    return userByEmail(business, email);
  });
}

/**
 * A new password signs the user out everywhere.
 * @param {Business} business
 * @param {string} email
 * @param {Partial<Omit<Account, 'email'>>} changes
 */
export async function changeUser(business, email, changes) {
  const { db } = business;
  const { name, password, crew, role, admin } = valid(accountSchema.partial(), changes);
  const passwordHash = password && (await hash(password));
  return db.transaction(() => {
    const user = userByEmail(business, email);
    const crewId = crew === undefined ? user.crewId : crew && crewIdFor(business, crew);
    if (user.crewId && user.crewId !== crewId) {
      const today = dateOf(utcTimestamp(business.now()));
      db.run('REPLACE INTO former_crews VALUES (?, ?, ?)', user.id, user.crewId, today);
    }
    db.run(
      'UPDATE users SET display_name = ?, crew_id = ?, role = ?, is_admin = ? WHERE id = ?',
      ...[
        name ?? user.displayName,
        crewId,
        role ?? user.role,
        Number(admin ?? user.isAdmin),
        user.id,
      ],
    );
    if (passwordHash) {
      db.run('UPDATE users SET password_hash = ? WHERE id = ?', passwordHash, user.id);
      revokeAllTokens(business, user.id);
    }
    return userByEmail(business, email);
  });
}

/** Erases name, email and sign-in. The work stays, unattributed. @param {Business} business @param {string} id */
export function eraseUser(business, id) {
  const { db } = business;
  db.transaction(() => {
    revokeAllTokens(business, id);
    db.run('DELETE FROM former_crews WHERE user_id = ?', id);
    db.run(
      `UPDATE users SET email = NULL, display_name = NULL, password_hash = NULL, crew_id = NULL,
        is_admin = 0 WHERE id = ?`,
      id,
    );
  });
  // The write-ahead log still holds the old row.
  db.checkpoint();
}

/** @param {Business} business @param {{ email: string, password: string }} credentials */
export async function userWithPassword(business, { email, password }) {
  const [row] = business.db.all('SELECT id, password_hash FROM users WHERE email = ?', email);
  // An unknown email costs a hash too, so that timing does not tell who has an account.
  if (!row) return hash(password).then(() => undefined);
  return (await verify(row.password_hash, password)) ? userById(business, row.id) : undefined;
}

/**
 * A former crew counts for the week that the user's phone may have held when they left it.
 * @param {Business} business
 * @param {User} user
 * @param {{ crewId: string, date: string }} stop
 */
export function mayWorkOn({ db }, user, { crewId, date }) {
  if (user.crewId === crewId) return true;
  const sql = 'SELECT left_on FROM former_crews WHERE user_id = ? AND crew_id = ?';
  return db.all(sql, user.id, crewId).some((former) => date <= addDays(former.left_on, WEEK_DAYS));
}
