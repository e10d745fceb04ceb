import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { Preferences } from '@elevenfold/core';

export const FONT_FILES: Record<`${Preferences['fontFamily']}-${'regular' | 'bold'}`, number> = {
  'system-regular': Inter_400Regular,
  'system-bold': Inter_700Bold,
  'serif-regular': Lora_400Regular,
  'serif-bold': Lora_700Bold,
  'rounded-regular': Nunito_500Medium,
  'rounded-bold': Nunito_800ExtraBold,
};
