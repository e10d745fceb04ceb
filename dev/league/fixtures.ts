import { TEAM_SIZE, defaultPlan, type Lineup, type Match, type Player, type Squad } from '@elevenfold/core';
import { createRandom, generateTeams } from '@elevenfold/core/engines';
import { rosterOf, type Side } from './sides';

export const STEPS = ['announce', 'start', 'complete', 'abandon'] as const;
export type Step = (typeof STEPS)[number];

export interface LeagueFixture {
  teamA: Side;
  teamB: Side;
  startsInHours: number;
  /** How far the match has been moved on when the round is loaded. */
  reached?: Step;
  featured?: boolean;
  /** Credits from 7.5 to 10.5, so that teams cost 95 to 100. Otherwise they run from 5.5 to 9. */
  dear?: boolean;
}

export const OPENER: LeagueFixture = {
  teamA: 'Konkan Mariners',
  teamB: 'Deccan Falcons',
  startsInHours: 3,
  featured: true,
  dear: true,
};

export const ROUND: LeagueFixture[] = [
  { teamA: 'Malwa Monarchs', teamB: 'Konkan Mariners', startsInHours: -72, reached: 'complete' },
  { teamA: 'Nilgiri Bisons', teamB: 'Delta Tigers', startsInHours: -48, reached: 'abandon' },
  { teamA: 'Deccan Falcons', teamB: 'Thar Scorpions', startsInHours: -24, reached: 'complete' },
  { teamA: 'Delta Tigers', teamB: 'Malwa Monarchs', startsInHours: -1, reached: 'start' },
  OPENER,
  { teamA: 'Thar Scorpions', teamB: 'Nilgiri Bisons', startsInHours: 3.5, reached: 'announce' },
  { teamA: 'Delta Tigers', teamB: 'Konkan Mariners', startsInHours: 27, featured: true },
  { teamA: 'Malwa Monarchs', teamB: 'Deccan Falcons', startsInHours: 51 },
];

export const LEAGUE_NAME = 'Monsoon Cup';

const USUAL_SELECTION = [88, 79, 71, 63, 55, 46, 39, 31, 25, 19, 14, 8, 5, 3, 2, 1.2, 0.6, 0.2];

export function sheetFor({ teamA, teamB, dear }: LeagueFixture, seed: number) {
  const random = createRandom(seed);
  const [top, spread] = dear ? [10.3, 3] : [9, 3.5];
  return [teamA, teamB].flatMap(rosterOf).map(({ standing, ...player }) => ({
    ...player,
    credits: Math.round(2 * (top - spread * (standing / 17) ** (dear ? 0.55 : 1))) / 2,
    selectionPct: Math.round((USUAL_SELECTION[standing] ?? 0) * (90 + 20 * random())) / 100,
  }));
}

const bySelection = (players: readonly Player[]) => [...players].sort((a, b) => b.selectionPct - a.selectionPct);

/** Each side's most selected players, but for one favourite left out, so that there is something to repair. */
export function teamSheets({ match, players }: Squad) {
  const sheets = [match.teamA, match.teamB].map((side) =>
    bySelection(players.filter((player) => player.realTeam === side && !player.withdrawn))
      .filter((_, place, all) => place !== 5 || all.length === TEAM_SIZE)
      .map(({ id }) => id),
  );
  return {
    xiIds: sheets.flatMap((ids) => ids.slice(0, TEAM_SIZE)),
    substituteIds: sheets.flatMap((ids) => ids.slice(TEAM_SIZE, TEAM_SIZE + 2)),
  };
}

export function scorecard({ players }: Squad, seed: number): Record<string, number> {
  const random = createRandom(seed);
  return Object.fromEntries(
    players.filter((player) => player.inXI).map(({ id }) => [id, Math.round(random() ** 2 * 120) - 2]),
  );
}

/** Teams for the league's rivals and its Prime list. */
export async function someLineups(squad: Squad, count: number, seed: number): Promise<Lineup[]> {
  const captainWeights = bySelection(squad.players)
    .slice(0, 4)
    .map(({ id }) => ({ playerId: id, weight: 5 }));
  const plan = { ...defaultPlan(squad), captainWeights, count, engine: 'curated' as const };
  return (await generateTeams({ plan: { ...plan, poolIds: teamSheets(squad).xiIds }, squad, seed })).lineups;
}

export const PRIME_NOTES = [
  'The safe one: form players, for a pitch that should stay true.',
  'If there is grass on it. The new ball could decide this early.',
  'For a wide spread of entries: it leans on players whom few have picked.',
];

/** Three teams, as a user's phone would send them. */
export async function someTeams(squad: Squad<Match>, userId: string, madeAt: Date, seed: number) {
  const matchId = squad.match.id;
  const at = madeAt.toISOString();
  const shared = {
    userId,
    matchId,
    strategyId: null,
    source: 'generated',
    relaxed: [],
    exportMark: null,
    createdAt: at,
    updatedAt: at,
    deleted: false,
  };
  return (await someLineups(squad, 3, seed)).map((lineup, index) => ({
    kind: 'team',
    // No device is given the letter A, so these labels clash with none that the user makes.
    record: { ...shared, ...lineup, id: `${matchId}-${index}`, label: `A${index + 1}` },
  }));
}
