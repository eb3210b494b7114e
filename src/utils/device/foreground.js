import { AppState } from 'react-native';

/** @type {import('./contracts.js').Device['watchForeground']} */
export function watchForeground(onForeground) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onForeground();
  });
  return () => subscription.remove();
}
