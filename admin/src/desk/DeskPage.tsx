import { counted } from '@elevenfold/core';
import { Link } from 'wouter';
import { EmptyCard } from '../components/EmptyCard';
import { FixtureList, type ListedMatch } from '../components/FixtureList';
import { Icon } from '../components/Icon';
import { PageHeading } from '../components/PageHeading';

const EMPTY = {
  upcoming: { title: 'No upcoming matches', next: 'Create a fixture and add its squads. Users see it at once.' },
  live: { title: 'No live matches', next: 'A match moves here at its start time, and waits for its points.' },
  ended: { title: 'No ended matches', next: 'Completed and abandoned matches stay here, where you can correct them.' },
};

function progressOf({ players, xiAnnounced, featured, status }: ListedMatch) {
  const open = status === 'upcoming' || status === 'live';
  return (
    <>
      <span className={`badge ${players === 0 && open ? 'warning' : ''}`}>
        {players > 0 ? counted(players, 'player') : 'No squad'}
      </span>
      {open && players > 0 && (
        <span className={`badge ${xiAnnounced ? 'good' : 'warning'}`}>
          {xiAnnounced ? 'XI announced' : 'XI to come'}
        </span>
      )}
      {status === 'live' && <span className="badge warning">Points to come</span>}
      {featured && <span className="badge gold">Featured</span>}
    </>
  );
}

export const DeskPage = ({ stage }: { stage?: string }) => (
  <>
    <PageHeading title="Match desk">
      <Link to="/desk/new" className="button primary">
        <Icon name="plus" /> New fixture
      </Link>
    </PageHeading>
    <FixtureList
      base="/desk"
      stage={stage}
      badges={progressOf}
      empty={(shown) => (
        <EmptyCard icon="calendar" title={EMPTY[shown].title}>
          <p>{EMPTY[shown].next}</p>
        </EmptyCard>
      )}
    />
  </>
);
