import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MIN_SECRET_LENGTH } from '../settings.js';

// Having an account here reveals a health condition, and an address can be guessed. So its hash is keyed with a
// secret that is kept out of the database and its backups.
const SECRET_FILE = 'email-secret.txt';

/** Processes that start together all read the first one's file, and never half of it. */
async function createSecretFile(file) {
  const draft = `${file}.${randomUUID()}`;
  try {
    await writeFile(draft, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true });
    await link(draft, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    await rm(draft, { force: true });
  }
}

async function secretIn(dataDir) {
  const file = join(dataDir, SECRET_FILE);
  if (!existsSync(file)) await createSecretFile(file);
  const secret = (await readFile(file, 'utf8')).trim();
  if (secret.length < MIN_SECRET_LENGTH) throw new Error(`${SECRET_FILE} in DATA_DIR is damaged. Restore it.`);
  return secret;
}

/** With another secret, everyone who signs in by email would silently get a new, empty account. */
async function insistOnFirstSecret(db, fingerprint) {
  const first = await db
    .insertInto('secretChecks')
    .values({ name: 'email', fingerprint })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'email' }))
    .returning('fingerprint')
    .executeTakeFirstOrThrow();
  if (first.fingerprint === fingerprint) return;
  throw new Error(
    `this database was used with another secret. Set EMAIL_SECRET to it, or put its ${SECRET_FILE} in DATA_DIR.`,
  );
}

const anyEmailUser = (db) =>
  db.selectFrom('credentials').select('userId').where('provider', '=', 'email').limit(1).executeTakeFirst();

/** @returns {Promise<(text: string) => string>} Gives what is stored in place of a text that holds an address. */
export async function openEmailHasher({ db, settings }) {
  const secret = settings.emailSecret ?? (await secretIn(settings.dataDir));
  const keyed = (text) => createHmac('sha256', secret).update(text).digest('base64url');
  // A server whose users all have private keys needs no agreement on a secret.
  if (settings.mail || (await anyEmailUser(db))) await insistOnFirstSecret(db, keyed('fingerprint'));
  return keyed;
}
