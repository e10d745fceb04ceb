import { TEAM_SIZE, listOf, nameOf, type Match, type Player, type Squad } from '@elevenfold/core';
import type { Announcement } from '@elevenfold/core/api/staff';
import { xiMiscount } from '@elevenfold/core/sheets';
import { eq, inArray } from 'drizzle-orm';
import { queueLineupAlert } from '../alerts/jobs';
import { matches, players } from '../matches/tables';
import { changeMatch, refuse, requireMembers, type Desk } from './change';
import { rescore } from './outcomes';

/** Stores the XI inside a change to its match. Users are alerted only when the 22 are new to them. */
export async function storeXI(desk: Desk, squad: Squad<Match>, announcement: Announcement): Promise<string[]> {
  const { match } = squad;
  const { xiIds, substituteIds } = announcement;
  const names = (some: Player[]) => listOf(some.map(({ id }) => nameOf(id, squad)));
  const forbid = (some: Player[], reason: string) => {
    if (some.length > 0) throw refuse(`${reason}: ${names(some)}`);
  };

  requireMembers([...xiIds, ...substituteIds], squad);
  if (match.status === 'abandoned') throw refuse('This match is abandoned. Give it a new start time first.');
  const xi = squad.players.filter(({ id }) => xiIds.includes(id));
  const substitutes = squad.players.filter(({ id }) => substituteIds.includes(id));
  const miscount = xiMiscount(xi, [match.teamA, match.teamB]);
  if (miscount) throw refuse(`An XI needs ${TEAM_SIZE} a side, but ${miscount}`);
  const twice = xi.filter((player) => substitutes.includes(player));
  const withdrawn = [...xi, ...substitutes].filter((player) => player.withdrawn);
  const unscored = xi.filter((player) => match.status === 'completed' && player.points === null);
  forbid(twice, 'A player in the XI cannot also be a substitute');
  forbid(withdrawn, 'A withdrawn player cannot be named');
  forbid(unscored, 'The match is completed, so enter points first for');

  const joined = xi.filter((player) => !player.inXI);
  const dropped = squad.players.filter((player) => player.inXI && !xi.includes(player));
  await desk.db.update(matches).set({ xiAnnounced: true }).where(eq(matches.id, match.id));
  await desk.db
    .update(players)
    .set({ inXI: inArray(players.id, xiIds), substitute: inArray(players.id, substituteIds) })
    .where(eq(players.matchId, match.id));

  if (match.xiAnnounced && joined.length === 0)
    return squad.players.some((player) => player.substitute !== substitutes.includes(player))
      ? ['Changed the substitutes']
      : [];
  await queueLineupAlert(desk.db, { matchId: match.id, correction: match.xiAnnounced });
  if (match.status === 'completed') await rescore(desk, match.id);
  return [match.xiAnnounced ? `Corrected the XI: ${names(joined)} for ${names(dropped)}` : 'Announced the XI'];
}

export const announceXI = (outer: Desk, matchId: string, announcement: Announcement): Promise<Squad<Match>> =>
  changeMatch(outer, matchId, (desk, squad) => storeXI(desk, squad, announcement));
