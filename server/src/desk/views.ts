import type { Match } from '@elevenfold/core';
import {
  FIXTURES_PAGE,
  type DeskList,
  type DeskMatch,
  type FixtureStage,
  type LastSquad,
} from '@elevenfold/core/api/staff';
import { primeFaults, selectionEstimator } from '@elevenfold/core/sheets';
import { and, asc, desc, eq, gt, isNotNull, isNull, lte, ne, sql } from 'drizzle-orm';
import { users } from '../account/tables';
import { toMatch } from '../matches/squads';
import { matches, players } from '../matches/tables';
import { primeTeams } from '../prime/tables';
import { deskSquad, type Desk } from './change';
import { teamsOf } from './primeTeams';
import { staffChanges } from './tables';

const CHANGES_SHOWN = 200;

export async function listFixtures(
  { db, now }: Desk,
  { stage, featured, offset }: { stage: FixtureStage; featured: boolean; offset: number },
): Promise<DeskList> {
  const moment = now();
  const wanted = featured ? eq(matches.featured, true) : undefined;
  const stages = {
    upcoming: and(wanted, isNull(matches.outcome), gt(matches.startsAt, moment)),
    live: and(wanted, isNull(matches.outcome), lte(matches.startsAt, moment)),
    ended: and(wanted, isNotNull(matches.outcome)),
  };
  const itsPrimeTeams = eq(primeTeams.matchId, matches.id);
  const [rows, upcoming, live, ended] = await Promise.all([
    db
      .select({
        match: matches,
        players: db.$count(players, and(eq(players.matchId, matches.id), eq(players.withdrawn, false))),
        primeTeams: db.$count(primeTeams, itsPrimeTeams),
        primePublished: db.$count(primeTeams, and(itsPrimeTeams, isNotNull(primeTeams.publishedAt))),
      })
      .from(matches)
      .where(stages[stage])
      .orderBy((stage === 'upcoming' ? asc : desc)(matches.startsAt), matches.id)
      .limit(FIXTURES_PAGE)
      .offset(offset),
    db.$count(matches, stages.upcoming),
    db.$count(matches, stages.live),
    db.$count(matches, stages.ended),
  ]);
  return {
    matches: rows.map(({ match, ...sizes }) => ({ ...toMatch(match, moment), ...sizes })),
    counts: { upcoming, live, ended },
  };
}

export async function viewMatch(desk: Desk, matchId: string): Promise<DeskMatch> {
  const [squad, teams, history] = await Promise.all([
    deskSquad(desk, matchId),
    teamsOf(desk, matchId),
    desk.db
      .select({ change: staffChanges, email: users.email })
      .from(staffChanges)
      .leftJoin(users, eq(users.id, staffChanges.editorId))
      .where(eq(staffChanges.matchId, matchId))
      .orderBy(desc(staffChanges.id))
      .limit(CHANGES_SHOWN),
  ]);
  return {
    match: squad.match,
    players: [...squad.players],
    brokenPrimeTeams: teams.filter((team) => team.publishedAt && primeFaults(team, squad).length > 0).length,
    changes: history.map(({ change: { id, at, via, summary }, email }) => ({
      id,
      at: at.toISOString(),
      by: email ?? (via === 'command' ? 'the staff command' : 'a deleted account'),
      summary,
    })),
  };
}

/** The side's latest earlier match with a squad, or failing that its nearest later one. */
async function lastSquadOf(desk: Desk, match: Match, side: string): Promise<LastSquad[]> {
  const startsAt = new Date(match.startsAt);
  const [last] = await desk.db
    .select({ id: matches.id, side: players.realTeam })
    .from(players)
    .innerJoin(matches, eq(matches.id, players.matchId))
    .where(
      and(ne(matches.id, match.id), eq(players.withdrawn, false), sql`lower(${players.realTeam}) = lower(${side})`),
    )
    .orderBy(gt(matches.startsAt, startsAt), sql`abs(extract(epoch from ${matches.startsAt} - ${startsAt}))`)
    .limit(1);
  if (!last) return [];

  const squad = await deskSquad(desk, last.id);
  const members = squad.players.filter((player) => player.realTeam === last.side && !player.withdrawn);
  // Selection belongs to one match, so the old figures are not carried over.
  const estimate = selectionEstimator(members);
  const rows = members.map(({ name, role, credits }) => ({
    name,
    realTeam: side,
    role,
    credits,
    selectionPct: estimate(credits),
    selectionEstimated: true,
  }));
  return [{ side, from: squad.match, rows }];
}

export async function lastSquads(desk: Desk, matchId: string): Promise<LastSquad[]> {
  const { match } = await deskSquad(desk, matchId);
  return (await Promise.all([match.teamA, match.teamB].map((side) => lastSquadOf(desk, match, side)))).flat();
}
