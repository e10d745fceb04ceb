import { lineupKey } from '@elevenfold/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { someLineups } from '../../dev/league/fixtures';
import { newAddress } from '../../test/support/apiClient';
import { startDevice } from '../../test/support/device';
import { HOUR, startTestServer } from '../../test/support/testServer';

let server, matchId, lineups;
beforeAll(async () => {
  server = await startTestServer();
  const squad = await server.addMatch();
  matchId = squad.match.id;
  lineups = await someLineups(squad, 100, 1);
});
afterAll(() => server.stop());

const step = fc.record({
  on: fc.nat(2),
  act: fc.constantFrom(
    'add',
    'edit',
    'edit',
    'delete',
    'export',
    'restart',
    'sync',
    'sync',
    'loseReply',
    'editWhileSyncing',
  ),
  which: fc.nat(99),
});

// A device puts right any error over two seconds. Smaller ones stay, and are tried too.
const skew = fc.oneof(fc.integer({ min: -1500, max: 0 }), fc.constantFrom(-48 * HOUR, -60_000, 60_000, 48 * HOUR));

const stateOf = (team) => (team.deleted ? 'deleted' : lineupKey(team));
const latestOf = (versions) =>
  versions.filter(({ at }) => versions.every((other) => other.at <= at)).map(({ state }) => state);

test('three devices converge, and nothing saved is lost except to a later edit', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(skew, skew, skew),
      fc.array(step, { minLength: 30, maxLength: 60 }),
      async (skews, steps) => {
        const email = newAddress();
        const links = skews.map(() => 'up');
        const devices = [];
        for (const [index, each] of skews.entries()) {
          const unless = (state) => (passing) => (links[index] === state ? Promise.reject(new Error(state)) : passing);
          const onLaunch = ({ api }) => {
            api.interceptors.request.use(unless('down'));
            api.interceptors.response.use(unless('deaf'));
          };
          devices.push(await startDevice(server, email, { skew: each, onLaunch }));
          await devices[index].open(matchId);
        }

        const saved = new Map();
        const note = (device, { id }) => {
          const { record } = device.workspace.library.bookOf(matchId).entries.get(`team/${id}`).change;
          const { edits, marks } = saved.get(id) ?? saved.set(id, { edits: [], marks: [] }).get(id);
          edits.push({ at: record.updatedAt, state: stateOf(record) });
          if (record.exportMark) marks.push({ at: record.exportMark.at, state: lineupKey(record.exportMark.lineup) });
        };

        for (const { on, act, which } of steps) {
          links.fill('down');
          const device = devices[on];
          const actions = await device.open(matchId);
          const teams = device.teams(matchId);
          const team = teams[which % teams.length];
          links[on] = { sync: 'up', editWhileSyncing: 'up', loseReply: 'deaf' }[act] ?? 'down';
          const syncing = links[on] === 'down' ? null : device.sync();
          await new Promise(setImmediate);

          if (act === 'add') await device.generate(matchId, 2, which);
          if (team && act.startsWith('edit')) actions.revise([{ team, lineup: lineups[which], relaxed: [] }]);
          if (team && act === 'delete') actions.remove([team]);
          if (team && act === 'export') actions.markExported([team], true);
          for (const each of [...teams, ...device.teams(matchId)]) note(device, each);
          await syncing;
          await device.workspace.library.flush();
          if (act === 'restart') await device.restart();
        }

        links.fill('up');
        for (const device of [...devices, ...devices]) {
          await device.open(matchId);
          expect(await device.sync()).toBeNull();
        }
        const [first, ...others] = devices.map((device) =>
          device.teams(matchId).map((team) => ({
            ...team,
            playerIds: lineupKey(team),
            exportMark: team.exportMark && lineupKey(team.exportMark.lineup),
          })),
        );
        for (const device of devices) device.stop();

        expect(others).toEqual([first, first]);
        expect(new Set(first.map(({ label }) => label)).size).toBe(first.length);
        for (const [id, { edits, marks }] of saved) {
          const team = first.find((each) => each.id === id);
          expect(latestOf(edits)).toContain(team?.playerIds ?? 'deleted');
          if (team && marks.length > 0) expect(latestOf(marks)).toContain(team.exportMark);
        }
      },
    ),
    { numRuns: 20, endOnFailure: true },
  );
});
