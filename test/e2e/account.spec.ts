import { users } from '@elevenfold/server/account/tables';
import { tickets } from '@elevenfold/server/support/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from './fixtures';
import {
  button,
  card,
  choose,
  count,
  enterCode,
  openTab,
  see,
  signIn,
  startWithTeams,
  storedTeams,
  synced,
  tap,
  text,
  visit,
} from './steps';

const setStandIn = (page, key, value) => page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);

const userKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => /\/(user|identity|account)/.test(key)));

test('Prime teams are locked until a purchase, and copies outlast the membership @check-10', async ({
  page,
  backend,
}) => {
  const squad = await backend.addMatch();
  const email = await signIn(page, backend);
  await visit(page, squad);
  await tap(page, 'Prime teams');
  await see(page, 'Prime teams are locked');
  await see(page, 'This match has 3 ready-made teams');

  await tap(page, /^Get Prime for/);
  await expect(page.getByTestId('prime-team')).toHaveCount(3);
  await see(page, 'The safe one');
  await button(page, 'Copy to my teams').first().click();
  await tap(page, 'Copy all 2');
  await expect(button(page, 'In my teams')).toHaveCount(3);
  await synced(page);

  await backend.context.db
    .update(users)
    .set({ primeExpiresAt: new Date(Date.now() - 60_000) })
    .where(eq(users.email, email));
  await visit(page, squad, '/prime');
  await see(page, 'Prime teams are locked');
  await visit(page, squad, '/teams');
  await expect(count(page, 'Teams')).toHaveText('3');
  await expect(card(page, 1)).toContainText('Prime');
});

test('a purchase that is cancelled, pending or interrupted unlocks nothing, and says why', async ({
  page,
  backend,
}) => {
  await signIn(page, backend);
  await visit(page, await backend.addMatch({ featured: false }), '/prime');
  await see(page, 'This match has no Prime teams so far');
  await setStandIn(page, 'dev.billing', 'cancelled');
  await tap(page, /^Get Prime for/);
  await tap(page, 'Restore purchase');
  await see(page, 'no active Prime purchase');
  for (const outcome of ['interrupted', 'pending']) {
    await setStandIn(page, 'dev.billing', outcome);
    await tap(page, /^Get Prime for/);
    await see(page, outcome);
  }
  await see(page, 'Prime teams are locked');
});

test('deleting the account signs out every device, and signing in again starts empty @check-12', async ({
  page,
  otherPage,
  backend,
}) => {
  const { squad, email } = await startWithTeams(page, backend, 5);
  await signIn(otherPage, backend, email);
  await visit(otherPage, squad, '/teams');
  await expect(count(otherPage, 'Teams')).toHaveText('5');
  await otherPage.context().setOffline(true);
  await tap(otherPage, 'Export 5');
  await tap(otherPage, 'Copy');

  await page.goto('/account');
  await tap(page, 'Delete account');
  await tap(page, 'Delete my account');
  await expect(page.getByRole('dialog')).toContainText('must be cancelled in the store');
  await tap(page, 'Delete for good');
  await see(page, 'Your account was deleted');
  await expect.poll(() => userKeys(page)).toEqual([]);

  await enterCode(page, backend, email);
  await openTab(page, 'My Matches');
  await see(page, 'No matches yet');

  await otherPage.context().setOffline(false);
  await see(otherPage, 'Your account was deleted');
  await expect.poll(() => userKeys(otherPage)).toEqual([]);
  expect(await storedTeams(page, backend)).toEqual([]);
});

test('appearance works offline, holds from the first paint and follows the account', async ({
  page,
  context,
  otherPage,
  backend,
}) => {
  const email = await signIn(page, backend);
  await openTab(page, 'Account');
  await tap(page, 'Theme and font');
  await context.setOffline(true);
  for (const choice of ['Light', 'mint', 'Serif']) await choose(page, choice);
  for (let more = 0; more < 3; more++) await tap(page, 'Text size (%): more');
  await expect(text(page, /^Preview$/)).toHaveCSS('font-size', '20.8px');
  await context.setOffline(false);
  await synced(page);

  await page.addInitScript(() => {
    globalThis.fontsSeen = new Set();
    const note = () =>
      document
        .querySelectorAll('[role=heading]')
        .forEach((heading) => globalThis.fontsSeen.add(heading.style.fontFamily));
    new MutationObserver(note).observe(document, { childList: true, subtree: true });
  });
  await page.goto('/account');
  await see(page, 'Account & Settings');
  expect(await page.evaluate(() => [...globalThis.fontsSeen])).toEqual(['serif-bold']);

  await signIn(otherPage, backend, email);
  await openTab(otherPage, 'Account');
  await expect(text(otherPage, 'Account & Settings')).toHaveCSS('font-family', 'serif-bold');
  await expect(text(otherPage, 'Privacy policy')).toHaveCSS('color', 'rgb(7, 110, 67)');
});

test('the display name changes, denied alerts point to settings, and the policies open', async ({ page, backend }) => {
  await signIn(page, backend);
  await setStandIn(page, 'dev.push', 'denied');
  await page.goto('/account');
  await see(page, /^Player \d{4}$/);
  await expect(page.getByRole('switch', { name: 'Enable notifications in system settings' })).not.toBeChecked();

  await tap(page, 'Change display name');
  await page.getByLabel('Name', { exact: true }).fill('<b>गुगली</b>');
  await tap(page, 'Save');
  await see(page, '<b>गुगली</b>');

  const opened = page.context().waitForEvent('page');
  await tap(page, 'Privacy policy');
  await expect((await opened).getByRole('heading', { level: 1 })).toHaveText('Elevenfold privacy policy');
});

test('a support message that fails to send is kept, and its reply shows', async ({ page, context, backend }) => {
  const message = 'Team 4 shows the wrong captain after my swap.';
  await signIn(page, backend);
  await page.goto('/account/support');
  await page.getByLabel('How can we help?').fill('Help');
  await tap(page, 'Send');
  await see(page, 'Write at least 10 characters');

  await context.setOffline(true);
  await page.getByLabel('How can we help?').fill(message);
  await tap(page, 'Send');
  await see(page, 'Not sent');
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByLabel('How can we help?')).toHaveValue(message);
  await tap(page, 'Send');
  await see(page, /^Open$/);

  const [ticket] = await backend.context.db
    .update(tickets)
    .set({ status: 'answered', reply: 'Mended now.' })
    .where(eq(tickets.message, message))
    .returning();
  expect(ticket.appVersion).toBe('1.0.0 (web)');
  await page.reload();
  await see(page, 'Mended now.');
});
