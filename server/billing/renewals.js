import { lockUsers } from '../account/users.js';
import { MINUTE_MS, instantAt } from '../instants.js';
import { nextAskAfterEnd, refreshPurchase, settleSubscription } from './purchases.js';

const ASKED_TOGETHER = 10;
const ASKED_IN_A_RUN = 1000;
const RETRY_MS = 15 * MINUTE_MS;
/** Jobs run one after another, so a slow store must not hold up the rest. What is left waits for the next run. */
const RUN_MS = 30_000;

/** With no word from the store, the last word holds until its time runs out. */
function postpone(db, { store, reference, userId, accessUntil, askedAt }, now) {
  const endsAt = Date.parse(accessUntil);
  return db.transaction().execute(async (trx) => {
    for (const user of await lockUsers(trx, [userId])) await settleSubscription(trx, user, now);
    await trx
      .updateTable('purchases')
      .set({ askAgainAt: endsAt > now ? instantAt(now + RETRY_MS) : nextAskAfterEnd(endsAt, now) })
      .where((eb) => eb.and({ store, reference, askedAt }))
      .execute();
  });
}

/** Learns of renewals, grace periods, expiry and refunds by asking about each purchase whose turn has come. */
export async function followRenewals(billing, startedAt) {
  const { db, clock } = billing;
  async function follow(purchase) {
    const { holderId } = await refreshPurchase(billing, purchase);
    if (!holderId) await postpone(db, purchase, clock.now());
  }

  const due = await db
    .selectFrom('purchases')
    .selectAll()
    .where('askAgainAt', '<=', instantAt(startedAt))
    .orderBy('askAgainAt')
    .limit(ASKED_IN_A_RUN)
    .execute();
  while (due.length > 0 && clock.now() < startedAt + RUN_MS) {
    await Promise.all(due.splice(0, ASKED_TOGETHER).map(follow));
  }
}
