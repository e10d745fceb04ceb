import { ROLES, byRoleOrder, isNotPlaying, nameOf, playersOf, sumCredits, type Squad } from '@elevenfold/core';
import type { NewPrimeTeam } from '@elevenfold/core/api/staff';
import type { ReactNode } from 'react';

interface Props {
  title: string;
  team: NewPrimeTeam;
  squad: Squad;
  badge?: ReactNode;
  children?: ReactNode;
}

export function TeamCard({ title, team, squad, badge, children }: Props) {
  const { match } = squad;
  const players = playersOf(team, squad).sort(byRoleOrder);
  const split = [match.teamA, match.teamB].map(
    (side) => `${side} ${players.filter((player) => player.realTeam === side).length}`,
  );
  return (
    <article className="card stack" aria-label={title}>
      <div>
        <div className="row spread">
          <h2>{title}</h2>
          {badge}
        </div>
        <p className="detail">{[`${sumCredits(players)} credits`, ...split].join(' · ')}</p>
      </div>
      <dl className="eleven">
        {ROLES.map((role) => (
          <div key={role}>
            <dt>{role}</dt>
            <dd>
              {players
                .filter((player) => player.role === role)
                .map((player) => (
                  <span key={player.id} className={isNotPlaying(player, match) ? 'absent' : ''}>
                    {nameOf(player.id, squad)} {player.id === team.captainId && <b className="badge gold">C</b>}
                    {player.id === team.vcId && <b className="badge gold">VC</b>}
                  </span>
                ))}
            </dd>
          </div>
        ))}
      </dl>
      {team.note && <blockquote className="message">{team.note}</blockquote>}
      {children}
    </article>
  );
}
