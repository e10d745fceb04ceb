import { ACCOUNT_DELETED } from '@elevenfold/core/api/error';
import { createClient } from '../api/client';
import type { Platform } from '../platform/platform';
import type { Base } from './base';
import { createClock } from './clock';
import { createDisk } from './disk';
import { createFixtureStore, type FixtureStore } from './fixtureStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createStatusStore } from './statusStore';

export interface Stores extends Base {
  fixtures: FixtureStore;
  sessions: SessionStore;
}

/** Reads from the device what the first screen needs, and nothing from the network. */
export async function openStores(
  platform: Pick<Platform, 'apiUrl' | 'storage' | 'vault' | 'now' | 'newId'>,
): Promise<Stores> {
  const status = createStatusStore();
  const disk = createDisk(platform.storage);
  const api = createClient({
    baseURL: platform.apiUrl,
    getToken: () => sessions.state.getState().session?.token ?? null,
    onSessionEnded: (code) => void sessions.end(code === ACCOUNT_DELETED ? 'deleted' : 'expired'),
    onReach: (reached) => status.setState({ offline: !reached }),
  });
  const base: Base = { api, disk, status, clock: await createClock(platform.now, disk), newId: platform.newId };
  const fixtures = await createFixtureStore(base);
  const sessions: SessionStore = createSessionStore(base, fixtures, platform.vault);
  await sessions.resume();
  return { ...base, fixtures, sessions };
}
