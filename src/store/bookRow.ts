import { TEAM_SIZE, obtain, packSlots, teamSchema, unpackSlots, type Team } from '@elevenfold/core';
import { changeSchema, keyOf } from '@elevenfold/core/sync';
import { z } from 'zod';
import type { Book, Entry } from './book';
import { parseJson } from './disk';

/*
 * A stored book is a line of JSON with what its teams share, then a line for each record, so that damage to one
 * record spares the rest. A team's line is its fields between bars, about 55 letters. Other records are JSON.
 */

const headerSchema = z.object({
  cursor: z.int(),
  lines: z.int(),
  /** The players that packed lineups refer to. With its own list, a book can be read without the squad. */
  players: z.array(z.string()),
  /** Times, batch ids and other values that many teams repeat. A line holds their numbers. */
  words: z.array(z.string().nullable()),
});
type Header = z.infer<typeof headerSchema>;

const entrySchema = z.object({ change: changeSchema, pending: z.boolean(), refusal: z.string().nullable() });

const TEAM_FIELDS = 14;
const SAME_LINEUP = '=';

export function encodeBook({ entries, cursor }: Book): string {
  const players = new Map<string, number>();
  const words = new Map<string | null, number>();
  const slotOf = (id: string) => players.get(id) ?? obtain(players, id, () => players.size);
  const word = (value: string | null) => words.get(value) ?? obtain(words, value, () => words.size);

  function teamLine(team: Team, { pending, refusal }: Entry): string {
    const lineup = packSlots(team, slotOf);
    const exported = team.exportMark?.lineup ? packSlots(team.exportMark.lineup, slotOf) : '';
    const shared = [
      team.strategyId,
      team.source,
      team.relaxed.join(),
      team.createdAt,
      team.updatedAt,
      team.receivedAt,
      team.exportMark?.at ?? null,
      refusal,
    ];
    return [
      team.id,
      team.label,
      lineup,
      exported === lineup ? SAME_LINEUP : exported,
      Number(team.deleted),
      Number(pending),
      ...shared.map(word),
    ].join('|');
  }

  // Once the server has a delete marker, the device has no more use for it.
  const lines = [...entries.values()]
    .filter(({ change, pending, refusal }) => !change.record.deleted || pending || refusal)
    .map((entry) => (entry.change.kind === 'team' ? teamLine(entry.change.record, entry) : JSON.stringify(entry)));
  const header: Header = { cursor, lines: lines.length, players: [...players.keys()], words: [...words.keys()] };
  return [JSON.stringify(header), ...lines].join('\n');
}

/** The part of a team that is checked once for all the lines that share it. */
const sharedSchema = teamSchema
  .pick({ strategyId: true, source: true, relaxed: true, createdAt: true, updatedAt: true, receivedAt: true })
  .extend({ exportedAt: teamSchema.shape.createdAt.nullable(), refusal: z.string().nullable() });

function teamReader({ players, words }: Header, owner: Pick<Team, 'userId' | 'matchId'>) {
  const known = new Map<string, z.infer<typeof sharedSchema>>();
  const readShared = (numbers: string[]) => {
    const [strategyId, source, relaxed, createdAt, updatedAt, receivedAt, exportedAt, refusal] = numbers.map(
      (number) => words[Number(number)],
    );
    return sharedSchema.parse({
      strategyId,
      source,
      relaxed: relaxed ? relaxed.split(',') : [],
      createdAt,
      updatedAt,
      receivedAt,
      exportedAt,
      refusal,
    });
  };
  const unpack = (packed: string) => {
    if (packed.length !== TEAM_SIZE || new Set(packed).size !== TEAM_SIZE) throw new Error('Not eleven players');
    return unpackSlots(packed, (slot) => players[slot]);
  };

  return (line: string): Entry | null => {
    const fields = line.split('|');
    const [id, label, packed, exported, deleted, pending, ...numbers] = fields;
    if (fields.length !== TEAM_FIELDS || !id || !label || !packed) return null;
    try {
      const { exportedAt, refusal, ...shared } = obtain(known, numbers.join(), () => readShared(numbers));
      const lineup = unpack(packed);
      const exportedLineup = exported === SAME_LINEUP ? lineup : exported ? unpack(exported) : null;
      const exportMark = exportedAt ? { lineup: exportedLineup, at: exportedAt } : null;
      const record = { id, label, ...owner, ...lineup, ...shared, exportMark, deleted: deleted === '1' };
      return { change: { kind: 'team', record }, pending: pending === '1', refusal };
    } catch {
      return null;
    }
  };
}

/** Reads all that can be read. A damaged book starts again from version 0, so that the server fills its gaps. */
export function decodeBook(text: string, userId: string, scope: string): { book: Book; damaged: boolean } {
  const [first = '', ...lines] = text.split('\n');
  const header = parseJson(first, headerSchema);
  const readTeam = header && teamReader(header, { userId, matchId: scope });
  const entries = new Map<string, Entry>();
  for (const line of lines) {
    const entry = line.startsWith('{') ? parseJson(line, entrySchema) : readTeam?.(line);
    if (entry) entries.set(keyOf(entry.change), entry);
  }
  const whole = entries.size === header?.lines;
  return { book: { entries, cursor: whole ? header.cursor : 0 }, damaged: !whole };
}
