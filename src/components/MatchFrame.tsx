import { statusAt, type Match } from '@elevenfold/core';
import type { ComponentType } from 'react';
import { useClock } from '../hooks/useClock';
import { useMatchData, type MatchData } from '../hooks/useMatchData';
import type { ScreenProps, StackRoutes } from '../types/routes';
import { initials, timeSpan } from './format';
import { STATUS_LOOKS } from './MatchCards';
import { Page } from './Page';
import { Screen, type ScreenFrameProps } from './Screen';
import { Waiting } from './States';
import { Txt } from './Txt';

function LockLine({ match }: { match: Match }) {
  const standing = useClock((now) => {
    const status = statusAt(match, now);
    return status === 'upcoming'
      ? `Locks in ${timeSpan(Date.parse(match.startsAt) - now)}`
      : STATUS_LOOKS[status].label;
  });
  return (
    <Txt kind="detail" colour="onHeaderMuted" numberOfLines={1}>
      <Txt kind="detail" colour="accent">
        {standing}
      </Txt>{' '}
      · {initials(match.teamA)} v {initials(match.teamB)}
    </Txt>
  );
}

/** A screen about one match, with the countdown to its lock in the header. */
export const MatchFrame = ({ match, ...screen }: ScreenFrameProps & { match: Match }) => (
  <Screen subtitle={<LockLine match={match} />} {...screen} />
);

export type MatchProps<Name extends keyof StackRoutes> = ScreenProps<Name> & { data: MatchData };

/** Gives a screen its match's data, and stands in for it while that loads or if it cannot. */
export function withMatch<Props extends { route: { params: { matchId: string } }; data: MatchData }>(
  Body: ComponentType<Props>,
) {
  return function MatchLoader(props: Omit<Props, 'data'>) {
    const { matchId } = props.route.params;
    const { data, ...loading } = useMatchData(matchId);
    if (data) return <Body key={matchId} {...({ ...props, data } as Props)} />;
    return (
      <Screen title="Match">
        <Page>
          <Waiting what="This match" {...loading} />
        </Page>
      </Screen>
    );
  };
}
