export const TRIAL_DAYS = 14;
const DAY_MS = 86_400_000;

export const trialEndFrom = (startedAt) => new Date(new Date(startedAt).getTime() + TRIAL_DAYS * DAY_MS).toISOString();

/**
 * What an account may use now. Until the server has started the trial, it counts from `onboardedAt`.
 * @param {{subscription?: string, trialEndsAt?: string | null, onboardedAt?: string | null}} account
 * @returns {{status: 'none' | 'trial' | 'active' | 'expired', paid: boolean, trialEndsAt: string | null, daysLeft: number}}
 */
export function entitlementOf({ subscription, trialEndsAt, onboardedAt }, now = Date.now()) {
  const endsAt = trialEndsAt ?? (onboardedAt ? trialEndFrom(onboardedAt) : null);
  const standing = (status, daysLeft = 0) => ({
    status,
    paid: status === 'active' || status === 'trial',
    trialEndsAt: endsAt,
    daysLeft,
  });

  if (subscription === 'active' || subscription === 'expired') return standing(subscription);
  if (!endsAt) return standing('none');
  const daysLeft = Math.ceil((Date.parse(endsAt) - now) / DAY_MS);
  // The server's clock may run ahead of the device's, which must not show as a fifteenth day.
  return daysLeft > 0 ? standing('trial', Math.min(daysLeft, TRIAL_DAYS)) : standing('expired');
}
