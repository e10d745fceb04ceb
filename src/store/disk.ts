import type { z } from 'zod';
import type { Storage } from '../platform/platform';

/** Every key carries the format's version, so that a later release can tell what it has to migrate. */
const ROOT = 'elevenfold/1';

export const KEYS = {
  account: `${ROOT}/account`,
  clock: `${ROOT}/clock`,
  fixtures: `${ROOT}/fixtures`,
  squad: (matchId: string) => `${ROOT}/squad/${matchId}`,
  identity: (authSubject: string) => `${ROOT}/identity/${encodeURIComponent(authSubject)}`,
  user: (userId: string) => `${ROOT}/user/${userId}`,
  shelf: (userId: string) => `${KEYS.user(userId)}/shelf`,
  scope: (userId: string, scope: string) => `${KEYS.user(userId)}/scope/${scope}`,
  inScope: (userId: string, scope: string, row: string) => `${KEYS.scope(userId, scope)}/${row}`,
};

/** Null when the text is not JSON of that shape. */
export function parseJson<T>(text: string, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function createDisk(storage: Storage) {
  const keysUnder = async (folder: string) =>
    (await storage.getAllKeys()).filter((key) => `${key}/`.startsWith(`${folder}/`));
  return {
    storage,
    keysUnder,
    remove: async (folder: string) => {
      const keys = await keysUnder(folder);
      if (keys.length > 0) await storage.multiRemove(keys);
    },
    /** For what can be had again: a row that is missing or unreadable gives null. */
    read: async <T>(key: string, schema: z.ZodType<T>) =>
      parseJson((await storage.getItem(key).catch(() => null)) ?? '', schema),
    /** Resolves to whether the device took it. */
    write: (key: string, value: unknown) =>
      storage.setItem(key, JSON.stringify(value)).then(
        () => true,
        () => false,
      ),
  };
}

export type Disk = ReturnType<typeof createDisk>;
