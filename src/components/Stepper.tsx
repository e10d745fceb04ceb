import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { IconButton } from './Button';
import { Input } from './Input';
import { Row } from './Layout';
import { Txt } from './Txt';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  /** What a tap adds or takes. */
  step?: number;
  /** The number can also be typed. */
  typed?: boolean;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step = 1, typed, onChange }: Props) {
  const { fontScale } = useTheme();
  const [typing, setTyping] = useState<{ text: string; value: number } | null>(null);
  const within = (number: number) => Math.min(max, Math.max(min, number));

  function type(text: string): void {
    const number = Number(text.replace(',', '.'));
    if (Number.isNaN(number)) return;
    const grain = Math.min(step, 1);
    const taken = within(Math.round(number / grain) * grain);
    // What is shown is what counts, except while the number may still be growing toward the minimum.
    setTyping(taken === number || number < min ? { text, value: taken } : null);
    onChange(taken);
  }

  return (
    <Row gap="xs">
      <IconButton
        filled
        icon="remove"
        label={`${label}: less`}
        disabled={value <= min}
        onPress={() => onChange(within(value - step))}
      />
      {typed ? (
        <Input
          aria-label={label}
          inputMode={step < 1 ? 'decimal' : 'numeric'}
          returnKeyType="done"
          selectTextOnFocus
          value={typing?.value === value ? typing.text : `${value}`}
          onChangeText={type}
          onBlur={() => setTyping(null)}
          style={[styles.input, { width: 58 * fontScale }]}
        />
      ) : (
        <Txt kind="heading" centred aria-live="polite" style={{ minWidth: 22 * fontScale }}>
          {value}
        </Txt>
      )}
      <IconButton
        filled
        icon="add"
        label={`${label}: more`}
        disabled={value >= max}
        onPress={() => onChange(within(value + step))}
      />
    </Row>
  );
}

export const StepperRow = (props: Props) => (
  <Row>
    <Txt kind="label" fill>
      {props.label}
    </Txt>
    <Stepper {...props} />
  </Row>
);

const styles = StyleSheet.create({ input: { textAlign: 'center', paddingHorizontal: 0 } });
