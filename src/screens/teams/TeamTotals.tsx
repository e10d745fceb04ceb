import { ROLES, countRoles, playersOf, sumCredits, type Lineup, type Squad, type TeamRules } from '@elevenfold/core';
import { Card } from '../../components/Card';
import { initials, percentOf } from '../../components/format';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { ShareBar } from '../../components/ShareBar';

/** A lineup's credits, roles and sides, each in red when it is out of its range. */
export function TeamTotals({ lineup, squad, rules }: { lineup: Lineup; squad: Squad; rules: TeamRules }) {
  const players = playersOf(lineup, squad);
  const credits = sumCredits(players);
  const roles = countRoles(players);
  const counts = [
    ...ROLES.map((role) => ({ name: role, count: roles[role], min: rules.roleMin[role], max: rules.roleMax[role] })),
    ...[squad.match.teamA, squad.match.teamB].map((side) => ({
      name: initials(side),
      count: players.filter(({ realTeam }) => realTeam === side).length,
      min: 0,
      max: rules.maxPerTeam,
    })),
  ];
  return (
    <Card>
      <ShareBar
        label="Credits"
        figure={`${credits} of ${rules.creditMax}`}
        share={percentOf(credits, rules.creditMax)}
        colour={credits > rules.creditMax || credits < rules.creditMin ? 'bad' : 'accent'}
      />
      <Row wrap gap="xs">
        {counts.map(({ name, count, min, max }, index) => (
          <Pill key={index} label={`${name} ${count}`} colour={count < min || count > max ? 'bad' : 'text'} />
        ))}
      </Row>
    </Card>
  );
}
