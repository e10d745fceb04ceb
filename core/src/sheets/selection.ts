import { TEAM_SIZE } from '../rules/limits';
import { quoted } from './spelling';
import { isBlank, numberIn } from './values';

/** Every team holds eleven players, so the selection percentages of a match add up to this. */
const MATCH_TOTAL = TEAM_SIZE * 100;

const round = (percent: number) => Math.round(percent * 100) / 100;

function figureIn(text: string) {
  const plain = text.normalize('NFKC');
  const value = numberIn(plain.replace(/^sel(ected|ection)?\.?( by)?:?/i, '').replace(/%$/, ''));
  return value === null ? null : { value, signed: plain.endsWith('%') };
}

/**
 * Reads a column of selection figures, since only the whole column shows whether 0.8 is 80% or 0.8%. A cell gives a
 * percentage, null when it is blank, or the reason why it cannot be read.
 */
export function selectionReader(column: readonly string[]) {
  const figures = column.flatMap((text) => figureIn(text) ?? []);
  const bare = figures.filter(({ signed }) => !signed);
  const allSmall = bare.every(({ value }) => value <= 1);
  const fractions = allSmall && bare.length === figures.length && bare.some(({ value }) => value > 0);
  const twoDecimals = figures.every(({ value }) => value <= 1 || value === round(value));

  function read(text: string): number | string | null {
    if (isBlank(text)) return null;
    const figure = figureIn(text);
    if (!figure) return `The selection ${quoted(text)} is not a percentage`;
    const { value, signed } = figure;
    if (fractions) return round(value * 100);
    const oddOneOut = !signed && value > 0 && value <= 1 && (allSmall || (twoDecimals && value !== round(value)));
    return oddOneOut
      ? `The selection ${quoted(text)} could be ${value}% or ${round(value * 100)}%. Write it with a % sign`
      : round(value);
  }
  return { read, fractions };
}

export function selectionTotalNotice(percentages: readonly number[]): string[] {
  const total = percentages.reduce((sum, percent) => sum + percent, 0);
  const written = (figure: number) => Math.round(figure).toLocaleString('en-US');
  return Math.abs(total - MATCH_TOTAL) > MATCH_TOTAL / 10
    ? [`Selection sums to ${written(total)} rather than about ${written(MATCH_TOTAL)}. The figures are kept as given.`]
    : [];
}

const ODDS_PER_CREDIT = 2.5;
const MOST_ON_AVERAGE = 80;

/** Selection from price alone: each credit multiplies a player's odds, and each side takes half of the match's total. */
export function selectionEstimator(players: readonly { credits: number; realTeam: string }[]) {
  const sides = new Set(players.map((player) => player.realTeam)).size;
  const target = Math.min((MATCH_TOTAL / 2) * sides, MOST_ON_AVERAGE * players.length);
  const share = (credits: number, evenAt: number) => 100 / (1 + ODDS_PER_CREDIT ** (evenAt - credits));

  let [low, high] = [-25, 50];
  while (high - low > 1e-6) {
    const middle = (low + high) / 2;
    if (players.reduce((sum, { credits }) => sum + share(credits, middle), 0) > target) low = middle;
    else high = middle;
  }
  return (credits: number): number => round(share(credits, low));
}
