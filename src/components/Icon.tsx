import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../context/ThemeContext';
import type { Colour } from '../theme/colours';

export type IconName = keyof typeof Ionicons.glyphMap;

export const Icon = ({ name, colour = 'text', size = 20 }: { name: IconName; colour?: Colour; size?: number }) => (
  <Ionicons aria-hidden name={name} size={size} color={useTheme().colours[colour]} />
);
