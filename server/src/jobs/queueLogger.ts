import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** The queue's own messages quote errors whole, so only the error itself is passed on, through our serialiser. */
export const queueLogger = (log: Logger) =>
  new QueueLogger(() => (level, _message, meta) => {
    if (String(level) === 'error') log.error({ err: meta?.error }, 'A background job or its queue failed');
  });
