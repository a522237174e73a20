import assert from 'node:assert/strict';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { everythingIn, onEachDatabase } from '../../test/support/databases.js';
import { startMailbox } from '../../test/support/mailbox.js';
import { hashOf } from '../hashing.js';

const ANA = 'ana@example.org';

const mailbox = await startMailbox();
after(mailbox.stop);
const env = { SMTP_URL: mailbox.url, MAIL_FROM: 'journal@example.org' };
const secretFileOf = (storage) => join(storage.env.DATA_DIR, 'email-secret.txt');

const userIdAt = async (asked, answered) => (await mailbox.signIn(asked, ANA, answered)).user.id;

onEachDatabase('the email secret', ({ start, newStorage }) => {
  test('two servers that know one address store nothing alike for it', async (t) => {
    const hashesAt = async (server) => {
      await userIdAt(server);
      await server.request('POST', '/auth/email-code', { body: { email: ANA } });
      return (await everythingIn(server.db)).match(/[\w-]{43}(?=")/g);
    };
    const [here, there] = [await hashesAt(await start(t, { env })), await hashesAt(await start(t, { env }))];
    const ofTheCaller = ['/auth/email-code', '/auth/signin'].map((route) => hashOf(`${route} 127.0.0.1`));
    assert.deepEqual(here.filter((hash) => there.includes(hash)).sort(), ofTheCaller.sort());
  });

  test('a server with the wrong secret does not start, and the right one may come as a setting', async (t) => {
    const storage = await newStorage(t);
    const first = await start(t, { storage, env });
    const id = await userIdAt(first);
    await first.stop();
    const EMAIL_SECRET = await readFile(secretFileOf(storage), 'utf8');

    await rm(secretFileOf(storage));
    await assert.rejects(start(t, { storage, env }), /another secret\. Set EMAIL_SECRET/);
    await writeFile(secretFileOf(storage), '');
    await assert.rejects(start(t, { storage, env }), /email-secret\.txt in DATA_DIR is damaged/);
    assert.equal(await userIdAt(await start(t, { storage, env: { ...env, EMAIL_SECRET } })), id);
  });

  test('servers that start together on one folder agree', async (t) => {
    const storage = await newStorage(t);
    // SQLite is not meant for migrations that race.
    await (await start(t, { storage })).stop();
    await rm(secretFileOf(storage));
    const [one, other] = await Promise.all([start(t, { storage, env }), start(t, { storage, env })]);
    assert.equal(await userIdAt(one, other), await userIdAt(other, one));
  });
});
