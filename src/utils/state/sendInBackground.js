import i18next from 'i18next';
import { whileSignedIn } from './whileSignedIn.js';

/** @typedef {'idle' | 'sending' | 'stalled'} Activity */

// An app in the background cannot ask for time again, so it keeps its time through a gap in signal.
const GAP_MS = 120_000;

/**
 * Keeps the app awake while it has work to send and signal to send it with. The time is asked for
 * as soon as there is work, because the system grants it only to an app that is still in front.
 * @param {object} options
 * @param {import('./session.js').Session} options.session
 * @param {import('../device/backgroundTime.js').BackgroundTime} options.backgroundTime
 * @param {import('../rules/clock.js').Clock} options.clock
 */
export function sendInBackground({ session, backgroundTime, clock }) {
  whileSignedIn(session, ({ store }) => {
    /** @type {Activity} */
    let activity = 'idle';
    let cancelGap = () => {};

    /** @param {Activity} next */
    function become(next) {
      if (next === activity) return;
      activity = next;
      cancelGap();
      if (next === 'idle') backgroundTime.release();
      else if (next === 'stalled') cancelGap = clock.after(GAP_MS, backgroundTime.release);
      else {
        backgroundTime.hold({
          title: i18next.t('background.title'),
          text: i18next.t('background.text'),
        });
      }
    }

    function follow() {
      const { unsent, sending, online } = store.getState();
      if (!unsent.some(({ state }) => state === 'queued')) become('idle');
      else become(sending && online ? 'sending' : 'stalled');
    }

    const unsubscribe = store.subscribe(follow);
    follow();
    return () => {
      unsubscribe();
      become('idle');
    };
  });
}
