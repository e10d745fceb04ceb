import { LRUCache } from 'lru-cache';

/** Makes a value at first need and again once it is `minutes` old. Callers share one try, and a failure is not kept. */
export function keepFor<Value extends object | string>(
  minutes: number,
  make: () => Promise<Value>,
): () => Promise<Value> {
  const kept = new LRUCache<'value', Value>({
    max: 1,
    ttl: minutes * 60_000,
    ttlResolution: 0,
    // A token ages by the calendar, also while the machine sleeps.
    perf: { now: () => Date.now() },
    fetchMethod: make,
  });
  return () => kept.forceFetch('value');
}
