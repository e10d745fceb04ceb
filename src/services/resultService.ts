import { leaderboardReplySchema, resultsReplySchema } from '@elevenfold/core/api/results';
import type { Client } from '../api/client';

export const fetchResults = async (api: Client, matchId: string) =>
  resultsReplySchema.parse((await api.get(`/matches/${encodeURIComponent(matchId)}/results`)).data);

export const fetchLeaderboard = async (api: Client, params: { matchId?: string; after: number }) =>
  leaderboardReplySchema.parse((await api.get('/leaderboard', { params })).data);
