import { obtain } from '../collections';
import type { Player } from '../records/match';
import { playerOf, type Squad } from './squad';

const DETAILS: ((player: Player) => string)[] = [
  (player) => player.realTeam,
  (player) => player.role,
  (player) => `${player.credits} cr`,
  (player) => `no. ${player.slot + 1}`,
];

/** Namesakes get just the details that tell them apart. */
function distinctName(player: Player, players: readonly Player[]): string {
  let alike = players.filter((other) => other.name.toLowerCase() === player.name.toLowerCase());
  const told: string[] = [];
  for (const detail of DETAILS) {
    const stillAlike = alike.filter((other) => detail(other) === detail(player));
    if (stillAlike.length < alike.length) told.push(detail(player));
    alike = stillAlike;
  }
  return told.length > 0 ? `${player.name} (${told.join(', ')})` : player.name;
}

const surname = ({ name }: Player) => / ((?:(?:al|de|der|du|ul|ur|van) )*\S+)$/i.exec(name)?.[1] ?? name;
const withInitial = (player: Player) =>
  player.name.includes(' ') ? `${[...player.name][0]} ${surname(player)}` : player.name;

function shortName(player: Player, players: readonly Player[]): string {
  const form = [surname, withInitial].find((shorten) =>
    players.every((other) => other === player || shorten(other) !== shorten(player)),
  );
  return form ? form(player) : distinctName(player, players);
}

function remembered(derive: (player: Player, players: readonly Player[]) => string) {
  const known = new WeakMap<Squad, Map<string, string>>();
  return (id: string, squad: Squad): string => {
    const names = obtain(known, squad, () => new Map<string, string>());
    return obtain(names, id, () => derive(playerOf(id, squad), squad.players));
  };
}

/** A player's name, as no other player of the match has it. */
export const nameOf = remembered(distinctName);

/** The shortest form that is still his alone, for team cards and the pitch. */
export const shortNameOf = remembered(shortName);

export const fixtureName = ({ teamA, teamB }: { teamA: string; teamB: string }): string => `${teamA} v ${teamB}`;
