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

/**
 * The address that the provider vouches for today, in lower case.
 * @param {string} issuer
 * @param {Record<string, unknown>} claims
 */
export function verifiedEmail(issuer, claims) {
  const email = z.email().safeParse(claims.email).data?.toLowerCase();
  if (!email) return null;
  // A directory's administrator can type any address in. This says that they own its domain.
  if (isMicrosoft(issuer)) return claims.xms_edov === true ? email : null;
  // Google checked any other address only once, and it may have changed hands since.
  if (isGoogle(issuer) && !claims.hd && !email.endsWith('@gmail.com')) return null;
  return claims.email_verified === true ? email : null;
}
