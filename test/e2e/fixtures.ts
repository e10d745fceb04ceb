import { editors } from '@elevenfold/server/account/tables';
import { loadSquad } from '@elevenfold/server/matches/squads';
import serveFiles from '@fastify/static';
import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import Fastify from 'fastify';
import { fileURLToPath } from 'node:url';
import { startBackend } from '../../dev/backend';
import { createCodeBox } from '../../dev/codeBox';
import { createScratchDatabase } from '../../dev/database';
import { OPENER } from '../../dev/league/fixtures';
import { addFixture, moveOn } from '../../dev/league/matchDay';
import { freePort } from '../../dev/ports';
import { newAddress } from '../support/apiClient';

export { expect };

const HOST = '127.0.0.1';

/** Points a browser context at the API, and collects what its pages throw. */
async function prepare(context, apiUrl, thrown = []) {
  await context.addInitScript((url) => void (globalThis.ELEVENFOLD_API_URL = url), apiUrl);
  context.on('weberror', (failure) => thrown.push(failure.error().stack));
  // What the app's error boundary catches only reaches the console.
  context.on('console', (message) => /^\w*Error: /.test(message.text()) && thrown.push(message.text()));
}

export const test = base.extend({
  appUrl: [
    async ({}, use) => {
      const site = Fastify({ forceCloseConnections: true });
      await site.register(serveFiles, { root: fileURLToPath(new URL('../../dev/dist/web', import.meta.url)) });
      site.setNotFoundHandler((_, reply) => reply.code(200).sendFile('index.html'));
      await use(await site.listen({ host: HOST, port: 0 }));
      await site.close();
    },
    { scope: 'worker' },
  ],

  /** The real server, its jobs and an SMTP catcher, on a scratch database that a worker's tests share. */
  backend: [
    async ({ appUrl }, use) => {
      const database = await createScratchDatabase();
      const box = createCodeBox();
      const addresses = { host: HOST, apiPort: await freePort(), appPort: Number(new URL(appUrl).port) };
      const backend = await startBackend(database.url, addresses, box);
      const { context } = backend;
      await use({
        ...backend,
        codeFor: box.codeFor,
        async addEditor(email = newAddress()) {
          await context.db.insert(editors).values({ email });
          return email;
        },
        /** A new copy of the dev league's first fixture, with any changes. */
        addMatch: (changes = {}) => addFixture(context, { ...OPENER, ...changes }, 1),
        async moveOn({ match }, step) {
          await moveOn(context, match.id, step);
          return loadSquad(context.db, match.id, new Date());
        },
      });
      await backend.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, use) => use(appUrl),

  thrown: async ({}, use) => {
    const thrown = [];
    await use(thrown);
    expect(thrown).toEqual([]);
  },

  context: async ({ context, backend, thrown }, use) => {
    await prepare(context, backend.url, thrown);
    await use(context);
  },

  /** A page on another device: it shares no storage and no connection with `page`. */
  otherPage: async ({ browser, backend, thrown }, use) => {
    const context = await browser.newContext();
    await prepare(context, backend.url, thrown);
    await use(await context.newPage());
    await context.close();
  },
});

/** What axe rates serious or critical on the page as it stands. */
export async function seriousAxeFindings(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.slice(0, 3).map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}
