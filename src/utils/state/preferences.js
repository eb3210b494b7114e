/** What this phone remembers. It belongs to no user, and outlasts a sign-out. */
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { notSaved } from '../rules/failure.js';
import { parseJson } from '../rules/json.js';

const KEY = 'preferences';

const schema = z.object({
  language: z.enum(['en', 'es']).nullable().catch(null),
  mapView: z.boolean().catch(false),
  /** The stop that Navigate was last tapped for. The map app may end this app meanwhile. */
  navigatedTo: z.string().nullable().catch(null),
  /** The business's privacy policy, kept so that its link shows without signal too. */
  privacyUrl: z.string().catch(''),
});

/** @typedef {z.infer<typeof schema>} Preferences */

/** @param {import('../device/contracts.js').Storage} storage */
export function createPreferences(storage) {
  const store = createStore(() => schema.parse({}));
  return {
    store,

    async load() {
      const stored = parseJson(schema, (await storage.getMany([KEY]))[KEY]);
      if (stored) store.setState(stored);
    },

    /**
     * Takes effect at once, and rejects if it could not also be remembered.
     * @param {Partial<Preferences>} choice
     */
    async choose(choice) {
      store.setState(choice);
      await storage.setMany({ [KEY]: JSON.stringify(store.getState()) }).catch(notSaved);
    },
  };
}
