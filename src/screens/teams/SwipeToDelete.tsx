import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/metrics';

const DELETE_AT = -120;

interface Props {
  enabled: boolean;
  onDelete: () => void;
  /** With a mouse, a swipe also ends in a press. The row asks `isSwiping` to tell the two apart. */
  children: (isSwiping: () => boolean) => ReactNode;
}

/** The row always slides back, so a list that recycles it has no open state to carry to another team. */
export function SwipeToDelete({ enabled, onDelete, children }: Props) {
  const { colours } = useTheme();
  const shift = useSharedValue(0);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX(-16)
        .failOffsetY([-12, 12])
        .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, completed) => {
          shift.set(withTiming(0, { duration: 150 }));
          if (completed && translationX < DELETE_AT) scheduleOnRN(onDelete);
        }),
    [enabled, onDelete, shift],
  );
  return (
    <View>
      <View style={[styles.under, { backgroundColor: colours.danger }]}>
        <Icon name="trash-outline" colour="paper" size={26} />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={moved}>{children(() => shift.get() !== 0)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  under: {
    position: 'absolute',
    inset: 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    borderRadius: RADIUS.card,
  },
});
