import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import type { Refresh } from '../hooks/useRefresh';
import { SPACE } from '../theme/metrics';
import { Header, type HeaderProps } from './Header';
import { Stack } from './Layout';
import { Banners } from './StatusSigns';
import { ToastHost } from './ToastHost';

export interface ScreenFrameProps extends HeaderProps, PropsWithChildren {
  /** Keeps the main action in reach. */
  footer?: ReactNode;
}

export function Screen({ footer, children, ...header }: ScreenFrameProps) {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  // Home's screens have no title, and their tab bar already keeps clear of the home bar.
  const clearance = header.title === undefined ? 0 : bottom;
  return (
    <View style={[styles.fill, { backgroundColor: colours.page, paddingBottom: footer ? 0 : clearance }]}>
      <Header {...header} />
      <Banners />
      <View style={styles.fill}>
        {children}
        <ToastHost />
      </View>
      {footer && (
        <Stack
          gap="sm"
          style={[
            styles.footer,
            { backgroundColor: colours.card, borderColor: colours.border, paddingBottom: SPACE.md + clearance },
          ]}
        >
          {footer}
        </Stack>
      )}
    </View>
  );
}

export const refreshAction = ({ onRefresh, refreshing }: Refresh): HeaderProps['action'] => ({
  icon: 'refresh',
  label: 'Refresh',
  onPress: onRefresh,
  disabled: refreshing,
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, borderTopWidth: 1 },
});
