import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import { test } from 'node:test';
import { removeRow } from '#core/sync/changes.js';
import { createUserStores } from '../../src/storage/userStores.js';
import { mealOn, openDevice, transportTo } from '../support/device.js';
import { createDatabase } from '../support/postgres.js';
import { DATABASES, createStorage, startServer } from '../support/server.js';
import { createSqlite } from '../support/sqliteAdapter.js';
import { DATE, consent, setDay } from './support.js';

/** A server that can be stopped, backed up as its operator would, and started again on the copy. */
async function operated(t, database) {
  const [storage, backup] = [await createStorage(database), await createStorage('sqlite')];
  const host = { server: await startServer({ storage }) };
  let copy;
  t.after(async () => {
    await host.server.stop();
    await copy?.drop();
    await Promise.all([storage.remove(), backup.remove()]);
  });

  host.backUp = async () => {
    await host.server.stop();
    await cp(storage.env.DATA_DIR, backup.env.DATA_DIR, { recursive: true });
    if (database === 'postgres')
      copy = await createDatabase(process.env.TEST_DATABASE_URL, { copyOf: storage.env.DATABASE_URL });
    host.server = await startServer({ storage });
  };
  host.restore = async () => {
    await host.server.stop();
    host.server = await startServer({ storage: { env: { ...backup.env, DATABASE_URL: copy?.url ?? '' } } });
  };
  host.device = (token, options) => {
    const call =
      (method) =>
      (...args) =>
        transportTo(host.server.url, token)[method](...args);
    return openDevice({ push: call('push'), pull: call('pull') }, options);
  };
  return host;
}

const foodsOn = async ({ store }) => (await store.records('MealItem')).map((item) => item.freeText).sort();

for (const database of DATABASES) {
  test(`devices refill a restored backup, deletions included (${database})`, async (t) => {
    const host = await operated(t, database);
    const { token } = await host.server.signUp();
    const [phone, tablet] = [await host.device(token), await host.device(token)];
    await phone.sync();
    const regretted = mealOn(DATE, ['salami']);
    await phone.store.commit([...regretted, ...mealOn(DATE, ['rice']), ...setDay({ stress: 1 })]);
    await phone.sync();
    await host.backUp();

    await phone.store.commit([
      removeRow('Meal', regretted[0].rowId),
      ...mealOn(DATE, ['peas']),
      ...setDay({ stress: 4 }),
    ]);
    await phone.sync();
    await tablet.sync();
    await host.restore();

    // The phone is never seen again, and a new device writes more than the server lost before the tablet returns.
    const laptop = await host.device(token);
    await laptop.sync();
    await laptop.store.commit([
      ...mealOn('2026-03-02', ['oats']),
      ...mealOn('2026-03-03', ['pear']),
      ...mealOn('2026-03-04', ['cod']),
    ]);
    for (const device of [laptop, tablet, laptop]) await device.sync();

    for (const device of [laptop, tablet]) {
      assert.deepEqual(await foodsOn(device), ['cod', 'oats', 'pear', 'peas', 'rice']);
      assert.equal((await device.store.days(DATE, DATE))[0].log.stress, 4);
    }
  });

  test(`a device refills an account that the restored backup never had (${database})`, async (t) => {
    const host = await operated(t, database);
    await host.backUp();
    const stores = createUserStores(createSqlite());
    async function signIn(knownKey) {
      const { key, token, user } = await host.server.signUp({ key: knownKey, onboarded: false });
      await stores.adoptStoreOf({ credential: key, userId: user.id });
      return { key, token, user, ...(await host.device(token, { store: await stores.openUserStore(user.id) })) };
    }
    const before = await signIn();
    await before.store.commit([...consent(), ...mealOn(DATE, ['rice'])]);
    await before.sync();
    await host.restore();

    const after = await signIn(before.key);
    assert.notEqual(after.user.id, before.user.id);
    await after.sync();
    const newDevice = await host.device(after.token);
    await newDevice.sync();
    assert.deepEqual(await foodsOn(newDevice), ['rice']);
  });
}
