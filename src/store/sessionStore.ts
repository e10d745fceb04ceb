import { userSchema, type User } from '@elevenfold/core';
import type { Credentials } from '@elevenfold/core/api/auth';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/client';
import type { TokenVault } from '../platform/platform';
import { eraseAccount, fetchAccount } from '../services/accountService';
import { closeSession, openSession } from '../services/authService';
import type { Base } from './base';
import { coalesce } from './coalesce';
import { KEYS } from './disk';
import type { FixtureStore } from './fixtureStore';
import { openWorkspace, type Workspace } from './workspace';

const accountRowSchema = z.object({ user: userSchema, deviceLetter: z.string() });

export interface Session extends z.infer<typeof accountRowSchema> {
  token: string;
  workspace: Workspace;
}

/** Why the last session ended, and what of its records stays on the device. */
const KEPT_AFTER = { signedOut: 'unsynced', expired: 'all', deleted: 'nothing' } as const;
type Ending = keyof typeof KEPT_AFTER;

export function createSessionStore(base: Base, fixtures: FixtureStore, vault: TokenVault) {
  const { api, disk, clock } = base;
  const state = createStore<{ session: Session | null; ending: Ending | null }>(() => ({
    session: null,
    ending: null,
  }));

  async function begin(token: string, { user, deviceLetter }: z.infer<typeof accountRowSchema>): Promise<void> {
    const workspace = await openWorkspace(base, fixtures, user.id, deviceLetter);
    base.status.setState({ toast: null });
    state.setState({ session: { token, user, deviceLetter, workspace }, ending: null });
  }

  /**
   * A token with no account beside it is left from a sign-out, or from before a reinstall. It stays in the vault
   * until the server has ended its session, since that is what stops the device's alerts.
   */
  const retireToken = coalesce(async () => {
    const token = state.getState().session ? null : await vault.read();
    if (!token) return;
    const ended = await closeSession(api, token).then(
      () => true,
      (error: unknown) => error instanceof ApiError && error.status === 401,
    );
    if (ended && (await vault.read()) === token) await vault.clear();
  });

  async function end(ending: Ending): Promise<void> {
    const { session } = state.getState();
    if (!session) return;
    session.workspace.sync.stop();
    base.status.setState({ toast: null, damaged: false });
    state.setState({ session: null, ending });
    await disk.remove(KEYS.account);
    await session.workspace.library.close(KEPT_AFTER[ending]);
    if (ending === 'deleted') await disk.remove(KEYS.identity(session.user.authSubject));
    await retireToken();
  }

  function setUser(user: User): void {
    const { session } = state.getState();
    if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return;
    state.setState({ session: { ...session, user } });
    void disk.write(KEYS.account, { user, deviceLetter: session.deviceLetter });
  }

  return {
    state,
    end,
    setUser,
    retireToken,

    /** Picks up the stored session, with no need of a connection. */
    async resume(): Promise<void> {
      const [token, account] = await Promise.all([vault.read(), disk.read(KEYS.account, accountRowSchema)]);
      if (token && account) await begin(token, account);
    },

    async signIn(credentials: Credentials): Promise<void> {
      const { token, serverTime, ...account } = await clock.follow(openSession(api, credentials));
      // The same identity under a new id means that its account was deleted while this device was away.
      const identityKey = KEYS.identity(account.user.authSubject);
      const formerId = await disk.read(identityKey, z.string());
      if (formerId && formerId !== account.user.id) await disk.remove(KEYS.user(formerId));
      await retireToken();
      await begin(token, account);
      await Promise.all([
        vault.write(token),
        disk.write(KEYS.account, account),
        disk.write(identityKey, account.user.id),
      ]);
    },

    refreshUser: async () => setUser(await fetchAccount(api)),

    async deleteAccount(): Promise<void> {
      await eraseAccount(api);
      await end('deleted');
    },
  };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
