import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';
import { SPACE } from '../theme/metrics';
import { Stack } from './Layout';

const IN_BROWSER = Platform.OS === 'web';

// A keyboard can scroll only what it can focus.
const SCROLLER = { keyboardShouldPersistTaps: 'handled', tabIndex: IN_BROWSER ? 0 : undefined } as const;

/** A screen's scrolling body, which keeps the focused field above the keyboard. */
export const Page = ({ children }: PropsWithChildren) => (
  <KeyboardAwareScrollView
    {...SCROLLER}
    enableOnAndroid
    enableResetScrollToCoords={false}
    contentContainerStyle={styles.page}
  >
    {children}
  </KeyboardAwareScrollView>
);

const Gap = () => <View style={styles.gap} />;

// A row that has just been removed can still report a size of zero, and FlashList throws on that.
const Cell = ({ onLayout, ...props }: ViewProps) => (
  <View {...props} onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)} />
);

const NO_ANCHOR = { disabled: true };

/** A screen's body when it is a long list. `header` scrolls with it. */
export function ListPage<Item>({
  header,
  ...list
}: FlashListProps<Item> & { header?: ReactNode; ref?: Ref<FlashListRef<Item>> }) {
  // In a browser the rows of a covered screen have no height, and the list would draw them all to fill itself.
  const paused = !useIsFocused() && IN_BROWSER;
  return (
    <Activity mode={paused ? 'hidden' : 'visible'}>
      <FlashList
        {...SCROLLER}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={NO_ANCHOR}
        CellRendererComponent={Cell}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header ? <Stack style={styles.listHeader}>{header}</Stack> : null}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        {...list}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: SPACE.lg, paddingBottom: SPACE.xl, gap: SPACE.md },
  list: { padding: SPACE.lg },
  listHeader: { paddingBottom: SPACE.md },
  gap: { height: SPACE.sm },
});
