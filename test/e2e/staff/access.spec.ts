import { sessions } from '@elevenfold/server/auth/tables';
import { newAddress } from '../../support/apiClient';
import { HOUR } from '../../support/testServer';
import { button, completeMatch, confirm, enterCode, link, pointsOf, signInAsEditor } from './steps';
import { expect, expectFinished, published, sampleMatch, test } from './support';

test('someone who is no editor is told so, and can sign out', async ({ page, backend }) => {
  await page.goto(`${backend.url}/admin`);
  await button(page, 'Send code').click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await expectFinished(page, 'sign-in');
  await enterCode(page, backend, newAddress());
  await expect(page.getByRole('heading', { name: 'This account is not an editor' })).toBeVisible();
  await expectFinished(page, 'not-editor');
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('E-mail address')).toBeEmpty();
});

test('a page that did not load says so, and loads on a second try', async ({ page, backend }) => {
  await page.route('**/staff/matches?*', (route) => route.abort(), { times: 1 });
  await signInAsEditor(page, backend);
  await expect(page.getByRole('alert')).toContainText('The server did not answer');
  await expectFinished(page, 'failed');
  await button(page, 'Try again').click();
  await expect(link(page, /^Upcoming \d/)).toBeVisible();
});

test('typed points outlast a failed save, a reload and an expired session', async ({ page, context, backend }) => {
  const { match, players } = await sampleMatch(backend, { startsIn: -HOUR, match: { xiAnnounced: true } });
  const email = await signInAsEditor(page, backend, match);
  for (const { name, slot } of players.slice(0, 22)) await pointsOf(page, name).fill(`${slot}`);

  await context.setOffline(true);
  await confirm(page, 'Complete match');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expectFinished(page, 'failed-save');
  await context.setOffline(false);
  await page.reload();
  await expect(pointsOf(page, 'Player 21')).toHaveValue('21');

  await backend.context.db.update(sessions).set({ expiresAt: new Date(0) });
  await confirm(page, 'Complete match');
  await expect(page.getByText('Your session ended')).toBeVisible();
  await enterCode(page, backend, email);
  await completeMatch(page, {});
  await expect.poll(async () => (await published(backend, match.id)).players[21].points).toBe(21);
});
