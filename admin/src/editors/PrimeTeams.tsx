import { counted } from '@elevenfold/core';
import { primeFaults } from '@elevenfold/core/sheets';
import { Link } from 'wouter';
import { publishPrimeTeams } from '../api/editors';
import { ActionBar } from '../components/ActionBar';
import { EmptyCard } from '../components/EmptyCard';
import { Icon } from '../components/Icon';
import { Failure, Notice } from '../components/Notice';
import { useSave } from '../state/useSave';
import { SavedTeam } from './SavedTeam';
import { primePath, takesTeams, type PrimeProps } from './usePrime';

export function PrimeTeams({ squad, teams }: PrimeProps) {
  const { match } = squad;
  const publishing = useSave('prime', match.id, publishPrimeTeams, () => 'Published for Prime members');
  const withdrawing = useSave('prime', match.id, publishPrimeTeams, () => 'Withdrawn');
  const unfit = teams.filter((team) => primeFaults(team, squad).length > 0);
  const brokenIds = unfit.filter((team) => team.publishedAt).map(({ id }) => id);
  const readyIds = teams.filter((team) => !team.publishedAt && !unfit.includes(team)).map(({ id }) => id);
  const open = takesTeams(match);

  if (squad.players.length === 0)
    return (
      <EmptyCard icon="people" title="This match has no squad yet">
        <Link to={`/desk/match/${match.id}/squad`} className="button primary">
          Add it on the match desk
        </Link>
      </EmptyCard>
    );

  return (
    <>
      {open ? (
        <div className="row even">
          <Link to={primePath(match, 'upload')} className="button">
            <Icon name="upload" /> Upload teams
          </Link>
          <Link to={primePath(match, 'pick')} className="button">
            <Icon name="plus" /> Pick a team
          </Link>
        </div>
      ) : (
        <Notice>This match {match.featured ? 'has locked' : 'is not featured'}, so it takes no new Prime teams.</Notice>
      )}
      {brokenIds.length > 0 && (
        <Notice
          action={
            <button
              type="button"
              className="button"
              disabled={withdrawing.isPending}
              onClick={() => withdrawing.mutate({ teamIds: brokenIds, published: false })}
            >
              Withdraw {brokenIds.length > 1 ? 'them' : 'it'}
            </button>
          }
        >
          Members can see {counted(brokenIds.length, 'team')} that the XI or a squad change has broken.
        </Notice>
      )}
      <Failure error={withdrawing.error} />
      {teams.length === 0 && (
        <EmptyCard icon="star" title="No Prime teams yet">
          <p>Export teams from the app and upload them, or pick one here. They stay drafts until you publish them.</p>
        </EmptyCard>
      )}
      <div className="columns">
        {teams.map((team, index) => (
          <SavedTeam key={team.id} title={`Team ${index + 1}`} team={team} squad={squad} />
        ))}
      </div>
      {open && readyIds.length > 1 && (
        <ActionBar error={publishing.error}>
          <button
            type="button"
            className="button primary"
            disabled={publishing.isPending}
            onClick={() => publishing.mutate({ teamIds: readyIds, published: true })}
          >
            Publish {readyIds.length} drafts
          </button>
        </ActionBar>
      )}
    </>
  );
}
