import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../jobs/defineJob';
import { allowances, sessions, signInCodes } from './tables';

export const sweepJob = defineJob({
  name: 'sweep-expired',
  schedule: '*/15 * * * *',
  payload: z.unknown(),
  async run(_, { db, now }) {
    for (const table of [signInCodes, allowances, sessions]) await db.delete(table).where(lt(table.expiresAt, now()));
  },
});
