import { connect } from '@elevenfold/server/database/connect';
import { createLog } from '@elevenfold/server/log';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createCodeBox } from '../../dev/codeBox';
import { createScratchDatabase } from '../../dev/database';
import { startMailCatcher } from '../../dev/mailCatcher';
import { freePort } from '../../dev/ports';

/** The production server, built and run as processes of its own, on a scratch database and an SMTP catcher. */
export async function startDeployment() {
  execSync('npm run build -w server');
  const database = await createScratchDatabase();
  const box = createCodeBox();
  const mail = await startMailCatcher(box);
  const db = connect(database.url, createLog('silent'));
  const running = [];

  async function startServer(port = undefined) {
    const PORT = port ?? (await freePort());
    const env = { DATABASE_URL: database.url, SMTP_URL: mail.url, PORT, LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent' };
    const child = spawn(process.execPath, ['server/dist/main.js'], { env, stdio: 'inherit' });
    const exited = once(child, 'exit');
    const server = {
      url: `http://127.0.0.1:${PORT}`,
      port: PORT,
      pid: child.pid,
      codeFor: box.codeFor,
      end: (signal) => (child.kill(signal), exited),
    };
    running.push(server);
    while (!(await fetch(`${server.url}/health`).catch(() => null))?.ok) {
      if (child.exitCode !== null) throw new Error('The server did not start');
      await sleep(50);
    }
    return server;
  }

  return {
    db,
    now: () => new Date(),
    database,
    mail,
    startServer,
    async stop() {
      await Promise.all(running.map((server) => server.end('SIGKILL')));
      await Promise.all([mail.stop(), db.$client.end()]);
      await database.drop();
    },
  };
}
