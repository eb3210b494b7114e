import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'lawn-care-crew';

/** @type {import('./contracts.js').Secrets} */
export const secrets = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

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
