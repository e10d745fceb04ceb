import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { readSettings, type Environment } from '../settings';

/** A service is off until one of its settings is given. Then all must be right, so that a slip stops the start. */
export function readService<Schema extends z.ZodObject>(
  schema: Schema,
  env: Environment,
): z.output<Schema> | undefined {
  return Object.keys(schema.shape).some((name) => env[name]) ? readSettings(schema, env) : undefined;
}

export const required = (what: string) => z.string(`Set this to ${what}`);

export const webAddress = z.url({ protocol: /^https?$/, error: 'Set this to an address that starts with https://' });

/** A setting that names a file. The parser's own error is dropped, since it could quote a key. */
export const fileOf = <Content>(what: string, parse: (bytes: Buffer) => Content) =>
  required(`the path of ${what}`).transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      context.addIssue(`This file cannot be read as ${what}`);
      return z.NEVER;
    }
  });
