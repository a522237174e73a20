// Writes this release's device database, server database and export into test/fixtures, for an invented person.
import { cpSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEVICE_TABLES } from '#core/schema/tables.js';
import { putRow, removeRow } from '#core/sync/changes.js';
import { createUserStores } from '../src/storage/userStores.js';
import { exported } from '../test/backup/support.js';
import { mealOn, openDevice, transportTo } from '../test/support/device.js';
import { fillEveryField } from '../test/support/everyField.js';
import { generateJournal, toSyncOps } from '../test/support/generateJournal.js';
import { addMcasRegimen } from '../test/support/journal/regimen.js';
import { startMailbox } from '../test/support/mailbox.js';
import { createStorage, startServer } from '../test/support/server.js';
import { createSqlite } from '../test/support/sqliteAdapter.js';
import { ROOT } from './lib/run.js';

const email = 'ana@example.org';
const emailSecret = 'the secret of a test fixture, which guards nothing';
const release = JSON.parse(readFileSync(join(ROOT, 'package.json'))).version.replace(/\.\d+$/, '');
const fixture = (name) => join(ROOT, 'test/fixtures', name.replace('*', release));
if (existsSync(fixture('server-*'))) throw new Error(`Release ${release} has its fixtures, and they never change.`);
for (const folder of ['server-*', 'device-*']) mkdirSync(fixture(folder));

const mailbox = await startMailbox();
const storage = await createStorage('sqlite-file');
const env = { EMAIL_SECRET: emailSecret, SMTP_URL: mailbox.url, MAIL_FROM: 'journal@example.org' };
const server = await startServer({ storage, env });
const { key, token, user, ...account } = await server.signUp();
await server.request('POST', '/auth/email-code', { body: { email } });
await account.request('POST', '/account/email', { email, code: mailbox.lastCodeFor(email) });
await account.push(toSyncOps(addMcasRegimen(generateJournal({ days: 3 })), Date.now() - 60_000));

const stores = createUserStores(createSqlite(fixture('device-*')));
await stores.adoptStoreOf({ credential: email, userId: user.id });
const store = await stores.openUserStore(user.id);
const { sync } = await openDevice(transportTo(server.url, token), { store });
await sync();
await fillEveryField(store);
await store.commit([putRow('Profile', { locale: 'ro', timeZone: 'Europe/Bucharest' })]);
const [deleted] = (await store.records('Meal')).filter(({ id }) => id !== 'one');
await store.commit([removeRow('Meal', deleted.id)]);
await sync();

const unsent = mealOn(deleted.dayLogId, ['Käse, brânză 🧀']);
await store.commit(unsent);
await store.local.set('draft:example', { note: 'half typed' });
writeFileSync(fixture('export-*.zip'), await exported(store));

const rows = (await Promise.all(DEVICE_TABLES.map((table) => store.exportRows(table)))).flat();
const contents = {
  madeAt: new Date().toISOString(),
  ...{ key, token, email, emailSecret, userId: user.id, since: (await account.pull()).since },
  deletedMealId: deleted.id,
  unsentIds: unsent.map(({ rowId }) => rowId),
  rows: rows.map(({ table, rowId, payload }) => [table, rowId, payload]),
};
await store.close();
await Promise.all([server.stop(), mailbox.stop()]);
cpSync(join(storage.env.DATA_DIR, 'journal.sqlite'), fixture('server-*/journal.sqlite'));
writeFileSync(fixture('server-*/contents.json'), JSON.stringify(contents));
await storage.remove();
