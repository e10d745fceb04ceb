import dayjs from 'dayjs';
import type { Match, MatchStatus } from '../records/match';

type Timed = Pick<Match, 'status' | 'startsAt'>;

/** Only staff end a match. Upcoming and Live follow the clock, so moving `startsAt` reopens it. */
export function statusAt({ status, startsAt }: Timed, now: number): MatchStatus {
  if (status === 'completed' || status === 'abandoned') return status;
  return dayjs(startsAt).isAfter(now) ? 'upcoming' : 'live';
}

export const isLocked = (match: Timed, now: number): boolean => statusAt(match, now) !== 'upcoming';
