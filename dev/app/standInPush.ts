import type { AlertData } from '@elevenfold/core/api/devices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Push, PushPermission } from '../../src/platform/push';
import type { SentAlert } from '../outside/alerts';

/** The permission: 'undetermined' (the default; asking grants it), 'granted' or 'denied'. */
const PERMISSION_KEY = 'dev.push';
const TOKEN_KEY = 'dev.push.token';
const SEEN_KEY = 'dev.push.seen';
const POLL_MS = 1000;
const BANNER_MS = 10_000;

const BANNER_STYLE = `position: fixed; z-index: 9999; top: 8px; left: 8px; right: 8px; max-width: 420px; margin: auto;
  padding: 12px 16px; border: 0; border-radius: 18px; background: #f4f1f7; color: #111827; cursor: pointer;
  box-shadow: 0 6px 24px #0008; font: 14px/1.35 system-ui, sans-serif; text-align: left`;

type Listener = (alert: AlertData) => void;

const joining = (listeners: Set<Listener>) => (listener: Listener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

function showBanner({ title, body }: SentAlert, onTap: () => void): void {
  const id = 'stand-in-alert';
  document.getElementById(id)?.remove();
  const banner = Object.assign(document.createElement('button'), { id });
  banner.style.cssText = BANNER_STYLE;
  banner.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    document.createElement('br'),
    body,
  );
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_MS);
}

async function getPermission(): Promise<PushPermission> {
  const stored = await AsyncStorage.getItem(PERMISSION_KEY);
  return stored === 'granted' || stored === 'denied' ? stored : 'undetermined';
}

async function loadToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `stand-in-${Math.random().toString(36).slice(2)}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Collects this device's alerts from the dev server, and in a browser shows each as a banner that can be tapped. */
export function createStandInPush(apiUrl: string): Push {
  const taps = new Set<Listener>();
  const arrivals = new Set<Listener>();
  const ownToken = loadToken();

  async function collect(): Promise<void> {
    if ((await getPermission()) !== 'granted') return;
    const token = await ownToken;
    const seen = (await AsyncStorage.getItem(SEEN_KEY)) ?? '';
    const sent = (await (await fetch(`${apiUrl}/dev/alerts`)).json()) as SentAlert[];
    const fresh = sent.filter((alert) => alert.token === token && alert.sentAt > seen);
    for (const alert of fresh.sort((a, b) => a.sentAt.localeCompare(b.sentAt))) {
      await AsyncStorage.setItem(SEEN_KEY, alert.sentAt);
      const tell = (listeners: Set<Listener>) => listeners.forEach((listener) => listener({ matchId: alert.matchId }));
      tell(arrivals);
      if (typeof document !== 'undefined') showBanner(alert, () => tell(taps));
    }
  }

  const pollLater = () => void setTimeout(() => void collect().then(pollLater, pollLater), POLL_MS);
  pollLater();

  return {
    getPermission,
    async askPermission() {
      if ((await getPermission()) === 'undetermined') await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
      return getPermission();
    },
    getDevice: async () =>
      (await getPermission()) === 'granted' ? { platform: 'android', token: await ownToken } : null,
    onDeviceChange: () => () => {},
    onTap: joining(taps),
    onArrival: joining(arrivals),
    async openSettings() {
      await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
      alert('On a phone, this opens system settings. Here, notifications are now allowed.');
    },
  };
}
