import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mealOn } from '../support/device.js';
import { DATE, accountWithServer, setDay } from './support.js';

const failing = (status) => () => Promise.reject(Object.assign(new Error('Request failed'), { status }));

/** Timers that fire only when told to. `next()` resolves when the engine has ended a round and set one. */
function heldTimers(random = () => 1) {
  const timers = { random, due: null };
  let announce = () => {};
  timers.next = () => new Promise((resolve) => (announce = resolve));
  timers.after = (delay, fire) => {
    announce((timers.due = { delay, fire }));
    return () => (timers.due = null);
  };
  return timers;
}

async function startedDevice(t, intercept, timers = heldTimers()) {
  const setting = await accountWithServer(t);
  const device = await setting.device(intercept, { timers });
  const idle = timers.next();
  const stop = device.engine.start();
  t.after(stop);
  await idle;
  return { ...setting, ...device, timers, stop };
}

test('it syncs after a write, and every 15 seconds only while in front', async (t) => {
  const { store, engine, timers, held } = await startedDevice(t);
  assert.equal(timers.due.delay, 15_000);
  const idle = timers.next();
  await store.commit(mealOn(DATE));
  await idle;
  assert.equal((await held('Meal')).length, 1);

  engine.setInFront(false);
  await engine.syncNow();
  assert.equal(timers.due, null);
  engine.setInFront(true);
  assert.equal((await timers.next()).delay, 15_000);
});

test('retries back off with jitter, and reconnecting does not wait for them', async (t) => {
  const intercept = { pull: failing() };
  const { engine, timers } = await startedDevice(t, intercept);
  const delays = [];
  while (delays.length < 7) {
    delays.push(timers.due.delay / 1000);
    await timers.due.fire();
  }
  assert.deepEqual(delays, [2, 4, 8, 16, 32, 60, 60]);
  timers.random = () => 0;
  await timers.due.fire();
  assert.equal(timers.due.delay, 30_000);

  delete intercept.pull;
  engine.setConnected(true);
  assert.equal((await timers.next()).delay, 15_000);
  assert.deepEqual(engine.getSnapshot(), { online: true, settled: true, stalled: false, progress: null });
});

test('whatever goes wrong with a request, the queue is kept', async (t) => {
  const { device } = await accountWithServer(t);
  const intercept = {};
  const { store, engine, sync } = await device(intercept);
  await store.commit(setDay({ stress: 3 }));
  const troubles = [
    ...[undefined, 500, 503].map((status) => [failing(status), false]),
    ...[400, 401, 409, 410, 429].map((status) => [failing(status), true]),
    [async () => '<html>Welcome to our hotel</html>', false],
    [async (send, body) => ({ ...(await send(body)), results: [] }), true],
  ];
  for (const [push, online] of troubles) {
    intercept.push = push;
    await sync();
    assert.deepEqual(engine.getSnapshot(), { online, settled: false, stalled: true, progress: null });
    assert.equal((await store.query("SELECT 1 FROM outbox WHERE tableName = 'DayLog' AND problem IS NULL")).length, 1);
  }
});

test('requests never overlap, however many things ask for a sync', async (t) => {
  let underWay = 0;
  let most = 0;
  const counted = (send, argument) => {
    most = Math.max(most, (underWay += 1));
    return send(argument).finally(() => (underWay -= 1));
  };
  const { store, sync, held } = await startedDevice(t, { push: counted, pull: counted });
  await Promise.all(Array.from({ length: 20 }, () => store.commit(mealOn(DATE)).then(sync)));
  assert.equal(most, 1);
  assert.equal((await held('Meal')).length, 20);
});

test('a reply that comes after the engine has stopped is ignored, and nothing more is sent', async (t) => {
  const intercept = {};
  const { store, sync, stop, timers } = await startedDevice(t, intercept);
  let requests = 0;
  intercept.pull = intercept.push = (send, argument) => {
    requests += 1;
    return send(argument).finally(stop);
  };
  await store.commit(mealOn(DATE));
  await sync();
  await sync();
  assert.deepEqual([requests, timers.due, (await store.outbox.count()).pending], [1, null, 1]);
});

test('an idle poll, and the echo of what was pushed, redraw nothing', async (t) => {
  const { device } = await accountWithServer(t);
  const { store, sync } = await device();
  await store.commit(mealOn(DATE));
  const redraw = t.mock.fn();
  store.watch(['Meal', 'MealItem', 'DayLog', 'local:account'], redraw);
  await sync();
  const changes = () => store.query('SELECT total_changes()');
  const before = await changes();
  await sync();
  assert.deepEqual(await changes(), before);
  assert.equal(redraw.mock.callCount(), 0);
});
