import { randomBytes } from 'node:crypto';
import { text, timestamp } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Fixtures and players have short ids, since every team repeats them on a poor connection. */
export const shortId = () =>
  text()
    .primaryKey()
    .$defaultFn(() => randomBytes(6).readUIntBE(0, 6).toString(36));
