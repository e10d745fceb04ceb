import { errorReplySchema } from '@elevenfold/core/api/error';
import axios, { isAxiosError, type AxiosInstance } from 'axios';

export type Client = AxiosInstance;

/** A failed call. Its message can be shown as it is. `status` is null when no reply came. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const isUnreachable = (error: unknown): boolean => error instanceof ApiError && error.status === null;

export const hasCode = (error: unknown, code: string): boolean => error instanceof ApiError && error.code === code;

interface Wiring {
  baseURL: string;
  getToken: () => string | null;
  onSessionEnded: (code: string) => void;
  onReach: (reached: boolean) => void;
}

const TIMEOUT_MS = 10_000;
const SERVER_TROUBLE = { code: 'server_error', message: 'Our server had a problem. Try again in a moment.' };

export const bearer = (token: string | null) => (token ? `Bearer ${token}` : undefined);

export function createClient({ baseURL, getToken, onSessionEnded, onReach }: Wiring): Client {
  const client = axios.create({ baseURL, timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

  client.interceptors.request.use((request) => {
    request.headers.Authorization ??= bearer(getToken());
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      onReach(true);
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error)) throw error;
      const { response, config } = error;
      onReach(response !== undefined);
      if (!response)
        throw new ApiError(null, error.code === 'ETIMEDOUT' ? 'timeout' : 'offline', 'This needs a connection');

      const { code, message } = errorReplySchema.safeParse(response.data).data ?? SERVER_TROUBLE;
      // A late refusal of an earlier session must not end the present one.
      if (response.status === 401 && getToken() && config?.headers.Authorization === bearer(getToken()))
        onSessionEnded(code);
      throw new ApiError(response.status, code, message);
    },
  );
  return client;
}
