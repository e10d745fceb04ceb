import { sampleSquad } from '../../support/samples';
import {
  announceXI,
  button,
  completeMatch,
  confirm,
  confirmation,
  createFixture,
  link,
  moveStart,
  openTab,
  pasteSquad,
  pointsOf,
  signInAsEditor,
  tickOf,
} from './steps';
import { expect, expectFinished, published, sampleMatch, test } from './support';

test('an editor runs a match from its fixture to corrected points', async ({ page, backend }) => {
  const { players } = sampleSquad({ match: { teamA: 'Harbour', teamB: 'Uplands' } });
  const xi = players.slice(0, 22).map(({ name }) => name);
  const email = await signInAsEditor(page, backend);
  const id = await createFixture(page, { teamA: 'Harbour', teamB: 'Uplands' });
  await expectFinished(page, 'squad-empty');
  await pasteSquad(page, players);

  await announceXI(page, xi, ['Player 22']);
  await tickOf(page, 'Player 0').uncheck();
  await expect(page.getByText('Needs 11 a side: Harbour has 10')).toBeVisible();
  await expect(button(page, 'Correct XI')).toBeDisabled();
  await expectFinished(page, 'xi');
  await confirm(page, 'Discard');

  await moveStart(page, -200);
  await openTab(page, 'Points');
  for (const name of xi.slice(1)) await pointsOf(page, name).fill('10');
  await expect(page.getByText('Still blank: Player 0')).toBeVisible();
  await expect(button(page, 'Complete match')).toBeDisabled();
  await button(page, 'Plus or minus for Player 0').click();
  await page.keyboard.type('2,5');
  await expectFinished(page, 'points');
  await completeMatch(page, { 'Player 22': 99 });
  const somePoints = async () =>
    (await published(backend, id)).players
      .filter(({ slot }) => [0, 1, 22, 23].includes(slot))
      .map(({ points }) => points);
  await expect.poll(somePoints).toEqual([-2.5, 10, 99, null]);

  await completeMatch(page, { 'Player 1': 14 });
  await expect.poll(somePoints).toEqual([-2.5, 14, 99, null]);
  await openTab(page, 'History');
  await expect(page.getByRole('listitem').first()).toContainText(`Corrected points: Player 1 from 10 to 14By ${email}`);
  await expectFinished(page, 'history');
});

test('a start is typed in a named zone, and a fixture is postponed, abandoned and reopened', async ({
  page,
  backend,
}) => {
  await signInAsEditor(page, backend);
  await link(page, 'New fixture').click();
  await page.getByLabel('First side').fill('Coast');
  await page.getByLabel('Second side').fill('coast');
  await button(page, 'Create fixture').click();
  await expect(page.getByText('The two sides need different names')).toBeVisible();
  await expect(page.getByText('Enter a date and a time')).toBeVisible();
  await expectFinished(page, 'fixture-new');

  await page.getByLabel('Second side').fill('Plains');
  await page.getByLabel('ODI').check();
  await page.getByLabel('Start', { exact: true }).fill('2091-04-18T19:30');
  await expect(page.getByText('That is Wed 18 Apr 2091, 14:00 UTC')).toBeVisible();
  await button(page, 'Create fixture').click();
  await expect(page.getByText('Wed 18 Apr 2091, 19:30 UTC+05:30 · ODI')).toBeVisible();
  const stored = async () => (await published(backend, page.url().split('/').at(-2))).match;

  await openTab(page, 'Fixture');
  await button(page, '30 min').click();
  await page.getByLabel('Featured').check();
  await button(page, 'Save fixture').click();
  await confirmation(page, 'Fixture saved');
  await expect(button(page, 'Save fixture')).toBeDisabled();
  expect(await stored()).toMatchObject({ startsAt: '2091-04-18T14:30:00.000Z', featured: true });

  await button(page, 'Abandon match').click();
  await expectFinished(page, 'dialog');
  await button(page, 'Yes, abandon').click();
  await confirmation(page, 'Match abandoned');
  expect((await stored()).status).toBe('abandoned');
  await button(page, '1 day').click();
  await expect(page.getByText('Saving reopens the match')).toBeVisible();
  await expectFinished(page, 'fixture');
  await button(page, 'Save fixture').click();
  await expect.poll(stored).toMatchObject({ startsAt: '2091-04-19T14:30:00.000Z', status: 'upcoming' });

  await backend.addMatch();
  await link(page, 'Back').click();
  await expect(link(page, /Coast v Plains/)).toContainText('No squad');
  await expectFinished(page, 'desk');
});

test('cells are edited in place, and a wrong one is named', async ({ page, backend }) => {
  const { match } = await sampleMatch(backend);
  const cell = (name) => page.getByLabel(name, { exact: true });
  await signInAsEditor(page, backend, match);
  await openTab(page, 'Squad');
  await cell('Credits of Player 0').fill('8.2');
  await cell('Name of Player 2').fill('<b>Rao</b>');
  await cell('Role of Player 2').selectOption('AR');
  await button(page, 'Move Player 2 to South').click();
  await button(page, 'Withdraw Player 22').click();
  await button(page.getByRole('region', { name: 'South' }), 'Add a player').click();
  await page.keyboard.type('Late Call');
  await cell('Credits of new player 1').fill('6');
  await button(page, 'Save 4 players').click();
  await expect(page.getByText('Credits go in steps of 0.5')).toBeInViewport();
  await expectFinished(page, 'squad');

  await cell('Credits of Player 0').fill('8,5');
  await button(page, 'Save 4 players').click();
  await confirmation(page, 'Squad saved');
  const { players } = await published(backend, match.id);
  expect([0, 2, 22, 30].map((slot) => players[slot])).toMatchObject([
    { credits: 8.5 },
    { name: '<b>Rao</b>', role: 'AR', realTeam: 'South' },
    { withdrawn: true },
    { name: 'Late Call', realTeam: 'South', credits: 6, selectionEstimated: true },
  ]);
});

test("a side's last squad is reused", async ({ page, backend }) => {
  await sampleMatch(backend, { match: { teamA: 'Ravines', xiAnnounced: true } });
  await signInAsEditor(page, backend);
  const id = await createFixture(page, { teamA: 'Newcomers', teamB: 'Ravines' });
  await expect(page.getByText('Newcomers has no earlier squad')).toBeVisible();
  await expectFinished(page, 'squad-reuse');
  await button(page, 'Reuse last squad').click();
  await confirmation(page, 'Squad of Ravines added');
  const { players } = await published(backend, id);
  expect(players).toMatchObject(Array(15).fill({ realTeam: 'Ravines', inXI: false, selectionEstimated: true }));
});
