import { z } from 'zod';
import { idSchema, instantSchema } from '../records/common';
import { lineupSchema } from '../records/team';

/** The bundle id on iOS and the package name on Android. */
export const APP_ID = 'app.elevenfold';

/** The auto-renewing subscription's id in both stores. */
export const PRIME_PRODUCT_ID = 'app.elevenfold.prime';

/** The code of the 403 that `GET /prime/:matchId` gives anyone without Prime. */
export const NOT_PRIME = 'not_prime';

export const primeParamsSchema = z.object({ matchId: idSchema });

export const primeTeamSchema = lineupSchema.extend({
  id: idSchema,
  matchId: idSchema,
  note: z.string(),
  publishedAt: instantSchema,
});
export type PrimeTeam = z.infer<typeof primeTeamSchema>;

/** `GET /prime/:matchId`: the published teams, in the editors' order. */
export const primeTeamsReplySchema = z.object({ teams: z.array(primeTeamSchema) });

const storeSchema = z.enum(['apple', 'google']);
export type Store = z.infer<typeof storeSchema>;

/** `GET /prime/:matchId/count`, for any signed-in user: how many teams Prime would open. */
export const primeCountReplySchema = z.object({ count: z.int() });

/** `GET /purchases/stores`: the stores whose purchases this server can check. Offer no purchase in any other. */
export const storesReplySchema = z.object({ stores: z.array(storeSchema) });

/**
 * The body of `POST /purchases`, which asks the store about the purchase and answers with the User. One that has
 * lapsed or was refunded also answers 200, with a User who has no Prime. Repeating it is harmless. It refuses with
 * 400 a receipt that the store disowns, with 409 one that another account holds, and with 503 when it cannot ask.
 */
export const receiptSchema = z.object({
  store: storeSchema,
  /** Apple's signed transaction, or Google's purchase token. */
  token: z.string().regex(/^[\w-][\w.-]{0,19999}$/, 'Not a store receipt'),
});
export type Receipt = z.infer<typeof receiptSchema>;
