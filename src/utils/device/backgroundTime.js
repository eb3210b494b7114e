/** Time to go on working behind another app: a foreground service on Android, a task on iOS. */
import pLimit from 'p-limit';
import BackgroundService from 'react-native-background-actions';
import { isInFront, watchForeground } from './foreground.js';

// Android drops a start without a word if the app has just left the screen.
const START_WAIT_MS = 10_000;

/** @typedef {{ title: string, text: string }} Notice What Android shows meanwhile. */

/**
 * Resolves once the task is running. Android ends an app that stops the service before that.
 * @param {Notice} notice
 * @returns {Promise<void>}
 */
function start({ title, text }) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, START_WAIT_MS);
    const task = () => {
      clearTimeout(timer);
      resolve();
      // It lasts until stop().
      return new Promise(() => {});
    };
    BackgroundService.start(task, {
      taskName: 'Sending',
      taskTitle: title,
      taskDesc: text,
      taskIcon: { name: 'ic_sending', type: 'drawable' },
      color: '#0B1F4B',
      // Must be the manifest's type. The other candidate, shortService, ends after three minutes.
      foregroundServiceType: ['dataSync'],
    }).catch((error) => {
      clearTimeout(timer);
      reject(error);
    });
  });
}

/**
 * The library has one task, so starts and stops take turns.
 * @param {(error: unknown) => void} onError The system refused. Work then goes on in front only.
 */
export function createBackgroundTime(onError) {
  /** @type {Notice | null} */
  let wanted = null;
  let held = false;
  const oneAtATime = pLimit(1);

  /** @param {() => Promise<void>} step */
  const inTurn = (step) => oneAtATime(step).catch(onError);

  async function release() {
    if (!held) return;
    held = false;
    await BackgroundService.stop();
  }

  async function settle() {
    if (!wanted) return release();
    // Android allows a start from the front only.
    if (held || !isInFront()) return;
    await start(wanted);
    held = true;
  }

  BackgroundService.on('expiration', () => inTurn(release));

  let wasInFront = isInFront();
  watchForeground((inFront) => {
    if (inFront && !wasInFront) {
      // Android may have ended the service meanwhile, which it tells nobody.
      inTurn(release);
      inTurn(settle);
    }
    wasInFront = inFront;
  });

  return {
    /** @param {Notice} notice */
    hold(notice) {
      wanted = notice;
      inTurn(settle);
    },

    release() {
      wanted = null;
      inTurn(settle);
    },
  };
}

/** @typedef {ReturnType<typeof createBackgroundTime>} BackgroundTime */
