import { indexSquad, matchSchema, playerSchema, type Match, type Player, type Squad } from '@elevenfold/core';
import { z } from 'zod';

/** A stored player is his values alone, in this order. */
const COLUMNS = [
  'id',
  'slot',
  'name',
  'realTeam',
  'role',
  'credits',
  'selectionPct',
  'selectionEstimated',
  'inXI',
  'substitute',
  'withdrawn',
  'points',
] as const satisfies (keyof Player)[];

export const toSquadRow = ({ match, players }: Squad<Match>) => ({
  match,
  players: players.map((player) => COLUMNS.map((column) => player[column])),
});

export const squadRowSchema = z
  .object({ match: matchSchema, players: z.array(z.array(z.unknown())) })
  .transform(({ match, players }) =>
    indexSquad(
      match,
      players.map((values) =>
        playerSchema.parse({
          matchId: match.id,
          ...Object.fromEntries(COLUMNS.map((column, index) => [column, values[index]])),
        }),
      ),
    ),
  );
