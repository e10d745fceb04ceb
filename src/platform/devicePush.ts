import {
  ALERT_CHANNEL,
  alertDataSchema,
  deviceSchema,
  type AlertData,
  type Device,
} from '@elevenfold/core/api/devices';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Push, PushPermission } from './push';

// Without a handler, an alert that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows no permission prompt until the app has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
    name: 'Lineup alerts',
    description: 'When the XI is announced or changed for one of your matches',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const isGranted = ({ status }: Notifications.NotificationPermissionsStatus) =>
  status === Notifications.PermissionStatus.GRANTED;

async function getPermission(): Promise<PushPermission> {
  const permission = await Notifications.getPermissionsAsync();
  if (isGranted(permission)) return 'granted';
  // Android 13 and later say "denied" also before they have asked.
  return permission.canAskAgain && !permission.granted ? 'undetermined' : 'denied';
}

const deviceOf = (token: Notifications.DevicePushToken): Device | null =>
  deviceSchema.safeParse({ platform: token.type, token: token.data as unknown }).data ?? null;

function passOn({ request }: Notifications.Notification, listener: (alert: AlertData) => void): void {
  const { data } = alertDataSchema.safeParse(request.content.data);
  if (data) listener(data);
}

const stopperOf = (subscription: Notifications.EventSubscription) => () => subscription.remove();

export const devicePush: Push = {
  getPermission,

  async askPermission() {
    await createChannel();
    return isGranted(await Notifications.requestPermissionsAsync()) ? 'granted' : 'denied';
  },

  async getDevice() {
    if ((await getPermission()) !== 'granted') return null;
    await createChannel();
    return Notifications.getDevicePushTokenAsync().then(deviceOf, () => null);
  },

  onDeviceChange: (listener) =>
    stopperOf(
      Notifications.addPushTokenListener((token) => {
        const device = deviceOf(token);
        if (device) listener(device);
      }),
    ),

  onTap(listener) {
    const take = (tap: Notifications.NotificationResponse | null) => {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      passOn(tap.notification, listener);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return stopperOf(subscription);
  },

  onArrival: (listener) =>
    stopperOf(Notifications.addNotificationReceivedListener((notification) => passOn(notification, listener))),

  openSettings: () => Linking.openSettings(),
};
