/** The copy of the app that the browser keeps, so that it starts without signal. */
import { watchForeground } from './foreground.js';

const TAKEOVER_LIMIT_MS = 3_000;

// A chat app's built-in browser may have none. The app then works for as long as it stays open.
const workers = /** @type {ServiceWorkerContainer | undefined} */ (navigator.serviceWorker);

/**
 * Puts a version that was fetched earlier in force. Call it only before any work has begun, or just
 * before a reload.
 * @returns {Promise<boolean>} True when the page must load again to run that version.
 */
export async function adoptWaitingVersion() {
  const waiting = workers?.controller && (await workers.getRegistration())?.waiting;
  if (!waiting) return false;
  return new Promise((resolve) => {
    workers.addEventListener('controllerchange', () => resolve(true));
    setTimeout(() => resolve(false), TAKEOVER_LIMIT_MS);
    waiting.postMessage({ type: 'SKIP_WAITING' });
  });
}

/** Fetches the app's files, and a new version's whenever the app comes to the front. */
export function keepOfflineCopy() {
  async function refresh() {
    try {
      await (await workers?.register('/sw.js'))?.update();
    } catch {
      // No signal. The copy in hand stays in force.
    }
  }
  refresh();
  watchForeground((inFront) => inFront && refresh());
  addEventListener('online', refresh);
}

/** Asks the browser never to clear the outbox to make room. It is free to say no. */
export const askToKeepStorage = () => navigator.storage?.persist?.();
