import { z } from 'zod';
import { displayNameSchema } from '../records/user';

export const accountChangeSchema = z.object({ displayName: displayNameSchema });
export type AccountChange = z.infer<typeof accountChangeSchema>;

/** A public name that says nothing about its owner. */
export const neutralName = (): string => `Player ${1000 + Math.floor(Math.random() * 9000)}`;

export const INDEPENDENCE_STATEMENT =
  'Elevenfold is free to use and independent of all fantasy platforms. It runs no contests, takes no entry fees, pays no winnings and does not facilitate real-money gaming.';
