import { QueryClient } from '@tanstack/react-query';

// A save made offline fails at once. Held back, it could announce an XI long after the editor gave up on it.
export const queries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: 30_000, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** Shows what a save answered, in place of any older read that is still on its way. */
export async function showSaved(queryKey: readonly string[], saved: unknown): Promise<void> {
  await queries.cancelQueries({ queryKey });
  queries.setQueryData(queryKey, saved);
  queries.removeQueries({ queryKey: ['fixtures'] });
}
