import { z } from 'zod';
import {
  accountSchema,
  changesSchema,
  changeUser,
  eraseUser,
  existingUser,
} from '../../accounts/accounts.js';
import { listCrews } from '../../accounts/crews.js';
import { inviteUser, resetPassword } from '../../accounts/invitations.js';
import { listPeople } from '../../accounts/people.js';
import { revokeAllTokens } from '../../accounts/tokens.js';
import { listDeletionRequests } from '../../work/operations.js';
import { Refusal, valid } from '../../Refusal.js';
import { callerOf, sessionOf } from '../callers.js';

/**
 * @import { FastifyRequest } from 'fastify'
 * @typedef {object} PeopleReply
 * @property {import('../../accounts/people.js').Person[]} people
 * @property {{ id: string, name: string }[]} crews
 * @property {ReturnType<typeof listDeletionRequests>} deletionRequests
 * @property {string} callerId
 * @typedef {ReturnType<typeof inviteUser>} Invitation
 */

// A crew is picked by its id, so that a typo cannot start one.
const newPersonBody = accountSchema.omit({ crew: true }).strict();
const changesBody = changesSchema.omit({ crew: true }).strict();
const idParams = z.object({ id: z.string() });

/** @param {FastifyRequest} request */
const idOf = ({ params }) => valid(idParams, params).id;

/** @type {import('../../app.js').Routes} */
export async function peopleRoutes(app, { business, changes }) {
  // `user remove` may have ended before another program's read let it finish an erasure.
  const purge = () => void business.db.purge().catch((error) => app.log.error(error));
  changes.watch((batch) => batch.some(({ date }) => date === '') && purge());
  purge();

  /** @param {FastifyRequest} request */
  const personOf = (request) => existingUser(business, idOf(request));

  app.get('/office/people', async (request) => ({
    people: listPeople(business),
    crews: listCrews(business),
    deletionRequests: listDeletionRequests(business),
    callerId: callerOf(request).id,
  }));

  app.put('/office/people', async ({ body }) => inviteUser(business, valid(newPersonBody, body)));

  app.put('/office/people/:id', async (request) => ({
    user: await changeUser(business, personOf(request).email, valid(changesBody, request.body)),
  }));

  app.put('/office/people/:id/reset', async (request) => resetPassword(business, idOf(request)));

  app.delete('/office/people/:id/sessions', async (request) => {
    revokeAllTokens(business, personOf(request).id, sessionOf(request));
    return {};
  });

  app.put('/office/deletion-requests/:id/done', async (request) => {
    const found = listDeletionRequests(business).find(({ id }) => id === idOf(request));
    if (!found) throw new Refusal('notFound', 'The server does not know this deletion request.');
    return { purged: await eraseUser(business, found.userId) };
  });
}
