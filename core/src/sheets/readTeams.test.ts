import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTeams } from '.';
import { lineupKey } from '..';
import { sampleSquad, sampleTeam } from '../../../test/support/samples';
import { teamsAsCsv, teamsAsText } from '../export';

const teams = [sampleTeam(), sampleTeam({ label: 'B2', captainId: 'p3' })];

test.each([teamsAsText, teamsAsCsv])('whatever %o writes is read back, however awkward the names', (write) => {
  const name = fc.constantFrom(
    'A Khan',
    'a khan',
    'A. Khan',
    'Rao, Jr',
    'D "Flash" Nair',
    '=1+1',
    'विराट',
    'Sen (C)',
    'Team 1',
    'AR Rahim',
    'Note: X',
  );
  fc.assert(
    fc.property(fc.array(name, { minLength: 30, maxLength: 30 }), (names) => {
      const squad = sampleSquad({ player: (slot) => ({ name: names[slot] }) });
      expect(readTeams(write(teams, squad), squad).teams.map(lineupKey)).toEqual(teams.map(lineupKey));
    }),
  );
});

const squad = sampleSquad({ match: { xiAnnounced: true } });

test('a note comes from a line or a column', () => {
  const [header, row] = teamsAsCsv(teams, squad).split('\r\n');
  expect(readTeams(`${header},Note\n${row},Spin it`, squad).teams[0].note).toBe('Spin it');
  expect(readTeams(`${teamsAsText(teams, squad)}\nNote: Spin it`, squad).teams.map(({ note }) => note)).toEqual([
    '',
    'Spin it',
  ]);
});

test.each([
  ['Player 21', 'Nobody', '"Nobody" is not in this match'],
  ['Player 21', 'Player 29', 'Player 29 is not playing'],
  ['Player 21', 'Player 17', 'A team needs 11 different players'],
  ['Player 0', 'Player 4', 'Needs at least 1 wicket-keeper'],
  [' (VC)', '', 'A team needs one captain and one vice-captain'],
])('changing %j to %j stops the upload', (from, to, problem) => {
  expect(readTeams(teamsAsText(teams, squad).replace(from, to), squad)).toEqual({
    teams: [],
    problems: [`Team 1: ${problem}.`],
  });
});
