import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { SquadRow } from '@elevenfold/core/api/staff';
import {
  MAX_FILE_MB,
  SQUAD_FIELDS,
  describeSheet,
  detectLayout,
  layoutProblems,
  openSheets,
  quoted,
  readSquad,
  sameName,
  type Sheet,
} from '@elevenfold/core/sheets';
import { CommandError } from './errors';

const PROBLEMS_TOLD = 30;

/** Stops one byte past the limit, which is enough to refuse a file of any size. */
async function readStart(file: string): Promise<Uint8Array> {
  // npm runs scripts in the project's root, and keeps the folder that the user was in here.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  try {
    return await buffer(createReadStream(path, { end: MAX_FILE_MB * 1024 * 1024 }));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new CommandError(code === 'ENOENT' ? `There is no file ${path}` : `Cannot read ${path}: ${message}`);
  }
}

const hasSquadHeader = (sheet: Sheet) => layoutProblems(sheet, detectLayout(sheet), SQUAD_FIELDS).length === 0;

function chooseSheet(sheets: Sheet[], wanted: string | undefined): Sheet {
  const tests: ((sheet: Sheet) => boolean)[] =
    wanted === undefined
      ? [() => true, hasSquadHeader]
      : [({ name }) => name === wanted, ({ name }) => name === '' || sameName(name, wanted)];
  const [sheet] = tests.map((fits) => sheets.filter(fits)).find((some) => some.length === 1) ?? [];
  if (sheet) return sheet;
  throw new CommandError(
    [
      `This workbook has ${wanted === undefined ? `${sheets.length} sheets` : `no sheet ${quoted(wanted)}`}. Pick one with --sheet NAME:`,
      ...sheets.map((one) => `  ${one.name} (${describeSheet(one)})`),
    ].join('\n'),
  );
}

/** The file's players. Notices go to standard error. */
export async function readSquadFile(file: string, sheetName: string | undefined): Promise<SquadRow[]> {
  const sheet = chooseSheet(await openSheets(await readStart(file)), sheetName);
  const { players, problems, notices } = readSquad(sheet);
  if (problems.length > 0) {
    const lines = problems.slice(0, PROBLEMS_TOLD);
    if (problems.length > lines.length) lines.push(`There are ${problems.length - lines.length} more problems.`);
    if (!hasSquadHeader(sheet) && sheet.rows.length > 0)
      lines.push('Correct the header, or upload the file on the match desk, where you can map its columns.');
    throw new CommandError(lines.join('\n'));
  }
  for (const notice of notices) console.error(notice);
  return players;
}

export async function previewSquad(file: string, sheetName: string | undefined): Promise<void> {
  const players = (await readSquadFile(file, sheetName)).map(
    ({ name, realTeam, role, credits, selectionPct, inXI = false }) => ({
      name,
      realTeam,
      role,
      credits,
      selectionPct,
      inXI,
    }),
  );
  console.log(`[\n${players.map((player) => `  ${JSON.stringify(player)}`).join(',\n')}\n]`);
}
