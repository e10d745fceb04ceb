import type { Player } from '../../records/match';
import { ROLES } from '../../rules/limits';
import { halfCredits } from '../../rules/scoring';
import { countRoles, type Fixture } from '../../rules/squad';
import type { TeamRules } from '../../rules/teamRules';

export interface Entrant {
  player: Player;
  /** In half-credits. */
  cost: number;
  fromSideA: boolean;
  fixed: boolean;
  mayCaptain: boolean;
  mayVice: boolean;
}

/** The players to pick from, in the order in which they are decided. Engines know a player by his place in it. */
export interface Roster {
  entrants: readonly Entrant[];
  placeOf: ReadonlyMap<string, number>;
  rules: TeamRules;
}

export function rosterOf(players: readonly Player[], rules: TeamRules, match: Fixture): Roster {
  // Partial teams vary least near the start and the end, so the two largest roles go there.
  const sizes = countRoles(players);
  const [largest, ...others] = [...ROLES].sort((a, b) => sizes[b] - sizes[a]);
  const roleOrder = [largest, ...others.reverse()];

  const entrants = players
    .map((player) => ({
      player,
      cost: halfCredits(player.credits),
      fromSideA: player.realTeam === match.teamA,
      fixed: rules.fixedIds.includes(player.id),
      mayCaptain: rules.captains?.has(player.id) ?? true,
      mayVice: rules.viceCaptains?.has(player.id) ?? true,
    }))
    .sort(
      (a, b) =>
        roleOrder.indexOf(a.player.role) - roleOrder.indexOf(b.player.role) ||
        Number(a.fromSideA) - Number(b.fromSideA) ||
        b.cost - a.cost ||
        a.player.slot - b.player.slot,
    );
  return { entrants, placeOf: new Map(entrants.map(({ player }, place) => [player.id, place])), rules };
}
