import { ENGINE_NAMES } from '@elevenfold/core';
import { usesShares } from '@elevenfold/core/engines';
import { Notice } from '../../components/Notice';
import type { StepProps } from './steps';

export const SHARE_ENGINES = 'Balanced and AI';

/** Says when the chosen engine would ignore something, and offers one that does not. */
export const EngineHint = ({ plan, change, what }: Pick<StepProps, 'plan' | 'change'> & { what: string }) =>
  !usesShares(plan.engine) && (
    <Notice
      title={`${ENGINE_NAMES[plan.engine]} does not use ${what}`}
      action={{ label: 'Switch to Balanced', onPress: () => change({ engine: 'balanced' }) }}
    />
  );
