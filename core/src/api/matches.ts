import { z } from 'zod';
import { idSchema } from '../records/common';
import { matchSchema, playerSchema } from '../records/match';

export const idParamsSchema = z.object({ id: idSchema });

export const fixturesReplySchema = z.object({ matches: z.array(matchSchema) });

export const squadReplySchema = z.object({ match: matchSchema, players: z.array(playerSchema) });
