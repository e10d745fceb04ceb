import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);
dayjs.extend(relativeTime);

const WALL_CLOCK = 'YYYY-MM-DDTHH:mm';

export const DEVICE_ZONE = dayjs.tz.guess();
export const ZONES = [...new Set([DEVICE_ZONE, 'UTC', ...Intl.supportedValuesOf('timeZone')])];

/** "Fri 18 Apr 2031, 19:30 UTC+05:30". No time on this site is shown without its zone. */
export const zonedTime = (instant: string, zone = DEVICE_ZONE): string =>
  dayjs(instant).tz(zone).format('ddd D MMM YYYY, HH:mm [UTC]Z').replace('+00:00', '');

export const fromNow = (instant: string): string => dayjs(instant).fromNow();

/** The value of a date-and-time field that shows this moment on this device. */
export const wallClockOf = (instant: string): string => dayjs(instant).format(WALL_CLOCK);

export const laterBy = (wallClock: string, minutes: number): string =>
  dayjs.utc(wallClock).add(minutes, 'minute').format(WALL_CLOCK);

/** Null for an unfinished value, and for a time that the zone's clocks skip. */
export function instantOf(wallClock: string, zone: string): string | null {
  if (!/^2\d{3}-/.test(wallClock)) return null;
  const moment = dayjs.tz(wallClock, zone);
  return moment.format(WALL_CLOCK) === wallClock ? moment.toISOString() : null;
}
