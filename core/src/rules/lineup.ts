import type { Lineup, Team } from '../records/team';

const elevenKey = (lineup: Pick<Lineup, 'playerIds'>): string => [...lineup.playerIds].sort().join();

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
