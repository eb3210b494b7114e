import { createBackgroundTime } from '../device/backgroundTime.js';
import { openMessaging } from '../device/messaging.js';
import { systemClock } from '../rules/clock.js';
import { problemOf } from '../rules/failure.js';
import { followMessages } from './followMessages.js';
import { sendInBackground } from './sendInBackground.js';

/**
 * What the native app does and a browser cannot. Call it once a process, outside React: a message
 * can start the process with no screen.
 * @param {import('./session.js').Session} session
 */
export function startPhoneServices(session) {
  const backgroundTime = createBackgroundTime((error) =>
    session.log.note('background time refused', problemOf(error)),
  );
  sendInBackground({ session, backgroundTime, clock: systemClock });

  const messaging = openMessaging();
  if (messaging) followMessages({ session, messaging });
}
