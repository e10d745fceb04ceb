import { ROLE_NAMES, type Role } from './limits';

/** "1 team", "1,500 teams". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count < 1000 ? count : count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

export const countedRole = (count: number, role: Role): string =>
  counted(count, ROLE_NAMES[role].one, ROLE_NAMES[role].many);

/** "A, B and C", or "A, B and 4 more" past `most` items. */
export function listOf(items: readonly string[], most = Infinity): string {
  const shown = items.length > most ? [...items.slice(0, most - 1), `${items.length - most + 1} more`] : items;
  return shown.length < 2 ? shown.join('') : `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}`;
}
