import { ApiError } from '../http/errors.js';

// What a row takes beside its JSON: its key, and its entries in three indexes.
const ROW_OVERHEAD_BYTES = 300;
// Deleting an entry that was refused stores its id, and that must work in a full account.
const HEADROOM_FOR_DELETES = 1.1;

export const bytesFor = (body) => Buffer.byteLength(body) + ROW_OVERHEAD_BYTES;

export const bytesOfRow = (row) => (row ? bytesFor(JSON.stringify(row)) : 0);

const shareUsed = ({ storedBytes }, quotaMb) => storedBytes / (quotaMb * 1e6);

/** For a call that adds rows of the server's own. */
export async function requireRoom({ user, server: { settings } }) {
  if (shareUsed(user, settings.accountQuotaMb) < 1) return;
  throw new ApiError(413, 'account_full', `The account has reached its ${settings.accountQuotaMb} MB.`);
}

/**
 * Gives the check of one change against an account's quota. It goes by the size before the request, so the request
 * that fills the account is stored whole. A change that takes no more room always passes.
 */
export function quotaCheck(user, quotaMb) {
  const share = shareUsed(user, quotaMb);
  return (before, after) =>
    share >= (after.op === 'delete' ? HEADROOM_FOR_DELETES : 1) && bytesOfRow(after) > bytesOfRow(before)
      ? { code: 'account_full', limit: quotaMb }
      : null;
}
