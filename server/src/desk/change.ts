import type { Match, Squad } from '@elevenfold/core';
import type { z } from 'zod';
import type { Queries } from '../database/connect';
import { Refusal } from '../http/refusal';
import { loadSquad, reviseMatch } from '../matches/squads';
import { staffChanges } from './tables';

/** Who is working, and on what. A null `editorId` is the command line. */
export type Desk = { db: Queries; now: () => Date; editorId: string | null };

export const refuse = (message: string) => new Refusal(409, 'refused', message);

/** The desk has callers other than routes, so it checks their input itself. */
export function checked<Schema extends z.ZodType>(schema: Schema, input: z.input<Schema>): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal(400, 'malformed', [...new Set(result.error.issues.map((issue) => issue.message))].join('. '));
}

export async function record(
  { db, now, editorId }: Desk,
  summary: string,
  subject: { matchId?: string; ticketId?: string } = {},
): Promise<void> {
  await db
    .insert(staffChanges)
    .values({ ...subject, summary, editorId, via: editorId ? 'site' : 'command', at: now() });
}

export const inTransaction = <Result>(desk: Desk, work: (desk: Desk) => Promise<Result>): Promise<Result> =>
  desk.db.transaction((db) => work({ ...desk, db }));

export const deskSquad = ({ db, now }: Desk, matchId: string): Promise<Squad<Match>> =>
  loadSquad(db, matchId, now(), 'entered');

/**
 * Runs one change to a match, whole or not at all, while other changes to it wait. `work` returns what it did, for
 * the record. The result is the match as the change left it.
 */
export const changeMatch = (
  outer: Desk,
  matchId: string,
  work: (desk: Desk, squad: Squad<Match>) => Promise<string[]>,
): Promise<Squad<Match>> =>
  inTransaction(outer, async (desk) => {
    await reviseMatch(desk.db, matchId);
    for (const summary of await work(desk, await deskSquad(desk, matchId))) await record(desk, summary, { matchId });
    return deskSquad(desk, matchId);
  });

export function requireMembers(ids: readonly string[], squad: Squad): void {
  if (ids.some((id) => !squad.byId.has(id))) throw refuse('A player is not in this match');
}
