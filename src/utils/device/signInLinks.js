/** The way out to the system browser, and back. */
import { Linking } from 'react-native';
import { RETURN_TO } from '../rules/businessSignIn.js';
import { watchForeground } from './foreground.js';

// The link may arrive just after the app has come to the front.
const LINK_DELAY_MS = 1_000;

export const signInLinks = {
  /** @type {string} */
  returnTo: RETURN_TO.native,

  /** @type {(url: string) => Promise<unknown>} */
  open: (url) => Linking.openURL(url),

  /**
   * Reports the start of the app and each return to it, with the link that brought it, if any.
   * @param {(link: string | null) => void} onReturn
   */
  watch(onReturn) {
    /** @type {ReturnType<typeof setTimeout> | undefined} */
    let timer;
    Linking.getInitialURL().then(onReturn, () => onReturn(null));
    const links = Linking.addEventListener('url', ({ url }) => onReturn(url));
    const unwatch = watchForeground((inFront) => {
      clearTimeout(timer);
      if (inFront) timer = setTimeout(() => onReturn(null), LINK_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      links.remove();
      unwatch();
    };
  },
};
