import { device } from '../device/index.js';
import { systemClock } from '../rules/clock.js';
import { speak } from './language.js';
import { createPreferences } from './preferences.js';
import { createSession } from './session.js';
import { createToasts } from './toasts.js';

/**
 * Call it once a process, outside React. Android mounts the app anew when it recreates its
 * activity, and two sessions on one outbox would take each other's new photos for leftovers.
 * @param {string | null} [firstLanguage] To speak until the preferences have been read.
 */
export function startServices(firstLanguage = null) {
  const session = createSession({ device, clock: systemClock });
  const toasts = createToasts(systemClock);
  const preferences = createPreferences(device.storage);

  // One user's messages, and their Undo, are not for the next.
  session.store.subscribe((state, before) => state.phase !== before.phase && toasts.clear());
  speak(firstLanguage);
  preferences.store.subscribe(({ language }) => speak(language));

  preferences.load().catch(() => session.log.note('preferencesUnreadable'));
  session.open();
  return { device, session, toasts, preferences };
}

/** @typedef {ReturnType<typeof startServices>} Services */
