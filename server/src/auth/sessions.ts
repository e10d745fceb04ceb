import { deviceLetterFor, type Client, type SignInReply } from '@elevenfold/core/api/auth';
import dayjs from 'dayjs';
import { eq, sql } from 'drizzle-orm';
import { users } from '../account/tables';
import { accountFor, readUser, type Identity } from '../account/users';
import { only, type Queries } from '../database/connect';
import { hashOf, randomToken } from './secrets';
import { sessions } from './tables';

const SESSION_DAYS: Record<Client, number> = { app: 180, staff: 7 };

async function nextDeviceLetter(db: Queries, userId: string): Promise<string> {
  const rows = await db
    .update(users)
    .set({ devicesSeen: sql`${users.devicesSeen} + 1` })
    .where(eq(users.id, userId))
    .returning();
  return deviceLetterFor(only(rows).devicesSeen);
}

export const openSession = (db: Queries, identity: Identity, client: Client, now: Date): Promise<SignInReply> =>
  db.transaction(async (tx) => {
    const userId = await accountFor(tx, identity, now);
    const token = randomToken();
    const expiresAt = dayjs(now).add(SESSION_DAYS[client], 'day').toDate();
    await tx.insert(sessions).values({ tokenHash: hashOf(token), userId, expiresAt });
    return {
      token,
      user: await readUser(tx, userId),
      deviceLetter: client === 'app' ? await nextDeviceLetter(tx, userId) : '',
      serverTime: now.toISOString(),
    };
  });

export async function endSession(db: Queries, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
