/** Where Google and Microsoft differ from the standard. */
import { z } from 'zod';

/** @param {string} issuer */
const isGoogle = (issuer) => new URL(issuer).hostname === 'accounts.google.com';

/** @param {string} issuer */
const isMicrosoft = (issuer) => new URL(issuer).hostname === 'login.microsoftonline.com';

/**
 * Whether the provider offers a list of accounts. Every provider can ask to log in again.
 * @param {string} issuer
 */
export const choosesAccounts = (issuer) => isGoogle(issuer) || isMicrosoft(issuer);

// Entra sends this claim in either form.
const OWNS_DOMAIN = z.literal([true, '1']);

/**
 * The address that the provider vouches for today, in lower case, or else the reason why there is
 * none, for the server's log.
 * @param {string} issuer
 * @param {Record<string, unknown>} claims
 * @returns {{ email: string | null, fault?: string }}
 */
export function verifiedEmail(issuer, claims) {
  const email = z.email().safeParse(claims.email).data?.toLowerCase();
  /** @param {string} claim */
  const lacks = (claim) => ({
    email: null,
    fault: `the provider's claim ${claim} is ${JSON.stringify(claims[claim]) ?? 'missing'}`,
  });
  if (!email) return lacks('email');
  // A directory's administrator can type any address in. This says that they own its domain.
  if (isMicrosoft(issuer)) {
    return OWNS_DOMAIN.safeParse(claims.xms_edov).success ? { email } : lacks('xms_edov');
  }
  // Google checked any other address only once, and it may have changed hands since.
  if (isGoogle(issuer) && !claims.hd && !email.endsWith('@gmail.com')) return lacks('hd');
  return claims.email_verified === true ? { email } : lacks('email_verified');
}
