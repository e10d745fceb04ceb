import { deviceSchema } from '@elevenfold/core/api/devices';
import { and, eq, ne, sql } from 'drizzle-orm';
import { sessionOf } from '../auth/guard';
import type { Routes } from '../http/api';
import { devices } from './tables';

export const alertRoutes: Routes = (api, { db }) => {
  api.post(
    '/devices',
    { schema: { summary: "Register this session's push token", body: deviceSchema } },
    async (request, reply) => {
      const { tokenHash: sessionHash, userId } = sessionOf(request);
      const device = request.body;
      await db.transaction(async (tx) => {
        await tx.execute(sql`select pg_advisory_xact_lock(hashtext('devices'), hashtext(${device.token}))`);
        // A phone that signed out while offline still has its earlier session here.
        await tx.delete(devices).where(and(eq(devices.token, device.token), ne(devices.sessionHash, sessionHash)));
        await tx
          .insert(devices)
          .values({ sessionHash, userId, ...device })
          .onConflictDoUpdate({ target: devices.sessionHash, set: device });
      });
      return reply.code(204).send();
    },
  );
};
