import BigNumber from 'bignumber.js';
import type { Player } from '../records/match';
import type { Lineup } from '../records/team';
import type { RoleCounts } from './limits';
import { playerOf, type Squad } from './squad';

export const CAPTAIN_MULTIPLIER = 2;
export const VC_MULTIPLIER = 1.5;
const ROLE_FACTOR: RoleCounts = { WK: 1, BAT: 1, AR: 1.2, BOWL: 1.1 };

export const playerProjection = (player: Player): number => (player.selectionPct / 10) * ROLE_FACTOR[player.role];

export const playerPoints = (player: Player): number => player.points ?? 0;

/** Whether the match's points have been published. */
export const hasPoints = (squad: Squad): boolean => squad.players.some((player) => player.points !== null);

export const multiplierOf = (id: string, { captainId, vcId }: Lineup): number =>
  id === captainId ? CAPTAIN_MULTIPLIER : id === vcId ? VC_MULTIPLIER : 1;

/** Rounded far below any real difference, so that equal totals tie whatever the order of their players. */
function weightedTotal(lineup: Lineup, squad: Squad, valueOf: (player: Player) => number): number {
  let total = 0;
  for (const id of lineup.playerIds) total += valueOf(playerOf(id, squad)) * multiplierOf(id, lineup);
  return Math.round(total * 1e6) / 1e6;
}

export const projectionOf = (lineup: Lineup, squad: Squad): number => weightedTotal(lineup, squad, playerProjection);

export const scoreOf = (lineup: Lineup, squad: Squad): number => weightedTotal(lineup, squad, playerPoints);

// There are at most 50 prices, and parsing one costs more than adding it.
const prices = new Map<number, BigNumber>();
function priceOf(credits: number): BigNumber {
  let price = prices.get(credits);
  if (!price) prices.set(credits, (price = new BigNumber(credits)));
  return price;
}

export const sumCredits = (players: readonly Player[]): number =>
  players.reduce((total, player) => total.plus(priceOf(player.credits)), priceOf(0)).toNumber();

/** Credits as a whole number, for inner loops. */
export const halfCredits = (credits: number): number => Math.round(credits * 2);
