import { hasPrime } from '@elevenfold/core';
import { useMemo } from 'react';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import type { Buyer } from '../platform/billing';
import { submitReceipt } from '../services/primeService';
import { useClock } from './useClock';

export function useHasPrime(): boolean {
  const { user } = useSession();
  return useClock((now) => hasPrime(user, now));
}

export function useBuyer(): Buyer {
  const { api, sessions, clock } = useApp();
  const userId = useSession().user.id;
  return useMemo(
    () => ({
      userId,
      check: async (receipt) => {
        const user = await submitReceipt(api, receipt);
        sessions.setUser(user);
        return hasPrime(user, clock.now());
      },
    }),
    [userId, api, sessions, clock],
  );
}
