import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform as Device } from 'react-native';
import { App } from '../../App';
import { basics } from '../../src/platform/basics';
import { deviceSharing } from '../../src/platform/deviceSharing';
import type { Platform } from '../../src/platform/platform';
import { browserSharing } from './browserSharing';
import { createStandInBilling } from './standInBilling';
import { createStandInPush } from './standInPush';

// Browser tests point one static build at a server of their own.
const apiUrl =
  (globalThis as { ELEVENFOLD_API_URL?: string }).ELEVENFOLD_API_URL ?? String(process.env.EXPO_PUBLIC_API_URL);

const TOKEN_KEY = 'dev.token';

const platform: Platform = {
  ...basics,
  apiUrl,
  vault: {
    read: () => basics.storage.getItem(TOKEN_KEY),
    write: (token) => basics.storage.setItem(TOKEN_KEY, token),
    clear: () => basics.storage.multiRemove([TOKEN_KEY]),
  },
  sharing: Device.OS === 'web' ? browserSharing : deviceSharing,
  billing: createStandInBilling(),
  push: createStandInPush(apiUrl),
};

// In a browser, social sign-in returns to the app in a pop-up, which hands the result to its opener.
maybeCompleteAuthSession();

registerRootComponent(() => <App platform={platform} />);
