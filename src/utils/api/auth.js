/** Signing in and out, and keeping a session's access token fresh. */
import { z } from 'zod';
import { Failure, kindOf } from '../rules/failure.js';
import { userSchema } from '../rules/snapshot.js';

/** @import { Transport } from './transport.js' */

const EXPIRY_MARGIN_MS = 30_000;

const accessSchema = z.object({ accessToken: z.string(), expiresIn: z.number() });
const signedInSchema = accessSchema.extend({ refreshToken: z.string(), user: userSchema });

/** @param {Transport} transport @param {{ email: string, password: string }} data */
export async function signIn({ request, expect }, data) {
  return expect(signedInSchema, await request({ method: 'POST', url: '/auth/sign-in', data }));
}

/** Never fails: signing out must work without signal. @param {Transport} transport @param {string} refreshToken */
export function revoke({ request }, refreshToken) {
  request({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } });
}

/**
 * @param {object} options
 * @param {Transport} options.transport
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {string} options.refreshToken
 * @param {z.infer<typeof accessSchema>} [options.access] From a sign-in just made.
 * @param {() => void} options.onExpired Called when, and only when, a refresh is refused.
 */
export function createAuthorizer({ transport, clock, refreshToken, access, onExpired }) {
  let bearer = '';
  let staleAt = -Infinity;
  /** @type {Promise<void> | null} */
  let refreshing = null;

  /** @param {z.infer<typeof accessSchema>} granted */
  function hold({ accessToken, expiresIn }) {
    bearer = `Bearer ${accessToken}`;
    staleAt = clock.now() + expiresIn * 1000 - EXPIRY_MARGIN_MS;
  }
  if (access) hold(access);

  // The refresh token is not replaced on use, so a lost reply costs nothing.
  function refresh() {
    refreshing ??= transport
      .request({ method: 'POST', url: '/auth/refresh', data: { refreshToken } })
      .then((reply) => transport.expect(accessSchema, reply))
      .then(hold, (error) => {
        if (kindOf(error) === 'signedOut') onExpired();
        throw error;
      })
      .finally(() => (refreshing = null));
    return refreshing;
  }

  /**
   * Runs `send` with an Authorization header, and once more after a refresh if it meets a 401.
   * @template Value
   * @param {(authorization: string) => Promise<Value>} send
   * @param {{ urgent?: boolean }} [options] An urgent request does not wait for a refresh.
   */
  return async function authorized(send, { urgent = false } = {}) {
    const isStale = clock.now() >= staleAt;
    if (isStale && !urgent) await refresh();
    const used = isStale && urgent ? `Refresh ${refreshToken}` : bearer;
    try {
      return await send(used);
    } catch (error) {
      if (kindOf(error) !== 'signedOut') throw error;
    }
    if (used === bearer || clock.now() >= staleAt) await refresh();
    return send(bearer).catch((error) => {
      // The session has just proved to be alive, so a second 401 is the server's trouble.
      throw kindOf(error) === 'signedOut' ? new Failure('busy', error.message) : error;
    });
  };
}
