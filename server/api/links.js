/** The routes behind one-time links. The token travels in the body, never in a URL. */
import { z } from 'zod';
import {
  acceptInvitation,
  addFirstAdministrator,
  checkSetupLink,
  inviteeOf,
} from '../accounts/invitations.js';
import { startSession } from '../accounts/tokens.js';
import { valid } from '../Refusal.js';
import { requireAdmin, startOfficeSession } from './callers.js';
import { createLinkCheck } from './guessing.js';

/** @import { FastifyRequest } from 'fastify' */

const linkBody = z.object({ token: z.string() });
const acceptBody = linkBody.extend({ password: z.string() });
const setupBody = acceptBody.extend({ email: z.string(), name: z.string() });

/** @type {import('../app.js').Routes} */
export async function linkRoutes(app, { business }) {
  const withinLimit = createLinkCheck();

  /** @param {FastifyRequest} request */
  function invitee({ ip, body }) {
    const { token } = valid(linkBody, body);
    return withinLimit(ip, token, () => inviteeOf(business, token));
  }

  /** @param {FastifyRequest} request */
  function accept({ body }) {
    const { token, password } = valid(acceptBody, body);
    return acceptInvitation(business, token, password);
  }

  /** @param {FastifyRequest} request */
  function checkSetup({ ip, body }) {
    const { token } = valid(linkBody, body);
    return withinLimit(ip, token, () => checkSetupLink(business, token));
  }

  app.post('/auth/invitation/check', async (request) => ({ user: await invitee(request) }));

  app.post('/auth/invitation', async (request) => {
    await invitee(request);
    return startSession(business, await accept(request));
  });

  app.post('/office/invitation', async (request, reply) => {
    requireAdmin(await invitee(request));
    return startOfficeSession(business, reply, await accept(request));
  });

  app.post('/office/setup/check', async (request) => {
    await checkSetup(request);
    return {};
  });

  app.post('/office/setup', async (request, reply) => {
    await checkSetup(request);
    const { token, ...account } = valid(setupBody, request.body);
    const user = await addFirstAdministrator(business, token, account);
    return startOfficeSession(business, reply, user);
  });
}
