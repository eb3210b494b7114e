import { useRef } from 'react';

const SOON_MS = 1_000;
const NEAR_PX = 6;

/**
 * A click on an arrow moves its stop from under the pointer. Another click soon after, at the same
 * spot, is still meant for that stop, whatever lies there by now.
 * @param {(id: string, step: number) => void} step
 */
export function useRepeatedClick(step) {
  const last = useRef({ id: '', by: 0, x: 0, y: 0, at: -Infinity });
  return {
    /**
     * @param {import('react').MouseEvent} event
     * @param {string} id
     * @param {number} by
     */
    onArrow({ detail: clicks, clientX: x, clientY: y, timeStamp }, id, by) {
      // A key press counts no clicks, and its focus follows the stop.
      last.current = { id, by, x, y, at: clicks > 0 ? timeStamp : -Infinity };
      step(id, by);
    },

    /** @param {import('react').MouseEvent} event */
    onClickCapture(event) {
      const { id, by, x, y, at } = last.current;
      const isNear = Math.hypot(event.clientX - x, event.clientY - y) <= NEAR_PX;
      if (!isNear || event.timeStamp - at > SOON_MS) return;
      event.preventDefault();
      event.stopPropagation();
      last.current.at = event.timeStamp;
      step(id, by);
    },
  };
}
