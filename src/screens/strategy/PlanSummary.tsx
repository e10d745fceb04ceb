import { ROLES, counted, eligiblePlayers, listOf, shortNameOf, type Weight } from '@elevenfold/core';
import { Card } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { STEP_NAMES, type Step, type StepProps } from './steps';

/** The choices of the other six steps, each a way back to its step. */
export function PlanSummary({ data: { squad }, plan, onStep }: StepProps) {
  const names = (ids: readonly string[]) =>
    listOf(
      ids.map((id) => shortNameOf(id, squad)),
      7,
    );
  const leaders = (weights: readonly Weight[]) => names(weights.map(({ playerId }) => playerId));
  const roles = ROLES.map((role) => `${role}\u00a0${[...new Set([plan.roleMin[role], plan.roleMax[role]])].join('–')}`);
  const lines: [Step, string][] = [
    ['pool', `${counted(eligiblePlayers(plan, squad).length, 'player')}${plan.xiOnly ? ', playing XI only' : ''}`],
    ['fixed', names(plan.fixedIds) || 'Nobody'],
    ['leaders', `C: ${leaders(plan.captainWeights) || 'not chosen'}\nVC: ${leaders(plan.vcWeights) || 'any teammate'}`],
    ['split', `${roles.join(', ')}, at most ${plan.maxPerTeam} a side`],
    ['credits', `${plan.creditMin} to ${plan.creditMax}`],
    [
      'bands',
      listOf(
        plan.selBands.map(({ playerId, min, max }) => `${shortNameOf(playerId, squad)} ${min}–${max}%`),
        4,
      ) || 'No bands',
    ],
  ];
  return (
    <Card title="Your strategy">
      {lines.map(([step, detail]) => (
        <MenuRow key={step} label={STEP_NAMES[step]} detail={detail} onPress={() => onStep(step)} />
      ))}
    </Card>
  );
}
