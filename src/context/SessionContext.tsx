import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../store/sessionStore';
import { useApp } from './AppContext';
import { requiredContext } from './requiredContext';

export const [SessionContext, useSession] = requiredContext<Session>('session');

// A call is always tried, whatever the phone believes about its connection, and its failure is shown at once.
const ALWAYS_TRY = { networkMode: 'always', retry: false } as const;

function Queries({ children }: PropsWithChildren) {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: ALWAYS_TRY, mutations: ALWAYS_TRY } }));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Everything below starts afresh for each user, so nothing of one can show to the next. */
export function SessionProvider({ children }: PropsWithChildren) {
  const session = useStore(useApp().sessions.state, (state) => state.session);
  return (
    <SessionContext value={session}>
      <Queries key={session?.user.id}>{children}</Queries>
    </SessionContext>
  );
}
