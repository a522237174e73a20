import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachDatabase } from '../../test/support/databases.js';
import { startAppStore } from '../../test/support/stores/appStore.js';
import { ISSUER_MARK, SIGNER_MARK, certify, certifyLikeApple } from '../../test/support/stores/certificates.js';
import { startGooglePlay } from '../../test/support/stores/googlePlay.js';
import { openShop } from '../../test/support/stores/shop.js';
import { DAY_MS } from '../instants.js';
import { readSettings } from '../settings.js';
import { openStores } from './stores.js';

onEachDatabase('what is particular to each store', ({ start }) => {
  test('Apple is asked only about a receipt that the App Store signed', async (t) => {
    const { store, user, send } = await openShop(t, start, startAppStore);
    const { root, issuer, signer } = store.certificates;
    const impostor = (await certifyLikeApple()).signer;
    const signerUnder = async (parent, options) => certify('Signer', await parent, { mark: SIGNER_MARK, ...options });
    const wrongSigners = {
      'another root': impostor,
      'another key': { ...signer, key: impostor.key },
      'a borrowed issuer': { ...impostor, chain: [impostor.chain[0], ...issuer.chain] },
      'no chain': { ...signer, chain: [] },
      "a developer's certificate": await certify('Developer', issuer),
      'an issuer of other things': await signerUnder(certify('Other', root, { ca: true })),
      'an issuer that may not issue': await signerUnder(certify('Leaf', root, { mark: ISSUER_MARK })),
      'an expired certificate': await signerUnder(issuer, { notAfter: new Date('2021-01-01') }),
    };
    const sale = store.sell(user.user.id.toUpperCase());
    for (const [fault, wrong] of Object.entries(wrongSigners)) {
      assert.equal(await send(store.receiptOf(sale, wrong)), '400 bad_receipt', fault);
    }
    assert.deepEqual(store.paths, []);
    assert.equal(await send(store.receiptOf(sale)), 'active');
  });

  test('a pending Google payment is unlocked and acknowledged once it clears, with the app closed', async (t) => {
    const { subscribe, after } = await openShop(t, start, startGooglePlay);
    const sale = await subscribe({ state: 'pending' });
    assert.deepEqual([sale.outcome, sale.acknowledged], ['expired', undefined]);
    sale.state = 'active';
    assert.deepEqual([await after(DAY_MS), sale.acknowledged], ['active', true]);
  });
});

test('a store that is set up wrongly stops the start, and the setting is named', async (t) => {
  const { env, stop } = await startAppStore(Date);
  t.after(stop);
  for (const [wrong, message] of [
    [{ APPLE_KEY_ID: '' }, /^APPLE_KEY_ID must be set with/],
    [{ APPLE_KEY_FILE: '' }, /^APPLE_KEY_FILE must be set with/],
    [{ APPLE_KEY_FILE: `${env.APPLE_KEY_FILE}.gone` }, /^APPLE_KEY_FILE cannot be read$/],
    [{ APPLE_ROOT_FILE: env.APPLE_KEY_FILE }, /^APPLE_ROOT_FILE is not the kind of file/],
    [{ GOOGLE_KEY_FILE: env.APPLE_KEY_FILE, GOOGLE_API_URL: env.APPLE_API_URL }, /^GOOGLE_KEY_FILE is not the kind/],
  ]) {
    await assert.rejects(async () => openStores(readSettings({ ...env, ...wrong }).stores, Date), { message });
  }
});
