import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { SPACE } from '../theme/metrics';
import type { ChoiceProps } from './Choices';
import { Icon } from './Icon';
import { useInputBox } from './Input';
import { Stack } from './Layout';
import { Touch } from './Touch';
import { Txt } from './Txt';

/** One choice from a long list, with the platform's own picker: a wheel that folds out on iOS, a menu elsewhere. */
export function Select<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { colours } = useTheme();
  const box = [useInputBox(), styles.box];
  const [unfolded, setUnfolded] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const face = (
    <>
      <Txt fill numberOfLines={1} aria-hidden={!isWheel}>
        {options.find((option) => option.value === value)?.label}
      </Txt>
      <Icon name="chevron-down" colour="muted" />
    </>
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      itemStyle={{ color: colours.text }}
      style={!isWheel && styles.overlay}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  return (
    <Stack gap="xs">
      <Txt kind="label">{label}</Txt>
      {isWheel ? (
        <Touch aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={box}>
          {face}
        </Touch>
      ) : (
        <View style={box}>
          {face}
          {picker}
        </View>
      )}
      {isWheel && unfolded && picker}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  // The picker lies unseen over our own face, which follows the theme, and takes its taps.
  overlay: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0 },
});
