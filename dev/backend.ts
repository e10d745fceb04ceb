import type { Context } from '@elevenfold/server/context';
import { connect } from '@elevenfold/server/database/connect';
import { migrate } from '@elevenfold/server/database/migrate';
import { startWorker } from '@elevenfold/server/jobs/worker';
import { createLog } from '@elevenfold/server/log';
import { createSmtpMailer } from '@elevenfold/server/mail/mailer';
import { toMatch } from '@elevenfold/server/matches/squads';
import { matches } from '@elevenfold/server/matches/tables';
import { buildServer, createApi } from '@elevenfold/server/server';
import { isNull } from 'drizzle-orm';
import { admitBrowserApp, apiUrlOf, appOriginsOf, appUrlOf, type Addresses } from './addresses';
import type { CodeBox } from './codeBox';
import { moveOn } from './league/matchDay';
import { startMailCatcher } from './mailCatcher';
import { startOutside } from './outside';
import { addDevPage } from './page/routes';

/** The real server and its jobs, handed stand-ins for mail, push, the stores and social sign-in. */
export async function startBackend(databaseUrl: string, addresses: Addresses, box: CodeBox) {
  const { host, apiPort, appPort } = addresses;
  const url = apiUrlOf(addresses);
  const links = { App: appUrlOf(addresses), 'Staff site': `${url}/admin/`, API: `${url}/openapi.json` };
  const returnUrls = [...appOriginsOf(addresses), `exp://${host}:${appPort}/--`, 'elevenfold:/'].map(
    (base) => `${base}/signin`,
  );

  const log = createLog(process.env.LOG_LEVEL ?? 'error');
  const mail = await startMailCatcher(box);
  const outside = await startOutside({ host, apiUrl: url, returnUrls });
  const { pushSenders, purchaseCheckers, social, alerts } = outside;
  const db = connect(databaseUrl, log);
  const mailer = createSmtpMailer(mail.url, 'Elevenfold <codes@elevenfold.test>');
  const context: Context = { db, log, now: () => new Date(), mailer, pushSenders, purchaseCheckers, social };
  await migrate(db, log);

  const api = createApi(log);
  await admitBrowserApp(api, addresses);
  await buildServer(api, context);
  addDevPage(api, {
    links,
    codes: box.codes,
    alerts,
    switches: { mail: mail.mode },
    listMatches: async () =>
      (await db.select().from(matches).where(isNull(matches.outcome)).orderBy(matches.startsAt)).map((row) =>
        toMatch(row, new Date()),
      ),
    moveOn: (matchId, step) => moveOn(context, matchId, step),
  });
  await api.listen({ host, port: apiPort });
  const stopWorker = await startWorker(context);

  return {
    url,
    links,
    context,
    mail,
    alerts,
    stop: async () => {
      await Promise.all([api.close(), stopWorker(), mail.stop(), outside.stop()]);
      await db.$client.end();
    },
  };
}
