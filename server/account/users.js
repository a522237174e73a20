import { lockingRows } from '../db/dialects.js';
import { ApiError } from '../http/errors.js';

/**
 * `head` is the sequence number of the account's latest change, and `headToken` was logged with it.
 * @typedef {{id: string, authProvider: string, createdAt: string, onboardedAt: string | null, subscription: string,
 *   trialEndsAt: string | null, cannotBuyYet: 0 | 1, head: number, headToken: string, storedBytes: number}} User
 */
export const USER_COLUMNS = [
  'id',
  'authProvider',
  'createdAt',
  'onboardedAt',
  'subscription',
  'trialEndsAt',
  'cannotBuyYet',
  'head',
  'headToken',
  'storedBytes',
];

export const accountDeleted = () => new ApiError(410, 'account_deleted', 'This account was deleted.');

/**
 * Makes all other writers of these accounts wait until the transaction ends. The fixed order rules out deadlocks.
 * @returns {Promise<User[]>} Those that are not deleted.
 */
export const lockUsers = (trx, userIds) =>
  lockingRows(
    trx,
    trx
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where('id', 'in', userIds)
      .where('deletedAt', 'is', null)
      .orderBy('id'),
  ).execute();

export async function lockUser(trx, userId) {
  const [user] = await lockUsers(trx, [userId]);
  if (!user) throw accountDeleted();
  return user;
}

export async function wasDeleted(db, userId) {
  return Boolean(await db.selectFrom('deletedUsers').select('id').where('id', '=', userId).executeTakeFirst());
}
