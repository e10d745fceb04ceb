import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApp } from '../context/AppContext';
import { enrolDevice } from '../services/deviceService';
import type { Navigation } from '../types/routes';
import { usePushPermission } from './useAlerts';
import { useBuyer } from './usePrime';

/** Keeps the push token registered, follows tapped alerts, and passes on purchases that the store delivers later. */
export function useDeviceServices(): void {
  const {
    api,
    fixtures,
    platform: { push, billing },
  } = useApp();
  const navigation = useNavigation<Navigation>();
  const buyer = useBuyer();

  useQuery({
    queryKey: ['device'],
    enabled: usePushPermission().data === 'granted',
    retry: true,
    queryFn: async () => {
      const device = await push.getDevice();
      if (device) await enrolDevice(api, device);
      return device;
    },
  });

  useEffect(() => push.onDeviceChange((device) => void enrolDevice(api, device).catch(() => {})), [push, api]);

  useEffect(
    () =>
      push.onTap(({ matchId }) => {
        fixtures.reload(matchId).catch(() => {});
        navigation.navigate('Teams', { matchId, status: 'flagged' });
      }),
    [push, fixtures, navigation],
  );

  useEffect(() => billing.watch(buyer), [billing, buyer]);
}
