import { fixturesReplySchema, squadReplySchema } from '@elevenfold/core/api/matches';
import type { Client } from '../api/client';

export const fetchFixtures = async (api: Client) => fixturesReplySchema.parse((await api.get('/matches')).data).matches;

export const fetchSquad = async (api: Client, matchId: string) =>
  squadReplySchema.parse((await api.get(`/matches/${encodeURIComponent(matchId)}/players`)).data);
