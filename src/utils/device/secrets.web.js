const KEY = 'lawn-care-crew/secret';

/** @type {import('./contracts.js').Secrets} */
export const secrets = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
