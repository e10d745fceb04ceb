import { Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Colour } from '../theme/colours';
import type { TypeStyle } from '../theme/theme';

interface Props extends TextProps {
  kind?: TypeStyle;
  colour?: Colour;
  centred?: boolean;
  /** Takes the room that is left in a row, and wraps within it. */
  fill?: boolean;
}

// The phone's own text size applies on top of the app's, up to this much in all.
const LARGEST_SCALE = 1.6;

export function Txt({ kind = 'body', colour, centred, fill, style, ...props }: Props) {
  const { type, colours, fontScale } = useTheme();
  const color = colours[colour ?? (kind === 'detail' ? 'muted' : 'text')];
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SCALE / fontScale}
      style={[type(kind), { color }, centred && { textAlign: 'center' }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}
