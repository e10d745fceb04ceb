import { eq } from 'drizzle-orm';
import { forgetCode } from '../auth/codes';
import type { Queries } from '../database/connect';
import { closeRanksJob } from '../results/jobs';
import { leaderboardEntries } from '../results/tables';
import { editors, users } from './tables';

/** Removes everything at once. What hangs on the user's row goes with it, by its foreign key. */
export const deleteAccount = (db: Queries, userId: string): Promise<void> =>
  db.transaction(async (tx) => {
    const entries = await tx.select().from(leaderboardEntries).where(eq(leaderboardEntries.userId, userId));
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
    for (const { board } of entries) await closeRanksJob.enqueue(tx, { board }, { key: board });
    if (!user?.email) return;
    await tx.delete(editors).where(eq(editors.email, user.email));
    await forgetCode(tx, user.email);
  });
