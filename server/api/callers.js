/** Who is asking. Crew and role always come from the account as it is now, never from the request. */
import { userById } from '../data/accounts.js';
import { holderOf } from '../data/tokens.js';
import { Refusal } from '../Refusal.js';

/**
 * @import { FastifyRequest } from 'fastify'
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../data/business.js'
 * @import { TokenKind } from '../data/tokens.js'
 */

export const OFFICE_COOKIE = 'office';

/** @type {WeakMap<FastifyRequest, User>} */
const callers = new WeakMap();

/** @param {Business} business @param {TokenKind} kind @param {string} token */
export function userHolding(business, kind, token) {
  const userId = holderOf(business, kind, token);
  const user = userId && userById(business, userId);
  if (!user) throw new Refusal('unauthorized', 'Your session has ended. Sign in again.');
  return user;
}

/** @param {User} user */
export function requireAdmin(user) {
  if (!user.isAdmin) throw new Refusal('forbidden', 'Only an administrator can use the office.');
  return user;
}

/**
 * A hook that turns strangers away before their request's body is read.
 * @param {Business} business
 * @param {{ acceptRefresh?: boolean, office?: boolean }} [options]
 */
export function signedIn(business, { acceptRefresh = false, office = false } = {}) {
  /** @param {FastifyRequest} request */
  function identify(request) {
    const [scheme, token = ''] = request.headers.authorization?.split(' ') ?? [];
    if (office && !scheme)
      return userHolding(business, 'office', request.cookies[OFFICE_COOKIE] ?? '');
    return userHolding(
      business,
      acceptRefresh && scheme === 'Refresh' ? 'refresh' : 'access',
      token,
    );
  }
  /** @param {FastifyRequest} request */
  return async (request) => {
    const user = identify(request);
    callers.set(request, office ? requireAdmin(user) : user);
  };
}

/** @param {FastifyRequest} request */
export function callerOf(request) {
  const user = callers.get(request);
  if (!user) throw new Error(`${request.routeOptions.url} lacks the signedIn hook.`);
  return user;
}
