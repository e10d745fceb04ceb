import type { Preferences } from '@elevenfold/core';
import { coloursFor } from './colours';

const TYPE = {
  display: [28, 'bold'],
  title: [20, 'bold'],
  heading: [16, 'bold'],
  body: [15, 'regular'],
  label: [14, 'bold'],
  detail: [13, 'regular'],
  tag: [11.5, 'bold'],
} as const;
export type TypeStyle = keyof typeof TYPE;

export function buildTheme(
  { accent, fontFamily, fontScale }: Pick<Preferences, 'accent' | 'fontFamily' | 'fontScale'>,
  dark: boolean,
) {
  return {
    dark,
    fontScale,
    colours: coloursFor(dark, accent),
    type: (style: TypeStyle) => {
      const [size, weight] = TYPE[style];
      return {
        fontFamily: `${fontFamily}-${weight}`,
        fontSize: size * fontScale,
        lineHeight: Math.round(size * fontScale * 1.36),
      };
    },
  };
}
