import { listOf } from '../rules/words';
import { isEmptyRow, type Sheet } from './sheet';
import { keyOf, quoted, vocabulary } from './spelling';

export const FIELD_NAMES = {
  name: 'Name',
  realTeam: 'Team',
  role: 'Role',
  credits: 'Credits',
  selectionPct: 'Selection %',
  xi: 'Playing XI',
  points: 'Points',
} as const;
export type Field = keyof typeof FIELD_NAMES;
const FIELDS = Object.keys(FIELD_NAMES) as Field[];

/** Where a sheet keeps what. */
export interface Layout {
  /** The number of the last row above the players, or 0 when they start at the top. */
  headerRow: number;
  columns: Partial<Record<Field, number>>;
}

const plainHeading = vocabulary<Field>({
  name: 'name, names, player, players, player name, players name, full name, name of player, cricketer',
  realTeam: 'team, teams, team name, real team, side, player team, team code, team short name',
  role: 'role, roles, player role, playing role, player type, player category, skill, speciality, specialty',
  credits: 'credits, credit, cr, player credits, player credit, credit value, credit points',
  selectionPct: `selection, selection percent, selection percentage, selection pct, selection rate, selected by, sel,
    sel by, sel pct, sel percent, selected percent, selected by percent, percent selected, ownership, picked by`,
  xi: `xi, in xi, playing, is playing, playing xi, in playing xi, playing 11, starting xi, playing status, lineup status,
    xi status, announced, in lineup, in 11, is starting`,
  points: 'points, point, pts, match points, fantasy points, final points, player points, fpts',
});

/** Headings that count only when no column has a plain one: beside "Team", "Country" is a nationality. */
const looseHeading = vocabulary<Field>({
  name: 'short name, display name',
  realTeam: 'squad, club, country, franchise',
  role: 'type, category, position, pos',
  credits: 'cost, price, value, salary',
  selectionPct: '%, selected, percent, percentage, pct, own, owned, picked, popularity',
  xi: 'status, lineup, starting, starter',
  points: 'total points, total, score, fp',
});

const HEADER_DEPTH = 40;

function columnsFor(field: Field, header: readonly string[]): number[] {
  const named = (meaningOf: typeof plainHeading) =>
    header.flatMap((heading, column) =>
      meaningOf(heading.replace(/(?<=.)[([][^([]*[)\]]$/, '')) === field ? column : [],
    );
  const plain = named(plainHeading);
  return plain.length > 0 ? plain : named(looseHeading);
}

/** The row near the top that names the most fields, and how many. One known word makes no header. */
export function findHeader(rows: readonly string[][]): { headerRow: number; known: number } {
  let best = { headerRow: 0, known: 1 };
  for (const [index, cells] of rows.slice(0, HEADER_DEPTH).entries()) {
    const known = FIELDS.filter((field) => columnsFor(field, cells).length > 0).length;
    if (known > best.known) best = { headerRow: index + 1, known };
  }
  return best;
}

/** A field that two columns claim is left open. */
export function detectLayout({ rows }: Sheet): Layout {
  const { headerRow } = findHeader(rows);
  const columns: Layout['columns'] = {};
  for (const field of FIELDS) {
    const claims = columnsFor(field, rows[headerRow - 1] ?? []);
    if (claims.length === 1) columns[field] = claims[0];
  }
  return { headerRow, columns };
}

export interface Fields {
  required: readonly Field[];
  optional: readonly Field[];
}

/** What must be settled before the rows can be read. A field set to `undefined` was left out on purpose. */
export function layoutProblems({ rows }: Sheet, { headerRow, columns }: Layout, fields: Fields): string[] {
  const names = (some: readonly Field[]) => listOf(some.map((field) => FIELD_NAMES[field]));
  if (rows.every(isEmptyRow)) return ['The sheet is empty.'];
  if (headerRow === 0 && Object.keys(columns).length === 0)
    return [`Found no header row that names the columns ${names(fields.required)}.`];

  const header = rows[headerRow - 1] ?? [];
  const problems: string[] = [];
  const absent: Field[] = [];
  for (const field of [...fields.required, ...fields.optional]) {
    const claims = field in columns ? [] : columnsFor(field, header).map((column) => quoted(header[column] ?? ''));
    if (claims.length > 1) problems.push(`The columns ${listOf(claims, 4)} could each be ${FIELD_NAMES[field]}.`);
    else if (columns[field] === undefined && fields.required.includes(field)) absent.push(field);
  }
  return absent.length > 0 ? [`Found no column for ${names(absent)}.`, ...problems] : problems;
}

/** A row below the header. A field without a column is empty. */
export type Entry = Record<Field, string> & { row: number; cells: string[] };

const summaryWord = vocabulary({ summary: 'total, totals, grand total, subtotal, sum, average' });

/** A side may be called SUM, so a summary row has no other words. */
function isSummary(cells: readonly string[]): boolean {
  const words = cells.filter((cell) => /\p{L}/u.test(cell));
  return words.length > 0 && words.every(summaryWord);
}

/** The rows below the header, without empty ones, totals and repeats of the header. */
export function entriesOf({ rows }: Sheet, { headerRow, columns }: Layout): { entries: Entry[]; problems: string[] } {
  const header = rows[headerRow - 1] ?? [];
  const headerKey = keyOf(header.join());
  const spansColumns = Object.values(columns).every((column = 0) => column < header.length);
  const entries: Entry[] = [];
  const problems: string[] = [];
  for (const [index, cells] of rows.entries()) {
    const row = index + 1;
    if (row <= headerRow || isEmptyRow(cells)) continue;
    if (keyOf(cells.join()) === headerKey || isSummary(cells)) continue;
    if (spansColumns && !isEmptyRow(cells.slice(header.length))) {
      problems.push(`Row ${row} has more cells than the header. Put quotes around a value that holds the separator.`);
      continue;
    }
    const values = FIELDS.map((field) => [field, cells[columns[field] ?? -1] ?? '']);
    entries.push({ ...(Object.fromEntries(values) as Record<Field, string>), row, cells });
  }
  if (entries.length + problems.length === 0) problems.push('The sheet has a header and no players.');
  return { entries, problems };
}
