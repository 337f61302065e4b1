import type {KeyValueStorage, SecureStorage} from '@/services/Storage';

import {APP_STORAGE_PREFIX, SECURE_STORAGE_PREFIX} from '../deviceState';

export const storage: KeyValueStorage = {
  getItem: key => localStorage.getItem(APP_STORAGE_PREFIX + key),
  setItem: (key, value) =>
    localStorage.setItem(APP_STORAGE_PREFIX + key, value),
  removeItem: key => localStorage.removeItem(APP_STORAGE_PREFIX + key),
};

export const secureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(SECURE_STORAGE_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(SECURE_STORAGE_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(SECURE_STORAGE_PREFIX + key),
};
