import { squadRowSchema, type SquadRow } from '../api/staffDesk';
import { MAX_SQUAD, ROLES, type Role } from '../rules/limits';
import { counted, listOf } from '../rules/words';
import { detectLayout, entriesOf, layoutProblems, type Entry, type Fields, type Layout } from './layout';
import { selectionEstimator, selectionReader, selectionTotalNotice } from './selection';
import { isEmptyRow, type Sheet } from './sheet';
import { groupBy, keyOf, quoted } from './spelling';
import { creditsIn, placeReader, roleIn } from './values';

export const SQUAD_FIELDS: Fields = {
  required: ['name', 'realTeam', 'role', 'credits'],
  optional: ['selectionPct', 'xi'],
};

export interface SquadReading {
  /** Empty while there is any problem, so that nothing is half imported. */
  players: SquadRow[];
  problems: string[];
  notices: string[];
  /** The sheet's own words for roles, each with the players who have it. */
  strangeRoles: { text: string; names: string[] }[];
}

const rowNumbers = (some: readonly { row: number }[]) =>
  listOf(
    some.map(({ row }) => String(row)),
    6,
  );
const rowsNamed = (some: readonly { row: number }[]) => `${some.length > 1 ? 'Rows' : 'Row'} ${rowNumbers(some)}`;

/** Each side under its commonest spelling, with its rows. */
function sidesOf(entries: readonly Entry[]): Map<string, { name: string; members: Entry[] }> {
  const named = entries.filter(({ realTeam, cells }) => realTeam && cells.filter(Boolean).length > 1);
  return new Map(
    groupBy(named, ({ realTeam }) => keyOf(realTeam)).map((members) => {
      const [{ realTeam: name }] = groupBy(members, ({ realTeam }) => realTeam).reduce((a, b) =>
        b.length > a.length ? b : a,
      );
      return [keyOf(name), { name, members }];
    }),
  );
}
type Sides = ReturnType<typeof sidesOf>;

/** A lone cell is a caption, unless it could be a player whose other cells were forgotten. */
function isCaption({ cells, name, row }: Entry, { rows }: Sheet, sides: Sides): boolean {
  if (cells.filter(Boolean).length > 1) return false;
  return !name || isEmptyRow(rows[row - 2]) || roleIn(name) !== undefined || sides.has(keyOf(name));
}

function sizeProblems(entries: readonly Entry[], sides: Sides): string[] {
  if (sides.size > 2) {
    const named = [...sides.values()].map(
      ({ name, members }) =>
        `${quoted(name)} (${members.length > 3 ? counted(members.length, 'row') : rowsNamed(members).toLowerCase()})`,
    );
    return [`A match has two sides, and this sheet has ${sides.size}: ${listOf(named, 5)}.`];
  }
  return entries.length > MAX_SQUAD
    ? [`A match holds at most ${MAX_SQUAD} players, and this sheet has ${entries.length}.`]
    : [];
}

function readRows(entries: readonly Entry[], sides: Sides, hasXI: boolean, roles: ReadonlyMap<string, Role>) {
  const selection = selectionReader(entries.map((entry) => entry.selectionPct));
  const placeIn = placeReader(entries.map((entry) => entry.xi));
  const chosenRoles = new Map([...roles].map(([text, role]) => [keyOf(text), role]));
  const read: { row: number; player: SquadRow }[] = [];
  const faults: { row: number; cause: string }[] = [];

  for (const entry of entries) {
    const role = roleIn(entry.role) ?? chosenRoles.get(keyOf(entry.role));
    const credits = creditsIn(entry.credits);
    const selectionPct = selection.read(entry.selectionPct);
    const place = placeIn(entry.xi);
    const causes = [
      !role && (entry.role ? `The role ${quoted(entry.role)} is not one of ${listOf(ROLES)}` : 'The role is missing'),
      credits === null && `The credits ${entry.credits ? `${quoted(entry.credits)} are not a number` : 'are missing'}`,
      typeof selectionPct === 'string' && selectionPct,
      !place && `The XI flag ${quoted(entry.xi)} is not one of yes, no and substitute`,
    ].filter((cause) => cause !== false);

    const parsed = squadRowSchema.safeParse({
      name: entry.name,
      realTeam: sides.get(keyOf(entry.realTeam))?.name ?? '',
      role,
      credits,
      selectionPct: selectionPct ?? 0,
      selectionEstimated: selectionPct === null,
      ...(hasXI && { inXI: place === 'xi', substitute: place === 'substitute' }),
    });
    if (causes.length === 0) causes.push(...(parsed.error?.issues.map((issue) => issue.message) ?? []));
    if (parsed.success) read.push({ row: entry.row, player: parsed.data });
    faults.push(...causes.map((cause) => ({ row: entry.row, cause })));
  }
  const problems = groupBy(faults, ({ cause }) => cause).map((alike) => `${rowsNamed(alike)}: ${alike[0].cause}.`);
  return { read, problems, fractions: selection.fractions };
}

function selectionNotices(players: readonly SquadRow[], bothSides: boolean): string[] {
  const estimated = players.filter((player) => player.selectionEstimated).map(({ name }) => name);
  if (estimated.length === players.length) return ['The sheet gives no selection %, so it is estimated from credits.'];
  if (estimated.length > 0) return [`Selection % is estimated from credits for ${listOf(estimated, 4)}.`];
  return bothSides ? selectionTotalNotice(players.map((player) => player.selectionPct)) : [];
}

/** Reads the players of one side or both. `roles` says what the sheet's own words for roles mean. */
export function readSquad(
  sheet: Sheet,
  layout: Layout = detectLayout(sheet),
  roles: ReadonlyMap<string, Role> = new Map(),
): SquadReading {
  const refused = (problems: string[]): SquadReading => ({ players: [], problems, notices: [], strangeRoles: [] });
  const unsettled = layoutProblems(sheet, layout, SQUAD_FIELDS);
  if (unsettled.length > 0) return refused(unsettled);

  const body = entriesOf(sheet, layout);
  const sides = sidesOf(body.entries);
  const captions = body.entries.filter((entry) => isCaption(entry, sheet, sides));
  const entries = body.entries.filter((entry) => !isCaption(entry, sheet, sides));
  const misshapen = [...body.problems, ...sizeProblems(entries, sides)];
  if (misshapen.length > 0) return refused(misshapen);
  if (entries.length === 0) return refused(['The sheet has no players.']);

  const { read, problems, fractions } = readRows(entries, sides, layout.columns.xi !== undefined, roles);
  for (const same of groupBy(read, ({ player }) => JSON.stringify({ ...player, name: keyOf(player.name) })))
    if (same.length > 1)
      problems.push(`${rowsNamed(same)} repeat ${same[0].player.name}. Delete the repeat, or rename a namesake.`);

  const strangers = entries.filter(({ role }) => role && !roleIn(role));
  const strangeRoles = groupBy(strangers, ({ role }) => keyOf(role)).map((alike) => ({
    text: alike[0].role,
    names: alike.map(({ name }) => name),
  }));
  if (problems.length > 0) return { ...refused(problems), strangeRoles };

  const estimate = selectionEstimator(read.map(({ player }) => player));
  const players = read.map(({ player }) =>
    player.selectionEstimated ? { ...player, selectionPct: estimate(player.credits) } : player,
  );
  const notices = [
    ...(captions.length > 0 ? [`${rowsNamed(captions)}: Skipped, since only one cell is filled.`] : []),
    ...groupBy(read, ({ player }) => `${player.realTeam}/${keyOf(player.name)}`)
      .filter((namesakes) => namesakes.length > 1)
      .map((namesakes) => `${rowsNamed(namesakes)} are read as different players named ${namesakes[0].player.name}.`),
    ...(fractions ? ['Selection is read as fractions, so 0.5 is 50%.'] : []),
    ...selectionNotices(players, sides.size === 2),
  ];
  return { players, problems, notices, strangeRoles };
}

export const sidesIn = (rows: readonly SquadRow[]): string[] => [...new Set(rows.map((row) => row.realTeam))];

/** A few words that help to choose among a workbook's sheets. */
export function describeSheet(sheet: Sheet): string {
  const { players } = readSquad(sheet);
  if (players.length > 0) return `${sidesIn(players).join(' v ')}, ${counted(players.length, 'player')}`;
  return counted(sheet.rows.filter((cells) => !isEmptyRow(cells)).length, 'row');
}
