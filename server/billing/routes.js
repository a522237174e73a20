import { z } from 'zod';
import { textUpTo } from '#core/schema/values.js';
import { lockUser } from '../account/users.js';
import { ApiError } from '../http/errors.js';
import { HOUR_MS } from '../instants.js';
import { readLocalReceipt } from './localReceipts.js';
import { refreshPurchase } from './purchases.js';
import { followRenewals } from './renewals.js';
import { accountStanding } from './standing.js';
import { openStores } from './stores.js';

const body = z.object({ store: textUpTo(40), receipt: textUpTo(100_000) });

const badReceipt = () => new ApiError(400, 'bad_receipt', 'receipt: The store does not know this receipt.');

export async function routes(app) {
  const { db, clock, log, settings } = app;
  const stores = await openStores(settings.stores, clock);
  const billing = { db, clock, log, stores };
  app.jobs.schedule('follow-renewals', '*/5 * * * *', (now) => followRenewals(billing, now));

  async function update(user, fields) {
    await db.updateTable('users').set(fields).where('id', '=', user.id).execute();
    return accountStanding({ ...user, ...fields }, settings, clock.now());
  }

  function takeLocalReceipt(receipt, user) {
    const fields = readLocalReceipt(receipt, user, clock.now());
    if (!fields) throw badReceipt();
    return update(user, fields);
  }

  // A receipt only says which purchase to ask about, so an old one gains nothing after a refund.
  async function takeStoreReceipt(store, receipt, user) {
    const reference = await stores.get(store).referenceIn(receipt);
    if (!reference) throw badReceipt();
    const { outcome, holderId } = await refreshPurchase(billing, { store, reference }, user.id);
    if (outcome === 'unknown') throw badReceipt();
    if (outcome === 'unanswered') throw new ApiError(503, 'store_silent', 'The store did not answer. Try again later.');
    if (holderId !== user.id) throw new ApiError(409, 'receipt_in_use', 'receipt: It belongs to another account.');
    return accountStanding(await lockUser(db, user.id), settings, clock.now());
  }

  // Each receipt costs a call from the operator's quota at the store.
  const rateLimit = stores.size > 0 && { max: 60, timeWindow: HOUR_MS, keyGenerator: ({ user }) => user.id };

  app.post(
    '/billing/receipt',
    { config: { rateLimit }, schema: { body } },
    async ({ body: { store, receipt }, user }) => {
      if (stores.has(store)) return takeStoreReceipt(store, receipt, user);
      // Anyone can write a local receipt, so only `--local` takes them.
      if (store === 'local' && settings.local) return takeLocalReceipt(receipt, user);
      throw new ApiError(400, 'store_unavailable', 'store: This server takes no receipts from that store.');
    },
  );

  app.post('/billing/can-buy', ({ user }) => update(user, { cannotBuyYet: 0 }));
}
