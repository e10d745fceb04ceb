import { ROLES, type Match, type Player } from '@elevenfold/core';
import { IconButton } from '../../components/Icon';
import type { CellErrors, Cells } from './cells';

interface Props {
  match: Match;
  /** Absent for a row that is not saved yet. */
  player?: Player;
  /** How screen readers name the row. */
  label: string;
  cells: Cells;
  errors?: CellErrors;
  onChange: (cells: Partial<Cells>) => void;
  onRemove: () => void;
}

export function PlayerCells({ match, player, label, cells, errors = {}, onChange, onRemove }: Props) {
  const frozen = player && match.status !== 'upcoming';
  const moved = player && cells.realTeam !== player.realTeam;
  const otherSide = cells.realTeam === match.teamB ? match.teamA : match.teamB;
  const removal = !player ? 'Remove' : cells.withdrawn ? 'Bring back' : 'Withdraw';
  const cell = (field: Exclude<keyof Cells, 'withdrawn' | 'realTeam'>, heading: string) => ({
    'aria-label': `${heading} of ${label}`,
    'aria-invalid': field in errors,
    value: cells[field],
    onChange: ({ target }: { target: { value: string } }) => onChange({ [field]: target.value }),
  });

  return (
    <li className={`cells ${cells.withdrawn ? 'withdrawn' : ''}`}>
      <div className="row name">
        <input {...cell('name', 'Name')} placeholder="Name" autoComplete="off" autoFocus={!player && !cells.name} />
        {cells.withdrawn && <span className="badge warning">Withdrawn</span>}
      </div>
      <select {...cell('role', 'Role')} disabled={frozen}>
        {ROLES.map((role) => (
          <option key={role}>{role}</option>
        ))}
      </select>
      <span className="unit" data-unit="cr">
        <input {...cell('credits', 'Credits')} inputMode="decimal" disabled={frozen} />
      </span>
      <span className="unit" data-unit="%">
        <input
          {...cell('selectionPct', 'Selection')}
          inputMode="decimal"
          placeholder={player?.selectionEstimated ? `≈${Math.round(player.selectionPct)}` : ''}
        />
      </span>
      <div className="end">
        {player?.inXI ? (
          <span className="badge good">In the XI</span>
        ) : (
          <>
            {(!frozen || moved) && (
              <IconButton
                icon="swap"
                label={`Move ${label} to ${otherSide}`}
                onPress={() => onChange({ realTeam: otherSide })}
              />
            )}
            <IconButton icon={cells.withdrawn ? 'undo' : 'cross'} label={`${removal} ${label}`} onPress={onRemove} />
          </>
        )}
      </div>
      {moved && <p className="detail">Moves to {cells.realTeam}</p>}
      {Object.keys(errors).length > 0 && <p className="error">{Object.values(errors).join('. ')}</p>}
    </li>
  );
}
