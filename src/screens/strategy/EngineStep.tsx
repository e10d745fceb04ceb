import { ENGINES, ENGINE_NAMES, MAX_BATCH, counted, type Engine } from '@elevenfold/core';
import { Card } from '../../components/Card';
import { FilterBar, Tick } from '../../components/Choices';
import { Stack } from '../../components/Layout';
import { MenuRow, ToggleRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { StepperRow } from '../../components/Stepper';
import { MoreRules } from './MoreRules';
import { PlanSummary } from './PlanSummary';
import { SavePreset } from './SavePreset';
import { StepHeading } from './StepBar';
import type { StepProps } from './steps';
import { isUnexported } from './useGenerate';

const COUNTS = [11, 20, 50, 150, MAX_BATCH].map((value) => ({ value, label: `${value}` }));

const ABOUT: Record<Engine, string> = {
  balanced: 'Holds your captaincy weights and selection bands.',
  ai: 'High projection with little overlap. Holds weights and bands too.',
  classic: 'Every valid team has the same chance.',
  curated: 'Random picks from the best 30% by projection.',
  precision: 'The very highest projections, in order.',
};

export function EngineStep(props: StepProps) {
  const { data, plan, change, replacing, setReplacing } = props;
  const unexported = data.teams.filter(isUnexported).length;
  return (
    <Page>
      <StepHeading step="engine" text="How many teams to make, and how to pick them." />
      <Card>
        <StepperRow
          label="Number of teams"
          min={1}
          max={MAX_BATCH}
          typed
          value={plan.count}
          onChange={(count) => change({ count })}
        />
        <FilterBar label="Usual counts" options={COUNTS} value={plan.count} onChange={(count) => change({ count })} />
        {unexported > 0 && (
          <ToggleRow
            label={`Replace my ${counted(unexported, 'unexported team')}`}
            detail={replacing ? 'They will be deleted.' : 'Off, the new teams are added to them.'}
            on={replacing}
            onChange={setReplacing}
          />
        )}
      </Card>
      <Card title="Engine">
        <Stack gap="sm" role="radiogroup" aria-label="Engine">
          {ENGINES.map((engine) => (
            <MenuRow
              key={engine}
              role="radio"
              aria-checked={engine === plan.engine}
              label={ENGINE_NAMES[engine]}
              detail={ABOUT[engine]}
              end={<Tick checked={engine === plan.engine} />}
              onPress={() => change({ engine })}
            />
          ))}
        </Stack>
      </Card>
      <MoreRules {...props} />
      <PlanSummary {...props} />
      <SavePreset plan={plan} />
    </Page>
  );
}
