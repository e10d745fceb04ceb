import { expect, test } from './fixtures';
import {
  button,
  card,
  count,
  enterCode,
  favourites,
  generate,
  nameLeaders,
  openTab,
  see,
  signIn,
  storedTeams,
  synced,
  tap,
  text,
  visit,
} from './steps';

test('a new user finds My Matches empty, with a way to Matches @check-01', async ({ page, backend }) => {
  await backend.addMatch();
  await signIn(page, backend);
  await openTab(page, 'My Matches');
  await see(page, 'No matches yet');
  await tap(page, 'Go to Matches');
  await expect(page.getByRole('heading', { name: 'Next match' })).toBeVisible();
});

test('teams made offline sync after reconnecting, and show on a second device @check-09', async ({
  page,
  context,
  otherPage,
  backend,
}) => {
  const squad = await backend.addMatch({ teamA: 'Delta Tigers', startsInHours: 0.3 });
  // The match is never opened while online: its squad comes along with the fixtures.
  const squadFetched = page.waitForResponse((response) => response.url().includes(`${squad.match.id}/players`));
  const email = await signIn(page, backend);
  await (await squadFetched).finished();
  await signIn(otherPage, backend, email);

  await context.setOffline(true);
  await tap(page, 'Refresh');
  await see(page, /^Offline$/);
  await tap(page, /Delta Tigers/);
  await tap(page, 'New strategy');
  await nameLeaders(page, favourites(squad).slice(0, 2));
  await generate(page, 40);
  await expect(count(page, 'Teams')).toHaveText('40');
  await see(page, 'must sync before the lock to be ranked');
  expect(await storedTeams(otherPage, backend)).toEqual([]);

  await context.setOffline(false);
  await synced(page);
  await expect(text(page, /^Offline$/)).toHaveCount(0);

  await openTab(otherPage, 'My Matches');
  await tap(otherPage, /Delta Tigers.*40 teams/);
  await tap(otherPage, 'My teams (40)');
  await expect(card(otherPage, 1)).toHaveText(await card(page, 1).textContent());

  await tap(otherPage, 'Add teams');
  await nameLeaders(otherPage, favourites(squad).slice(0, 1));
  await generate(otherPage, 2);
  await expect(card(otherPage, 'B1')).toBeVisible();
});

test('unsynced work survives a restart and a sign-out, and is marked if it arrives after the lock', async ({
  page,
  context,
  backend,
}) => {
  const squad = await backend.addMatch();
  const email = await signIn(page, backend);
  await visit(page, squad, '/strategy');
  await nameLeaders(page, favourites(squad).slice(0, 1));
  await context.route(`${backend.url}/**`, (route) => route.abort());
  await generate(page, 5);

  await page.reload();
  await expect(count(page, 'Teams')).toHaveText('5');
  await page.goto('/leaderboard');
  await see(page, 'The leaderboard needs a connection');
  await expect(button(page, 'Try again')).toBeVisible();
  await openTab(page, 'Account');
  await tap(page, 'Sign out');
  await see(page, /changes have not synced/);
  await tap(page, 'Sign out anyway');

  await backend.moveOn(squad, 'start');
  await context.unrouteAll();
  await page.goto('/');
  await enterCode(page, backend, email);
  expect(await storedTeams(page, backend)).toHaveLength(5);
  await visit(page, squad, '/teams');
  await expect(card(page, 1)).toContainText('Synced after lock, not ranked');
});
