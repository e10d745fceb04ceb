import writeXlsxFile from 'write-excel-file/node';
import { sampleSquad } from '../../support/samples';
import { HOUR } from '../../support/testServer';
import { button, confirmation, createFixture, link, paste, pointsOf, signInAsEditor } from './steps';
import { expect, expectFinished, published, sampleMatch, test } from './support';

const upload = (page, name, buffer) =>
  page.getByLabel('Choose a file').setInputFiles({ name, mimeType: 'application/octet-stream', buffer });

test('a workbook gives a choice of sheet, a preview and an announced XI', async ({ page, backend }) => {
  const { players } = sampleSquad({ match: { teamA: 'LAG', teamB: 'MES', xiAnnounced: true } });
  const header = ['Credits', 'Player Type', 'Player Name', 'Team', 'IsPlaying'];
  const rows = players.map((one) => [
    one.credits,
    one.role,
    one.name,
    one.realTeam,
    one.inXI ? 'PLAYING' : 'NOT_PLAYING',
  ]);
  // Large and varied enough that an unzipper would hand it to a worker.
  const balls = Array.from({ length: 4000 }, (_, ball) =>
    Array.from({ length: 8 }, (_, at) => Math.sin(ball + at / 9)),
  );
  const workbook = writeXlsxFile([
    { sheet: 'Balls', data: balls },
    { sheet: 'Rained off', data: [header] },
    { sheet: 'Match 2', data: [header, ...rows] },
  ]);
  await signInAsEditor(page, backend);
  const id = await createFixture(page, { teamA: 'Lagoons', teamB: 'mes' });
  await link(page, 'Upload or paste').click();

  await upload(page, 'huge.csv', Buffer.alloc(3 * 1024 * 1024));
  await expect(page.getByRole('alert')).toContainText('A file can be at most 2 MB');
  await upload(page, 'season.xlsx', await workbook.toBuffer());
  await page.getByLabel('Sheet', { exact: true }).selectOption('Rained off');
  await expect(page.getByRole('alert')).toHaveText('The sheet has a header and no players.');
  await page.getByLabel('Sheet', { exact: true }).selectOption({ label: 'Match 2 (LAG v MES, 30 players)' });
  await page.getByLabel('Side "LAG"').selectOption('Lagoons');
  await expect(page.getByText('estimated from credits')).toBeVisible();
  await expectFinished(page, 'import');
  await button(page, 'Import 30 players and announce').click();
  await confirmation(page, '30 players imported');

  const squad = await published(backend, id);
  expect(squad.match.xiAnnounced).toBe(true);
  expect(squad.players.slice(21, 23)).toMatchObject([
    { realTeam: 'mes', inXI: true },
    { realTeam: 'Lagoons', inXI: false },
  ]);
});

test('the columns and roles of a sheet without a header are mapped', async ({ page, backend }) => {
  const text = (credits) => `Dunes,A Rao,W,297,10\nFjords,B Sen,B,164,${credits}\nDunes,C Pal,O,10,8`;
  await signInAsEditor(page, backend);
  const id = await createFixture(page, { teamA: 'Dunes', teamB: 'Fjords' });
  await paste(page, 'Squad', text('nine'));
  await expect(page.getByText('Found no header row')).toBeVisible();
  await expectFinished(page, 'import-columns');
  for (const [field, column] of Object.entries({ Team: '0', Name: '1', Role: '2', Credits: '4' }))
    await page.getByLabel(`${field} column`).selectOption(column);
  await page.getByLabel('Role "B"').selectOption('BAT');
  await page.getByLabel('Role "O"').selectOption('BOWL');
  await expect(page.getByRole('alert')).toHaveText('Row 2: The credits "nine" are not a number.');

  await page.getByLabel('Or paste the rows').fill(text(9));
  await button(page, 'Import 3 players').click();
  await confirmation(page, '3 players imported');
  expect((await published(backend, id)).players.map(({ role, credits }) => `${role} ${credits}`)).toEqual([
    'WK 10',
    'BAT 9',
    'BOWL 8',
  ]);
});

test('points for an unknown name or a namesake are asked about', async ({ page, backend }) => {
  const names = { 0: 'Ira Khan', 1: 'Ira Khan', 2: 'Glenn Marwell' };
  const player = (slot) => (names[slot] ? { name: names[slot] } : {});
  const { match, players } = await sampleMatch(backend, { startsIn: -HOUR, match: { xiAnnounced: true }, player });
  await signInAsEditor(page, backend, match);
  await paste(
    page,
    'Points',
    'Final, day 1\n\nPLAYER;PTS\nIra Khan;40,5\nGlen Mazwell;-1\nplayer 3;0\nPlayer 4;\nA Fielder;8',
  );
  await expect(page.getByText('3 names to settle')).toBeVisible();
  await expect(button(page, /^Fill in/)).toBeDisabled();
  await page.getByLabel('Row 4: Ira Khan').selectOption(players[1].id);
  await page.getByLabel('Row 5: Glen Mazwell').selectOption({ index: 2 });
  await page.getByLabel('Row 8: A Fielder').selectOption({ label: 'Nobody: leave this row out' });
  await page.getByLabel('Row 8: A Fielder').scrollIntoViewIfNeeded();
  await expectFinished(page, 'points-import');
  await button(page, 'Fill in 3 scores').click();

  const filled = {
    'Ira Khan (North)': '',
    'Ira Khan (South)': '40.5',
    'Glenn Marwell': '-1',
    'Player 3': '0',
    'Player 4': '',
  };
  for (const [name, points] of Object.entries(filled)) await expect(pointsOf(page, name)).toHaveValue(points);
});
