import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import { useTheme } from '../context/ThemeContext';
import { useToast } from '../hooks/useToast';
import { RADIUS, SPACE } from '../theme/metrics';
import { Button } from './Button';
import { Row } from './Layout';
import { Txt } from './Txt';

const SHOWN_MS = { plain: 4500, withUndo: 9000 };

/** Each screen has one, so that the toast sits just above that screen's footer or tab bar. */
export function ToastHost() {
  const { status } = useApp();
  const { colours } = useTheme();
  const { attempt } = useToast();
  const focused = useIsFocused();
  const toast = useStore(status, (state) => (focused ? state.toast : null));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => status.setState({ toast: null }), toast.undo ? SHOWN_MS.withUndo : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast, status]);

  if (!toast) return null;
  const { message, undo } = toast;
  return (
    <Row role="status" style={[styles.toast, { backgroundColor: colours.header, borderColor: colours.accent }]}>
      <Txt kind="label" colour="onHeader" fill>
        {message}
      </Txt>
      {undo && (
        <Button
          label="Undo"
          onPress={() => {
            status.setState({ toast: null });
            attempt(undo);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.md,
    minHeight: 52,
    padding: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    pointerEvents: 'box-none',
  },
});
