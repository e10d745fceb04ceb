import { BASE_LIMITS } from '@elevenfold/core';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Choices';
import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { StepperRow } from '../../components/Stepper';
import { StepHeading } from './StepBar';
import type { StepProps } from './steps';

const RANGE = { min: BASE_LIMITS.creditMin, max: BASE_LIMITS.creditMax, step: 0.5, typed: true };
const FLOORS = [RANGE.min, 85, 90, 95];

export const CreditsStep = ({ plan, change }: StepProps) => (
  <Page>
    <StepHeading step="credits" text="What a team may cost. A minimum keeps the cheapest teams out." />
    <Card>
      <StepperRow
        label="Minimum credits"
        {...RANGE}
        value={plan.creditMin}
        onChange={(creditMin) => change({ creditMin })}
      />
      <StepperRow
        label="Maximum credits"
        {...RANGE}
        value={plan.creditMax}
        onChange={(creditMax) => change({ creditMax })}
      />
    </Card>
    <Row wrap>
      {FLOORS.map((creditMin) => (
        <Chip
          key={creditMin}
          label={creditMin > 0 ? `${creditMin} to ${RANGE.max}` : 'Any'}
          onPress={() => change({ creditMin, creditMax: RANGE.max })}
        />
      ))}
    </Row>
  </Page>
);
