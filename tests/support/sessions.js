/** Signing in and using links, as any program would. */
import { call } from './apiClient.js';

export const post = ({ origin }, path, body, headers) =>
  call(origin, 'POST', path, { body, headers });

export const signIn = (server, body, headers) => post(server, '/auth/sign-in', body, headers);

export const refresh = (server, { refreshToken }) =>
  post(server, '/auth/refresh', { refreshToken });

/** 'ok', or the refusal's code. */
export const outcomeOf = ({ status, body }) => (status === 200 ? 'ok' : body.error.code);

/** From a link, or from a command's output that holds one. */
export const tokenIn = (text) => text.match(/#(?:invite=)?([\w-]{43})/)[1];
