import type { PlayerChange, SquadRow } from '../api/staffDesk';
import type { Player } from '../records/match';
import { TEAM_SIZE } from '../rules/limits';
import { fixtureName } from '../rules/names';
import type { Squad } from '../rules/squad';
import { groupBy, keyOf, quoted, sameName } from './spelling';
import { xiMiscount } from './xi';

/** What importing a sheet would do to a match. */
export interface ImportPlan {
  added: SquadRow[];
  /** The rows that are players of the match already. */
  found: { row: SquadRow; player: Player }[];
  changed: PlayerChange[];
  /** Players whom the sheet leaves out, on the sides that it covers. */
  missing: Player[];
  /** The sheet's XI flags leave eleven a side. */
  setsXI: boolean;
  problems: string[];
  notices: string[];
}

const identity = ({ realTeam, name }: SquadRow) => `${keyOf(realTeam)}/${keyOf(name)}`;

/** Pairs the rows and the players who share a side and a name. Only their roles can tell namesakes apart. */
function pairUp(rows: readonly SquadRow[], players: readonly Player[]): ImportPlan['found'] | null {
  const alone = rows.length === 1 && players.length === 1;
  const pairs = rows.flatMap((row) =>
    players.filter((player) => alone || player.role === row.role).map((player) => ({ row, player })),
  );
  const oneEach = new Set(pairs.map(({ row }) => row.role)).size === pairs.length;
  return oneEach && pairs.length === Math.min(rows.length, players.length) ? pairs : null;
}

function changeOf({ row, player }: ImportPlan['found'][number]): PlayerChange[] {
  const change: Omit<PlayerChange, 'id'> = {};
  if (row.role !== player.role) change.role = row.role;
  if (row.credits !== player.credits) change.credits = row.credits;
  // An estimate never replaces a figure.
  if (!row.selectionEstimated && (player.selectionEstimated || row.selectionPct !== player.selectionPct))
    change.selectionPct = row.selectionPct;
  if (player.withdrawn) change.withdrawn = false;
  return Object.keys(change).length > 0 ? [{ id: player.id, ...change }] : [];
}

/** Finds a sheet's players in the match by side and name, so that they keep their ids. */
export function planImport(sheetRows: readonly SquadRow[], { match, players }: Squad): ImportPlan {
  const sides = [match.teamA, match.teamB];
  const sideFor = (text: string) => (sides.includes(text) ? text : sides.find((side) => sameName(side, text)));
  const rows = sheetRows.map((row) => ({ ...row, realTeam: sideFor(row.realTeam) ?? row.realTeam }));
  const covered = new Set(rows.map((row) => row.realTeam));
  const problems = [...covered]
    .filter((side) => !sides.includes(side))
    .map((side) => `${quoted(side)} is not a side of ${fixtureName(match)}.`);

  const found = groupBy(rows, identity).flatMap((namesakes) => {
    const [{ name, realTeam }] = namesakes;
    const pairs = pairUp(
      namesakes,
      players.filter((player) => identity(player) === identity(namesakes[0])),
    );
    if (!pairs)
      problems.push(
        `${realTeam} has more than one ${name}, and the sheet does not show which is which. Give them different names, on the match desk and in the sheet.`,
      );
    return pairs ?? [];
  });
  const unlisted = players.filter((player) => !found.some((pair) => pair.player === player));

  const marked = rows.filter((row) => row.inXI);
  const miscount = xiMiscount(
    [...marked, ...unlisted.filter((player) => player.inXI && !covered.has(player.realTeam))],
    sides,
  );
  const outcome = match.xiAnnounced ? 'the announced XI stays as it is' : 'the XI is not announced';
  return {
    added: rows.filter((row) => !found.some((pair) => pair.row === row)),
    found,
    changed: found.flatMap(changeOf),
    missing: unlisted.filter((player) => !player.withdrawn && covered.has(player.realTeam)),
    setsXI: marked.length > 0 && !miscount,
    problems,
    notices: marked.length > 0 && miscount ? [`An XI needs ${TEAM_SIZE} a side, but ${miscount}, so ${outcome}.`] : [],
  };
}
