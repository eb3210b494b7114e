import { useEffect } from 'react';

/** Scrolls with the stop under the pointer when news above it makes the page longer or shorter. */
export function useSteadyRow() {
  useEffect(() => {
    /** @type {Element | null} */
    let row = null;
    let top = 0;
    const topNow = () => row?.getBoundingClientRect().top ?? 0;

    const stop = new AbortController();
    const { signal } = stop;
    addEventListener('scroll', () => (top = topNow()), { signal });
    addEventListener(
      'pointerover',
      ({ target }) => {
        row = target instanceof Element ? target.closest('.stop') : null;
        top = topNow();
      },
      { signal },
    );
    const sizes = new ResizeObserver(() => {
      if (row?.isConnected) scrollBy(0, topNow() - top);
    });
    sizes.observe(document.body);

    return () => {
      stop.abort();
      sizes.disconnect();
    };
  }, []);
}
