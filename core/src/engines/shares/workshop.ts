import type { Job } from '../picking';
import type { Random } from '../random';
import type { Numbering } from '../space/counting';
import { createClimber, type Climb } from './climber';
import { Crowd } from './crowd';
import { Draft } from './draft';
import { createPricer, type Pricer, type Taste } from './prices';
import { createScout, type Scout } from './scout';

/** A draft, with the tools that work on it. */
export interface Workshop {
  draft: Draft;
  numbering: Numbering;
  price: Pricer;
  climb: Climb;
  scout: Scout;
  random: Random;
}

export function openWorkshop({ plan, space, taken, random }: Job, numbering: Numbering, taste: Taste): Workshop {
  const { roster } = space;
  const players = roster.entrants.length;
  const draft = new Draft(players, taken, new Crowd(players, plan.minDifference, taste.overlapPenalty));
  return {
    draft,
    numbering,
    price: createPricer(taste, draft.held, random),
    climb: createClimber(roster, draft),
    scout: createScout(space, draft),
    random,
  };
}
