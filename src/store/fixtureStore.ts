import { indexSquad, isLocked, matchSchema, type Match, type Player, type Squad } from '@elevenfold/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { fetchFixtures, fetchSquad } from '../services/fixtureService';
import type { Base } from './base';
import { coalesce } from './coalesce';
import { KEYS } from './disk';
import { squadRowSchema, toSquadRow } from './squadRow';

/** How many of the next fixtures have their squads fetched ahead, for use offline. */
const SQUADS_AHEAD = 16;

const rowSchema = z.object({
  matches: z.record(z.string(), matchSchema),
  listedAt: z.number().nullable(),
  /** The squads on the device: which revision each is, and when the server last confirmed it. */
  cached: z.record(z.string(), z.object({ revision: z.int().nullable(), checkedAt: z.number() })),
});

type FixtureState = z.infer<typeof rowSchema> & { squads: Record<string, Squad<Match>> };

const byId = (matches: readonly Match[]) => Object.fromEntries(matches.map((match) => [match.id, match]));

export async function createFixtureStore({ api, disk, clock }: Base) {
  const stored = await disk.read(KEYS.fixtures, rowSchema);
  const state = createStore<FixtureState>(() => ({ matches: {}, listedAt: null, cached: {}, ...stored, squads: {} }));
  const save = coalesce(async () => {
    const { squads, ...row } = state.getState();
    await disk.write(KEYS.fixtures, row);
  });
  state.subscribe(() => void save());

  const confirm = (matchId: string, revision: number | null) =>
    state.setState(({ cached }) => ({ cached: { ...cached, [matchId]: { revision, checkedAt: clock.now() } } }));

  /** Takes in a squad as the server has just sent it. */
  async function keep(
    { match, players }: { match: Match; players: Player[] },
    revision: number | null = null,
  ): Promise<void> {
    const matchId = match.id;
    const squad = indexSquad(match, players);
    const held = state.getState().squads[matchId];
    // An unchanged squad keeps its identity, so that nothing which hangs on it is worked out again.
    if (!held || JSON.stringify(toSquadRow(held)) !== JSON.stringify(toSquadRow(squad)))
      state.setState(({ squads, matches }) => ({
        squads: { ...squads, [matchId]: squad },
        matches: { ...matches, [matchId]: match },
      }));
    confirm(matchId, (await disk.write(KEYS.squad(matchId), toSquadRow(squad))) ? revision : null);
  }

  const reload = async (matchId: string, revision?: number) => keep(await fetchSquad(api, matchId), revision);

  return {
    state,
    keep,
    reload,

    /** Fetches the fixtures, and then each squad in use or soon needed that has changed. */
    refresh: coalesce(async () => {
      const listed = await fetchFixtures(api);
      state.setState(({ matches }) => ({ matches: { ...matches, ...byId(listed) }, listedAt: clock.now() }));
      const { cached, squads } = state.getState();
      const ahead = listed.filter((match) => !isLocked(match, clock.now())).slice(0, SQUADS_AHEAD);
      const wanted = listed.filter((match) => ahead.includes(match) || squads[match.id]);
      await Promise.all(
        wanted.map(async ({ id, revision }) =>
          cached[id]?.revision === revision ? confirm(id, revision) : reload(id, revision),
        ),
      );
    }),

    /** Shows the device's copy of a squad at once, and fetches the latest. Rejects only when it ends with neither. */
    async open(matchId: string): Promise<void> {
      if (state.getState().squads[matchId]) return;
      const squad = await disk.read(KEYS.squad(matchId), squadRowSchema);
      if (!squad) return reload(matchId);
      state.setState(({ squads }) => ({ squads: { [matchId]: squad, ...squads } }));
      reload(matchId).catch(() => {});
    },

    /** Adds fixtures that the list no longer has, such as those of last season's teams. */
    remember: (older: readonly Match[]) =>
      state.setState(({ matches }) => ({ matches: { ...matches, ...byId(older) } })),

    /** Removes from the device the squads of locked matches that nothing needs. */
    async prune(isNeeded: (matchId: string) => boolean): Promise<void> {
      for (const match of Object.values(state.getState().matches)) {
        const { [match.id]: entry, ...cached } = state.getState().cached;
        if (!entry || !isLocked(match, clock.now()) || isNeeded(match.id)) continue;
        state.setState({ cached });
        await disk.remove(KEYS.squad(match.id));
      }
    },
  };
}

export type FixtureStore = Awaited<ReturnType<typeof createFixtureStore>>;
