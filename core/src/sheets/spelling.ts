/** What is left of a name or heading without its case, accents, spaces and punctuation: "M.S. Rão" is "msrao". */
export const keyOf = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\p{Variation_Selector}/gu, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '') || text.trim();

export const sameName = (a: string, b: string): boolean => keyOf(a) === keyOf(b);

const LONGEST_SPELLING = 80;

/** Turns each meaning's spellings, separated by commas, into a look-up that ignores case and punctuation. */
export function vocabulary<Meaning extends string>(
  spellings: Record<Meaning, string>,
): (text: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const meaning in spellings) for (const word of spellings[meaning].split(',')) meanings.set(keyOf(word), meaning);
  return (text) => (text.length > LONGEST_SPELLING ? undefined : meanings.get(keyOf(text)));
}

/** Someone's text inside a message, cut short if it is long. */
export const quoted = (text: string): string => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

export function groupBy<Item>(items: readonly Item[], keyFor: (item: Item) => string): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyFor(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}
