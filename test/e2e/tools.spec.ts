import { checkLineup, lineupKey, playersOf } from '@elevenfold/core';
import { expect, test } from './fixtures';
import {
  button,
  choose,
  count,
  favourites,
  generate,
  holding,
  nameLeaders,
  pickPlayer,
  see,
  signIn,
  startWithTeams,
  step,
  storedTeams,
  synced,
  tap,
  visit,
} from './steps';

test('the report shows each share against its band, and a bar opens its teams @coverage', async ({ page, backend }) => {
  const squad = await backend.addMatch();
  const [captain, , , banded] = favourites(squad);
  await signIn(page, backend);
  await visit(page, squad, '/strategy');
  await nameLeaders(page, [captain]);
  await step(page, 6);
  await tap(page, new RegExp(banded.name));
  await tap(page, '10–30%');
  await tap(page, 'Done');
  await generate(page, 5);
  const held = holding(await storedTeams(page, backend), banded).length;

  await tap(page, 'Coverage');
  for (const title of ['In your pool, but in no team', 'Role shapes', 'Side splits', 'Credits'])
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await choose(page, 'Captain');
  await expect(button(page, `${captain.name} 100%`)).toBeVisible();
  await choose(page, 'Picked');
  await tap(page, new RegExp(`^${banded.name} ${held * 20}%.*within your 10–30%`));
  await expect(count(page, 'Teams')).toHaveText(`${held}`);
  await tap(page, `With ${banded.name}`);
  await expect(count(page, 'Teams')).toHaveText('5');
});

test('a player is brought to a share, then swapped out, with the fewest changes @coverage', async ({
  page,
  backend,
}) => {
  const { squad } = await startWithTeams(page, backend);
  const before = await storedTeams(page, backend);
  const player = favourites(squad)[6];
  const outsider = favourites(squad).findLast(
    ({ role, realTeam }) => role === player.role && realTeam === player.realTeam,
  );

  await tap(page, 'Coverage');
  await tap(page, `Change the share of ${player.name}`);
  await page.getByRole('textbox', { name: 'Bring him to (%)' }).fill('20');
  await tap(page, `Apply to ${holding(before, player).length - 4} teams`);
  expect(holding(await storedTeams(page, backend), player)).toHaveLength(4);

  await visit(page, squad, '/teams');
  await tap(page, 'Filter');
  await pickPlayer(page, 'With player', player);
  await tap(page, 'Show 4 teams');
  await tap(page, 'More actions');
  await tap(page, 'Swap one player for another');
  await pickPlayer(page, 'Put in', outsider);
  await see(page, `${outsider.name} is not in your pool`);
  await tap(page, 'Relax my pool');
  await tap(page, 'Apply to 4 teams');
  await see(page, `${player.name} out, ${outsider.name} in: teams`);

  const after = await storedTeams(page, backend);
  expect([holding(after, player).length, holding(after, outsider).length]).toEqual([0, 4]);
  expect(new Set(after.map(lineupKey)).size).toBe(20);
  expect(after.flatMap((team) => checkLineup(team, squad))).toEqual([]);
  await tap(page, 'Undo');
  expect(holding(await storedTeams(page, backend), player)).toHaveLength(4);
});

test('three taps lead from a match to teams, and presets carry to another match and device @coverage', async ({
  page,
  otherPage,
  backend,
}) => {
  const [first, second] = [await backend.addMatch(), await backend.addMatch({ teamB: 'Thar Scorpions' })];
  const email = await signIn(page, backend);
  await visit(page, first);
  await tap(page, 'Quick start');
  await tap(page, /^Bowling pitch/);
  await tap(page, 'Generate 20');
  await expect(count(page, 'Teams')).toHaveText('20');

  await tap(page, 'Add teams');
  await choose(page, '11');
  await choose(page, /^Precision/);
  await tap(page, 'Save as a preset');
  await page.getByLabel('Name', { exact: true }).fill('Green top');
  await tap(page, 'Save');
  await see(page, 'is now under Quick start');
  await synced(page);

  await signIn(otherPage, backend, email);
  await visit(otherPage, second);
  await tap(otherPage, 'Quick start');
  await expect(button(otherPage, /^Start from my last strategy 20 teams, Balanced/)).toBeVisible();
  await tap(otherPage, /^Green top 11 teams, Precision/);
  await tap(otherPage, 'Generate 11');
  await expect(count(otherPage, 'Teams')).toHaveText('11');
  const teams = (await storedTeams(otherPage, backend)).filter((team) => team.matchId === second.match.id);
  expect(
    teams.filter((team) => playersOf(team, second).filter(({ role }) => role === 'BOWL').length >= 4),
  ).toHaveLength(11);
});

test('group rules hold in the batch and in the editor @coverage', async ({ page, backend }) => {
  const squad = await backend.addMatch();
  const [captain, rival] = favourites(squad);
  await signIn(page, backend);
  await visit(page, squad, '/strategy');
  await nameLeaders(page, [captain]);
  await step(page, 7);
  await tap(page, 'More rules');
  await tap(page, 'Add a group rule');
  await tap(page, 'Players under 20% selected');
  await tap(page, 'How many of these: more');
  await tap(page, 'Save rule');
  await tap(page, 'Add a group rule');
  await choose(page, 'If captain');
  await pickPlayer(page, 'When the captain is', captain);
  await choose(page, 'Leave out');
  await pickPlayer(page, 'This player', rival);
  await tap(page, 'Save rule');
  await generate(page, 50, 'Precision');

  const teams = await storedTeams(page, backend);
  expect(holding(teams, rival)).toEqual([]);
  expect(
    teams.filter((team) => playersOf(team, squad).filter((player) => player.selectionPct < 20).length >= 2),
  ).toHaveLength(50);
  await visit(page, squad, `/teams/${teams[0].id}`);
  await page.getByTestId('pitch').getByRole('button').last().click();
  await see(page, `If ${captain.name} is captain, leave out ${rival.name}`);
});

test('AI holds bands and weights while teams differ by three players @coverage', async ({ page, backend }) => {
  const squad = await backend.addMatch();
  const [first, second, capped] = favourites(squad);
  await signIn(page, backend);
  await visit(page, squad, '/strategy');
  await nameLeaders(page, [first, second]);
  await step(page, 6);
  await tap(page, new RegExp(capped.name));
  await page.getByRole('textbox', { name: 'At most (%)' }).fill('25');
  await tap(page, 'Done');
  await step(page, 7);
  await tap(page, 'More rules');
  await choose(page, '3');
  await generate(page, 40, 'AI');

  const teams = await storedTeams(page, backend);
  expect(teams.filter((team) => team.captainId === first.id)).toHaveLength(20);
  expect(holding(teams, capped).length).toBeLessThanOrEqual(10);
  const overlaps = teams.flatMap((team, index) =>
    teams.slice(0, index).map((other) => team.playerIds.filter((id) => other.playerIds.includes(id)).length),
  );
  expect(Math.max(...overlaps)).toBeLessThanOrEqual(8);
});

test('entry mode highlights what differs, and keeps its place when the app is killed @coverage', async ({
  page,
  backend,
}) => {
  const { squad } = await startWithTeams(page, backend, 10);
  const [first, second] = await storedTeams(page, backend);
  await tap(page, 'Entry mode');
  await tap(page, 'Entered, next');
  await expect(page.getByRole('heading', { name: 'Team 2' })).toBeVisible();
  const differing = playersOf(second, squad).filter(
    ({ id }) =>
      !first.playerIds.includes(id) || ['captainId', 'vcId'].some((seat) => second[seat] === id && first[seat] !== id),
  );
  await expect(page.getByTestId('differs')).toHaveCount(differing.length);
  for (const { name } of differing) await expect(page.getByTestId('differs').filter({ hasText: name })).toBeVisible();

  await page.getByRole('switch', { name: 'Order by fewest changes' }).click();
  for (let entered = 0; entered < 3; entered++) await tap(page, 'Entered, next');
  await see(page, '4 of 10');
  const heading = await page.getByRole('heading', { name: /^Team/ }).textContent();

  await visit(page, squad, '/teams');
  await tap(page, 'Entry mode');
  await expect(page.getByRole('heading', { name: /^Team/ })).toHaveText(heading);
  await see(page, '4 of 10');
  await see(page, '3 entered');
});

test('the review says how close the best team came, and what kept the dream team out @coverage', async ({
  page,
  backend,
}) => {
  const { squad } = await startWithTeams(page, backend);
  await backend.moveOn(squad, 'complete');
  await expect.poll(async () => (await storedTeams(page, backend))[0].finalScore).not.toBeNull();
  const scores = (await storedTeams(page, backend)).map((team) => team.finalScore);

  await visit(page, squad, '/results');
  await tap(page, 'Review');
  await see(page, new RegExp(`Team \\d+: ${Math.max(...scores)} of [\\d.]+`));
  await see(page, / is not in your pool$/);
  await expect(count(page, 'Lowest')).toHaveText(`${Math.min(...scores)}`);
  await expect(page.getByRole('heading', { name: 'Spread of scores' })).toBeVisible();
});
