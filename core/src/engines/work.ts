/** A long job that yields how far along it is, from 0 to 1, every few milliseconds at most. */
export type Work<T> = Generator<number, T, void>;

export interface RunOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

const SLICE_MS = 30;

/** Runs a job as the stretch between two fractions of a larger one. */
export function* stage<T>(from: number, to: number, work: Work<T>): Work<T> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

/** Runs a job in short slices, and lets the screen draw and take taps between them. */
export async function runSliced<T>(work: Work<T>, { signal, onProgress }: RunOptions = {}): Promise<T> {
  let progress = 0;
  while (!signal?.aborted) {
    const deadline = performance.now() + SLICE_MS;
    let step = work.next();
    while (!step.done && performance.now() < deadline) step = work.next();
    progress = step.done ? 1 : Math.max(progress, step.value);
    onProgress?.(progress);
    if (step.done) return step.value;
    await new Promise<void>((resume) => setTimeout(resume, 0));
  }
  // React Native's signal has no `reason` to throw.
  throw Object.assign(new Error('Cancelled'), { name: 'AbortError' });
}
