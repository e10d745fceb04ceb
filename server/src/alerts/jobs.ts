import { isLocked } from '@elevenfold/core';
import { deviceSchema } from '@elevenfold/core/api/devices';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import type { Queries } from '../database/connect';
import { defineJob, type Job } from '../jobs/defineJob';
import { toMatch, type MatchRow } from '../matches/squads';
import { matches } from '../matches/tables';
import { BATCH_SIZE, addressAlert, claimDue, nextDue } from './outbox';
import { sendBatch } from './sendBatch';
import type { Alert } from './sender';
import { alerts } from './tables';

// A gateway that puts off a whole batch is down or over its quota, which FCM refills each minute.
const REST_MS = 60_000;

const alertFor = ({ id, teamA, teamB, startsAt }: MatchRow, correction: boolean): Alert => ({
  matchId: id,
  title: `XI ${correction ? 'changed' : 'announced'}: ${teamA} v ${teamB}`,
  body: 'Check your teams, and replace anyone who is not playing before the match starts.',
  expiresAt: startsAt,
});

/** Sends one batch. Resolves to when the next is due, or to null when the alert is over. */
async function advance(context: Context, alertId: number): Promise<Date | null> {
  const { db, now, pushSenders } = context;
  const [found] = await db
    .select({ alert: alerts, match: matches })
    .from(alerts)
    .innerJoin(matches, eq(matches.id, alerts.matchId))
    .where(eq(alerts.id, alertId));
  if (!found) return null;
  const { alert, match } = found;
  const sender = pushSenders[alert.platform];
  if (!sender || isLocked(toMatch(match, now()), now().getTime())) return null;

  if (!alert.addressed) await addressAlert(db, alertId, now());
  const batch = await claimDue(db, alertId, now());
  const taken = await sendBatch(context, sender, alertFor(match, alert.correction), batch);
  return !taken && batch.length === BATCH_SIZE ? new Date(now().getTime() + REST_MS) : nextDue(db, alertId);
}

/** Each run is one batch, so that a large audience holds up neither other jobs nor a shutdown. */
const sendAlertJob: Job<{ alertId: number }> = defineJob({
  name: 'send-alert',
  payload: z.object({ alertId: z.int() }),
  async run({ alertId }, context) {
    const runAt = await advance(context, alertId);
    if (runAt) await sendAlertJob.enqueue(context.db, { alertId }, { key: String(alertId), runAt });
    else await context.db.delete(alerts).where(eq(alerts.id, alertId));
  },
});

/** Call it inside the transaction that announces or corrects an XI. Neither gateway waits for the other. */
export async function queueLineupAlert(tx: Queries, alert: { matchId: string; correction: boolean }): Promise<void> {
  const queued = await tx
    .insert(alerts)
    .values(deviceSchema.shape.platform.options.map((platform) => ({ ...alert, platform })))
    .returning();
  for (const { id } of queued) await sendAlertJob.enqueue(tx, { alertId: id });
}

export const alertJobs = [sendAlertJob];
