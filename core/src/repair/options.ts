import { obtain, sortedBy } from '../collections';
import type { Player } from '../records/match';
import type { Lineup, Team } from '../records/team';
import { holdsGroupRule } from '../rules/groupRules';
import { TEAM_SIZE } from '../rules/limits';
import { playerProjection } from '../rules/scoring';
import { isNotPlaying, playerOf, playersOf, type Squad } from '../rules/squad';
import type { TeamRules } from '../rules/teamRules';
import { groupQuotas, priceBounds, walkElevens } from './elevens';
import type { Seat, Spread } from './spread';

/** One way to go about a team: who must leave, who must be there, and which leaders keep their seats. */
export interface Approach {
  team: Team;
  rules: TeamRules;
  outIds: readonly string[];
  inIds: readonly string[];
  leaders: Partial<Record<Seat, string>>;
}

/** Offers the valid lineups that are exactly `swaps` swaps away, best first, until `accept` takes one. */
export type Options = (swaps: number, accept: (lineup: Lineup) => boolean) => boolean;

// Players tried for one team. Two announced XIs need far fewer, unless rules nearly contradict each other.
const EFFORT = 300_000;

const BAND_WEIGHT = 1e6;
const ROLE_WEIGHT = 1e4;

export function createOptions(squad: Squad, spread: Spread): (approach: Approach) => Options {
  const prepare = (rules: TeamRules) => {
    const pool = squad.players.filter(({ id }) => rules.pool?.has(id) ?? true);
    const bench = pool.filter((player) => !isNotPlaying(player, squad.match));
    return { bench, quotas: groupQuotas(rules), bounds: { bench: priceBounds(bench), pool: priceBounds(pool) } };
  };
  const prepared = new Map<TeamRules, ReturnType<typeof prepare>>();

  return ({ team, rules, outIds, inIds, leaders }) => {
    const { bench, quotas, bounds } = obtain(prepared, rules, () => prepare(rules));
    const mayPlay = (id: string) => !outIds.includes(id) && (rules.pool?.has(id) ?? true);
    const requiredIds = [...new Set([...inIds, ...rules.fixedIds, ...Object.values(leaders)])];
    if (!requiredIds.every(mayPlay)) return () => false;

    const members = playersOf(team, squad);
    const required = requiredIds.map((id) => playerOf(id, squad));
    const arriving = required.filter((player) => !members.includes(player));
    const vacantRoles = members.filter(({ id }) => !mayPlay(id)).map(({ role }) => role);

    // The last to be kept is the first to go: whoever is over his band, or shares a newcomer's role, or projects least.
    const keepable = sortedBy(
      members.filter(({ id }) => mayPlay(id) && !requiredIds.includes(id)),
      (player) =>
        BAND_WEIGHT * spread.bandPressure(team, player) +
        ROLE_WEIGHT * Number(arriving.some(({ role }) => role === player.role)) -
        playerProjection(player),
    );
    const inTurn = sortedBy(
      bench.filter((player) => !members.includes(player) && mayPlay(player.id) && !required.includes(player)),
      (player) =>
        BAND_WEIGHT * Math.max(0, spread.bandPressure(team, player)) +
        ROLE_WEIGHT * Number(!vacantRoles.includes(player.role)) +
        spread.placeRank(player),
    );
    const likeForLike = new Set<Player>();
    for (const role of vacantRoles) {
      const heir = inTurn.find((player) => player.role === role && !likeForLike.has(player));
      if (heir && spread.bandPressure(team, heir) < 1) likeForLike.add(heir);
    }
    const candidates = [...new Set([...likeForLike, ...inTurn])];

    const allowed = { captainId: rules.captains, vcId: rules.viceCaptains };
    const seatQuotas = (['captainId', 'vcId'] as const).flatMap((seat) =>
      !leaders[seat] && allowed[seat] ? { ids: allowed[seat], min: 1, max: TEAM_SIZE } : [],
    );
    if (seatQuotas.some(({ ids }) => ![...required, ...keepable, ...candidates].some(({ id }) => ids.has(id))))
      return () => false;

    const takersOf = (seat: Seat, eleven: readonly Player[]): string[] => {
      if (leaders[seat]) return [leaders[seat]];
      const eligible = eleven.filter(({ id }) => allowed[seat]?.has(id) ?? true);
      return sortedBy(eligible, (player) => (player.id === team[seat] ? 0 : spread.seatRank(team, seat, player))).map(
        ({ id }) => id,
      );
    };

    const allFromBench = [...required, ...keepable].every((player) => !isNotPlaying(player, squad.match));
    const frame = {
      rules,
      sideA: squad.match.teamA,
      quotas: [...quotas, ...seatQuotas],
      ...bounds[allFromBench ? 'bench' : 'pool'],
      effort: { left: EFFORT },
    };

    return (swaps, accept) => {
      const fresh = swaps - arriving.length;
      const kept = TEAM_SIZE - required.length - fresh;
      if (fresh < 0 || kept < 0 || kept > keepable.length || fresh > candidates.length) return false;
      const draws = [
        { from: required, count: required.length },
        { from: keepable, count: kept },
        { from: candidates, count: fresh },
      ];
      return walkElevens(draws, frame, (eleven) => {
        const playerIds = eleven.map(({ id }) => id);
        return takersOf('captainId', eleven).some(
          (captainId) =>
            rules.groupRules.every((rule) => holdsGroupRule(rule, { playerIds, captainId })) &&
            takersOf('vcId', eleven).some((vcId) => vcId !== captainId && accept({ playerIds, captainId, vcId })),
        );
      });
    };
  };
}
