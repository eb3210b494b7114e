/** Firebase Cloud Messaging's HTTP v1 API, with a service account. */
import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { parseJson } from '../../src/utils/rules/json.js';
import { Refusal } from '../Refusal.js';

/**
 * @import { Clock } from '../../src/utils/rules/clock.js'
 * @typedef {{ type: 'routeDayChanged' | 'stopChanged', routeDayId: string }} MessageData
 * @typedef {{ result: 'sent' }
 *   | { result: 'deadToken' }
 *   | { result: 'refused', reason: string }
 *   | { result: 'later', reason: string, notBeforeMs: number }} Outcome
 */

const FCM_ORIGIN = 'https://fcm.googleapis.com';
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TIME_LIMIT_MS = 15_000;
const QUOTA_WAIT_MS = 60_000;

const accountSchema = z.object({
  type: z.literal('service_account'),
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().refine(isPrivateKey),
});

const errorSchema = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** @param {string} text */
function isPrivateKey(text) {
  try {
    return createPrivateKey(text).asymmetricKeyType === 'rsa';
  } catch {
    return false;
  }
}

/** @param {string} path */
function readAccount(path) {
  /** @param {string} fault */
  const refusal = (fault) =>
    new Refusal('invalid', `FIREBASE_SERVICE_ACCOUNT names ${path}, which ${fault}.`);
  let text;
  try {
    text = readFileSync(path, 'utf8');
  } catch (error) {
    throw refusal(`cannot be read (${/** @type {NodeJS.ErrnoException} */ (error).code})`);
  }
  const account = parseJson(accountSchema, text);
  if (!account) {
    throw refusal(
      "is not a service account's key. Get one under Project settings, Service accounts",
    );
  }
  return account;
}

/**
 * Only a high-priority message wakes an Android phone in a pocket, and Android demotes an app that
 * sends many of those without showing anything. So the office's changes get it, and a crewmate's
 * taps do not. Each has its own collapse key, lest the second kind replace the first on its way.
 */
const ANDROID = {
  urgent: { priority: 'HIGH', collapseKey: 'route' },
  ordinary: { priority: 'NORMAL', collapseKey: 'work' },
};

/**
 * Data only, so that nothing is shown and the phone needs no permission.
 * @param {string} token
 * @param {MessageData} data
 * @param {boolean} isUrgent
 */
const messageFor = (token, data, isUrgent) => ({
  token,
  data,
  android: { ...(isUrgent ? ANDROID.urgent : ANDROID.ordinary), ttl: '43200s' },
  apns: {
    headers: { 'apns-push-type': 'background', 'apns-priority': '5' },
    payload: { aps: { 'content-available': 1 } },
  },
});

/**
 * @param {Response} response
 * @param {number} now
 */
function retryAfterMs({ headers, status }, now) {
  const value = headers.get('retry-after') ?? '';
  const ms = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - now;
  if (ms > 0) return ms;
  return status === 429 ? QUOTA_WAIT_MS : 0;
}

/**
 * Gives null for a server that has no Firebase, and refuses settings that cannot work.
 * @param {NodeJS.ProcessEnv} env
 * @param {Clock} clock
 */
export function openFirebase({ FIREBASE_SERVICE_ACCOUNT: path, FIREBASE_URL: standIn }, clock) {
  if (!path) return null;
  if (standIn && !z.url({ protocol: /^https?$/ }).safeParse(standIn).success) {
    throw new Refusal('invalid', `FIREBASE_URL must be an http(s) address, not "${standIn}".`);
  }
  const account = readAccount(path);
  const sendUrl = `${FCM_ORIGIN}/v1/projects/${encodeURIComponent(account.project_id)}/messages:send`;
  /** @type {Set<() => void>} */
  const underWay = new Set();
  let closed = false;

  /**
   * Every request goes through here, the sign-in library's too, and is read whole in its time.
   * @param {RequestInfo | URL} address
   * @param {RequestInit} [options]
   */
  async function request(address, options) {
    if (closed) throw new Error('The server is stopping.');
    const url = standIn ? new URL(new URL(String(address)).pathname, standIn) : address;
    const aborter = new AbortController();
    const stop = () => aborter.abort(new Error('Google did not answer in time.'));
    const cancel = clock.after(TIME_LIMIT_MS, stop);
    underWay.add(stop);
    try {
      const response = await fetch(url, { ...options, redirect: 'error', signal: aborter.signal });
      return new Response(await response.text(), response);
    } finally {
      cancel();
      underWay.delete(stop);
    }
  }

  const signIn = () =>
    new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: [SCOPE],
      // The sender does the waiting between tries.
      transporterOptions: { fetchImplementation: request, retryConfig: { retry: 0 } },
    });
  let credentials = signIn();

  /**
   * @param {Response} response
   * @returns {Promise<Outcome>}
   */
  async function outcomeOf(response) {
    if (response.ok) return { result: 'sent' };
    const { status } = response;
    const { message = '', details = [] } =
      parseJson(errorSchema, await response.text())?.error ?? {};
    const code = details.find(({ errorCode }) => errorCode)?.errorCode;
    const reason = `${status} ${code ?? ''} ${message}`.replace(/ +/g, ' ').trim();

    // A 404 also means a wrong project, and a 400 a wrong message. Neither must cost the token.
    const notAToken = code === 'INVALID_ARGUMENT' && /registration token/i.test(message);
    if (code === 'UNREGISTERED' || notAToken) return { result: 'deadToken' };

    const signedOut = status === 401 && code !== 'THIRD_PARTY_AUTH_ERROR';
    if (signedOut) credentials = signIn();
    if (!signedOut && status !== 429 && status < 500) return { result: 'refused', reason };
    return { result: 'later', reason, notBeforeMs: retryAfterMs(response, clock.now()) };
  }

  return {
    /**
     * Never rejects.
     * @param {string} token
     * @param {MessageData} data
     * @param {boolean} isUrgent
     * @returns {Promise<Outcome>}
     */
    async send(token, data, isUrgent) {
      try {
        const access = await credentials.getAccessToken();
        const response = await request(sendUrl, {
          method: 'POST',
          headers: { authorization: `Bearer ${access.token}`, 'content-type': 'application/json' },
          body: JSON.stringify({ message: messageFor(token, data, isUrgent) }),
        });
        return await outcomeOf(response);
      } catch (error) {
        // Only the message: the library's errors hold the signed request.
        return { result: 'later', reason: /** @type {Error} */ (error).message, notBeforeMs: 0 };
      }
    },

    close() {
      closed = true;
      for (const stop of underWay) stop();
    },
  };
}

/** @typedef {NonNullable<ReturnType<typeof openFirebase>>} Firebase */
