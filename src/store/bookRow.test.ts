import { RELAXABLE_RULES, TEAM_SOURCES } from '@elevenfold/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleSquad, sampleTeam } from '../../test/support/samples';
import { decodeBook, encodeBook } from './bookRow';

const ids = sampleSquad({ size: 64 }).players.map(({ id }) => id);
const instant = fc.integer({ min: 0, max: 4e12 }).map((ms) => new Date(ms).toISOString());
const lineup = fc
  .shuffledSubarray(ids, { minLength: 11, maxLength: 11 })
  .map((playerIds) => ({ playerIds, captainId: playerIds[3], vcId: playerIds[7] }));
const entry = fc.record({
  lineup,
  fields: fc.record({
    strategyId: fc.option(fc.constantFrom('s1', 's2')),
    source: fc.constantFrom(...TEAM_SOURCES),
    relaxed: fc.subarray([...RELAXABLE_RULES]),
    updatedAt: instant,
    receivedAt: fc.option(instant),
    exportMark: fc.option(fc.record({ lineup: fc.option(lineup), at: instant })),
  }),
  pending: fc.boolean(),
  refusal: fc.option(fc.constant('A reason | with\na bar')),
});

const comparable = (book) =>
  JSON.parse(JSON.stringify([...book.entries], (key, value) => (key === 'playerIds' ? value.toSorted() : value)));

test('a book reads back as it was written', () => {
  fc.assert(
    fc.property(fc.array(entry), fc.nat(), (drawn, cursor) => {
      const entries = drawn.map(({ lineup, fields, ...standing }, index) => [
        `team/t${index}`,
        { ...standing, change: { kind: 'team', record: sampleTeam({ ...lineup, ...fields, id: `t${index}` }) } },
      ]);
      const book = { cursor, entries: new Map(entries) };
      const read = decodeBook(encodeBook(book), 'u1', 'm1');
      expect([read.damaged, read.book.cursor, comparable(read.book)]).toEqual([false, cursor, comparable(book)]);
    }),
  );
});

test('a book cut short anywhere is reported as damaged, and fetched anew', () => {
  const entries = ['t1', 't2'].map((id) => [
    `team/${id}`,
    { pending: false, refusal: null, change: { kind: 'team', record: sampleTeam({ id }) } },
  ]);
  const text = encodeBook({ cursor: 9, entries: new Map(entries) });
  for (let length = 0; length < text.length - 1; length++)
    expect(decodeBook(text.slice(0, length), 'u1', 'm1')).toMatchObject({ damaged: true, book: { cursor: 0 } });
});
