import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../assets/logo.png';
import { useTheme } from '../context/ThemeContext';
import { SPACE } from '../theme/metrics';
import { IconButton, type Action } from './Button';
import type { IconName } from './Icon';
import { Row, Stack } from './Layout';
import { UnsyncedSign } from './StatusSigns';
import { Txt } from './Txt';

export const Logo = ({ size }: { size: number }) => (
  <Image source={logo} alt="" style={{ width: size, height: size }} />
);

export const Wordmark = ({ kind }: { kind: 'title' | 'display' }) => (
  <Txt kind={kind} colour="onHeader" role="heading">
    Eleven
    <Txt kind={kind} colour="accent">
      fold
    </Txt>
  </Txt>
);

export interface HeaderProps {
  /** Without one, the header shows the logo and the app's name, and no way back. */
  title?: string;
  subtitle?: ReactNode;
  action?: Action & { icon: IconName; disabled?: boolean };
}

export function Header({ title, subtitle, action }: HeaderProps) {
  const { colours } = useTheme();
  const navigation = useNavigation();
  return (
    <LinearGradient
      colors={[colours.header, colours.headerEnd]}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: useSafeAreaInsets().top, borderColor: colours.accent }]}
    >
      <Row gap="xs" style={styles.row}>
        {title === undefined ? (
          <Row fill style={styles.brand}>
            <Logo size={32} />
            <Wordmark kind="title" />
          </Row>
        ) : (
          <>
            <IconButton icon="arrow-back" label="Back" colour="onHeader" onPress={() => navigation.goBack()} />
            <Stack fill gap="none">
              <Txt kind="heading" colour="onHeader" role="heading" numberOfLines={1}>
                {title}
              </Txt>
              {subtitle}
            </Stack>
          </>
        )}
        <UnsyncedSign />
        {action && <IconButton colour="onHeader" {...action} />}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 2 },
  row: { minHeight: 56, padding: SPACE.xs },
  brand: { paddingLeft: SPACE.md },
});
