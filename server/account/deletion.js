import { inChunks } from '../sync/rows.js';
import { closeAccounts, eraseAccount, eraseClosedAccounts } from './erasure.js';
import { addToLedger, readLedger } from './ledger.js';
import { wasDeleted } from './users.js';

/**
 * Throws only if the account is still there, or the database cannot tell. Once it is closed the deletion is certain,
 * and `replayLedger` and `eraseClosedAccounts` make up for a later step that fails.
 */
export async function deleteAccount({ db, settings, clock, log }, userId) {
  await closeAccounts(db, [userId], clock.now()).catch(async (error) => {
    // The commit may have happened, and only the database's answer been lost.
    if (!(await wasDeleted(db, userId))) throw error;
  });
  const leaveForLater = (err) => log.error({ err }, 'a deletion will be finished later');
  // The ledger comes second. Otherwise a deletion that was refused would still happen later, with all logged since.
  await addToLedger(settings.dataDir, [userId]).catch(leaveForLater);
  await eraseAccount(db, userId).catch(leaveForLater);
}

/** Erases the accounts that a restore brought back, and lists the deletions that this host's ledger lacks. */
export async function replayLedger({ db, settings, clock }) {
  const listed = await readLedger(settings.dataDir);
  const erased = new Set((await db.selectFrom('deletedUsers').select('id').execute()).map(({ id }) => id));

  const revived = [...listed].filter((id) => !erased.has(id));
  for (const userIds of inChunks(revived)) await closeAccounts(db, userIds, clock.now());
  if (revived.length > 0) await eraseClosedAccounts(db);
  const unlisted = [...erased].filter((id) => !listed.has(id));
  if (unlisted.length > 0) await addToLedger(settings.dataDir, unlisted);
}
