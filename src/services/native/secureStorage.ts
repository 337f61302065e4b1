import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {SecureStorage} from '../Storage';

/** Each key is a keychain service of its own. */
export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Readable while the phone is locked, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}"`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
