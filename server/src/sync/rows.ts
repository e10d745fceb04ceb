import { scopeOf, type Change, type Kept } from '@elevenfold/core/sync';
import { sql } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { records } from './tables';

type Row = typeof records.$inferSelect;

export const toChange = ({ kind, body }: Pick<Row, 'kind' | 'body'>) => ({ kind, record: body }) as Change;

const received = (lineup: string | null, at: Date | null) => (lineup && at ? { lineup, at: at.toISOString() } : null);

export const toKept = (row: Row): Kept => ({
  change: toChange(row),
  clamps: row.clamps,
  latest: received(row.lineup, row.receivedAt),
  ranked: received(row.rankedLineup, row.rankedAt),
});

/** Writes records under the versions that follow `afterVersion`. One JSON parameter is far quicker than thousands. */
export async function writeRows(
  tx: Queries,
  userId: string,
  writes: readonly Kept[],
  afterVersion: number,
): Promise<void> {
  const rows = writes.map(({ change, clamps, latest, ranked }, index) => ({
    scope: scopeOf(change),
    version: afterVersion + index + 1,
    kind: change.kind,
    id: change.record.id,
    lineup: latest?.lineup,
    received_at: latest?.at,
    ranked_lineup: ranked?.lineup,
    ranked_at: ranked?.at,
    clamps,
    body: change.record,
  }));
  await tx.execute(sql`
    insert into ${records} (user_id, scope, kind, id, version, lineup, received_at, ranked_lineup, ranked_at, clamps, body)
    select ${userId}, scope, kind, id, version, lineup, received_at, ranked_lineup, ranked_at, clamps, body
    from json_populate_recordset(null::${records}, ${JSON.stringify(rows)})
    on conflict (user_id, id, kind) do update
    set (version, lineup, received_at, ranked_lineup, ranked_at, clamps, body) = (excluded.version, excluded.lineup,
      excluded.received_at, excluded.ranked_lineup, excluded.ranked_at, excluded.clamps, excluded.body)`);
}
