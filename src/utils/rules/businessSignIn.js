/** The business sign-in between our own app, or office page, and our server. */
import { z } from 'zod';

/** The only places that the server sends a finished sign-in to. */
export const RETURN_TO = /** @type {const} */ ({
  native: 'app.lawncarecrew://signed-in',
  browser: '/',
  office: '/office',
});

export const BUSINESS_SIGN_IN = '/auth/business';

export const offerSchema = z.object({ available: z.boolean() });
export const startedSchema = z.object({ url: z.string().regex(/^https?:\/\//) });

/** What the app keeps while the user is away at the provider. */
export const attemptSchema = z.object({
  state: z.string(),
  codeVerifier: z.string(),
  abandoned: z.boolean().optional(),
});

/**
 * The reply travels in the fragment, which no proxy logs.
 * @param {string} returnTo
 * @param {{ code: string, state: string }} reply Both are base64url.
 */
export const linkWithReply = (returnTo, { code, state }) =>
  `${returnTo}#code=${code}&state=${state}`;

/** @param {string | null} link */
export function replyIn(link) {
  const [, code, state] = link?.match(/#code=([\w-]+)&state=([\w-]+)$/) ?? [];
  return code ? { code, state } : null;
}
