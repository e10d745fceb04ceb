/** Gives a number from 0 up to, but not including, 1. */
export type Random = () => number;

/** The same seed always gives the same numbers: a counter, scrambled by a 32-bit integer hash. */
export function createRandom(seed: number): Random {
  let counter = scramble(seed) ^ scramble(seed / 2 ** 32) ^ scramble((seed % 1) * 2 ** 32);
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    return scramble(counter) / 2 ** 32;
  };
}

function scramble(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
  return (bits ^ (bits >>> 15)) >>> 0;
}

/** A space can hold far more than 2³² teams, so this takes 53 bits, and drops the uneven remainder of their range. */
function randomBelow(limit: number, random: Random): number {
  const evenRange = 2 ** 53 - (2 ** 53 % limit);
  for (;;) {
    const bits = Math.floor(random() * 2 ** 21) * 2 ** 32 + random() * 2 ** 32;
    if (bits < evenRange) return bits % limit;
  }
}

/** Deals 0 to `size` - 1 in random order, then null. It is a shuffle that stores only the places it has disturbed. */
export function createDealer(size: number, random: Random): () => number | null {
  const moved = new Map<number, number>();
  let left = size;
  return () => {
    if (left === 0) return null;
    const place = randomBelow(left--, random);
    const dealt = moved.get(place) ?? place;
    moved.set(place, moved.get(left) ?? left);
    return dealt;
  };
}
