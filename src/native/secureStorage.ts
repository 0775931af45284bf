import * as Keychain from 'react-native-keychain';

import type {SecureStorage} from '@/types/services';

export const secureStorage: SecureStorage = {
  async get(key) {
    const credentials = await Keychain.getGenericPassword({service: key});
    return credentials ? credentials.password : undefined;
  },

  async set(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async remove(key) {
    await Keychain.resetGenericPassword({service: key});
  },
};
