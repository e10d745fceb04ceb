import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Colour } from '../theme/colours';
import { RADIUS, SPACE } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

const LOOKS = {
  primary: ['accent', 'onAccent'],
  secondary: ['raised', 'text'],
  danger: ['danger', 'paper'],
  link: ['clear', 'accentText'],
  noticeLink: ['clear', 'onNotice'],
} satisfies Record<string, [surface: Colour, ink: Colour]>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares the spare room of its row. */
  grow?: boolean;
}

export function Button({ label, onPress, look = 'primary', icon, disabled, busy, grow }: Props) {
  const { colours } = useTheme();
  const [surface, ink] = LOOKS[disabled && look === 'primary' ? 'secondary' : look];
  return (
    <Touch
      onPress={onPress}
      disabled={disabled || busy}
      style={[styles.button, grow && styles.grow, { backgroundColor: colours[surface] }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} colour={ink} size={18} />
      )}
      <Txt kind="label" colour={ink} centred style={styles.label}>
        {label}
      </Txt>
    </Touch>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  colour,
  filled,
  disabled,
}: Action & { icon: IconName; colour?: Colour; filled?: boolean; disabled?: boolean }) {
  const { colours } = useTheme();
  return (
    <Touch
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.icon, filled && { backgroundColor: colours.raised }]}
    >
      <Icon name={icon} colour={colour} size={22} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', borderRadius: RADIUS.control },
});
