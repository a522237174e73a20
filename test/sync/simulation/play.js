import assert from 'node:assert/strict';
import { putRow } from '#core/sync/changes.js';
import { TABLES } from '#core/schema/tables.js';
import { upsertOp } from '../../support/apiClient.js';
import { simulatedDevice } from './device.js';
import { createLedger } from './ledger.js';
import { accountOn } from './network.js';

// Far longer than the edits of one step take, so that with right clocks the order of steps is the order of stamps.
const BETWEEN_STEPS_MS = 60_000;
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
  const blank = (table) => Object.fromEntries(Object.keys(TABLES[table].fields).map((field) => [field, null]));
  return new Map(
    rows.map(({ table, rowId, payload }) => [`${table}/${rowId}`, { id: rowId, ...blank(table), ...payload }]),
  );
}

async function checkEnding({ account, ledger, devices }, rightClocks) {
  const rows = await account.rows();
  const held = recordsOf(rows.filter(({ op }) => op === 'upsert'));
  for (const device of devices) {
    assert.ok(await device.isSettled(), 'divergence: a queue is not empty');
    assert.deepEqual(await device.shown(), held, 'divergence: a device differs from the server');
  }
  ledger.check(held, rightClocks);
  for (const row of rows.filter(({ op }) => op === 'delete')) {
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
  while (user.devices.length < deviceCount) user.devices.push(await simulatedDevice(world, user));
  await user.devices[0].commit([putRow('Profile', { consentedAt: new Date(world.serial()).toISOString() })]);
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
    deliverLate,
    async backUp() {
      for (const user of users) user.backup = await user.account.backUp();
    },
    async restore() {
      world.count('restores');
      for (const { account, backup } of users) await account.restore(backup);
    },
    forge: (_, device) => forge(device.account),
    setClock: ({ error }, device) => rightClocks || device.setClockError(error),
  };

  try {
    for (const step of steps) {
      server.clock.advance(BETWEEN_STEPS_MS);
      await play[step.kind](step, devices[step.device]);
    }
    await deliverLate();
    // The first pass brings everything to the server, and the second brings it to everyone.
    for (const device of [...devices, ...devices]) await play.sync({ passages: [] }, device);
    for (const check of checks) check();
    for (const user of users) await checkEnding(user, rightClocks);
  } finally {
    for (const device of devices) await device.close();
  }
}
