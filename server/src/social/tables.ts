import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** A sign-in whose browser is at the provider. */
export const socialAttempts = pgTable('social_attempts', {
  stateHash: text().primaryKey(),
  providerId: text().notNull(),
  codeVerifier: text().notNull(),
  nonce: text().notNull(),
  returnUrl: text().notNull(),
  secretHash: text().notNull(),
  expiresAt: instant().notNull(),
});

/** A sign-in that the provider has confirmed, until the app that began it collects it. */
export const socialTokens = pgTable('social_tokens', {
  tokenHash: text().primaryKey(),
  authSubject: text().notNull(),
  secretHash: text().notNull(),
  expiresAt: instant().notNull(),
});
