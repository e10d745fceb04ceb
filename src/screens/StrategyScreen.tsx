import { defaultPlan, namesOnlyPlayersOf, planSchema, type Plan, type Squad } from '@elevenfold/core';
import { validatePlan } from '@elevenfold/core/engines';
import { zodResolver } from '@hookform/resolvers/zod';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { LockedNotice } from '../components/MatchNotices';
import { Page } from '../components/Page';
import { useNote, type Note } from '../hooks/useNote';
import { useToast } from '../hooks/useToast';
import type { Notes } from '../store/notes';
import { BuilderFooter } from './strategy/BuilderFooter';
import { QuickStartSheet } from './strategy/QuickStartSheet';
import { StepBar } from './strategy/StepBar';
import { STEP_BODIES } from './strategy/stepBodies';
import { stepOf, type Step, type StepProps } from './strategy/steps';
import { useGenerate } from './strategy/useGenerate';

/** A draft from before the announcement is narrowed to the XI, or it would make teams that need repair at once. */
function openingPlan(draft: Notes['draft'] | null, squad: Squad): Plan {
  if (!draft || !namesOnlyPlayersOf(draft.plan, squad)) return defaultPlan(squad);
  return squad.match.xiAnnounced && !draft.xiAnnounced ? { ...draft.plan, xiOnly: true } : draft.plan;
}

function Builder({ data, route, draft: { kept, keep } }: MatchProps<'Strategy'> & { draft: Note<'draft'> }) {
  const { match, squad } = data;
  const { toast } = useToast();
  const { control, getValues, setValue, reset, handleSubmit } = useForm({
    resolver: zodResolver(planSchema),
    defaultValues: openingPlan(kept, squad),
  });
  const plan = useWatch({ control }) as Plan;
  const [step, setStep] = useState<Step>(kept?.step ?? 'pool');
  const [choosingStart, setChoosingStart] = useState(Boolean(route.params.quickStart));
  const [replacing, setReplacing] = useState(false);
  const generation = useGenerate(data);
  const problems = useMemo(() => validatePlan(plan, squad), [plan, squad]);
  const blocking = problems.find((problem) => stepOf(problem) === step);

  const [xiAnnounced] = useState(match.xiAnnounced);
  useEffect(() => keep({ plan, step, xiAnnounced }), [keep, plan, step, xiAnnounced]);

  const change: StepProps['change'] = (given) => {
    const choices = typeof given === 'function' ? given(getValues() as Plan) : given;
    for (const name of Object.keys(choices) as (keyof Plan)[]) setValue(name, choices[name]);
  };

  function startFrom(name: string, start: Plan): void {
    reset(start);
    setStep(start.captainWeights.length > 0 ? 'engine' : 'pool');
    setChoosingStart(false);
    if (plan.captainWeights.length > 0) toast(`Now using “${name}”`, () => reset(plan));
  }

  // The step bar answers a tap at once, and the step's long list follows.
  const Body = STEP_BODIES[useDeferredValue(step)];
  const generate = () => void handleSubmit((valid) => generation.start(valid, replacing))();
  return (
    <MatchFrame
      title="New strategy"
      match={match}
      action={{ icon: 'flash-outline', label: 'Quick start', onPress: () => setChoosingStart(true) }}
      footer={
        <BuilderFooter
          {...{ plan, squad, step, problems, blocking, generation }}
          onStep={setStep}
          onGenerate={generate}
        />
      }
    >
      <StepBar step={step} blocked={blocking !== undefined} onStep={setStep} />
      <Body {...{ data, plan, change, replacing, setReplacing }} onStep={setStep} />
      {choosingStart && (
        <QuickStartSheet plan={plan} squad={squad} onChoose={startFrom} onClose={() => setChoosingStart(false)} />
      )}
    </MatchFrame>
  );
}

export const StrategyScreen = withMatch(function Strategy(props: MatchProps<'Strategy'>) {
  const { match, locked } = props.data;
  const draft = useNote(match.id, 'draft');
  if (draft && !locked) return <Builder {...props} draft={draft} />;
  return (
    <MatchFrame title="New strategy" match={match}>
      <Page>{locked && <LockedNotice />}</Page>
    </MatchFrame>
  );
});
