/** A request that the server turns down. Its message reaches the user as it is. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const notFound = (what: string) => new Refusal(404, 'not_found', `There is no such ${what}`);
