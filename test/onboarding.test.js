import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIRST_ANSWERS, onboardingChanges } from '#core/account/onboarding.js';
import { EVERY_DAY } from '#core/account/reminders.js';
import { readBackup } from '#core/backup/index.js';
import { putRow, removeRow } from '#core/sync/changes.js';
import { exported, restoreInto } from './backup/support.js';
import { openDevice, openTestStore, transportTo } from './support/device.js';
import { startServer } from './support/server.js';

const AGREED = '2027-01-05T10:00:00.000Z';
const aMinuteAgo = () => Date.now() - 60_000;

function onboard(store, { evening, device = 'en', held, ...answers } = {}) {
  const reminders = FIRST_ANSWERS.reminders.map((each) => (each.part === 'evening' ? { ...each, ...evening } : each));
  const given = { ...FIRST_ANSWERS, conditions: ['hit'], consentedAt: AGREED, locale: device, reminders, ...answers };
  return store.commit(onboardingChanges(given, { locale: device, timeZone: 'UTC' }, held));
}

async function settingsIn(store) {
  const [{ conditions, tracksCycle, locale }] = await store.records('Profile');
  const ringing = (await store.records('Reminder')).filter(({ enabled }) => enabled).map(({ time }) => time);
  const factors = (await store.records('Factor')).map(({ name }) => name);
  return { conditions, tracksCycle, locale, ringing: ringing.sort(), factors: factors.sort() };
}

const DEFAULTS = { conditions: ['hit'], tracksCycle: false, locale: 'en', ringing: ['20:00'], factors: [] };

const asRelease1 = (time) => (store) =>
  store.commit([
    putRow('Profile', { conditions: ['hit'], consentedAt: AGREED, onboardedAt: AGREED }),
    putRow('Reminder', { time, days: EVERY_DAY, enabled: true }),
  ]);

const STORIES = {
  'two sets of conditions and factors': {
    first: (store) => onboard(store, { conditions: ['mcas'], factors: ['coffee'] }),
    second: { conditions: ['dao'], factors: ['alcohol', 'coffee'] },
    expected: { conditions: ['dao', 'mcas'], factors: ['Alcohol', 'Coffee'] },
  },
  'a renamed factor, the cycle and an added reminder': {
    async first(store) {
      await onboard(store, { tracksCycle: true, factors: ['antihistamine'] });
      await store.commit([
        putRow('Factor', { name: 'Cetirizine' }, 'antihistamine'),
        putRow('Reminder', { time: '09:00', days: [1], enabled: true }),
      ]);
    },
    second: { factors: ['antihistamine'] },
    expected: { tracksCycle: true, factors: ['Cetirizine'], ringing: ['09:00', '20:00'] },
  },
  'answers given only the second time': {
    first: onboard,
    second: { tracksCycle: true, locale: 'ro', evening: { time: '21:15' } },
    expected: { tracksCycle: true, locale: 'ro', ringing: ['21:15'] },
  },
  'two answers, and two devices’ languages': {
    first: (store) => onboard(store, { device: 'de', evening: { time: '19:00' } }),
    second: { evening: { time: '21:15' } },
    expected: { locale: 'de', ringing: ['19:00'] },
  },
  'a reminder that was switched off': {
    first: (store) => onboard(store, { evening: { enabled: false } }),
    expected: { ringing: [] },
  },
  'a reminder that was deleted': {
    first: (store) => onboard(store).then(() => store.commit([removeRow('Reminder', 'evening')])),
    expected: { ringing: [] },
  },
};

for (const [name, { first, second, expected }] of Object.entries(STORIES)) {
  test(`two offline onboardings, whichever syncs first: ${name}`, async (t) => {
    const server = await startServer();
    t.after(server.stop);
    for (const order of [
      [0, 1, 0],
      [1, 0, 1],
    ]) {
      const transport = transportTo(server.url, (await server.signUp({ onboarded: false })).token);
      const devices = [await openDevice(transport, { now: aMinuteAgo }), await openDevice(transport)];
      await first(devices[0].store);
      await onboard(devices[1].store, second);
      for (const index of order) await devices[index].sync();
      for (const { store } of devices) assert.deepEqual(await settingsIn(store), { ...DEFAULTS, ...expected });
    }
  });
}

const EXPORTS = {
  ...STORIES,
  'the suggested reminder of release 1.0': { first: asRelease1('20:00') },
  'another time in release 1.0': { first: asRelease1('21:15'), expected: { ringing: ['21:15'] } },
  'that time chosen again': {
    first: asRelease1('21:15'),
    second: { evening: { time: '21:15' } },
    expected: { ringing: ['21:15'] },
  },
};

for (const [name, { first, second, expected }] of Object.entries(EXPORTS)) {
  test(`a restore after onboarding: ${name}`, async () => {
    const [old, fresh] = [await openTestStore({ now: aMinuteAgo }), await openTestStore()];
    await first(old);
    await onboard(fresh, second);
    await restoreInto(fresh, await exported(old));
    assert.deepEqual(await settingsIn(fresh), { ...DEFAULTS, ...expected });
  });
}

test('the preview of a restore counts the suggested reminder that gives way', async () => {
  const [old, fresh] = [await openTestStore({ now: aMinuteAgo }), await openTestStore()];
  await asRelease1('21:15')(old);
  await onboard(fresh);
  const { rows } = await readBackup(await exported(old));
  assert.equal((await fresh.previewMerge(rows)).remindersRemoved, 1);
  assert.deepEqual((await settingsIn(fresh)).ringing, ['20:00']);
  assert.equal((await fresh.mergeIn(rows)).remindersRemoved, 1);
  assert.equal((await fresh.previewMerge(rows)).remindersRemoved, 0);
});

test('onboarding leaves alone what arrived while it was open', async () => {
  const store = await openTestStore();
  await store.commit([putRow('Factor', { name: 'Cetirizine' }, 'antihistamine')]);
  await onboard(store, { factors: ['antihistamine'], held: { Factor: await store.records('Factor') } });
  assert.deepEqual((await settingsIn(store)).factors, ['Cetirizine']);
});
