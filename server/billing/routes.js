import { z } from 'zod';
import { textUpTo } from '#core/schema/values.js';
import { ApiError } from '../http/errors.js';
import { accountStanding } from './standing.js';
import { receiptChecksFor } from './stores.js';

const body = z.object({ store: textUpTo(40), receipt: textUpTo(100_000) });

export async function routes(app) {
  const { db, clock, settings } = app;
  const receiptChecks = receiptChecksFor(settings);

  app.post('/billing/receipt', { schema: { body } }, async ({ body: { store, receipt }, user }) => {
    const check = receiptChecks.get(store);
    if (!check) throw new ApiError(400, 'store_unavailable', 'store: This server takes no receipts from that store.');
    const now = clock.now();
    const bought = await check(receipt, user, now);
    if (!bought) throw new ApiError(400, 'bad_receipt', 'receipt: The store does not know this receipt.');

    await db.updateTable('users').set(bought).where('id', '=', user.id).execute();
    return accountStanding({ ...user, ...bought }, settings, now);
  });
}
