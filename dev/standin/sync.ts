import { sortedBy } from '@elevenfold/core';
import { SYNC_PAGE, type PushReply } from '@elevenfold/core/api/sync';
import { admitBatch, changeSchema, flagTeams, keyOf, scopeOf, serveChange } from '@elevenfold/core/sync';
import type { SyncStore } from '@elevenfold/server/sync/routes';
import type { Account, Memory } from './memory';

export function push({ squads }: Memory, account: Account, incoming: readonly unknown[], at = new Date()): PushReply {
  const { user, kept, tallies, versions } = account;
  const now = at.toISOString();
  const { refused, accepted, writes } = admitBatch(
    incoming.map((change) => changeSchema.safeParse(change)),
    { userId: user.id, now, squads, kept, tallies },
  );
  const before = new Map(writes.map(({ change }) => [scopeOf(change), versions.get(scopeOf(change)) ?? 0]));
  for (const { change } of writes) versions.set(keyOf(change), ++account.version).set(scopeOf(change), account.version);
  return {
    changes: accepted.map(({ change }) => serveChange(change, squads)),
    refused,
    flagged: flagTeams(
      accepted,
      squads,
      (scope, lineup) =>
        [...kept.values()].filter(({ change, latest }) => latest?.lineup === lineup && scopeOf(change) === scope)
          .length > 1,
    ),
    advanced: [...before].map(([scope, from]) => ({ scope, from, to: versions.get(scope) ?? 0 })),
    serverTime: now,
  };
}

/** Lies behind the server's own sync routes. */
export const memorySyncStore = (memory: Memory): SyncStore => ({
  push: async (request, changes) => push(memory, memory.accountOf(request), changes),

  async pull(request, { since, scope }) {
    const { kept, versions } = memory.accountOf(request);
    const all = [...kept].map(([key, { change }]) => ({ change, version: versions.get(key) ?? 0 }));
    const newer = sortedBy(
      all.filter(({ change, version }) => version > since && (!scope || scopeOf(change) === scope)),
      ({ version }) => version,
    );
    const page = newer.slice(0, SYNC_PAGE);
    return {
      changes: page.map(({ change }) => serveChange(change, memory.squads)),
      version: page.at(-1)?.version ?? since,
      more: newer.length > page.length,
    };
  },

  async summarise(request, since) {
    const { tallies, versions } = memory.accountOf(request);
    const holdings = [...tallies]
      .map(([scope, tally]) => ({
        scope,
        version: versions.get(scope) ?? 0,
        teams: tally.team,
        strategies: tally.strategy,
      }))
      .filter(({ version }) => version > since);
    return {
      holdings,
      matches: holdings.flatMap(({ scope }) => memory.squads.get(scope)?.match ?? []),
      serverTime: new Date().toISOString(),
    };
  },
});
