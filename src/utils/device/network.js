import NetInfo from '@react-native-community/netinfo';
import { watchForeground } from './foreground.js';

// Left alone, NetInfo polls a Google address. Configuring drops listeners, so it comes first.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Reports the link as it is now, and then each change. Whether the server answers is not its job.
 * @type {import('./contracts.js').Device['watchNetwork']}
 */
export function watchNetwork(onChange) {
  /** @type {boolean | null} */
  let reported = null;
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === reported) return;
    reported = isConnected;
    onChange(isConnected);
  });
  // iOS sends no network events to an app in the background.
  const stopRefreshing = watchForeground((inFront) => inFront && NetInfo.refresh());
  return () => {
    stopListening();
    stopRefreshing();
  };
}
