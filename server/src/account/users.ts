import { DEFAULT_PREFERENCES, SETTINGS_ID, preferencesSchema, type User } from '@elevenfold/core';
import { neutralName } from '@elevenfold/core/api/account';
import { and, eq } from 'drizzle-orm';
import { only, type Queries } from '../database/connect';
import { records } from '../sync/tables';
import { editors, users } from './tables';

export interface Identity {
  authSubject: string;
  email: string | null;
}

export const emailIdentity = (email: string): Identity => ({ authSubject: `email:${email}`, email });

/** The id of the identity's account, which its first sign-in creates. */
export async function accountFor(db: Queries, identity: Identity, now: Date): Promise<string> {
  const rows = await db
    .insert(users)
    .values({ ...identity, displayName: neutralName(), createdAt: now })
    .onConflictDoUpdate({ target: users.authSubject, set: { createdAt: users.createdAt } })
    .returning({ id: users.id });
  return only(rows).id;
}

/** Joins a user to their synced settings record. */
export const settingsOfUser = and(
  eq(records.userId, users.id),
  eq(records.kind, 'settings'),
  eq(records.id, SETTINGS_ID),
);

export async function readUser(db: Queries, userId: string): Promise<User> {
  const { user, settings, editor } = only(
    await db
      .select({ user: users, settings: records.body, editor: editors.email })
      .from(users)
      .leftJoin(records, settingsOfUser)
      .leftJoin(editors, eq(editors.email, users.email))
      .where(eq(users.id, userId)),
  );
  const { syncVersion, devicesSeen, ...shown } = user;
  return {
    ...shown,
    ...preferencesSchema.parse(settings ?? DEFAULT_PREFERENCES),
    createdAt: user.createdAt.toISOString(),
    primeExpiresAt: user.primeExpiresAt?.toISOString() ?? null,
    isEditor: editor !== null,
  };
}
