import { errorReplySchema } from '@elevenfold/core/api/error';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { endSession, session } from '../state/session';

export const client = axios.create({ timeout: 15_000 });

client.interceptors.request.use((request) => {
  const { token } = session.get();
  if (token) request.headers.Authorization = `Bearer ${token}`;
  return request;
});

/** Every failure becomes an Error whose message can be shown as it is. */
client.interceptors.response.use(null, (cause: AxiosError) => {
  if (cause.response?.status === 401 && session.get().token) endSession({ expired: true });
  const refusal = errorReplySchema.safeParse(cause.response?.data).data;
  throw new Error(refusal?.message ?? 'The server did not answer. Check your connection, and try again.', { cause });
});

export const replyOf = async <Reply>(schema: z.ZodType<Reply>, call: Promise<AxiosResponse>): Promise<Reply> =>
  schema.parse((await call).data);
