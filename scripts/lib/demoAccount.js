import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { localDate } from '#core/basics/dates.js';
import { buildServer } from '../../server/buildServer.js';
import { readSettings } from '../../server/settings.js';
import { clientOf } from '../../test/support/apiClient.js';
import { toSyncOps } from '../../test/support/generateJournal.js';
import { demoJournal } from './demoJournal.js';

/** The key of an account in DATA_DIR whose journal ends today. Each day gets a new one, with a fresh trial. */
export async function ensureDemoAccount() {
  const today = localDate();
  const keyFile = join(process.env.DATA_DIR, `key-${today}.txt`);
  if (existsSync(keyFile)) return readFileSync(keyFile, 'utf8');

  const app = await buildServer(readSettings({ DATA_DIR: process.env.DATA_DIR }, { local: true }));
  try {
    const account = await clientOf(await app.listen({ host: '127.0.0.1', port: 0 })).signUp({ onboarded: false });
    const refused = (await account.push(toSyncOps(demoJournal(today)))).find(({ ok }) => !ok);
    if (refused) throw new Error(`The server refused a demo entry: ${JSON.stringify(refused.error)}`);
    writeFileSync(keyFile, account.key);
    return account.key;
  } finally {
    await app.close();
  }
}
