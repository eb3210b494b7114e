/** Text that a user has typed and not yet saved. It outlasts a session, as their outbox does. */

export const DRAFTS_ROOT = 'draft/';

/**
 * @param {import('../device/contracts.js').Storage} storage
 * @param {string} userId
 * @param {import('./delivery.js').Delivery['inTurn']} inTurn
 */
export function createDrafts(storage, userId, inTurn) {
  const prefix = `${DRAFTS_ROOT}${userId}/`;
  return {
    /** @param {string} key */
    readDraft: (key) =>
      inTurn(async () => (await storage.getMany([prefix + key]))[prefix + key] ?? ''),

    /**
     * @param {string} key
     * @param {string} text An empty one removes the draft.
     */
    saveDraft: (key, text) =>
      inTurn(() =>
        text ? storage.setMany({ [prefix + key]: text }) : storage.removeMany([prefix + key]),
      ),
  };
}
