import { z } from 'zod';
import { signInForm } from '../../src/utils/rules/forms.js';
import { hashNewPassword, storePassword } from '../accounts/passwords.js';
import { grantAccess, revokeToken, startSession } from '../accounts/tokens.js';
import { refuse, valid } from '../Refusal.js';
import {
  callerHolding,
  callerOf,
  endOfficeSession,
  sessionIdOf,
  signedIn,
  startOfficeSession,
} from './callers.js';
import { createPasswordCheck } from './guessing.js';

const refreshBody = z.object({ refreshToken: z.string() });
const passwordBody = z.object({ currentPassword: signInForm.shape.password, password: z.string() });

/** @type {import('../app.js').Routes} */
export async function authRoutes(app, { business }) {
  const userWithPassword = createPasswordCheck(business);

  /** @param {import('fastify').FastifyRequest} request */
  async function userSigningIn({ body, ip }) {
    const { email, password } = valid(signInForm, body);
    const user = await userWithPassword(ip, email, [password]);
    if (!user) throw refuse('wrongPassword');
    return user;
  }

  app.post('/auth/sign-in', async (request) =>
    startSession(business, await userSigningIn(request)),
  );

  app.post('/auth/refresh', async (request) => {
    const { refreshToken } = valid(refreshBody, request.body);
    const { user } = callerHolding(business, request, 'refresh', refreshToken);
    return grantAccess(business, user.id, refreshToken);
  });

  app.post('/auth/sign-out', async (request) => {
    revokeToken(business, valid(refreshBody, request.body).refreshToken);
    return {};
  });

  /** @param {ReturnType<typeof signedIn>} stillSignedIn */
  const changePassword = (stillSignedIn) => ({
    onRequest: stillSignedIn,
    /** @param {import('fastify').FastifyRequest} request */
    async handler(request) {
      const { currentPassword, password } = valid(passwordBody, request.body);
      const { id, email } = callerOf(request);
      // After a lost reply, the new password is already the right one.
      const user = await userWithPassword(request.ip, email, [currentPassword, password]);
      if (!user) throw refuse('currentPasswordWrong');
      const passwordHash = await hashNewPassword(password);
      // The office may have shut this phone out, or erased the account, during the hashing.
      await stillSignedIn(request);
      storePassword(business, id, passwordHash, sessionIdOf(request));
      return {};
    },
  });
  app.post('/auth/password', changePassword(signedIn(business)));
  app.put('/office/password', changePassword(signedIn(business, { office: true })));

  app.post('/office/session', async (request, reply) =>
    startOfficeSession(business, reply, await userSigningIn(request)),
  );

  app.delete('/office/session', async (_request, reply) => {
    endOfficeSession(business, reply);
    return {};
  });
}
