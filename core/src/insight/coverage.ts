import { addTo, sortedBy } from '../collections';
import type { Player } from '../records/match';
import type { Band, Plan } from '../records/strategy';
import type { Lineup } from '../records/team';
import { TEAM_SIZE } from '../rules/limits';
import { countElevens } from '../rules/lineup';
import { playerOf, type Squad } from '../rules/squad';
import { eligiblePlayers } from '../rules/teamRules';

/** The ways in which the report groups teams. The team list filters by the same values. */
export interface Traits {
  /** Role counts in role order, such as "1-4-2-4". */
  shape: string;
  /** Players from each side, such as "6-5". */
  sides: string;
  /** The whole credits in the total: "97" is 97 and 97.5. */
  credits: string;
}

export function traitsOf({ playerIds }: Lineup, squad: Squad): Traits {
  const roles = { WK: 0, BAT: 0, AR: 0, BOWL: 0 };
  let fromA = 0;
  let halves = 0;
  for (const id of playerIds) {
    const player = playerOf(id, squad);
    roles[player.role]++;
    halves += player.credits * 2;
    if (player.realTeam === squad.match.teamA) fromA++;
  }
  return {
    shape: `${roles.WK}-${roles.BAT}-${roles.AR}-${roles.BOWL}`,
    sides: `${fromA}-${TEAM_SIZE - fromA}`,
    credits: `${halves >> 1}`,
  };
}

/** In how many teams a player is picked, captain and vice-captain. */
export interface Exposure {
  player: Player;
  picked: number;
  captain: number;
  viceCaptain: number;
  band: Band | null;
}

export interface Coverage {
  teams: number;
  elevens: number;
  /** Most picked first. */
  exposures: Exposure[];
  /** Pool players in no team. */
  unused: Exposure[];
  traits: Record<keyof Traits, [value: string, teams: number][]>;
}

/** `plans` are the batches that the teams come from. A band is a share of one batch, so it shows only for one. */
export function coverageOf(teams: readonly Lineup[], plans: readonly Plan[], squad: Squad): Coverage {
  const bands = plans.length === 1 ? plans[0]?.selBands : [];
  const rows = squad.players.map((player): Exposure => ({
    player,
    picked: 0,
    captain: 0,
    viceCaptain: 0,
    band: bands?.find(({ playerId }) => playerId === player.id) ?? null,
  }));
  const rowOf = new Map(rows.map((row) => [row.player.id, row]));
  const [shapes, sides, credits] = [new Map<string, number>(), new Map<string, number>(), new Map<string, number>()];
  for (const team of teams) {
    const traits = traitsOf(team, squad);
    addTo(shapes, traits.shape);
    addTo(sides, traits.sides);
    addTo(credits, traits.credits);
    for (const id of team.playerIds) rowOf.get(id)!.picked++;
    rowOf.get(team.captainId)!.captain++;
    rowOf.get(team.vcId)!.viceCaptain++;
  }

  const pool = new Set(plans.flatMap((plan) => eligiblePlayers(plan, squad)));
  const highestFirst = (counts: Map<string, number>) => sortedBy([...counts], ([value]) => -parseInt(value));
  return {
    teams: teams.length,
    elevens: countElevens(teams),
    exposures: sortedBy(
      rows.filter(({ picked }) => picked > 0),
      ({ picked }) => -picked,
    ),
    unused: rows.filter(({ player, picked }) => picked === 0 && pool.has(player)),
    traits: {
      shape: sortedBy([...shapes], ([, count]) => -count),
      sides: highestFirst(sides),
      credits: highestFirst(credits),
    },
  };
}
