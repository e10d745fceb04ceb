import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Colour } from '../theme/colours';
import { RADIUS, SPACE } from '../theme/metrics';
import { Row } from './Layout';
import { Txt } from './Txt';

export const Pill = ({ label, colour = 'muted' }: { label: string; colour?: Colour }) => (
  <Txt kind="tag" colour={colour} style={[styles.pill, { backgroundColor: useTheme().colours.raised }]}>
    {label}
  </Txt>
);

/** A row of figures, each over its name. */
export function CountPills({ counts }: { counts: Record<string, string | number> }) {
  const { colours } = useTheme();
  return (
    <Row wrap>
      {Object.entries(counts).map(([name, value]) => (
        <View
          key={name}
          accessible
          testID={`count-${name}`}
          style={[styles.count, { backgroundColor: colours.card, borderColor: colours.border }]}
        >
          <Txt kind="heading" colour="accentText">
            {value}
          </Txt>
          <Txt kind="detail">{name}</Txt>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
