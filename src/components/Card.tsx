import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE } from '../theme/metrics';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props extends PropsWithChildren {
  title?: string;
  /** Gives it the accent's border. */
  pinned?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ title, pinned, onPress, style, children, testID }: Props) {
  const { colours } = useTheme();
  const Box = onPress ? Touch : View;
  return (
    <Box
      testID={testID}
      {...(onPress && { onPress })}
      style={[
        styles.card,
        { backgroundColor: colours.card, borderColor: pinned ? colours.accent : colours.border },
        style,
      ]}
    >
      {title !== undefined && (
        <Txt kind="heading" role="heading">
          {title}
        </Txt>
      )}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: SPACE.sm, borderRadius: RADIUS.card, borderWidth: 1, justifyContent: 'flex-start' },
});
