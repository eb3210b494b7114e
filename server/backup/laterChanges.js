/**
 * What was done after a backup to shut someone out, or to erase something. Where newer data of the
 * same business can still be read, a restore does these things again.
 */
import { existsSync } from 'node:fs';
import { accountsWhere, changeUser, eraseUser, findAccount } from '../accounts/accounts.js';
import { setPasswordHash, storedPassword } from '../accounts/passwords.js';
import { readStored } from '../db/stored.js';
import { Refusal } from '../Refusal.js';
import { erasePhoto, findPhoto } from '../work/photos.js';

/**
 * @import { Business } from '../db/business.js'
 * @typedef {'erased' | 'deactivated' | 'password' | 'administrator' | 'added'} AccountChange
 * @typedef {{ login: string, change: AccountChange, isRepeated: boolean }} LaterChange
 * @typedef {{ accounts: Record<string, any>[], erasedPhotoIds: string[] }} NewerData
 */

/**
 * Null for another business, and for a database too damaged to read: a usual reason to restore.
 * @param {string} database
 * @param {string | null} businessId
 * @returns {NewerData | null}
 */
export function readNewerData(database, businessId) {
  if (!existsSync(database)) return null;
  try {
    return readStored(database, (stored) => {
      if (stored.businessId() !== businessId) return null;
      const erased = stored.format() > 1 ? stored.all('SELECT id FROM photos WHERE erased') : [];
      return {
        accounts: stored.all('SELECT * FROM users'),
        erasedPhotoIds: erased.map(({ id }) => id),
      };
    });
  } catch {
    return null;
  }
}

/**
 * @param {Business} business
 * @param {Record<string, any>} newer The account's row in the newer data.
 * @returns {[AccountChange, (() => unknown)?][]}
 */
function changesTo(business, newer) {
  const restored = findAccount(business, newer.id);
  if (!restored) return newer.email === null ? [] : [['added']];
  if (restored.erasedAt !== null) return [];
  const { id, email, isAdmin } = restored.user;
  if (newer.email === null) return [['erased', () => eraseUser(business, id)]];

  /** @type {[AccountChange, () => unknown][]} */
  const changes = [];
  if (newer.deactivated_at && !restored.deactivatedAt) {
    changes.push(['deactivated', () => changeUser(business, email, { active: false })]);
  }
  if (isAdmin && !newer.is_admin) {
    changes.push(['administrator', () => changeUser(business, email, { admin: false })]);
  }
  if ((storedPassword(business, email)?.hash ?? null) !== newer.password_hash) {
    changes.push(['password', () => setPasswordHash(business, id, newer.password_hash)]);
  }
  return changes;
}

/**
 * @param {Business} business The restored one.
 * @param {NewerData} newer
 */
export async function repeatLaterChanges(business, { accounts, erasedPhotoIds }) {
  /** @type {LaterChange[]} */
  const changes = [];
  for (const account of accounts) {
    const known = findAccount(business, account.id);
    for (const [change, repeat] of changesTo(business, account)) {
      const one = { login: known?.user.email ?? account.email, change, isRepeated: false };
      try {
        await repeat?.();
        one.isRepeated = repeat !== undefined;
      } catch (error) {
        // The backup's last administrator must stay until there is another.
        if (!(error instanceof Refusal)) throw error;
      }
      changes.push(one);
    }
  }

  // An erasure needs an author: an administrator, or anyone where the business has none.
  const [eraser] = accountsWhere(
    business,
    'is_admin OR NOT EXISTS (SELECT 1 FROM users WHERE is_admin)',
  );
  for (const id of erasedPhotoIds) {
    if (findPhoto(business, id)) await erasePhoto(business, eraser.user, id);
  }
  return changes;
}
