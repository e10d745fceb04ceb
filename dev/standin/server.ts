import { setTimeout as sleep } from 'node:timers/promises';
import { statusAt } from '@elevenfold/core';
import { Refusal } from '@elevenfold/server/http/refusal';
import { createLog } from '@elevenfold/server/log';
import { policyRoutes } from '@elevenfold/server/pages/policyRoutes';
import { createApi } from '@elevenfold/server/server';
import dayjs from 'dayjs';
import { admitBrowserApp, apiUrlOf, appUrlOf, type Addresses } from '../addresses';
import type { CodeBox } from '../codeBox';
import { ROUND, someTeams, type LeagueFixture, type Step } from '../league/fixtures';
import { entrantsOf } from '../league/logins';
import { addDevPage } from '../page/routes';
import { switchOf } from '../switches';
import { accountFor, addAccountRoutes } from './accounts';
import { addFixture, moveOn } from './league';
import { addMatchRoutes } from './matches';
import { createMemory, type Memory } from './memory';
import { memorySyncStore, push } from './sync';
import { addSyncRoutes } from '@elevenfold/server/sync/routes';

async function loadRound(memory: Memory): Promise<void> {
  const lastWeek = dayjs().subtract(1, 'week').toDate();
  for (const fixture of ROUND) {
    const squad = await addFixture(memory, fixture);
    for (const [seat, email] of entrantsOf(fixture).entries()) {
      const account = accountFor(memory, email);
      push(memory, account, await someTeams(squad, account.user.id, lastWeek, seat), lastWeek);
    }
    if (fixture.reached) moveOn(memory, squad.match.id, fixture.reached);
  }
}

/** The API in memory, with switches that make it slow, unreachable or failing. */
export async function startStandIn(addresses: Addresses, box: CodeBox) {
  const memory = createMemory();
  const switches = {
    latency: switchOf('0', '1500', '12000'),
    network: switchOf('online', 'offline'),
    replies: switchOf('normal', '400', '401', '429', '500', '503'),
  };

  const api = createApi(createLog('error'));
  await admitBrowserApp(api, addresses);
  api.addHook('onRequest', async (request, reply) => {
    if (/^\/dev(\/|$)/.test(request.url)) return;
    if (switches.latency.value !== '0') await sleep(Number(switches.latency.value));
    if (switches.network.value === 'offline') return void reply.hijack().raw.destroy();
    if (switches.replies.value !== 'normal')
      throw new Refusal(Number(switches.replies.value), 'switched', 'The stand-in is set to fail');
    if (!request.is404 && !request.routeOptions.config.public) memory.accountOf(request);
    for (const { match } of memory.squads.values()) match.status = statusAt(match, Date.now());
  });
  policyRoutes(api);
  addAccountRoutes(api, memory, box);
  addMatchRoutes(api, memory);
  addSyncRoutes(api, memorySyncStore(memory));

  const controls = {
    links: { App: appUrlOf(addresses) },
    switches,
    moveOn: async (matchId: string, step: Step) => moveOn(memory, matchId, step),
  };
  addDevPage(api, {
    ...controls,
    codes: box.codes,
    alerts: [],
    listMatches: async () => [...memory.squads.values()].map(({ match }) => match),
  });
  await api.listen({ host: addresses.host, port: addresses.apiPort });
  return {
    ...controls,
    url: apiUrlOf(addresses),
    addFixture: (fixture: LeagueFixture) => addFixture(memory, fixture),
    loadRound: () => loadRound(memory),
    stop: async () => void (await api.close()),
  };
}
