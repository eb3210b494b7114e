/** Who is asking. Crew and role always come from the account as it is now, never from the request. */
import { storedAccount } from '../accounts/accounts.js';
import {
  issueToken,
  LIFETIME_S,
  noteSeen,
  revokeToken,
  sessionHolding,
} from '../accounts/tokens.js';
import { Refusal, refuse } from '../Refusal.js';
import { isDisputed, notePhoneClock } from './phoneClocks.js';

/**
 * @import { FastifyReply, FastifyRequest } from 'fastify'
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @import { Session, TokenKind } from '../accounts/tokens.js'
 * @typedef {{ user: User, session: Session }} Caller
 */

const SEEN_EVERY_MS = 60_000;
const APP_VERSION = /^[\w.+-]{1,32}$/;

// The office page holds a cookie, because images and event streams cannot carry a header.
const OFFICE_COOKIE = 'office';
const COOKIE = /** @type {const} */ ({ path: '/api/office', httpOnly: true, sameSite: 'strict' });

/** @type {WeakMap<FastifyRequest, Caller>} */
const callers = new WeakMap();

/**
 * @param {Business} business
 * @param {FastifyRequest} request
 * @param {TokenKind} kind
 * @param {string} token
 * @param {boolean} [takesWork] Admits a session that has ended while it may still send its work.
 * @returns {Caller}
 */
export function callerHolding(business, request, kind, token, takesWork = false) {
  const session = sessionHolding(business, kind, token);
  if (!session) throw refuse('sessionEnded');
  const { user, deactivatedAt, erasedAt } = storedAccount(business, session.userId);
  if (kind !== 'office') notePhoneClock(business, request, user.id);

  const isOpen = session.endedAt === null && deactivatedAt === null && erasedAt === null;
  const goodUntil = isOpen ? session.expiresAt : takesWork ? session.sendsUntil : 0;
  if (business.now() < goodUntil) {
    if (isOpen) return { user, session };
    const crew = deactivatedAt === null ? {} : { crewId: null, crewName: null };
    return { user: { ...user, ...crew, isAdmin: false }, session };
  }
  // The server's clock may be ahead. A phone that says so gets no access, but stays signed in.
  if (goodUntil > 0 && isDisputed(business, request, goodUntil)) throw refuse('serverBusy');
  if (erasedAt !== null) throw refuse('accountErased');
  throw refuse(deactivatedAt === null ? 'sessionEnded' : 'accountDeactivated');
}

/** @param {User} user */
export function requireAdmin(user) {
  if (!user.isAdmin) throw new Refusal('forbidden', 'Only an administrator can use the office.');
  return user;
}

/**
 * @param {Business} business
 * @param {FastifyRequest} request
 * @param {Session} session
 */
function notePhone(business, request, { id, seenAt }) {
  if (seenAt !== null && Math.abs(business.now() - seenAt) < SEEN_EVERY_MS) return;
  const version = request.headers['x-app-version'];
  try {
    noteSeen(business, id, APP_VERSION.exec(`${version ?? ''}`)?.[0] ?? null);
  } catch (error) {
    // A crew reads its route also on a full disk, or while an import holds the write lock.
    request.log.warn(error);
  }
}

/**
 * A hook that turns strangers away before their request's body is read.
 * @param {Business} business
 * @param {object} [options]
 * @param {boolean} [options.office] For administrators, who may use the office's cookie.
 * @param {boolean} [options.takesWork] For routes that only take work in. They accept a refresh token.
 */
export function signedIn(business, { office = false, takesWork = false } = {}) {
  /** @param {FastifyRequest} request */
  return async (request) => {
    const [scheme, token = ''] = request.headers.authorization?.split(' ') ?? [];
    const kind = takesWork && scheme === 'Refresh' ? 'refresh' : 'access';
    const caller =
      office && !scheme
        ? callerHolding(business, request, 'office', request.cookies[OFFICE_COOKIE] ?? '')
        : callerHolding(business, request, kind, token, takesWork);
    if (office) requireAdmin(caller.user);
    else if (!takesWork) notePhone(business, request, caller.session);
    callers.set(request, caller);
  };
}

/** @param {FastifyRequest} request */
function identified(request) {
  const caller = callers.get(request);
  if (!caller) throw new Error(`${request.routeOptions.url} lacks the signedIn hook.`);
  return caller;
}

/** @param {FastifyRequest} request */
export const callerOf = (request) => identified(request).user;

/**
 * Who sent a piece of work, and when it left the phone and reached the server.
 * @param {FastifyRequest} request
 * @param {{ sentAt: string | undefined, receivedAt: number }} times
 */
export const senderOf = (request, times) => ({ ...identified(request), ...times });

/**
 * The hash of the phone's refresh token, or of the office's cookie.
 * @param {FastifyRequest} request
 */
export const sessionIdOf = (request) => identified(request).session.id;

/**
 * Signs a browser in to the office page, and gives the reply.
 * @param {Business} business
 * @param {FastifyReply} reply
 * @param {User} user
 */
export function startOfficeSession(business, reply, user) {
  const token = issueToken(business, 'office', requireAdmin(user).id);
  reply.setCookie(OFFICE_COOKIE, token, { ...COOKIE, secure: 'auto', maxAge: LIFETIME_S.office });
  return { user };
}

/**
 * @param {Business} business
 * @param {FastifyReply} reply
 */
export function endOfficeSession(business, reply) {
  revokeToken(business, reply.request.cookies[OFFICE_COOKIE] ?? '');
  reply.clearCookie(OFFICE_COOKIE, COOKIE);
}
