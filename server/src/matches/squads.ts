import { indexSquad, statusAt, type Match, type Player, type Squad } from '@elevenfold/core';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { notFound } from '../http/refusal';
import { matches, players } from './tables';

export type MatchRow = typeof matches.$inferSelect;

export function toMatch({ outcome, revision, ...row }: MatchRow, now: Date): Match {
  const startsAt = row.startsAt.toISOString();
  return { ...row, startsAt, status: statusAt({ status: outcome ?? 'upcoming', startsAt }, now.getTime()) };
}

/** Users see published points. The desk and the scoring job work on the entered ones. */
type Points = 'published' | 'entered';

/** One statement, so that a fixture and its players always belong to the same moment. */
export async function loadSquads(
  db: Queries,
  matchIds: readonly string[],
  now: Date,
  points: Points = 'published',
): Promise<Map<string, Squad<Match>>> {
  const rows = await db
    .select()
    .from(matches)
    .leftJoin(players, eq(players.matchId, matches.id))
    .where(inArray(matches.id, [...matchIds]))
    .orderBy(players.slot);

  const found = new Map<string, { match: Match; members: Player[] }>();
  for (const row of rows) {
    const entry = found.get(row.matches.id) ?? { match: toMatch(row.matches, now), members: [] };
    found.set(row.matches.id, entry);
    if (!row.players) continue;
    const { enteredPoints, ...player } = row.players;
    entry.members.push(points === 'entered' ? { ...player, points: enteredPoints } : player);
  }
  return new Map([...found].map(([id, { match, members }]) => [id, indexSquad(match, members)]));
}

export async function loadSquad(db: Queries, matchId: string, now: Date, points?: Points): Promise<Squad<Match>> {
  const squad = (await loadSquads(db, [matchId], now, points)).get(matchId);
  if (!squad) throw notFound('match');
  return squad;
}

/** Begins any change to a match or its players: other changes wait for this transaction, and caches lapse with it. */
export async function reviseMatch(tx: Queries, matchId: string): Promise<MatchRow> {
  const [row] = await tx
    .update(matches)
    .set({ revision: sql`${matches.revision} + 1` })
    .where(eq(matches.id, matchId))
    .returning();
  if (!row) throw notFound('match');
  return row;
}
