import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACE } from '../theme/metrics';
import { Button, IconButton, type Action } from './Button';
import { Row, Stack } from './Layout';
import { Txt } from './Txt';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

/** A panel over the foot of the screen, shown for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colours.scrim }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + 48 }]}
        />
        <View style={[styles.panel, { backgroundColor: colours.page, paddingBottom: insets.bottom }]}>
          <Row style={styles.top}>
            <Txt kind="title" role="heading" fill numberOfLines={2}>
              {title}
            </Txt>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer && <Stack style={styles.body}>{footer}</Stack>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Pick<Props, 'title' | 'onClose'> {
  text: string;
  confirm: Action & { busy?: boolean };
  keepLabel: string;
}

export const Confirm = ({ title, text, confirm, keepLabel, onClose }: ConfirmProps) => (
  <Sheet title={title} onClose={onClose}>
    <Txt colour="muted">{text}</Txt>
    <Button look="danger" {...confirm} />
    <Button look="secondary" label={keepLabel} onPress={onClose} />
  </Sheet>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.pill, borderTopRightRadius: RADIUS.pill },
  top: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingTop: SPACE.md },
  body: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.md },
});
