/** ASWebAuthenticationSession, as RNInAppBrowser.m hands it to JavaScript. Only iOS links it. */
let open = null;

function end(result) {
  open.resolve(result);
  open = null;
}

export const signInSheet = {
  /** The page that the sheet was opened with, while it shows. */
  url: () => open?.url,

  /** The sheet takes a redirect to its own scheme. No link reaches the app in the usual way. */
  redirectTo(url) {
    if (url.startsWith(open.scheme)) end({ type: 'success', url });
  },

  cancel: () => end({ type: 'cancel' }),
  reset: () => (open = null),
};

export const inAppBrowserModule = {
  openAuth: (url, redirectUrl) =>
    new Promise((resolve, reject) => {
      if (open) return reject(new Error('Another InAppBrowser is already being presented.'));
      open = { url, scheme: new URL(redirectUrl).protocol, resolve };
    }),
};
