import { completeMatch } from '@elevenfold/server/desk/index';
import { loadSquad } from '@elevenfold/server/matches/squads';
import { OPENER, scorecard, sheetFor, teamSheets } from '../../dev/league/fixtures';
import { enterTeams } from '../../dev/league/matchDay';
import { newAddress } from '../support/apiClient';
import { expect, test } from './fixtures';
import * as desk from './staff/steps';
import {
  apiOf,
  button,
  card,
  favourites,
  generate,
  holding,
  nameLeaders,
  openTab,
  see,
  signIn,
  step,
  storedTeams,
  synced,
  tap,
  text,
  tick,
  visit,
} from './steps';

async function publishedResults(page, backend, { match }) {
  const api = await apiOf(page, backend);
  await expect.poll(async () => (await api.get(`/matches/${match.id}/results`)).status).toBe(200);
  return (await api.get(`/matches/${match.id}/results`)).body;
}

test('no team beats the dream team, even with a top-scoring substitute and a negative starter @check-11', async ({
  page,
  backend,
}) => {
  const early = await backend.addMatch();
  const substitute = early.byId.get(teamSheets(early).substituteIds[0]);
  for (const seed of [1, 2, 3]) await enterTeams(backend.context, early, newAddress(), seed);
  await signIn(page, backend);
  await visit(page, early, '/strategy');
  await step(page, 2);
  await tick(page, [substitute]);
  await nameLeaders(page, [substitute]);
  await generate(page, 100, 'Classic');
  await synced(page);

  await visit(page, early, '/results');
  await see(page, 'Results appear once the match is completed');
  const squad = await backend.moveOn(early, 'start');
  await completeMatch({ ...backend.context, editorId: null }, squad.match.id, {
    ...scorecard(squad, 5),
    [substitute.id]: 400,
    [favourites(squad)[0].id]: -8,
  });
  await publishedResults(page, backend, squad);
  await tap(page, 'Try again');

  await see(page, 'Rank 1');
  const best = Math.max(...(await storedTeams(page, backend)).map((team) => team.finalScore));
  expect(parseFloat(await page.getByTestId('dream-score').textContent())).toBeGreaterThanOrEqual(best);
  await see(page, `Among 4 players, with a best team of ${best} points`);
  await expect(page.getByTestId('top-team').first()).toContainText(`${best} pts`);
  await expect(page.getByTestId(`fielder-${substitute.id}`)).toContainText('800 pts Substitute');

  await tap(page, 'Leaderboard');
  await see(page, '4 players ranked');
  await expect(text(page, /\(you\)$/)).toHaveCount(2);
});

test('an abandoned match has no results', async ({ page, backend }) => {
  const squad = await backend.moveOn(await backend.addMatch(), 'abandon');
  await signIn(page, backend);
  await visit(page, squad);
  await expect(button(page, 'Results')).toBeDisabled();
  await visit(page, squad, '/results');
  await see(page, 'This match was abandoned, so it has no results');
});

test('a whole match day, from the staff site to a rank in the app', async ({ page, otherPage: staff, backend }) => {
  await desk.signInAsEditor(staff, backend);
  const matchId = await desk.createFixture(staff, { teamA: OPENER.teamA, teamB: OPENER.teamB });
  await desk.pasteSquad(staff, sheetFor(OPENER, 7));
  const squad = await loadSquad(backend.context.db, matchId, new Date());
  const names = (ids) => ids.map((id) => squad.byId.get(id).name);
  const { xiIds, substituteIds } = teamSheets(squad);

  await signIn(page, backend);
  await visit(page, squad);
  await tap(page, 'Quick start');
  await tap(page, /^Batting pitch/);
  await tap(page, 'Generate 20');
  const enrolled = page.waitForResponse((response) => response.url().endsWith('/devices'));
  await page.getByRole('switch', { name: 'Alert me when the XI is out' }).click();
  await Promise.all([enrolled, synced(page)]);
  await page.goto('/');

  await desk.announceXI(staff, names(xiIds), names(substituteIds));
  await tap(page, /^XI announced:/);
  await see(page, 'Needs repair');
  await tap(page, 'Auto-replace');
  await tap(page, /^Apply to/);
  const teams = await storedTeams(page, backend);
  expect(squad.players.filter((player) => !xiIds.includes(player.id) && holding(teams, player).length > 0)).toEqual([]);

  await desk.moveStart(staff, 1);
  await backend.moveOn(squad, 'start');
  await staff.reload();
  await desk.completeMatch(staff, Object.fromEntries(names(xiIds).map((name) => [name, 10])));
  await publishedResults(page, backend, squad);

  await page.goto('/');
  await openTab(page, 'My Matches');
  await tap(page, /Completed/);
  await tap(page, 'Results');
  await see(page, 'Rank 1');
  await expect(page.getByTestId('dream-score')).toHaveText('125 pts');
  await tap(page, 'Back');
  await tap(page, 'My teams (20)');
  await expect(card(page, 1)).toContainText('125 pts');
});
