import { TEAM_SIZE, listOf, nameOf, type Player } from '@elevenfold/core';
import { pointsIn } from '@elevenfold/core/sheets';
import { Link } from 'wouter';
import { completeMatch } from '../../api/desk';
import { ActionBar, DiscardButton } from '../../components/ActionBar';
import { ConfirmButton } from '../../components/ConfirmButton';
import { EmptyCard } from '../../components/EmptyCard';
import { Icon } from '../../components/Icon';
import { PlayerList } from '../../components/PlayerList';
import { useSave } from '../../state/useSave';
import { deskPath, sidesOf, type DeskSquad } from '../useMatch';
import { PointsRow } from './PointsRow';
import { usePointsDraft } from './usePointsDraft';

const startersFirst = (a: Player, b: Player) => +b.inXI - +a.inXI || +b.substitute - +a.substitute;

export function PointsTab({ squad }: { squad: DeskSquad }) {
  const { match, players } = squad;
  const completed = match.status === 'completed';
  const [typed, setTyped] = usePointsDraft(match);
  const saving = useSave('match', match.id, completeMatch, () => {
    setTyped(null);
    return completed ? 'Points corrected' : 'Match completed';
  });
  if (!match.xiAnnounced)
    return (
      <EmptyCard icon="people" title="The XI comes first">
        <p>It decides who must have points.</p>
        <Link to={deskPath(match, 'xi')} className="button primary">
          Pick the XI
        </Link>
      </EmptyCard>
    );

  const textOf = (player: Player) => typed[player.id] ?? String(player.points ?? '');
  const pointsOf = (player: Player) => pointsIn(textOf(player));
  const names = (some: Player[]) =>
    listOf(
      some.map(({ id }) => nameOf(id, squad)),
      2,
    );
  const blank = players.filter((player) => player.inXI && pointsOf(player) === null);
  const unreadable = players.filter((player) => typeof pointsOf(player) === 'string');
  const edited = players.some((player) => pointsOf(player) !== player.points);
  const scores = players
    .map((player) => [player.id, pointsOf(player)] as const)
    .filter((score): score is [string, number] => typeof score[1] === 'number')
    .sort((a, b) => b[1] - a[1]);
  const obstacle =
    (unreadable.length > 0 && `Correct the points of ${names(unreadable)}`) ||
    (blank.length > 0 && `Still blank: ${names(blank)}`) ||
    (match.status === 'upcoming' && 'The match can be completed once it has started');

  return (
    <>
      <div className="row spread">
        <p className="detail">A blank is not zero. Leave it only for those who took no part.</p>
        <Link to={deskPath(match, 'points-import')} className="button">
          <Icon name="upload" /> Upload or paste
        </Link>
      </div>
      <div className="columns">
        {sidesOf(squad).map(({ side, members }) => {
          const entered = members.filter((player) => player.inXI && typeof pointsOf(player) === 'number').length;
          return (
            <PlayerList key={side} title={side} tally={`${entered} of ${TEAM_SIZE}`} done={entered === TEAM_SIZE}>
              {members.sort(startersFirst).map((player) => (
                <PointsRow
                  key={player.id}
                  player={player}
                  name={nameOf(player.id, squad)}
                  text={textOf(player)}
                  onChange={(text) => setTyped({ ...typed, [player.id]: text })}
                />
              ))}
            </PlayerList>
          );
        })}
      </div>
      <ActionBar
        error={saving.error}
        status={obstacle || (completed && !edited ? 'These points are saved' : 'Everyone in the XI has points')}
      >
        {edited && <DiscardButton onDiscard={() => setTyped(null)} />}
        <ConfirmButton
          label={completed ? 'Correct points' : 'Complete match'}
          disabled={Boolean(obstacle) || (completed && !edited) || saving.isPending}
          question={completed ? 'Correct the points?' : 'Complete this match?'}
          answer={completed ? 'Yes, correct' : 'Yes, complete'}
          onConfirm={() => saving.mutate(Object.fromEntries(scores))}
        >
          The top scorers are {listOf(scores.slice(0, 3).map(([id, points]) => `${nameOf(id, squad)} (${points})`))}.
          Users will see {completed ? 'new' : 'their'} scores and ranks, and the dream team.
        </ConfirmButton>
      </ActionBar>
    </>
  );
}
