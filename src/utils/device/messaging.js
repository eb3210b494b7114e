/** Firebase Cloud Messaging, in a build that was given Firebase's config file. */
import { TurboModuleRegistry } from 'react-native';

/**
 * @typedef {object} Messaging
 * @property {() => Promise<string>} getToken
 * @property {() => Promise<void>} deleteToken
 * @property {(onChange: () => void) => () => void} watchToken
 * @property {(onMessage: (data: Record<string, unknown>) => Promise<void>) => void} listen
 *   In the background, the system keeps the app awake until `onMessage` resolves.
 */

/** @returns {Messaging | null} */
export function openMessaging() {
  // Unlinked, the libraries throw as they load, and Metro makes that fatal even inside a try.
  if (!TurboModuleRegistry.get('NativeRNFBTurboMessaging')) return null;
  if (require('@react-native-firebase/app').getApps().length === 0) return null;

  const firebase = require('@react-native-firebase/messaging');
  const messaging = firebase.getMessaging();
  return {
    getToken: () => firebase.getToken(messaging),
    deleteToken: () => firebase.deleteToken(messaging),
    watchToken: (onChange) => firebase.onTokenRefresh(messaging, onChange),
    listen(onMessage) {
      firebase.onMessage(messaging, ({ data }) => onMessage(data ?? {}));
      firebase.setBackgroundMessageHandler(messaging, ({ data }) => onMessage(data ?? {}));
    },
  };
}
