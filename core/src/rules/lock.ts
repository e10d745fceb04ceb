import dayjs from 'dayjs';
import type { Match, MatchStatus } from '../records/match';
import type { Team } from '../records/team';

type Timed = Pick<Match, 'status' | 'startsAt'>;

export const isFinished = ({ status }: Pick<Match, 'status'>): boolean =>
  status === 'completed' || status === 'abandoned';

/** Only staff end a match. Upcoming and Live follow the clock, so moving `startsAt` reopens it. */
export function statusAt({ status, startsAt }: Timed, now: number): MatchStatus {
  if (isFinished({ status })) return status;
  return dayjs(startsAt).isAfter(now) ? 'upcoming' : 'live';
}

export const isLocked = (match: Timed, now: number): boolean => statusAt(match, now) !== 'upcoming';

/** The team's lineup reached the server after the lock: it gets a score, and no rank. */
export const isLate = ({ receivedAt }: Pick<Team, 'receivedAt'>, { startsAt }: Timed): boolean =>
  receivedAt !== null && Date.parse(receivedAt) >= Date.parse(startsAt);
