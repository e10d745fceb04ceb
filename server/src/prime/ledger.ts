import type { Store } from '@elevenfold/core/api/prime';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../account/tables';
import type { Queries } from '../database/connect';
import type { Subscription } from './checker';
import { purchases } from './tables';

export interface PurchaseKey {
  store: Store;
  reference: string;
}

type Purchase = typeof purchases.$inferSelect;

const CHECK_GAP_MS = { least: 60_000, most: 12 * 3_600_000 };

/** Twice a day for refunds, at the moment of renewal, and then at doubling gaps in case the payment is late. */
function nextCheck(endsAt: Date, now: Date): Date {
  const distance = Math.abs(endsAt.getTime() - now.getTime());
  return new Date(now.getTime() + Math.min(Math.max(distance, CHECK_GAP_MS.least), CHECK_GAP_MS.most));
}

/** The lock also covers a purchase that has no row yet. */
async function lockPurchase(tx: Queries, { store, reference }: PurchaseKey): Promise<Purchase | undefined> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${reference}))`);
  const [held] = await tx
    .select()
    .from(purchases)
    .where(and(eq(purchases.store, store), eq(purchases.reference, reference)));
  return held;
}

/** Those of the ids that name an account, in the order given. None of them can be deleted until the commit. */
async function lockLiveUsers(tx: Queries, candidates: unknown[]): Promise<string[]> {
  const ids = candidates.flatMap((candidate) => z.uuid().safeParse(candidate).data?.toLowerCase() ?? []);
  const live = await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(users.id)
    .for('no key update');
  return ids.filter((id) => live.some((user) => user.id === id));
}

const save = (tx: Queries, purchase: Purchase) =>
  tx
    .insert(purchases)
    .values(purchase)
    .onConflictDoUpdate({ target: [purchases.store, purchases.reference], set: purchase });

async function updatePrime(tx: Queries, userIds: string[], now: Date): Promise<void> {
  const lastEnd = sql`(select max(${purchases.endsAt}) from ${purchases} where ${purchases.userId} = ${users.id})`;
  await tx
    .update(users)
    .set({ primeExpiresAt: lastEnd, isPrime: sql`coalesce(${lastEnd} > ${now}, false)` })
    .where(inArray(users.id, userIds));
}

/**
 * Writes down what a store said. A subscription belongs to one live account: the one that bought it, or else the one
 * that holds it or the purchase it replaces, or else the one that presents it. Resolves to null if it is nobody's.
 */
export const recordPurchase = (
  db: Queries,
  { store, reference, paidUntil, buyerId, replaces }: PurchaseKey & Subscription,
  presenterId: string | undefined,
  now: Date,
): Promise<Purchase | null> =>
  db.transaction(async (tx) => {
    const held = await lockPurchase(tx, { store, reference });
    if (held?.userId === null) return null;
    const earlier = replaces ? await lockPurchase(tx, { store, reference: replaces }) : undefined;
    const claimants = await lockLiveUsers(tx, [buyerId, held?.userId, earlier?.userId, presenterId]);
    const [userId] = claimants;
    if (!userId) return null;

    const endsAt = paidUntil ?? (held && held.endsAt < now ? held.endsAt : now);
    const purchase = { store, reference, userId, endsAt, checkAt: nextCheck(endsAt, now) };
    await save(tx, purchase);
    if (replaces) await save(tx, { ...purchase, reference: replaces, userId: null });
    const affected = [userId, held?.userId, earlier?.userId].filter((id) => typeof id === 'string');
    await updatePrime(tx, affected, now);
    return purchase;
  });
