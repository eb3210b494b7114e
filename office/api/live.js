/**
 * A browser keeps six connections to a server, so all its tabs share one stream of changes: the tab
 * that holds a lock listens, and tells the others.
 */
import { API } from './request.js';

const NAME = 'office-changes';
const RECONNECT_MS = 3_000;
// The server sends something every 15 s.
const SILENCE_MS = 20_000;

/**
 * Calls `tell` on every change and whenever the stream breaks, since the reads that follow show
 * whether the server is still there.
 * @param {() => void} tell
 * @param {AbortSignal} signal
 */
function listen(tell, signal) {
  const events = new EventSource(`${API}/changes`);
  let timer = setTimeout(reconnect, SILENCE_MS);

  function close() {
    clearTimeout(timer);
    events.close();
  }

  // The browser gives up on a stream for good after an error status, such as a proxy's 502.
  function reconnect() {
    close();
    tell();
    timer = setTimeout(() => {
      signal.removeEventListener('abort', close);
      listen(tell, signal);
    }, RECONNECT_MS);
  }

  signal.addEventListener('abort', close);
  events.onerror = reconnect;
  events.onmessage = () => {
    clearTimeout(timer);
    timer = setTimeout(reconnect, SILENCE_MS);
    tell();
  };
}

/**
 * @param {() => void} onChange
 * @returns {() => void} Stops watching.
 */
export function watchChanges(onChange) {
  const stop = new AbortController();
  const { signal } = stop;
  const tabs = new BroadcastChannel(NAME);
  tabs.onmessage = onChange;

  function tellAll() {
    tabs.postMessage('changed');
    onChange();
  }

  navigator.locks
    .request(NAME, { signal }, async () => {
      if (signal.aborted) return;
      listen(tellAll, signal);
      await new Promise((release) => signal.addEventListener('abort', release));
    })
    .catch((error) => {
      if (!signal.aborted) throw error;
    });

  return () => {
    // The other tabs may have lost their session too.
    tabs.postMessage('changed');
    stop.abort();
    tabs.close();
  };
}
