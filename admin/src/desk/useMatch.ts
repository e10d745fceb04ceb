import { byRoleOrder, type Match, type Player, type Squad } from '@elevenfold/core';
import { useQuery } from '@tanstack/react-query';
import { fetchMatch } from '../api/desk';

export type DeskSquad = Squad<Match>;

export const deskPath = ({ id }: Pick<Match, 'id'>, view: string) => `/desk/match/${id}/${view}`;

export const sidesOf = ({ match, players }: DeskSquad): { side: string; members: Player[] }[] =>
  [match.teamA, match.teamB].map((side) => ({
    side,
    members: players.filter((player) => player.realTeam === side).sort(byRoleOrder),
  }));

export const useMatch = (id: string) => useQuery({ queryKey: ['match', id], queryFn: () => fetchMatch(id) });
