import { DEFAULT_PREFERENCES } from '@elevenfold/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Card } from '../components/Card';
import { Logo, Wordmark } from '../components/Header';
import { Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { PolicyLinks } from '../components/PolicyLinks';
import { Page } from '../components/Page';
import { ToastHost } from '../components/ToastHost';
import { Txt } from '../components/Txt';
import { useApp } from '../context/AppContext';
import { ThemeContext, useTheme } from '../context/ThemeContext';
import { SPACE } from '../theme/metrics';
import { buildTheme } from '../theme/theme';
import { AddressForm, CodeForm } from './signIn/CodeForms';
import { SocialButtons } from './signIn/SocialButtons';

const CARD_THEME = buildTheme(DEFAULT_PREFERENCES, false);

export function SignInScreen() {
  const { sessions } = useApp();
  const { colours } = useTheme();
  const ending = useStore(sessions.state, (state) => state.ending);
  const [{ email, sent }, setRequest] = useState({ email: '', sent: false });

  useEffect(() => void sessions.retireToken(), [sessions]);

  return (
    <LinearGradient colors={[colours.header, colours.headerEnd]} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <Stack fill gap="none">
          <Page>
            <Stack gap="lg" style={styles.centre}>
              <Stack gap="sm" style={styles.brand}>
                <Logo size={96} />
                <Wordmark kind="display" />
                <Txt kind="label" colour="accent" centred>
                  One strategy. Up to 500 teams.
                </Txt>
              </Stack>
              {ending === 'expired' && (
                <Notice title="Your session has ended" text="Sign in again. Your teams are still on this phone." />
              )}
              {ending === 'deleted' && <Notice title="Your account was deleted" />}
              <ThemeContext value={CARD_THEME}>
                <Card style={styles.card}>
                  {sent ? (
                    <CodeForm email={email} onBack={() => setRequest({ email, sent: false })} />
                  ) : (
                    <>
                      <AddressForm email={email} onSent={(to) => setRequest({ email: to, sent: true })} />
                      <SocialButtons />
                    </>
                  )}
                </Card>
              </ThemeContext>
              <Stack gap="none">
                <Txt kind="detail" centred>
                  Free and independent. We run no contests.
                </Txt>
                <PolicyLinks />
              </Stack>
            </Stack>
          </Page>
          <ToastHost />
        </Stack>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center' },
  card: { padding: 20, gap: SPACE.md },
});
