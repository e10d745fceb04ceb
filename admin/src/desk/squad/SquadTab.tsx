import { MAX_SQUAD, counted, nameOf } from '@elevenfold/core';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { Link } from 'wouter';
import { editSquad } from '../../api/desk';
import { ActionBar, DiscardButton } from '../../components/ActionBar';
import { Form } from '../../components/Form';
import { Icon } from '../../components/Icon';
import { PlayerList } from '../../components/PlayerList';
import { useDraft } from '../../state/drafts';
import { useSave } from '../../state/useSave';
import { deskPath, sidesOf, type DeskSquad } from '../useMatch';
import { LastSquadOffer } from './LastSquadOffer';
import { PlayerCells } from './PlayerCells';
import { cellsOf, reviewDraft, type Cells, type SquadDraft } from './cells';

const NEW_PLAYER = { name: '', role: 'BAT', credits: '', selectionPct: '', withdrawn: false } as const;

function guidance({ match, players }: DeskSquad): string {
  if (players.length === 0) return 'No squads yet. One sheet can hold both sides.';
  if (match.status !== 'upcoming') return 'Credits, roles and sides froze at the lock.';
  return `Edit any cell.${players.some((player) => player.selectionEstimated) ? ' ≈ marks an estimate.' : ''}`;
}

export function SquadTab({ squad }: { squad: DeskSquad }) {
  const { match, players } = squad;
  const [draft, setDraft] = useDraft<SquadDraft>(`squad/${match.id}`, { changed: {}, added: {} });
  const [tried, setTried] = useState(false);
  const saving = useSave('match', match.id, editSquad, () => {
    reset();
    return 'Squad saved';
  });
  const { edit, errors } = reviewDraft(draft, squad);
  const touched = edit.changed.length + edit.added.length + errors.size;
  const newRows = Object.entries(draft.added);
  const nextKey = Math.max(0, ...newRows.map(([key]) => Number(key))) + 1;

  const errorsOf = (key: string) => (tried ? errors.get(key) : undefined);
  const change = (id: string, cells: Partial<Cells>) =>
    setDraft({ ...draft, changed: { ...draft.changed, [id]: { ...draft.changed[id], ...cells } } });
  const setNewRow = (key: string | number, cells: Cells) =>
    setDraft({ ...draft, added: { ...draft.added, [key]: cells } });
  const dropNewRow = (gone: string) =>
    setDraft({ ...draft, added: Object.fromEntries(newRows.filter(([key]) => key !== gone)) });

  function reset() {
    setDraft(null);
    setTried(false);
  }

  function save() {
    flushSync(() => setTried(true));
    if (errors.size > 0) document.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
    else saving.mutate(edit);
  }

  return (
    <Form onSubmit={save}>
      <div className="row spread">
        <p className="detail">{guidance(squad)}</p>
        <Link to={deskPath(match, 'squad-import')} className={`button ${players.length === 0 ? 'primary' : ''}`}>
          <Icon name="upload" /> Upload or paste
        </Link>
      </div>
      <div className="columns">
        {sidesOf(squad).map(({ side, members }) => (
          <PlayerList
            key={side}
            title={side}
            tally={counted(members.filter((player) => !player.withdrawn).length, 'player')}
          >
            {members.length === 0 && <LastSquadOffer squad={squad} side={side} />}
            {members.map((player) => (
              <PlayerCells
                key={player.id}
                {...{ match, player }}
                label={nameOf(player.id, squad)}
                cells={cellsOf(player, draft)}
                errors={errorsOf(player.id)}
                onChange={(cells) => change(player.id, cells)}
                onRemove={() => change(player.id, { withdrawn: !cellsOf(player, draft).withdrawn })}
              />
            ))}
            {newRows
              .filter(([, cells]) => (cells.realTeam === match.teamB) === (side === match.teamB))
              .map(([key, cells]) => (
                <PlayerCells
                  key={key}
                  {...{ match, cells }}
                  label={`new player ${key}`}
                  errors={errorsOf(key)}
                  onChange={(next) => setNewRow(key, { ...cells, realTeam: side, ...next })}
                  onRemove={() => dropNewRow(key)}
                />
              ))}
            {players.length + newRows.length < MAX_SQUAD && (
              <li>
                <button
                  type="button"
                  className="link"
                  onClick={() => setNewRow(nextKey, { ...NEW_PLAYER, realTeam: side })}
                >
                  <Icon name="plus" /> Add a player
                </button>
              </li>
            )}
          </PlayerList>
        ))}
      </div>
      {touched > 0 && (
        <ActionBar
          error={saving.error}
          status={tried && errors.size > 0 ? `${counted(errors.size, 'row')} to correct` : undefined}
        >
          <DiscardButton onDiscard={reset} />
          <button className="button primary" disabled={saving.isPending}>
            Save {counted(touched, 'player')}
          </button>
        </ActionBar>
      )}
    </Form>
  );
}
