import dayjs from 'dayjs';
import { lt, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Queries } from '../database/connect';
import { defineJob } from '../jobs/defineJob';
import type { PurchaseKey } from './ledger';
import { recheckPurchase } from './purchases';
import { purchases } from './tables';

const PER_RUN = 500;
const AT_ONCE = 16;
// A stalled store must not fill the workers that also send alerts.
const RUN_MS = 30_000;
const RETRY_MINUTES = 5;
// Longer than a subscription can be paused, or wait for a late payment, and still come back.
const KEPT_DAYS = 180;

/** A purchase whose check fails, or is never reached, falls due again by itself. */
async function claimDue(db: Queries, now: Date): Promise<PurchaseKey[]> {
  return db
    .update(purchases)
    .set({ checkAt: dayjs(now).add(RETRY_MINUTES, 'minute').toDate() })
    .where(
      sql`(store, reference) in (
        select store, reference from ${purchases} where check_at <= ${now} and user_id is not null
        order by check_at limit ${PER_RUN} for update skip locked)`,
    )
    .returning({ store: purchases.store, reference: purchases.reference });
}

/** Asks the stores about renewals and refunds. */
export const recheckJob = defineJob({
  name: 'recheck-purchases',
  schedule: '* * * * *',
  payload: z.unknown(),
  async run(_, context) {
    const { db, log, now } = context;
    const deadline = AbortSignal.timeout(RUN_MS);
    const failures: unknown[] = [];
    await pLimit(AT_ONCE).map(await claimDue(db, now()), async (key) => {
      if (!deadline.aborted) await recheckPurchase(context, key).catch((err: unknown) => failures.push(err));
    });
    if (failures.length > 0)
      log.error({ err: failures[0], count: failures.length }, 'Some purchases could not be checked');
    await db.delete(purchases).where(lt(purchases.endsAt, dayjs(now()).subtract(KEPT_DAYS, 'day').toDate()));
  },
});

export const primeJobs = [recheckJob];
