import { counted } from '@elevenfold/core';
import { Link } from 'wouter';
import { EmptyCard } from '../components/EmptyCard';
import { FixtureList, type ListedMatch } from '../components/FixtureList';
import { PageHeading } from '../components/PageHeading';
import { Tabs } from '../components/Tabs';
import { Inbox, useInbox } from './Inbox';

const FUNCTIONS = { prime: 'Prime teams', inbox: 'Support inbox' };

function EditorsHeading({ current }: { current: keyof typeof FUNCTIONS }) {
  const waiting = useInbox('open').data?.pages[0]?.counts.open;
  return (
    <>
      <PageHeading title="Editors’ page" />
      <Tabs
        label="Functions"
        base="/editors"
        names={FUNCTIONS}
        current={current}
        counts={waiting ? { inbox: waiting } : {}}
      />
    </>
  );
}

const primeProgress = ({ primeTeams, primePublished }: ListedMatch) => (
  <>
    <span className={`badge ${primePublished > 0 ? 'good' : 'warning'}`}>{primePublished || 'None'} published</span>
    {primeTeams > primePublished && <span className="badge">{counted(primeTeams - primePublished, 'draft')}</span>}
  </>
);

export const PrimeListPage = ({ stage }: { stage?: string }) => (
  <>
    <EditorsHeading current="prime" />
    <FixtureList
      base="/editors/prime"
      stage={stage}
      featured
      badges={primeProgress}
      empty={(shown) => (
        <EmptyCard icon="star" title={`No ${shown} featured matches`}>
          <p>Prime teams are for featured matches. Feature one on its Fixture tab.</p>
          <Link to="/desk" className="button">
            Open the match desk
          </Link>
        </EmptyCard>
      )}
    />
  </>
);

export const InboxPage = ({ status }: { status?: string }) => (
  <>
    <EditorsHeading current="inbox" />
    <Inbox status={status} />
  </>
);
