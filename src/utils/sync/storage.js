/** Reads and removes stored values by the start of their keys. */

/** @import { Storage } from '../device/contracts.js' */

/** @type {(storage: Storage, prefix: string) => Promise<string[]>} */
export const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/**
 * @param {Storage} storage
 * @param {string} prefix
 * @param {string[]} [spared]
 */
export async function removeUnder(storage, prefix, spared = []) {
  const keys = (await keysUnder(storage, prefix)).filter((key) => !spared.includes(key));
  if (keys.length > 0) await storage.removeMany(keys);
}
