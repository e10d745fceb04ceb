import { pointsSchema } from '../api/staffDesk';
import type { Player } from '../records/match';
import { MAX_SQUAD } from '../rules/limits';
import { nameOf } from '../rules/names';
import type { Squad } from '../rules/squad';
import { detectLayout, entriesOf, layoutProblems, type Entry, type Fields, type Layout } from './layout';
import type { Sheet } from './sheet';
import { keyOf, quoted, sameName } from './spelling';
import { isBlank, numberIn, roleIn } from './values';

export const POINTS_FIELDS: Fields = { required: ['name', 'points'], optional: ['realTeam', 'role'] };

/** A sheet may also list substitute fielders, who are in no squad. */
const MAX_LINES = 2 * MAX_SQUAD;

/** A row that gives points. */
export interface PointsLine {
  row: number;
  name: string;
  points: number;
  /** Null when the editor must say who this is. */
  playerId: string | null;
  doubt: 'unknown' | 'namesakes' | 'repeated' | null;
  /** The players whom a doubtful name most resembles. */
  likely: Player[];
}

/** A number of points, null for a blank, or the reason why the text is neither. */
export function pointsIn(text: string): number | string | null {
  if (isBlank(text)) return null;
  const figure = numberIn(text.replace(/(pts?\.?|points?)$/i, ''));
  if (figure === null) return `${quoted(text)} is not a number`;
  return pointsSchema.safeParse(figure).error?.issues[0]?.message ?? figure;
}

function playersNamed({ name, realTeam, role }: Entry, squad: Squad): Player[] {
  const side = [squad.match.teamA, squad.match.teamB].find((known) => sameName(known, realTeam));
  const named = squad.players.filter(
    (player) =>
      (sameName(player.name, name) || sameName(nameOf(player.id, squad), name)) && (!side || player.realTeam === side),
  );
  const inRole = named.filter((player) => player.role === roleIn(role));
  return inRole.length > 0 ? inRole : named;
}

const stemsOf = (name: string) =>
  name
    .split(/[\s_.,-]+/, 8)
    .map((word) => keyOf(word).slice(0, 4))
    .filter((stem) => stem.length > 2);

function resembling(name: string, { players }: Squad): Player[] {
  const stems = stemsOf(name);
  const shared = (player: Player) => stemsOf(player.name).filter((stem) => stems.includes(stem)).length;
  return players.filter((player) => shared(player) > 0).sort((a, b) => shared(b) - shared(a));
}

/** Rows with blank points give no line. A name that fits nobody, or more than one player, is never guessed. */
export function readPoints(
  sheet: Sheet,
  squad: Squad,
  layout: Layout = detectLayout(sheet),
): { lines: PointsLine[]; problems: string[] } {
  const unsettled = layoutProblems(sheet, layout, POINTS_FIELDS);
  if (unsettled.length > 0) return { lines: [], problems: unsettled };

  const { entries, problems } = entriesOf(sheet, layout);
  if (entries.length > MAX_LINES)
    return { lines: [], problems: [`This sheet has ${entries.length} rows. Keep only this match's players.`] };
  const scored = entries.flatMap((entry) => {
    const points = pointsIn(entry.points);
    if (typeof points === 'string') problems.push(`Row ${entry.row}: ${points}.`);
    else if (points !== null && !entry.name) problems.push(`Row ${entry.row}: The name is missing.`);
    return typeof points === 'number' ? { entry, points, named: playersNamed(entry, squad) } : [];
  });
  if (scored.length + problems.length === 0) problems.push('The Points column is empty.');
  if (problems.length > 0) return { lines: [], problems };

  const lines = scored.map(({ entry: { row, name }, points, named }): PointsLine => {
    const [player] = named;
    const line = { row, name, points, playerId: null, likely: named };
    if (!player) return { ...line, doubt: 'unknown', likely: resembling(name, squad) };
    if (named.length > 1) return { ...line, doubt: 'namesakes' };
    const claims = scored.filter((other) => other.named.length === 1 && other.named[0] === player);
    return claims.length > 1 ? { ...line, doubt: 'repeated' } : { ...line, playerId: player.id, doubt: null };
  });
  return { lines, problems };
}
