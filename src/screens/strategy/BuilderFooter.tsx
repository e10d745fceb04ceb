import { counted, type Plan, type Squad } from '@elevenfold/core';
import { countTeams, type PlanProblem, type TeamCount } from '@elevenfold/core/engines';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Txt } from '../../components/Txt';
import { useTheme } from '../../context/ThemeContext';
import { STEPS, stepOf, type Step } from './steps';
import type { Generation } from './useGenerate';

// Counting waits for the tap to be drawn, and for a run of taps to end.
const SETTLE_MS = 80;

/** The exact number of teams that fit. It is `stale` while a newer plan is being counted. */
function useTeamCount(plan: Plan, squad: Squad) {
  const [result, setResult] = useState<TeamCount & { plan: Plan }>();
  useEffect(() => {
    const controller = new AbortController();
    const count = () =>
      void countTeams(plan, squad, { signal: controller.signal }).then(
        (found) => setResult({ ...found, plan }),
        () => {},
      );
    const timer = setTimeout(count, SETTLE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [plan, squad]);
  return { total: result?.total, advice: result?.plan === plan ? result.advice : null, stale: result?.plan !== plan };
}

function Progress({ generation: { progress, cancel }, count }: { generation: Generation; count: number }) {
  const { colours } = useTheme();
  const filled = useAnimatedStyle(() => ({ width: `${100 * progress.get()}%` }));
  return (
    <>
      <Txt kind="label" centred>
        Generating {counted(count, 'team')}…
      </Txt>
      <Row gap="md">
        <View
          role="progressbar"
          aria-label="Generating"
          style={[styles.bar, styles.track, { backgroundColor: colours.raised }]}
        >
          <Animated.View style={[styles.bar, filled, { backgroundColor: colours.accent }]} />
        </View>
        <Button look="secondary" label="Cancel" onPress={cancel} />
      </Row>
    </>
  );
}

interface Props {
  plan: Plan;
  squad: Squad;
  step: Step;
  problems: PlanProblem[];
  /** The open step's own problem. */
  blocking: PlanProblem | undefined;
  generation: Generation;
  onStep: (step: Step) => void;
  onGenerate: () => void;
}

export function BuilderFooter({ plan, squad, step, problems, blocking, generation, onStep, onGenerate }: Props) {
  const { total, advice, stale } = useTeamCount(plan, squad);
  if (generation.running) return <Progress generation={generation} count={plan.count} />;

  const problem = blocking ?? problems[0] ?? advice;
  const [previous, next] = [-1, 1].map((way) => STEPS[STEPS.indexOf(step) + way]);
  const where = problem && stepOf(problem) !== step ? `Step ${STEPS.indexOf(stepOf(problem)) + 1}: ` : '';
  return (
    <>
      <Txt
        kind="label"
        centred
        aria-live="polite"
        colour={problem ? (where ? 'warning' : 'bad') : stale ? 'muted' : 'good'}
      >
        {problem ? where + problem.message : total ? counted(total, 'team fits', 'teams fit') : 'Counting…'}
      </Txt>
      <Row>
        <IconButton
          filled
          icon="chevron-back"
          label="Previous step"
          disabled={!previous}
          onPress={() => previous && onStep(previous)}
        />
        {next && (
          <Button grow look="secondary" label="Next" disabled={blocking !== undefined} onPress={() => onStep(next)} />
        )}
        <Button
          grow
          label={`Generate ${plan.count}`}
          disabled={Boolean(problem) && !where}
          onPress={() => (problem ? onStep(stepOf(problem)) : onGenerate())}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: 5 },
  track: { flex: 1 },
});
