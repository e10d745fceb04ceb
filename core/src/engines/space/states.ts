import { ROLES, TEAM_SIZE } from '../../rules/limits';
import { sum } from '../numbers';
import { captainTies, mixedHeadcounts, roleHeadcount, type CaptainTie, type Headcount } from './headcounts';
import type { Roster } from './roster';

/*
 * A state is all that a partial team must remember, apart from credits and leaders, packed four bits a field: its open
 * seats, then a tally for the current role, the side limit and each group rule.
 */
const FIELD_BITS = 4;
const FIELD = 15;
/** Stands for any tally whose rule can no longer be broken. Forgetting its figure lets many states merge. */
const SETTLED = FIELD;

export const START = TEAM_SIZE;
export const BROKEN = -1;

export const LEAVE = 0;
export const TAKE = 1;
export const TAKE_AS_CAPTAIN = 2;
export type Move = typeof LEAVE | typeof TAKE | typeof TAKE_AS_CAPTAIN;

/** One rule, as it stands when one player is decided. */
interface Tally {
  min: number;
  max: number;
  gains: Record<Move, number>;
  /** The most that the later players can add. */
  supply: number;
  /** The fewest and the most of the open seats that go to later players who add nothing. */
  othersMin: number;
  othersMax: number;
}

export interface Decision {
  tallies: Tally[];
  startsRole: boolean;
}

function headcountTallies({ counts, min, max }: Headcount, laterRoles?: Headcount[]): Tally[] {
  const othersMin = sum(laterRoles ?? [], (role) => role.min);
  const roleRoom = laterRoles && sum(laterRoles, (role) => Math.min(role.max, sum(role.counts, Number)));
  let supply = sum(counts, Number);
  return counts.map((gain, place) => {
    supply -= gain;
    const othersMax = roleRoom ?? counts.length - 1 - place - supply;
    return { min, max, gains: [0, gain, gain], supply, othersMin, othersMax };
  });
}

/** A tie breaks when two things both happen: its captain leads, and his partner is on the wrong side of the rope. */
function tieTally({ captain, partner, together }: CaptainTie, place: number): Tally {
  const leaving = Number(place === partner && together);
  const taking = Number(place === partner && !together);
  return {
    min: 0,
    max: together && partner < 0 ? 0 : 1,
    gains: [leaving, taking, taking + Number(place === captain)],
    supply: Number(captain > place) + Number(partner > place),
    // Leaving a partner out takes no seat, so the open seats put no bound on this tally.
    othersMin: -TEAM_SIZE,
    othersMax: TEAM_SIZE,
  };
}

export function decisionsOf(roster: Roster): Decision[] {
  const roleAt = roster.entrants.map(({ player }) => player.role);
  // A role with no players comes last, where its minimum still claims seats.
  const order = [...new Set([...roleAt, ...ROLES])];
  const roles = order.map((role) => roleHeadcount(roster, role));
  const byRole = roles.map((role, index) => headcountTallies(role, roles.slice(index + 1)));
  const mixed = mixedHeadcounts(roster).map((headcount) => headcountTallies(headcount));
  const ties = captainTies(roster);
  return roleAt.map((role, place) => ({
    startsRole: role !== roleAt[place - 1],
    tallies: [
      byRole[order.indexOf(role)]![place]!,
      ...mixed.map((tallies) => tallies[place]!),
      ...ties.map((tie) => tieTally(tie, place)),
    ],
  }));
}

/** The state after a move, or BROKEN when some rule can no longer be met. */
export function advance(state: number, { tallies, startsRole }: Decision, move: Move): number {
  const seats = (state & FIELD) - (move === LEAVE ? 0 : 1);
  // The open seats must suit the roles that are left, even once the current role's own tally has settled.
  const role = tallies[0]!;
  if (seats < role.othersMin || seats > role.othersMax + role.supply) return BROKEN;
  let next = seats;
  for (let index = 0, shift = FIELD_BITS; index < tallies.length; index++, shift += FIELD_BITS) {
    let value = startsRole && index === 0 ? 0 : (state >> shift) & FIELD;
    if (value !== SETTLED) {
      const { min, max, gains, supply, othersMin, othersMax } = tallies[index]!;
      value += gains[move];
      const lowest = seats > othersMax ? value + seats - othersMax : value;
      const highest = value + (seats - othersMin < supply ? seats - othersMin : supply);
      if (lowest > max || highest < min || lowest > highest) return BROKEN;
      if (lowest >= min && highest <= max) value = SETTLED;
    }
    next |= value << shift;
  }
  return next;
}
