import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '../theme/metrics';

export type TouchProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touch = ({ role = 'button', style, disabled, ...props }: TouchProps) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
