import { z } from 'zod';
import { setPushToken } from '../accounts/pushTokens.js';
import { valid } from '../Refusal.js';
import { openFirebase } from '../services/firebase.js';
import { createFirebaseSender } from '../services/firebaseSender.js';
import { sessionIdOf, signedIn } from './callers.js';

const registrationSchema = z.object({
  token: z.string().regex(/^[!-~]{1,4096}$/, 'must be a Firebase registration token'),
});

/** @type {import('../app.js').Routes} */
export async function pushRoutes(app, { business, changes, env }) {
  const firebase = openFirebase(env, business.clock);

  // Kept without Firebase too, so that phones need not sign in again once it is set up.
  app.put('/push-token', { onRequest: signedIn(business) }, async (request) => {
    setPushToken(business, sessionIdOf(request), valid(registrationSchema, request.body).token);
    return { enabled: firebase !== null };
  });

  if (!firebase) return;
  const sender = createFirebaseSender({ business, firebase, warn: (text) => app.log.error(text) });
  const unwatch = changes.watch(sender.changed);
  app.addHook('onClose', async () => {
    unwatch();
    sender.close();
  });
}
