import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { mkdir, readFile, readdir, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { DAY_MS } from '../../server/instants.js';
import { mealOp, outcomeOf, sessionAt } from '../support/apiClient.js';
import { onEachDatabase } from '../support/databases.js';
import { startMailbox } from '../support/mailbox.js';

const MANUAL = await readFile(new URL('../../docs/hosting.md', import.meta.url), 'utf8');
const KINDS = { sqlite: { name: 'SQLite', tool: 'sqlite3' }, postgres: { name: 'PostgreSQL', tool: 'pg_dump' } };

/** Runs the manual's blocks of commands that start with these comments. */
function follow(titles, env) {
  const blocks = titles.map((title) => new RegExp(`\`\`\`sh\n(# ${title}[^\`]+)`).exec(MANUAL)[1]);
  return promisify(execFile)('sh', ['-ec', blocks.join('')], { env: { ...process.env, ...env } });
}

async function oldFile(folder, days) {
  const [file, time] = [join(folder, `journal-${days}-days`), new Date(Date.now() - days * DAY_MS)];
  await writeFile(file, '');
  await utimes(file, time, time);
}

onEachDatabase('the commands of docs/hosting.md', ({ database, start, newStorage }) => {
  const { name, tool } = KINDS[database];
  const skip = Boolean(spawnSync(tool, ['--version']).error) && `needs ${tool}`;

  test('move a running server to a new machine, where deleted accounts stay deleted', { skip }, async (t) => {
    const mailbox = await startMailbox();
    t.after(mailbox.stop);
    const mail = { SMTP_URL: mailbox.url, MAIL_FROM: 'journal@example.org' };
    const [lost, replacement] = [await newStorage(t), await newStorage(t)];
    const BACKUPS = join(lost.env.DATA_DIR, 'backups');
    await mkdir(BACKUPS);
    await Promise.all([28.5, 29.5].map((days) => oldFile(BACKUPS, days)));

    const before = await start(t, { storage: lost, env: mail });
    const [staying, leaving] = [await mailbox.signIn(before, 'ana@example.org'), await before.signUp()];
    await sessionAt(before.url, staying.token).push([mealOp('kept')]);
    await follow([`Back up ${name}`], { ...lost.env, BACKUPS });
    await leaving.request('DELETE', '/account');
    await follow(['After either'], { ...lost.env, BACKUPS });

    const files = await readdir(BACKUPS);
    assert.deepEqual(
      files.filter((file) => file.endsWith('days')),
      ['journal-28.5-days'],
    );
    const BACKUP = join(
      BACKUPS,
      files.find((file) => /\.(sqlite|dump)$/.test(file)),
    );
    assert.equal((await stat(BACKUP)).mode & 0o077, 0);

    replacement.env.DATA_DIR = join(replacement.env.DATA_DIR, 'new');
    await follow(['Before either', `Restore ${name}`], { ...replacement.env, BACKUPS, BACKUP });
    const EMAIL_SECRET = await readFile(join(lost.env.DATA_DIR, 'email-secret.txt'), 'utf8');
    const restored = await start(t, { storage: replacement, env: { ...mail, EMAIL_SECRET } });

    const { token } = await mailbox.signIn(restored, 'ana@example.org');
    assert.deepEqual(
      (await sessionAt(restored.url, token).pull()).rows.map(({ rowId }) => rowId),
      ['kept'],
    );
    assert.equal(
      outcomeOf(await sessionAt(restored.url, leaving.token).request('GET', '/sync')),
      '410 account_deleted',
    );
  });
});
