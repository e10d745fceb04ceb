import { exec } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { NoDatabaseError, ensureDatabase } from '../database';
import { loadLeague } from '../league/loadLeague';
import { launch } from './launch';

const databaseUrl = await ensureDatabase('elevenfold_dev').catch((error: unknown) => {
  if (!(error instanceof NoDatabaseError)) throw error;
  console.error(error.message);
  process.exit(1);
});

// Lets `npm run staff` find the same database.
await writeFile('.env.staff', `DATABASE_URL="${databaseUrl}"\n`, { mode: 0o600 });

await launch(async (addresses, box) => {
  await promisify(exec)('npm run build -w admin');
  // Loaded only now, so that its libraries' start-up notes do not bury the message about a missing database.
  const { startBackend } = await import('../backend');
  const backend = await startBackend(databaseUrl, addresses, box);
  await loadLeague(backend.context.db, new Date());
  return backend;
});
