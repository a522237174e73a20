import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { removeRow } from '#core/sync/changes.js';
import { mealOn } from '../../test/support/device.js';
import { createSqlite } from '../../test/support/sqliteAdapter.js';
import { createUserStores } from './userStores.js';

const EMAIL = 'ana@example.org';
const SECRET = 'sauerkraut';

async function deviceWithMeal(t) {
  const folder = mkdtempSync(join(tmpdir(), 'journal-device-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const stores = createUserStores(createSqlite(folder));
  await stores.adoptStoreOf({ credential: EMAIL, userId: 'first-user' });
  const store = await stores.openUserStore('first-user');
  const [meal, item] = mealOn('2026-03-01', [SECRET], { note: `${SECRET} `.repeat(150) });
  await store.commit([meal, item]);
  const files = () => readdirSync(folder).map((name) => join(folder, name));
  const holds = (words) => files().some((file) => readFileSync(file).includes(words));
  return { ...stores, store, meal, files, holds };
}

test('each user has a journal of their own', async (t) => {
  const { openUserStore, store } = await deviceWithMeal(t);
  assert.equal(await (await openUserStore('second-user')).count('Meal'), 0);
  assert.equal(await openUserStore('first-user'), store);
  await store.close();
  assert.equal(await (await openUserStore('first-user')).count('Meal'), 1);
});

test('a deleted entry leaves none of its words in the files, and a credential is never in them', async (t) => {
  const { store, meal, holds } = await deviceWithMeal(t);
  assert.ok(holds(SECRET));
  await store.commit([removeRow('Meal', meal.rowId)]);
  assert.ok(!holds(SECRET));
  assert.ok(!holds(EMAIL));
});

test('erasing leaves nothing of the user, and may be done twice', async (t) => {
  const { eraseUserStore, previousUserIdOf, store, files, holds } = await deviceWithMeal(t);
  await store.local.set('draft:meal', SECRET);
  await eraseUserStore('first-user');
  await eraseUserStore('first-user');
  assert.equal(files().length, 1);
  assert.ok(!holds(SECRET) && !holds('first-user'));
  assert.equal(await previousUserIdOf(EMAIL), undefined);
  await assert.rejects(store.count('Meal'), /closed/);
});

test('a damaged file is reported rather than replaced, and can still be erased', async (t) => {
  const { openUserStore, eraseUserStore, listUserStores, files, holds } = await deviceWithMeal(t);
  assert.deepEqual(await listUserStores(), [{ userId: 'first-user', waiting: 1 }]);
  writeFileSync(
    files().find((file) => !file.endsWith('journals.db')),
    SECRET.repeat(500),
  );
  await assert.rejects(openUserStore('first-user'), /not a database/);
  assert.deepEqual(await listUserStores(), [{ userId: 'first-user', waiting: undefined }]);
  assert.ok(holds(SECRET));
  await eraseUserStore('first-user');
  assert.ok(!holds(SECRET));
});

test('signing out keeps the file while changes are waiting, and removes it otherwise', async (t) => {
  const { openUserStore, releaseUserStore, files, holds } = await deviceWithMeal(t);
  assert.deepEqual(await releaseUserStore('first-user'), { kept: true });
  assert.ok(holds(SECRET));

  await (await openUserStore('second-user')).local.set('theme', 'dark');
  assert.deepEqual(await releaseUserStore('second-user'), { kept: false });
  assert.equal(files().length, 2);
});

test('either way in that returns under a new id keeps its journal', async (t) => {
  const { adoptStoreOf, noteCredentialOf, openUserStore, previousUserIdOf } = await deviceWithMeal(t);
  await noteCredentialOf('first-user', 'ADDED-KEY');
  assert.equal(await previousUserIdOf('someone@example.org'), undefined);

  await adoptStoreOf({ credential: EMAIL, userId: 'after-restore' });
  assert.equal(await previousUserIdOf('ADDED-KEY'), 'after-restore');
  assert.equal(await (await openUserStore('after-restore')).count('Meal'), 1);
});
