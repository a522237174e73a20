import { entitlementOf } from '#core/account/entitlement.js';
import { useSession } from '@/features/account';
import { useToday } from '@/shared/hooks';

/** `entitlementOf` for this user. Its status is `free` on a server that sells nothing. */
export function useEntitlement() {
  // Counts down offline too.
  useToday();
  const { account } = useSession();
  const entitlement = entitlementOf(account);
  return account.paywall === false ? { ...entitlement, status: 'free', paid: true } : entitlement;
}
