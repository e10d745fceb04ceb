import dayjs from 'dayjs';
import { and, eq, inArray, min, not, sql } from 'drizzle-orm';
import { users } from '../account/tables';
import { settingsOfUser } from '../account/users';
import { sessions } from '../auth/tables';
import { only, type Queries } from '../database/connect';
import { holdings, records } from '../sync/tables';
import { alerts, deliveries, devices } from './tables';

/** How many alerts are in flight at once, and so the most that a killed worker can cause to be sent twice. */
export const BATCH_SIZE = 250;

// Longer than any batch takes. What a killed worker had claimed falls due again after it.
const CLAIM_SECONDS = 30;

export type Delivery = { id: string; token: string; tries: number };

/** Lists each signed-in device of each user who has the match in My Matches and alerts on. A second call adds none. */
export const addressAlert = (db: Queries, alertId: number, now: Date): Promise<void> =>
  db.transaction(async (tx) => {
    const [alert] = await tx
      .update(alerts)
      .set({ addressed: true })
      .where(and(eq(alerts.id, alertId), not(alerts.addressed)))
      .returning();
    if (!alert) return;
    await tx.execute(sql`
      insert into ${deliveries} (alert_id, session_hash, due_at)
      select ${alertId}, ${devices.sessionHash}, ${now}
      from ${holdings}
      join ${users} on ${users.id} = ${holdings.userId}
      join ${devices} on ${devices.userId} = ${users.id} and ${devices.platform} = ${alert.platform}
      join ${sessions} on ${sessions.tokenHash} = ${devices.sessionHash} and ${sessions.expiresAt} > ${now}
      left join ${records} on ${settingsOfUser}
      where ${holdings.scope} = ${alert.matchId}
        and (${holdings.tally} ->> 'team')::int + (${holdings.tally} ->> 'strategy')::int > 0
        and (${records.body} ->> 'alertsEnabled')::boolean is not false
      for key share of ${devices}`);
  });

export async function claimDue(db: Queries, alertId: number, now: Date): Promise<Delivery[]> {
  const { rows } = await db.execute<Delivery>(sql`
    update ${deliveries} set due_at = ${dayjs(now).add(CLAIM_SECONDS, 'second').toDate()}, tries = tries + 1
    where id = any(array(
      select id from ${deliveries} where alert_id = ${alertId} and due_at <= ${now}
      order by due_at limit ${BATCH_SIZE} for update skip locked))
    returning id, tries, (select token from ${devices} where ${devices.sessionHash} = ${deliveries.sessionHash})`);
  return rows;
}

const among = (some: Delivery[]) => sql`${deliveries.id} = any(${sql.param(some.map(({ id }) => id))})`;

export async function finish(db: Queries, done: Delivery[]): Promise<void> {
  await db.delete(deliveries).where(among(done));
}

export async function postpone(db: Queries, waiting: (Delivery & { dueAt: Date })[]): Promise<void> {
  await db.execute(sql`
    update ${deliveries} set due_at = waiting."dueAt"
    from json_to_recordset(${JSON.stringify(waiting, ['id', 'dueAt'])}) as waiting (id bigint, "dueAt" timestamptz)
    where ${deliveries.id} = waiting.id`);
}

export async function dropTokens(db: Queries, dead: Delivery[]): Promise<void> {
  const tokens = dead.map(({ token }) => token);
  await db.delete(devices).where(inArray(devices.token, tokens));
}

export async function nextDue(db: Queries, alertId: number): Promise<Date | null> {
  const rows = await db
    .select({ dueAt: min(deliveries.dueAt) })
    .from(deliveries)
    .where(eq(deliveries.alertId, alertId));
  return only(rows).dueAt;
}
