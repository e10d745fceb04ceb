import { lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { workerPulses } from './tables';

const BEAT_MS = 2000;
const SILENCE = sql`interval '12 seconds'`;

/**
 * The queue keeps a killed worker's jobs locked for four hours. So each worker shows that it is alive, and frees
 * the jobs of those that have fallen silent. Returns the function that stops it.
 */
export function keepPulse(poolId: string, { db, log }: Context): () => Promise<void> {
  const seenAt = sql`now()`;
  const beat = () =>
    db
      .transaction(async (tx) => {
        await tx
          .insert(workerPulses)
          .values({ poolId, seenAt })
          .onConflictDoUpdate({ target: workerPulses.poolId, set: { seenAt } });
        const dead = await tx
          .delete(workerPulses)
          .where(lt(workerPulses.seenAt, sql`now() - ${SILENCE}`))
          .returning();
        if (dead.length > 0)
          await tx.execute(
            sql`select graphile_worker.force_unlock_workers(${sql.param(dead.map((row) => row.poolId))})`,
          );
      })
      .catch((err: unknown) => log.warn({ err }, 'The worker missed a pulse'));

  let lastBeat = beat();
  const timer = setInterval(() => void (lastBeat = beat()), BEAT_MS);
  return () => {
    clearInterval(timer);
    return lastBeat;
  };
}
