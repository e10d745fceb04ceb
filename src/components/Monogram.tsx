import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { sideColour } from '../theme/colours';
import { initials } from './format';

interface DiscProps {
  letters: string;
  size: number;
  surface: string;
  ink: string;
  /** What a screen reader says for it. Without one, it is decoration. */
  label?: string;
}

/** Letters on a disc. They are sized to the disc, not to the user's text size. */
export function Disc({ letters, size, surface, ink, label }: DiscProps) {
  const { fontFamily } = useTheme().type('tag');
  return (
    <View
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: surface }]}
    >
      <Text allowFontScaling={false} style={{ fontFamily, color: ink, fontSize: size / (1.2 + 0.6 * letters.length) }}>
        {letters}
      </Text>
    </View>
  );
}

export const Monogram = ({ side, match, size }: { side: string; match: { teamA: string }; size: number }) => (
  <Disc
    letters={initials(side)}
    label={side}
    size={size}
    surface={sideColour(side, match)}
    ink={useTheme().colours.paper}
  />
);

export function SeatBadge({ captain, size = 22 }: { captain: boolean; size?: number }) {
  const { colours } = useTheme();
  return captain ? (
    <Disc letters="C" label="Captain" size={size} surface={colours.accent} ink={colours.onAccent} />
  ) : (
    <Disc letters="VC" label="Vice-captain" size={size} surface={colours.text} ink={colours.page} />
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
