import { checkLineup, lineupKey, playersOf } from '@elevenfold/core';
import { announceXI, updateFixture } from '@elevenfold/server/desk/index';
import { teamSheets } from '../../dev/league/fixtures';
import { expect, test } from './fixtures';
import {
  button,
  card,
  choose,
  count,
  favourites,
  generate,
  holding,
  nameLeaders,
  see,
  signIn,
  startWithTeams,
  step,
  storedTeams,
  tap,
  text,
  tick,
  visit,
} from './steps';

const isOut = (squad) => (team) => playersOf(team, squad).some((player) => !player.inXI);

async function swap(page, out, heir) {
  await page.getByTestId(`fielder-${out.id}`).click();
  await tap(page.getByRole('dialog'), new RegExp(heir.name));
}

test('a swap over the credit limit shows the amount and disables Save @check-06', async ({ page, backend }) => {
  const { squad } = await startWithTeams(page, backend);
  const [team] = (await storedTeams(page, backend)).sort((a, b) => b.credits - a.credits);
  const byPrice = squad.players.toSorted((a, b) => a.credits - b.credits);
  const cheap = byPrice.find(({ id }) => team.playerIds.includes(id));
  const dear = byPrice.findLast(({ id }) => !team.playerIds.includes(id));
  const over = team.credits - cheap.credits + dear.credits - 100;
  expect(over).toBeGreaterThan(0);

  await visit(page, squad, `/teams/${team.id}`);
  await swap(page, cheap, dear);
  await see(page, new RegExp(`${over} credits? over the limit of 100`));
  await see(page, `${100 + over} of 100`);
  await expect(button(page, 'Save')).toBeDisabled();

  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
  expect(await storedTeams(page, backend)).toContainEqual(team);
});

test('an edit is saved, and one that repeats another team is named and refused', async ({ page, backend }) => {
  const squad = await backend.addMatch({ dear: false });
  const eleven = Object.entries({ WK: 2, BAT: 3, AR: 2, BOWL: 4 }).flatMap(([role, how]) =>
    favourites(squad)
      .filter((player) => player.role === role)
      .slice(0, how),
  );
  await signIn(page, backend);
  await visit(page, squad, '/strategy');
  await tap(page, 'Clear');
  await tick(page, eleven);
  await nameLeaders(page, eleven.slice(0, 2), eleven.slice(0, 2));
  await generate(page, 2);

  await card(page, 1).getByRole('button').click();
  await tap(page.getByTestId('pitch'), /Vice-captain/);
  await tap(page, 'Make captain');
  await see(page, 'Same as team 2');
  await expect(button(page, 'Save')).toBeDisabled();

  await page.getByTestId(`fielder-${eleven[5].id}`).click();
  await tap(page, 'Make captain');
  await tap(page, 'Save');
  await expect(card(page, 1)).toContainText(eleven[5].name);
  expect((await storedTeams(page, backend))[0]).toMatchObject({
    label: '1',
    captainId: eleven[5].id,
    source: 'edited',
  });
});

test('teams with a benched player are flagged, and auto-replace makes them valid @check-07', async ({
  page,
  backend,
}) => {
  const started = await startWithTeams(page, backend, 30);
  await expect(text(page, 'Not playing')).toHaveCount(0);
  await tap(page, 'Export 30');
  await tap(page, 'Copy');
  await expect(count(page, 'Exported')).toHaveText('30');
  const before = await storedTeams(page, backend);

  const squad = await backend.moveOn(started.squad, 'announce');
  const flagged = before.filter(isOut(squad)).length;
  await visit(page, squad, '/teams?status=flagged');
  await see(page, `${flagged} teams need repair`);
  await see(page, /^Not playing: /);

  await tap(page, 'Auto-replace');
  await tap(page, `Apply to ${flagged} teams`);
  await tap(page, 'Undo');
  expect((await storedTeams(page, backend)).map(lineupKey)).toEqual(before.map(lineupKey));
  await tap(page, `Apply to ${flagged} teams`);
  await see(page, /.+ out, .+ in:\steams \d+, \d+/);

  const after = await storedTeams(page, backend);
  expect(after.filter(isOut(squad))).toEqual([]);
  expect(after.flatMap((team) => checkLineup(team, squad))).toEqual([]);
  expect(new Set(after.map(lineupKey)).size).toBe(30);

  await test.step('the export after a repair holds the repaired teams', async () => {
    await visit(page, squad, '/teams');
    await see(page, `${flagged} teams have changed since export`);
    await tap(page, 'See what changed');
    await tap(page, `Export ${flagged}`);
    await tap(page, 'Copy');
    await see(page, 'All up to date');
    const copied = await page.evaluate(() => navigator.clipboard.readText());
    expect(copied.split('\n\n')).toHaveLength(flagged);
    for (const { name } of squad.players.filter((player) => !player.inXI)) expect(copied).not.toContain(name);
  });
});

test('a dropped fixed player is replaced only once the user relaxes that rule', async ({ page, backend }) => {
  const early = await backend.addMatch();
  const dropped = favourites(early).filter((player) => player.realTeam === early.match.teamA)[5];
  await signIn(page, backend);
  await visit(page, early, '/strategy');
  await step(page, 2);
  await tick(page, [dropped]);
  await nameLeaders(page, [dropped, favourites(early)[0]]);
  await generate(page, 10);

  await visit(page, await backend.moveOn(early, 'announce'), '/repair');
  await see(page, `${dropped.name} is fixed in every team`);
  await tap(page, 'Relax my fixed players');
  await tap(page, 'Apply to 10 teams');
  await see(page, `New captain: ${favourites(early)[0].name}, was ${dropped.name}`);
  await tap(page, 'Export 10 teams');
  await see(page, 'Team 1:');
  await expect(text(page, dropped.name)).toHaveCount(0);
  const teams = await storedTeams(page, backend);
  expect(holding(teams, dropped)).toEqual([]);
  expect(teams[0].relaxed).toEqual(['fixed']);
});

test('a list that a repair emptied or shortened is up to date on the way back', async ({ page, backend }) => {
  const started = await startWithTeams(page, backend);
  const [star] = favourites(started.squad).slice(2);
  await visit(page, started.squad, `/teams?withPlayerId=${star.id}`);
  await tap(page, 'More actions');
  await tap(page, 'Bring a player to a share');
  await page.getByRole('textbox', { name: 'Bring him to (%)' }).fill('7');
  await tap(page, /^Apply to/);
  await tap(page, 'Back');
  await expect(count(page, 'Teams')).toHaveText('1');

  await visit(page, await backend.moveOn(started.squad, 'announce'), '/teams?status=flagged');
  await tap(page, 'Auto-replace');
  await tap(page, /^Apply to/);
  await tap(page, 'Back');
  await see(page, 'No team needs repair');
});

test('a substitute whom the user keeps is still kept on the next visit', async ({ page, backend }) => {
  const { squad } = await startWithTeams(page, backend);
  const before = await storedTeams(page, backend);
  const { xiIds } = teamSheets(squad);
  const kept = favourites(squad).find(({ id }) => !xiIds.includes(id));
  await announceXI({ ...backend.context, editorId: null }, squad.match.id, { xiIds, substituteIds: [kept.id] });
  const keep = page.getByRole('switch', { name: `Keep ${kept.name}` });

  await visit(page, squad, '/repair');
  await keep.click();
  await tap(page, /^Apply to/);
  expect(holding(await storedTeams(page, backend), kept)).toHaveLength(holding(before, kept).length);
  await page.reload();
  await expect(keep).toBeChecked();
  await see(page, 'Nothing to repair');
});

test('three selected teams reach the share sheet as three blocks @check-08', async ({ page, backend }) => {
  await startWithTeams(page, backend, 5);
  for (const label of [1, 2, 3]) await page.getByRole('checkbox', { name: `Select team ${label}` }).click();
  await tap(page, 'Export 3');
  await see(page, 'Export only shares text');

  const sheet = page.getByRole('dialog', { name: 'Share sheet' });
  await choose(page, 'CSV');
  await tap(page, 'Share');
  await expect(sheet).toContainText('.csv');
  await tap(sheet, 'Dismiss');
  expect((await storedTeams(page, backend)).filter((team) => team.exported)).toEqual([]);

  await choose(page, 'Text');
  await tap(page, 'Share');
  const blocks = (await sheet.locator('pre').textContent()).split('\n\n');
  expect(blocks.map((block) => [block.split(':')[0], block.split('\n').length])).toEqual([
    ['Team 1', 13],
    ['Team 2', 13],
    ['Team 3', 13],
  ]);
  await tap(sheet, 'Send');
  await expect(count(page, 'Exported')).toHaveText('3');
  await expect(card(page, 2)).toContainText('Exported');

  await tap(page, 'More actions');
  await tap(page, 'Mark as not exported');
  await expect(count(page, 'Exported')).toHaveText('0');
});

test('the lock takes hold on an open screen with no connection, and export still works', async ({
  page,
  context,
  backend,
}) => {
  const { squad } = await startWithTeams(page, backend, 5);
  await updateFixture({ ...backend.context, editorId: null }, squad.match.id, {
    startsAt: new Date(Date.now() + 30 * 60_000).toISOString(),
  });
  await page.clock.install();
  await visit(page, squad, '/teams');
  await see(page, /Locks in 29m/);
  await context.setOffline(true);
  await page.clock.fastForward('10:00');
  await see(page, /Squads last updated (9|10) minutes ago/);

  await card(page, 1).getByRole('button').click();
  await expect(button(page, 'Save')).toBeVisible();
  await page.clock.fastForward('21:00');
  await see(page, 'This match is locked');
  await expect(button(page, 'Save')).toHaveCount(0);

  await tap(page, 'Back');
  await tap(page, 'Export 5');
  await tap(page, 'Copy');
  await expect(count(page, 'Exported')).toHaveText('5');
});

test('a draft from before the announcement makes teams from the XI alone', async ({ page, backend }) => {
  const squad = await backend.moveOn((await startWithTeams(page, backend, 1)).squad, 'announce');
  await visit(page, squad);
  await see(page, 'XI announced');
  await tap(page, 'New strategy');
  await generate(page, 30);
  expect((await storedTeams(page, backend)).slice(1).filter(isOut(squad))).toEqual([]);
});
