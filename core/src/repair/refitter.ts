import { obtain } from '../collections';
import type { RelaxableRule, Team } from '../records/team';
import { rulesForTeam } from '../rules/rulebook';
import type { TeamRules } from '../rules/teamRules';
import type { Portfolio } from './inspect';
import { createOptions, type Approach, type Options } from './options';
import { createPlacements, type Revision } from './placements';
import { whyStuck } from './reasons';
import { createSpread } from './spread';

/** What must become of one team. */
export interface Demand {
  outIds: readonly string[];
  inIds: readonly string[];
  /** Takes the seat of a leader who goes out. */
  heirId?: string;
  maxSwaps: number;
}

export interface Stuck {
  team: Team;
  reason: string;
  /** The rules whose waiving would let it be changed. */
  waivers: RelaxableRule[];
}

/** A change to many teams, worked out and not yet made. */
export interface Proposal {
  revisions: Revision[];
  stuck: Stuck[];
}

/** The order in which rules are given up: those that users mind least go first. */
const WAIVER_ORDER: readonly RelaxableRule[] = ['pool', 'credits', 'split', 'captains', 'groups', 'fixed'];

/** Every subset of the rules, smallest first. */
const subsetsOf = (rules: readonly RelaxableRule[]): RelaxableRule[][] =>
  rules
    .reduce<RelaxableRule[][]>((subsets, rule) => [...subsets, ...subsets.map((subset) => [...subset, rule])], [[]])
    .sort((a, b) => a.length - b.length);

/** Both leaders stay if they can. Failing that the captain stays, and failing that neither need. */
function leaderChoices(team: Team, { outIds, heirId }: Demand): Approach['leaders'][] {
  const [captainId, vcId] = [team.captainId, team.vcId].map((id) => (outIds.includes(id) ? heirId : id));
  if (captainId && vcId) return [{ captainId, vcId }, { captainId }, {}];
  return captainId ? [{ captainId }, {}] : vcId ? [{ vcId }, {}] : [{}];
}

/**
 * Changes teams one after another with the fewest swaps, keeping all of the user's teams valid and distinct. A rule
 * in `waivable` is waived only for a team that cannot be changed otherwise.
 */
export function createRefitter(portfolio: Portfolio, waivable: readonly RelaxableRule[]) {
  const { squad, teams, strategies } = portfolio;
  const spread = createSpread(portfolio);
  const optionsFor = createOptions(squad, spread);
  const placements = createPlacements(teams, spread);
  const granted = subsetsOf(WAIVER_ORDER.filter((rule) => waivable.includes(rule)));
  // A search with no limit on swaps covers the same lineups from any team, so one failure answers for the rest.
  const exhausted = new Map<TeamRules, Set<string>>();
  // Stuck teams mostly share a cause, so what helped the last one is tried first.
  let lastWaivers = WAIVER_ORDER;

  function attempt(
    team: Team,
    demand: Demand,
    waived: readonly RelaxableRule[],
    take: (options: Options, swaps: number, relaxed: RelaxableRule[]) => boolean,
  ): boolean {
    const relaxed = WAIVER_ORDER.filter((rule) => team.relaxed.includes(rule) || waived.includes(rule));
    const rules = rulesForTeam({ strategyId: team.strategyId, relaxed }, strategies);
    // Waiving the fixed players frees only those who have to go.
    const stillFixed = rulesForTeam(team, strategies).fixedIds.filter((id) => !demand.outIds.includes(id));
    const inIds = [...demand.inIds, ...stillFixed];
    const failures = obtain(exhausted, rules, () => new Set<string>());

    return leaderChoices(team, demand).some((leaders) => {
      const search = `${leaders.captainId}/${leaders.vcId}/${inIds.join()}`;
      if (failures.has(search)) return false;
      const options = optionsFor({ team, rules, outIds: demand.outIds, inIds, leaders });
      for (let swaps = 0; swaps <= demand.maxSwaps; swaps++) if (take(options, swaps, relaxed)) return true;
      if (demand.maxSwaps >= team.playerIds.length) failures.add(search);
      return false;
    });
  }

  return {
    revisions: placements.revisions,

    refit: (team: Team, demand: Demand): boolean =>
      granted.some((waived) =>
        attempt(team, demand, waived, (options, swaps, relaxed) => placements.place({ team, relaxed, options, swaps })),
      ),

    /** For a team that `refit` could not change. */
    explain(team: Team, demand: Demand): Stuck {
      const helps = (waived: readonly RelaxableRule[]) =>
        attempt(team, demand, waived, (options, swaps) => options(swaps, placements.isFree));
      let waivers = [...([...new Set([lastWaivers, WAIVER_ORDER])].find(helps) ?? [])];
      for (const rule of [...waivers].reverse()) {
        const fewer = waivers.filter((other) => other !== rule);
        if (helps(fewer)) waivers = fewer;
      }
      if (waivers.length > 0) lastWaivers = waivers;
      return { team, waivers, reason: whyStuck(waivers, rulesForTeam(team, strategies), demand, squad) };
    },
  };
}
