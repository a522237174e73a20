import assert from 'node:assert/strict';
import { test } from 'node:test';
import { putRow, removeRow } from '#core/sync/changes.js';
import { mealChanges } from '#core/meals/mealChanges.js';
import { mealOp } from '../support/apiClient.js';
import { mealOn, mortal, openDevice, transportTo, watched } from '../support/device.js';
import { generateJournal, toSyncOps } from '../support/generateJournal.js';
import { createSqlite } from '../support/sqliteAdapter.js';
import { DATE, NOTHING_WAITING, accountWithServer, consent, setDay, syncInTurn } from './support.js';

test('offline, one device sets sleep and another stress: one day holds both', async (t) => {
  const { device } = await accountWithServer(t);
  const [phone, tablet] = [await device(), await device()];
  await phone.store.commit(setDay({ sleepHours: 7.5 }));
  await tablet.store.commit(setDay({ stress: 4 }));
  await syncInTurn(phone, tablet, phone);
  for (const { store } of [phone, tablet]) {
    assert.deepEqual(
      (await store.records('DayLog')).map((log) => [log.sleepHours, log.stress]),
      [[7.5, 4]],
    );
  }
});

test('an exact time that beats "in the morning" from another device stays exact', async (t) => {
  const { server, device } = await accountWithServer(t);
  const { clock } = server;
  clock.set(Date.now());
  const [phone, tablet] = [await device({}, { now: clock.now }), await device({}, { now: clock.now })];
  await phone.store.commit(mealOn(DATE));
  await syncInTurn(phone, tablet);
  const [opened] = (await tablet.store.days(DATE, DATE))[0].meals;

  await phone.store.commit(mealChanges(DATE, { ...opened, time: '08:00', approximate: true }, opened));
  clock.advance(1000);
  await tablet.store.commit(mealChanges(DATE, { ...opened, time: '11:45' }, opened));
  await syncInTurn(phone, tablet, phone);
  const [{ time, approximate }] = await phone.store.records('Meal');
  assert.deepEqual([time, approximate], ['11:45', null]);
});

test('a device whose clock is a year slow still wins with the later edit', async (t) => {
  const { server, device } = await accountWithServer(t);
  const { clock } = server;
  clock.set(Date.now());
  const phone = await device({}, { now: clock.now });
  const slow = await device({}, { now: () => clock.now() - 365 * 86_400_000 });
  await phone.store.commit(setDay({ stress: 1 }));
  clock.advance(1000);
  await slow.store.commit(setDay({ stress: 5 }));
  await syncInTurn(slow, phone);
  assert.equal((await phone.store.records('DayLog'))[0].stress, 5);
});

test('nothing is sent before consent, and everything after it', async (t) => {
  const { server } = await accountWithServer(t);
  const account = await server.signUp({ onboarded: false });
  const { store, sync } = await openDevice(transportTo(server.url, account.token));
  await store.commit([putRow('Profile', { conditions: ['mcas'] }), ...mealOn(DATE)]);
  await sync();
  assert.deepEqual((await account.pull()).rows, []);
  assert.equal((await store.local.get('account')).subscription, 'none');

  await store.commit(consent());
  await sync();
  assert.equal((await account.pull()).rows.length, 4);
});

test('a refused entry stays on the device, holds up nothing else, and can be retried, edited or deleted', async (t) => {
  const { device, held } = await accountWithServer(t);
  const spoilt = (op) => (op.payload?.amount === 'a lot' ? { ...op, payload: { ...op.payload, amount: 1 } } : op);
  const intercept = { push: (send, body) => send({ ...body, ops: body.ops.map(spoilt) }) };
  const { store, sync } = await device(intercept);
  const meals = [0, 1, 2].map(() => mealOn(DATE, ['rice', 'peas']));
  for (const [meal, ...items] of meals)
    await store.commit([
      meal,
      ...items.map((item) => putRow('MealItem', { ...item.fields, amount: 'a lot' }, item.rowId)),
    ]);
  await store.commit(setDay({ stress: 3 }));
  await sync();

  assert.deepEqual(await store.outbox.count(), { pending: 0, failed: 3 });
  assert.equal((await held('DayLog'))[0].payload.stress, 3);
  assert.equal(await store.count('MealItem', { amount: 'a lot' }), 6);
  const [latest] = await store.outbox.failed(10);
  assert.equal(latest.row.rowId, meals[2][0].rowId);
  assert.deepEqual(latest.problem, { table: 'MealItem', code: 'bad_value', field: 'amount' });

  await store.commit([removeRow('Meal', meals[0][0].rowId)]);
  await store.commit(meals[1].slice(1).map((item) => putRow('MealItem', { amount: 'some' }, item.rowId)));
  await sync();
  assert.deepEqual(await store.outbox.count(), { pending: 0, failed: 1 });

  delete intercept.push;
  await store.outbox.retry(latest.entry);
  await sync();
  assert.deepEqual(await store.outbox.count(), NOTHING_WAITING);
  assert.equal((await held('MealItem')).length, 4);
});

test('a new device logs and sends an entry while a long history is still arriving', async (t) => {
  const { account, device, held } = await accountWithServer(t);
  const records = generateJournal({ days: 160, endDate: DATE });
  await account.push(toSyncOps(records));
  const intercept = { pull: () => Promise.reject(new Error('Network Error')) };
  const { store, engine, sync } = await device(intercept);

  const questionsOnServer = [];
  const progress = new Set();
  engine.subscribe(() => progress.add(engine.getSnapshot().progress));
  intercept.pull = async (send, since) => {
    if (questionsOnServer.push((await held('Question')).length) === 2) {
      await store.commit([putRow('Question', { text: 'Why?' }), ...setDay({ cycleDay: 99 })]);
      sync();
    }
    return send(since);
  };
  await sync();

  assert.deepEqual(questionsOnServer.slice(0, 3), [0, 0, 1]);
  assert.deepEqual(
    [...progress].slice(0, 2).map((share) => Math.floor(100 * share)),
    [25, 50],
  );
  assert.equal(engine.getSnapshot().progress, null);
  assert.equal(await store.count('MealItem'), records.MealItem.length);
  assert.deepEqual((await store.days(DATE, DATE))[0].log, { ...records.DayLog.at(-1), cycleDay: 99 });
});

test('a download that dies partway goes on from its last whole page', async (t) => {
  const { server, account } = await accountWithServer(t);
  const records = generateJournal({ days: 120, endDate: DATE });
  await account.push(toSyncOps(records));
  const start = (connection) => openDevice(transportTo(server.url, account.token), { connection });
  let needed = 0;
  const unharmed = await start(watched(await createSqlite().openDatabaseAsync('journal'), () => (needed += 1)));
  needed = 0;
  await unharmed.sync();

  for (const statements of [0.2, 0.5, 0.8, 0.99].map((share) => Math.floor(share * needed))) {
    const sqlite = createSqlite();
    const dying = mortal(await sqlite.openDatabaseAsync('journal'));
    const killed = await start(dying);
    dying.dieAfter(statements);
    await killed.sync();
    assert.ok(dying.isDead());
    await dying.closeAsync();

    const { store, sync } = await start(await sqlite.openDatabaseAsync('journal'));
    await sync();
    for (const [table, { length }] of Object.entries(records)) assert.equal(await store.count(table), length);
  }
});

test('long notes are split into requests that the server takes', async (t) => {
  const { device, held } = await accountWithServer(t);
  const { store, sync } = await device();
  const longest = '€'.repeat(2000);
  await store.commit(Array.from({ length: 500 }, () => putRow('Question', { text: longest, answer: longest })));
  await sync();
  assert.equal((await held('Question')).length, 500);
});

test('batches shrink until they pass a proxy with a lower limit', async (t) => {
  const { device } = await accountWithServer(t);
  const tooLarge = () => Promise.reject(Object.assign(new Error('Too large'), { status: 413 }));
  const { store, sync } = await device({ push: (send, body) => (body.ops.length > 10 ? tooLarge() : send(body)) });
  await store.commit(mealOn(DATE, Array(38).fill('rice')));
  for (let attempt = 0; attempt < 3; attempt += 1) await sync();
  assert.deepEqual(await store.outbox.count(), NOTHING_WAITING);
});

test('what a full account refuses stays on the device, and is sent once there is room', async (t) => {
  const { server, device, held } = await accountWithServer(t);
  const { store, sync } = await device();
  const setStored = (storedBytes) => server.db.updateTable('users').set({ storedBytes }).execute();
  await setStored(500e6);
  await store.commit(mealOn(DATE));
  await sync();
  const failures = await store.outbox.failed(10);
  assert.deepEqual(new Set(failures.map(({ problem }) => problem.code)), new Set(['account_full']));
  assert.deepEqual([await store.count('MealItem'), await held('MealItem')], [1, []]);

  await setStored(0);
  await store.outbox.retry();
  await sync();
  assert.deepEqual(await store.outbox.count(), NOTHING_WAITING);
  assert.equal((await held('MealItem')).length, 1);
});

test('a device does not pull back its own new rows, and misses none that others wrote around them', async (t) => {
  const { account, device } = await accountWithServer(t);
  const intercept = {};
  const { store, sync } = await device(intercept);
  const pulled = [];
  intercept.push = async (send, body) => {
    await account.push([mealOp('before')]);
    return send(body).finally(() => account.push([mealOp('after')]));
  };
  intercept.pull = async (send, since) => {
    const page = await send(since);
    pulled.push(...page.rows.map(({ rowId }) => rowId));
    return page;
  };
  await store.commit(mealOn(DATE));
  await sync();
  assert.deepEqual(pulled, ['before', 'after']);
});

test('a pull that was answered before a purchase does not bring the paywall back', async (t) => {
  const { server } = await accountWithServer(t);
  const account = await server.signUp();
  const transport = transportTo(server.url, account.token);
  const submit = (receipt) => account.request('POST', '/billing/receipt', { store: 'local', receipt });
  let whileOnItsWay;
  const { store, sync } = await openDevice({
    ...transport,
    pull: (...request) => transport.pull(...request).finally(whileOnItsWay),
  });
  const subscription = async () => (await store.local.get('account')).subscription;
  await sync();

  whileOnItsWay = async () => store.local.set('account', (await submit('monthly')).body);
  await sync();
  assert.equal(await subscription(), 'active');

  whileOnItsWay = undefined;
  await submit('expired');
  await sync();
  assert.equal(await subscription(), 'expired');
});
