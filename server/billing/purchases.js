import { lockUsers, wasDeleted } from '../account/users.js';
import { DAY_MS, HOUR_MS, instantAt } from '../instants.js';

/** For all the calls about one purchase together. The app waits twice as long. */
const STORE_TIMEOUT_MS = 10_000;
/** A subscription that is due to renew outlasts its end by this long, unless the store says that it has ended. */
const OUTAGE_ALLOWANCE_MS = 3 * DAY_MS;
const ASK_WHILE_PAID_MS = 6 * HOUR_MS;
/** For this long Apple retries a failed payment, and Google answers about a token. */
const MAY_RECOVER_MS = 60 * DAY_MS;

/** When to ask again about a subscription that gives no access, or null once it can no longer come back. */
export const nextAskAfterEnd = (endedAt, now) => (now < endedAt + MAY_RECOVER_MS ? instantAt(now + DAY_MS) : null);

function datesOf({ paid, endsAt, renews }, now) {
  const accessUntil = paid ? endsAt + (renews ? OUTAGE_ALLOWANCE_MS : 0) : Math.min(endsAt, now);
  const nextWhilePaid = Math.min(Math.max(endsAt, now), now + ASK_WHILE_PAID_MS);
  return {
    accessUntil: instantAt(accessUntil),
    askedAt: instantAt(now),
    askAgainAt: accessUntil > now ? instantAt(nextWhilePaid) : nextAskAfterEnd(endsAt, now),
  };
}

/** Sets a locked user's `subscription` from their purchases. With none running, what is left of the trial counts. */
export async function settleSubscription(trx, user, now) {
  const running = await trx
    .selectFrom('purchases')
    .select('store')
    .where('userId', '=', user.id)
    .where('accessUntil', '>', instantAt(now))
    .executeTakeFirst();
  if (Boolean(running) === (user.subscription === 'active')) return;
  const subscription = running ? 'active' : 'trial';
  await trx.updateTable('users').set({ subscription }).where('id', '=', user.id).execute();
}

/**
 * A purchase belongs to the account that the store names, or else stays where it is. One that names nobody, or an
 * account that has been deleted, goes to the first who shows its receipt: that person is still paying for it.
 * @returns {Promise<string | undefined>} The id of the account that holds it now.
 */
async function keepPurchase(trx, clock, purchase, claimantId) {
  const { store, reference, ownerId } = purchase;
  const findHolder = async () => {
    const holders = trx.selectFrom('purchases').select('userId');
    return (await holders.where((eb) => eb.and({ store, reference })).executeTakeFirst())?.userId;
  };
  const unowned = !ownerId || (await wasDeleted(trx, ownerId));
  const inOrderOfRight = [ownerId, await findHolder(), unowned && claimantId].filter(Boolean);
  const users = inOrderOfRight.length > 0 ? await lockUsers(trx, inOrderOfRight) : [];
  const userId = inOrderOfRight.find((id) => users.some((user) => user.id === id));
  if (!userId) return undefined;

  const fields = { userId, ...purchase.dates };
  await trx
    .insertInto('purchases')
    .values({ store, reference, ...fields })
    .onConflict((conflict) => {
      // A slow answer must not replace a later one, nor a second claimant the first.
      const unlessOlder = conflict
        .columns(['store', 'reference'])
        .doUpdateSet(fields)
        .where('purchases.askedAt', '<=', fields.askedAt);
      return userId === ownerId ? unlessOlder : unlessOlder.where('purchases.userId', '=', userId);
    })
    .execute();
  for (const user of users) await settleSubscription(trx, user, clock.now());
  return findHolder();
}

/**
 * Asks the store about one purchase, and stores what it says.
 * @returns {Promise<{outcome: 'kept' | 'unknown' | 'unanswered', holderId?: string}>}
 */
export async function refreshPurchase({ db, clock, log, stores }, { store, reference }, claimantId) {
  const askedAt = clock.now();
  const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
  const seller = stores.get(store);
  let purchase;
  try {
    const found = await seller?.lookUp(reference, signal);
    purchase = found && { ...found, store, dates: datesOf(found, askedAt) };
  } catch (err) {
    log.warn({ err, store }, 'the store gave no usable answer');
    return { outcome: 'unanswered' };
  }
  if (!purchase) return { outcome: 'unknown' };

  const holderId = await db.transaction().execute((trx) => keepPurchase(trx, clock, purchase, claimantId));
  if (holderId) {
    // The app acknowledges too, and so does the next refresh.
    await seller.acknowledge?.(purchase, signal).catch((err) => log.warn({ err, store }, 'not acknowledged yet'));
  }
  return { outcome: 'kept', holderId };
}
