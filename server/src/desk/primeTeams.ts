import { counted, isLocked, lineupKey, sameLineup, type Lineup, type Match, type Squad } from '@elevenfold/core';
import {
  MAX_PRIME_TEAMS,
  type DeskPrimeTeam,
  type NewPrimeTeam,
  type PrimeChange,
  type PrimeDesk,
  type Publication,
} from '@elevenfold/core/api/staff';
import { newTeamsAmong, primeFaults } from '@elevenfold/core/sheets';
import { eq, inArray } from 'drizzle-orm';
import { notFound } from '../http/refusal';
import { primeTeams } from '../prime/tables';
import { changeMatch, deskSquad, refuse, type Desk } from './change';

export async function viewPrime(desk: Desk, matchId: string): Promise<PrimeDesk> {
  const { match, players } = await deskSquad(desk, matchId);
  return { match, players: [...players], teams: await teamsOf(desk, matchId) };
}

export async function teamsOf({ db }: Desk, matchId: string): Promise<DeskPrimeTeam[]> {
  const rows = await db.select().from(primeTeams).where(eq(primeTeams.matchId, matchId)).orderBy(primeTeams.position);
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt?.toISOString() ?? null }));
}

async function changePrime(
  outer: Desk,
  matchId: string,
  work: (desk: Desk, squad: Squad<Match>, teams: DeskPrimeTeam[]) => Promise<string[]>,
): Promise<PrimeDesk> {
  await changeMatch(outer, matchId, async (desk, squad) => work(desk, squad, await teamsOf(desk, matchId)));
  return viewPrime(outer, matchId);
}

function teamIn(teams: DeskPrimeTeam[], teamId: string): DeskPrimeTeam {
  const team = teams.find(({ id }) => id === teamId);
  if (!team) throw notFound('Prime team');
  return team;
}

/** Members get only teams that they can still use. */
function requireFit(desk: Desk, squad: Squad<Match>, lineups: Lineup[], among: Lineup[] = lineups): void {
  if (!squad.match.featured) throw refuse('Only a featured match has Prime teams. Feature it on the match desk first.');
  if (isLocked(squad.match, desk.now().getTime()))
    throw refuse('This match has locked, so it takes no new Prime teams');
  for (const lineup of lineups) {
    const faults = primeFaults(lineup, squad).join('. ');
    if (faults) throw refuse(among.length > 1 ? `Team ${among.indexOf(lineup) + 1}: ${faults}` : faults);
  }
}

/** New teams are drafts. Those that the match already has are skipped. */
export const addPrimeTeams = (outer: Desk, matchId: string, offered: NewPrimeTeam[]): Promise<PrimeDesk> =>
  changePrime(outer, matchId, async (desk, squad, teams) => {
    requireFit(desk, squad, offered);
    const fresh = newTeamsAmong(offered, teams);
    const total = teams.length + fresh.length;
    if (fresh.length === 0) return [];
    if (total > MAX_PRIME_TEAMS)
      throw refuse(`A match has at most ${MAX_PRIME_TEAMS} Prime teams. This would make ${total}.`);
    await desk.db.insert(primeTeams).values(fresh.map((team) => ({ ...team, matchId })));
    return [`Added ${counted(fresh.length, 'Prime team')}`];
  });

export const changePrimeTeam = (
  outer: Desk,
  matchId: string,
  teamId: string,
  change: PrimeChange,
): Promise<PrimeDesk> =>
  changePrime(outer, matchId, async (desk, squad, teams) => {
    const team = teamIn(teams, teamId);
    const { note, lineup } = change;
    if (lineup && lineupKey(lineup) !== lineupKey(team)) {
      requireFit(desk, squad, [lineup]);
      const twin = teams.findIndex((other) => sameLineup(other, lineup));
      if (twin >= 0) throw refuse(`This is the same as team ${twin + 1}`);
    }
    await desk.db
      .update(primeTeams)
      .set({ ...lineup, note })
      .where(eq(primeTeams.id, teamId));
    return ['Edited a Prime team'];
  });

export const publishPrimeTeams = (
  outer: Desk,
  matchId: string,
  { teamIds, published }: Publication,
): Promise<PrimeDesk> =>
  changePrime(outer, matchId, async (desk, squad, teams) => {
    const moving = teamIds.map((id) => teamIn(teams, id)).filter((team) => (team.publishedAt !== null) !== published);
    if (moving.length === 0) return [];
    if (published) requireFit(desk, squad, moving, teams);
    const ids = moving.map(({ id }) => id);
    await desk.db
      .update(primeTeams)
      .set({ publishedAt: published ? desk.now() : null })
      .where(inArray(primeTeams.id, ids));
    return [`${published ? 'Published' : 'Withdrew'} ${counted(moving.length, 'Prime team')}`];
  });

export const deletePrimeTeam = (outer: Desk, matchId: string, teamId: string): Promise<PrimeDesk> =>
  changePrime(outer, matchId, async (desk, _squad, teams) => {
    if (teamIn(teams, teamId).publishedAt) throw refuse('Withdraw this team before you delete it');
    await desk.db.delete(primeTeams).where(eq(primeTeams.id, teamId));
    return ['Deleted a Prime team'];
  });
