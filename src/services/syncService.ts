import { pullReplySchema, pushReplySchema, summaryReplySchema, type PullQuery } from '@elevenfold/core/api/sync';
import type { Change } from '@elevenfold/core/sync';
import type { Client } from '../api/client';

export const pushChanges = async (api: Client, changes: readonly Change[]) =>
  pushReplySchema.parse((await api.post('/sync', { changes })).data);

export const pullChanges = async (api: Client, params: PullQuery) =>
  pullReplySchema.parse((await api.get('/sync', { params })).data);

export const fetchSummary = async (api: Client, since: number) =>
  summaryReplySchema.parse((await api.get('/sync/summary', { params: { since } })).data);
