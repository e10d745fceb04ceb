import type { Match, Player } from '../records/match';
import type { Lineup } from '../records/team';
import { ROLES, perRole, type RoleCounts } from './limits';

export type Fixture = Pick<Match, 'teamA' | 'teamB' | 'xiAnnounced'>;

/** Both sides' players for one match, indexed once so that rules can look them up. */
export interface Squad<M extends Fixture = Fixture> {
  match: M;
  players: readonly Player[];
  byId: ReadonlyMap<string, Player>;
  bySlot: ReadonlyMap<number, Player>;
}

export const indexSquad = <M extends Fixture>(match: M, players: readonly Player[]): Squad<M> => ({
  match,
  players,
  byId: new Map(players.map((player) => [player.id, player])),
  bySlot: new Map(players.map((player) => [player.slot, player])),
});

/** Players are withdrawn, never deleted, so an id from a stored lineup always resolves. */
export function playerOf(id: string, squad: Squad): Player {
  const player = squad.byId.get(id);
  if (!player) throw new Error(`Player ${id} is not in this match`);
  return player;
}

export const playersOf = (lineup: Pick<Lineup, 'playerIds'>, squad: Squad): Player[] =>
  lineup.playerIds.map((id) => playerOf(id, squad));

/** The order in which teams are shown and entered: by role, dearest first. */
export const byRoleOrder = (a: Player, b: Player): number =>
  ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || b.credits - a.credits || a.slot - b.slot;

export function countRoles(players: readonly Player[]): RoleCounts {
  const counts = perRole(() => 0);
  for (const { role } of players) counts[role]++;
  return counts;
}

/** Before the XI is announced, only a player who has left the squad is out. */
export const isNotPlaying = (player: Player, match: Fixture): boolean =>
  player.withdrawn || (match.xiAnnounced && !player.inXI);
