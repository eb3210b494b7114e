import { useEffect } from 'react';

/** Scrolls with the stop under the pointer when news above it makes the page longer or shorter. */
export function useSteadyRow() {
  useEffect(() => {
    /** @type {Element | null} */
    let row = null;
    const measure = () => ({
      top: row?.getBoundingClientRect().top ?? 0,
      pageHeight: document.body.offsetHeight,
    });
    let last = measure();

    const stop = new AbortController();
    const { signal } = stop;
    addEventListener('scroll', () => (last = measure()), { signal });
    addEventListener(
      'pointerover',
      ({ target }) => {
        row = target instanceof Element ? target.closest('.stop') : null;
        last = measure();
      },
      { signal },
    );
    // A ResizeObserver would be too late: by then the pointer may be over another stop.
    const changes = new MutationObserver(() => {
      if (!row?.isConnected) return;
      const now = measure();
      if (now.pageHeight !== last.pageHeight) scrollBy(0, now.top - last.top);
      last = measure();
    });
    changes.observe(document.body, { childList: true, characterData: true, subtree: true });

    return () => {
      stop.abort();
      changes.disconnect();
    };
  }, []);
}
