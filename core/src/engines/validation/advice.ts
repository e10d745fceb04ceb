import { describeGroupRule } from '../../rules/groupRules';
import { BASE_LIMITS, ROLES, TEAM_SIZE } from '../../rules/limits';
import { halfCredits, sumCredits } from '../../rules/scoring';
import { relax, type TeamRules } from '../../rules/teamRules';
import { counted, countedRole } from '../../rules/words';
import { rankSpace } from '../space/ranking';
import { rosterOf } from '../space/roster';
import { worthsBySeat } from '../space/seats';
import { buildSpace } from '../space/space';
import type { Work } from '../work';
import type { PlanProblem, PlanStep, Reading } from './problem';

interface Remedy extends PlanProblem {
  loosen: (rules: TeamRules) => Partial<TeamRules>;
}

/** The rules other than credits that a user could loosen, the least painful first. */
function remediesFor({ plan, squad, rules, fixed }: Reading): Remedy[] {
  const remedies: Remedy[] = [];
  const offer = (step: PlanStep, rule: string, action: string, loosen: Remedy['loosen']) =>
    remedies.push({ step, message: `No team fits with ${rule}. ${action}.`, loosen });

  for (const rule of rules.groupRules)
    offer('more', `"${describeGroupRule(rule, squad)}"`, 'Loosen or remove that rule', ({ groupRules }) => ({
      groupRules: groupRules.filter((other) => other !== rule),
    }));
  const { maxPerTeam } = BASE_LIMITS;
  if (rules.maxPerTeam < maxPerTeam)
    offer('split', `at most ${rules.maxPerTeam} from one side`, `Allow ${maxPerTeam}`, () => ({ maxPerTeam }));
  for (const role of ROLES)
    for (const [limit, bound, action] of [
      ['roleMin', 'at least', 'Lower that minimum'],
      ['roleMax', 'at most', 'Raise that maximum'],
    ] as const)
      if (rules[limit][role] !== BASE_LIMITS[limit][role])
        offer('split', `${bound} ${countedRole(rules[limit][role], role)}`, action, (current) => ({
          [limit]: { ...current[limit], [role]: BASE_LIMITS[limit][role] },
        }));
  for (const [seat, words] of [
    ['viceCaptains', 'vice-captain candidate'],
    ['captains', 'captain candidate'],
  ] as const)
    if (rules[seat])
      offer('leaders', `your ${counted(rules[seat].size, words)}`, 'Add another', () => ({ [seat]: null }));
  for (const { id, name } of fixed)
    offer(
      plan.fixedIds.includes(id) ? 'fixed' : 'bands',
      `${name} in every team`,
      'Free that place',
      ({ fixedIds }) => ({
        fixedIds: fixedIds.filter((other) => other !== id),
      }),
    );
  return remedies;
}

const DEAREST = 1;
const CHEAPEST = -1;

/** The credits of the dearest or the cheapest team under some rules, or null when they allow none. */
function* extremeCost({ pool, squad }: Reading, rules: TeamRules, sign: number): Work<number | null> {
  const roster = rosterOf(pool, rules, squad.match);
  const worths = worthsBySeat(roster, ({ credits }) => sign * halfCredits(credits));
  const nextBest = yield* rankSpace(yield* buildSpace(roster), worths);
  const entry = nextBest();
  return entry && sumCredits(entry.members.map((place) => roster.entrants[place]!.player));
}

const cheapestCosts = (credits: number) => `The cheapest team from this pool costs ${credits}`;

function* creditAdvice(reading: Reading): Work<string | null> {
  const { creditMin, creditMax } = reading.rules;
  const open = relax(reading.rules, ['credits']);
  const dearest = yield* extremeCost(reading, open, DEAREST);
  if (dearest === null) return null;
  if (dearest < creditMin) return `The dearest team from this pool costs ${dearest}. Lower your minimum.`;
  const above = (yield* extremeCost(reading, { ...open, creditMin }, CHEAPEST))!;
  const below = yield* extremeCost(reading, { ...open, creditMax }, DEAREST);
  if (below === null) return `${cheapestCosts(above)}. Raise your maximum.`;
  return `The nearest teams from this pool cost ${below} and ${above}. Widen your credit range.`;
}

/** Names the rule to loosen, for a plan that passes validation and still fits no team. */
export function* adviseOn(reading: Reading): Work<PlanProblem> {
  const onCredits = yield* creditAdvice(reading);
  if (onCredits) return { step: 'credits', message: onCredits };

  // First look for one change that is enough. Failing that, pile changes up: the one that tips it has to be made.
  const remedies = remediesFor(reading);
  let { rules } = reading;
  for (const pileUp of [false, true]) {
    if (pileUp) rules = relax(rules, ['credits']);
    for (const { step, message, loosen } of remedies) {
      const loosened = { ...rules, ...loosen(rules) };
      if ((yield* extremeCost(reading, loosened, CHEAPEST)) !== null) return { step, message };
      if (pileUp) rules = loosened;
    }
  }

  const cheapest = yield* extremeCost(reading, { ...rules, creditMax: sumCredits(reading.pool) }, CHEAPEST);
  const message =
    cheapest === null
      ? `No ${TEAM_SIZE} from this pool fill every role with at most ${rules.maxPerTeam} from one side. Add more players.`
      : `${cheapestCosts(cheapest)}, over the limit of ${rules.creditMax}. Add cheaper players.`;
  return { step: 'pool', message };
}
