import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { signInForm } from '../../src/utils/rules/operations.js';
import { counted } from '../../src/utils/rules/words.js';
import { userWithPassword } from '../data/accounts.js';
import { grantAccess, issueToken, LIFETIME_S, revokeToken } from '../data/tokens.js';
import { Refusal, valid } from '../Refusal.js';
import { OFFICE_COOKIE, requireAdmin, userHolding } from './callers.js';

const LIMIT_WINDOW_S = 15 * 60;
const WRONG_TRIES_PER_ACCOUNT = 10;
// High, because a whole company signs in from the yard's one address.
const WRONG_TRIES_PER_ADDRESS = 300;

const refreshBody = z.object({ refreshToken: z.string() });

/** @type {import('../app.js').Routes} */
export async function authRoutes(app, { business }) {
  const duration = LIMIT_WINDOW_S;
  const byAccount = new RateLimiterMemory({ points: WRONG_TRIES_PER_ACCOUNT, duration });
  const byAddress = new RateLimiterMemory({ points: WRONG_TRIES_PER_ADDRESS, duration });

  /** @param {import('fastify').FastifyRequest} request */
  async function checkPassword({ body, ip }) {
    const credentials = valid(signInForm, body);
    // Keyed by address too, so that a stranger cannot lock a crew member out.
    const account = `${ip} ${credentials.email}`;
    // A try is charged first and refunded if right, so that a burst cannot slip through.
    await byAddress
      .consume(ip)
      .then(() => byAccount.consume(account))
      .catch(({ msBeforeNext }) => {
        const wait = counted(Math.ceil(msBeforeNext / 60_000), 'minute');
        throw new Refusal('tooManyAttempts', `Too many wrong tries. Try again in ${wait}.`);
      });
    const user = await userWithPassword(business, credentials);
    if (!user) throw new Refusal('unauthorized', 'Email or password is wrong');
    await Promise.all([byAddress.reward(ip), byAccount.delete(account)]);
    return user;
  }

  app.post('/auth/sign-in', async (request) => {
    const user = await checkPassword(request);
    return business.db.transaction(() => {
      const refreshToken = issueToken(business, 'refresh', user.id);
      return { ...grantAccess(business, user.id, refreshToken), refreshToken, user };
    });
  });

  app.post('/auth/refresh', async (request) => {
    const { refreshToken } = valid(refreshBody, request.body);
    return grantAccess(business, userHolding(business, 'refresh', refreshToken).id, refreshToken);
  });

  app.post('/auth/sign-out', async (request) => {
    revokeToken(business, valid(refreshBody, request.body).refreshToken);
    return {};
  });

  // The office page holds a cookie, because images and event streams cannot carry a header.
  const cookie = /** @type {const} */ ({ path: '/api/office', httpOnly: true, sameSite: 'strict' });

  app.post('/office/session', async (request, reply) => {
    const user = requireAdmin(await checkPassword(request));
    const token = issueToken(business, 'office', user.id);
    reply.setCookie(OFFICE_COOKIE, token, { ...cookie, secure: 'auto', maxAge: LIFETIME_S.office });
    return { user };
  });

  app.delete('/office/session', async (request, reply) => {
    revokeToken(business, request.cookies[OFFICE_COOKIE] ?? '');
    reply.clearCookie(OFFICE_COOKIE, cookie);
    return {};
  });
}
