import { clamp } from '../numbers';
import { planBatch } from '../shares/planBatch';
import { targetShares } from '../shares/targets';
import { byNumber } from '../picking';

/** The pull toward a target stops growing at this many teams, so that bands and weights can always outbid it. */
const MAX_PULL = 4;

/** Holds bands and captaincy weights, and otherwise picks each player about as often as the public does. */
export const balanced = byNumber((job, numbering) => {
  const targets = targetShares(job.plan, job.space.roster);
  return planBatch(job, numbering, {
    appeal: (place, held, teams) => clamp(targets[place]! * teams - held, -MAX_PULL, MAX_PULL),
    // Without this much chance, players with equal targets fall into step and always appear together.
    whim: 2.5,
    overlapPenalty: 0,
  });
});
