import { FORMATS, counted, fixtureName, listOf, type Match } from '@elevenfold/core';
import type { FixtureInput, SquadRow } from '@elevenfold/core/api/staff';
import { planImport, sameName, sidesIn } from '@elevenfold/core/sheets';
import { createFixture, findTwin, importSquad, updateFixture, type Desk } from '../../desk';
import { deskSquad } from '../../desk/change';
import { withDesk } from './database';
import { CommandError } from './errors';
import { readSquadFile } from './squadFile';
import { parseStartTime } from './startTime';

interface Options {
  sheet?: string;
  starts?: string;
  match?: string;
  format?: string;
  reference?: string;
  featured?: boolean;
  'withdraw-missing'?: boolean;
}

function detailsFrom({ starts, format, reference, featured }: Options): Partial<FixtureInput> {
  const known = FORMATS.find((name) => sameName(name, format ?? ''));
  if (format !== undefined && !known) throw new CommandError(`--format is one of ${listOf(FORMATS)}.`);
  return {
    ...(starts !== undefined && { startsAt: parseStartTime(starts, new Date()) }),
    ...(reference !== undefined && { providerId: reference }),
    ...(known && { format: known }),
    ...(featured && { featured }),
  };
}

async function createFor(desk: Desk, rows: SquadRow[], details: Partial<FixtureInput>): Promise<Match> {
  const [teamA, teamB] = sidesIn(rows);
  if (!teamA || !teamB) throw new CommandError(`A new match needs two sides, and this sheet has only ${teamA}.`);
  const fixture = { providerId: '', format: 'T20', featured: false, startsAt: '', teamA, teamB, ...details } as const;
  const twinId = await findTwin(desk, fixture);
  if (twinId)
    throw new CommandError(`${fixtureName(fixture)} already starts at that time. To update it, use --match ${twinId}`);
  return createFixture(desk, fixture);
}

export async function importFile(file: string, options: Options): Promise<void> {
  const { match: matchId, 'withdraw-missing': withdrawMissing } = options;
  const details = detailsFrom(options);
  if (!matchId && !details.startsAt)
    throw new CommandError('Give --starts TIME to create a match, or --match ID to update one.');
  const rows = await readSquadFile(file, options.sheet);

  await withDesk(async (desk) => {
    const { id } = await (matchId ? updateFixture(desk, matchId, details) : createFor(desk, rows, details));
    const { added, changed, missing, notices } = planImport(rows, await deskSquad(desk, id));
    const { match } = await importSquad(desk, id, rows, { withdrawMissing });

    const left = missing.map(({ name }) => name);
    if (left.length > 0 && !withdrawMissing)
      notices.push(`Not in the sheet, and kept: ${listOf(left, 6)}. Add --withdraw-missing to withdraw them.`);
    if (details.startsAt && match.status === 'live')
      notices.push('That start time has passed, so the match is locked and nobody can make teams for it.');
    for (const notice of notices) console.error(notice);
    return [
      `${matchId ? 'Updated' : 'Created'} match ${id}: ${fixtureName(match)}, ${match.format}`,
      `Starts: ${new Date(match.startsAt).toUTCString()}`,
      `Squad: ${counted(added.length, 'player')} added, ${changed.length} changed, ${withdrawMissing ? left.length : 0} withdrawn`,
      `XI: ${match.xiAnnounced ? 'announced' : 'not announced'}`,
    ];
  });
}
