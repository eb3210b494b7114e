/**
 * A browser's Back leaves the page, unless the page has added an entry to the history. So the app
 * stands on one extra entry for as long as it has a screen or a sheet of its own to go back from.
 */
import { useEffect, useEffectEvent } from 'react';

/** The last one is in front. */
const handlers = /** @type {(() => void)[]} */ ([]);
let isMoving = false;

const isOnExtraEntry = () => history.state?.extraEntry === true;

/** @param {number} steps */
function move(steps) {
  isMoving = true;
  history.go(steps);
}

function matchHistory() {
  const isNeeded = handlers.length > 0;
  if (isMoving || isNeeded === isOnExtraEntry()) return;
  if (isNeeded) history.pushState({ extraEntry: true }, '');
  else move(-1);
}

addEventListener('popstate', () => {
  const isBack = !isMoving && !isOnExtraEntry();
  isMoving = false;
  // Opening an invitation link changes the hash, which fires this event too.
  if (location.hash) return;
  if (!isBack || handlers.length === 0) return matchHistory();
  // Chrome skips an entry that was added without a tap, so the same one is used again.
  move(1);
  handlers[handlers.length - 1]();
});

/** @type {typeof import('./systemBack.js').useSystemBack} */
export function useSystemBack(onBack) {
  const goBack = useEffectEvent(() => onBack?.());
  const isOn = onBack !== null;
  useEffect(() => {
    if (!isOn) return;
    const handler = () => goBack();
    handlers.push(handler);
    matchHistory();
    return () => {
      handlers.splice(handlers.indexOf(handler), 1);
      matchHistory();
    };
  }, [isOn]);
}
