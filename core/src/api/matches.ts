import { z } from 'zod';
import { idSchema } from '../records/common';
import { matchSchema, playerSchema } from '../records/match';

export const idParamsSchema = z.object({ id: idSchema });

/** `revision` rises with every change to the fixture or its players, so a device knows which squads to fetch again. */
export const fixturesReplySchema = z.object({ matches: z.array(matchSchema.extend({ revision: z.int() })) });

export const squadReplySchema = z.object({ match: matchSchema, players: z.array(playerSchema) });
