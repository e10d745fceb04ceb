import type { DeskPrimeTeam } from '@elevenfold/core/api/staff';
import { primeFaults } from '@elevenfold/core/sheets';
import { Link } from 'wouter';
import { deletePrimeTeam, publishPrimeTeams } from '../api/editors';
import { ConfirmButton } from '../components/ConfirmButton';
import { Failure, Notice } from '../components/Notice';
import { useSave } from '../state/useSave';
import { TeamCard } from './TeamCard';
import { primePath, takesTeams, type PrimeProps } from './usePrime';

export function SavedTeam({ title, team, squad }: Pick<PrimeProps, 'squad'> & { title: string; team: DeskPrimeTeam }) {
  const { match } = squad;
  const published = team.publishedAt !== null;
  const faults = primeFaults(team, squad);
  const publishing = useSave(
    'prime',
    match.id,
    publishPrimeTeams,
    () => `${title} ${published ? 'withdrawn' : 'published'}`,
  );
  const deleting = useSave('prime', match.id, deletePrimeTeam, () => 'Team deleted');

  return (
    <TeamCard
      {...{ title, team, squad }}
      badge={<span className={`badge ${published ? 'good' : ''}`}>{published ? 'Published' : 'Draft'}</span>}
    >
      {faults.length > 0 && <Notice>{faults.join('. ')}.</Notice>}
      <Failure error={publishing.error ?? deleting.error} />
      <div className="row even">
        {!published && (
          <ConfirmButton
            label="Delete"
            look="danger"
            disabled={deleting.isPending}
            question={`Delete ${title}?`}
            answer="Yes, delete"
            onConfirm={() => deleting.mutate(team.id)}
          >
            Members who copied it keep their copies.
          </ConfirmButton>
        )}
        <Link to={primePath(match, 'pick', team.id)} className="button">
          Edit
        </Link>
        <button
          type="button"
          className={`button ${published ? '' : 'primary'}`}
          disabled={publishing.isPending || (!published && (faults.length > 0 || !takesTeams(match)))}
          onClick={() => publishing.mutate({ teamIds: [team.id], published: !published })}
        >
          {published ? 'Withdraw' : 'Publish'}
        </button>
      </div>
    </TeamCard>
  );
}
