import { afterEach, describe, expect, it, vi } from 'vitest';
import { sampleSquad, sampleStrategy, sampleTeam } from '../../../test/support/samples';
import { ENGINES, checkLineup, lineupKey, rulesOf } from '..';
import { countTeams, generateTeams } from '.';

const squad = sampleSquad({ size: 64 });
const generate = (changes, { seed = 1, existing, ...options } = {}) =>
  generateTeams({ plan: sampleStrategy(squad, changes), squad, seed, existing }, options);

describe.each(ENGINES)('%s', (engine) => {
  it('makes 500 valid, different teams from 64 players, with bands of 0 and 100 held', async () => {
    const selBands = [
      { playerId: 'p9', min: 0, max: 0 },
      { playerId: 'p63', min: 100, max: 100 },
    ];
    const changes = { engine, count: 500, creditMin: 98, selBands };
    const { lineups, notices } = await generate(changes);
    const rules = rulesOf(sampleStrategy(squad, changes));
    expect(lineups.flatMap((lineup) => checkLineup(lineup, squad, rules))).toEqual([]);
    expect(new Set(lineups.map(lineupKey)).size).toBe(500);
    expect(notices).toEqual([]);
  });

  it('repeats a batch from its seed, unless the user already has it', async () => {
    const { lineups } = await generate({ engine });
    expect((await generate({ engine })).lineups).toEqual(lineups);
    const next = await generate({ engine }, { existing: lineups });
    expect(new Set([...lineups, ...next.lineups].map(lineupKey)).size).toBe(40);
  });

  it('says why a batch is short', async () => {
    const oneEleven = { engine, poolIds: sampleTeam().playerIds };
    const { total, lineups, notices } = await generate(oneEleven);
    expect([total, lineups.length, notices]).toEqual([10, 10, ['Only 10 unique teams fit your rules']]);

    const outsider = sampleTeam({ playerIds: [...sampleTeam().playerIds.slice(0, 10), 'p20'] });
    const existing = [...lineups.slice(0, 7), lineups[0], outsider];
    expect((await generate({ ...oneEleven, count: 5 }, { existing })).notices).toEqual([
      'You already have 7 of the 10 teams that fit, so this batch has 3',
    ]);
    expect(await generate({ ...oneEleven, count: 5 }, { existing: lineups })).toEqual({
      total: 10,
      lineups: [],
      notices: ['You already have every team that fits your rules'],
    });
  });

  it('gives no teams and the reason when the plan is invalid or none fit', async () => {
    const none = (notice) => ({ total: 0, lineups: [], notices: [notice] });
    expect(await generate({ engine, captainWeights: [] })).toEqual(none('Choose at least one captain'));
    expect(await generate({ engine, poolIds: sampleTeam().playerIds, creditMin: 99 })).toEqual(
      none('The dearest team from this pool costs 91. Lower your minimum.'),
    );
  });
});

describe('on a slow device', () => {
  const slowDown = () => {
    let now = 0;
    vi.spyOn(performance, 'now').mockImplementation(() => now++);
  };
  afterEach(() => vi.restoreAllMocks());

  it.each(ENGINES)('%s lets other work run, and reports progress that rises to 1', async (engine) => {
    slowDown();
    const fractions = [];
    const otherWork = vi.fn();
    setTimeout(otherWork, 0);
    await generate({ engine, count: 100 }, { onProgress: (fraction) => fractions.push(fraction) });
    expect(otherWork).toHaveBeenCalled();
    expect(new Set(fractions).size).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  it.each([
    ['generating', (options) => generate({}, options)],
    ['counting', (options) => countTeams(sampleStrategy(squad), squad, options)],
  ])('%s stops at the next slice for a signal that has only `aborted`', async (_, run) => {
    slowDown();
    const signal = { aborted: false };
    const onProgress = vi.fn(() => (signal.aborted = true));
    await expect(run({ signal, onProgress })).rejects.toMatchObject({ name: 'AbortError' });
    await expect(run({ signal, onProgress })).rejects.toMatchObject({ name: 'AbortError' });
    expect(onProgress).toHaveBeenCalledOnce();
  });
});
