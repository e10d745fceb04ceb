import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import type { Platform } from './platform';

/** The parts that work alike on a phone and in a browser. */
export const basics: Pick<Platform, 'storage' | 'now' | 'newId'> = {
  storage: AsyncStorage,
  now: Date.now,
  // 96 random bits, in about half the letters of a UUID.
  newId: () => Array.from(getRandomValues(new Uint32Array(3)), (bits) => bits.toString(36)).join(''),
};
