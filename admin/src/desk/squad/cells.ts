import type { Player, Squad } from '@elevenfold/core';
import { squadRowSchema, type SquadEdit } from '@elevenfold/core/api/staff';
import { numberIn, selectionEstimator } from '@elevenfold/core/sheets';

/** A player's row as it is typed. An empty selection stands for an estimate. */
export type Cells = Pick<Player, 'name' | 'realTeam' | 'role' | 'withdrawn'> & {
  credits: string;
  selectionPct: string;
};
export type CellErrors = Partial<Record<PropertyKey, string>>;

/** Only the cells that were touched, by player id, and the new rows, by a key of their own. */
export interface SquadDraft {
  changed: Record<string, Partial<Cells>>;
  added: Record<string, Cells>;
}

export const cellsOf = (player: Player, { changed }: SquadDraft): Cells => ({
  name: player.name,
  realTeam: player.realTeam,
  role: player.role,
  withdrawn: player.withdrawn,
  credits: String(player.credits),
  selectionPct: player.selectionEstimated ? '' : String(player.selectionPct),
  ...changed[player.id],
});

const NOT_A_NUMBER: CellErrors = { credits: 'Credits must be a number', selectionPct: 'Selection must be a number' };

function parse(cells: Cells, estimate: number | null) {
  const selectionPct = cells.selectionPct.trim() ? numberIn(cells.selectionPct) : estimate;
  const { data, error } = squadRowSchema.safeParse(
    { ...cells, credits: numberIn(cells.credits), selectionPct },
    { error: ({ path }) => NOT_A_NUMBER[path?.[0] ?? ''] },
  );
  const errors: CellErrors = {};
  for (const { path, message } of error?.issues ?? []) errors[path[0] ?? ''] ??= message;
  return { row: data, errors };
}

/** What saving the draft would send, and what is wrong in each row that cannot be sent. */
export function reviewDraft(draft: SquadDraft, { players }: Squad) {
  const edit: SquadEdit = { changed: [], added: [] };
  const errors = new Map<string, CellErrors>();

  for (const player of players.filter(({ id }) => draft.changed[id])) {
    const cells = cellsOf(player, draft);
    const parsed = parse(cells, player.selectionEstimated ? player.selectionPct : null);
    const changes = Object.entries({ ...parsed.row, withdrawn: cells.withdrawn }).filter(
      ([field, value]) => player[field as keyof Player] !== value,
    );
    if (!parsed.row) errors.set(player.id, parsed.errors);
    else if (changes.length > 0) edit.changed.push({ id: player.id, ...Object.fromEntries(changes) });
  }

  const newcomers = Object.entries(draft.added).map(([key, cells]) => ({
    key,
    cells,
    realTeam: cells.realTeam,
    credits: numberIn(cells.credits) ?? 0,
  }));
  const estimate = selectionEstimator([...players, ...newcomers]);
  for (const { key, cells, credits } of newcomers) {
    const parsed = parse(cells, estimate(credits));
    if (parsed.row) edit.added.push({ ...parsed.row, selectionEstimated: !cells.selectionPct.trim() });
    else errors.set(key, parsed.errors);
  }
  return { edit, errors };
}
