import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { Screen } from '../components/Screen';
import { Confirm } from '../components/Sheet';
import { Txt } from '../components/Txt';
import { useApp } from '../context/AppContext';
import { messageOf, useToast } from '../hooks/useToast';

const SUBSCRIPTION = 'A Prime subscription must be cancelled in the store';

export function DeleteAccountScreen() {
  const { sessions, platform } = useApp();
  const { toast, toastError } = useToast();
  const [confirming, setConfirming] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => sessions.deleteAccount(),
    onError: (error) => {
      setConfirming(false);
      toast(`We could not confirm the deletion. ${messageOf(error)}`);
    },
  });

  return (
    <Screen
      title="Delete account"
      footer={<Button look="danger" label="Delete my account" onPress={() => setConfirming(true)} />}
    >
      <Page>
        <Card title="What is deleted">
          <Txt colour="muted">
            Your account, strategies, presets, teams, support messages and leaderboard places go at once, and all your
            devices are signed out.
          </Txt>
          <Txt colour="muted">If you sign in again later, you start with an empty account.</Txt>
        </Card>
        <Notice
          title={SUBSCRIPTION}
          text="Deleting your account does not stop its payments."
          action={{
            label: 'Open store subscriptions',
            onPress: () => void platform.billing.openSubscriptions().catch(toastError),
          }}
        />
      </Page>
      {confirming && (
        <Confirm
          title="Delete everything?"
          text={`This cannot be undone. ${SUBSCRIPTION}.`}
          confirm={{ label: 'Delete for good', busy: isPending, onPress: () => mutate() }}
          keepLabel="Keep my account"
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
