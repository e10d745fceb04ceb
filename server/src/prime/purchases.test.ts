import { hasPrime } from '@elevenfold/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY, startServerWithStores } from '../../../test/gateways/withStores';
import { HOUR, MINUTE } from '../../../test/support/testServer';
import { createPurchaseCheckers } from './checkers';
import { redeemReceipt } from './purchases';
import { purchases } from './tables';

let server, buyer, other;

beforeAll(async () => void (server = await startServerWithStores()));
afterAll(() => server.stop());
beforeEach(async () => void ([buyer, other] = await Promise.all([server.signIn(), server.signIn()])));
afterEach(async () => {
  for (const { outage } of Object.values(server.stores)) outage.status = null;
  await server.db.delete(purchases);
});

const present = (client, { receipt }) => client.post('/purchases', receipt);
const isMember = async (client) => hasPrime((await client.get('/account')).body, server.context.now().getTime());
const members = () => Promise.all([buyer, other].map(isMember));

async function buy(store, terms = {}) {
  const sale = await server.sell(store, terms);
  expect((await present(buyer, sale)).status).toBe(200);
  return sale;
}

describe.each(['apple', 'google'])('a purchase from %s', (store) => {
  async function expectDisowned(sale) {
    expect(await present(buyer, sale)).toMatchObject({ status: 400, body: { code: 'unknown_purchase' } });
    expect(await isMember(buyer)).toBe(false);
  }

  it("gives Prime until the store's date, however often it is presented", async () => {
    const sale = await buy(store);
    const user = { id: buyer.user.id, isPrime: true, primeExpiresAt: sale.until.toISOString() };
    expect(await present(buyer, sale)).toMatchObject({ status: 200, body: user });
  });

  it('is refused when forged', async () =>
    expectDisowned({ receipt: await server.stores[store].forge(await server.sell(store)) }));

  it.each([
    ["another app's", { app: 'com.example.other' }],
    ['for another product', { product: 'app.elevenfold.other' }],
    ['a test', { test: true }],
    ['unknown to the store', { state: 'forgotten' }],
  ])('is refused when it is %s', async (_name, terms) => expectDisowned(await server.sell(store, terms)));

  it('is refused with a 400 whatever text stands for its token', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\w.-]+$/)), async (token) => {
        expect((await buyer.post('/purchases', { store, token })).status).toBe(400);
      }),
      { numRuns: 40, examples: [['..'], ['a.b.c'], ['a'.repeat(19_000)]] },
    ));

  it('may be a test where the settings say so', async () => {
    const purchaseCheckers = await createPurchaseCheckers({ ...server.env, ACCEPT_TEST_PURCHASES: 'true' });
    const { receipt } = await server.sell(store, { test: true });
    await redeemReceipt({ ...server.context, purchaseCheckers }, buyer.user.id, receipt);
    expect(await isMember(buyer)).toBe(true);
  });

  it.each(['expired', 'refunded', 'onHold'])(
    'gives nothing once it is %s, though its receipt still looks good',
    async (state) => {
      const sale = Object.assign(await server.sell(store), { state });
      expect(await present(buyer, sale)).toMatchObject({ status: 200, body: { isPrime: false } });
    },
  );

  it('lasts through a grace period', async () => {
    const sale = await server.sell(store, { state: 'grace', until: server.after(6 * DAY) });
    expect((await present(buyer, sale)).body).toMatchObject({
      isPrime: true,
      primeExpiresAt: sale.until.toISOString(),
    });
  });

  it('serves one of two accounts that present it at once', async () => {
    const sale = await server.sell(store);
    const replies = await Promise.all([present(buyer, sale), present(other, sale)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await members()).toEqual(replies.map(({ status }) => status === 200));
  });

  it('goes to the account that paid, though another presents it first', async () => {
    const sale = await server.sell(store, { buyerId: buyer.user.id });
    expect(await present(other, sale)).toMatchObject({ status: 409, body: { code: 'purchase_in_use' } });
    expect(await members()).toEqual([true, false]);
  });

  it('moves to another account that pays for it again', async () => {
    const sale = await buy(store, { buyerId: buyer.user.id });
    sale.buyerId = other.user.id;
    expect((await present(other, sale)).status).toBe(200);
    expect(await members()).toEqual([false, true]);
  });

  it('leaves with a deleted account, and can be restored to a new one', async () => {
    const sale = await buy(store, { buyerId: buyer.user.id });
    await buyer.delete('/account');
    expect(await server.db.$count(purchases)).toBe(0);
    expect((await present(await server.signIn(buyer.user.email), sale)).body.isPrime).toBe(true);
  });

  it('renews without the app being opened', async () => {
    const sale = await buy(store, { until: server.after(HOUR) });
    sale.until = server.after(30 * DAY);
    await server.recheckAfter(HOUR);
    expect((await buyer.get('/account')).body).toMatchObject({
      isPrime: true,
      primeExpiresAt: sale.until.toISOString(),
    });
  });

  it.each(['refunded', 'forgotten'])('ends within 12 hours of being %s', async (state) => {
    Object.assign(await buy(store), { state });
    await server.recheckAfter(12 * HOUR);
    expect((await buyer.get('/account')).body.isPrime).toBe(false);
  });

  it('comes back when a late payment goes through', async () => {
    const sale = Object.assign(await buy(store, { until: server.after(HOUR) }), { state: 'onHold' });
    await server.recheckAfter(20 * DAY);
    expect(await isMember(buyer)).toBe(false);
    Object.assign(sale, { state: 'active', until: server.after(30 * DAY) });
    await server.recheckAfter(12 * HOUR);
    expect(await isMember(buyer)).toBe(true);
  });

  it('is forgotten half a year after it ended', async () => {
    Object.assign(await buy(store, { until: server.after(HOUR) }), { state: 'expired' });
    await server.recheckAfter(179 * DAY);
    expect(await server.db.$count(purchases)).toBe(1);
    await server.recheckAfter(2 * DAY);
    expect(await server.db.$count(purchases)).toBe(0);
  });

  it.each([401, 429, 500])('is neither granted nor ended while the store answers %i', async (status) => {
    const held = Object.assign(await buy(store), { state: 'refunded' });
    const fresh = await server.sell(store);
    server.stores[store].outage.status = status;
    expect(await present(other, fresh)).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
    await server.recheckAfter(12 * HOUR);
    expect(await members()).toEqual([true, false]);

    server.stores[store].outage.status = null;
    await present(other, fresh);
    await server.recheckAfter(5 * MINUTE);
    expect(await members()).toEqual([false, true]);
    for (const { receipt } of [held, fresh]) expect(server.logLines.join()).not.toContain(receipt.token.slice(-40));
  });

  it('is refused by a server with no checker', async () => {
    const context = { ...server.context, purchaseCheckers: await createPurchaseCheckers({}) };
    const { receipt } = await server.sell(store);
    await expect(redeemReceipt(context, buyer.user.id, receipt)).rejects.toMatchObject({
      statusCode: 503,
      code: 'no_store',
    });
  });
});

it("keeps Prime from one store when the other's purchase is refunded", async () => {
  const kept = await buy('apple', { until: server.after(10 * DAY) });
  Object.assign(await buy('google'), { state: 'refunded' });
  await server.recheckAfter(12 * HOUR);
  expect((await buyer.get('/account')).body).toMatchObject({ isPrime: true, primeExpiresAt: kept.until.toISOString() });
});

describe('Google Play', () => {
  it('hears that a purchase was delivered once it is paid, and not before', async () => {
    const sale = await buy('google', { state: 'pending' });
    expect([sale.acknowledged, await isMember(buyer)]).toEqual([false, false]);
    sale.state = 'active';
    await server.recheckAfter(MINUTE);
    expect([sale.acknowledged, await isMember(buyer)]).toEqual([true, true]);
  });

  it('is told again if it missed the acknowledgement', async () => {
    server.stores.google.outage.acknowledging = true;
    const sale = await buy('google');
    server.stores.google.outage.acknowledging = false;
    expect([sale.acknowledged, await isMember(buyer)]).toEqual([false, true]);
    await server.recheckAfter(12 * HOUR);
    expect(sale.acknowledged).toBe(true);
  });

  it('gives a cancelled subscription the time that was paid for', async () => {
    await buy('google', { state: 'cancelled' });
    expect(await isMember(buyer)).toBe(true);
  });

  it('retires a replaced token for good', async () => {
    const old = await buy('google');
    await present(other, await server.sell('google', { replaces: old, buyerId: other.user.id }));
    await present(buyer, old);
    await server.recheckAfter(12 * HOUR);
    expect(await members()).toEqual([false, true]);

    await other.delete('/account');
    expect(await server.db.$count(purchases, eq(purchases.userId, other.user.id))).toBe(0);
    expect((await present(buyer, old)).body.isPrime).toBe(false);
  });

  it('retires a replaced token that was never presented', async () => {
    const old = await server.sell('google');
    await buy('google', { replaces: old });
    await present(other, old);
    expect(await members()).toEqual([true, false]);
  });

  it("keeps a replacement that names no buyer with the old token's account", async () => {
    const sale = await server.sell('google', { replaces: await buy('google') });
    expect((await present(other, sale)).status).toBe(409);
    expect(await members()).toEqual([true, false]);
  });

  it('keeps the old token while its replacement is unpaid', async () => {
    await buy('google', { replaces: await buy('google'), state: 'pending' });
    expect(await isMember(buyer)).toBe(true);
  });
});
