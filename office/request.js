export const API = '/api/office';

class RequestError extends Error {
  /** @param {{ code: string, message: string }} error */
  constructor({ code, message }) {
    super(message);
    this.code = code;
  }
}

/** @param {unknown} error @param {string} code */
export const hasCode = (error, code) => error instanceof RequestError && error.code === code;

/** @param {string} method @param {string} path @param {File | object} [body] A route sheet, or JSON. */
export async function request(method, path, body) {
  const isSheet = body instanceof File;
  const init = body && {
    headers: { 'content-type': isSheet ? 'text/csv' : 'application/json' },
    body: isSheet ? body : JSON.stringify(body),
  };
  const reply = await fetch(API + path, { method, ...init })
    .then((response) => response.json())
    .catch(() => ({
      error: { code: 'offline', message: "Can't reach the server. Check the connection." },
    }));
  if (reply.error) throw new RequestError(reply.error);
  return reply;
}
