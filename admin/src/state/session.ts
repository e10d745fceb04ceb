import { queries } from './queries';
import { createStore } from './store';

const TOKEN_KEY = 'elevenfold/staff/token';

export const session = createStore({ token: localStorage.getItem(TOKEN_KEY), expired: false });

export function startSession(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
  session.set({ token, expired: false });
}

/** Drafts outlive a session that expired, and go with one that its editor ended. */
export function endSession({ expired }: { expired: boolean }): void {
  localStorage.removeItem(TOKEN_KEY);
  if (!expired) sessionStorage.clear();
  session.set({ token: null, expired });
  queries.clear();
}
