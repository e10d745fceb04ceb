import { counted, displayNameSchema } from '@elevenfold/core';
import { INDEPENDENCE_STATEMENT } from '@elevenfold/core/api/account';
import { useState } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../components/Button';
import { Card } from '../components/Card';
import { Row, Stack } from '../components/Layout';
import { MenuRow, ToggleRow } from '../components/MenuRow';
import { Disc } from '../components/Monogram';
import { NameSheet } from '../components/NameSheet';
import { PolicyLinks } from '../components/PolicyLinks';
import { PrimeCard } from '../components/PrimeCard';
import { Page } from '../components/Page';
import { Screen } from '../components/Screen';
import { Confirm } from '../components/Sheet';
import { Txt } from '../components/Txt';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { useAlerts } from '../hooks/useAlerts';
import { changeAccount } from '../services/accountService';
import type { TabProps } from '../types/routes';

export function AccountScreen({ navigation }: TabProps<'Account'>) {
  const { api, sessions, status, platform } = useApp();
  const saveFailed = useStore(status, (state) => state.saveFailed);
  const { user, workspace } = useSession();
  const { colours } = useTheme();
  const alerts = useAlerts();
  const [asking, setAsking] = useState<'name' | 'signOut' | null>(null);
  const unsynced = useStore(workspace.library.state, ({ spines }) =>
    Object.values(spines).reduce((sum, { pending, refused }) => sum + pending + refused, 0),
  );
  const signOut = () => void sessions.end('signedOut');
  const close = () => setAsking(null);

  return (
    <Screen>
      <Page>
        <Txt kind="title" role="heading">
          Account & Settings
        </Txt>
        <Card>
          <Row gap="md">
            <Disc
              letters={[...user.displayName][0]?.toUpperCase() ?? ''}
              size={52}
              surface={colours.accent}
              ink={colours.onAccent}
            />
            <Stack fill gap="none">
              <Txt kind="heading">{user.displayName}</Txt>
              <Txt kind="detail" numberOfLines={1}>
                {user.email ?? 'Social sign-in'}
              </Txt>
            </Stack>
            <IconButton filled icon="create-outline" label="Change display name" onPress={() => setAsking('name')} />
          </Row>
        </Card>
        <PrimeCard />
        <Card>
          <ToggleRow
            icon="notifications-outline"
            label="Lineup alerts"
            detail={
              alerts.denied ? 'Enable notifications in system settings' : 'When the XI is out for one of your matches'
            }
            on={alerts.on}
            onChange={(on) => {
              alerts.turn(on);
              if (alerts.denied) void platform.push.openSettings();
            }}
          />
          <MenuRow
            icon="color-palette-outline"
            label="Theme and font"
            onPress={() => navigation.navigate('Appearance')}
          />
          <MenuRow icon="chatbubble-ellipses-outline" label="Support" onPress={() => navigation.navigate('Support')} />
        </Card>
        <Card>
          <MenuRow
            icon="log-out-outline"
            label="Sign out"
            onPress={unsynced > 0 ? () => setAsking('signOut') : signOut}
          />
          <MenuRow
            danger
            icon="trash-outline"
            label="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <Txt kind="detail" centred>
          {INDEPENDENCE_STATEMENT}
        </Txt>
        <PolicyLinks />
      </Page>
      {asking === 'name' && (
        <NameSheet
          title="Display name"
          text="Other players see it on leaderboards."
          name={user.displayName}
          schema={displayNameSchema}
          onSave={async (displayName) => sessions.setUser(await changeAccount(api, { displayName }))}
          onClose={close}
        />
      )}
      {asking === 'signOut' && (
        <Confirm
          title={`${counted(unsynced, 'change has', 'changes have')} not synced`}
          text={
            saveFailed
              ? 'This phone could not save them, so signing out now would lose them.'
              : 'They stay on this phone and sync when you sign in here again. Until then they are not ranked, and your other devices do not have them.'
          }
          confirm={{ label: 'Sign out anyway', onPress: signOut }}
          keepLabel="Stay signed in"
          onClose={close}
        />
      )}
    </Screen>
  );
}
