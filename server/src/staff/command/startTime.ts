import { quoted } from '@elevenfold/core/sheets';
import dayjs from 'dayjs';
import { z } from 'zod';
import { CommandError } from './errors';

const MINUTES_IN: Record<string, number> = { m: 1, h: 60, d: 24 * 60 };
const FROM_NOW = /^\+(\d{1,4})([mhd])$/;
const WRITTEN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(.*)$/i;
const OFFSET = /^(?:UTC|GMT)?([+-])(\d\d?)(?::?(\d\d))?$/i;

function offsetOf(zone: string): string | null {
  if (/^(Z|UTC|GMT)$/i.test(zone)) return 'Z';
  const [, sign, hours, minutes = '00'] = OFFSET.exec(zone) ?? [];
  return hours ? `${sign}${hours.padStart(2, '0')}:${minutes}` : null;
}

/** Takes only what has one meaning: the year first, a 24-hour clock and an offset, or a span from now. */
export function parseStartTime(text: string, now: Date): string {
  const [, amount, unit = ''] = FROM_NOW.exec(text.trim()) ?? [];
  if (MINUTES_IN[unit])
    return dayjs(now)
      .add(Number(amount) * MINUTES_IN[unit], 'minute')
      .toISOString();

  const unclear = (advice: string) => new CommandError(`--starts ${quoted(text)} ${advice}`);
  const [, day, time, seconds = ':00', zone = ''] = WRITTEN.exec(text.trim()) ?? [];
  if (!day)
    throw unclear(
      'could be misread. Write year-month-day, a 24-hour time and a time zone, as in "2031-04-18 19:30 +05:30", or a span from now, as in +3h.',
    );
  const offset = offsetOf(zone);
  if (!offset)
    throw unclear('needs a 24-hour time and then its time zone as an offset, such as +05:30 for India or Z for UTC.');
  const moment = z.iso.datetime({ offset: true }).safeParse(`${day}T${time}${seconds}${offset}`);
  if (!moment.success) throw unclear('is not a real date and time. The order is year-month-day.');
  return new Date(moment.data).toISOString();
}
