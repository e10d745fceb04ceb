import { z } from 'zod';

export class SettingsError extends Error {}

export type Environment = Record<string, string | undefined>;

/** Reads settings from the environment, where an empty value counts as unset, and names every wrong one. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new SettingsError(result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
}

export const commaList = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()))
  .default([]);

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string("Set this to PostgreSQL's address, such as postgresql://user:password@host/elevenfold")
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgresql://'),
});

export const serverSettings = databaseSettings.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Set this to your mail server, such as smtps://user:password@host' }),
  MAIL_FROM: z.string().default('Elevenfold <no-reply@localhost>'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUSTED_PROXIES: commaList,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
