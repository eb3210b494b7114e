import { replyIn, RETURN_TO } from '../rules/businessSignIn.js';

/** @type {typeof import('./signInLinks.js').signInLinks} */
export const signInLinks = {
  returnTo: RETURN_TO.browser,

  open: async (url) => location.assign(url),

  watch(onReturn) {
    function report() {
      const link = location.href;
      if (replyIn(link)) history.replaceState(null, '', RETURN_TO.browser);
      onReturn(link);
    }
    report();
    // An iPhone's installed app stays loaded under the provider's page, and only its hash changes.
    addEventListener('hashchange', report);
    return () => removeEventListener('hashchange', report);
  },
};
