import { expect, test } from 'vitest';
import { parseStartTime } from './startTime';

const parse = (text) => parseStartTime(text, new Date('2031-04-03T11:00:00Z'));

test.each([
  '2031-04-03T14:00:00.000Z',
  '2031-04-03T14:00Z',
  '2031-04-03 14:00 utc',
  '2031-04-03 19:30 +05:30',
  '2031-04-03T19:30:00+0530',
  '2031-04-03 10:00 GMT-4',
  '+3h',
  '+180m',
])('%s has one meaning', (text) => expect(parse(text)).toBe('2031-04-03T14:00:00.000Z'));

test.each([
  ['2031-04-03 19:30', 'time zone'],
  ['2031-04-03 19:30 IST', 'time zone as an offset'],
  ['2031-04-03 07:30 PM +05:30', '24-hour time'],
  ['03/04/2031 19:30 +05:30', 'year-month-day'],
  ['2031-04-03', 'could be misread'],
  ['2031-02-29 10:00Z', 'not a real date'],
  ['2031-13-04 10:00Z', 'not a real date'],
])('%s is refused', (text, cause) => expect(() => parse(text)).toThrow(cause));
