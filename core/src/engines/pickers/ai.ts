import { VC_MULTIPLIER, playerProjection } from '../../rules/scoring';
import { sum } from '../numbers';
import { planBatch } from '../shares/planBatch';
import { byNumber } from '../picking';

/** What a team would lose by sharing nine players with every other team, in standard deviations of a player. */
const OVERLAP_PENALTY = 90;
/** In a smaller batch, one overlap would outweigh any difference between players. */
const MIN_TEAMS_SHARING_PENALTY = 30;

/** Seeks projection, less a penalty for sharing more than eight players with other teams, within bands and weights. */
export const ai = byNumber((job, numbering) => {
  const projections = job.space.roster.entrants.map(({ player }) => playerProjection(player));
  const mean = sum(projections, Number) / projections.length;
  // Measuring in deviations lets one penalty suit a pool of near equals and a pool of stars and reserves.
  const deviation = Math.sqrt(sum(projections, (value) => (value - mean) ** 2) / projections.length) || 1;
  const appeals = projections.map((value) => (value - mean) / deviation);
  return planBatch(job, numbering, {
    appeal: (place) => appeals[place]!,
    viceAppeals: appeals.map((appeal) => appeal * (VC_MULTIPLIER - 1)),
    whim: 0.3,
    overlapPenalty: OVERLAP_PENALTY / Math.max(job.plan.count, MIN_TEAMS_SHARING_PENALTY),
  });
});
