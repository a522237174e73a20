import { trialEndFrom } from '#core/account/entitlement.js';
import { PLANS } from '#core/account/plans.js';
import { instantAt } from '../instants.js';

/** The fields of the user that a pretend receipt sets, or null if it is none. */
export function readLocalReceipt(receipt, user, now) {
  if (PLANS.includes(receipt)) return { subscription: 'active' };
  if (receipt === 'trial') return { subscription: 'trial', trialEndsAt: trialEndFrom(now) };
  if (receipt !== 'expired') return null;
  const alreadyOver = user.trialEndsAt && Date.parse(user.trialEndsAt) < now;
  return { subscription: 'expired', trialEndsAt: alreadyOver ? user.trialEndsAt : instantAt(now) };
}
