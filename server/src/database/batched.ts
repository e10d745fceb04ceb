import DataLoader from 'dataloader';

/**
 * Lets the requests of one turn of the event loop share a query. Nothing is cached, and the query starts after each
 * of them has arrived, so none gets a stale answer.
 */
export function batched<Value>(
  read: (keys: string[]) => Promise<(readonly [key: string, value: Value])[]>,
): (key: string) => Promise<Value | undefined> {
  const loader = new DataLoader(
    async (keys: readonly string[]) => {
      const found = new Map(await read([...new Set(keys)]));
      return keys.map((key) => found.get(key));
    },
    { cache: false, batchScheduleFn: (dispatch) => void setImmediate(dispatch) },
  );
  return (key) => loader.load(key);
}
