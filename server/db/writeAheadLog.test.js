import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { deleteOp, mealOp } from '../../test/support/apiClient.js';
import { filesIn, untilErased } from '../../test/support/databases.js';
import { createStorage, startServer } from '../../test/support/server.js';

const PRIVATE = 'a very private note';

async function startWithNotes(t, count) {
  const storage = await createStorage('sqlite-file');
  const server = await startServer({ storage });
  t.after(() => server.stop().then(storage.remove));
  const account = await server.signUp();
  await account.push(Array.from({ length: count }, (_, n) => mealOp(`m${n}`, { note: PRIVATE.repeat(100) })));
  return { storage, server, account };
}

test('a deleted entry leaves the files by itself', async (t) => {
  const { storage, account } = await startWithNotes(t, 1);
  assert.ok((await filesIn(storage)).includes(PRIVATE));
  await account.push([deleteOp('Meal', 'm0')]);
  await untilErased(storage, [PRIVATE]);
});

test('an account that is deleted during a backup leaves the files when the backup ends', async (t) => {
  const { storage, server, account } = await startWithNotes(t, 2000);
  // Like a backup, this reads one state of the database for a long time.
  const backup = new Sqlite(join(storage.env.DATA_DIR, 'journal.sqlite'), { readonly: true });
  backup.exec('begin; select count(*) from users');

  assert.equal((await account.request('DELETE', '/account')).status, 204);
  await pause(2000);
  assert.equal((await (await server.signUp()).pull()).rows.length, 1);
  assert.ok((await filesIn(storage)).includes(PRIVATE));

  backup.close();
  await untilErased(storage, [PRIVATE]);
  assert.deepEqual(server.logs, []);
});
