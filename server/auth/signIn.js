import { randomUUID } from 'node:crypto';
import { lockUser } from '../account/users.js';
import { ApiError } from '../http/errors.js';
import { instantAt } from '../instants.js';
import { logHeads, newHeadToken } from '../sync/cursor.js';
import { addCredential, findCredential } from './credentials.js';
import { startSession } from './sessions.js';

/** Gives the new account's id or, if another sign-in won the race for the credential, the id of that one's. */
async function createAccount(trx, credential, now) {
  const id = randomUUID();
  const user = { id, createdAt: instantAt(now), subscription: 'none', head: 0, headToken: newHeadToken() };
  await trx
    .insertInto('users')
    .values({ ...user, authProvider: credential.provider, unused: id })
    .execute();
  if (await addCredential(trx, id, credential)) {
    await logHeads(trx, [user], now);
    return id;
  }
  await trx.deleteFrom('users').where('id', '=', id).execute();
  return (await findCredential(trx, credential)).userId;
}

/**
 * Starts a session in the account of a proven credential. The first sign-in makes the account.
 * @param {import('./credentials.js').Credential} credential
 * @returns {Promise<{token: string, user: import('../account/users.js').User}>}
 */
export const signIn = (db, credential, now) =>
  db.transaction().execute(async (trx) => {
    const userId = (await findCredential(trx, credential))?.userId ?? (await createAccount(trx, credential, now));
    const user = await lockUser(trx, userId);
    // Read under the lock, so that a key which is being replaced cannot start a session that outlives it.
    if ((await findCredential(trx, credential)).replacedAt) {
      throw new ApiError(401, 'key_replaced', 'This key was replaced by a newer one.');
    }
    return { user, token: await startSession(trx, userId, now) };
  });
