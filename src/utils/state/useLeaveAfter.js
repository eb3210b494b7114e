import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

const PATIENCE_MS = 10_000;

/**
 * Puts off leaving the screen until it is no longer busy. Work that hangs traps nobody.
 * @param {boolean} busy
 * @returns {() => void} Says that the work is done, so that leaving need not wait for a new render.
 */
export function useLeaveAfter(busy) {
  const navigation = useNavigation();
  const isDone = useRef(false);
  const [leave, setLeave] = useState(
    /** @type {import('@react-navigation/native').NavigationAction | null} */ (null),
  );
  usePreventRemove(busy, ({ data }) =>
    isDone.current
      ? navigation.dispatch(data.action)
      : setLeave((earlier) => earlier ?? data.action),
  );

  useEffect(() => {
    if (!leave) return;
    if (!busy) return navigation.dispatch(leave);
    const timer = setTimeout(() => navigation.dispatch(leave), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [busy, leave, navigation]);
  return () => void (isDone.current = true);
}
