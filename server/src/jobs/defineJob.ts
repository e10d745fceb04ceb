import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Queries } from '../database/connect';

interface EnqueueOptions {
  /** A job that still waits under the same key is replaced, not doubled. */
  key?: string;
  runAt?: Date;
}

export interface Job<Payload> {
  name: string;
  /** A crontab time, for a job that runs by itself. */
  schedule?: string;
  run(payload: unknown, context: Context): Promise<void>;
  /** Call it inside the transaction that makes the work necessary: both happen, or neither. */
  enqueue(db: Queries, payload: Payload, options?: EnqueueOptions): Promise<void>;
}

/** A job is tried again when it throws or its process dies, so running it twice must be harmless. */
export const defineJob = <Payload>(definition: {
  name: string;
  schedule?: string;
  payload: z.ZodType<Payload>;
  run: (payload: Payload, context: Context) => Promise<void>;
}): Job<Payload> => ({
  name: definition.name,
  schedule: definition.schedule,
  run: (payload, context) => definition.run(definition.payload.parse(payload), context),
  async enqueue(db, payload, { key, runAt } = {}) {
    await db.execute(sql`
      select graphile_worker.add_job(
        ${definition.name}, ${JSON.stringify(payload)}::json,
        job_key => ${key ? `${definition.name}/${key}` : null}, run_at => ${runAt ?? null})`);
  },
});
