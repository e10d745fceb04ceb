import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { Freeze } from 'react-freeze';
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

/** A row's size can arrive after the row has moved or gone, and FlashList throws on a size for a place that it lacks. */
function Cell({ onLayout, ...props }: ViewProps) {
  const report = useRef<ViewProps['onLayout']>(null);
  useImperativeHandle(report, () => onLayout, [onLayout]);
  return <View {...props} onLayout={(event) => event.nativeEvent.layout.width > 0 && report.current?.(event)} />;
}

const NO_ANCHOR = { disabled: true };
const DRAW_AHEAD = 500;

/** A screen's body when it is a long list. `header` scrolls with it. */
export function ListPage<Item>({
  header,
  ...list
}: FlashListProps<Item> & { header?: ReactNode; ref?: Ref<FlashListRef<Item>> }) {
  // In a browser the rows of a covered screen have no height, and the list would draw them all to fill itself.
  // React's Activity will not do: it cleans up effects, after which FlashList throws on fewer rows.
  const paused = !useIsFocused() && IN_BROWSER;
  // The first paint waits only for the rows that are in view.
  const [drawDistance, setDrawDistance] = useState(0);
  return (
    <Freeze freeze={paused}>
      <FlashList
        {...SCROLLER}
        drawDistance={drawDistance}
        onLoad={() => setTimeout(() => setDrawDistance(DRAW_AHEAD))}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={NO_ANCHOR}
        CellRendererComponent={Cell}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header ? <Stack style={styles.listHeader}>{header}</Stack> : null}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        {...list}
      />
    </Freeze>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: SPACE.lg, paddingBottom: SPACE.xl, gap: SPACE.md },
  list: { padding: SPACE.lg },
  listHeader: { paddingBottom: SPACE.md },
  gap: { height: SPACE.sm },
});
