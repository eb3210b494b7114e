import { adoptWaitingVersion } from './offlineCopy.web.js';

/** @type {typeof import('./newVersion.js').newVersion} */
export const newVersion = {
  watch(onReady) {
    const watching = new AbortController();
    const { signal } = watching;
    navigator.serviceWorker?.ready.then((registration) => {
      function check() {
        if (registration.waiting && !signal.aborted) onReady();
        registration.installing?.addEventListener('statechange', check, { signal });
      }
      registration.addEventListener('updatefound', check, { signal });
      check();
    });
    return () => watching.abort();
  },

  // A browser puts off the change of version while a page loads, so that is asked for first.
  start: () => void adoptWaitingVersion().then(() => location.reload()),
};
