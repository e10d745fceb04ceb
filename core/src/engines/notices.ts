import type { Plan } from '../records/strategy';
import { counted } from '../rules/words';
import { percent } from './numbers';
import type { Picked } from './picking';
import { quotasOf, sharesOf, usesShares } from './shares/quotas';
import type { Entry } from './space/entry';
import type { Roster } from './space/roster';
import { addSeats, zerosBySeat } from './space/seats';

/** Why a batch has fewer teams than the plan asks for. */
export function shortfallNotices(
  { count, minDifference }: Plan,
  total: number,
  { entries, crowded }: Picked,
): string[] {
  const made = entries.length;
  const notices: string[] = [];
  if (total < count) notices.push(`Only ${counted(total, 'unique team fits', 'unique teams fit')} your rules`);
  if (made === Math.min(total, count)) return notices;

  if (crowded)
    notices.push(
      `Found ${counted(made, 'team')} with a difference of at least ${counted(minDifference, 'player')}. ` +
        'Lower the minimum difference to get more.',
    );
  else if (made === 0) notices.push('You already have every team that fits your rules');
  else
    notices.push(
      `You already have ${total - made} of the ${counted(total, 'team')} that fit, so this batch has ${made}`,
    );
  return notices;
}

/** Names each band and captaincy share that a batch does not hold. */
export function missNotices(plan: Plan, roster: Roster, entries: readonly Entry[]): string[] {
  if (!usesShares(plan.engine)) return [];
  const held = zerosBySeat(roster.entrants.length);
  for (const entry of entries) addSeats(held, entry, 1);

  return quotasOf(sharesOf(plan, roster), entries.length).flatMap(({ seat, place, min, max, fewest, most }) => {
    const teams = held[seat][place]!;
    if (teams >= fewest && teams <= most) return [];
    const { name } = roster.entrants[place]!.player;
    const share = (100 * teams) / entries.length;
    if (seat === 'member') {
      const limit = share < min ? `under your minimum of ${percent(min)}` : `over your maximum of ${percent(max)}`;
      return `${name} is in ${teams} of ${counted(entries.length, 'team')} (${percent(share)}), ${limit}`;
    }
    const title = seat === 'captain' ? 'captain' : 'vice-captain';
    const due = fewest === most ? fewest : `${fewest} or ${most}`;
    return `${name} is ${title} in ${counted(teams, 'team')}, where your weights ask for ${due}`;
  });
}
