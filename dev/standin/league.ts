import { indexSquad, isLocked, type Match, type Squad } from '@elevenfold/core';
import dayjs from 'dayjs';
import {
  LEAGUE_NAME,
  PRIME_NOTES,
  scorecard,
  sheetFor,
  someLineups,
  teamSheets,
  type LeagueFixture,
  type Step,
} from '../league/fixtures';
import type { Memory } from './memory';

export async function addFixture({ squads, primeTeams }: Memory, fixture: LeagueFixture): Promise<Squad<Match>> {
  const number = squads.size + 1;
  const matchId = `m${number}`;
  const { teamA, teamB, startsInHours, featured = false } = fixture;
  const startsAt = dayjs().add(startsInHours, 'hour').toISOString();
  const unannounced = {
    matchId,
    selectionEstimated: false,
    inXI: false,
    substitute: false,
    withdrawn: false,
    points: null,
  };
  const squad = indexSquad<Match>(
    {
      id: matchId,
      providerId: `${LEAGUE_NAME}, match ${number}`,
      format: 'T20',
      teamA,
      teamB,
      startsAt,
      featured,
      status: 'upcoming',
      xiAnnounced: false,
    },
    sheetFor(fixture, number).map((row, slot) => ({ ...row, ...unannounced, slot, id: `${matchId}p${slot}` })),
  );
  squads.set(matchId, squad);
  const lineups = featured ? await someLineups(squad, PRIME_NOTES.length, number) : [];
  primeTeams.set(
    matchId,
    lineups.map((lineup, index) => ({
      ...lineup,
      id: `${matchId}t${index}`,
      matchId,
      note: PRIME_NOTES[index] ?? '',
      publishedAt: new Date().toISOString(),
    })),
  );
  return squad;
}

export function moveOn({ squadOf }: Memory, matchId: string, step: Step): void {
  const squad = squadOf(matchId);
  const { match, players } = squad;
  if (step === 'abandon') return void (match.status = 'abandoned');

  const { xiIds, substituteIds } = teamSheets(squad);
  match.xiAnnounced = true;
  for (const player of players)
    Object.assign(player, { inXI: xiIds.includes(player.id), substitute: substituteIds.includes(player.id) });
  if (step !== 'announce' && !isLocked(match, Date.now())) match.startsAt = new Date().toISOString();
  if (step !== 'complete') return;

  const points = scorecard(squad, 1);
  match.status = 'completed';
  for (const player of players) player.points = points[player.id] ?? null;
}
