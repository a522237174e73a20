import { randomUUID } from 'node:crypto';
import { lockingRows } from '../db/dialects.js';
import { ApiError } from '../http/errors.js';
import { instantAt } from '../instants.js';
import { logHeads, newHeadToken } from '../sync/cursor.js';

/**
 * `head` is the sequence number of the account's latest change, and `headToken` was logged with it.
 * @typedef {{id: string, authProvider: string, createdAt: string, onboardedAt: string | null, subscription: string,
 *   trialEndsAt: string | null, head: number, headToken: string, storedBytes: number}} User
 */
export const USER_COLUMNS = [
  'id',
  'authProvider',
  'createdAt',
  'onboardedAt',
  'subscription',
  'trialEndsAt',
  'head',
  'headToken',
  'storedBytes',
];

export const accountDeleted = () => new ApiError(410, 'account_deleted', 'This account was deleted.');

/** @returns {Promise<User>} */
export function findOrCreateUser(db, { authProvider, credentialHash }, now) {
  const fresh = {
    id: randomUUID(),
    createdAt: instantAt(now),
    subscription: 'none',
    head: 0,
    headToken: newHeadToken(),
  };
  return db.transaction().execute(async (trx) => {
    // The update changes nothing. It makes the statement return the account that won a race.
    const user = await trx
      .insertInto('users')
      .values({ ...fresh, authProvider, credentialHash })
      .onConflict((conflict) => conflict.column('credentialHash').doUpdateSet({ authProvider }))
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();
    if (user.id === fresh.id) await logHeads(trx, [user], now);
    return user;
  });
}

/**
 * Makes all other writers of these accounts wait until the transaction ends. The fixed order rules out deadlocks.
 * @returns {Promise<User[]>} Those that still exist.
 */
export const lockUsers = (trx, userIds) =>
  lockingRows(trx, trx.selectFrom('users').select(USER_COLUMNS).where('id', 'in', userIds).orderBy('id')).execute();

export async function lockUser(trx, userId) {
  const [user] = await lockUsers(trx, [userId]);
  if (!user) throw accountDeleted();
  return user;
}

export async function wasDeleted(db, userId) {
  return Boolean(await db.selectFrom('deletedUsers').select('id').where('id', '=', userId).executeTakeFirst());
}
