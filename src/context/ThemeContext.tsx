import { DEFAULT_PREFERENCES, type Preferences } from '@elevenfold/core';
import { ACCOUNT_SCOPE } from '@elevenfold/core/sync';
import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { EMPTY_BOOK, liveRecords } from '../store/book';
import { buildTheme } from '../theme/theme';
import { useSession } from './SessionContext';

export const ThemeContext = createContext(buildTheme(DEFAULT_PREFERENCES, true));

export const useTheme = () => useContext(ThemeContext);

/** The synced settings or, until they have reached this device, those that came with the sign-in. */
export function usePreferences(): Preferences {
  const { user, workspace } = useSession();
  return (
    useStore(workspace.library.state, ({ books }) => liveRecords(books[ACCOUNT_SCOPE] ?? EMPTY_BOOK, 'settings')[0]) ??
    user
  );
}

export function UserTheme({ children }: PropsWithChildren) {
  const { theme, accent, fontFamily, fontScale } = usePreferences();
  const system = useColorScheme();
  const dark = (theme === 'system' ? system : theme) === 'dark';
  const value = useMemo(
    () => buildTheme({ accent, fontFamily, fontScale }, dark),
    [accent, fontFamily, fontScale, dark],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}
