import { counted } from '@elevenfold/core';
import dayjs from 'dayjs';
import { eq, sql } from 'drizzle-orm';
import { only, type Queries } from '../database/connect';
import { Refusal } from '../http/refusal';
import { hashOf } from './secrets';
import { allowances } from './tables';

/** How often something may happen. It is counted in the database, so it holds across server processes. */
export interface Allowance {
  key: string;
  most: number;
  minutes: number;
}

export async function spend(db: Queries, { key, most, minutes }: Allowance, now: Date): Promise<void> {
  const lapsed = sql`${allowances.expiresAt} <= ${now}`;
  const { used, expiresAt } = only(
    await db
      .insert(allowances)
      .values({ keyHash: hashOf(key), used: 1, expiresAt: dayjs(now).add(minutes, 'minute').toDate() })
      .onConflictDoUpdate({
        target: allowances.keyHash,
        set: {
          used: sql`case when ${lapsed} then 1 else ${allowances.used} + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${allowances.expiresAt} end`,
        },
      })
      .returning(),
  );
  if (used <= most) return;
  const seconds = Math.ceil(dayjs(expiresAt).diff(now) / 1000);
  throw new Refusal(
    429,
    'too_frequent',
    `Too many tries. Try again in ${counted(Math.ceil(seconds / 60), 'minute')}.`,
    seconds,
  );
}

export async function refund(db: Queries, { key }: Allowance): Promise<void> {
  await db
    .update(allowances)
    .set({ used: sql`${allowances.used} - 1` })
    .where(eq(allowances.keyHash, hashOf(key)));
}
