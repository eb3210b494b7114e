import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'lawn-care-crew';

async function readEntry() {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
}

/**
 * Some Android keystores lose their key, and then refuse every read for good. The library reports
 * that with the same code as a passing fault, so a second refusal is taken as the sign-in being
 * gone. On iOS a refusal means a phone that has not been unlocked yet, and stays an error.
 * @returns {Promise<string | null>}
 */
const readOnAndroid = () =>
  readEntry()
    .catch(readEntry)
    .catch(() => null);

/** @type {import('./contracts.js').Secrets} */
export const secrets = {
  read: Platform.OS === 'android' ? readOnAndroid : readEntry,

  async write(secret) {
    const saved = await setGenericPassword('session', secret, {
      service,
      // The phone may lock while the app is starting, and a token must not move to a new phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('The keychain did not save the sign-in.');
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
