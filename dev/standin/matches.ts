import { bestScoreOf, hasPrime, sortedBy, unpackLineup } from '@elevenfold/core';
import { idParamsSchema } from '@elevenfold/core/api/matches';
import { NOT_PRIME } from '@elevenfold/core/api/prime';
import { LEADERBOARD_PAGE, NO_RESULTS, leaderboardQuerySchema } from '@elevenfold/core/api/results';
import { findDreamTeam } from '@elevenfold/core/engines';
import { rankingLineup, scopeOf } from '@elevenfold/core/sync';
import type { Api } from '@elevenfold/server/http/api';
import { Refusal } from '@elevenfold/server/http/refusal';
import type { Account, Memory } from './memory';

function standing({ accounts, squads }: Memory, matchId: string | undefined, asker: Account) {
  const scores = [...accounts.values()].flatMap(({ user, kept }) => {
    let bestScore: number | null = null;
    for (const record of kept.values()) {
      const squad = squads.get(scopeOf(record.change));
      const ranked =
        squad?.match.status === 'completed' &&
        (!matchId || squad.match.id === matchId) &&
        rankingLineup(record, squad.match);
      if (ranked) bestScore = bestScoreOf(bestScore, unpackLineup(ranked.lineup, squad), squad);
    }
    return bestScore === null ? [] : { userId: user.id, displayName: user.displayName, bestScore };
  });
  const entries = sortedBy(scores, ({ bestScore }) => -bestScore).map((entry, _, all) => ({
    ...entry,
    rank: all.findIndex(({ bestScore }) => bestScore === entry.bestScore) + 1,
  }));
  return { entries, entrants: entries.length, me: entries.find(({ userId }) => userId === asker.user.id) ?? null };
}

export function addMatchRoutes(api: Api, memory: Memory): void {
  const { squads, primeTeams, squadOf, accountOf } = memory;
  const byId = { schema: { params: idParamsSchema } };
  // A revision that never stands still makes the app fetch squads anew, which costs nothing here.
  let revision = 0;

  api.get('/matches', () => ({
    matches: [...squads.values()].map(({ match }) => ({ ...match, revision: ++revision })),
  }));

  api.get('/matches/:id/players', byId, ({ params }) => {
    const { match, players } = squadOf(params.id);
    return { match, players };
  });

  api.get('/matches/:id/results', byId, async (request) => {
    const squad = squadOf(request.params.id);
    const { match, players } = squad;
    if (match.status !== 'completed') throw new Refusal(409, 'no_results', NO_RESULTS[match.status]);
    const { entrants, me } = standing(memory, match.id, accountOf(request));
    return { match, players, entrants, me, dreamTeam: await findDreamTeam(squad) };
  });

  api.get('/leaderboard', { schema: { querystring: leaderboardQuerySchema } }, (request) => {
    const { matchId, after } = request.query;
    const { entries, entrants, me } = standing(memory, matchId, accountOf(request));
    const end = after + LEADERBOARD_PAGE;
    return { entrants, me, entries: entries.slice(after, end), next: end < entrants ? end : null };
  });

  const primeTeamsOf = (matchId: string) => primeTeams.get(squadOf(matchId).match.id) ?? [];
  api.get('/prime/:id/count', byId, ({ params }) => ({ count: primeTeamsOf(params.id).length }));

  api.get('/prime/:id', byId, (request) => {
    if (!hasPrime(accountOf(request).user, Date.now()))
      throw new Refusal(403, NOT_PRIME, 'Ready-made teams are for Prime members');
    return { teams: primeTeamsOf(request.params.id) };
  });
}
