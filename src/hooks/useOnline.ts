import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Client } from '../api/client';
import { useApp } from '../context/AppContext';

/** Loads something that needs a connection, and again whenever its screen comes back into view. */
export function useOnline<T>(queryKey: readonly unknown[], load: (api: Client) => Promise<T>) {
  const { api } = useApp();
  return useQuery({ queryKey, queryFn: () => load(api), enabled: useIsFocused() });
}
