import type { Routes } from '../http/api';
import { inboxRoutes } from './inboxRoutes';
import { matchDeskRoutes } from './matchDeskRoutes';
import { primeDeskRoutes } from './primeDeskRoutes';

/** Everything here lies under /staff, which the guard keeps for editors. */
export const staffRoutes: Routes = (api, context) => {
  for (const addRoutes of [matchDeskRoutes, primeDeskRoutes, inboxRoutes]) addRoutes(api, context);
};
