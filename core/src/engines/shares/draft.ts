import type { Entry, EntrySet } from '../space/entry';
import { addSeats, zerosBySeat, type BySeat } from '../space/seats';
import type { Crowd } from './crowd';

/** A batch in the making, with its running counts. */
export class Draft {
  readonly entries: Entry[] = [];
  readonly held: BySeat;

  constructor(
    players: number,
    readonly taken: EntrySet,
    readonly crowd: Crowd,
  ) {
    this.held = zerosBySeat(players);
  }

  admits(entry: Entry): boolean {
    return !this.taken.has(entry) && this.crowd.admits(entry.members);
  }

  put(position: number, entry: Entry): void {
    this.entries[position] = entry;
    this.taken.add(entry);
    this.crowd.toggle(position, entry.members);
    addSeats(this.held, entry, 1);
  }

  /** Takes a team out of the counts, until it or a better one is put back. */
  lift(position: number): Entry {
    const entry = this.entries[position]!;
    this.taken.delete(entry);
    this.crowd.toggle(position, entry.members);
    addSeats(this.held, entry, -1);
    return entry;
  }

  trim(size: number): void {
    for (let position = size; position < this.entries.length; position++) this.lift(position);
    this.entries.length = size;
  }
}
