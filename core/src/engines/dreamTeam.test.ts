import { expect, it } from 'vitest';
import { sampleSquad } from '../../../test/support/samples';
import { findDreamTeam } from '.';

it('takes a substitute and a withdrawn player who scored', async () => {
  const changes = { 24: { substitute: true, points: 200 }, 28: { withdrawn: true, points: 100 } };
  const squad = sampleSquad({ match: { xiAnnounced: true }, player: (slot) => changes[slot] ?? { points: 10 } });
  const { lineup, score } = await findDreamTeam(squad);
  expect(lineup).toMatchObject({ captainId: 'p24', vcId: 'p28' });
  expect(lineup.playerIds.filter((id) => squad.byId.get(id).inXI)).toHaveLength(9);
  expect(score).toBe(640);
});

it('gives the armbands to those who lost least when everyone is negative', async () => {
  const squad = sampleSquad({ player: (slot) => ({ points: { 5: -1, 14: -2 }[slot] ?? -10 }) });
  expect(await findDreamTeam(squad)).toMatchObject({ lineup: { captainId: 'p5', vcId: 'p14' }, score: -95 });
});

it.each([
  ['no players', { size: 0 }],
  ['no bowlers', { size: 14 }],
  ['prices over the cap', { player: () => ({ credits: 9.5 }) }],
])('finds none in a squad with %s', async (_, options) => {
  expect(await findDreamTeam(sampleSquad(options))).toBeNull();
});
