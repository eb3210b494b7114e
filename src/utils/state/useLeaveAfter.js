import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const PATIENCE_MS = 10_000;

/**
 * Puts off leaving the screen until it is no longer busy. Work that hangs traps nobody.
 * @param {boolean} busy
 */
export function useLeaveAfter(busy) {
  const navigation = useNavigation();
  const [leave, setLeave] = useState(
    /** @type {import('@react-navigation/native').NavigationAction | null} */ (null),
  );
  usePreventRemove(busy, ({ data }) => setLeave((earlier) => earlier ?? data.action));

  useEffect(() => {
    if (!leave) return;
    if (!busy) return navigation.dispatch(leave);
    const timer = setTimeout(() => navigation.dispatch(leave), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [busy, leave, navigation]);
}
