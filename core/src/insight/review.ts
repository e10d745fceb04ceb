import type { Plan } from '../records/strategy';
import type { Lineup } from '../records/team';
import { checkLineup } from '../rules/checkLineup';
import { nameOf } from '../rules/names';
import { isNotPlaying, playersOf, type Squad } from '../rules/squad';
import { rulesOf } from '../rules/teamRules';

/** Each rule of a plan that a lineup breaks. With none, the plan's engine could have made it. */
export function rulesAgainst(lineup: Lineup, plan: Plan, squad: Squad): string[] {
  const rules = rulesOf(plan);
  const broken = checkLineup(lineup, squad, rules).map(({ message }) => message);
  const benched = playersOf(lineup, squad).filter((player) => plan.xiOnly && isNotPlaying(player, squad.match));
  for (const { id } of benched) broken.push(`${nameOf(id, squad)} is outside the playing XI`);
  if (rules.captains?.has(lineup.captainId) === false)
    broken.push(`${nameOf(lineup.captainId, squad)} is not one of your captains`);
  if (rules.viceCaptains?.has(lineup.vcId) === false)
    broken.push(`${nameOf(lineup.vcId, squad)} is not one of your vice-captains`);
  return broken;
}

export interface ScoreSpread {
  lowest: number;
  median: number;
  highest: number;
  /** Highest first. Each runs from `from` up to, and not including, `to`. */
  bands: { from: number; to: number; teams: number }[];
}

const BAND_WIDTHS = [5, 10, 25, 50, 100, 250];
const MOST_BANDS = 7;

export function spreadOf(scores: readonly number[]): ScoreSpread | null {
  const sorted = [...scores].sort((a, b) => a - b);
  const [lowest, highest] = [sorted[0], sorted.at(-1)];
  if (lowest === undefined || highest === undefined) return null;

  const least = (highest - lowest) / MOST_BANDS;
  const width = BAND_WIDTHS.find((candidate) => candidate >= least) ?? Math.ceil(least);
  const bands: ScoreSpread['bands'] = [];
  for (let from = Math.floor(highest / width) * width; from + width > lowest; from -= width)
    bands.push({
      from,
      to: from + width,
      teams: sorted.filter((score) => score >= from && score < from + width).length,
    });
  const middle = (sorted.length - 1) / 2;
  return { lowest, highest, median: (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2, bands };
}
