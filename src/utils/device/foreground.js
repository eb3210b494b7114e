import { AppState } from 'react-native';

/** @type {import('./contracts.js').Device['isInFront']} */
export const isInFront = () => AppState.currentState !== 'background';

/** @type {import('./contracts.js').Device['watchForeground']} */
export function watchForeground(onChange) {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under a system sheet, and on its way in or out.
    if (state === 'active' || state === 'background') onChange(state === 'active');
  });
  return () => subscription.remove();
}
