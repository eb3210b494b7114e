/** Sends one request, and decides what its reply, or the lack of one, means. */
import axios from 'axios';
import { z } from 'zod';
import { Failure } from '../rules/failure.js';
import { parseJson } from '../rules/json.js';
import { WIRE_VERSION } from '../rules/limits.js';
import { problemSchema, withoutEnglish } from '../rules/problems.js';
import { createReach } from './reach.js';

const REQUEST_STALL_MS = 20_000;
// Progress is blind to bytes that wait in the socket's buffer, and on one bar they wait long.
const UPLOAD_STALL_MS = 60_000;
const MAY_PASS = [408, 426, 429];

const errorSchema = z.object({ error: problemSchema.required({ message: true }) });

/**
 * @import { PhotoFiles, Upload } from '../device/contracts.js'
 * @typedef {{ status: number, body: any }} Reply
 * @typedef {import('axios').AxiosRequestConfig & { stallMs?: number, signal?: AbortSignal }} Call
 *   A call with its own `stallMs` is expected to be quiet, as a long poll is.
 */

/**
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {string} options.appVersion
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {import('axios').AxiosAdapter} [options.adapter] Replaces the platform's HTTP stack.
 */
export function createTransport({ serverUrl, appVersion, clock, adapter }) {
  const baseURL = `${serverUrl}/api`;
  const ownHeaders = () => ({
    'x-app-version': appVersion,
    'x-wire-version': `${WIRE_VERSION}`,
    // A server whose own clock is far off can then tell, and does not sign the phone out.
    'x-phone-time': `${clock.now()}`,
  });
  const http = axios.create({
    baseURL,
    adapter,
    responseType: 'text',
    validateStatus: null,
  });

  /**
   * Gives up when nothing has moved for `stallMs`, however long the whole takes.
   * @param {number} stallMs
   * @param {(signal: AbortSignal, moved: () => void) => Promise<Reply>} start
   * @param {AbortSignal} [unwanted]
   * @returns {Promise<Reply | null>}
   */
  async function untilStalled(stallMs, start, unwanted) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let cancelTimer = () => {};
    let finished = false;
    const moved = () => {
      cancelTimer();
      if (!finished) cancelTimer = clock.after(stallMs, abort);
    };
    moved();
    if (unwanted?.aborted) abort();
    unwanted?.addEventListener('abort', abort);
    const reply = await start(controller.signal, moved).catch(() => null);
    finished = true;
    cancelTimer();
    return reply;
  }

  /** @param {Call} call */
  const request = ({ stallMs = REQUEST_STALL_MS, ...config }) =>
    untilStalled(
      stallMs,
      async (signal, moved) => {
        const headers = { ...ownHeaders(), ...config.headers };
        const watch = { signal, onUploadProgress: moved, onDownloadProgress: moved };
        const { status, data } = await http.request({ ...config, ...watch, headers });
        return { status, body: data };
      },
      config.signal,
    );

  const reach = createReach(clock, (stallMs) => request({ url: '/health', stallMs }));

  /** @param {Reply | null} reply */
  async function failureOf(reply) {
    const error = parseJson(errorSchema, reply?.body)?.error;
    if (reply && error) {
      reach.noteAnswer();
      const mayPass = reply.status >= 500 || MAY_PASS.includes(reply.status);
      const kind = reply.status === 401 ? 'signedOut' : mayPass ? 'busy' : 'refused';
      return new Failure(kind, withoutEnglish(error));
    }
    // Not our server's words, so only the server can tell whether this request was at fault.
    const outage = await reach.probe();
    if (outage) return new Failure('offline', { code: outage });
    if (!reply) return new Failure('busy', { code: 'noAnswer' });
    if (reply.status === 413) return new Failure('refused', { code: 'proxyTooLarge' });
    return new Failure('busy', { code: 'strangeAnswer', params: { status: reply.status } });
  }

  /**
   * @template Value
   * @param {z.ZodType<Value>} schema
   * @param {Reply | null} reply
   */
  async function expect(schema, reply) {
    const value = reply?.status === 200 ? parseJson(schema, reply.body) : null;
    if (value === null) throw await failureOf(reply);
    reach.noteAnswer();
    return value;
  }

  return {
    reach,
    isReachable: async () => (await reach.probe()) === null,

    /**
     * The reply's value if it is a success of the expected shape; throws a Failure otherwise.
     * @template Value
     * @param {z.ZodType<Value>} schema
     * @param {Call} call
     */
    async call(schema, call) {
      const reply = await (call.stallMs ? request(call) : reach.checkIfSlow(request(call)));
      if (call.signal?.aborted) throw new Failure('busy', { code: 'noAnswer' });
      return expect(schema, reply);
    },

    /**
     * As `call`, for files.
     * @template Value
     * @param {z.ZodType<Value>} schema
     * @param {PhotoFiles['upload']} uploader
     * @param {Omit<Upload, 'signal' | 'onProgress'> & Partial<Pick<Upload, 'onProgress'>>} upload
     *   One that reports no progress is small, and should not take long.
     */
    async upload(schema, uploader, { url, onProgress, ...parts }) {
      const sending = untilStalled(UPLOAD_STALL_MS, (signal, moved) =>
        uploader({
          ...parts,
          url: baseURL + url,
          headers: { ...ownHeaders(), ...parts.headers },
          signal,
          onProgress(fraction) {
            moved();
            onProgress?.(fraction);
          },
        }),
      );
      return expect(schema, await (onProgress ? sending : reach.checkIfSlow(sending)));
    },
  };
}

/** @typedef {ReturnType<typeof createTransport>} Transport */
