import { useSyncExternalStore } from 'react';
import { useApp } from '../context/AppContext';

function everySecond(listener: () => void) {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** A value that follows from the time. The component renders again only when that value changes. */
export function useClock<T extends string | number | boolean | null>(derive: (now: number) => T): T {
  const { clock } = useApp();
  return useSyncExternalStore(everySecond, () => derive(clock.now()));
}
