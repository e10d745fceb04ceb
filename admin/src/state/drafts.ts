import { useCallback, useState } from 'react';

const storageKey = (key: string) => `elevenfold/staff/draft/${key}`;

function readDraft<Value>(key: string): Value | null {
  return JSON.parse(sessionStorage.getItem(storageKey(key)) ?? 'null') as Value | null;
}

function writeDraft(key: string, value: unknown): void {
  sessionStorage.removeItem(storageKey(key));
  try {
    if (value !== null) sessionStorage.setItem(storageKey(key), JSON.stringify(value));
  } catch {
    // A paste too large for the browser's storage still stays on the page.
  }
}

/**
 * Unsaved work, kept for this browser tab through other pages, reloads and an expired session. Setting null discards
 * it. A component's `key` here must not change while it is mounted.
 */
export function useDraft<Value>(key: string, blank: Value): [Value, (next: Value | null) => void] {
  const [draft, setDraft] = useState(() => readDraft<Value>(key));
  const keep = useCallback(
    (next: Value | null) => {
      writeDraft(key, next);
      setDraft(next);
    },
    [key],
  );
  return [draft ?? blank, keep];
}
