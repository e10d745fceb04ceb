import Papa from 'papaparse';
import type { Lineup } from '../records/team';
import { TEAM_SIZE } from '../rules/limits';
import { fixtureName, nameOf } from '../rules/names';
import { projectionOf, sumCredits } from '../rules/scoring';
import { byRoleOrder, playersOf, type Fixture, type Squad } from '../rules/squad';

type Labelled = Lineup & { label: string };

function textBlock(team: Labelled, squad: Squad): string {
  const players = playersOf(team, squad).sort(byRoleOrder);
  const seat = (id: string) => (id === team.captainId ? ' (C)' : id === team.vcId ? ' (VC)' : '');
  return [
    `Team ${team.label}: ${fixtureName(squad.match)}`,
    ...players.map(({ id, role }) => `${role} ${nameOf(id, squad)}${seat(id)}`),
    `Credits: ${sumCredits(players)}`,
  ].join('\n');
}

/** A block for each team, with one player a line in the order of entry. */
export const teamsAsText = (teams: readonly Labelled[], squad: Squad): string =>
  teams.map((team) => textBlock(team, squad)).join('\n\n');

export function teamsAsCsv(teams: readonly Labelled[], squad: Squad): string {
  const seats = Array.from({ length: TEAM_SIZE }, (_, seat) => `Player ${seat + 1}`);
  const data = teams.map((team) => {
    const players = playersOf(team, squad).sort(byRoleOrder);
    const ids = [team.captainId, team.vcId, ...players.map(({ id }) => id)];
    return [
      team.label,
      ...ids.map((id) => nameOf(id, squad)),
      sumCredits(players),
      projectionOf(team, squad).toFixed(1),
    ];
  });
  return Papa.unparse(
    { fields: ['Team', 'Captain', 'Vice-captain', ...seats, 'Credits', 'Projection'], data },
    { escapeFormulae: true },
  );
}

export const csvFileName = (match: Fixture): string =>
  `elevenfold-${fixtureName(match)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')
    .slice(0, 60)}.csv`;
