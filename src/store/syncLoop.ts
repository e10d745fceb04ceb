import { createStore } from 'zustand/vanilla';
import type { Base } from './base';
import { coalesce } from './coalesce';
import type { FixtureStore } from './fixtureStore';
import type { Library } from './library';
import { createSyncRound } from './syncRound';

const SETTLE_MS = 400;
const FIRST_RETRY_MS = 1000;
// The lock may be a minute away, so the wait between tries stays short.
const LONGEST_RETRY_MS = 15_000;

/** Decides when to sync: soon after an edit, when asked, and again with back-off after a failure. */
export function createSyncLoop(base: Base, fixtures: FixtureStore, library: Library) {
  const state = createStore<{ error: unknown; everSynced: boolean }>(() => ({
    error: null,
    everSynced: library.state.getState().since > 0,
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;
  const round = createSyncRound(base, fixtures, library, () => stopped);

  function runIn(ms: number): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void run(), ms);
  }

  const run = coalesce(async () => {
    clearTimeout(timer);
    try {
      await round();
      failures = 0;
      state.setState({ error: null, everSynced: true });
    } catch (error) {
      state.setState({ error });
      runIn(Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++) * (0.5 + Math.random() / 2));
    }
  });

  return {
    state,
    /** Never rejects: a failure shows in `state`, and is tried again. */
    run,
    soon: () => runIn(SETTLE_MS),
    stop(): void {
      stopped = true;
      clearTimeout(timer);
    },
  };
}

export type SyncLoop = ReturnType<typeof createSyncLoop>;
