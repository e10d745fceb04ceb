import type { Match, Squad, User } from '@elevenfold/core';
import type { PrimeTeam } from '@elevenfold/core/api/prime';
import type { Ticket } from '@elevenfold/core/api/support';
import type { Kept, Tally } from '@elevenfold/core/sync';
import { accountDeleted, signedOut } from '@elevenfold/server/auth/guard';
import { notFound } from '@elevenfold/server/http/refusal';
import type { FastifyRequest } from 'fastify';

export interface Account {
  user: User;
  devicesSeen: number;
  kept: Map<string, Kept>;
  tallies: Map<string, Tally>;
  /** The version at which each record, and each scope, last changed. */
  versions: Map<string, number>;
  version: number;
  tickets: Map<string, Ticket>;
}

export const tokenOf = ({ headers }: Pick<FastifyRequest, 'headers'>) =>
  headers.authorization?.replace('Bearer ', '') ?? '';

/** Everything that the stand-in API knows. */
export function createMemory() {
  const accounts = new Map<string, Account>();
  const sessions = new Map<string, string>();
  const squads = new Map<string, Squad<Match>>();
  return {
    accounts,
    sessions,
    squads,
    primeTeams: new Map<string, PrimeTeam[]>(),

    accountOf: (request: Pick<FastifyRequest, 'headers'>): Account => {
      const userId = sessions.get(tokenOf(request));
      if (!userId) throw signedOut();
      const account = accounts.get(userId);
      if (!account) throw accountDeleted();
      return account;
    },

    squadOf: (matchId: string): Squad<Match> => {
      const squad = squads.get(matchId);
      if (!squad) throw notFound('match');
      return squad;
    },
  };
}

export type Memory = ReturnType<typeof createMemory>;
