/** The client's half of PKCE (RFC 7636). Hermes has no Web Crypto. */
import { sha256 } from '@noble/hashes/sha2.js';

/** @param {string} codeVerifier */
export function challengeOf(codeVerifier) {
  const digest = sha256(Uint8Array.from(codeVerifier, (letter) => letter.charCodeAt(0)));
  return btoa(String.fromCharCode(...digest))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** @param {() => string} newId Gives 21 random base64url letters; a verifier needs 43. */
export const newAttempt = (newId) => ({
  state: newId(),
  codeVerifier: newId() + newId() + newId(),
});
