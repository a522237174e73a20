import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DEVICE_TABLES } from '#core/schema/tables.js';
import { createUserStores } from '../src/storage/userStores.js';
import { restoreInto } from './backup/support.js';
import { mealOp, sessionAt } from './support/apiClient.js';
import { openDevice, openTestStore, transportTo } from './support/device.js';
import { startMailbox } from './support/mailbox.js';
import { createClock, createStorage, startServer } from './support/server.js';
import { createSqlite } from './support/sqliteAdapter.js';

// Those whose files scripts/release-fixtures.js wrote. The files of 1.0 are opened in sync/, server/ and backup/.
const RELEASES = ['1.1'];

const rowsIn = async (store) => (await Promise.all(DEVICE_TABLES.map((table) => store.exportRows(table)))).flat();

/** A later release may add fields, but must keep each value. */
function assertHolds(rows, expected) {
  const held = new Map(rows.map(({ table, rowId, payload }) => [`${table}/${rowId}`, payload]));
  for (const [table, rowId, fields] of expected) {
    const payload = held.get(`${table}/${rowId}`);
    assert.deepEqual(payload, { ...payload, ...fields }, `${table}/${rowId}`);
  }
}

for (const release of RELEASES) {
  const fixture = (name) => new URL(`fixtures/${name.replace('*', release)}`, import.meta.url);
  const contents = JSON.parse(readFileSync(fixture('server-*/contents.json')));

  async function startOnCopies(t) {
    const mailbox = await startMailbox();
    const storage = await createStorage('sqlite-file');
    const folder = storage.env.DATA_DIR;
    for (const name of ['server-*', 'device-*']) cpSync(fixture(name), folder, { recursive: true });
    const env = { EMAIL_SECRET: contents.emailSecret, SMTP_URL: mailbox.url, MAIL_FROM: 'journal@example.org' };
    const server = await startServer({ storage, env, clock: createClock(contents.madeAt) });
    t.after(() => Promise.all([server.stop(), mailbox.stop()]).then(storage.remove));
    return { server, mailbox, folder, session: sessionAt(server.url, contents.token) };
  }

  test(`the server database of ${release} opens whole, by its key, its address and its session`, async (t) => {
    const { server, mailbox, session } = await startOnCopies(t);
    assert.equal((await server.signUp({ key: contents.key })).user.id, contents.userId);
    assert.equal((await mailbox.signIn(server, contents.email)).user.id, contents.userId);

    const { rows } = await session.pull();
    const sent = contents.rows.filter(([, rowId]) => !contents.unsentIds.includes(rowId));
    assertHolds(rows, sent);
    assert.equal(rows.find(({ rowId }) => rowId === contents.deletedMealId).op, 'delete');

    await session.push([mealOp('after-upgrade')]);
    const newer = (await session.pull(contents.since)).rows.map(({ rowId }) => rowId);
    assert.deepEqual(newer, ['after-upgrade']);
  });

  test(`the device database of ${release} opens whole, and delivers what was queued`, async (t) => {
    const { server, folder, session } = await startOnCopies(t);
    const stores = createUserStores(createSqlite(folder));
    const store = await stores.openUserStore(await stores.previousUserIdOf(contents.email));
    assertHolds(await rowsIn(store), contents.rows);
    assert.deepEqual(await store.local.get('draft:example'), { note: 'half typed' });

    await (await openDevice(transportTo(server.url, contents.token), { store })).sync();
    assert.deepEqual(await store.outbox.count(), { pending: 0, failed: 0 });
    assertHolds((await session.pull()).rows, contents.rows);
  });

  test(`the export of ${release} restores whole`, async () => {
    const store = await openTestStore();
    await restoreInto(store, readFileSync(fixture('export-*.zip')));
    // Consent and onboarding belong to an account, so a restore leaves them out.
    const restorable = contents.rows.map(([table, id, { consentedAt, onboardedAt, ...fields }]) => [table, id, fields]);
    assertHolds(await rowsIn(store), restorable);
  });
}
