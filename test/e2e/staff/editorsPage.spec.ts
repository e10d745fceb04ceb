import { teamsAsCsv, teamsAsText } from '@elevenfold/core/export';
import { newAddress, signInByCode } from '../../support/apiClient';
import { teamFor } from '../../support/testServer';
import { announceXI, button, confirm, confirmation, link, signInAsEditor, tickOf } from './steps';
import { expect, expectFinished, sampleMatch, test } from './support';

const newUser = (backend) => signInByCode(backend.url, newAddress(), backend.codeFor);

test('Prime teams are uploaded, picked, published, and mended when the XI breaks one', async ({ page, backend }) => {
  const squad = await sampleMatch(backend, { match: { teamA: 'Summit', featured: true } });
  const user = await newUser(backend);
  const shown = async () => (await user.get(`/prime/${squad.match.id}/count`)).body.count;
  const team = (number) => page.getByRole('article', { name: `Team ${number}` });
  const first = teamFor('u', squad);
  const second = teamFor('u', squad, { slots: [2, 3, 1, 5, 6, 10, 13, 14, 16, 17, 21] });
  await signInAsEditor(page, backend);
  await link(page, 'Editors’ page').click();
  await expect(link(page, /Summit v South/)).toContainText('None published');
  await expectFinished(page, 'prime-list');
  await link(page, /Summit v South/).click();

  await link(page, 'Upload teams').click();
  await page.getByLabel('Or paste the export').fill(teamsAsText([first], squad).replace('Player 21', 'A Stranger'));
  await expect(page.getByRole('alert')).toHaveText('Team 1: "A Stranger" is not in this match.');
  await page.getByLabel('Or paste the export').fill(`${teamsAsText([first], squad)}\nNote: For a slow pitch`);
  await expectFinished(page, 'prime-upload');
  await button(page, 'Add 1 draft').click();
  await link(page, 'Upload teams').click();
  const buffer = Buffer.from(teamsAsCsv([first, second], squad));
  await page.getByLabel('Choose a file').setInputFiles({ name: 'teams.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('Left out as already here: 1 team')).toBeVisible();
  await button(page, 'Add 1 draft').click();

  await link(page, 'Pick a team').click();
  for (const slot of [1, 2, 3, 5, 6, 10, 13, 14, 16, 17, 20]) await tickOf(page, `Player ${slot}`).check();
  await button(page, 'C: Player 10').click();
  await expect(button(page, 'Add draft')).toBeDisabled();
  await button(page, 'VC: Player 13').click();
  await expectFinished(page, 'prime-pick');
  await button(page, 'Add draft').click();
  await expect(team(1)).toContainText('For a slow pitch');
  expect(await shown()).toBe(0);
  await button(page, 'Publish 3 drafts').click();
  await expect.poll(shown).toBe(3);

  await page.goto(`${backend.url}/admin/#/desk/match/${squad.match.id}`);
  await announceXI(
    page,
    squad.players.slice(1, 23).map(({ name }) => name),
  );
  await link(page, 'Review').click();
  await expect(team(1)).toContainText('Player 0 is not playing');
  await expectFinished(page, 'prime-teams');
  await link(team(1), 'Edit').click();
  await tickOf(page, 'Player 0').click();
  await tickOf(page, 'Player 22').check();
  await button(page, 'C: Player 22').click();
  await button(page, 'Save team').click();
  await expect(team(1)).not.toContainText('not playing');

  await button(team(3), 'Withdraw').click();
  await expect.poll(shown).toBe(2);
  await confirm(team(3), 'Delete');
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('a ticket is answered, also after a failed send, and closed', async ({ page, context, backend }) => {
  const user = await newUser(backend);
  const message = 'My export shows <img src=x> in place of a name.\nCan you look?';
  await user.post('/support', { message, appVersion: '1.0.0' });
  const mine = async () => (await user.get('/support')).body.tickets[0];
  const ticket = page.getByRole('article').filter({ hasText: '<img src=x>' });
  await signInAsEditor(page, backend);
  await link(page, 'Editors’ page').click();
  await link(page, /^Support inbox/).click();

  await ticket.getByLabel('Your answer').fill('That is mended now.');
  await expectFinished(page, 'inbox');
  await context.setOffline(true);
  await button(ticket, 'Send answer').click();
  await expect(ticket.getByRole('alert')).toContainText('The server did not answer');
  await context.setOffline(false);
  await button(ticket, 'Send answer').click();
  await confirmation(page, 'Answer sent');
  expect(await mine()).toMatchObject({ status: 'answered', reply: 'That is mended now.' });

  await link(page, /^Answered/).click();
  await button(ticket, 'Close ticket').click();
  await confirmation(page, 'Ticket closed');
  await expectFinished(page, 'inbox-empty');
  expect(await mine()).toMatchObject({ status: 'closed', reply: 'That is mended now.' });
});
