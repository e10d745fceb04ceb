import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import { useClock } from './useClock';

const POLL_MS = { usual: 60_000, nearStart: 15_000 };
const NEAR_START_MS = 60 * 60_000;

export const isNearStart = ({ startsAt }: { startsAt: string }, now: number): boolean => {
  const left = Date.parse(startsAt) - now;
  return left > 0 && left < NEAR_START_MS;
};

/** Refreshes squads and syncs on launch, on return to the foreground, when the network changes, and on a timer. */
export function useKeepFresh(): void {
  const { fixtures, sessions, platform } = useApp();
  const { sync } = useSession().workspace;
  const hurry = useClock((now) =>
    Object.values(fixtures.state.getState().matches).some((match) => isNearStart(match, now)),
  );

  useEffect(() => {
    // Failures need no word here: the banners show them.
    const refresh = () => void Promise.allSettled([fixtures.refresh(), sync.run()]);
    const refreshAll = () => {
      refresh();
      sessions.refreshUser().catch(() => {});
    };
    // NetInfo only tells us when to try. It is kept from probing any address, its default one included.
    NetInfo.configure({ reachabilityUrl: `${platform.apiUrl}/health`, reachabilityShouldRun: () => false });
    const timer = setInterval(
      () => AppState.currentState === 'active' && refresh(),
      hurry ? POLL_MS.nearStart : POLL_MS.usual,
    );
    const foreground = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') refreshAll();
      // The user is off to enter their teams elsewhere, and may not be back before the lock.
      else void sync.run();
    });
    const stops = [NetInfo.addEventListener(refresh), platform.push.onArrival(refresh)];
    refreshAll();
    return () => {
      clearInterval(timer);
      foreground.remove();
      for (const stop of stops) stop();
    };
  }, [fixtures, sessions, platform, sync, hurry]);
}
