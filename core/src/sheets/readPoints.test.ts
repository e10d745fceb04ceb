import { expect, test } from 'vitest';
import { readPoints, sheetFromText } from '.';
import { sampleSquad } from '../../../test/support/samples';

const NAMES = { 0: 'A Khan', 1: 'A Khan', 2: 'A Khan', 3: 'José de-Silva' };
const squad = sampleSquad({ player: (slot) => (NAMES[slot] ? { name: NAMES[slot] } : {}) });
const read = (...rows) => readPoints(sheetFromText(['Player;Points;Team;Role', ...rows].join('\n')), squad);
const who = (...rows) => read(...rows).lines.map(({ playerId, doubt }) => playerId ?? doubt);

test('zero and negative points count, and a blank does not', () => {
  const { lines } = read('Player 4;0', 'Player 5;−2,5', 'Player 6;', 'Player 7;DNP', 'Player 8;-', 'Player 9;12 pts');
  expect(lines.map(({ playerId, points }) => `${playerId} ${points}`)).toEqual(['p4 0', 'p5 -2.5', 'p9 12']);
});

test('case, accents and punctuation do not matter, and a side and a role tell namesakes apart', () => {
  expect(who('JOSE DE SILVA;1', 'A Khan;2;south', 'A. Khan;3;North;batter')).toEqual(['p3', 'p1', 'p2']);
});

test('nothing else is guessed', () => {
  expect(who('A Khan;1', 'A Khan;1;North')).toEqual(['namesakes', 'namesakes']);
  expect(who('Silva;1', 'Player 4;1;South')).toEqual(['unknown', 'unknown']);
  expect(who('Player 4;1', 'player 4;2')).toEqual(['repeated', 'repeated']);
  expect(read('J Silva;1').lines[0].likely.map(({ id }) => id)).toEqual(['p3']);
});

test('a wrong figure names its row, and nothing is read', () => {
  expect(read('Player 4;10', 'Player 5;#N/A', 'Player 6;9000')).toEqual({
    lines: [],
    problems: ['Row 3: "#N/A" is not a number.', 'Row 4: Points run from -2000 to 2000.'],
  });
});
