import { MIGRATIONS_FOLDER } from '@elevenfold/server/paths';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Makes an empty database what an earlier release left: its first `migrations`, and its rows. */
export async function restoreDatabase(db, { migrations, tables }) {
  const folder = await mkdtemp(join(tmpdir(), 'elevenfold-'));
  await cp(MIGRATIONS_FOLDER, folder, { recursive: true });
  const journalFile = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(journalFile, JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrations) }));
  await migrate(db, { migrationsFolder: folder });
  await rm(folder, { recursive: true });

  for (const [table, rows] of Object.entries(tables))
    await db.$client.query(
      `insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
}
