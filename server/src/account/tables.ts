import { bigint, boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: text().notNull().unique(),
  /** Set only when the address proved itself with a code, never from a provider's claim. */
  email: text().unique(),
  displayName: text().notNull(),
  createdAt: instant().notNull(),
  isPrime: boolean().notNull().default(false),
  primeExpiresAt: instant(),
  /** Raised inside every transaction that writes this user's records. */
  syncVersion: bigint({ mode: 'number' }).notNull().default(0),
  devicesSeen: integer().notNull().default(0),
});

/** Written by the staff command alone. */
export const editors = pgTable('editors', {
  email: text().primaryKey(),
  grantedAt: instant().notNull().defaultNow(),
});
