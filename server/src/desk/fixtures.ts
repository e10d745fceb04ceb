import { fixtureName, isLocked, type Match } from '@elevenfold/core';
import { fixtureInputSchema, type FixtureInput } from '@elevenfold/core/api/staff';
import { sameName } from '@elevenfold/core/sheets';
import { and, eq, isNotNull } from 'drizzle-orm';
import { only } from '../database/connect';
import { toMatch } from '../matches/squads';
import { matches, players } from '../matches/tables';
import { primeTeams } from '../prime/tables';
import { changeMatch, checked, inTransaction, record, refuse, type Desk } from './change';

const toRow = (fixture: FixtureInput) => ({ ...fixture, startsAt: new Date(fixture.startsAt) });

export const createFixture = (outer: Desk, input: FixtureInput): Promise<Match> =>
  inTransaction(outer, async (desk) => {
    const fixture = toRow(checked(fixtureInputSchema, input));
    const match = toMatch(only(await desk.db.insert(matches).values(fixture).returning()), desk.now());
    await record(desk, 'Created the fixture', { matchId: match.id });
    return match;
  });

/** The id of a standing fixture between the same sides at the same time. Creating another would be a slip. */
export async function findTwin({ db }: Desk, { teamA, teamB, startsAt }: FixtureInput): Promise<string | undefined> {
  const rows = await db
    .select()
    .from(matches)
    .where(eq(matches.startsAt, new Date(startsAt)));
  return rows.find(
    (row) =>
      row.outcome !== 'abandoned' &&
      [teamA, teamB].every((side) => sameName(side, row.teamA) || sameName(side, row.teamB)),
  )?.id;
}

/** Players follow their side to its new name. A side that only changed places keeps its players. */
async function renameSides({ db }: Desk, match: Match, next: FixtureInput): Promise<void> {
  const before = [match.teamA, match.teamB];
  const after = [next.teamA, next.teamB];
  const newNames = after.filter((side) => !before.includes(side));
  for (const [index, side] of before.filter((name) => !after.includes(name)).entries())
    await db
      .update(players)
      .set({ realTeam: newNames[index] })
      .where(and(eq(players.matchId, match.id), eq(players.realTeam, side)));
}

async function reopen({ db }: Desk, matchId: string): Promise<void> {
  await db.update(matches).set({ outcome: null }).where(eq(matches.id, matchId));
  await db.update(players).set({ enteredPoints: null }).where(eq(players.matchId, matchId));
}

/** Moving the start of an abandoned match reopens it. */
export async function updateFixture(outer: Desk, matchId: string, changes: Partial<FixtureInput>): Promise<Match> {
  const squad = await changeMatch(outer, matchId, async (desk, { match }) => {
    const next = checked(fixtureInputSchema, { ...match, ...changes });
    const row = toRow(next);
    const done: string[] = [];

    if (row.startsAt.toISOString() !== match.startsAt) {
      if (match.status === 'completed') throw refuse('The start of a completed match cannot move');
      if (match.status === 'abandoned') await reopen(desk, matchId);
      done.push(`Moved the start to ${row.startsAt.toUTCString()}`);
    }
    if (next.teamA !== match.teamA || next.teamB !== match.teamB) {
      if (isLocked(match, desk.now().getTime())) throw refuse('The sides cannot change once the match has locked');
      await renameSides(desk, match, next);
      done.push(`Changed ${fixtureName(match)} to ${fixtureName(next)}`);
    }
    if (next.featured !== match.featured) {
      const published = and(eq(primeTeams.matchId, matchId), isNotNull(primeTeams.publishedAt));
      if (!next.featured && (await desk.db.$count(primeTeams, published)) > 0)
        throw refuse('This match has published Prime teams. Withdraw them before you stop featuring it.');
      done.push(next.featured ? 'Featured the match' : 'Stopped featuring the match');
    }
    if (next.format !== match.format) done.push(`Changed the format to ${next.format}`);
    if (next.providerId !== match.providerId) done.push('Changed the reference');

    await desk.db.update(matches).set(row).where(eq(matches.id, matchId));
    return done;
  });
  return squad.match;
}
