import { idSchema } from '@elevenfold/core';
import { findDreamTeam } from '@elevenfold/core/engines';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../jobs/defineJob';
import { loadSquad, reviseMatch } from '../matches/squads';
import { players } from '../matches/tables';
import { gatherScores, publishBoard, publishOverall, removeBoard, withBoards } from './boards';
import { scoreTeams } from './scoreTeams';
import { boards, leaderboardEntries } from './tables';

/** Publishes a completed match's points, dream team and ranks together, or withdraws those of any other match. */
export const scoreMatchJob = defineJob({
  name: 'score-match',
  payload: z.object({ matchId: idSchema }),
  run: ({ matchId }, { db, now }) =>
    withBoards(db, async (tx) => {
      const squad = await loadSquad(tx, matchId, now(), 'entered');
      const completed = squad.match.status === 'completed';
      if (completed) {
        await scoreTeams(tx, squad);
        await publishBoard(tx, matchId, await findDreamTeam(squad));
      } else await removeBoard(tx, matchId);
      await publishOverall(tx);

      await reviseMatch(tx, matchId);
      for (const { id, points } of squad.players)
        await tx
          .update(players)
          .set({ points: completed ? points : null })
          .where(eq(players.id, id));
    }),
});

/** Closes the gap that a deleted account left in a board. */
export const closeRanksJob = defineJob({
  name: 'close-ranks',
  payload: z.object({ board: idSchema }),
  run: ({ board }, { db }) =>
    withBoards(db, async (tx) => {
      const [published] = await tx.select().from(boards).where(eq(boards.board, board));
      if (!published) return;
      await gatherScores(tx, sql`select user_id, best_score from ${leaderboardEntries} where board = ${board}`);
      await publishBoard(tx, board, published.dreamTeam);
    }),
});
