import fc from 'fast-check';
import { expect, test } from 'vitest';
import { backSide, battingPitch, bowlingPitch, differentialPicks, topBySelection, withCarryOver } from '.';
import { defaultPlan } from '..';
import { sampleSquad, sampleStrategy } from '../../../test/support/samples';
import { countTeams } from '../engines';

// Announced XIs are often lopsided: three batters between them, or eight all-rounders.
const squads = fc
  .tuple(
    fc.boolean(),
    fc.array(fc.constantFrom('WK', 'BAT', 'AR', 'BOWL'), { minLength: 11, maxLength: 11 }),
    fc.nat(21),
  )
  .map(([xiAnnounced, extra, turn]) => {
    const roles = [...'WK WK BAT BAT BAT AR AR BOWL BOWL BOWL BOWL'.split(' '), ...extra];
    return sampleSquad({
      match: { xiAnnounced },
      player: (slot) => ({ credits: 8, ...(slot < 22 && { role: roles[(slot + turn) % 22] }) }),
    });
  });

test('every built-in start can be generated as it is', async () => {
  await fc.assert(
    fc.asyncProperty(squads, async (squad) => {
      for (const plan of [battingPitch(squad), bowlingPitch(squad), backSide(squad, 'South'), differentialPicks(squad)])
        expect((await countTeams(plan, squad)).advice).toBeNull();
    }),
    { numRuns: 60 },
  );
});

test('the top 16 can fill every role', () => {
  const squad = sampleSquad({ player: (slot) => (slot < 2 ? { selectionPct: 9 - slot } : {}) });
  expect(topBySelection(squad, 16)).toHaveLength(16);
  expect(topBySelection(squad, 16)).toContain('p0');
});

test('a preset carries no player to another match', () => {
  const squad = sampleSquad();
  const plan = withCarryOver(
    defaultPlan(squad),
    sampleStrategy(squad, { fixedIds: ['elsewhere'], creditMin: 90, count: 7 }),
    squad,
  );
  expect(plan).toMatchObject({ fixedIds: [], creditMin: 90, count: 7 });
  expect(plan.captainWeights).toHaveLength(3);
});
