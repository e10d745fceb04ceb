import { createPurchaseCheckers } from '@elevenfold/server/prime/checkers';
import { recheckJob } from '@elevenfold/server/prime/jobs';
import { HOUR, startTestServer } from '../support/testServer';
import { startAppStore } from './appStore';
import { startPlay } from './play';

export const DAY = 24 * HOUR;

/** The test server, with its real checkers pointed at loopback stores. */
export async function startServerWithStores() {
  const stores = { apple: await startAppStore(), google: await startPlay() };
  const env = { ...stores.apple.env, ...stores.google.env };
  const server = await startTestServer({ purchaseCheckers: await createPurchaseCheckers(env) });
  const after = (ms) => new Date(server.context.now().getTime() + ms);
  const usual = { app: 'app.elevenfold', product: 'app.elevenfold.prime', test: false, state: 'active' };
  return {
    ...server,
    stores,
    env,
    after,
    sell: (store, terms = {}) => stores[store].sell({ ...usual, until: after(30 * DAY), ...terms }),
    async recheckAfter(ms) {
      server.skip(ms);
      await recheckJob.enqueue(server.db, {});
      await server.runJobs();
    },
    stop: () => Promise.all([server.stop(), stores.apple.stop(), stores.google.stop()]),
  };
}
