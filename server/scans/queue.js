import { newRowId, putRow } from '#core/sync/changes.js';
import { ApiError } from '../http/errors.js';
import { instantAt } from '../instants.js';
import { writeServerRows } from '../sync/serverRows.js';

export const CLAIM_MS = 15_000;
const MAX_WAITING_PER_USER = 3;

export const countWaiting = async (db, userId) =>
  (await db.selectFrom('scanQueue').select('id').where('userId', '=', userId).execute()).length;

export function refuseLongQueue(waiting) {
  if (waiting < MAX_WAITING_PER_USER) return;
  throw new ApiError(429, 'rate_limited', `${MAX_WAITING_PER_USER} of your scans are still waiting to be read.`);
}

export function enqueueScan(db, userId, { photo, context }, now) {
  const [id, createdAt] = [newRowId(), instantAt(now)];
  return db.transaction().execute(async (trx) => {
    // This also locks the user, so that uploads made at once are counted one after the other.
    await writeServerRows(trx, userId, [putRow('MenuScan', { status: 'analysing', createdAt }, id)], now);
    refuseLongQueue(await countWaiting(trx, userId));
    const queued = { id, userId, createdAt, claimedUntil: createdAt, tries: 0, context: JSON.stringify(context) };
    await trx.insertInto('scanQueue').values(queued).execute();
    await trx.insertInto('scanPhotos').values({ id, photo }).execute();
    return { id, status: 'analysing' };
  });
}

/** The oldest scan that no process holds, now held by this one, or undefined. */
export async function claimScan(db, now) {
  const free = ['claimedUntil', '<=', instantAt(now)];
  for (;;) {
    const oldest = await db
      .selectFrom('scanQueue')
      .select('id')
      .where(...free)
      .orderBy('createdAt')
      .limit(1)
      .executeTakeFirst();
    if (!oldest) return undefined;
    const scan = await db
      .updateTable('scanQueue')
      .set((eb) => ({ claimedUntil: instantAt(now + CLAIM_MS), tries: eb('tries', '+', 1) }))
      .where('id', '=', oldest.id)
      .where(...free)
      .returning(['id', 'userId', 'tries', 'context'])
      .executeTakeFirst();
    if (scan) return { ...scan, context: JSON.parse(scan.context) };
  }
}

/** Undefined if the account was deleted, or another process finished the scan, since it was claimed. */
export const photoOf = async (db, { id }) =>
  (await db.selectFrom('scanPhotos').select('photo').where('id', '=', id).executeTakeFirst())?.photo;

export const renewClaim = (db, { id }, now) =>
  db
    .updateTable('scanQueue')
    .set({ claimedUntil: instantAt(now + CLAIM_MS) })
    .where('id', '=', id)
    .execute();

/** Hands a scan back as if it had never been tried. */
export const releaseScan = (db, { id, tries }, now) =>
  db
    .updateTable('scanQueue')
    .set({ claimedUntil: instantAt(now), tries: tries - 1 })
    .where('id', '=', id)
    .execute();

/** Stores the outcome and erases the photo, together. */
export async function finishScan(db, { id, userId }, outcome, now) {
  await db.transaction().execute(async (trx) => {
    await writeServerRows(trx, userId, [putRow('MenuScan', outcome, id)], now);
    await trx.deleteFrom('scanQueue').where('id', '=', id).execute();
  });
}
