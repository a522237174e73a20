import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { everythingIn, onEachDatabase } from '../../test/support/databases.js';
import { startAppStore } from '../../test/support/stores/appStore.js';
import { startGooglePlay } from '../../test/support/stores/googlePlay.js';
import { openShop } from '../../test/support/stores/shop.js';
import { MONTH_MS } from '../../test/support/stores/standIn.js';
import { DAY_MS, HOUR_MS } from '../instants.js';

for (const [title, startStore] of Object.entries({ 'the App Store': startAppStore, 'Google Play': startGooglePlay })) {
  onEachDatabase(`purchases from ${title}`, ({ database, start }) => {
    const open = (t, env) => openShop(t, start, startStore, { env });

    test('a purchase lifts the paywall, renews, and ends with its paid time once cancelled', async (t) => {
      const { user, store, subscribe, after } = await open(t);
      const report = async () =>
        (await user.request('POST', '/reports/generate', { kind: 'weekly', periodStart: '2027-02-01' })).status;
      assert.deepEqual([await report(), (await user.pull()).account.stores], [402, [store.name]]);
      const sale = await subscribe();
      assert.deepEqual([sale.outcome, await report()], ['active', 200]);

      sale.endsAt += MONTH_MS;
      assert.equal(await after(MONTH_MS + 10 * DAY_MS), 'active');
      sale.renews = false;
      assert.equal(await after(20 * DAY_MS - HOUR_MS), 'active');
      assert.deepEqual([await after(HOUR_MS), await report()], ['expired', 402]);
    });

    test('a failed payment keeps access through the grace period, and a late one brings it back', async (t) => {
      const { subscribe, after, clock } = await open(t);
      const sale = await subscribe();
      Object.assign(sale, { state: 'grace', graceEndsAt: sale.endsAt + 16 * DAY_MS });
      assert.equal(await after(MONTH_MS + 15 * DAY_MS), 'active');
      sale.state = 'retrying';
      assert.equal(await after(DAY_MS), 'expired');
      Object.assign(sale, { state: 'active', endsAt: clock.now() + MONTH_MS });
      assert.equal(await after(DAY_MS), 'active');
    });

    test('a refund ends access, and the old receipt does not bring it back', async (t) => {
      const { store, subscribe, after, send } = await open(t);
      const sale = await subscribe();
      const receipt = await store.receiptOf(sale);
      sale.state = 'refunded';
      assert.deepEqual([await after(6 * HOUR_MS), await send(receipt)], ['expired', 'expired']);
    });

    test('a refund leaves a second subscription, or the rest of the trial', async (t) => {
      const { server, store, subscribe, after, send } = await open(t);
      const newcomer = await server.signUp();
      const [first, early] = [await subscribe(), store.sell(newcomer.user.id), await subscribe()];
      assert.equal(await send(store.receiptOf(early), newcomer), 'active');
      first.state = early.state = 'refunded';
      assert.deepEqual([await after(DAY_MS), await after(0, newcomer)], ['active', 'trial']);
    });

    test('the store is left alone 60 days after the end', async (t) => {
      const { store, subscribe, after } = await open(t);
      (await subscribe()).state = 'expired';
      await after(MONTH_MS + 60 * DAY_MS);
      store.paths.length = 0;
      assert.deepEqual([await after(2 * DAY_MS), store.paths], ['expired', []]);
    });

    test("another account's receipt is refused until that account is deleted", async (t) => {
      const { server, user, store, send, after } = await open(t);
      const buyer = await server.signUp();
      const sale = store.sell(buyer.user.id);
      assert.equal(await send(store.receiptOf(sale)), '409 receipt_in_use');
      assert.equal(await send(store.receiptOf(store.sell(randomUUID()))), '409 receipt_in_use');
      assert.deepEqual([await after(0), await after(0, buyer)], ['expired', 'active']);

      await buyer.request('DELETE', '/account');
      assert.ok(!(await everythingIn(server.db)).includes(sale.id));
      assert.equal(await send(store.receiptOf(sale), user), 'active');
    });

    test('a purchase that names nobody goes to one of those who show it at once', async (t) => {
      const { server, store, send } = await open(t);
      const users = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
      const receipt = store.receiptOf(store.sell(undefined));
      const outcomes = await Promise.all(users.map((user) => send(receipt, user)));
      assert.deepEqual(outcomes.sort(), [...Array(3).fill('409 receipt_in_use'), 'active']);
    });

    test('a subscription bought again for another account moves there', async (t) => {
      const { server, store, subscribe, send, after } = await open(t);
      const [sale, second] = [await subscribe(), await server.signUp()];
      sale.ownerId = second.user.id;
      assert.deepEqual([await send(store.receiptOf(sale), second), await after(0)], ['active', 'expired']);
    });

    test('another app, another product, a test purchase and an unknown one change nothing', async (t) => {
      const { user, store, subscribe, send, after } = await open(t);
      for (const wrong of [{ appId: 'org.example.other' }, { productId: 'stickers' }, { test: true }]) {
        assert.equal((await subscribe(wrong)).outcome, '400 bad_receipt');
      }
      const unknown = store.receiptOf({ ...store.sell(user.user.id), id: '7' });
      for (const receipt of [unknown, 'yearly', '..', 'a/b']) assert.equal(await send(receipt), '400 bad_receipt');
      assert.equal(await after(0), 'expired');
    });

    test('test purchases count where the operator allows them', async (t) => {
      const { subscribe } = await open(t, { TEST_PURCHASES: 'on' });
      assert.equal((await subscribe({ test: true })).outcome, 'active');
    });

    test('a store in trouble is no verdict on the receipt, and the log holds none', async (t) => {
      const { server, user, store, send } = await open(t);
      const sale = store.sell(user.user.id);
      for (store.trouble of [401, 403, 429, 500, 200]) {
        assert.equal(await send(store.receiptOf(sale)), '503 store_silent');
      }
      store.trouble = null;
      assert.equal(await send(store.receiptOf(sale)), 'active');
      assert.match(server.logs.join(), /HTTP 401/);
      assert.ok(!server.logs.join().includes(sale.id));
    });

    test('a subscriber keeps access for three days of an outage past the renewal date', async (t) => {
      const { store, subscribe, after } = await open(t);
      (await subscribe()).endsAt += MONTH_MS;
      store.trouble = 503;
      assert.deepEqual([await after(MONTH_MS + 3 * DAY_MS - HOUR_MS), await after(HOUR_MS)], ['active', 'expired']);
      store.trouble = null;
      assert.equal(await after(DAY_MS), 'active');
    });

    if (database !== 'sqlite') return;

    test('a store that hangs is given up on before the app gives up', { timeout: 20_000 }, async (t) => {
      const { store, subscribe } = await open(t);
      store.trouble = 'silence';
      assert.equal((await subscribe()).outcome, '503 store_silent');
    });

    test("one user cannot spend the operator's quota at the store", async (t) => {
      const { server, send } = await open(t);
      await Promise.all(Array.from({ length: 60 }, () => send('?')));
      assert.deepEqual(
        [await send('?'), await send('?', await server.signUp())],
        ['429 rate_limited', '400 bad_receipt'],
      );
    });
  });
}
