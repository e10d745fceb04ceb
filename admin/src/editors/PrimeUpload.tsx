import { counted, lineupKey } from '@elevenfold/core';
import { newTeamsAmong, readTeams, readTeamsFile } from '@elevenfold/core/sheets';
import { useCallback } from 'react';
import { navigate } from 'wouter/use-hash-location';
import { addPrimeTeams } from '../api/editors';
import { ActionBar } from '../components/ActionBar';
import { Notice, Problems } from '../components/Notice';
import { UploadBox } from '../sheets/UploadBox';
import { useUpload } from '../sheets/useUpload';
import { useSave } from '../state/useSave';
import { TeamCard } from './TeamCard';
import { primePath, type PrimeProps } from './usePrime';

export function PrimeUpload({ squad, teams }: PrimeProps) {
  const { match } = squad;
  const upload = useUpload(`prime-upload/${match.id}`, {
    fromText: useCallback((text: string) => readTeams(text, squad), [squad]),
    fromBytes: (bytes) => readTeamsFile(bytes, squad),
  });
  const read = upload.content?.teams ?? [];
  const fresh = newTeamsAmong(read, teams);
  const adding = useSave('prime', match.id, addPrimeTeams, () => {
    upload.setText(null);
    navigate(primePath(match), { replace: true });
    return `${counted(fresh.length, 'draft')} added`;
  });

  return (
    <>
      <UploadBox
        upload={upload}
        title="Upload Prime teams"
        hint="Use the text or the CSV that the app exports. A “Note:” line or a Note column adds your note."
        pasteLabel="Or paste the export"
        example={`Team 1: ${match.teamA} v ${match.teamB}`}
      >
        <Problems problems={upload.content?.problems ?? []} />
      </UploadBox>
      {read.length > fresh.length && (
        <Notice>Left out as already here: {counted(read.length - fresh.length, 'team')}.</Notice>
      )}
      <div className="columns">
        {fresh.map((team, index) => (
          <TeamCard key={lineupKey(team)} title={`Team ${teams.length + index + 1}`} team={team} squad={squad} />
        ))}
      </div>
      {fresh.length > 0 && (
        <ActionBar error={adding.error}>
          <button
            type="button"
            className="button primary"
            disabled={adding.isPending}
            onClick={() => adding.mutate(fresh)}
          >
            Add {counted(fresh.length, 'draft')}
          </button>
        </ActionBar>
      )}
    </>
  );
}
