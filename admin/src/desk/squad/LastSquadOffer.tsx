import { counted, fixtureName } from '@elevenfold/core';
import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { fetchLastSquads, importSquad } from '../../api/desk';
import { Failure } from '../../components/Notice';
import { useSave } from '../../state/useSave';
import { type DeskSquad } from '../useMatch';

export function LastSquadOffer({ squad, side }: { squad: DeskSquad; side: string }) {
  const { id, teamA, teamB } = squad.match;
  const { data, error } = useQuery({ queryKey: ['last-squads', id, teamA, teamB], queryFn: () => fetchLastSquads(id) });
  const reusing = useSave('match', id, importSquad, () => `Squad of ${side} added`);
  const last = data?.squads.find((one) => one.side === side);
  const absence = data ? `${side} has no earlier squad to reuse.` : (error?.message ?? 'Looking for an earlier squad…');
  if (!last) return <li className="detail offer">{absence}</li>;

  return (
    <li className="stack offer">
      <p className="detail">
        {counted(last.rows.length, 'player')} from {fixtureName(last.from)},{' '}
        {dayjs(last.from.startsAt).format('D MMM YYYY')}, with their roles and credits.
      </p>
      <button
        type="button"
        className="button"
        disabled={reusing.isPending}
        onClick={() => reusing.mutate({ rows: last.rows })}
      >
        Reuse last squad
      </button>
      <Failure error={reusing.error} />
    </li>
  );
}
