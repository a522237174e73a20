import { instantAt } from '../instants.js';
import { giveWay } from '../jobs/giveWay.js';
import { lockUsers } from './users.js';

// Erasing faster fills SQLite's log with tens of megabytes a second, and emptying that holds up every request.
const ROWS_PER_SLICE = 50;
/** The tables that grow with a journal, each with the column that numbers a user's rows. */
const LONG_TABLES = { syncRows: 'seq', syncLog: 'head' };

/** The hashes of the sessions stay, so that each device is told why it is refused. */
async function removeWaysIn(trx, userIds) {
  const owned = ['userId', 'in', userIds];
  await trx
    .insertInto('deletedSessions')
    .columns(['tokenHash', 'userId'])
    .expression(
      trx
        .selectFrom('sessions')
        .select(['tokenHash', 'userId'])
        .where(...owned),
    )
    .execute();
  const credentials = trx
    .selectFrom('credentials')
    .select('credentialHash')
    .where(...owned);
  await trx.deleteFrom('emailCodes').where('credentialHash', 'in', credentials).execute();
  for (const table of ['sessions', 'credentials'])
    await trx
      .deleteFrom(table)
      .where(...owned)
      .execute();
}

/** The short step that decides a deletion. After it nobody can open, read or change these accounts. */
export const closeAccounts = (db, userIds, now) =>
  db.transaction().execute(async (trx) => {
    await lockUsers(trx, userIds);
    await trx
      .updateTable('users')
      .set({ deletedAt: instantAt(now) })
      .where('id', 'in', userIds)
      .execute();
    await trx
      .insertInto('deletedUsers')
      .values(userIds.map((id) => ({ id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await removeWaysIn(trx, userIds);
    await trx.deleteFrom('scanQueue').where('userId', 'in', userIds).execute();
  });

/** Gives false once no row is left. */
async function eraseSlice(db, userId, [table, column]) {
  const owned = ['userId', '=', userId];
  const first = await db
    .selectFrom(table)
    .select(column)
    .where(...owned)
    .orderBy(column)
    .limit(1)
    .executeTakeFirst();
  if (first)
    await db
      .deleteFrom(table)
      .where(...owned)
      .where(column, '>=', first[column])
      .where(column, '<', first[column] + ROWS_PER_SLICE)
      .execute();
  return Boolean(first);
}

/** Erases a closed account, with pauses for other users' requests. @param {AbortSignal} [stopping] */
export async function eraseAccount(db, userId, stopping) {
  for (const table of Object.entries(LONG_TABLES)) {
    while (await eraseSlice(db, userId, table)) {
      if (stopping?.aborted) return;
      await giveWay();
    }
  }
  // Every other table that holds a user's data cascades from this one.
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

/** Finishes the erasures that a restart or a full disk interrupted. */
export async function eraseClosedAccounts(db, stopping) {
  const closed = await db.selectFrom('users').select('id').where('deletedAt', 'is not', null).execute();
  for (const { id } of closed) await eraseAccount(db, id, stopping);
}
