import { StyleSheet, View } from 'react-native';
import { Stack } from '../../components/Layout';
import { Disc } from '../../components/Monogram';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { useTheme } from '../../context/ThemeContext';
import { SPACE, TARGET } from '../../theme/metrics';
import { STEPS, STEP_NAMES, type Step } from './steps';

/** Any step is one tap away, but a step with a problem lets nobody past it. */
export function StepBar({ step, blocked, onStep }: { step: Step; blocked: boolean; onStep: (step: Step) => void }) {
  const { colours } = useTheme();
  const current = STEPS.indexOf(step);
  return (
    <View style={[styles.bar, { backgroundColor: colours.card }]}>
      <View style={[styles.line, { backgroundColor: colours.border }]} />
      <View role="tablist" style={styles.steps}>
        {STEPS.map((each, index) => (
          <Touch
            key={each}
            role="tab"
            aria-label={`Step ${index + 1}: ${STEP_NAMES[each]}`}
            aria-selected={each === step}
            disabled={blocked && index > current}
            onPress={() => onStep(each)}
            style={styles.step}
          >
            <Disc
              letters={`${index + 1}`}
              size={each === step ? 32 : 26}
              surface={each === step ? colours.accent : colours.raised}
              ink={each === step ? colours.onAccent : colours.text}
            />
          </Touch>
        ))}
      </View>
    </View>
  );
}

export const StepHeading = ({ step, text }: { step: Step; text: string }) => (
  <Stack gap="none">
    <Txt kind="title" role="heading">
      {STEP_NAMES[step]}
    </Txt>
    <Txt kind="detail">{text}</Txt>
  </Stack>
);

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingHorizontal: SPACE.sm, paddingVertical: 2 },
  line: { position: 'absolute', left: TARGET / 2 + SPACE.sm, right: TARGET / 2 + SPACE.sm, height: 2 },
  steps: { flexDirection: 'row', justifyContent: 'space-between' },
  step: { alignItems: 'center' },
});
