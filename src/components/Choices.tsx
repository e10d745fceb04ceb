import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE } from '../theme/metrics';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const optionsOf = <Value extends string>(labels: Record<Value, string>) =>
  Object.entries(labels).map(([value, label]) => ({ value, label })) as Option<Value>[];

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value>;
  onChange: (value: Value) => void;
}

/** A rounded bar with one of its options chosen. */
export function FilterBar<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { colours } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.bar, { backgroundColor: colours.card, borderColor: colours.border }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && { backgroundColor: colours.accent }]}
          >
            <Txt kind="label" colour={chosen ? 'onAccent' : 'muted'} centred>
              {option.label}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

/** A small action that sits in a row of its like. */
export const Chip = ({ label, onPress, icon }: Action & { icon?: IconName }) => (
  <Touch onPress={onPress} style={[styles.chip, { backgroundColor: useTheme().colours.raised }]}>
    {icon && <Icon name={icon} colour="accentText" size={16} />}
    <Txt kind="detail" colour="text" style={styles.chipLabel}>
      {label}
    </Txt>
  </Touch>
);

export const Tick = ({ checked }: { checked: boolean }) => (
  <Icon name={checked ? 'checkmark-circle' : 'ellipse-outline'} colour={checked ? 'accentText' : 'outline'} size={26} />
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: 14, borderWidth: 1 },
  option: { flexGrow: 1, paddingHorizontal: 6, borderRadius: RADIUS.control },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  chipLabel: { flexShrink: 1 },
});
