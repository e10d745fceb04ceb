import { fixtureName, type Match } from '@elevenfold/core';
import { zonedTime } from '../time';
import { PageHeading } from './PageHeading';

const STATUSES = {
  upcoming: { label: 'Upcoming', tone: '' },
  live: { label: 'Live', tone: 'bad' },
  completed: { label: 'Completed', tone: 'good' },
  abandoned: { label: 'Abandoned', tone: 'warning' },
};

export const StatusBadge = ({ match: { status } }: { match: Match }) => (
  <span className={`badge ${STATUSES[status].tone}`}>{STATUSES[status].label}</span>
);

export const MatchDetails = ({ match }: { match: Match }) => (
  <p className="detail">{[zonedTime(match.startsAt), match.format, match.providerId].filter(Boolean).join(' · ')}</p>
);

export const stageOf = ({ status }: Match) => (status === 'upcoming' || status === 'live' ? status : 'ended');

export const MatchHeading = ({ match, back }: { match: Match; back: string }) => (
  <div>
    <PageHeading title={fixtureName(match)} back={back} />
    <div className="row">
      <StatusBadge match={match} />
      <MatchDetails match={match} />
    </div>
  </div>
);
