/** The business sign-in between our own app, or office page, and our server. */
import { z } from 'zod';

/** The only places that the server sends a finished sign-in to. */
export const RETURN_TO = /** @type {const} */ ({
  native: 'app.lawncarecrew://signed-in',
  browser: '/',
  office: '/office',
});

export const BUSINESS_SIGN_IN = '/auth/business';

export const availableSchema = z.object({ available: z.boolean() });
export const startedSchema = z.object({ url: z.string().regex(/^https?:\/\//) });

/** What the app keeps while the user is away at the provider. */
export const attemptSchema = z.object({
  state: z.string(),
  codeVerifier: z.string(),
  abandoned: z.boolean().optional(),
});

/**
 * The server puts its reply in the link's fragment, which no proxy logs.
 * @param {string | null} link
 */
export function replyIn(link) {
  const [, code, state] = link?.match(/#code=([\w-]+)&state=([\w-]+)$/) ?? [];
  return code ? { code, state } : null;
}
