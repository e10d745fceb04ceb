import { z } from 'zod';

/** Ids are opaque. The alphabet keeps them safe in paths, storage keys and compact rows. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'Not a valid id');

/** A moment in UTC, as `Date.prototype.toISOString` writes it. */
export const instantSchema = z.iso.datetime();

/** What every record that syncs carries. Its id is made on the device. */
export const syncedShape = {
  id: idSchema,
  userId: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
};

/** One line that a person typed. PostgreSQL stores neither NUL nor half a surrogate pair. */
export const lineSchema = (what: string, min: number, max: number) =>
  z
    .string()
    .trim()
    .min(min, min === 1 ? `${what} is missing` : `${what} needs at least ${min} characters`)
    .max(max, `${what} can have at most ${max} characters`)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, `${what} has a character that cannot be stored`);
