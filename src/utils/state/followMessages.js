/** Firebase's messages wake the route's reader. They carry nothing that the phone keeps. */
import pLimit from 'p-limit';
import { registerPushToken } from '../api/pushToken.js';
import { problemOf } from '../rules/failure.js';
import { whileSignedIn } from './whileSignedIn.js';

/**
 * @import { Messaging } from '../device/messaging.js'
 * @import { Session } from './session.js'
 */

const ROUTE_MESSAGES = ['routeDayChanged', 'stopChanged'];

/**
 * A message can start the app, and then arrives before the stored session has opened.
 * @param {Session} session
 * @returns {Promise<void>}
 */
const untilOpened = ({ store }) =>
  new Promise((resolve) => {
    const unsubscribe = store.subscribe(check);
    function check() {
      if (store.getState().phase === 'opening') return;
      unsubscribe();
      resolve();
    }
    check();
  });

/**
 * @param {Session} session
 * @param {Messaging} messaging
 */
function keepTokenRegistered(session, messaging) {
  // One at a time, so that one person's sign-out cannot delete the next person's token.
  const inTurn = pLimit(1);

  whileSignedIn(session, (crew) => {
    let registered = false;
    let ended = false;
    let noted = false;

    const register = () =>
      inTurn(async () => {
        if (registered || ended) return;
        registered = true;
        try {
          await registerPushToken(crew.call, await messaging.getToken());
        } catch (error) {
          registered = false;
          // A phone without Google's services fails every time, and the log is short.
          if (!noted) session.log.note('push token not registered', problemOf(error));
          noted = true;
        }
      });

    const unwatch = [
      messaging.watchToken(() => {
        registered = false;
        register();
      }),
      // A read that worked is the moment to try again.
      crew.store.subscribe((now, before) => now.readAt !== before.readAt && register()),
    ];
    register();

    return () => {
      ended = true;
      for (const stop of unwatch) stop();
      // Without signal this fails, and the token ends on the server when its session does.
      inTurn(messaging.deleteToken).catch(() => {});
    };
  });
}

/**
 * @param {object} options
 * @param {Session} options.session
 * @param {Messaging} options.messaging
 */
export function followMessages({ session, messaging }) {
  keepTokenRegistered(session, messaging);
  messaging.listen(async ({ type }) => {
    if (!ROUTE_MESSAGES.includes(String(type))) return;
    await untilOpened(session);
    const state = session.store.getState();
    if (state.phase === 'signedIn') await state.crew.refetch();
  });
}
