import { useMutation } from '@tanstack/react-query';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import { useToast } from './useToast';

export interface Refresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** A refresh that the user asked for: fixtures, squads and their own records. */
export function useRefresh(): Refresh {
  const { fixtures } = useApp();
  const { sync } = useSession().workspace;
  const { mutate, isPending } = useMutation({
    mutationFn: () => Promise.all([fixtures.refresh(), sync.run()]),
    onError: useToast().toastError,
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
