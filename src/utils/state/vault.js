/**
 * The tokens in the keychain. `present` is the signed-in user's, and `departed` holds those of ended
 * sessions that still have work to send or a token to revoke.
 */
import { z } from 'zod';
import { parseJson } from '../rules/json.js';

const loginSchema = z.object({ userId: z.string(), refreshToken: z.string() });
const secretSchema = loginSchema.partial().extend({ departed: z.array(loginSchema).default([]) });

/** @typedef {z.infer<typeof loginSchema>} Login */

/** @param {import('../device/contracts.js').Secrets} secrets */
export async function openVault(secrets) {
  const stored = parseJson(secretSchema, await secrets.read());
  const vault = {
    present: loginSchema.safeParse(stored).data ?? null,
    departed: stored?.departed ?? [],

    /**
     * @param {Login | null} present
     * @param {Login[]} departed
     */
    async save(present, departed) {
      if (!present && departed.length === 0) await secrets.clear();
      else await secrets.write(JSON.stringify({ ...present, departed }));
      Object.assign(vault, { present, departed });
    },

    /**
     * Ends a session, also on a full phone. The token that stays stored there can still send its
     * work, and is no session without the cached days.
     * @param {Login} login
     */
    async depart(login) {
      const departed = [...vault.departed, login];
      await vault
        .save(null, departed)
        .catch(() => Object.assign(vault, { present: null, departed }));
    },
  };
  return vault;
}

/** @typedef {Awaited<ReturnType<typeof openVault>>} Vault */
