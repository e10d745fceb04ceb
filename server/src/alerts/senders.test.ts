import { createServer } from 'node:http2';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startApns } from '../../../test/gateways/apns';
import { startFcm } from '../../../test/gateways/fcm';
import { serve } from '../../../test/gateways/loopback';
import { gatewayAt } from './gateway';
import { createPushSenders } from './senders';

const MINUTE = 60_000;
let apns, fcm, senders, alert;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2030-04-01T13:30:00Z') });
  [apns, fcm] = await Promise.all([startApns(), startFcm()]);
  senders = await createPushSenders({ ...apns.env, ...fcm.env });
  alert = {
    matchId: 'm1',
    title: 'XI announced: मुंबई v "South"',
    body: 'Check',
    expiresAt: new Date('2030-04-01T14:00:00Z'),
  };
});

afterEach(async () => {
  vi.useRealTimers();
  await Promise.all([apns.stop(), fcm.stop()]);
});

describe('APNs', () => {
  it('gets an alert that expires at the start, with the match where the app looks for it', async () => {
    expect(await senders.ios.send('abc', alert)).toEqual({ outcome: 'sent' });
    expect(apns.accepted).toMatchObject([
      {
        token: 'abc',
        headers: {
          'apns-push-type': 'alert',
          'apns-priority': '10',
          'apns-expiration': '1901282400',
          'apns-collapse-id': 'm1',
        },
        payload: { aps: { alert: { title: alert.title, body: 'Check' } }, body: { matchId: 'm1' } },
      },
    ]);
  });

  it.each([
    [410, 'Unregistered', { outcome: 'dead' }],
    [410, 'ExpiredToken', { outcome: 'dead' }],
    [400, 'BadDeviceToken', { outcome: 'refused', reason: 'BadDeviceToken' }],
    [403, 'InvalidProviderToken', { outcome: 'refused' }],
    [400, 'IdleTimeout', { outcome: 'later' }],
    [429, 'TooManyRequests', { outcome: 'later' }],
    [500, 'InternalServerError', { outcome: 'later', afterSeconds: 900 }],
    [503, 'Shutdown', { outcome: 'later', afterSeconds: 900 }],
  ])('answers %i %s', async (status, reason, handover) => {
    apns.failures.set('abc', [status, reason]);
    expect(await senders.ios.send('abc', alert)).toMatchObject(handover);
  });
});

describe('FCM', () => {
  it("gets an alert for the app's channel that lives until the start", async () => {
    expect(await senders.android.send('abc:1', alert)).toEqual({ outcome: 'sent' });
    expect(fcm.accepted).toEqual([
      {
        token: 'abc:1',
        notification: { title: alert.title, body: 'Check' },
        data: { matchId: 'm1' },
        android: { priority: 'HIGH', ttl: '1800s', notification: { channel_id: 'lineups', tag: 'm1' } },
      },
    ]);
  });

  it.each(['2030-04-01T13:29:00Z', '2030-09-01T00:00:00Z'])(
    'gets a lifetime that it allows for a start at %s',
    async (start) => {
      expect(await senders.android.send('abc', { ...alert, expiresAt: new Date(start) })).toEqual({ outcome: 'sent' });
    },
  );

  it.each([
    ['UNREGISTERED', undefined, { outcome: 'dead' }],
    ['INVALID_ARGUMENT', undefined, { outcome: 'refused' }],
    ['SENDER_ID_MISMATCH', undefined, { outcome: 'refused', reason: 'SENDER_ID_MISMATCH' }],
    ['QUOTA_EXCEEDED', 95, { outcome: 'later', afterSeconds: 95 }],
    ['QUOTA_EXCEEDED', undefined, { outcome: 'later', afterSeconds: 60 }],
    ['UNAVAILABLE', 30, { outcome: 'later', afterSeconds: 30 }],
    ['INTERNAL', undefined, { outcome: 'later', afterSeconds: undefined }],
  ])('answers %s with Retry-After %s', async (errorCode, retryAfter, handover) => {
    fcm.failures.set('abc', [errorCode, retryAfter]);
    expect(await senders.android.send('abc', alert)).toMatchObject(handover);
  });
});

describe.each(['ios', 'android'])('the %s sender', (platform) => {
  const gateway = () => (platform === 'ios' ? apns : fcm);
  const sendMany = () => Promise.all(Array.from({ length: 300 }, (_, n) => senders[platform].send(`t${n}`, alert)));

  it('shares one connection and one credential, which it renews after 20 minutes and within the hour', async () => {
    const credentials = platform === 'ios' ? apns.providerTokens : fcm.accessTokens;
    await sendMany();
    vi.setSystemTime(Date.now() + 20 * MINUTE);
    await sendMany();
    expect(credentials.size).toBe(1);
    vi.setSystemTime(Date.now() + 35 * MINUTE);
    await sendMany();
    expect(credentials.size).toBe(2);
    expect(gateway().accepted).toHaveLength(900);
    expect(gateway().connectionsMade()).toBe(1);
  });

  it('connects again after the gateway hangs up, and rejects while it is down', async () => {
    await sendMany();
    gateway().cutConnections();
    await expect.poll(() => senders[platform].send('abc', alert)).toEqual({ outcome: 'sent' });
    await gateway().stop();
    await expect(senders[platform].send('abc', alert)).rejects.toThrow();
    await expect(senders[platform].send('abc', alert)).rejects.toThrow();
  });
});

describe('a gateway that takes a request and does not answer', () => {
  async function postToSilence() {
    let heard;
    const arrived = new Promise((resolve) => (heard = resolve));
    const silent = await serve(createServer(), () => new Promise(() => heard()));
    onTestFinished(silent.stop);
    const post = gatewayAt(silent.url);
    const answers = Promise.allSettled([1, 2, 3].map(() => post('/', {}, {})));
    await arrived;
    return { silent, statuses: answers.then((all) => all.map(({ status }) => status)) };
  }

  it('is given up on after 15 seconds', async () => {
    vi.useRealTimers().useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { statuses } = await postToSilence();
    vi.advanceTimersByTime(15_000);
    expect(await statuses).toEqual(['rejected', 'rejected', 'rejected']);
  });

  it('fails every waiting request when it hangs up', async () => {
    const { silent, statuses } = await postToSilence();
    silent.cutConnections();
    expect(await statuses).toEqual(['rejected', 'rejected', 'rejected']);
  });
});

describe('settings', () => {
  it('leave each gateway off until it is set up', async () => {
    expect(await createPushSenders({ APNS_KEY_ID: '' })).toEqual({});
    expect((await createPushSenders(fcm.env)).ios).toBeUndefined();
  });

  it('name what is missing or unreadable, without quoting a key', async () => {
    await expect(createPushSenders({ ...apns.env, APNS_TEAM_ID: '' })).rejects.toThrow(/^APNS_TEAM_ID: Set this to/);
    await expect(createPushSenders({ ...fcm.env, FCM_KEY_FILE: apns.env.APNS_KEY_FILE })).rejects.toThrow(
      /^FCM_KEY_FILE: This file cannot be read as a Google service account's JSON key$/,
    );
  });
});
