/** Sends one request, and decides what its reply, or the lack of one, means. */
import axios from 'axios';
import { z } from 'zod';
import { Failure } from '../rules/failure.js';
import { parseJson } from '../rules/json.js';
import { UNREACHABLE } from '../rules/words.js';

const PROBE_STALL_MS = 8_000;
const REQUEST_STALL_MS = 20_000;
// Progress is blind to bytes that wait in the socket's buffer, and on one bar they wait long.
const UPLOAD_STALL_MS = 60_000;

const healthSchema = z.object({ service: z.literal('lawn-care-crew') });
const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/**
 * @typedef {{ status: number, body: any }} Reply
 */

/**
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {import('axios').AxiosAdapter} [options.adapter] Replaces the platform's HTTP stack.
 */
export function createTransport({ serverUrl, clock, adapter }) {
  const baseURL = `${serverUrl}/api`;
  const http = axios.create({ baseURL, adapter, responseType: 'text', validateStatus: null });

  /**
   * Gives up when nothing has moved for `stallMs`, however long the whole takes.
   * @param {number} stallMs
   * @param {(signal: AbortSignal, moved: () => void) => Promise<Reply>} start
   * @returns {Promise<Reply | null>}
   */
  async function untilStalled(stallMs, start) {
    const controller = new AbortController();
    let cancelTimer = () => {};
    let finished = false;
    const moved = () => {
      cancelTimer();
      if (!finished) cancelTimer = clock.after(stallMs, () => controller.abort());
    };
    moved();
    const reply = await start(controller.signal, moved).catch(() => null);
    finished = true;
    cancelTimer();
    return reply;
  }

  /** @param {import('axios').AxiosRequestConfig} config */
  const request = (config, stallMs = REQUEST_STALL_MS) =>
    untilStalled(stallMs, async (signal, moved) => {
      const watch = { signal, onUploadProgress: moved, onDownloadProgress: moved };
      const { status, data } = await http.request({ ...config, ...watch });
      return { status, body: data };
    });

  /** True only if our own server answers; a Wi-Fi login page does not count. */
  async function isReachable() {
    const reply = await request({ url: '/health' }, PROBE_STALL_MS);
    return parseJson(healthSchema, reply?.body) !== null;
  }

  /** @param {Reply | null} reply */
  async function failureOf(reply) {
    const error = parseJson(errorSchema, reply?.body)?.error;
    if (!reply || !error) {
      // Not our server's words, so only the server can tell whether this request was at fault.
      return (await isReachable())
        ? new Failure('busy', 'The server did not answer in time.')
        : new Failure('offline', UNREACHABLE);
    }
    if (reply.status === 401) return new Failure('signedOut', error.message);
    const mayPass = reply.status >= 500 || reply.status === 408 || reply.status === 429;
    return new Failure(mayPass ? 'busy' : 'refused', error.message);
  }

  return {
    request,
    isReachable,

    /**
     * @param {import('../device/contracts.js').PhotoFiles['upload']} uploader
     * @param {Omit<import('../device/contracts.js').Upload, 'signal'>} upload
     */
    upload: (uploader, { url, onProgress, ...parts }) =>
      untilStalled(UPLOAD_STALL_MS, (signal, moved) =>
        uploader({
          ...parts,
          url: baseURL + url,
          signal,
          onProgress(fraction) {
            moved();
            onProgress(fraction);
          },
        }),
      ),

    /**
     * The reply's value if it is a success of the expected shape; throws a Failure otherwise.
     * @template Value
     * @param {z.ZodType<Value>} schema
     * @param {Reply | null} reply
     */
    async expect(schema, reply) {
      const value = reply?.status === 200 ? parseJson(schema, reply.body) : null;
      if (value === null) throw await failureOf(reply);
      return value;
    },
  };
}

/** @typedef {ReturnType<typeof createTransport>} Transport */
