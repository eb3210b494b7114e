/** Who is signed in. Opens that user's sync, and closes it when the session ends. */
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createAuthorizer, revoke, signIn } from '../api/auth.js';
import { createCrewApi } from '../api/crewApi.js';
import { createTransport } from '../api/transport.js';
import { parseJson } from '../rules/json.js';
import { messageOf, NO_CREW } from '../rules/words.js';
import { openCrewSync } from '../sync/crewSync.js';
import { readCache, wipeCache, writeCache } from '../sync/routeCache.js';

/**
 * @import { CrewSync } from '../sync/crewSync.js'
 * @typedef {{ phase: 'opening' }
 *   | { phase: 'unopenable', reason: string }
 *   | { phase: 'signedOut', expired: boolean }
 *   | { phase: 'signedIn', crew: CrewSync }} SessionState
 */

const secretSchema = z.object({ userId: z.string(), refreshToken: z.string() });

/**
 * @param {object} options
 * @param {import('../device/contracts.js').Device} options.device
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {import('axios').AxiosAdapter} [options.adapter]
 */
export function createSession({ device, clock, adapter }) {
  const { storage, secrets } = device;
  const transport = createTransport({ serverUrl: device.serverUrl, clock, adapter });
  const store = createStore(() => /** @type {SessionState} */ ({ phase: 'opening' }));
  /** @param {SessionState} state */
  const show = (state) => store.setState(state, true);
  /** @type {{ refreshToken: string, close: () => Promise<void> } | null} */
  let active = null;

  /**
   * @param {import('../rules/snapshot.js').Snapshot} snapshot
   * @param {Pick<Parameters<typeof createAuthorizer>[0], 'refreshToken' | 'access'>} tokens
   */
  async function begin(snapshot, { refreshToken, access }) {
    const files = device.photoFilesOf(snapshot.user.id);
    // A late refusal must not end whichever session has begun since.
    const onExpired = () => active?.refreshToken === refreshToken && end({ expired: true });
    const authorized = createAuthorizer({ transport, clock, refreshToken, access, onExpired });
    const crew = await openCrewSync({
      snapshot,
      api: createCrewApi({ transport, authorized, uploader: files.upload, clock }),
      storage,
      files,
      newId: device.newId,
      clock,
    });
    const unwatch = [
      device.watchNetwork(crew.networkChanged),
      device.watchForeground(crew.catchUp),
    ];
    active = {
      refreshToken,
      close() {
        for (const stop of unwatch) stop();
        return crew.close();
      },
    };
    crew.catchUp();
    show({ phase: 'signedIn', crew });
  }

  async function close() {
    const closing = active;
    active = null;
    await closing?.close();
  }

  /** Wipes the tokens and the cached routes. The outbox stays. @param {{ expired: boolean }} why */
  async function end({ expired }) {
    try {
      // Losing the token is what ends the session; after a crash, the next start does the rest.
      await Promise.all([secrets.clear(), close()]);
      await wipeCache(storage);
      show({ phase: 'signedOut', expired });
    } catch (error) {
      show({ phase: 'unopenable', reason: messageOf(error) });
    }
  }

  return {
    store,
    close,

    /** Resumes the stored session, with or without signal. */
    async open() {
      show({ phase: 'opening' });
      try {
        const [snapshot, stored] = await Promise.all([readCache(storage), secrets.read()]);
        const secret = parseJson(secretSchema, stored);
        // On iOS the keychain outlives the app, so a token alone is no session.
        if (secret && snapshot?.user.id === secret.userId) await begin(snapshot, secret);
        else await end({ expired: false });
      } catch (error) {
        show({ phase: 'unopenable', reason: messageOf(error) });
      }
    },

    /** Rejects with words for the user. @param {{ email: string, password: string }} credentials */
    async signIn(credentials) {
      const { user, refreshToken, ...access } = await signIn(transport, credentials);
      try {
        if (!user.crewId) throw new Error(NO_CREW);
        const snapshot = { user, days: [] };
        await writeCache(storage, snapshot);
        await secrets.write(JSON.stringify({ userId: user.id, refreshToken }));
        await begin(snapshot, { refreshToken, access });
      } catch (error) {
        revoke(transport, refreshToken);
        throw error;
      }
    },

    async signOut() {
      if (!active) return;
      const { refreshToken } = active;
      await end({ expired: false });
      revoke(transport, refreshToken);
    },
  };
}

/** @typedef {ReturnType<typeof createSession>} Session */
