import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  fill?: boolean;
}

export const Stack = ({ gap = 'md', fill, style, ...props }: Props) => (
  <View style={[gap !== 'none' && { gap: SPACE[gap] }, fill && styles.fill, style]} {...props} />
);

export const Row = ({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }) => (
  <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
