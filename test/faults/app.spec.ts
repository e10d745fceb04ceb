import { expect, test } from '../e2e/fixtures';
import { button, count, enterCode, generate, see, startWithTeams, storedTeams, synced, tap, text } from '../e2e/steps';
import { newAddress } from '../support/apiClient';

for (const mode of ['fails', 'stalls'])
  test(`when the mail server ${mode}, sign-in says so and works once it is back`, async ({ page, backend }) => {
    const email = newAddress();
    backend.mail.mode.value = mode;
    await page.goto('/');
    await page.getByLabel('E-mail address').fill(email);
    await tap(page, 'Send code');
    await see(page, 'Sign-in unavailable, try again');
    backend.mail.mode.value = 'works';
    await enterCode(page, backend, email);
    await expect(text(page, 'Sign-in unavailable')).toHaveCount(0, { timeout: 1000 });
  });

test('a full device says what is at risk, syncs anyway, and saves once there is room', async ({
  page,
  context,
  backend,
}) => {
  await startWithTeams(page, backend, 5);
  await context.setOffline(true);
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2)
      try {
        localStorage.setItem(`filler${size}`, 'x'.repeat(size));
      } catch {
        continue;
      }
  });
  await tap(page, 'Add teams');
  await generate(page, 300);
  await see(page, /Not saved on this phone.*Keep the app open/);

  await context.setOffline(false);
  await see(page, 'Your changes are safe on our server');
  expect(await storedTeams(page, backend)).toHaveLength(305);
  await page.evaluate(() => localStorage.removeItem(`filler${2 ** 22}`));
  await expect(text(page, 'Not saved on this phone')).toHaveCount(0);

  await context.route(`${backend.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(count(page, 'Teams')).toHaveText('300');
});

for (const row of ['/book', '/shelf', '/squad/', '/fixtures', '/draft'])
  test(`a corrupt ${row} row is mended unaided`, async ({ page, backend }) => {
    await startWithTeams(page, backend, 20);
    await page.addInitScript((part) => {
      for (const key of Object.keys(localStorage))
        if (key.includes(part)) localStorage.setItem(key, localStorage.getItem(key).slice(0, -30));
    }, row);
    await page.reload();
    if (row === '/book') await see(page, 'Some saved data was damaged');
    await expect(count(page, 'Teams')).toHaveText('20');
    await tap(page, 'Add teams');
    await expect(button(page, 'Generate 20')).toBeVisible();
  });

test('a failing server is not passed off as being offline', async ({ page, backend }) => {
  await startWithTeams(page, backend, 5);
  await page.route('**/sync', (route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );
  await tap(page, 'Export 5');
  await tap(page, 'Copy');
  await see(page, /Not synced yet.*We keep trying/);
  await page.unrouteAll();
  await synced(page);
  await expect(text(page, 'Not synced yet')).toHaveCount(0);
});
