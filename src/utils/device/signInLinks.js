/** The way out to the provider's sign-in page, and back. */
import { Linking, Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { RETURN_TO } from '../rules/businessSignIn.js';
import { watchForeground } from './foreground.js';

// The link may arrive just after the app has come to the front.
const LINK_DELAY_MS = 1_000;

export const signInLinks = {
  /** @type {string} */
  returnTo: RETURN_TO.native,

  /**
   * iOS shows the page in a sheet over the app, since Apple refuses an app that signs in through
   * Safari itself. Android opens its browser.
   * @param {string} url
   * @returns {Promise<{ link: string | null } | void>}
   *   How the sheet ended. After a browser, it is `watch` that reports the return.
   */
  async open(url) {
    if (Platform.OS !== 'ios') return void (await Linking.openURL(url));
    // Without Safari's cookies, a shared phone remembers nobody, and iOS asks no question first.
    const end = await InAppBrowser.openAuth(url, RETURN_TO.native, { ephemeralWebSession: true });
    return { link: end.type === 'success' ? end.url : null };
  },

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
