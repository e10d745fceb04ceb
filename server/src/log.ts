import { pino, type DestinationStream, type Logger } from 'pino';

/** Query errors quote their parameters and mail errors their recipient, so only the root cause is told. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error.cause instanceof Error) return describeError(error.cause);
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.slice(0, 500).replace(/\S+@\S+/g, '[address]'),
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      serializers: { err: describeError },
      // Fastify's own lines would add the URL and the client's address.
      redact: { paths: ['req'], remove: true },
    },
    destination,
  );
