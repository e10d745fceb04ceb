import { beforeEach, expect, it, vi } from 'vitest';
import { devicePush } from './devicePush';

const system = vi.hoisted(() => ({
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  getDevicePushTokenAsync: vi.fn(),
  getLastNotificationResponse: vi.fn(() => null),
  clearLastNotificationResponse: () => system.getLastNotificationResponse.mockReturnValue(null),
  addNotificationResponseReceivedListener: vi.fn(() => ({ remove() {} })),
}));
vi.mock('expo-notifications', () => system);
vi.mock('react-native', () => ({ Platform: { OS: 'android' }, Linking: {} }));

beforeEach(() => void vi.resetAllMocks());

const tapWith = (data) => ({ notification: { request: { content: { data } } } });

it.each([
  ['iOS before asking', 'undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['Android 13 before asking', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['notifications that are switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ['consent', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
])('reads %s as %s', async (_name, permission, reported) => {
  system.getPermissionsAsync.mockResolvedValue(reported);
  expect(await devicePush.getPermission()).toBe(permission);
});

it("creates the server's channel before it asks", async () => {
  system.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await devicePush.askPermission()).toBe('denied');
  expect(system.setNotificationChannelAsync).toHaveBeenCalledWith('lineups', expect.anything());
  expect(system.setNotificationChannelAsync).toHaveBeenCalledBefore(system.requestPermissionsAsync);
});

it('has a device only with permission and a token', async () => {
  system.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied' }).mockResolvedValue({ status: 'granted' });
  system.getDevicePushTokenAsync
    .mockRejectedValueOnce(new Error('Offline'))
    .mockResolvedValue({ type: 'android', data: 'a:b' });
  const devices = [await devicePush.getDevice(), await devicePush.getDevice(), await devicePush.getDevice()];
  expect(devices).toEqual([null, null, { platform: 'android', token: 'a:b' }]);
});

it('passes on the tap that launched the app once, then later taps that name a match', () => {
  const listener = vi.fn();
  system.getLastNotificationResponse.mockReturnValue(tapWith({ matchId: 'm1', 'google.ttl': 600 }));
  devicePush.onTap(listener)();
  devicePush.onTap(listener);
  const [tap] = system.addNotificationResponseReceivedListener.mock.lastCall;
  for (const data of [null, { matchId: '../account' }, { matchId: 'm2' }]) tap(tapWith(data));
  expect(listener.mock.calls).toEqual([[{ matchId: 'm1' }], [{ matchId: 'm2' }]]);
});
