import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import type { Addresses } from '../addresses';
import { createCodeBox, type CodeBox } from '../codeBox';
import { LOGINS } from '../league/logins';
import { freePort } from '../ports';

interface Backend {
  url: string;
  links: Record<string, string>;
  stop: () => Promise<void>;
}

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('This machine has no network address for --lan to use');
  return found.address;
}

/** Runs a backend with the app beside it, until Ctrl-C or until the app's bundler stops. */
export async function launch(start: (addresses: Addresses, box: CodeBox) => Promise<Backend>): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const addresses = {
    host: lan ? lanAddress() : 'localhost',
    apiPort: await freePort(4000),
    appPort: await freePort(8081),
  };
  const backend = await start(
    addresses,
    createCodeBox(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`)),
  );

  const logins = 'Staff site' in backend.links ? Object.values(LOGINS) : [LOGINS.player];
  const lines = [
    ...Object.entries({
      ...backend.links,
      'Dev page': `${backend.url}/dev`,
      ...(lan && { 'Expo Go': `exp://${addresses.host}:${addresses.appPort}` }),
    }),
    ...logins.map(({ email, about }) => ['Test login', `${email} (${about})`] as const),
  ].map(([name, value]) => `  ${name.padEnd(12)}${value}`);
  console.log(['', 'Elevenfold is running. Sign-in codes appear here. Ctrl-C stops it.', '', ...lines, ''].join('\n'));

  const expo = spawn(
    process.execPath,
    [
      fileURLToPath(import.meta.resolve('expo/bin/cli')),
      'start',
      'dev',
      '--go',
      '--web',
      '--port',
      `${addresses.appPort}`,
      lan ? '--lan' : '--localhost',
    ],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_API_URL: backend.url,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  await backend.stop();
  process.exit(expo.exitCode ?? 0);
}
