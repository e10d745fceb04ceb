import dayjs from 'dayjs';
import type { Context } from '../context';
import { dropTokens, finish, postpone, type Delivery } from './outbox';
import type { Alert, Handover, PushSender } from './sender';

/** 10 to 15 s after the first try, then doubling up to about five minutes, and spread so that tries do not bunch. */
const backOffSeconds = (tries: number) => Math.min(5 * 2 ** tries, 240) * (1 + Math.random() / 2);

/** Hands a batch to a gateway and records what came of it. Resolves to false if the gateway put all of it off. */
export async function sendBatch(
  { db, log, now }: Context,
  sender: PushSender,
  alert: Alert,
  batch: Delivery[],
): Promise<boolean> {
  const done: Delivery[] = [];
  const dead: Delivery[] = [];
  const waiting: (Delivery & { dueAt: Date })[] = [];
  const reasons = new Map<string, number>();
  let err: unknown;

  await Promise.all(
    batch.map(async (delivery) => {
      const handover = await sender.send(delivery.token, alert).catch((error: unknown): Handover => {
        err = error;
        return { outcome: 'later', reason: 'No answer' };
      });
      if ('reason' in handover) reasons.set(handover.reason, (reasons.get(handover.reason) ?? 0) + 1);
      if (handover.outcome === 'later') {
        const seconds = Math.max(handover.afterSeconds ?? 0, backOffSeconds(delivery.tries));
        waiting.push({ ...delivery, dueAt: dayjs(now()).add(seconds, 'second').toDate() });
      } else done.push(delivery);
      if (handover.outcome === 'dead') dead.push(delivery);
    }),
  );

  await finish(db, done);
  if (dead.length > 0) await dropTokens(db, dead);
  if (waiting.length > 0) await postpone(db, waiting);
  if (reasons.size > 0)
    log.warn(
      { err, matchId: alert.matchId, reasons: Object.fromEntries(reasons), retrying: waiting.length },
      'A push gateway did not take some alerts',
    );
  return done.length > 0;
}
