import { TEAM_SIZE, listOf, nameOf, type Player } from '@elevenfold/core';
import { xiMiscount } from '@elevenfold/core/sheets';
import { Link } from 'wouter';
import { announceXI } from '../api/desk';
import { ActionBar, DiscardButton } from '../components/ActionBar';
import { ConfirmButton } from '../components/ConfirmButton';
import { EmptyCard } from '../components/EmptyCard';
import { MarkButton, PlayerList, PlayerTick } from '../components/PlayerList';
import { useDraft } from '../state/drafts';
import { useSave } from '../state/useSave';
import { deskPath, sidesOf, type DeskSquad } from './useMatch';

type Place = 'xi' | 'substitute' | 'out';

const savedPlace = ({ inXI, substitute }: Player): Place => (inXI ? 'xi' : substitute ? 'substitute' : 'out');

export function LineupTab({ squad }: { squad: DeskSquad }) {
  const { match } = squad;
  const [moves, setMoves] = useDraft<Record<string, Place>>(`xi/${match.id}`, {});
  const saving = useSave('match', match.id, announceXI, () => {
    setMoves(null);
    return match.xiAnnounced ? 'Line-up saved' : 'XI announced';
  });

  const players = squad.players.filter((player) => !player.withdrawn);
  if (players.length === 0)
    return (
      <EmptyCard icon="people" title="No squad to pick from">
        <Link to={deskPath(match, 'squad')} className="button primary">
          Add the squads
        </Link>
      </EmptyCard>
    );

  const placeOf = (player: Player) => moves[player.id] ?? savedPlace(player);
  const toggle = (player: Player, place: Place) =>
    setMoves({ ...moves, [player.id]: placeOf(player) === place ? 'out' : place });
  const placed = (place: Place) => players.filter((player) => placeOf(player) === place);
  const idsOf = (place: Place) => placed(place).map(({ id }) => id);
  const names = (some: Player[]) => listOf(some.map(({ id }) => nameOf(id, squad)));

  const xi = placed('xi');
  const miscount = xiMiscount(xi, [match.teamA, match.teamB]);
  const joined = xi.filter((player) => !player.inXI);
  const dropped = players.filter((player) => player.inXI && !xi.includes(player));
  const edited = players.some((player) => placeOf(player) !== savedPlace(player));
  const alerts = match.status === 'upcoming' && joined.length > 0;

  return (
    <>
      <p className="detail">Tick {TEAM_SIZE} a side, and mark any named substitutes.</p>
      <div className="columns">
        {sidesOf(squad).map(({ side, members }) => {
          const ticked = members.filter((player) => xi.includes(player)).length;
          return (
            <PlayerList key={side} title={side} tally={`${ticked} of ${TEAM_SIZE}`} done={ticked === TEAM_SIZE}>
              {members
                .filter((player) => !player.withdrawn)
                .map((player) => (
                  <li key={player.id} className="row">
                    <PlayerTick
                      {...{ player, squad }}
                      details={[player.role, `${player.credits} cr`]}
                      ticked={xi.includes(player)}
                      onToggle={() => toggle(player, 'xi')}
                    />
                    <MarkButton
                      text="Sub"
                      name={nameOf(player.id, squad)}
                      pressed={placeOf(player) === 'substitute'}
                      onPress={() => toggle(player, 'substitute')}
                    />
                  </li>
                ))}
            </PlayerList>
          );
        })}
      </div>
      <ActionBar
        error={saving.error}
        status={
          miscount ? `Needs ${TEAM_SIZE} a side: ${miscount}` : edited ? 'Both sides are ready' : 'This XI is announced'
        }
      >
        {edited && <DiscardButton onDiscard={() => setMoves(null)} />}
        <ConfirmButton
          label={match.xiAnnounced ? 'Correct XI' : 'Announce XI'}
          disabled={!edited || miscount !== null || saving.isPending}
          question={match.xiAnnounced ? 'Correct the XI?' : 'Announce the XI?'}
          answer={match.xiAnnounced ? 'Yes, correct' : 'Yes, announce'}
          onConfirm={() => saving.mutate({ xiIds: idsOf('xi'), substituteIds: idsOf('substitute') })}
        >
          {dropped.length > 0 && `In: ${names(joined)}. Out: ${names(dropped)}. `}
          {alerts ? 'Everyone with this match in My Matches gets an alert.' : 'No alert goes out.'}
        </ConfirmButton>
      </ActionBar>
    </>
  );
}
