import type { Match, Squad } from '@elevenfold/core';
import type { DeskPrimeTeam } from '@elevenfold/core/api/staff';
import { useQuery } from '@tanstack/react-query';
import { fetchPrime } from '../api/editors';

export interface PrimeProps {
  squad: Squad<Match>;
  teams: DeskPrimeTeam[];
}

export const primePath = ({ id }: Match, ...view: string[]) => ['/editors/prime/match', id, ...view].join('/');

/** Whether teams can still be added and published. */
export const takesTeams = (match: Match) => match.featured && match.status === 'upcoming';

export const usePrime = (id: string) => useQuery({ queryKey: ['prime', id], queryFn: () => fetchPrime(id) });
