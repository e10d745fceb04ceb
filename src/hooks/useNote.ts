import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useApp } from '../context/AppContext';
import { useSession } from '../context/SessionContext';
import { KEYS } from '../store/disk';
import { NOTE_SCHEMAS, type Notes } from '../store/notes';

export interface Note<Name extends keyof Notes> {
  /** What was kept when the screen opened. */
  kept: Notes[Name] | null;
  keep: (value: Notes[Name] | null) => void;
}

/** Something unfinished that stays on this device when its screen closes or the app is killed. Null while it is read. */
export function useNote<Name extends keyof Notes>(scope: string, name: Name): Note<Name> | null {
  const { disk } = useApp();
  const key = KEYS.inScope(useSession().user.id, scope, name);
  const { data: kept } = useQuery({
    queryKey: ['note', key],
    queryFn: () => disk.read(key, NOTE_SCHEMAS[name]),
    gcTime: 0,
    staleTime: Infinity,
  });
  const keep = useCallback((value: Notes[Name] | null) => void disk.write(key, value), [disk, key]);
  return kept === undefined ? null : { kept, keep };
}

/** State that starts as the note was kept, and is kept again with each change. */
export function useNoteState<Name extends keyof Notes>({ kept, keep }: Note<Name>, blank: Notes[Name]) {
  const [value, setValue] = useState(kept ?? blank);
  const change = (to: Notes[Name]) => {
    setValue(to);
    keep(to);
  };
  return [value, change] as const;
}
