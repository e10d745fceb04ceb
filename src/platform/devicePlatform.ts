import * as SecureStore from 'expo-secure-store';
import { basics } from './basics';
import { deviceBilling } from './deviceBilling';
import { devicePush } from './devicePush';
import { deviceSharing } from './deviceSharing';
import type { Platform } from './platform';

const TOKEN_KEY = 'session';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the API.');

export const devicePlatform: Platform = {
  ...basics,
  apiUrl,
  vault: {
    read: () => SecureStore.getItemAsync(TOKEN_KEY),
    write: (token) =>
      SecureStore.setItemAsync(TOKEN_KEY, token, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  },
  sharing: deviceSharing,
  billing: deviceBilling,
  push: devicePush,
};
