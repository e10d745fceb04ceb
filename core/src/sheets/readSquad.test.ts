import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readSquad, sheetFromText } from '.';
import { sampleSquad } from '../../../test/support/samples';

const read = (...lines) => readSquad(sheetFromText(lines.join('\n')));
const HEADER = 'Name,Team,Role,Credits';
const withColumn = (heading, cells) =>
  read(`${HEADER},${heading}`, ...cells.map((cell, index) => `P${index},North,BAT,8,"${cell}"`));

test('a squad reads the same however it was saved', () => {
  const { players } = sampleSquad({
    match: { xiAnnounced: true },
    player: (slot) => ({ name: ['Rao, Jr', 'Dev "Flash" Nair', 'विराट शर्मा', 'A; B | C'][slot] ?? `Player ${slot}` }),
  });
  const habits = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    decimal: fc.constantFrom('.', ','),
    percent: fc.constantFrom(
      String,
      (n) => `${n}%`,
      (n) => `Sel by ${n} %`,
      (n) => String(n / 100),
    ),
    letters: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    titles: fc.subarray([['Monsoon Cup, match 3'], ['Team', 'both'], ['']]),
    gapAt: fc.nat(30),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
  });
  fc.assert(
    fc.property(habits, ({ decimal, percent, letters, titles, gapAt, order, ...format }) => {
      const header = ['playerName', 'team_name', 'Player Type', 'Credits (cr)', 'Sel %', 'Playing?', 'Past points'];
      const table = [
        header.map((heading) => heading[letters]()),
        ...players.map(({ name, realTeam, role, credits, selectionPct, inXI }) => [
          name,
          realTeam,
          role[letters](),
          ...[String(credits), percent(selectionPct)].map((figure) => figure.replace('.', decimal)),
          (inXI ? 'Yes' : 'No')[letters](),
          '25;20;15;30;18;4;0;9',
        ]),
      ].map((cells) => order.map((column) => cells[column]));
      const text = Papa.unparse([...titles, ...table.toSpliced(gapAt + 1, 0, [''])], format);
      expect(read(`\ufeff${text}`).players).toEqual(
        players.map(({ id, matchId, slot, withdrawn, points, ...row }) => row),
      );
    }),
  );
});

describe('selection', () => {
  test.each([
    [
      ['81.38', '0.5'],
      [81.38, 0.5],
    ],
    [
      ['81.38%', '0.5%'],
      [81.38, 0.5],
    ],
    [
      ['0.8%', '0.5%'],
      [0.8, 0.5],
    ],
    [
      ['Sel by 81.38%', 'Selected by 2,5%'],
      [81.38, 2.5],
    ],
    [
      ['0.8138', '1'],
      [81.38, 100],
    ],
  ])('%j is %j', (cells, percentages) => {
    expect(withColumn('Selected by', cells).players.map((player) => player.selectionPct)).toEqual(percentages);
  });

  test.each([[['60%', '0.8138']], [['60.25', '0.8138']]])(
    'a fraction among percentages, %j, is not guessed',
    (cells) => {
      expect(withColumn('Sel %', cells).problems).toEqual([
        'Row 3: The selection "0.8138" could be 0.8138% or 81.38%. Write it with a % sign.',
      ]);
    },
  );

  test('estimates rise with credits and add up to eleven players', () => {
    const rows = sampleSquad().players.map(({ name, realTeam, role, credits }) =>
      [name, realTeam, role, credits].join(),
    );
    const { players, notices } = read(HEADER, ...rows);
    const shares = players.toSorted((a, b) => a.credits - b.credits).map((player) => player.selectionPct);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(shares.reduce((a, b) => a + b)).toBeCloseTo(1100, 0);
    expect(players.every((player) => player.selectionEstimated)).toBe(true);
    expect(notices).toEqual(['The sheet gives no selection %, so it is estimated from credits.']);
  });

  test('a total far from 1,100 is pointed out', () => {
    const rows = sampleSquad().players.map(({ name, realTeam }) => `${name},${realTeam},bat,8,55%`);
    expect(read(`${HEADER},selectionPercent`, ...rows).notices[0]).toMatch('sums to 1,650 rather than about 1,100');
  });
});

test.each([
  [['PLAYING', 'X_FACTOR_SUBSTITUTE', 'NOT_PLAYING'], 'xi sub out'],
  [['1.0', '0', ''], 'xi out out'],
  [['x', ''], 'xi out'],
  [['✓', 'x'], 'xi out'],
])('the XI flags %j mean %s', (cells, places) => {
  const { players } = withColumn('IsPlaying', cells);
  expect(players.map(({ inXI, substitute }) => (inXI ? 'xi' : substitute ? 'sub' : 'out')).join(' ')).toBe(places);
});

test.each([
  ['A,North,B,8', 'Row 3: The role "B" is not one of WK, BAT, AR and BOWL.'],
  ['A,North,BAT,', 'Row 3: The credits are missing.'],
  ['A,North,BAT,#N/A', 'Row 3: The credits "#N/A" are not a number.'],
  ['A,North,BAT,8.2', 'Row 3: Credits go in steps of 0.5.'],
  ['A,North,BAT,8,5', 'Row 3 has more cells than the header.'],
  [',North,BAT,8', 'Row 3: The name is missing.'],
  ['Only A Name', 'Row 3: The role is missing.'],
  ['first ,NORTH,keeper,9.0', 'Rows 2 and 3 repeat First.'],
  ['A,South,BAT,8\nB,Soth,BAT,8', 'this sheet has 3: "North" (row 2), "South" (row 3) and "Soth" (row 4).'],
])('%j stops the whole sheet', (row, problem) => {
  const { players, problems } = read(HEADER, 'First,North,WK,9', row);
  expect(players).toEqual([]);
  expect(problems[0]).toContain(problem);
});

test('captions, totals and a second header are no players, and a side called SUM is', () => {
  const header = 'Team,Name,Role,Credits';
  const { players } = read(header, 'Summit', 'SUM,A,WK,9', 'Total,,,9', '', header, 'Low,B,BAT,8', '', 'From the club');
  expect(players.map(({ name }) => name)).toEqual(['A', 'B']);
});

test('namesakes who differ are both kept', () => {
  const { players, notices } = read(HEADER, 'A Khan,North,BAT,8', 'A Khan,North,BAT,7');
  expect(players).toHaveLength(2);
  expect(notices[0]).toBe('Rows 2 and 3 are read as different players named A Khan.');
});

test('a plain heading beats a loose one, and two plain ones are asked about', () => {
  expect(read(`Country,${HEADER}`, 'Fiji,A,North,WK,9').players[0].realTeam).toBe('North');
  expect(read(`Side,${HEADER}`, 'Left,A,North,WK,9').problems).toEqual([
    'The columns "Side" and "Team" could each be Team.',
  ]);
});

test('a sheet without a header reads once its columns and roles are mapped', () => {
  const sheet = sheetFromText('NTH,A Rao,W,297,10\nSTH,B Sen,B,164,9\nSTH,C Pal,o,10,8');
  expect(readSquad(sheet).problems[0]).toMatch('Found no header row');
  const layout = { headerRow: 0, columns: { realTeam: 0, name: 1, role: 2, credits: 4 } };
  expect(readSquad(sheet, layout).strangeRoles.map(({ text }) => text)).toEqual(['B', 'o']);
  const { players } = readSquad(sheet, layout, new Map(Object.entries({ B: 'BAT', O: 'BOWL' })));
  expect(players.map(({ role }) => role)).toEqual(['WK', 'BAT', 'BOWL']);
});

test('a match holds 64 players', () => {
  const rows = Array.from({ length: 65 }, (_, index) => `P${index},North,BAT,8`);
  expect(read(HEADER, ...rows.slice(1)).players).toHaveLength(64);
  expect(read(HEADER, ...rows).problems).toEqual(['A match holds at most 64 players, and this sheet has 65.']);
});
