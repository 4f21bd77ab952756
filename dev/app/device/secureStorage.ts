import type { SecureStorage } from '../../../src/services/DeviceServices';

const KEY_PREFIX = 'keychain:';

export const secureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
};
