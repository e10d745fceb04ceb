import { randomInt } from 'node:crypto';
import { CODE_MINUTES } from '@elevenfold/core/api/auth';
import dayjs from 'dayjs';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/connect';
import { Refusal } from '../http/refusal';
import { refund, spend, type Allowance } from './allowances';
import { hashOf } from './secrets';
import { signInCodes } from './tables';

const TRIES_PER_CODE = 5;

interface Asker {
  email: string;
  client: string;
}

// A client is often a whole carrier's customers, so its limits are wide. The address's limits guard the account.
const sendLimits = ({ email, client }: Asker): Allowance[] => [
  { key: `send/client/${client}`, most: 2000, minutes: 10 },
  { key: `send/address/${email}`, most: 6, minutes: 15 },
];

const guessLimits = ({ email, client }: Asker): Allowance[] => [
  { key: `guess/client/${client}`, most: 1000, minutes: 10 },
  { key: `guess/address/${email}`, most: 10, minutes: 15 },
  { key: `guess/address/day/${email}`, most: 40, minutes: 24 * 60 },
];

export const wrongCode = () => new Refusal(401, 'wrong_code', 'That code is wrong or has expired');

const ofAddress = (email: string) => eq(signInCodes.addressHash, hashOf(email));

/** Never looks at accounts, so neither its reply nor its timing can tell whether the address has one. */
export async function sendCode({ db, mailer, log, now }: Context, asker: Asker): Promise<void> {
  const { email } = asker;
  for (const limit of sendLimits(asker)) await spend(db, limit, now());
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashOf(email + code),
    tries: 0,
    expiresAt: dayjs(now()).add(CODE_MINUTES, 'minute').toDate(),
  };
  await db
    .insert(signInCodes)
    .values({ addressHash: hashOf(email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });
  try {
    await mailer.send({
      to: email,
      subject: `${code} is your Elevenfold code`,
      text: `Enter ${code} to sign in to Elevenfold. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this message.\n`,
    });
  } catch (err) {
    log.error({ err }, 'A sign-in code could not be sent');
    // Our own outage must not lock out those who kept trying through it.
    for (const limit of sendLimits(asker)) await refund(db, limit);
    throw new Refusal(503, 'mail_unavailable', 'Sign-in unavailable, try again');
  }
}

export async function redeemCode({ db, now }: Context, asker: Asker, code: string): Promise<void> {
  const { email } = asker;
  // A guess is paid for first and refunded if right, so that parallel guesses cannot outrun the count.
  for (const limit of guessLimits(asker)) await spend(db, limit, now());
  const open = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(ofAddress(email), gt(signInCodes.expiresAt, now()), lt(signInCodes.tries, TRIES_PER_CODE)));
  const used =
    open.rowCount &&
    (await db.delete(signInCodes).where(and(ofAddress(email), eq(signInCodes.codeHash, hashOf(email + code)))))
      .rowCount;
  if (!used) throw wrongCode();
  for (const limit of guessLimits(asker)) await refund(db, limit);
}

export async function forgetCode(db: Queries, email: string): Promise<void> {
  await db.delete(signInCodes).where(ofAddress(email));
}
