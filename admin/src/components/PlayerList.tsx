import { nameOf, type Player, type Squad } from '@elevenfold/core';
import type { ReactNode } from 'react';

/** A card of player rows, under a heading that stays in view while they scroll. */
export const PlayerList = ({
  title,
  tally,
  done,
  children,
}: {
  title: string;
  tally: string;
  done?: boolean;
  children: ReactNode;
}) => (
  <section className="card players" aria-label={title}>
    <div className="row spread">
      <h2>{title}</h2>
      <span className={`badge ${done ? 'good' : ''}`}>{tally}</span>
    </div>
    <ul>{children}</ul>
  </section>
);

export const PlayerName = ({ name, details }: { name: string; details: (string | false | undefined)[] }) => (
  <span className="caption">
    <b>{name}</b> <span className="detail">{details.filter(Boolean).join(' · ')}</span>
  </span>
);

interface TickProps {
  player: Player;
  squad: Squad;
  details: (string | false)[];
  ticked: boolean;
  onToggle: () => void;
}

export const PlayerTick = ({ player, squad, details, ticked, onToggle }: TickProps) => (
  <label className="tick">
    <input type="checkbox" checked={ticked} onChange={onToggle} />
    <PlayerName name={nameOf(player.id, squad)} details={details} />
  </label>
);

interface MarkProps {
  text: string;
  /** Whom the mark is for. */
  name: string;
  pressed: boolean;
  onPress: () => void;
}

export const MarkButton = ({ text, name, pressed, onPress }: MarkProps) => (
  <button type="button" className="chip" aria-label={`${text}: ${name}`} aria-pressed={pressed} onClick={onPress}>
    {text}
  </button>
);
