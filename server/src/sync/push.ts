import type { PushReply } from '@elevenfold/core/api/sync';
import {
  EMPTY_TALLY,
  admitBatch,
  changeSchema,
  flagTeams,
  keyOf,
  scopeOf,
  serveChange,
  type Ledger,
} from '@elevenfold/core/sync';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../account/tables';
import { accountDeleted } from '../auth/guard';
import type { Queries } from '../database/connect';
import { loadSquads } from '../matches/squads';
import { toKept, writeRows } from './rows';
import { holdings, records } from './tables';

const changeParser = z.compile(changeSchema);

async function repeatedLineups(tx: Queries, userId: string, scopes: string[]) {
  const rows = await tx
    .select({ scope: records.scope, lineup: records.lineup })
    .from(records)
    .where(and(inArray(records.scope, scopes), eq(records.userId, userId), isNotNull(records.lineup)))
    .groupBy(records.scope, records.lineup)
    .having(sql`count(*) > 1`);
  const repeated = new Set(rows.map(({ scope, lineup }) => `${scope}/${lineup}`));
  return (scope: string, lineup: string) => repeated.has(`${scope}/${lineup}`);
}

/** `now` is when the request arrived, which decides what ranks. */
export function pushChanges(db: Queries, userId: string, incoming: readonly unknown[], now: Date): Promise<PushReply> {
  const parsed = incoming.map((change) => changeParser.safeParse(change));
  const readable = parsed.flatMap(({ data }) => data ?? []);
  const scopes = [...new Set(readable.map(scopeOf))];
  const ids = readable.map(({ record }) => record.id);

  return db.transaction(async (tx) => {
    // Holding the user's row makes their versions commit in order, so a reader can never skip one.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!user) throw accountDeleted();
    const squads = await loadSquads(tx, scopes, now);
    const held = await tx
      .select()
      .from(holdings)
      .where(and(eq(holdings.userId, userId), inArray(holdings.scope, scopes)));
    const rows = await tx
      .select()
      .from(records)
      .where(and(eq(records.userId, userId), sql`${records.id} = any(${sql.param(ids)})`));
    const ledger: Ledger = {
      userId,
      now: now.toISOString(),
      squads,
      kept: new Map(rows.map(toKept).map((kept) => [keyOf(kept.change), kept])),
      tallies: new Map(held.map(({ scope, tally }) => [scope, tally])),
    };

    const { refused, accepted, writes } = admitBatch(parsed, ledger);
    const reached = [...new Map(writes.map(({ change }, index) => [scopeOf(change), user.syncVersion + index + 1]))];
    if (writes.length > 0) {
      await writeRows(tx, userId, writes, user.syncVersion);
      await tx
        .update(users)
        .set({ syncVersion: user.syncVersion + writes.length })
        .where(eq(users.id, userId));
      await tx
        .insert(holdings)
        .values(
          reached.map(([scope, version]) => ({
            userId,
            scope,
            version,
            tally: ledger.tallies.get(scope) ?? EMPTY_TALLY,
          })),
        )
        .onConflictDoUpdate({
          target: [holdings.userId, holdings.scope],
          set: { version: sql`excluded.version`, tally: sql`excluded.tally` },
        });
    }

    return {
      changes: accepted.map(({ change }) => serveChange(change, squads)),
      refused,
      flagged: flagTeams(accepted, squads, await repeatedLineups(tx, userId, scopes)),
      advanced: reached.map(([scope, to]) => ({
        scope,
        from: held.find((row) => row.scope === scope)?.version ?? 0,
        to,
      })),
      serverTime: ledger.now,
    };
  });
}
