import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts, type FontSource } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import type { Platform } from '../platform/platform';
import { openStores, type Stores } from '../store/stores';
import { FONT_FILES } from '../theme/fonts';
import { AppContext } from './AppContext';
import { SessionProvider } from './SessionContext';

void SplashScreen.preventAutoHideAsync();

const FONTS = { ...FONT_FILES, ...(Ionicons.font as Record<string, FontSource>) };

/** Holds the splash until the fonts and the stored settings are in, so that the first paint is already the user's. */
export function AppProvider({ platform, children }: PropsWithChildren<{ platform: Platform }>) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [app, setApp] = useState<(Stores & { platform: Platform }) | Error | null>(null);
  const ready = app !== null && (fontsLoaded || fontError !== null);

  useEffect(() => {
    openStores(platform).then(
      (stores) => setApp({ ...stores, platform }),
      (cause: unknown) => setApp(new Error('The app could not start', { cause })),
    );
  }, [platform]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (app instanceof Error) throw app;
  return (
    ready && (
      <AppContext value={app}>
        <SessionProvider>{children}</SessionProvider>
      </AppContext>
    )
  );
}
