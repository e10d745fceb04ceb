import { ENGINE_NAMES, counted, type Strategy } from '@elevenfold/core';
import dayjs from 'dayjs';

export const LATE_MARK = 'Synced after lock, not ranked';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today, 7:30 pm", in the device's time zone. */
export function startTime(startsAt: string, now: number): string {
  const start = dayjs(startsAt);
  const day = NEAR_DAYS[start.startOf('day').diff(dayjs(now).startOf('day'), 'day')];
  return `${day ?? start.format('ddd D MMM')}, ${start.format('h:mm a')}`;
}

export const calendarDate = (instant: string): string => dayjs(instant).format('D MMM YYYY');

/** "2d 3h", "3h 05m" or "12m 09s". */
export function timeSpan(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const [minutes, hours] = [Math.floor(seconds / 60), Math.floor(seconds / 3600)];
  const padded = (count: number) => `${count % 60}`.padStart(2, '0');
  if (hours >= 24) return `${Math.floor(hours / 24)}d ${hours % 24}h`;
  return hours > 0 ? `${hours}h ${padded(minutes)}m` : `${minutes}m ${padded(seconds)}s`;
}

export function age(ms: number): string {
  const minutes = Math.floor(ms / 60_000);
  if (minutes < 120) return counted(minutes, 'minute');
  return minutes < 2880 ? counted(Math.floor(minutes / 60), 'hour') : counted(Math.floor(minutes / 1440), 'day');
}

/** "KM" for Konkan Mariners. A name that is already short stays as it is. */
export function initials(name: string): string {
  const words = name.split(/\s+/).map((word) => [...word]);
  const [first = []] = words;
  const letters =
    words.length > 1 ? words.map((word) => word[0]).slice(0, 3) : first.slice(0, first.length > 4 ? 3 : 4);
  return letters.join('').toUpperCase();
}

export const points = (score: number): string => `${Math.round(score * 100) / 100}`;

export const percentOf = (part: number, whole: number): number => (whole > 0 ? (100 * part) / whole : 0);

export const percent = (value: number): string => `${Math.round(value * 10) / 10}%`;

export const batchName = (strategy: Strategy, all: readonly Strategy[]): string =>
  `Batch ${all.indexOf(strategy) + 1}: ${ENGINE_NAMES[strategy.engine]}`;

export const teamLabels = (labels: readonly string[]): string =>
  `${labels.length === 1 ? 'team' : 'teams'} ${labels.join(', ')}`;
