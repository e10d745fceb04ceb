import { addTo } from '../collections';
import type { Player } from '../records/match';
import type { Lineup, Team } from '../records/team';
import { playerProjection } from '../rules/scoring';
import type { Portfolio } from './inspect';

export type Seat = 'captainId' | 'vcId';

const SEATS = ['captainId', 'vcId'] as const;

/** One batch's banded players: how many teams hold each, and between which counts they should. */
function exposuresOf({ teams, strategies }: Portfolio) {
  return new Map(
    strategies.map(({ id, selBands }) => {
      const batch = teams.filter((team) => team.strategyId === id);
      const exposures = selBands.map(({ playerId, min, max }) => {
        const held = batch.filter((team) => team.playerIds.includes(playerId)).length;
        const exposure = { held, min: (min * batch.length) / 100, max: (max * batch.length) / 100 };
        return [playerId, exposure] as const;
      });
      return [id as string | null, new Map(exposures)];
    }),
  );
}

/**
 * Deals out places and captaincies in turn, like seats in a parliament: each player in proportion to his projection
 * or his weight, so that they do not pile on one. Lower ranks go first.
 */
export function createSpread(portfolio: Portfolio) {
  const exposures = exposuresOf(portfolio);
  const strategies = new Map(portfolio.strategies.map((strategy) => [strategy.id as string | null, strategy]));
  const dealt = {
    place: new Map<string, number>(),
    captainId: new Map<string, number>(),
    vcId: new Map<string, number>(),
  };
  const merit = (player: Player) => playerProjection(player) + 1;

  return {
    /** 1 when one more team would take him over his band, -1 when he has no team to spare, otherwise 0. */
    bandPressure(team: Team, { id }: Player): number {
      const exposure = exposures.get(team.strategyId)?.get(id);
      if (!exposure) return 0;
      return exposure.held + 1 > exposure.max ? 1 : exposure.min > 0 && exposure.held - 1 < exposure.min ? -1 : 0;
    },

    placeRank: (player: Player): number => ((dealt.place.get(player.id) ?? 0) + 1) / merit(player),

    seatRank(team: Team, seat: Seat, player: Player): number {
      const weights = strategies.get(team.strategyId)?.[seat === 'captainId' ? 'captainWeights' : 'vcWeights'];
      const weight = weights?.find(({ playerId }) => playerId === player.id)?.weight;
      const turn = (dealt[seat].get(player.id) ?? 0) + 1;
      return weight ? turn / weight : 1e4 + turn / merit(player) ** 2;
    },

    /** Counts a team's new lineup in (1), or takes it back out (-1). */
    count(team: Team, lineup: Lineup, sign: 1 | -1): void {
      for (const id of lineup.playerIds) if (!team.playerIds.includes(id)) addTo(dealt.place, id, sign);
      for (const seat of SEATS) if (lineup[seat] !== team[seat]) addTo(dealt[seat], lineup[seat], sign);
      for (const [id, exposure] of exposures.get(team.strategyId) ?? [])
        exposure.held += sign * (Number(lineup.playerIds.includes(id)) - Number(team.playerIds.includes(id)));
    },
  };
}

export type Spread = ReturnType<typeof createSpread>;
