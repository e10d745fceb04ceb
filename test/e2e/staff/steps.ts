import { expect } from '@playwright/test';

/** What an editor does on the staff site. Each step starts on any tab of the match, and ends when the site confirms. */

export const confirmation = (page, text) => expect(page.getByRole('status').getByText(text)).toBeVisible();

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

export const link = (scope, name) => scope.getByRole('link', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => link(page.getByRole('navigation', { name: 'Match' }), name).click();

/** Presses a button that asks first, and says yes. */
export async function confirm(scope, name) {
  await button(scope, name).click();
  await button(scope.getByRole('dialog'), /^Yes/).click();
}

export async function enterCode(page, backend, email) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await backend.codeFor(email));
  await button(page, 'Sign in').click();
  await button(page, 'Sign out').waitFor();
}

/** Signs a new editor in, at the desk of `match` if one is given. Returns the editor's address. */
export async function signInAsEditor(page, backend, match = undefined) {
  const email = await backend.addEditor();
  await page.goto(`${backend.url}/admin/${match ? `#/desk/match/${match.id}` : ''}`);
  await enterCode(page, backend, email);
  return email;
}

async function setStart(page, minutesFromNow) {
  await page.getByLabel('Time zone').selectOption('UTC');
  const start = new Date(Date.now() + minutesFromNow * 60_000);
  await page.getByLabel('Start', { exact: true }).fill(start.toISOString().slice(0, 16));
}

/** Returns the new match's id. */
export async function createFixture(page, { teamA, teamB, minutesFromNow = 180, featured = false }) {
  await link(page, 'Match desk').click();
  await link(page, 'New fixture').click();
  await page.getByLabel('First side').fill(teamA);
  await page.getByLabel('Second side').fill(teamB);
  await page.getByLabel('Featured').setChecked(featured);
  await setStart(page, minutesFromNow);
  await button(page, 'Create fixture').click();
  await page.waitForURL(/\/squad$/);
  return page.url().split('/').at(-2);
}

/** A start in the past locks the match. */
export async function moveStart(page, minutesFromNow) {
  await openTab(page, 'Fixture');
  await setStart(page, minutesFromNow);
  await button(page, 'Save fixture').click();
  await confirmation(page, 'Fixture saved');
}

/** `tab` is Squad or Points. */
export async function paste(page, tab, text) {
  await openTab(page, tab);
  await link(page, 'Upload or paste').click();
  await page.getByLabel('Or paste the rows').fill(text);
}

/** Takes `{ name, realTeam, role, credits, selectionPct }` rows, and pastes them as a spreadsheet copies them. */
export async function pasteSquad(page, players) {
  const rows = players.map(({ name, realTeam, role, credits, selectionPct }) => [
    name,
    realTeam,
    role,
    credits,
    `${selectionPct}%`,
  ]);
  await paste(
    page,
    'Squad',
    [['Player', 'Team', 'Role', 'Credits', 'Sel by'], ...rows].map((row) => row.join('\t')).join('\n'),
  );
  await button(page, `Import ${players.length} players`).click();
  await confirmation(page, 'players imported');
}

export const tickOf = (page, name) =>
  page.locator('label', { has: page.getByText(name, { exact: true }) }).getByRole('checkbox');

export async function announceXI(page, names, substitutes = []) {
  await openTab(page, 'XI');
  for (const name of names) await tickOf(page, name).check();
  for (const name of substitutes) await button(page, `Sub: ${name}`).click();
  await confirm(page, 'Announce XI');
  await confirmation(page, 'XI announced');
}

export const pointsOf = (page, name) => page.getByLabel(`Points of ${name}`, { exact: true });

/** Types points by name, then completes the match, or corrects it if it is completed. */
export async function completeMatch(page, pointsByName) {
  await openTab(page, 'Points');
  for (const [name, points] of Object.entries(pointsByName)) await pointsOf(page, name).fill(String(points));
  await confirm(page, /^(Complete match|Correct points)$/);
  await expect(page.getByText('These points are saved')).toBeVisible();
}
