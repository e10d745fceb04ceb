import { sortedBy } from '../collections';

/** "B12" is the twelfth team that device B made for the match. */
export function parseLabel(label: string): { device: string; counter: number } {
  const digits = label.search(/\d/);
  return { device: label.slice(0, digits), counter: Number(label.slice(digits)) };
}

/** A number that sorts labels as people expect: 2, 10, B1, B2. */
function labelOrder(label: string): number {
  const { device, counter } = parseLabel(label);
  return parseInt(`0${device}`, 36) * 1e7 + counter;
}

export const sortByLabel = <T extends { label: string }>(teams: readonly T[]): T[] =>
  sortedBy(teams, ({ label }) => labelOrder(label));
