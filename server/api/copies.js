/** What a phone asks about the copies that it keeps. */
import { z } from 'zod';
import { idSchema } from '../../src/utils/rules/forms.js';
import { erasedAmong } from '../accounts/accounts.js';
import { valid } from '../Refusal.js';
import { placeReturnedWork } from '../work/missingStops.js';
import { checkCopies, noteReport } from '../work/refill.js';
import { BATCH_MAX_BYTES } from './batch.js';
import { callerOf, sessionIdOf, signedIn } from './callers.js';

const ACCOUNTS_PER_REQUEST = 200;

const ids = z.array(idSchema);
const copiesBody = z.object({ recordIds: ids, photoIds: ids, unsent: z.int().min(0) });
const accountsBody = z.object({ ids: z.array(z.string()).max(ACCOUNTS_PER_REQUEST) });

/** @type {import('../app.js').Routes} */
export async function copyRoutes(app, { business, changes }) {
  const options = { onRequest: signedIn(business), bodyLimit: BATCH_MAX_BYTES };
  app.post('/copies', options, async (request) => {
    const [user, copies] = [callerOf(request), valid(copiesBody, request.body)];
    const { missing, released } = checkCopies(business, user, copies);
    const waiting = missing.length + copies.unsent;
    const report = { userId: user.id, sessionId: sessionIdOf(request), missing: missing.length };
    return {
      missing,
      released,
      waiting: noteReport(business, { ...report, waiting }) ? waiting : 0,
    };
  });

  // It needs no sign-in, because a phone that is signed out must wipe an erased person's copies too.
  // A stranger cannot guess an account's id, and the reply says nothing else about it.
  app.post('/erased-accounts', async ({ body }) => ({
    ids: erasedAmong(business, valid(accountsBody, body).ids),
  }));

  function placeWhatReturned() {
    try {
      placeReturnedWork(business);
    } catch (error) {
      // The work stays on the office's list, and is tried again after the next change.
      app.log.warn(error);
    }
  }
  const unwatch = changes.watch(() => queueMicrotask(placeWhatReturned));
  app.addHook('onClose', async () => unwatch());
  placeWhatReturned();
}
