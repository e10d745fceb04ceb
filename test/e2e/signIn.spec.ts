import { newAddress } from '../support/apiClient';
import { expect, test } from './fixtures';
import { button, openTab, see, tap, text } from './steps';

const UNAVAILABLE = 'Sign-in unavailable, try again';

async function askForCode(page, email = newAddress()) {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await tap(page, 'Send code');
}

async function openProvider(page) {
  const opened = page.waitForEvent('popup');
  await tap(page, 'Continue with Dev ID');
  const popup = await opened;
  await popup.getByLabel('E-mail address').fill(newAddress());
  return popup;
}

test('a mistyped address or code is explained beside its field', async ({ page, backend }) => {
  await askForCode(page, 'nobody');
  await see(page, 'Enter an e-mail address');
  const email = newAddress();
  await askForCode(page, ` ${email.toUpperCase()} `);
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(backend.codeFor(email) === '000000' ? '000001' : '000000');
  await tap(page, 'Sign in');
  await see(page, 'That code is wrong or has expired');
  await see(page, UNAVAILABLE);
});

test('a sign-in that gets no answer gives up with the toast', async ({ page }) => {
  await page.route('**/auth/code', () => {});
  await askForCode(page);
  await see(page, UNAVAILABLE);
  await expect(button(page, 'Send code')).toBeEnabled();
});

test('social sign-in can be cancelled and tried again, and its token works once', async ({ page, request }) => {
  await page.goto('/');
  await tap(await openProvider(page), 'Cancel');
  await expect(button(page, 'Continue with Dev ID')).toBeEnabled();
  await expect(text(page, UNAVAILABLE)).toHaveCount(0);

  const traded = page.waitForRequest('**/auth/signin');
  await tap(await openProvider(page), 'Sign in');
  await openTab(page, 'Account');
  await see(page, 'Social sign-in');
  const trade = await traded;
  expect((await request.post(trade.url(), { data: trade.postDataJSON() })).status()).toBe(401);
});

test('a return with the wrong state signs nobody in', async ({ page }) => {
  await page.route('**/auth/social/start', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { url: (await response.json()).url.replace('state=', 'state=wrong') } });
  });
  await page.goto('/');
  const popup = await openProvider(page);
  const returned = popup.waitForResponse('**/auth/social/callback*');
  await tap(popup, 'Sign in');
  expect((await returned).status()).toBe(400);
  await popup.close();
  await expect(button(page, 'Continue with Dev ID')).toBeEnabled();
});
