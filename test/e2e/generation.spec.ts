import { checkLineup, lineupKey } from '@elevenfold/core';
import { expect, test } from './fixtures';
import {
  button,
  card,
  cards,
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
  tap,
  tick,
  visit,
} from './steps';

async function openBuilder(page, backend, fixture = {}) {
  const squad = await backend.addMatch(fixture);
  await signIn(page, backend);
  await visit(page, squad);
  await tap(page, 'New strategy');
  return squad;
}

test('a 16-player pool at 95 to 100 credits gives fifty distinct valid teams @check-02', async ({ page, backend }) => {
  const squad = await openBuilder(page, backend);
  await tap(page, 'Top 16 by selection');
  await see(page, 'picked from 16 players');
  await nameLeaders(page, favourites(squad).slice(0, 1));
  await step(page, 5);
  await page.getByRole('textbox', { name: 'Minimum credits' }).fill('95');
  await see(page, /^[\d,]+ teams fit$/);
  await generate(page, 50, 'Classic');

  await expect(count(page, 'Teams')).toHaveText('50');
  const teams = await storedTeams(page, backend);
  expect(new Set(teams.map(lineupKey)).size).toBe(50);
  expect(new Set(teams.flatMap((team) => team.playerIds)).size).toBeLessThanOrEqual(16);
  for (const team of teams) {
    expect(checkLineup(team, squad)).toEqual([]);
    expect(team.credits).toBeGreaterThanOrEqual(95);
  }
  await expect(card(page, 1)).toContainText(`${teams[0].credits} cr`);
  await tap(page, 'Back');
  await see(page, 'My teams (50)');
});

test('two fixed players are in every team @check-03', async ({ page, backend }) => {
  const squad = await openBuilder(page, backend);
  const fixed = favourites(squad).slice(20, 22);
  await tap(page, 'Next');
  await see(page, 'Players in every team');
  await tick(page, fixed);
  await nameLeaders(page, favourites(squad).slice(0, 2));
  await generate(page, 20);

  const teams = await storedTeams(page, backend);
  for (const player of fixed) expect(holding(teams, player)).toHaveLength(20);
});

test('an eighth fixed player blocks the step @check-04', async ({ page, backend }) => {
  const squad = await openBuilder(page, backend);
  await tap(page, 'Next');
  await see(page, 'Players in every team');
  await tick(page, favourites(squad).slice(4, 12));
  await see(page, /^At most 7 fixed players$/);
  await expect(button(page, 'Next')).toBeDisabled();
  await expect(button(page, 'Generate 20')).toBeDisabled();
  await expect(page.getByRole('tab', { name: 'Step 7' })).toBeDisabled();

  await tick(page, favourites(squad).slice(4, 5));
  await expect(button(page, 'Next')).toBeEnabled();
});

test('a strategy that allows 12 teams makes all 12 and says so @check-05', async ({ page, backend }) => {
  const squad = await openBuilder(page, backend, { dear: false });
  const best = (role, how) =>
    favourites(squad)
      .filter((player) => player.role === role)
      .slice(0, how);
  // One of two keepers, three of four batters with the captain among them, and one of two all-rounders: 2 × 3 × 2.
  await tap(page, 'Clear');
  await tick(page, [...best('WK', 2), ...best('BAT', 4), ...best('AR', 2), ...best('BOWL', 6)]);
  await nameLeaders(page, best('BAT', 1), best('BOWL', 1));
  await step(page, 4);
  for (let more = 0; more < 3; more++) await tap(page, 'Fewest BOWL: more');
  await see(page, /^12 teams fit$/);
  await generate(page, 100, 'Classic');

  await see(page, 'Only 12 unique teams fit your rules');
  expect(await storedTeams(page, backend)).toHaveLength(12);

  await tap(page, 'Add teams');
  await tap(page, 'Generate 100');
  await see(page, 'You already have every team that fits your rules');
});

test('the builder warns, names the rule to loosen, and keeps its draft', async ({ page, backend }) => {
  const squad = await openBuilder(page, backend, { dear: false });
  await page.getByRole('switch', { name: 'Playing XI only' }).click();
  await see(page, 'The XI is not announced yet');
  await tap(page, 'Generate 20');
  await expect(page.getByRole('heading', { name: 'C/VC' })).toBeVisible();
  await nameLeaders(page, favourites(squad).slice(0, 1));
  await step(page, 5);
  await tap(page, '95 to 100');
  await see(page, /The dearest team from this pool costs [\d.]+\. Lower your minimum\./);

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Minimum credits' })).toHaveValue('95');
});

test('every engine makes 500 teams, and a match stops at 2,000 unless some are replaced', async ({ page, backend }) => {
  const squad = await openBuilder(page, backend);
  await nameLeaders(page, favourites(squad).slice(0, 3));
  for (const engine of ['Balanced', 'AI', 'Classic', 'Curated']) {
    await generate(page, 500, engine);
    await expect(count(page, 'Teams')).toHaveText('500');
    await tap(page, 'Add teams');
  }
  await tap(page, 'Generate 500');
  await see(page, 'A match holds at most 2,000 teams');
  await page.getByRole('switch', { name: 'Replace my 2,000 unexported teams' }).click();
  await generate(page, 500, 'Precision');
  await expect(count(page, 'Teams')).toHaveText('500');
  await expect(card(page, 2001)).toBeVisible();
});

test('the list filters and sorts, and a swipe deletes with undo', async ({ page, backend }) => {
  const { squad } = await startWithTeams(page, backend);
  const teams = await storedTeams(page, backend);

  const box = await card(page, 1).boundingBox();
  await page.mouse.move(box.x + 280, box.y + 90);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, box.y + 90, { steps: 12 });
  await page.mouse.up();
  await expect(count(page, 'Teams')).toHaveText('19');
  await expect(card(page, 1)).toHaveCount(0);
  await tap(page, 'Undo');
  await expect(card(page, 1)).toBeVisible();

  const [captain] = favourites(squad);
  await tap(page, 'Filter');
  await pickPlayer(page, 'Captain', captain);
  await tap(page, 'Show 10 teams');
  const led = teams.filter((team) => team.captainId === captain.id);
  const topmost = () =>
    cards(page).evaluateAll(
      (all) => all.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)[0].textContent,
    );
  await tap(page, 'By label');
  await expect.poll(topmost).toContain(`${Math.max(...led.map((team) => team.projected)).toFixed(1)} projected`);
  await tap(page, 'By projection');
  await expect.poll(topmost).toContain(`${Math.max(...led.map((team) => team.credits))} cr`);
});

test('a list outlasts being shortened while its rows are still being measured', async ({ page, backend }) => {
  const squad = await openBuilder(page, backend);
  const tabs = ['WK', 'All', 'AR', 'All', 'WK'].map((name) =>
    page.getByRole('radio', { name, exact: true }).elementHandle(),
  );
  await page.evaluate(
    async (round) => {
      for (const tab of [...round, ...round, ...round]) {
        tab.click();
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      }
    },
    await Promise.all(tabs),
  );
  await expect(page.getByRole('checkbox')).toHaveCount(squad.players.filter(({ role }) => role === 'WK').length);
});
