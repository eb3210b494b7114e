/** What people who are not signed in have left on this phone: unsent work, copies and drafts. */
import { COPIES_ROOT } from './copies.js';
import { DRAFTS_ROOT } from './drafts.js';
import { OUTBOX_ROOT, unsentByUser } from './outbox.js';
import { removeUnder } from './storage.js';

/**
 * @import { Storage } from '../device/contracts.js'
 * @typedef {{ name: string | null, count: number, needsSignIn: boolean }} WaitingWork
 */

const NAMES_ROOT = 'name/';
const ROOTS = [OUTBOX_ROOT, COPIES_ROOT, DRAFTS_ROOT, NAMES_ROOT];

/**
 * So that Sign-in can say whose work waits. Without it, that is "someone".
 * @param {Storage} storage
 * @param {import('../rules/snapshot.js').User} user
 */
export const rememberName = (storage, { id, displayName }) =>
  storage.setMany({ [NAMES_ROOT + id]: displayName }).catch(() => {});

/**
 * Also forgets the names of those who have no work waiting.
 * @param {Storage} storage
 * @param {(userId: string) => boolean} isBeingSent
 * @returns {Promise<WaitingWork[]>}
 */
export async function waitingWork(storage, isBeingSent) {
  const counts = [...(await unsentByUser(storage))];
  const keys = counts.map(([userId]) => NAMES_ROOT + userId);
  await removeUnder(storage, NAMES_ROOT, keys);
  const names = await storage.getMany(keys);
  return counts.map(([userId, count]) => ({
    name: names[NAMES_ROOT + userId] ?? null,
    count,
    needsSignIn: !isBeingSent(userId),
  }));
}

/** @param {Storage} storage */
export async function usersOnPhone(storage) {
  const keys = (await storage.getAllKeys()).filter((key) =>
    ROOTS.some((root) => key.startsWith(root)),
  );
  return [...new Set(keys.map((key) => key.split('/')[1]))];
}

/**
 * Removes every trace of an account that the office has erased.
 * @param {Pick<import('./delivery.js').Tools, 'storage' | 'files' | 'copies'>} tools
 * @param {string} userId
 */
export async function wipeUser({ storage, files, copies }, userId) {
  for (const name of await files.list()) await files.remove(name);
  const copyIds = (await copies.of(userId)).map(({ id }) => id);
  await copies.drop(userId, copyIds);
  for (const root of ROOTS) await removeUnder(storage, root + userId);
}
