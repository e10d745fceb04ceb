import { BASE_LIMITS, ROLES, TEAM_SIZE, countRoles, countedRole, eligiblePlayers } from '@elevenfold/core';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Stepper, StepperRow } from '../../components/Stepper';
import { Txt } from '../../components/Txt';
import { StepHeading } from './StepBar';
import type { StepProps } from './steps';

export function SplitStep({ data, plan, change }: StepProps) {
  const { roleMin, roleMax } = plan;
  const inPool = countRoles(eligiblePlayers(plan, data.squad));
  return (
    <Page>
      <StepHeading step="split" text="The fewest and the most of each role in a team." />
      {ROLES.map((role) => {
        const range = { min: BASE_LIMITS.roleMin[role], max: BASE_LIMITS.roleMax[role] };
        const limit = (min: number, max: number) =>
          change({ roleMin: { ...roleMin, [role]: min }, roleMax: { ...roleMax, [role]: max } });
        return (
          <Card key={role}>
            <Row>
              <Txt kind="heading" fill>
                {role}
              </Txt>
              <Txt kind="detail">{countedRole(inPool[role], role)} in the pool</Txt>
            </Row>
            <Row>
              <Stepper
                label={`Fewest ${role}`}
                {...range}
                value={roleMin[role]}
                onChange={(min) => limit(min, Math.max(min, roleMax[role]))}
              />
              <Txt kind="detail" fill centred>
                to
              </Txt>
              <Stepper
                label={`Most ${role}`}
                {...range}
                value={roleMax[role]}
                onChange={(max) => limit(Math.min(max, roleMin[role]), max)}
              />
            </Row>
          </Card>
        );
      })}
      <Card>
        <StepperRow
          label="Most from one side"
          min={Math.ceil(TEAM_SIZE / 2)}
          max={BASE_LIMITS.maxPerTeam}
          value={plan.maxPerTeam}
          onChange={(maxPerTeam) => change({ maxPerTeam })}
        />
      </Card>
    </Page>
  );
}
