import { z } from 'zod';
import { instantSchema } from '../records/common';
import { userSchema } from '../records/user';

export const CODE_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long')
  .check(z.email('Enter an e-mail address, such as name@example.com'));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeCredentialsSchema = codeRequestSchema.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail'),
});

/** The one-time token that social sign-in returned, with the secret that the app made at the start. */
const socialCredentialsSchema = z.object({
  socialToken: z.string().min(1).max(200),
  secret: z.string().min(32).max(200),
});
export type SocialCredentials = z.infer<typeof socialCredentialsSchema>;

export const credentialsSchema = z.union(
  [codeCredentialsSchema, socialCredentialsSchema],
  'Send an e-mail address with its code, or a social token with its secret',
);
export type Credentials = z.infer<typeof credentialsSchema>;

/** The staff site makes no teams, so it takes no device letter, and its sessions are shorter. */
export const signInQuerySchema = z.object({ client: z.enum(['app', 'staff']).default('app') });
export type Client = z.infer<typeof signInQuerySchema>['client'];

export const signInReplySchema = z.object({
  token: z.string(),
  user: userSchema,
  /** Goes in front of the team labels that this device makes. */
  deviceLetter: z.string(),
  serverTime: instantSchema,
});
export type SignInReply = z.infer<typeof signInReplySchema>;

/** None for an account's first device, then B to Z, AA, AB and so on. */
export function deviceLetterFor(ordinal: number): string {
  let letters = '';
  for (let rest = ordinal > 1 ? ordinal : 0; rest > 0; rest = Math.floor((rest - 1) / 26))
    letters = String.fromCharCode(65 + ((rest - 1) % 26)) + letters;
  return letters.slice(-3);
}
