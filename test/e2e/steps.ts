import { expect } from '@playwright/test';
import { apiClient, newAddress } from '../support/apiClient';

/** What a user does in the app. Screens lower in the stack stay in the page, so only what is visible counts. */

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

export const see = (scope, words) => expect(text(scope, words).first()).toBeVisible();

export const tap = (scope, name) => button(scope, name).click();

export const choose = (scope, name) => scope.getByRole('radio', { name, exact: typeof name === 'string' }).click();

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export const cards = (page) => page.getByTestId('team-card').filter({ visible: true });

export const card = (page, label) => cards(page).filter({ has: page.getByText(`Team ${label}`, { exact: true }) });

export const count = (page, name) =>
  page.getByTestId(`count-${name}`).filter({ visible: true }).locator('> :first-child');

export const pickPlayer = (page, label, player) =>
  page.getByRole('combobox', { name: label, exact: true }).selectOption(player.id);

/** The squad as the app lists it: most selected first. */
export const favourites = (squad) => squad.players.toSorted((a, b) => b.selectionPct - a.selectionPct);

export async function enterCode(page, backend, email) {
  await page.getByLabel('E-mail address').fill(email);
  await tap(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(backend.codeFor(email));
  await tap(page, 'Sign in');
  await page.getByRole('tab', { name: 'Account' }).waitFor();
}

export async function signIn(page, backend, email = newAddress()) {
  await page.goto('/');
  await enterCode(page, backend, email);
  return email;
}

export const visit = (page, { match }, path = '') => page.goto(`/match/${match.id}${path}`);

export async function step(page, number) {
  const tab = page.getByRole('tab', { name: `Step ${number}` });
  await tab.click();
  await page
    .getByRole('heading', { name: (await tab.getAttribute('aria-label')).split(': ')[1], exact: true })
    .waitFor();
}

export async function nameLeaders(page, captains, viceCaptains = []) {
  await step(page, 3);
  for (const [title, players] of Object.entries({ Captain: captains, 'Vice-captain': viceCaptains }))
    for (const { name } of players) {
      await page.getByLabel('Search players').filter({ visible: true }).fill(name);
      await page.getByRole('checkbox', { name: `${title}: ${name}`, exact: true }).click();
    }
}

/** Ticks or unticks players on the open step. */
export async function tick(page, players) {
  for (const { name } of players) {
    await page.getByLabel('Search players').filter({ visible: true }).fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
}

export async function generate(page, teams, engine = 'Balanced') {
  await step(page, 7);
  await page.getByRole('textbox', { name: 'Number of teams' }).fill(`${teams}`);
  await choose(page, new RegExp(`^${engine}`));
  await tap(page, `Generate ${teams}`);
  await page.getByRole('heading', { name: 'Generated teams' }).waitFor();
}

/** Signs in and makes a batch from the top 16, led by the two favourites. */
export async function startWithTeams(page, backend, teams = 20) {
  const squad = await backend.addMatch();
  const email = await signIn(page, backend);
  await visit(page, squad);
  await tap(page, 'New strategy');
  await tap(page, 'Top 16 by selection');
  await nameLeaders(page, favourites(squad).slice(0, 2));
  await generate(page, teams);
  await synced(page);
  return { squad, email };
}

export const synced = (page) => expect(page.getByRole('img', { name: /not synced yet/ })).toHaveCount(0);

/** The API as the user who is signed in on the page. */
export const apiOf = async (page, backend) =>
  apiClient(backend.url, await page.evaluate(() => localStorage.getItem('dev.token')));

/** The user's teams as the server holds them, once everything has synced. */
export async function storedTeams(page, backend) {
  await synced(page);
  const { body } = await (await apiOf(page, backend)).get('/sync');
  return body.changes
    .filter(({ kind, record }) => kind === 'team' && !record.deleted)
    .map(({ record }) => record)
    .sort((a, b) => a.label.localeCompare(b.label, 'en', { numeric: true }));
}

export const holding = (teams, player) => teams.filter((team) => team.playerIds.includes(player.id));
