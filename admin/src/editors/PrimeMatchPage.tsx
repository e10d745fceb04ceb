import { indexSquad } from '@elevenfold/core';
import type { PrimeDesk } from '@elevenfold/core/api/staff';
import { useMemo } from 'react';
import { Loaded } from '../components/Loaded';
import { MatchHeading, stageOf } from '../components/MatchHeading';
import { PrimePicker } from './PrimePicker';
import { PrimeTeams } from './PrimeTeams';
import { PrimeUpload } from './PrimeUpload';
import { primePath, usePrime } from './usePrime';

interface Place {
  view?: string;
  teamId?: string;
}

function PrimeMatch({ loaded: { match, players, teams }, view, teamId }: Place & { loaded: PrimeDesk }) {
  const squad = useMemo(() => indexSquad(match, players), [match, players]);
  const team = teams.find(({ id }) => id === teamId);
  return (
    <>
      <MatchHeading match={match} back={view ? primePath(match) : `/editors/prime/${stageOf(match)}`} />
      {view === 'upload' ? (
        <PrimeUpload squad={squad} teams={teams} />
      ) : view === 'pick' ? (
        <PrimePicker key={team?.id} squad={squad} teams={teams} team={team} />
      ) : (
        <PrimeTeams squad={squad} teams={teams} />
      )}
    </>
  );
}

export function PrimeMatchPage({ id, ...place }: Place & { id: string }) {
  return <Loaded query={usePrime(id)}>{(loaded) => <PrimeMatch loaded={loaded} {...place} />}</Loaded>;
}
