/** Keeps a session's requests authorised, and notices when the session has ended. */
import { z } from 'zod';
import { Failure, kindOf, problemOf } from '../rules/failure.js';
import { POLL_HOLD_MS } from '../rules/limits.js';
import { userSchema } from '../rules/snapshot.js';

/** @typedef {<Value>(send: (authorization: string) => Promise<Value>) => Promise<Value>} Authorized */

// A token must outlast the poll that it is sent with.
const EXPIRY_MARGIN_MS = POLL_HOLD_MS + 30_000;

const accessSchema = z.object({ accessToken: z.string(), expiresIn: z.number() });
export const signedInSchema = accessSchema.extend({ refreshToken: z.string(), user: userSchema });

/**
 * @param {object} options
 * @param {import('./transport.js').Transport} options.transport
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {string} options.refreshToken
 * @param {z.infer<typeof accessSchema>} [options.access] From a sign-in just made.
 * @param {(problem: import('../rules/problems.js').Problem) => unknown} options.onEnded
 *   Called when, and only when, the refresh token itself is refused.
 */
export function createAuthorizer({ transport, clock, refreshToken, access, onEnded }) {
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

  /**
   * @param {unknown} error
   * @returns {never}
   */
  function noticeEnd(error) {
    if (kindOf(error) === 'signedOut') onEnded(problemOf(error));
    throw error;
  }

  // The refresh token is not replaced on use, so a lost reply costs nothing.
  const refresh = () =>
    (refreshing ??= transport
      .call(accessSchema, { method: 'POST', url: '/auth/refresh', data: { refreshToken } })
      .then(hold, noticeEnd)
      .finally(() => (refreshing = null)));

  /**
   * Sends with the access token while that is good, and in another way when it is not.
   * @param {Authorized} otherwise
   * @returns {Authorized}
   */
  const withAccessOr = (otherwise) => async (send) => {
    const used = bearer;
    try {
      if (clock.now() < staleAt) return await send(used);
    } catch (error) {
      if (kindOf(error) !== 'signedOut') throw error;
      if (used === bearer) staleAt = -Infinity;
    }
    return otherwise(send);
  };

  return {
    refresh,
    revoke: () =>
      transport.call(z.object({}), {
        method: 'POST',
        url: '/auth/sign-out',
        data: { refreshToken },
      }),

    authorized: withAccessOr(async (send) => {
      if (clock.now() >= staleAt) await refresh();
      return send(bearer).catch((error) => {
        // The session has just proved to be alive, so a second 401 is the server's trouble.
        throw kindOf(error) === 'signedOut' ? new Failure('busy', problemOf(error)) : error;
      });
    }),

    /** Work waits for no refresh, and an account that has ended may still send it. */
    sendingWork: withAccessOr((send) => send(`Refresh ${refreshToken}`).catch(noticeEnd)),
  };
}

/** @typedef {ReturnType<typeof createAuthorizer>} Authorizer */
