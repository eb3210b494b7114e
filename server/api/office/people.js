import {
  accountSchema,
  changesSchema,
  changeUser,
  eraseUser,
  existingUser,
  findAccount,
  refuseIfLastAdministrator,
} from '../../accounts/accounts.js';
import { listCrews } from '../../accounts/crews.js';
import { inviteUser, resetPassword } from '../../accounts/invitations.js';
import { listPeople } from '../../accounts/people.js';
import { revokeAllTokens } from '../../accounts/tokens.js';
import { declineDeletionRequest, listDeletionRequests } from '../../work/deletionRequests.js';
import { Refusal, valid } from '../../Refusal.js';
import { callerOf, sessionIdOf } from '../callers.js';
import { idOf } from '../params.js';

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

const unknownRequest = () =>
  new Refusal('notFound', 'The server does not know this deletion request.');

/** @type {import('../../app.js').Routes} */
export async function peopleRoutes(app, { business, changes }) {
  // `user remove` may have ended before another program's read let it finish an erasure.
  const purge = () => void business.db.purge().catch((error) => app.log.error(error));
  changes.watch((batch) => batch.some(({ date }) => date === '') && purge());
  purge();

  /** @param {FastifyRequest} request */
  const personOf = (request) => existingUser(business, idOf(request));

  app.get('/office/people', async (request) => ({
    people: listPeople(business, sessionIdOf(request)),
    crews: listCrews(business),
    deletionRequests: listDeletionRequests(business),
    callerId: callerOf(request).id,
  }));

  app.put('/office/people', async ({ body }) => inviteUser(business, valid(newPersonBody, body)));

  app.put('/office/people/:id', async (request) => ({
    user: await changeUser(business, personOf(request).email, valid(changesBody, request.body)),
  }));

  app.delete('/office/people/:id', async (request) => {
    const account = findAccount(business, idOf(request));
    if (account?.erasedAt === null && account.deactivatedAt === null) {
      throw new Refusal('conflict', `Deactivate ${account.user.displayName} first.`);
    }
    return { purged: await eraseUser(business, (account?.user ?? personOf(request)).id) };
  });

  app.put('/office/people/:id/reset', async (request) => {
    const person = personOf(request);
    // The command line may do this: it is how the last administrator gets back in.
    refuseIfLastAdministrator(business, person);
    return resetPassword(business, person.id, sessionIdOf(request));
  });

  app.delete('/office/people/:id/sessions', async (request) => {
    revokeAllTokens(business, personOf(request).id, sessionIdOf(request));
    return {};
  });

  app.put('/office/deletion-requests/:id/done', async (request) => {
    const found = listDeletionRequests(business).find(({ id }) => id === idOf(request));
    if (!found) throw unknownRequest();
    return { purged: await eraseUser(business, found.userId) };
  });

  app.put('/office/deletion-requests/:id/declined', async (request) => {
    if (!declineDeletionRequest(business, idOf(request))) throw unknownRequest();
    return {};
  });
}
