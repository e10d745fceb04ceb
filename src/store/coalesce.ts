/** Runs work one call at a time. All calls made during a run share one further run, which starts when it ends. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    if (!waiting) {
      waiting = last.then(() => {
        waiting = null;
        return work();
      });
      last = waiting.catch(() => {});
    }
    return waiting;
  };
}
