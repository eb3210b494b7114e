import i18next from 'i18next';
import { createRoot } from 'react-dom/client';
import App from './App.js';
import {
  adoptWaitingVersion,
  askToKeepStorage,
  keepOfflineCopy,
} from './src/utils/device/offlineCopy.web.js';
import { abortTransactionsOnLeaving } from './src/utils/device/transactions.web.js';
import { speak } from './src/utils/state/language.js';
import { startServices } from './src/utils/state/services.js';

const root = createRoot(/** @type {HTMLElement} */ (document.getElementById('root')));

// The chosen language has a copy here, for when the app's own storage is not or cannot be opened.
const LANGUAGE_KEY = 'lawn-care-crew/language';

// Two tabs would share one outbox, and each would take the other's new photos for leftovers.
const LOCK = 'lawn-care-crew';
navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
  if (lock) return run();
  speak(localStorage.getItem(LANGUAGE_KEY));
  root.render(<p role="alert">{i18next.t('install.otherTab')}</p>);
  return navigator.locks.request(LOCK, run);
});

/** Never resolves, so the lock is held until the tab closes. */
async function run() {
  if (await adoptWaitingVersion()) location.reload();
  else start();
  return new Promise(() => {});
}

function start() {
  abortTransactionsOnLeaving();
  const services = startServices(localStorage.getItem(LANGUAGE_KEY));
  services.preferences.store.subscribe(({ language }, before) => {
    if (language && language !== before.language) localStorage.setItem(LANGUAGE_KEY, language);
  });
  // Some browsers ask the user, who can only judge once there is work to keep.
  services.session.store.subscribe(({ phase }) => phase === 'signedIn' && askToKeepStorage());
  root.render(<App services={services} />);
  keepOfflineCopy();
}
