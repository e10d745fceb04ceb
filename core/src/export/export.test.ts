import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { sampleSquad, sampleTeam } from '../../../test/support/samples';
import { csvFileName, teamsAsCsv, teamsAsText } from '.';

const NAMES = {
  0: 'Rao, Jr',
  2: 'Dev "Flash" Nair',
  3: 'विराट शर्मा',
  5: '=1+1',
  6: 'A Khan',
  7: 'A Khan',
  8: 'A Khan',
};
const squad = sampleSquad({ player: (slot) => (NAMES[slot] ? { name: NAMES[slot] } : {}) });
const teams = [sampleTeam(), sampleTeam({ label: 'B2', captainId: 'p3' })];

test('text has a block for each team, in role order, with its leaders marked', () => {
  const blocks = teamsAsText(teams, squad).split('\n\n');
  expect(blocks).toHaveLength(2);
  expect(blocks[0].split('\n').slice(0, 6)).toEqual([
    'Team 1: North v South',
    'WK Rao, Jr (C)',
    'BAT =1+1',
    'BAT Dev "Flash" Nair (VC)',
    'BAT A Khan (North, 8.5 cr)',
    'BAT विराट शर्मा',
  ]);
  expect(blocks[1]).toContain('BAT विराट शर्मा (C)');
});

test('names with commas, quotes and Devanagari survive CSV, and no cell starts a formula', () => {
  const [first, second] = Papa.parse(teamsAsCsv(teams, squad), { header: true }).data;
  expect(first).toMatchObject({
    Team: '1',
    Captain: 'Rao, Jr',
    'Vice-captain': 'Dev "Flash" Nair',
    'Player 2': "'=1+1",
  });
  expect(second).toMatchObject({ Team: 'B2', Captain: 'विराट शर्मा', Credits: '91' });
});

test('a side name cannot lead the file out of its folder', () => {
  expect(csvFileName({ teamA: '../A', teamB: 'B/C' })).toBe('elevenfold--A-v-B-C.csv');
});
