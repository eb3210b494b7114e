/** The server as the client of the business's OpenID Connect provider. */
import * as client from 'openid-client';
import { choosesAccounts, verifiedEmail } from './openidClaims.js';

/**
 * @typedef {{ state: string, nonce: string, codeVerifier: string, redirectUri: string }} Checks
 * @typedef {{ issuer: string, subject: string, email: string | null, fault?: string }} Identity
 *   The email is null unless the provider vouches for it, and `fault` then says why.
 */

const SETTINGS = ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'];
const LOOPBACK = ['127.0.0.1', '[::1]', 'localhost'];
// Shorter than a phone's own wait, so that it hears who is down.
const TIMEOUT_S = 8;

/** @param {string} setting */
function issuerUrl(setting) {
  const url = URL.canParse(setting) ? new URL(setting) : null;
  if (url?.protocol === 'https:') return url;
  if (url?.protocol === 'http:' && LOOPBACK.includes(url.hostname)) return url;
  throw new Error('OIDC_ISSUER must be an https address, such as https://accounts.google.com.');
}

/**
 * Null when the business has no provider. Nothing is fetched until someone signs in.
 * @param {NodeJS.ProcessEnv} env
 */
export function openidProvider(env) {
  const missing = SETTINGS.filter((name) => !env[name]);
  if (missing.length === SETTINGS.length) return null;
  if (missing.length > 0) {
    throw new Error(`The business account also needs ${missing.join(' and ')}.`);
  }
  const [setting, clientId, secret] = SETTINGS.map((name) => String(env[name]).trim());
  const issuer = issuerUrl(setting);

  // Asked at each step, so that a provider that is down is known before the user is sent there.
  const discover = () =>
    client.discovery(issuer, clientId, secret, undefined, {
      timeout: TIMEOUT_S,
      execute: issuer.protocol === 'http:' ? [client.allowInsecureRequests] : [],
    });

  return {
    /** @param {string} redirectUri */
    async begin(redirectUri) {
      /** @type {Checks} */
      const checks = {
        state: client.randomState(),
        nonce: client.randomNonce(),
        codeVerifier: client.randomPKCECodeVerifier(),
        redirectUri,
      };
      const url = client.buildAuthorizationUrl(await discover(), {
        redirect_uri: redirectUri,
        scope: 'openid email',
        state: checks.state,
        nonce: checks.nonce,
        code_challenge: await client.calculatePKCECodeChallenge(checks.codeVerifier),
        code_challenge_method: 'S256',
        // On a shared phone, the browser still remembers whoever signed in last.
        prompt: choosesAccounts(issuer.href) ? 'select_account' : 'login',
      });
      return { url: url.href, checks };
    },

    /**
     * @param {Checks} checks
     * @param {string} query What the provider sent back, from its question mark on.
     * @returns {Promise<Identity>}
     */
    async identify({ state, nonce, codeVerifier, redirectUri }, query) {
      const config = await discover();
      const tokens = await client.authorizationCodeGrant(config, new URL(redirectUri + query), {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      });
      const claims = /** @type {client.IDToken} */ (tokens.claims());
      // The standard lets a provider keep the email out of the ID token.
      const profile =
        claims.email || !config.serverMetadata().userinfo_endpoint
          ? claims
          : await client.fetchUserInfo(config, tokens.access_token, claims.sub);
      return { issuer: claims.iss, subject: claims.sub, ...verifiedEmail(claims.iss, profile) };
    },
  };
}

const OUTAGES = ['server_error', 'temporarily_unavailable'];
const NO_PROPER_ANSWER = [
  'OAUTH_TIMEOUT',
  'OAUTH_RESPONSE_IS_NOT_CONFORM',
  'OAUTH_RESPONSE_IS_NOT_JSON',
  'OAUTH_PARSE_ERROR',
];

/**
 * The problem code for a failure of `begin` or `identify`.
 * @param {Error & { code?: string, error?: string }} failure
 */
export function problemCodeOf(failure) {
  if (failure.error === 'access_denied') return 'signInCancelled';
  // fetch reports a host that cannot be reached as a TypeError.
  const isDown =
    failure instanceof TypeError ||
    OUTAGES.includes(failure.error ?? '') ||
    NO_PROPER_ANSWER.includes(failure.code ?? '');
  return isDown ? 'providerDown' : 'signInRefused';
}
