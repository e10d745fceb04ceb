import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import { KEYS } from '../store/disk';

export interface Note<T> {
  /** What was kept when the screen opened. */
  kept: T | null;
  keep: (value: T | null) => void;
}

/** Something unfinished that stays on this device when its screen closes or the app is killed. Null while it is read. */
export function useNote<T>(scope: string, name: string, schema: z.ZodType<T>): Note<T> | null {
  const { disk } = useApp();
  const key = KEYS.inScope(useSession().user.id, scope, name);
  const { data: kept } = useQuery({
    queryKey: ['note', key],
    queryFn: () => disk.read(key, schema),
    gcTime: 0,
    staleTime: Infinity,
  });
  const keep = useCallback((value: T | null) => void disk.write(key, value), [disk, key]);
  return kept === undefined ? null : { kept, keep };
}
