import { sessionEnded, sessionNumber, sessionWorks } from './session.js';

export const API = '/api/office';

const READ_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 30_000;

class RequestError extends Error {
  /**
   * @param {{ code: string, message: string, params?: Record<string, any> }} error
   * @param {number} status Zero when our server did not answer.
   */
  constructor({ code, message, params = {} }, status) {
    super(message);
    this.code = code;
    this.params = params;
    this.status = status;
  }
}

/**
 * @param {unknown} error
 * @param {string} code
 */
export const hasCode = (error, code) => error instanceof RequestError && error.code === code;

/**
 * What a refusal says beside its message.
 * @param {unknown} error
 */
export const paramsOf = (error) => (error instanceof RequestError ? error.params : {});

/**
 * The server's fault or the network's, so trying again may help.
 * @param {unknown} error
 */
export const isOutage = (error) =>
  error instanceof RequestError && (error.status === 0 || error.status >= 500);

/** @param {boolean} writes */
function noAnswer(writes) {
  const message = writes
    ? 'The server did not answer, so this may not have been saved. Check, then try again.'
    : "Can't reach the server. Check the connection.";
  return new RequestError({ code: 'offline', message }, 0);
}

/**
 * @param {string} method
 * @param {string} path Under /api/office.
 * @param {Blob | object} [body] A file, or JSON.
 * @param {{ timeoutMs?: number, contentType?: string, writes?: boolean,
 *   headers?: Record<string, string> }} [options]
 * @returns {Promise<any>}
 */
export async function request(method, path, body, options = {}) {
  const isFile = body instanceof Blob;
  const {
    writes = method === 'PUT' || method === 'DELETE',
    timeoutMs = writes ? WRITE_TIMEOUT_MS : READ_TIMEOUT_MS,
    contentType = isFile ? 'application/octet-stream' : 'application/json',
  } = options;
  const content = body && {
    headers: { 'content-type': contentType, ...options.headers },
    body: isFile ? body : JSON.stringify(body),
  };
  const sentIn = sessionNumber();
  const { status, reply } = await fetch(API + path, {
    method,
    signal: AbortSignal.timeout(timeoutMs),
    ...content,
  })
    .then(async (response) => ({ status: response.status, reply: await response.json() }))
    .catch(() => Promise.reject(noAnswer(writes)));

  if (status < 300) {
    if (method === 'GET') sessionWorks();
    return reply;
  }
  // A proxy's error may be JSON too.
  if (!reply?.error?.code) throw noAnswer(writes);
  const error = new RequestError(reply.error, status);
  const isShutOut = method === 'GET' && (status === 401 || status === 403);
  // A slow refusal says nothing of a session that has started since.
  if (isShutOut && sentIn === sessionNumber()) sessionEnded(error.message);
  throw error;
}
