import { parseArgs } from 'node:util';
import { SheetError } from '@elevenfold/core/sheets';
import { Refusal } from '../../http/refusal';
import { SettingsError } from '../../settings';
import { CommandError } from './errors';
import { previewSquad } from './squadFile';

const USAGE = `Usage: npm run -s staff -- COMMAND

  preview-squad FILE [--sheet NAME]
      Print the players of a CSV, TSV or xlsx file as JSON. Needs no database.
  import-squad FILE --starts TIME [--sheet NAME] [--format T20|ODI|Test|T10] [--reference TEXT] [--featured]
      Create a match. TIME is "2031-04-18 19:30 +05:30", 2031-04-18T14:00Z, or +90m, +3h or +2d from now.
  import-squad FILE --match ID [--withdraw-missing]
      Update a match. Its players keep their ids. The options above apply too.
  grant-editor EMAIL
  revoke-editor EMAIL
      Decide who may use the staff site.`;

const OPTIONS = {
  sheet: { type: 'string' },
  starts: { type: 'string' },
  match: { type: 'string' },
  format: { type: 'string' },
  reference: { type: 'string' },
  featured: { type: 'boolean' },
  'withdraw-missing': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

function parse(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new CommandError(`${(error as Error).message.split('. ')[0]}\n\n${USAGE}`);
  }
}

// The database's modules load only for the commands that need them, which keeps a preview quick.
async function dispatch(args: string[]): Promise<void> {
  const { values, positionals } = parse(args);
  const [command, subject] = positionals;
  if (values.help) return console.log(USAGE);
  if (!subject || positionals.length > 2) throw new CommandError(USAGE);
  switch (command) {
    case 'preview-squad':
      return previewSquad(subject, values.sheet);
    case 'import-squad':
      return (await import('./importFile')).importFile(subject, values);
    case 'grant-editor':
      return (await import('./editors')).grantEditor(subject);
    case 'revoke-editor':
      return (await import('./editors')).revokeEditor(subject);
    default:
      throw new CommandError(`There is no command "${command}".\n\n${USAGE}`);
  }
}

const EXPLAINED = [CommandError, SheetError, SettingsError, Refusal];

/** Runs the staff command, and gives its exit code. */
export async function runCommand(args: string[]): Promise<number> {
  try {
    await dispatch(args);
    return 0;
  } catch (error) {
    if (!EXPLAINED.some((kind) => error instanceof kind)) throw error;
    console.error((error as Error).message);
    return 1;
  }
}
