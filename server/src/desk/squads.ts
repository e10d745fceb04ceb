import { MAX_SQUAD, counted, isLocked, listOf, nameOf, playerOf, type Match, type Squad } from '@elevenfold/core';
import {
  squadEditSchema,
  squadImportSchema,
  type PlayerChange,
  type SquadEdit,
  type SquadRow,
} from '@elevenfold/core/api/staff';
import { planImport } from '@elevenfold/core/sheets';
import { eq } from 'drizzle-orm';
import { players } from '../matches/tables';
import { changeMatch, checked, deskSquad, refuse, requireMembers, type Desk } from './change';
import { storeXI } from './lineups';
import { rescore } from './outcomes';

const FROZEN = ['credits', 'role', 'realTeam'] as const;
const NAMES_TOLD = 4;

const told = (verb: string, names: readonly string[]) =>
  names.length > 0 ? [`${verb} ${names.length > NAMES_TOLD ? counted(names.length, 'player') : listOf(names)}`] : [];

/** Nobody is ever deleted, so the next free slot is the size of the squad. */
async function addPlayers(desk: Desk, squad: Squad<Match>, rows: readonly SquadRow[]): Promise<string[]> {
  if (rows.length === 0) return [];
  const { match, players: present } = squad;
  const size = present.length + rows.length;
  if (size > MAX_SQUAD)
    throw refuse(`A match holds at most ${MAX_SQUAD} players, withdrawn ones included. This would make ${size}.`);
  await desk.db
    .insert(players)
    .values(
      rows.map(({ inXI, substitute, ...row }, index) => ({ ...row, matchId: match.id, slot: present.length + index })),
    );
  // A cheap newcomer can free credits for a better dream team.
  if (match.status === 'completed') await rescore(desk, match.id);
  const names = rows.map((row) => row.name);
  return told('Added', names);
}

async function changePlayers(desk: Desk, squad: Squad<Match>, changes: readonly PlayerChange[]): Promise<string[]> {
  const ids = changes.map(({ id }) => id);
  requireMembers(ids, squad);
  const locked = isLocked(squad.match, desk.now().getTime());
  const withdrew: string[] = [];
  const edited: string[] = [];
  for (const { id, ...change } of changes) {
    const name = nameOf(id, squad);
    const player = playerOf(id, squad);
    const next = { ...player, ...change };
    if (locked && FROZEN.some((field) => next[field] !== player[field]))
      throw refuse(`Credits, roles and sides froze when the match locked, so those of ${name} cannot change`);
    if (player.inXI && (next.withdrawn || next.realTeam !== player.realTeam))
      throw refuse(`${name} is in the announced XI. Correct the XI first.`);
    await desk.db
      .update(players)
      .set({
        ...change,
        selectionEstimated: player.selectionEstimated && change.selectionPct === undefined,
        substitute: player.substitute && !next.withdrawn,
      })
      .where(eq(players.id, id));
    (change.withdrawn ? withdrew : edited).push(name);
  }
  return [...told('Edited', edited), ...told('Withdrew', withdrew)];
}

/** Changes players by id, and adds others, who may be namesakes. */
export const editSquad = (outer: Desk, matchId: string, edit: SquadEdit): Promise<Squad<Match>> =>
  changeMatch(outer, matchId, async (desk, squad) => {
    const { changed, added } = checked(squadEditSchema, edit);
    const { teamA, teamB } = squad.match;
    if ([...changed, ...added].some(({ realTeam = teamA }) => realTeam !== teamA && realTeam !== teamB))
      throw refuse(`A player's side must be ${teamA} or ${teamB}`);
    // Saving again after a lost reply must not add the same players twice.
    const twin = added.find((row) =>
      squad.players.some((player) => player.name === row.name && FROZEN.every((field) => player[field] === row[field])),
    );
    if (twin) throw refuse(`${twin.name} is already in the squad, with the same side, role and credits`);
    return [...(await changePlayers(desk, squad, changed)), ...(await addPlayers(desk, squad, added))];
  });

/** Adds a sheet's new players and updates those whom the match has. A sheet with 11 a side announces the XI. */
export const importSquad = (
  outer: Desk,
  matchId: string,
  rows: readonly SquadRow[],
  { withdrawMissing = false } = {},
): Promise<Squad<Match>> =>
  changeMatch(outer, matchId, async (desk, before) => {
    const plan = planImport(checked(squadImportSchema, { rows: [...rows] }).rows, before);
    if (plan.problems.length > 0) throw refuse(plan.problems.join(' '));
    const done = [
      ...(await changePlayers(desk, before, plan.changed)),
      ...(await addPlayers(desk, before, plan.added)),
    ];

    if (plan.setsXI) {
      const squad = await deskSquad(desk, matchId);
      const flags = squad.players
        .filter(({ id }) => !plan.missing.some((player) => player.id === id))
        .map((player) => ({
          ...(plan.found.find((pair) => pair.player.id === player.id)?.row ??
            plan.added[player.slot - before.players.length] ??
            player),
          id: player.id,
        }));
      const xiIds = flags.filter(({ inXI }) => inXI).map(({ id }) => id);
      const substituteIds = flags.filter(({ substitute }) => substitute).map(({ id }) => id);
      done.push(...(await storeXI(desk, squad, { xiIds, substituteIds })));
    }
    if (withdrawMissing) {
      const withdrawals = plan.missing.map(({ id }) => ({ id, withdrawn: true }));
      done.push(...(await changePlayers(desk, await deskSquad(desk, matchId), withdrawals)));
    }
    return done;
  });
