import { counted, indexSquad } from '@elevenfold/core';
import type { DeskMatch } from '@elevenfold/core/api/staff';
import { useMemo } from 'react';
import { Link, Redirect } from 'wouter';
import { Loaded } from '../components/Loaded';
import { MatchHeading, stageOf } from '../components/MatchHeading';
import { Notice } from '../components/Notice';
import { Tabs } from '../components/Tabs';
import { HistoryTab } from './HistoryTab';
import { LineupTab } from './LineupTab';
import { FixtureTab } from './fixture/FixtureTab';
import { PointsImport } from './points/PointsImport';
import { PointsTab } from './points/PointsTab';
import { SquadImport } from './squad/SquadImport';
import { SquadTab } from './squad/SquadTab';
import { deskPath, useMatch } from './useMatch';

const TAB_NAMES = { fixture: 'Fixture', squad: 'Squad', xi: 'XI', points: 'Points', history: 'History' };

/** A match opens at the job that it is waiting for. */
function nextJob({ match, players }: DeskMatch): keyof typeof TAB_NAMES {
  if (match.status === 'abandoned') return 'fixture';
  if (players.length === 0) return 'squad';
  return match.xiAnnounced && match.status !== 'upcoming' ? 'points' : 'xi';
}

function MatchDesk({ loaded, view = '' }: { loaded: DeskMatch; view?: string }) {
  const { match, players, brokenPrimeTeams, changes } = loaded;
  const squad = useMemo(() => indexSquad(match, players), [match, players]);
  const content = [
    <FixtureTab key="fixture" squad={squad} />,
    <SquadTab key="squad" squad={squad} />,
    <SquadImport key="squad-import" squad={squad} />,
    <LineupTab key="xi" squad={squad} />,
    <PointsTab key="points" squad={squad} />,
    <PointsImport key="points-import" squad={squad} />,
    <HistoryTab key="history" changes={changes} />,
  ].find(({ key }) => key === view);
  if (!content) return <Redirect to={deskPath(match, nextJob(loaded))} replace />;

  return (
    <>
      <MatchHeading match={match} back={`/desk/${stageOf(match)}`} />
      <Tabs label="Match" base={`/desk/match/${match.id}`} names={TAB_NAMES} current={view.replace('-import', '')} />
      {brokenPrimeTeams > 0 && match.status === 'upcoming' && (
        <Notice
          action={
            <Link to={`/editors/prime/match/${match.id}`} className="button">
              Review
            </Link>
          }
        >
          The XI or a squad change has broken {counted(brokenPrimeTeams, 'published Prime team')}.
        </Notice>
      )}
      {content}
    </>
  );
}

export function MatchPage({ id, view }: { id: string; view?: string }) {
  return <Loaded query={useMatch(id)}>{(loaded) => <MatchDesk loaded={loaded} view={view} />}</Loaded>;
}
