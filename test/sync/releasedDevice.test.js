import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createUserStores } from '../../src/storage/userStores.js';
import { createSqlite } from '../support/sqliteAdapter.js';
import { DATE, accountWithServer } from './support.js';

// Files as version 1.0 left them on a device. Every later version must open them, so never make them again.
const RELEASED_FILES = new URL('../fixtures/device-1.0', import.meta.url);

async function openCopy(t) {
  const folder = mkdtempSync(join(tmpdir(), 'journal-device-'));
  t.after(() => rmSync(folder, { recursive: true }));
  cpSync(RELEASED_FILES, folder, { recursive: true });
  const stores = createUserStores(createSqlite(folder));
  return stores.openUserStore(await stores.previousUserIdOf('ana@example.org'));
}

test('a device database from version 1.0 opens whole', async (t) => {
  const store = await openCopy(t);
  assert.deepEqual(await store.query('PRAGMA integrity_check'), [{ integrity_check: 'ok' }]);
  const { profile, days, factors, tolerances, reintroductions } = await store.journal();
  const [{ date, log, meals, symptoms, factorValues, doses }] = days;

  assert.deepEqual([profile.locale, profile.conditions], ['ro', ['hit', 'mcas']]);
  assert.deepEqual([date, log.sleepHours, log.stress, log.menstruating], [DATE, 7.5, 2, true]);
  assert.deepEqual(
    meals.map(({ note, items }) => [note, items[0].foodId]),
    [['Käse, brânză 🧀', 'rice']],
  );
  assert.deepEqual(
    symptoms.map(({ id }) => id),
    ['hives', 'unsent-headache'],
  );
  assert.deepEqual([factors.length, factorValues[0].amount, doses[0].amount], [2, 2, '10 mg']);
  assert.deepEqual([tolerances[0].verdict, reintroductions[0].checks[0].reaction], ['reaction', 0]);
  assert.deepEqual((await store.records('Reminder'))[0].days, [1, 3, 5]);
  assert.equal((await store.records('Appointment'))[0].reason, 'Hives');
  assert.deepEqual(await store.local.get('draft:example'), { note: 'half typed' });

  const queued = (await store.query('SELECT id FROM outbox')).map(({ id }) => id);
  assert.ok(queued.includes('unsent-headache') && queued.includes('refused-question'));
});

test('it syncs all that it holds, its deletions too, to a server that has none of it', async (t) => {
  const { account, device } = await accountWithServer(t);
  const { store } = await device({}, { store: await openCopy(t) });
  const { rows } = await account.pull();
  assert.deepEqual(await store.outbox.count(), { pending: 0, failed: 0 });
  assert.equal(rows.length, 17);
  assert.deepEqual(
    rows.filter(({ op }) => op === 'delete').map(({ rowId }) => rowId),
    ['deleted-snack'],
  );
});
