import { queueLineupAlert } from '@elevenfold/server/alerts/jobs';
import { createPushSenders } from '@elevenfold/server/alerts/senders';
import { sql } from 'drizzle-orm';
import { startTestServer } from '../support/testServer';
import { startApns } from './apns';
import { startFcm } from './fcm';

/** The test server, with its real senders pointed at loopback gateways. */
export async function startServerWithPush() {
  const [apns, fcm] = await Promise.all([startApns(), startFcm()]);
  const server = await startTestServer({ pushSenders: await createPushSenders({ ...apns.env, ...fcm.env }) });
  const { db } = server;
  return {
    ...server,
    apns,
    fcm,
    queueAlert: (matchId, correction = false) => db.transaction((tx) => queueLineupAlert(tx, { matchId, correction })),

    /** The token of each alert that either gateway took for the match. */
    alerted: (matchId) =>
      [...apns.accepted, ...fcm.accepted]
        .filter(({ data, payload }) => (data ?? payload.body).matchId === matchId)
        .map(({ token }) => token)
        .sort(),

    /** Users with a team in the match and a phone each, who take turns through `platforms`. */
    addCrowd: (matchId, size, platforms) =>
      db.execute(sql`
        with crowd as materialized (select gen_random_uuid() as id, n from generate_series(1, ${size}::int) as n),
        a as (insert into users (id, auth_subject, display_name, created_at) select id, id, 'Player', now() from crowd),
        b as (insert into sessions (token_hash, user_id, expires_at) select id, id, now() + '10 years' from crowd),
        c as (insert into holdings (user_id, scope, version, tally) select id, ${matchId}, 1, '{"team":1,"strategy":0}' from crowd)
        insert into devices (session_hash, user_id, platform, token)
        select id, id, (${sql.param(platforms)}::text[])[1 + n % ${platforms.length}], md5(id::text) || md5(n::text) from crowd`),

    stop: () => Promise.all([server.stop(), apns.stop(), fcm.stop()]),
  };
}
