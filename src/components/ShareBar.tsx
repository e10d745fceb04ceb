import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Colour } from '../theme/colours';
import { SPACE } from '../theme/metrics';
import { Row } from './Layout';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  label: string;
  figure: string;
  /** The bar's length, the tick's place and the band's ends are all percentages. */
  share: number;
  tick?: number;
  band?: { min: number; max: number } | null;
  detail?: string;
  colour?: Colour;
  onPress?: () => void;
}

export function ShareBar({ label, figure, share, tick, band, detail, colour = 'accent', onPress }: Props) {
  const { colours } = useTheme();
  const Box = onPress ? Touch : View;
  return (
    <Box {...(onPress && { onPress })} style={styles.box}>
      <Row>
        <Txt kind="label" fill>
          {label}
        </Txt>
        <Txt kind="label">{figure}</Txt>
      </Row>
      <View style={[styles.track, { backgroundColor: colours.raised }]}>
        <View
          style={[styles.track, { width: `${Math.max(0, Math.min(100, share))}%`, backgroundColor: colours[colour] }]}
        />
        {band && (
          <View
            style={[styles.band, { left: `${band.min}%`, width: `${band.max - band.min}%`, borderColor: colours.good }]}
          />
        )}
        {tick !== undefined && <View style={[styles.tick, { left: `${tick}%`, backgroundColor: colours.text }]} />}
      </View>
      {detail !== undefined && <Txt kind="detail">{detail}</Txt>}
    </Box>
  );
}

const styles = StyleSheet.create({
  box: { gap: 6, paddingVertical: SPACE.xs },
  track: { height: 8, borderRadius: 4 },
  band: { position: 'absolute', top: -4, bottom: -4, minWidth: 4, borderWidth: 2, borderRadius: 4 },
  tick: { position: 'absolute', top: -3, bottom: -3, width: 2 },
});
