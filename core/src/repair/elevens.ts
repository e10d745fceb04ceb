import type { Player } from '../records/match';
import { ROLES, TEAM_SIZE, perRole } from '../rules/limits';
import type { TeamRules } from '../rules/teamRules';

/** `count` players to be taken from a list, earlier ones first. */
export interface Draw {
  from: readonly Player[];
  count: number;
}

/** An eleven must hold between `min` and `max` of these players. */
export interface Quota {
  ids: ReadonlySet<string>;
  min: number;
  max: number;
}

export interface Frame {
  rules: TeamRules;
  sideA: string;
  quotas: readonly Quota[];
  /** The least and the most that any n players can cost, by n. */
  cheapest: readonly number[];
  dearest: readonly number[];
  /** Counts down with each player tried. The walk gives up at zero. */
  effort: { left: number };
}

/**
 * Walks the elevens that the draws can make within the rules' limits, in order of preference, until `accept` takes
 * one. Credits are multiples of a half, so their plain sums are exact.
 */
export function walkElevens(
  draws: readonly Draw[],
  frame: Frame,
  accept: (eleven: readonly Player[]) => boolean,
): boolean {
  const { rules, sideA, quotas, cheapest, dearest, effort } = frame;
  const { roleMin, roleMax, maxPerTeam, creditMin, creditMax } = rules;
  const picked: Player[] = [];
  const roles = perRole(() => 0);

  const withinQuota = ({ ids, min, max }: Quota) => {
    let held = 0;
    for (const { id } of picked) if (ids.has(id)) held++;
    return held <= max && held + TEAM_SIZE - picked.length >= min;
  };

  function walk(stage: number, start: number, drawn: number, credits: number, fromA: number, owed: number): boolean {
    const draw = draws[stage];
    if (!draw) return accept(picked);
    if (drawn === draw.count) return quotas.every(withinQuota) && walk(stage + 1, 0, 0, credits, fromA, owed);

    const seatsAfter = TEAM_SIZE - picked.length - 1;
    for (let index = start; index <= draw.from.length - draw.count + drawn && effort.left-- > 0; index++) {
      const player = draw.from[index]!;
      const { role } = player;
      const cost = credits + player.credits;
      const a = fromA + Number(player.realTeam === sideA);
      const stillOwed = owed - Number(roles[role] < roleMin[role]);
      if (roles[role] >= roleMax[role] || stillOwed > seatsAfter) continue;
      if (a > maxPerTeam || picked.length + 1 - a > maxPerTeam) continue;
      if (cost + cheapest[seatsAfter]! > creditMax || cost + dearest[seatsAfter]! < creditMin) continue;

      picked.push(player);
      roles[role]++;
      const taken = walk(stage, index + 1, drawn + 1, cost, a, stillOwed);
      roles[role]--;
      picked.pop();
      if (taken) return true;
    }
    return false;
  }

  return walk(
    0,
    0,
    0,
    0,
    0,
    ROLES.reduce((seats, role) => seats + roleMin[role], 0),
  );
}

export function priceBounds(players: readonly Player[]): Pick<Frame, 'cheapest' | 'dearest'> {
  const prices = players.map((player) => player.credits).sort((a, b) => a - b);
  const runningTotals = (list: number[]) => {
    let total = 0;
    return Array.from({ length: TEAM_SIZE + 1 }, (_, count) => (total += list[count - 1] ?? 0));
  };
  return { cheapest: runningTotals(prices), dearest: runningTotals(prices.reverse()) };
}

export const groupQuotas = ({ groupRules }: TeamRules): Quota[] =>
  groupRules.flatMap((rule) =>
    'playerIds' in rule
      ? {
          ids: new Set(rule.playerIds),
          min: rule.kind === 'atLeast' ? rule.count : 0,
          max: rule.kind === 'atMost' ? rule.count : TEAM_SIZE,
        }
      : [],
  );
