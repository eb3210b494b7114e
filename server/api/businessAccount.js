/**
 * Sign-in with the business account. The server is the provider's client. Our own app gets a
 * one-time code, which only the holder of its PKCE verifier can exchange for a session.
 */
import { calculatePKCECodeChallenge } from 'openid-client';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { BUSINESS_SIGN_IN, RETURN_TO } from '../../src/utils/rules/businessSignIn.js';
import { signInByIdentity } from '../accounts/identities.js';
import { randomToken, startSession } from '../accounts/tokens.js';
import { Refusal, refuse, valid } from '../Refusal.js';
import { openidProvider, problemCodeOf } from '../services/openid.js';
import { createTickets } from '../services/openidTickets.js';
import { startOfficeSession } from './callers.js';

/**
 * @import { FastifyRequest } from 'fastify'
 * @import { Checks, Identity } from '../services/openid.js'
 * @typedef {z.infer<typeof startBody> & { checks: Checks }} Attempt
 * @typedef {{ codeChallenge: string, outcome: Identity | Refusal }} Result
 */

const OFFICE_SIGN_IN = '/office/session/business';
const CALLBACK = `${BUSINESS_SIGN_IN}/callback`;
const ATTEMPT_LIFETIME_MS = 15 * 60_000;
const CODE_LIFETIME_MS = 2 * 60_000;
// High, because a whole company signs in from the yard's one address.
const STARTS_PER_ADDRESS = { points: 300, duration: 15 * 60 };

// With the attempt gone, nothing says which app to go back to, or in which language.
const LAPSED = `This sign-in has expired or was already used. Go back to the app and start again.

Este inicio de sesión venció o ya se usó. Regresa a la app y empieza de nuevo.
`;

const startBody = z.object({
  returnTo: z.enum(RETURN_TO),
  state: z.string().regex(/^[\w-]{16,128}$/),
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
});
const finishBody = z.object({ code: z.string(), codeVerifier: z.string().min(43).max(128) });

/**
 * The user gets a code, and the owner the cause: a wrong secret looks like any other refusal.
 * @param {FastifyRequest} request
 * @param {Parameters<typeof problemCodeOf>[0]} failure
 */
function refusalFor(request, failure) {
  const code = problemCodeOf(failure);
  if (code !== 'signInCancelled') {
    request.log.error(`The business sign-in failed: ${failure.error ?? failure.message}`);
  }
  return refuse(code);
}

/** @type {import('../app.js').Routes} */
export async function businessAccountRoutes(app, { business, env }) {
  const provider = openidProvider(env);
  for (const base of [BUSINESS_SIGN_IN, OFFICE_SIGN_IN]) {
    app.get(base, async () => ({ available: provider !== null }));
  }
  if (!provider) return;

  const starts = new RateLimiterMemory(STARTS_PER_ADDRESS);
  /** @type {ReturnType<typeof createTickets<Attempt>>} */
  const attempts = createTickets(business.now, ATTEMPT_LIFETIME_MS);
  /** @type {ReturnType<typeof createTickets<Result>>} */
  const results = createTickets(business.now, CODE_LIFETIME_MS);

  for (const base of [BUSINESS_SIGN_IN, OFFICE_SIGN_IN]) {
    app.post(`${base}/start`, async (request) => {
      const asked = valid(startBody, request.body);
      await starts.consume(request.ip).catch(({ msBeforeNext }) => {
        throw refuse('tooManyAttempts', { count: Math.ceil(msBeforeNext / 60_000) });
      });
      const origin = env.PUBLIC_URL || `${request.protocol}://${request.host}`;
      const { url, checks } = await provider
        .begin(new URL(app.prefix + CALLBACK, origin).href)
        .catch((failure) => Promise.reject(refusalFor(request, failure)));
      attempts.put(checks.state, { ...asked, checks });
      return { url };
    });
  }

  app.get(CALLBACK, { exposeHeadRoute: false }, async (request, reply) => {
    const { search, searchParams } = new URL(request.url, 'http://unused');
    const attempt = attempts.take(searchParams.get('state') ?? '');
    if (!attempt) return reply.code(400).send(LAPSED);

    const { checks, codeChallenge, returnTo, state } = attempt;
    const outcome = await provider
      .identify(checks, search)
      .catch((failure) => refusalFor(request, failure));
    const code = randomToken();
    results.put(code, { codeChallenge, outcome });
    return reply.redirect(`${returnTo}#code=${code}&state=${state}`);
  });

  /** @param {FastifyRequest} request */
  async function redeem({ body, log }) {
    const { code, codeVerifier } = valid(finishBody, body);
    const result = results.take(code);
    if (result?.codeChallenge !== (await calculatePKCECodeChallenge(codeVerifier))) {
      throw refuse('signInRefused');
    }
    if (result.outcome instanceof Refusal) throw result.outcome;
    const { fault } = result.outcome;
    if (fault) log.error(`A business sign-in came without a verified email: ${fault}.`);
    return result.outcome;
  }

  app.post(`${BUSINESS_SIGN_IN}/finish`, async (request) =>
    signInByIdentity(business, await redeem(request), (user) => startSession(business, user)),
  );

  app.post(`${OFFICE_SIGN_IN}/finish`, async (request, reply) =>
    signInByIdentity(business, await redeem(request), (user) =>
      startOfficeSession(business, reply, user),
    ),
  );
}
