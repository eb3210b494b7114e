export const keychain = {
  /** Entries by service, each with the options it was saved under. */
  entries: new Map(),
  /** Makes every call reject, as before an iPhone's first unlock. */
  locked: false,
  /** How many of the next reads fail for a passing reason. */
  hiccups: 0,

  /** Android's keystore makes a new key in place of a lost one, which opens no old entry. */
  loseKey: () => keychain.entries.forEach((entry) => (entry.unreadable = true)),

  reset() {
    keychain.entries.clear();
    keychain.locked = false;
    keychain.hiccups = 0;
  },
};

const internalError = (message) => Object.assign(new Error(message), { code: 'E_INTERNAL_ERROR' });

function openEntries() {
  if (keychain.locked) throw new Error('User interaction is not allowed.');
  return keychain.entries;
}

export const keychainModule = {
  async setGenericPasswordForOptions(options, username, password) {
    openEntries().set(options.service, { username, password, options });
    return { service: options.service, storage: 'keychain' };
  },
  async getGenericPasswordForOptions({ service }) {
    const entry = openEntries().get(service);
    if (keychain.hiccups > 0) {
      keychain.hiccups -= 1;
      throw internalError('Keystore operation failed');
    }
    if (entry?.unreadable)
      throw internalError('Decryption failed: Authentication tag verification failed.');
    return entry ? { service, username: entry.username, password: entry.password } : false;
  },
  async resetGenericPasswordForOptions({ service }) {
    openEntries().delete(service);
    return true;
  },
};
