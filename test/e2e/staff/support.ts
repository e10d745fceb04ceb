import { loadSquad } from '@elevenfold/server/matches/squads';
import { addMatch } from '../../support/testServer';
import { test as base, expect, seriousAxeFindings } from '../fixtures';

export { expect };

/** The smallest phone that the site is made for. Any breach of the server's security policy fails the test. */
export const test = base.extend({
  viewport: { width: 360, height: 740 },
  page: async ({ page, thrown }, use) => {
    page.on('console', (message) => /Content Security Policy/.test(message.text()) && thrown.push(message.text()));
    await use(page);
  },
});

/** North v South, with Player 0 to Player 29. */
export const sampleMatch = (backend, options = {}) => addMatch(backend.context, options);

/** The match as users get it. */
export const published = (backend, id) => loadSquad(backend.context.db, id, new Date());

/** The page fits the screen and passes axe, light and dark. SCREENSHOTS names a folder for pictures of it. */
export async function expectFinished(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/staff/${name}.${colorScheme}.png` });
    expect(await seriousAxeFindings(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), name).toBeLessThanOrEqual(0);
}
