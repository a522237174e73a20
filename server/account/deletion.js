import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dropOldPages } from '../db/dialects.js';
import { inChunks } from '../sync/rows.js';
import { lockUsers } from './users.js';

// The ledger lists the ids of deleted accounts outside the database, where restoring a backup cannot undo it.
const ledgerIn = (dataDir) => join(dataDir, 'deleted-accounts.txt');
// Only at a line's end, since a write that broke off leaves part of an id before the next.
const USER_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}(?= *$)/gm;

async function addToLedger(dataDir, userIds) {
  const ledger = await open(ledgerIn(dataDir), 'a', 0o600);
  try {
    await ledger.appendFile(userIds.map((id) => `${id}\n`).join(''));
    await ledger.sync();
  } finally {
    await ledger.close();
  }
}

/** Every table that holds a user's data cascades from `users`. */
async function erase(db, userIds) {
  await db.transaction().execute(async (trx) => {
    await lockUsers(trx, userIds);
    await trx
      .insertInto('deletedUsers')
      .values(userIds.map((id) => ({ id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .insertInto('deletedSessions')
      .columns(['tokenHash', 'userId'])
      .expression(trx.selectFrom('sessions').select(['tokenHash', 'userId']).where('userId', 'in', userIds))
      .execute();
    const credentials = trx.selectFrom('credentials').select('credentialHash').where('userId', 'in', userIds);
    await trx.deleteFrom('emailCodes').where('credentialHash', 'in', credentials).execute();
    await trx.deleteFrom('users').where('id', 'in', userIds).execute();
  });
}

/** The ledger comes second. Otherwise a deletion that was refused would still happen later, with all logged since. */
export async function deleteAccount({ db, settings }, userId) {
  await erase(db, [userId]);
  await addToLedger(settings.dataDir, [userId]);
  await dropOldPages(db);
}

/** Erases the accounts that a restore brought back, and lists the deletions that this host's ledger lacks. */
export async function replayLedger({ db, settings }) {
  const text = await readFile(ledgerIn(settings.dataDir), { encoding: 'utf8', flag: 'a+' });
  const listed = new Set(text.match(USER_ID));
  const erased = new Set((await db.selectFrom('deletedUsers').select('id').execute()).map(({ id }) => id));

  const revived = [...listed].filter((id) => !erased.has(id));
  for (const userIds of inChunks(revived)) {
    await erase(db, userIds);
    await dropOldPages(db);
  }
  const unlisted = [...erased].filter((id) => !listed.has(id));
  if (unlisted.length > 0) await addToLedger(settings.dataDir, unlisted);
}
