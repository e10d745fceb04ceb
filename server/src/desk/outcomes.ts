import { listOf, nameOf, type Match, type Squad } from '@elevenfold/core';
import { completionSchema } from '@elevenfold/core/api/staff';
import { eq } from 'drizzle-orm';
import { matches, players } from '../matches/tables';
import { scoreMatchJob } from '../results/jobs';
import { changeMatch, checked, refuse, requireMembers, type Desk } from './change';

const NAMES_TOLD = 6;

/** Has the match's points, dream team and ranks published afresh once this transaction is over. */
export const rescore = ({ db }: Desk, matchId: string): Promise<void> =>
  scoreMatchJob.enqueue(db, { matchId }, { key: matchId });

/** Also corrects a completed match. Whoever has no entry in `entered` took no part. */
export const completeMatch = (outer: Desk, matchId: string, entered: Record<string, number>): Promise<Squad<Match>> =>
  changeMatch(outer, matchId, async (desk, squad) => {
    const { match } = squad;
    const points = new Map(Object.entries(checked(completionSchema, { points: entered }).points));
    requireMembers([...points.keys()], squad);
    if (new Date(match.startsAt) > desk.now()) throw refuse('A match cannot be completed before it starts');
    if (!match.xiAnnounced) throw refuse('Announce the XI before you complete the match');
    const blank = squad.players.filter(({ id, inXI }) => inXI && !points.has(id)).map(({ id }) => nameOf(id, squad));
    if (blank.length > 0) throw refuse(`A blank is not zero. Enter points for ${listOf(blank, NAMES_TOLD)}.`);

    const changed = squad.players.filter((player) => player.points !== (points.get(player.id) ?? null));
    if (match.status === 'completed' && changed.length === 0) return [];
    for (const { id } of changed)
      await desk.db
        .update(players)
        .set({ enteredPoints: points.get(id) ?? null })
        .where(eq(players.id, id));
    await desk.db.update(matches).set({ outcome: 'completed' }).where(eq(matches.id, matchId));
    await rescore(desk, matchId);

    const corrections = changed.map(
      ({ id, points: before }) => `${nameOf(id, squad)} from ${before ?? 'none'} to ${points.get(id) ?? 'none'}`,
    );
    return [
      match.status === 'completed' ? `Corrected points: ${listOf(corrections, NAMES_TOLD)}` : 'Completed the match',
    ];
  });

export const abandonMatch = (outer: Desk, matchId: string): Promise<Squad<Match>> =>
  changeMatch(outer, matchId, async (desk, { match }) => {
    if (match.status === 'abandoned') return [];
    await desk.db.update(matches).set({ outcome: 'abandoned' }).where(eq(matches.id, matchId));
    await rescore(desk, matchId);
    return ['Abandoned the match'];
  });
