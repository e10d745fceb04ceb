import { MAX_PRIME_TEAMS, primeNoteSchema, type NewPrimeTeam } from '../api/staffEditors';
import { nameOf } from '../rules/names';
import type { Squad } from '../rules/squad';
import { isWorkbook, openSheets, sheetFromText, textOf } from './openSheets';
import { primeFaults } from './primeRules';
import { checkFileSize, isEmptyRow, tidy, type Sheet } from './sheet';
import { keyOf, quoted } from './spelling';

/** A team as an export spells it. */
interface WrittenTeam {
  label: string;
  names: string[];
  captains: string[];
  viceCaptains: string[];
  note: string;
}

export interface TeamsReading {
  /** Empty while there is any problem. */
  teams: NewPrimeTeam[];
  problems: string[];
}

/** Finds the ids that a written name can stand for: by the export's exact spelling, or else by a loose one. */
function nameFinder(squad: Squad) {
  const known = squad.players.map(({ id, name }) => {
    const exact = tidy(nameOf(id, squad));
    return { id, exact, keys: [keyOf(exact), keyOf(name)] };
  });
  const exactly = (text: string) => known.filter(({ exact }) => text === exact || text === `'${exact}`);
  function idsOf(text: string): string[] {
    const key = keyOf(text);
    const exact = exactly(text);
    return (exact.length > 0 ? exact : known.filter(({ keys }) => keys.includes(key))).map(({ id }) => id);
  }
  return { idsOf, isName: (text: string) => exactly(text).length > 0 };
}

const TEAM_HEADING = /^Team (\S{1,12}?)(:.*)?$/i;

function fromBlocks(lines: readonly string[], squad: Squad): WrittenTeam[] {
  const { isName } = nameFinder(squad);
  const teams: WrittenTeam[] = [];
  for (const line of lines) {
    const label = TEAM_HEADING.exec(line)?.[1];
    const team = teams.at(-1);
    if (label) teams.push({ label: `Team ${label}`, names: [], captains: [], viceCaptains: [], note: '' });
    else if (team && /^Note:/i.test(line)) team.note = line.slice('Note:'.length);
    else if (team && line && !/^Credits:/i.test(line)) {
      const written = line.replace(/^(WK|BAT|AR|BOWL) /i, '');
      // A squad may itself spell a side's captain as "Rao (C)".
      const [, name = written, seat] = (!isName(written) && /^(.+) \((V?C)\)$/i.exec(written)) || [];
      team.names.push(name);
      if (seat) (seat.length === 1 ? team.captains : team.viceCaptains).push(name);
    }
  }
  return teams;
}

function fromTable({ rows }: Sheet): WrittenTeam[] {
  const top = rows.findIndex((cells) => cells.some((cell) => keyOf(cell) === 'vicecaptain'));
  const headings = rows[top]?.map(keyOf);
  if (!headings) return [];
  return rows.flatMap((cells, index) => {
    if (index <= top || isEmptyRow(cells)) return [];
    const under = (heading: RegExp) => cells.filter((cell, column) => cell && heading.test(headings[column] ?? ''));
    return {
      label: `Row ${index + 1}`,
      names: under(/^player\d+$/),
      captains: under(/^captain$/),
      viceCaptains: under(/^vicecaptain$/),
      note: under(/^notes?$/).join(' '),
    };
  });
}

/** The team, or every reason why it is not a valid one. */
function resolve(written: WrittenTeam, idsOf: (name: string) => string[], squad: Squad): NewPrimeTeam | string[] {
  const { names, captains, viceCaptains } = written;
  const doubtful = [...new Set([...names, ...captains, ...viceCaptains])].filter((name) => idsOf(name).length !== 1);
  if (doubtful.length > 0)
    return doubtful
      .slice(0, 3)
      .map(
        (name) => `${quoted(name)} ${idsOf(name).length > 1 ? 'fits more than one player' : 'is not in this match'}`,
      );

  const [captainId] = captains.flatMap(idsOf);
  const [vcId] = viceCaptains.flatMap(idsOf);
  if (!captainId || !vcId || captains.length + viceCaptains.length > 2)
    return ['A team needs one captain and one vice-captain'];
  const note = primeNoteSchema.safeParse(written.note);
  if (!note.success) return note.error.issues.map((issue) => issue.message);
  const team = { playerIds: names.flatMap(idsOf), captainId, vcId, note: note.data };
  const faults = primeFaults(team, squad);
  return faults.length > 0 ? faults : team;
}

function resolveAll(written: readonly WrittenTeam[], squad: Squad): TeamsReading {
  if (written.length === 0)
    return { teams: [], problems: ['Found no teams. Use the text or the CSV that the app exports.'] };
  if (written.length > MAX_PRIME_TEAMS)
    return {
      teams: [],
      problems: [`A match has at most ${MAX_PRIME_TEAMS} Prime teams, and these are ${written.length}.`],
    };

  const { idsOf } = nameFinder(squad);
  const teams: NewPrimeTeam[] = [];
  const problems: string[] = [];
  for (const one of written) {
    const result = resolve(one, idsOf, squad);
    if (Array.isArray(result)) problems.push(`${one.label}: ${result.join('. ')}.`);
    else teams.push(result);
  }
  return { teams: problems.length > 0 ? [] : teams, problems };
}

/** Reads teams in either of the app's export formats. A "Note:" line or a Note column adds the editor's note. */
export function readTeams(text: string, squad: Squad): TeamsReading {
  checkFileSize(text.length);
  const blocks = fromBlocks(text.split(/[\r\n]+/).map(tidy), squad);
  return resolveAll(blocks.length > 0 ? blocks : fromTable(sheetFromText(text)), squad);
}

/** The same from a file, which may be the CSV saved again as a workbook. */
export async function readTeamsFile(bytes: Uint8Array, squad: Squad): Promise<TeamsReading> {
  if (!isWorkbook(bytes)) return readTeams(textOf(bytes), squad);
  return resolveAll((await openSheets(bytes)).flatMap(fromTable), squad);
}
