import {
  deskListReplySchema,
  deskMatchSchema,
  lastSquadsReplySchema,
  type Announcement,
  type FixtureInput,
  type FixtureStage,
  type SquadEdit,
  type SquadImport,
} from '@elevenfold/core/api/staff';
import { client, replyOf } from './client';

export const matchPath = (id: string) => `/staff/matches/${encodeURIComponent(id)}`;

export const fetchFixtures = (params: { stage: FixtureStage; featured: boolean; offset: number }) =>
  replyOf(deskListReplySchema, client.get('/staff/matches', { params }));

export const createFixture = (fixture: FixtureInput) =>
  replyOf(deskMatchSchema, client.post('/staff/matches', fixture));

export const fetchMatch = (id: string) => replyOf(deskMatchSchema, client.get(matchPath(id)));

export const changeFixture = (id: string, changes: Partial<FixtureInput>) =>
  replyOf(deskMatchSchema, client.patch(matchPath(id), changes));

export const fetchLastSquads = (id: string) =>
  replyOf(lastSquadsReplySchema, client.get(`${matchPath(id)}/last-squads`));

export const importSquad = (id: string, squad: SquadImport) =>
  replyOf(deskMatchSchema, client.post(`${matchPath(id)}/squad`, squad));

export const editSquad = (id: string, edit: SquadEdit) =>
  replyOf(deskMatchSchema, client.patch(`${matchPath(id)}/squad`, edit));

export const announceXI = (id: string, announcement: Announcement) =>
  replyOf(deskMatchSchema, client.put(`${matchPath(id)}/xi`, announcement));

export const completeMatch = (id: string, points: Record<string, number>) =>
  replyOf(deskMatchSchema, client.put(`${matchPath(id)}/points`, { points }));

export const abandonMatch = (id: string) => replyOf(deskMatchSchema, client.post(`${matchPath(id)}/abandon`, {}));
