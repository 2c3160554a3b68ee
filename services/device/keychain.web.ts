import type {SecretStore} from '../ports';

const KEY = 'secret:session';

/** A browser has no keychain. Its storage is private to the server's origin. */
export const keychain: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
