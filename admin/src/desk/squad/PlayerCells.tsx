import { ROLES, type Match, type Player } from '@elevenfold/core';
import { Icon } from '../../components/Icon';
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
  const removal = !player ? 'Remove' : cells.withdrawn ? 'Bring back' : 'Withdraw';
  const cell = (field: Exclude<keyof Cells, 'withdrawn'>, heading: string) => ({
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
      <select {...cell('realTeam', 'Side')} disabled={frozen || player?.inXI}>
        <option value={match.teamA}>{match.teamA}</option>
        <option value={match.teamB}>{match.teamB}</option>
      </select>
      <select {...cell('role', 'Role')} disabled={frozen}>
        {ROLES.map((role) => (
          <option key={role}>{role}</option>
        ))}
      </select>
      <span className="unit" data-unit="cr">
        <input {...cell('credits', 'Credits')} inputMode="decimal" disabled={frozen} />
      </span>
      <span className="unit selection" data-unit="%">
        <input
          {...cell('selectionPct', 'Selection')}
          inputMode="decimal"
          placeholder={player?.selectionEstimated ? `≈${Math.round(player.selectionPct)}` : ''}
        />
      </span>
      {player?.inXI ? (
        <span className="badge good end">XI</span>
      ) : (
        <button
          type="button"
          className="icon-button end"
          title={removal}
          aria-label={`${removal} ${label}`}
          onClick={onRemove}
        >
          <Icon name={cells.withdrawn ? 'undo' : 'cross'} />
        </button>
      )}
      {Object.keys(errors).length > 0 && <p className="error">{Object.values(errors).join('. ')}</p>}
    </li>
  );
}
