import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {SecretStore} from '../ports';

const service = 'session';

export const keychain: SecretStore = {
  async read() {
    const stored = await getGenericPassword({service});
    return stored ? stored.password : null;
  },
  async write(secret) {
    // Readable while the phone is locked in a pocket, and never copied to another phone.
    const saved = await setGenericPassword(service, secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not store the sign-in.');
    }
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
