import type { Lineup } from '../records/team';
import { playerOf, type Squad } from './squad';

const SLOT_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/**
 * The stored form of a well-formed lineup: one letter a slot, the captain first, then the vice-captain, then the
 * other nine in slot order. Duplicates pack alike.
 */
export function packSlots({ playerIds, captainId, vcId }: Lineup, slotOf: (id: string) => number): string {
  const others = playerIds.filter((id) => id !== captainId && id !== vcId).map(slotOf);
  return [slotOf(captainId), slotOf(vcId), ...others.sort((a, b) => a - b)].map((slot) => SLOT_LETTERS[slot]).join('');
}

export function unpackSlots(packed: string, idIn: (slot: number) => string | undefined): Lineup {
  const playerIds = packed.split('').map((letter) => idIn(SLOT_LETTERS.indexOf(letter)));
  const [captainId, vcId] = playerIds;
  if (!captainId || !vcId || !playerIds.every((id) => id !== undefined))
    throw new Error('A stored team names a player who is not in its match');
  return { playerIds, captainId, vcId };
}

export const packLineup = (lineup: Lineup, squad: Squad): string => packSlots(lineup, (id) => playerOf(id, squad).slot);

export const unpackLineup = (packed: string, squad: Squad): Lineup =>
  unpackSlots(packed, (slot) => squad.bySlot.get(slot)?.id);
