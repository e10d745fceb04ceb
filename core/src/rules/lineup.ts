import type { Lineup, Team } from '../records/team';
import { playerOf, type Squad } from './squad';

export const elevenKey = (lineup: Pick<Lineup, 'playerIds'>): string => [...lineup.playerIds].sort().join();

/** Two teams are duplicates when their keys match: the same eleven, captain and vice-captain. */
export const lineupKey = (lineup: Lineup): string => `${lineup.captainId}/${lineup.vcId}/${elevenKey(lineup)}`;

export const sameLineup = (a: Lineup, b: Lineup): boolean =>
  a.captainId === b.captainId && a.vcId === b.vcId && a.playerIds.every((id) => b.playerIds.includes(id));

export const lineupOf = ({ playerIds, captainId, vcId }: Lineup): Lineup => ({ playerIds, captainId, vcId });

export const countElevens = (lineups: readonly Lineup[]): number => new Set(lineups.map(elevenKey)).size;

export type ExportState = 'unexported' | 'exported' | 'changed';

export function exportStateOf(team: Lineup & Pick<Team, 'exportMark'>): ExportState {
  if (!team.exportMark?.lineup) return 'unexported';
  return sameLineup(team, team.exportMark.lineup) ? 'exported' : 'changed';
}

const SLOT_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/**
 * The stored form of a well-formed lineup: one letter a slot, the captain first, then the vice-captain, then the
 * other nine in slot order. Duplicates pack alike.
 */
export function packLineup({ playerIds, captainId, vcId }: Lineup, squad: Squad): string {
  const slotOf = (id: string) => playerOf(id, squad).slot;
  const others = playerIds.filter((id) => id !== captainId && id !== vcId).map(slotOf);
  return [slotOf(captainId), slotOf(vcId), ...others.sort((a, b) => a - b)].map((slot) => SLOT_LETTERS[slot]).join('');
}

export function unpackLineup(packed: string, squad: Squad): Lineup {
  const idAt = (index: number) => {
    const player = squad.bySlot.get(SLOT_LETTERS.indexOf(packed.charAt(index)));
    if (!player) throw new Error('A stored team names a player who is not in this match');
    return player.id;
  };
  return { playerIds: Array.from(packed, (_, index) => idAt(index)), captainId: idAt(0), vcId: idAt(1) };
}
