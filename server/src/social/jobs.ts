import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../jobs/defineJob';
import { socialAttempts, socialTokens } from './tables';

export const sweepSocialJob = defineJob({
  name: 'sweep-social',
  schedule: '*/5 * * * *',
  payload: z.unknown(),
  async run(_, { db, now }) {
    for (const table of [socialAttempts, socialTokens]) await db.delete(table).where(lt(table.expiresAt, now()));
  },
});
