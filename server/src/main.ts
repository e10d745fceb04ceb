import { createPushSenders } from './alerts/senders';
import type { Context } from './context';
import { connect } from './database/connect';
import { migrate } from './database/migrate';
import { startWorker } from './jobs/worker';
import { createLog } from './log';
import { createSmtpMailer } from './mail/mailer';
import { createPurchaseCheckers } from './prime/checkers';
import { buildServer, createApi } from './server';
import { SettingsError, readSettings, serverSettings } from './settings';
import { createSocialSignIn } from './social/providers';

async function main(): Promise<void> {
  const settings = readSettings(serverSettings, process.env);
  const log = createLog(settings.LOG_LEVEL);
  const context: Context = {
    db: connect(settings.DATABASE_URL, log),
    log,
    now: () => new Date(),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pushSenders: await createPushSenders(process.env),
    purchaseCheckers: await createPurchaseCheckers(process.env),
    social: await createSocialSignIn(process.env),
  };

  await migrate(context.db, log);
  const api = await buildServer(createApi(log, settings.TRUSTED_PROXIES), context);
  const stopWorker = await startWorker(context);
  await api.listen({ host: settings.HOST, port: settings.PORT });

  // The listeners stay, because npm passes on a signal that the whole process group has already had.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await Promise.all([api.close(), stopWorker()]);
  await context.db.$client.end();
  log.info('Stopped');
}

main().then(
  () => process.exit(0),
  (err: unknown) => {
    if (err instanceof SettingsError) console.error(`The server's settings need attention:\n${err.message}`);
    else createLog('error').fatal({ err }, 'The server could not start');
    process.exit(1);
  },
);
