/** The ways in for someone who has no password yet, or has forgotten it. */
import { Refusal, refuse } from '../Refusal.js';
import { administratorIds, existingUser, insertUser, storedAccount } from './accounts.js';
import { checkLink, issueLink, spendLink } from './links.js';
import { hashNewPassword, setPasswordHash, storePassword } from './passwords.js';
import { endSessions } from './tokens.js';

/**
 * @import { Account } from './accounts.js'
 * @import { Business } from '../db/business.js'
 */

/**
 * @param {Business} business
 * @param {Omit<Account, 'password'>} account
 */
export const inviteUser = (business, account) =>
  business.db.transaction(() => {
    const user = insertUser(business, account, null);
    return { user, link: issueLink(business, 'invitation', user.id) };
  });

/**
 * The old password stops working now. Their phones read nothing more, and may send what they hold.
 * @param {Business} business
 * @param {string} id
 * @param {string} [sparedSession] The session that asked, which goes on.
 */
export const resetPassword = (business, id, sparedSession) =>
  business.db.transaction(() => {
    const user = existingUser(business, id);
    if (storedAccount(business, id).deactivatedAt !== null) {
      throw new Refusal('conflict', `${user.displayName} is deactivated. Reactivate them first.`);
    }
    setPasswordHash(business, id, null);
    endSessions(business, id, { maySend: true, spared: sparedSession });
    return { user, link: issueLink(business, 'invitation', id) };
  });

/**
 * @param {Business} business
 * @param {string} token
 */
export const inviteeOf = (business, token) =>
  existingUser(business, checkLink(business, 'invitation', token).userId);

/**
 * @param {Business} business
 * @param {string} token
 * @param {string} password
 */
export async function acceptInvitation(business, token, password) {
  const passwordHash = await hashNewPassword(password);
  return business.db.transaction(() => {
    const { userId } = spendLink(business, 'invitation', token);
    storePassword(business, userId, passwordHash);
    return existingUser(business, userId);
  });
}

/**
 * Null once the business has an administrator.
 * @param {Business} business
 */
export const issueSetupLink = (business) =>
  administratorIds(business).length > 0 ? null : issueLink(business, 'setup', null);

/**
 * @param {Business} business
 * @param {string} token
 */
export function checkSetupLink(business, token) {
  checkLink(business, 'setup', token);
  // The command line can make the first administrator too.
  if (administratorIds(business).length > 0) throw refuse('linkUsed');
}

/**
 * @param {Business} business
 * @param {string} token
 * @param {{ email: string, name: string, password: string }} account
 */
export async function addFirstAdministrator(business, token, { email, name, password }) {
  const passwordHash = await hashNewPassword(password);
  return business.db.transaction(() => {
    checkSetupLink(business, token);
    spendLink(business, 'setup', token);
    return insertUser(business, { email, name, admin: true }, passwordHash);
  });
}
