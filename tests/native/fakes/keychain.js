export const keychain = {
  /** Entries by service, each with the options it was saved under. */
  entries: new Map(),
  /** Makes every call reject, as before a phone's first unlock. */
  locked: false,

  reset() {
    keychain.entries.clear();
    keychain.locked = false;
  },
};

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
    return entry ? { service, username: entry.username, password: entry.password } : false;
  },
  async resetGenericPasswordForOptions({ service }) {
    openEntries().delete(service);
    return true;
  },
};
