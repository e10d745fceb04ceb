import type { Lineup } from '../records/team';
import { checkLineup } from '../rules/checkLineup';
import { lineupKey } from '../rules/lineup';
import { nameOf } from '../rules/names';
import { isNotPlaying, type Squad } from '../rules/squad';
import { listOf } from '../rules/words';

/** Why a team is not fit to give to members: it breaks the base limits, or holds someone who is not playing. */
export function primeFaults(lineup: Lineup, squad: Squad): string[] {
  const absent = squad.players
    .filter((player) => lineup.playerIds.includes(player.id) && isNotPlaying(player, squad.match))
    .map(({ id }) => nameOf(id, squad));
  return [
    ...checkLineup(lineup, squad).map((fault) => fault.message),
    ...(absent.length > 0 ? [`${listOf(absent)} ${absent.length > 1 ? 'are' : 'is'} not playing`] : []),
  ];
}

/** The offered teams, without those that are held already or offered twice. */
export function newTeamsAmong<Team extends Lineup>(offered: readonly Team[], held: readonly Lineup[]): Team[] {
  const known = new Set(held.map(lineupKey));
  return offered.filter((team) => !known.has(lineupKey(team)) && known.add(lineupKey(team)));
}
