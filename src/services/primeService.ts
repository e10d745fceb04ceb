import { userSchema } from '@elevenfold/core';
import {
  primeCountReplySchema,
  primeTeamsReplySchema,
  storesReplySchema,
  type Receipt,
} from '@elevenfold/core/api/prime';
import type { Client } from '../api/client';

export const fetchPrimeTeams = async (api: Client, matchId: string) =>
  primeTeamsReplySchema.parse((await api.get(`/prime/${encodeURIComponent(matchId)}`)).data).teams;

export const fetchPrimeCount = async (api: Client, matchId: string) =>
  primeCountReplySchema.parse((await api.get(`/prime/${encodeURIComponent(matchId)}/count`)).data).count;

export const fetchCheckedStores = async (api: Client) =>
  storesReplySchema.parse((await api.get('/purchases/stores')).data).stores;

export const submitReceipt = async (api: Client, receipt: Receipt) =>
  userSchema.parse((await api.post('/purchases', receipt)).data);
