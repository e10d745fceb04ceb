import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Billing } from './billing';
import type { Push } from './push';

export type Storage = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'multiRemove' | 'getAllKeys'>;

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Each resolves to false only when the user is known to have backed out. Android never says. */
export interface Sharing {
  shareText(text: string): Promise<boolean>;
  shareFile(file: { name: string; mimeType: string; content: string }): Promise<boolean>;
}

/** What the app needs from the device that it runs on. The entry point hands it in. */
export interface Platform {
  apiUrl: string;
  storage: Storage;
  vault: TokenVault;
  sharing: Sharing;
  billing: Billing;
  push: Push;
  /** The device's own clock, which may be wrong. */
  now: () => number;
  newId: () => string;
}
