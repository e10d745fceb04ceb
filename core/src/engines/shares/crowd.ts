import { TEAM_SIZE } from '../../rules/limits';

/** Thirty bits stay a small integer in every JavaScript engine. */
const TEAMS_PER_WORD = 30;
const EVERY_TEAM = 2 ** TEAMS_PER_WORD - 1;

function countBits(word: number): number {
  let count = 0;
  for (let bits = word; bits !== 0; bits &= bits - 1) count++;
  return count;
}

/** Measures how near an eleven is to the teams of a batch. It keeps a bit a team for each player, to try 30 at once. */
export class Crowd {
  private readonly blocks: number[][] = [];

  constructor(
    private readonly players: number,
    private readonly minDifference: number,
    private readonly overlapPenalty: number,
  ) {}

  /** Puts an eleven into a free position of the batch, or takes it out again. */
  toggle(position: number, members: readonly number[]): void {
    const block = (this.blocks[Math.floor(position / TEAMS_PER_WORD)] ??= new Array<number>(this.players).fill(0));
    const bit = 1 << (position % TEAMS_PER_WORD);
    for (let seat = 0; seat < TEAM_SIZE; seat++) block[members[seat]!]! ^= bit;
  }

  admits(members: readonly number[]): boolean {
    return this.minDifference === 0 || this.penalty(members) < Infinity;
  }

  /**
   * The penalty for each player above eight shared with each team. It is Infinity under the minimum difference, and as
   * soon as it passes `most`.
   */
  penalty(members: readonly number[], most = Infinity): number {
    const { blocks, minDifference, overlapPenalty } = this;
    if (minDifference === 0 && overlapPenalty === 0) return 0;
    let overlap = 0;
    for (let index = 0; index < blocks.length; index++) {
      const block = blocks[index]!;
      // The teams that lack none of the members so far, at most one, at most two and at most three.
      let same = EVERY_TEAM;
      let oneOff = same;
      let twoOff = same;
      let threeOff = same;
      for (let seat = TEAM_SIZE - 1; seat >= 0 && threeOff !== 0; seat--) {
        const holders = block[members[seat]!]!;
        threeOff = (threeOff & holders) | twoOff;
        twoOff = (twoOff & holders) | oneOff;
        oneOff = (oneOff & holders) | same;
        same &= holders;
      }
      if (threeOff === 0) continue;
      if (minDifference > 0 && [same, oneOff, twoOff, threeOff][minDifference - 1] !== 0) return Infinity;
      if (twoOff === 0) continue;
      overlap += countBits(twoOff) + (oneOff && countBits(oneOff) + countBits(same));
      if (overlap * overlapPenalty > most) return Infinity;
    }
    return overlap * overlapPenalty;
  }
}
