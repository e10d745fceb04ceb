import type { Plan } from '../../records/strategy';
import { ROLES, TEAM_SIZE, perRole, type Role } from '../../rules/limits';
import { clamp, sum } from '../numbers';
import type { Roster } from '../space/roster';
import { sharesOf } from './quotas';

interface Aim {
  odds: number;
  min: number;
  max: number;
}

const shareAt = ({ odds, min, max }: Aim, scale: number) => clamp((odds * scale) / (1 + odds * scale), min, max);

const seatsAt = (aims: readonly Aim[], scale: number) => sum(aims, (aim) => shareAt(aim, scale));

/** The scale at which a rising function reaches `goal`, by bisection. */
function scaleFor(goal: number, seats: (scale: number) => number): number {
  let exponent = 0;
  for (let step = 8; step > 0.002; step /= 2) exponent += seats(Math.exp(exponent)) < goal ? step : -step;
  return Math.exp(exponent);
}

/**
 * The share of the batch, from 0 to 1, that Balanced aims to give each player. Selection percentages seldom add up to
 * a valid team, so everyone's odds are scaled together until they do, within bands, captaincies and role limits.
 */
export function targetShares(plan: Plan, roster: Roster): number[] {
  const { roleMin, roleMax } = roster.rules;
  const shares = sharesOf(plan, roster);
  const aims = roster.entrants.map(({ player, fixed }, place) => {
    const own = shares.filter((share) => share.place === place);
    const band = own.find(({ seat }) => seat === 'member') ?? { min: 0, max: 100 };
    const leading = sum(own, ({ seat, min }) => (seat === 'member' ? 0 : min));
    const selection = clamp(player.selectionPct, 0.1, 99.9);
    return {
      role: player.role,
      odds: selection / (100 - selection),
      min: fixed ? 1 : clamp(leading, band.min, band.max) / 100,
      max: band.max / 100,
    };
  });

  const byRole = perRole((role) => aims.filter((aim) => aim.role === role));
  const roleSeats = (role: Role, scale: number) => clamp(seatsAt(byRole[role], scale), roleMin[role], roleMax[role]);
  const overall = scaleFor(TEAM_SIZE, (scale) => sum(ROLES, (role) => roleSeats(role, scale)));
  const scales = perRole((role) => scaleFor(roleSeats(role, overall), (scale) => seatsAt(byRole[role], scale)));
  return aims.map((aim) => shareAt(aim, scales[aim.role]));
}
