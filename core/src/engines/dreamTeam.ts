import type { Player } from '../records/match';
import type { Lineup } from '../records/team';
import { TEAM_SIZE } from '../rules/limits';
import { playerPoints, scoreOf } from '../rules/scoring';
import type { Squad } from '../rules/squad';
import { BASE_RULES } from '../rules/teamRules';
import { toLineups } from './space/entry';
import { rankSpace } from './space/ranking';
import { rosterOf } from './space/roster';
import { worthsBySeat } from './space/seats';
import { buildSpace } from './space/space';
import { runSliced, type Work } from './work';

export interface DreamTeam {
  lineup: Lineup;
  score: number;
}

/** A millionth of a point outweighs a whole team of XI players, so they win only ties. */
const pointsThenXI = (player: Player, multiplier: number) =>
  Math.round(playerPoints(player) * multiplier * 1e6) * (TEAM_SIZE + 1) + Number(player.inXI);

function* search(squad: Squad): Work<DreamTeam | null> {
  const roster = rosterOf(squad.players, BASE_RULES, squad.match);
  const nextBest = yield* rankSpace(yield* buildSpace(roster), worthsBySeat(roster, pointsThenXI));
  const best = nextBest();
  if (!best) return null;
  const lineup = toLineups([best], roster)[0]!;
  return { lineup, score: scoreOf(lineup, squad) };
}

/** The best team in hindsight, from the whole squad under the base limits. Null when the squad makes no valid team. */
export const findDreamTeam = (squad: Squad): Promise<DreamTeam | null> => runSliced(search(squad));
