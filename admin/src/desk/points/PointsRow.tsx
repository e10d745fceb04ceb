import type { Player } from '@elevenfold/core';
import { pointsIn } from '@elevenfold/core/sheets';
import { useRef, type KeyboardEvent } from 'react';
import { PlayerName } from '../../components/PlayerList';

/** Enter moves down the column, as it does in a spreadsheet. */
function moveOn({ key, currentTarget }: KeyboardEvent<HTMLInputElement>) {
  if (key !== 'Enter') return;
  const inputs = Array.from(document.querySelectorAll<HTMLInputElement>('input.points'));
  inputs[inputs.indexOf(currentTarget) + 1]?.focus();
}

interface Props {
  player: Player;
  name: string;
  text: string;
  onChange: (text: string) => void;
}

export function PointsRow({ player, name, text, onChange }: Props) {
  const input = useRef<HTMLInputElement>(null);
  const points = pointsIn(text);
  const was = player.points !== null && player.points !== points && `was ${player.points}`;

  // A phone's number pad has no minus key.
  function flipSign() {
    onChange(text.startsWith('-') ? text.slice(1) : `-${text}`);
    input.current?.focus();
  }

  return (
    <li>
      <div className="row">
        <PlayerName
          name={name}
          details={[player.role, !player.inXI && (player.substitute ? 'Substitute' : 'Not in the XI'), was]}
        />
        <button
          type="button"
          className="icon-button"
          tabIndex={-1}
          aria-label={`Plus or minus for ${name}`}
          onClick={flipSign}
        >
          ±
        </button>
        <input
          ref={input}
          className="points"
          inputMode="decimal"
          enterKeyHint="next"
          autoComplete="off"
          aria-label={`Points of ${name}`}
          aria-required={player.inXI}
          aria-invalid={typeof points === 'string'}
          placeholder={player.inXI ? '' : 'None'}
          value={text}
          onChange={({ target }) => onChange(target.value)}
          onKeyDown={moveOn}
        />
      </div>
      {typeof points === 'string' && <p className="error">{points}</p>}
    </li>
  );
}
