import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createScratchDatabase } from '../../../../dev/database';
import { sampleSquad } from '../../../../test/support/samples';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const folder = mkdtempSync(join(tmpdir(), 'staff-'));
afterAll(async () => {
  rmSync(folder, { recursive: true });
  await server.stop();
});

const { players } = sampleSquad({ match: { xiAnnounced: true } });
const previewed = players.map(({ name, realTeam, role, credits, selectionPct, inXI }) => ({
  name,
  realTeam,
  role,
  credits,
  selectionPct,
  inXI,
}));
const table = [Object.keys(previewed[0]), ...previewed.map(Object.values)];
writeFileSync(join(folder, '.env.staff'), `DATABASE_URL="${server.databaseUrl}"`);
writeFileSync(join(folder, 'squad.csv'), table.join('\n'));
writeFileSync(join(folder, 'price.csv'), 'Name,Team,Role,Cost\nplayer 0,north,WK,5');

const PROGRAM = [createRequire(import.meta.url).resolve('tsx/cli'), join(import.meta.dirname, '../main.ts')];

const staff = (line, DATABASE_URL = undefined) =>
  new Promise((resolve) =>
    execFile(
      process.execPath,
      [...PROGRAM, ...line.split(' ')],
      { cwd: folder, env: { ...process.env, INIT_CWD: folder, DATABASE_URL } },
      (error, out, err) => resolve({ code: error?.code ?? 0, out, err }),
    ),
  );
const failure = (words) => ({ code: 1, out: '', err: expect.stringContaining(words) });

test('preview-squad prints JSON from a chosen sheet, and needs no database', async () => {
  await writeXlsxFile(['Match 1', 'Match 2'].map((sheet) => ({ sheet, data: table }))).toFile(
    join(folder, 'season.xlsx'),
  );
  expect(await staff('preview-squad season.xlsx')).toEqual(failure('Match 2 (North v South, 30 players)'));
  expect(JSON.parse((await staff('preview-squad season.xlsx --sheet match_2', 'nonsense')).out)).toEqual(previewed);
  expect(await staff('preview-squad absent.csv')).toEqual(failure('There is no file'));
});

test('import-squad creates a match once, and updates it in place', async () => {
  const user = await server.signIn();
  const create = 'import-squad squad.csv --starts 2091-04-03T19:30+05:30 --format odi';
  const { out } = await staff(create);
  expect(out).toMatch(/^Database: "\w+" on /m);
  const id = /^Created match (\w+)/.exec(out)[1];
  const before = (await user.get(`/matches/${id}/players`)).body;
  expect(before).toMatchObject({
    match: { startsAt: '2091-04-03T14:00:00.000Z', format: 'ODI', xiAnnounced: true },
    players: previewed,
  });
  expect(await staff(create)).toEqual(failure(`--match ${id}`));

  expect((await staff(`import-squad price.csv --match ${id}`)).err).toContain('Not in the sheet, and kept');
  expect((await user.get(`/matches/${id}/players`)).body).toEqual({
    ...before,
    players: before.players.with(0, { ...before.players[0], credits: 5 }),
  });
});

test('grant-editor and revoke-editor take effect on a session that is already open', async () => {
  const user = await server.signIn('desk@elevenfold.test');
  await staff('grant-editor Desk@Elevenfold.test');
  expect((await user.get('/staff/matches')).status).toBe(200);
  expect(await staff('revoke-editor dsek@elevenfold.test')).toEqual(failure('is not an editor'));
  await staff('revoke-editor desk@elevenfold.test');
  expect((await user.get('/staff/matches')).status).toBe(403);
});

test('the environment beats .env.staff, and a database without tables is named as such', async () => {
  const empty = await createScratchDatabase();
  const result = await staff('grant-editor desk@elevenfold.test', empty.url);
  await empty.drop();
  expect(result).toEqual(failure('has no tables yet'));
});
