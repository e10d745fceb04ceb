import { z } from 'zod';
import { idSchema, instantSchema, lineSchema, syncedShape } from './common';

const THEMES = ['system', 'light', 'dark'] as const;
export const ACCENTS = ['gold', 'coral', 'mint', 'sky', 'rose', 'lilac'] as const;
const FONT_FAMILIES = ['system', 'serif', 'rounded'] as const;
export const FONT_SCALE = { min: 0.9, max: 1.3 } as const;

export const preferencesSchema = z.object({
  theme: z.enum(THEMES),
  accent: z.enum(ACCENTS),
  fontFamily: z.enum(FONT_FAMILIES),
  fontScale: z.number().min(FONT_SCALE.min).max(FONT_SCALE.max),
  alertsEnabled: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'dark',
  accent: 'gold',
  fontFamily: 'system',
  fontScale: 1,
  alertsEnabled: true,
};

/** Each user has one settings record, under this id. */
export const SETTINGS_ID = 'settings';
export const settingsSchema = preferencesSchema.extend({ ...syncedShape, id: z.literal(SETTINGS_ID) });

export const displayNameSchema = lineSchema('Your name', 2, 24);

export const userSchema = preferencesSchema.extend({
  id: idSchema,
  authSubject: z.string(),
  /** Null for an account made by social sign-in. */
  email: z.string().nullable(),
  displayName: displayNameSchema,
  createdAt: instantSchema,
  isPrime: z.boolean(),
  primeExpiresAt: instantSchema.nullable(),
  isEditor: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const hasPrime = (user: Pick<User, 'isPrime' | 'primeExpiresAt'>, now: number): boolean =>
  user.isPrime && user.primeExpiresAt !== null && Date.parse(user.primeExpiresAt) > now;
