import { defaultPlan, sortByLabel } from '@elevenfold/core';
import { generateTeams } from '@elevenfold/core/engines';
import { liveRecords } from '../../src/store/book';
import { openStores } from '../../src/store/stores';

/** AsyncStorage in memory. It is full once it holds `room` letters. */
export function memoryStorage(rows = new Map()) {
  const used = () => [...rows].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  const storage = {
    rows,
    used,
    room: Infinity,
    getItem: async (key) => rows.get(key) ?? null,
    getAllKeys: async () => [...rows.keys()],
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    async setItem(key, value) {
      const growth = value.length - (rows.get(key)?.length ?? -key.length);
      if (growth > 0 && used() + growth > storage.room) throw new Error('The disk is full');
      rows.set(key, value);
    },
  };
  return storage;
}

export const platformOn = (storage, apiUrl, skew = 0) => ({
  apiUrl,
  storage,
  vault: {
    read: () => storage.getItem('token'),
    write: (token) => storage.setItem('token', token),
    clear: () => storage.multiRemove(['token']),
  },
  now: () => Date.now() + skew,
  newId: () => crypto.randomUUID().slice(-20),
});

/** The app's own stores and sync, with no screens, signed in to a server. */
export async function startDevice({ url, codeFor }, email, { skew = 0, onLaunch = (_stores) => {} } = {}) {
  const device = {
    storage: memoryStorage(),
    stores: undefined,
    get workspace() {
      return device.stores.sessions.state.getState().session?.workspace;
    },
    stop: () => device.stores?.sessions.state.getState().session?.workspace.sync.stop(),

    /** Kills the app, so that nothing more of it reaches storage, and starts it again. */
    async restart() {
      device.stop();
      device.storage = memoryStorage(new Map(device.storage.rows));
      device.stores = await openStores(platformOn(device.storage, url, skew));
      onLaunch(device.stores);
    },
    async signIn(address = email) {
      await device.stores.api.post('/auth/code', { email: address });
      await device.stores.sessions.signIn({ email: address, code: codeFor(address) });
    },
    async open(matchId) {
      await device.stores.fixtures.open(matchId);
      await device.workspace.library.open(matchId);
      return device.workspace.teamsOf(matchId);
    },
    teams: (matchId) => sortByLabel(liveRecords(device.workspace.library.bookOf(matchId), 'team')),

    async generate(matchId, count, seed = 1) {
      const actions = await device.open(matchId);
      const squad = device.stores.fixtures.state.getState().squads[matchId];
      const plan = {
        ...defaultPlan(squad),
        captainWeights: [{ playerId: squad.players[0].id, weight: 1 }],
        engine: 'classic',
        count,
      };
      actions.addBatch(plan, (await generateTeams({ plan, squad, seed, existing: device.teams(matchId) })).lineups);
      await device.workspace.library.flush();
    },
    /** Resolves to the round's error, or null. */
    async sync() {
      const { sync, library } = device.workspace;
      await sync.run();
      await library.flush();
      return sync.state.getState().error;
    },
  };
  await device.restart();
  await device.signIn();
  return device;
}
