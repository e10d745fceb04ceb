import type { Entry } from '../space/entry';
import { addSeats, sumSeats, zerosBySeat } from '../space/seats';
import type { Work } from '../work';

/** Users often enter only the top of a batch, so its places get the widest choice. */
const TOP = 20;
const CHOICES_AT_TOP = 125;
const CHOICES_BELOW = 6;

/** Orders a batch so that its first teams, however many, hold players and leaders in about the shares of the whole. */
export function* interleave(entries: readonly Entry[], players: number): Work<Entry[]> {
  const shares = zerosBySeat(players);
  for (const entry of entries) addSeats(shares, entry, 1 / entries.length);
  const waiting = entries.map((entry) => ({ entry, share: sumSeats(shares, entry) }));
  const held = zerosBySeat(players);
  const ordered: Entry[] = [];

  while (waiting.length > 0) {
    const stride = Math.ceil(waiting.length / (ordered.length < TOP ? CHOICES_AT_TOP : CHOICES_BELOW));
    let chosen = 0;
    let mostOwed = -Infinity;
    for (let index = ordered.length % stride; index < waiting.length; index += stride) {
      const { entry, share } = waiting[index]!;
      const owed = share * (ordered.length + 1) - sumSeats(held, entry);
      if (owed <= mostOwed) continue;
      chosen = index;
      mostOwed = owed;
    }
    const { entry } = waiting.splice(chosen, 1)[0]!;
    addSeats(held, entry, 1);
    yield ordered.push(entry) / entries.length;
  }
  return ordered;
}
