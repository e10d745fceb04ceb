import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';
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

/** A screen's scrolling body, which keeps the focused field above the keyboard. */
export const Page = ({ children }: PropsWithChildren) => (
  <KeyboardAwareScrollView
    enableOnAndroid
    enableResetScrollToCoords={false}
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    contentContainerStyle={styles.page}
  >
    {children}
  </KeyboardAwareScrollView>
);

const Gap = () => <View style={styles.gap} />;
// A row that has just been removed or hidden can still report a size of zero, and FlashList throws on that.
const Cell = ({ onLayout, ...props }: ViewProps) => (
  <View {...props} onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)} />
);

const NO_ANCHOR = { disabled: true };

/** A screen's body when it is a long list. `header` scrolls with it. */
export const ListPage = <Item,>({ header, ...list }: FlashListProps<Item> & { header?: ReactNode }) => (
  <FlashList
    contentContainerStyle={styles.list}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    maintainVisibleContentPosition={NO_ANCHOR}
    tabIndex={0}
    CellRendererComponent={Cell}
    ItemSeparatorComponent={Gap}
    ListHeaderComponent={header ? <Stack style={styles.listHeader}>{header}</Stack> : null}
    {...list}
  />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, borderTopWidth: 1 },
  page: { flexGrow: 1, padding: SPACE.lg, paddingBottom: SPACE.xl, gap: SPACE.md },
  list: { padding: SPACE.lg },
  listHeader: { paddingBottom: SPACE.md },
  gap: { height: SPACE.sm },
});
