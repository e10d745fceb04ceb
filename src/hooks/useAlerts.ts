import { useMutation, useQuery } from '@tanstack/react-query';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import { usePreferences } from '../context/ThemeContext';
import { useToast } from './useToast';

export function usePushPermission() {
  const { push } = useApp().platform;
  return useQuery({ queryKey: ['push-permission'], queryFn: () => push.getPermission() });
}

/** Lineup alerts are on when the account wants them and this device allows them. */
export function useAlerts() {
  const { push } = useApp().platform;
  const { account } = useSession().workspace;
  const preferences = usePreferences();
  const { data: permission, refetch } = usePushPermission();
  const { mutate: turn } = useMutation({
    mutationFn: async (alertsEnabled: boolean) => {
      if (alertsEnabled !== preferences.alertsEnabled) account.savePreferences({ ...preferences, alertsEnabled });
      if (alertsEnabled) await push.askPermission();
      await refetch();
    },
    onError: useToast().toastError,
  });
  return {
    on: preferences.alertsEnabled && permission === 'granted',
    unasked: preferences.alertsEnabled && permission === 'undetermined',
    denied: permission === 'denied',
    turn,
  };
}
