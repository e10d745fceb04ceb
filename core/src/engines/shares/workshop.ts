import type { Job } from '../picking';
import type { Random } from '../random';
import type { Numbering } from '../space/counting';
import { createClimber, type Climb } from './climber';
import { Crowd } from './crowd';
import { Draft } from './draft';
import { createPricer, type Pricer, type Taste } from './prices';

/** A draft, with the tools that work on it. */
export interface Workshop {
  draft: Draft;
  numbering: Numbering;
  price: Pricer;
  climb: Climb;
  random: Random;
}

export function openWorkshop(
  { plan, space: { roster }, taken, random }: Job,
  numbering: Numbering,
  taste: Taste,
): Workshop {
  const players = roster.entrants.length;
  const draft = new Draft(players, taken, new Crowd(players, plan.minDifference, taste.overlapPenalty));
  return {
    draft,
    numbering,
    price: createPricer(taste, draft.held, random),
    climb: createClimber(roster, draft),
    random,
  };
}
