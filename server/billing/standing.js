import { entitlementOf } from '#core/account/entitlement.js';
import { ApiError } from '../http/errors.js';

/** What the app needs in order to show the trial, the paywall and the ways to pay. */
export const accountStanding = (user, settings, now) => ({
  subscription: entitlementOf(user, now).status,
  trialEndsAt: user.trialEndsAt,
  paywall: settings.paywall,
  localBilling: settings.local,
});

export const hasPaidAccess = (user, settings, now) => !settings.paywall || entitlementOf(user, now).paid;

/** A route's `onRequest` hook, so that the refusal comes before an upload is read. */
export async function requirePaid({ user, server }) {
  if (hasPaidAccess(user, server.settings, server.clock.now())) return;
  throw new ApiError(402, 'payment_required', 'This needs a trial or a subscription.');
}
