import {
  MAX_SQUAD,
  indexSquad,
  matchSchema,
  planSchema,
  playerSchema,
  playersOf,
  projectionOf,
  sumCredits,
} from '@elevenfold/core';
import { findDreamTeam, generateTeams, type Batch } from '@elevenfold/core/engines';
import { z } from 'zod';

const requestSchema = z.object({
  match: matchSchema.pick({ teamA: true, teamB: true, xiAnnounced: true }),
  players: z
    .array(
      playerSchema
        .omit({ matchId: true, slot: true })
        .partial({ selectionEstimated: true, inXI: true, substitute: true, withdrawn: true, points: true }),
    )
    .max(MAX_SQUAD),
  strategy: z.unknown(),
  seed: z.number().default(0),
});

const PLAYER_DEFAULTS = {
  matchId: 'match',
  selectionEstimated: false,
  inXI: false,
  substitute: false,
  withdrawn: false,
  points: null,
};

export async function answer(request: unknown) {
  const { match, players, strategy, seed } = requestSchema.parse(request);
  const squad = indexSquad(
    match,
    players.map((player, slot) => ({ ...PLAYER_DEFAULTS, ...player, slot })),
  );
  const plan = planSchema.safeParse(strategy);

  const start = performance.now();
  const { total, lineups, notices }: Batch = plan.success
    ? await generateTeams({ plan: plan.data, squad, seed })
    : { total: 0, lineups: [], notices: [z.prettifyError(plan.error)] };
  const ms = performance.now() - start;

  const teams = lineups.map((lineup) => ({
    ...lineup,
    credits: sumCredits(playersOf(lineup, squad)),
    projected: projectionOf(lineup, squad),
  }));
  const scored = squad.players.some(({ points }) => points !== null);
  return { total, teams, notices, ms, dreamScore: scored ? (await findDreamTeam(squad))?.score : undefined };
}
