import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const workerPulses = pgTable('worker_pulses', { poolId: text().primaryKey(), seenAt: instant().notNull() });
