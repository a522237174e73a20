import { entitlementOf } from '#core/account/entitlement.js';
import { ApiError } from '../http/errors.js';

/** An account from 1.0 is spared until it has been opened in an app that can buy, unless the operator insists. */
const meetsPaywall = (user, settings) => settings.paywall && (settings.paywallForAll || !user.cannotBuyYet);

/** What the app needs in order to show the trial, the paywall and the ways to pay. */
export function accountStanding(user, settings, now) {
  const stores = Object.keys(settings.stores);
  return {
    subscription: entitlementOf(user, now).status,
    trialEndsAt: user.trialEndsAt,
    paywall: meetsPaywall(user, settings),
    localBilling: settings.local,
    ...(settings.paywall && stores.length > 0 && { stores }),
  };
}

export const hasPaidAccess = (user, settings, now) => !meetsPaywall(user, settings) || entitlementOf(user, now).paid;

/** A route's `onRequest` hook, so that the refusal comes before an upload is read. */
export async function requirePaid({ user, server }) {
  if (hasPaidAccess(user, server.settings, server.clock.now())) return;
  throw new ApiError(402, 'payment_required', 'This needs a trial or a subscription.');
}
