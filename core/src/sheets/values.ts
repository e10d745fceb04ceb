import type { Role } from '../rules/limits';
import { vocabulary } from './spelling';

/** Reads 8.5, 8,5, −4 and 1.05E+01. No figure on these sheets runs to thousands, so a comma is a decimal mark. */
export function numberIn(text: string): number | null {
  const plain = text.normalize('NFKC').trim().replace(/^'/, '').replace(/^[−–]/, '-').replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,2})?$/i.test(plain) ? Number(plain) : null;
}

export const creditsIn = (text: string): number | null => numberIn(text.replace(/(cr\.?|credits?)$/i, ''));

const nothing = vocabulary({ blank: ', -, --, –, —, n/a, none, null, dnp, did not play' });
export const isBlank = (text: string): boolean => !text.startsWith('#') && nothing(text) !== undefined;

/** "B" is left out on purpose: it could be a batter or a bowler. */
export const roleIn = vocabulary<Role>({
  WK: `wk, w, wkt, keeper, keepers, wicket keeper, wicket keepers, wk bat, wk batter, wk batsman, bat wk, batter wk,
    wicket keeper batter, wicket keeper batsman, keeper batter, keeper batsman`,
  BAT: `bat, bats, batter, batters, batsman, batsmen, batswoman, batting, opener, opening batter, opening batsman,
    top order batter, top order batsman, middle order batter, middle order batsman`,
  AR: 'ar, all, alr, all round, all rounder, all rounders, batting all rounder, bowling all rounder',
  BOWL: 'bowl, bow, bwl, bowler, bowlers, bowling, fast bowler, pace bowler, spin bowler, pacer, seamer, spinner',
});

export type Place = 'xi' | 'substitute' | 'out';

const placeIn = vocabulary<Place>({
  xi: 'playing, played, yes, y, true, 1, in, xi, in xi, playing xi, playing 11, announced, starting, starter, ✓, ✔, ✔️, ✅',
  substitute:
    'substitute, sub, subs, impact, impact sub, impact player, impact substitute, x factor substitute, 12th man',
  out: `not playing, no, n, false, 0, out, not in xi, bench, benched, reserve, unannounced, not announced, tba, tbc,
    tbd, ✗, ✘, ❌`,
});

/** Reads a column of XI flags. An "x" marks the XI, except beside ticks, where it is a cross. */
export function placeReader(column: readonly string[]): (text: string) => Place | undefined {
  const hasTicks = column.some((text) => placeIn(text) === 'xi');
  return (text) => {
    if (isBlank(text)) return 'out';
    if (text.toLowerCase() === 'x') return hasTicks ? 'out' : 'xi';
    const figure = numberIn(text);
    return figure === null || figure === 0 || figure === 1 ? placeIn(String(figure ?? text)) : undefined;
  };
}
