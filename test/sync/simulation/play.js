import assert from 'node:assert/strict';
import { putRow } from '#core/sync/changes.js';
import { upsertOp } from '../../support/apiClient.js';
import { simulatedDevice } from './device.js';
import { createLedger } from './ledger.js';
import { accountOn } from './network.js';
import { NEWER_APP, OLDER_APP } from './releases.js';

// Far longer than the edits of one step take, so that with right clocks the order of steps is the order of stamps.
const BETWEEN_STEPS_MS = 60_000;
const MOST_PASSES = 10;
const DEVICES_OF_USERS = [3, 1];

async function forge(account) {
  const before = await account.backUp();
  const { results } = await account.push({
    ops: [
      upsertOp('Profile', 'me', { subscription: 'active' }),
      upsertOp('Profile', 'me', { userId: 'someone-else' }),
      upsertOp('User', account.id, { trialEndsAt: '2999-01-01T00:00:00.000Z' }),
      upsertOp('ChatMessage', 'forged', { role: 'assistant', text: 'x', createdAt: '2026-03-01T00:00:00.000Z' }),
    ],
  });
  assert.ok(results.every(({ ok }) => !ok));
  assert.deepEqual(await account.backUp(), before, 'an op changed what the server owns');
}

function recordsOf(rows) {
  const blank = (table) =>
    Object.fromEntries(Object.keys(NEWER_APP.TABLES[table].fields).map((field) => [field, null]));
  return new Map(
    rows.map(({ table, rowId, payload }) => [`${table}/${rowId}`, { id: rowId, ...blank(table), ...payload }]),
  );
}

async function checkEnding({ account, ledger, devices }, rightClocks, world) {
  const rows = await account.rows();
  const held = recordsOf(rows.filter(({ op }) => op === 'upsert'));
  for (const device of devices) {
    assert.ok(await device.isSettled(), 'divergence: a queue is not empty');
    // With no further pull, so an older app must have kept all that it did not understand.
    await device.upgrade();
    assert.deepEqual(await device.shown(), held, 'divergence: a device differs from the server');
  }
  ledger.check(held, rightClocks);
  world.count('outlived', ledger.countOutlivedDeletes(held));
  for (const { deletedAt, seen, withParent, wanted, ...row } of rows.filter(({ op }) => op === 'delete')) {
    assert.deepEqual(Object.keys(row).sort(), ['op', 'rowId', 'table'], 'a deleted row keeps content');
  }
}

async function setUp(server, world, deviceCount) {
  const user = {
    account: accountOn(server, await server.signUp({ onboarded: false })),
    ledger: createLedger(),
    devices: [],
  };
  user.backup = await user.account.backUp();
  while (user.devices.length < deviceCount) {
    user.devices.push(await simulatedDevice(world, user, user.devices.length === 0 ? NEWER_APP : OLDER_APP));
  }
  await user.devices[0].commit([putRow('Profile', { consentedAt: new Date(world.serial()).toISOString() })]);
  await user.devices[0].edit({ name: 'addMeal', pick: 0 });
  for (const device of user.devices) await device.sync();
  return user;
}

/**
 * Plays one story against the real stores, engines and server, and throws if an invariant breaks.
 * @param {Record<string, number>} tally Counts what happened, by kind.
 */
export async function playStory(server, { rightClocks, steps }, tally) {
  const checks = [];
  let serial = 0;
  const world = {
    clock: server.clock,
    passages: [],
    pushes: 0,
    lateRequests: [],
    serial: () => (serial += 1),
    count: (kind, number = 1) => void (tally[kind] = (tally[kind] ?? 0) + number),
    checkLater: (check) => checks.push(check),
  };
  const users = [];
  for (const deviceCount of DEVICES_OF_USERS) users.push(await setUp(server, world, deviceCount));
  const devices = users.flatMap((user) => user.devices);

  async function deliverLate() {
    // Nobody is listening for the reply, which may well be a 409.
    for (const send of world.lateRequests.splice(0).reverse()) await send().catch(() => {});
  }

  const play = {
    edit: ({ edit, crashAfter }, device) => device.survive(crashAfter, () => device.edit(edit)),
    sync({ passages, crashAfter }, device) {
      world.passages = [...passages];
      return device.survive(crashAfter, device.sync);
    },
    async deleteAndUndo({ pick, syncing }, device) {
      await device.edit({ name: pick % 4 ? 'removeMeal' : 'removeItem', pick });
      for (const other of [device, ...syncing.map((index) => devices[index])]) await play.sync({ passages: [] }, other);
      await device.edit({ name: 'undoRemoval', pick });
    },
    deliverLate,
    async backUp() {
      for (const user of users) user.backup = await user.account.backUp();
    },
    async restore() {
      world.count('restores');
      for (const { account, backup } of users) await account.restore(backup);
    },
    upgradeServer: () => users.forEach(({ account }) => account.upgradeServer()),
    upgradeDevice: (_, device) => device.upgrade(),
    forge: (_, device) => forge(device.account),
    setClock: ({ error }, device) => rightClocks || device.setClockError(error),
  };

  // A pull can give a device something to send, which the running app does at once.
  async function syncUntilQuiet() {
    for (let pass = 0; pass < MOST_PASSES; pass += 1) {
      const pushes = world.pushes;
      for (const device of devices) await device.sync();
      const settled = await Promise.all(devices.map((device) => device.isSettled()));
      if (pushes === world.pushes && settled.every(Boolean)) return;
    }
    assert.fail('the devices never stop sending');
  }

  try {
    for (const step of steps) {
      server.clock.advance(BETWEEN_STEPS_MS);
      await play[step.kind](step, devices[step.device]);
    }
    await deliverLate();
    play.upgradeServer();
    world.passages = [];
    await syncUntilQuiet();
    for (const check of checks) check();
    for (const user of users) await checkEnding(user, rightClocks, world);
  } finally {
    for (const device of devices) await device.close();
  }
}
