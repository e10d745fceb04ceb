import { receiptSchema, type Store } from '@elevenfold/core/api/prime';
import { z } from 'zod';
import { readSettings, type Environment } from '../settings';
import { readService } from '../vendors/settings';
import { appStoreSettings, createAppStoreChecker } from './appStore';
import type { PurchaseChecker } from './checker';
import { createPlayChecker, playSettings } from './play';

export type PurchaseCheckers = Partial<Record<Store, PurchaseChecker>>;

const sharedSettings = z.object({ ACCEPT_TEST_PURCHASES: z.stringbool('Set this to true or false').default(false) });

export async function createPurchaseCheckers(env: Environment): Promise<PurchaseCheckers> {
  const acceptTests = readSettings(sharedSettings, env).ACCEPT_TEST_PURCHASES;
  const appStore = readService(appStoreSettings, env);
  const play = readService(playSettings, env);
  return {
    apple: appStore && createAppStoreChecker(appStore, acceptTests),
    google: play && createPlayChecker(play, acceptTests),
  };
}

export const storesOf = (checkers: PurchaseCheckers): Store[] =>
  receiptSchema.shape.store.options.filter((store) => checkers[store]);
