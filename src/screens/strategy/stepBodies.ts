import type { ComponentType } from 'react';
import { BandsStep } from './BandsStep';
import { CreditsStep } from './CreditsStep';
import { EngineStep } from './EngineStep';
import { FixedStep } from './FixedStep';
import { LeadersStep } from './LeadersStep';
import { PoolStep } from './PoolStep';
import { SplitStep } from './SplitStep';
import type { Step, StepProps } from './steps';

export const STEP_BODIES: Record<Step, ComponentType<StepProps>> = {
  pool: PoolStep,
  fixed: FixedStep,
  leaders: LeadersStep,
  split: SplitStep,
  credits: CreditsStep,
  bands: BandsStep,
  engine: EngineStep,
};
