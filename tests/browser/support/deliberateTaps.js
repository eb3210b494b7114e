/**
 * The app drops a tap that comes hard on another at the same spot, and a test taps faster than any
 * person. So the page's stopwatch skips a second before each click, unless `window.hasty` is set.
 */
export const tapDeliberately = (pageOrContext) =>
  pageOrContext.addInitScript(() => {
    function skipASecond() {
      if (window.hasty) return;
      const now = performance.now.bind(performance);
      performance.now = () => now() + 1_000;
    }
    addEventListener('click', skipASecond, true);
  });
