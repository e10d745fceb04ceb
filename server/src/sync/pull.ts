import { SYNC_PAGE, type PullQuery, type PullReply, type Summary } from '@elevenfold/core/api/sync';
import { scopeOf, serveChange } from '@elevenfold/core/sync';
import { and, eq, gt } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { loadSquads, toMatch } from '../matches/squads';
import { matches } from '../matches/tables';
import { toChange } from './rows';
import { holdings, records } from './tables';

export async function pullChanges(
  db: Queries,
  userId: string,
  { since, scope }: PullQuery,
  now: Date,
): Promise<PullReply> {
  const rows = await db
    .select({ kind: records.kind, body: records.body, version: records.version })
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.version, since), scope ? eq(records.scope, scope) : undefined))
    .orderBy(records.version)
    .limit(SYNC_PAGE + 1);
  const page = rows.slice(0, SYNC_PAGE);
  const changes = page.map(toChange);
  const squads = await loadSquads(db, [...new Set(changes.map(scopeOf))], now);
  return {
    changes: changes.map((change) => serveChange(change, squads)),
    version: page.at(-1)?.version ?? since,
    more: rows.length > page.length,
  };
}

export async function summarise(db: Queries, userId: string, since: number, now: Date): Promise<Summary> {
  const rows = await db
    .select({ holding: holdings, match: matches })
    .from(holdings)
    .leftJoin(matches, eq(matches.id, holdings.scope))
    .where(and(eq(holdings.userId, userId), gt(holdings.version, since)));
  return {
    holdings: rows.map(({ holding: { scope, version, tally } }) => ({
      scope,
      version,
      teams: tally.team,
      strategies: tally.strategy,
    })),
    matches: rows.flatMap(({ match }) => (match ? toMatch(match, now) : [])),
    serverTime: now.toISOString(),
  };
}
