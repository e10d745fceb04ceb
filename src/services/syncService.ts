import { pullReplySchema, pushReplySchema, summaryReplySchema, type PullQuery } from '@elevenfold/core/api/sync';
import { changeSchema, type Change } from '@elevenfold/core/sync';
import type { Client } from '../api/client';

// The device works out a team's figures from the squad, so it keeps none of the server's, which would go stale.
const bareChanges = { changes: changeSchema.array() };
const pushedSchema = pushReplySchema.extend(bareChanges);
const pulledSchema = pullReplySchema.extend(bareChanges);

export const pushChanges = async (api: Client, changes: readonly Change[]) =>
  pushedSchema.parse((await api.post('/sync', { changes })).data);

export const pullChanges = async (api: Client, params: PullQuery) =>
  pulledSchema.parse((await api.get('/sync', { params })).data);

export const fetchSummary = async (api: Client, since: number) =>
  summaryReplySchema.parse((await api.get('/sync/summary', { params: { since } })).data);
