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

  // The next page puts the waiting version in force before it starts: see offlineCopy.web.js.
  start: () => location.reload(),
};
