import { fixtureName, statusAt, type Match, type MatchStatus } from '@elevenfold/core';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useClock } from '../hooks/useClock';
import type { Colour } from '../theme/colours';
import { Card } from './Card';
import { startTime, timeSpan } from './format';
import { Row, Stack } from './Layout';
import { Monogram } from './Monogram';
import { Pill } from './Pill';
import { Txt } from './Txt';

export const STATUS_LOOKS: Record<MatchStatus, { label: string; colour: Colour }> = {
  upcoming: { label: 'Upcoming', colour: 'accentText' },
  live: { label: 'Live', colour: 'bad' },
  completed: { label: 'Completed', colour: 'good' },
  abandoned: { label: 'Abandoned', colour: 'muted' },
};

interface Props extends PropsWithChildren {
  match: Match;
  onPress?: () => void;
}

const useStatus = (match: Match) => useClock((now) => statusAt(match, now));

const useTimeLeft = ({ startsAt }: Match) => useClock((now) => timeSpan(Date.parse(startsAt) - now));

const useSchedule = ({ format, startsAt }: Match) => `${format} · ${useClock((now) => startTime(startsAt, now))}`;

const LineupBadge = ({ match }: { match: Match }) =>
  match.xiAnnounced ? <Pill label="XI announced" colour="good" /> : <Pill label="XI to come" />;

/** A compact card for lists. Its children, if any, join its last line. */
export function MatchCard({ match, onPress, children }: Props) {
  const status = useStatus(match);
  const timeLeft = useTimeLeft(match);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Stack gap="xs" aria-hidden>
          <Monogram side={match.teamA} match={match} size={32} />
          <Monogram side={match.teamB} match={match} size={32} />
        </Stack>
        <Stack fill gap="xs">
          <Txt kind="label">{fixtureName(match)}</Txt>
          <Txt kind="detail">
            {useSchedule(match)}
            {status === 'upcoming' && ` · ${`in ${timeLeft}`.replaceAll(' ', '\u00a0')}`}
          </Txt>
          <Row wrap gap="xs" style={styles.apart}>
            <Row wrap gap="xs" style={styles.shrink}>
              {status === 'upcoming' && <LineupBadge match={match} />}
              {children}
            </Row>
            <Pill {...STATUS_LOOKS[status]} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

/** The two sides, large, around the countdown to the lock. */
export function HeroCard({ match, onPress, children }: Props) {
  const status = useStatus(match);
  const timeLeft = useTimeLeft(match);
  return (
    <Card onPress={onPress}>
      {match.providerId !== '' && (
        <Txt kind="tag" colour="muted" centred>
          {match.providerId}
        </Txt>
      )}
      <Row style={styles.sides}>
        <Monogram side={match.teamA} match={match} size={60} />
        <Stack gap="none" style={styles.centre}>
          {status === 'upcoming' ? (
            <>
              <Txt kind="detail">Locks in</Txt>
              <Txt kind="display" colour="accentText" maxFontSizeMultiplier={1} style={styles.digits}>
                {timeLeft}
              </Txt>
            </>
          ) : (
            <Pill {...STATUS_LOOKS[status]} />
          )}
        </Stack>
        <Monogram side={match.teamB} match={match} size={60} />
      </Row>
      <Stack gap="none">
        <Txt kind="heading" centred>
          {fixtureName(match)}
        </Txt>
        <Txt kind="detail" centred>
          {useSchedule(match)}
        </Txt>
      </Stack>
      {status === 'upcoming' && (
        <Row wrap gap="xs" style={styles.badges}>
          <LineupBadge match={match} />
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  sides: { justifyContent: 'space-around' },
  centre: { alignItems: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
  badges: { justifyContent: 'center' },
});
