import { trialEndFrom } from '#core/account/entitlement.js';
import { instantAt } from '../instants.js';

/**
 * Checks a receipt with the store that issued it, and gives the user's new fields, or null if it is not genuine.
 * @typedef {(receipt: string, user: import('../account/users.js').User, now: number) =>
 *   Promise<{subscription: string, trialEndsAt?: string} | null>} ReceiptCheck
 */

/** @type {ReceiptCheck} */
async function checkLocalReceipt(receipt, user, now) {
  if (receipt === 'monthly' || receipt === 'yearly') return { subscription: 'active' };
  if (receipt === 'trial') return { subscription: 'trial', trialEndsAt: trialEndFrom(now) };
  if (receipt !== 'expired') return null;
  const alreadyOver = user.trialEndsAt && Date.parse(user.trialEndsAt) < now;
  return { subscription: 'expired', trialEndsAt: alreadyOver ? user.trialEndsAt : instantAt(now) };
}

/** Anyone can write a local receipt, so only `--local` takes them. @returns {Map<string, ReceiptCheck>} */
export const receiptChecksFor = (settings) => new Map(settings.local ? [['local', checkLocalReceipt]] : []);
