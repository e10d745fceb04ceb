import type { FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Api } from './api';
import { Refusal, notFound } from './refusal';

function asRefusal(error: FastifyError, bodyLimit: number): Refusal | null {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const causes = error.validation
      .slice(0, 3)
      .map((issue) =>
        issue.instancePath.length > 1 ? `${issue.message} (${issue.instancePath.slice(1)})` : issue.message,
      );
    return new Refusal(400, 'malformed', causes.join('. '));
  }
  if (statusCode === 413) return new Refusal(413, 'too_large', `This request can be at most ${bodyLimit / 1024} KB`);
  return statusCode < 500 ? new Refusal(statusCode, 'malformed', message) : null;
}

/** Gives every failure the same body, and keeps the details of unexpected ones on the server. */
export function answerErrors(api: Api): void {
  api.setNotFoundHandler(() => {
    throw notFound('route');
  });
  api.setErrorHandler((err: FastifyError, request, reply) => {
    const { url, bodyLimit } = request.routeOptions;
    const refusal = asRefusal(err, bodyLimit);
    // A phone that hangs up halfway through a reply is no fault of ours.
    if (!refusal && !request.socket.destroyed)
      request.log.error({ err, route: `${request.method} ${url}` }, 'A request failed');
    const { statusCode, code, message, retryAfterSeconds } =
      refusal ?? new Refusal(500, 'server_error', 'Our server had a problem. Try again in a moment.');
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    return reply.code(statusCode).send({ code, message });
  });
}
