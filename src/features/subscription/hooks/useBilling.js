import { useMemo } from 'react';
import { useSession } from '@/features/account';
import { appStoreName } from '@/shared/platform/appStore';
import { useStore } from '@/storage';
import { createLocalBilling } from '../services/localBilling';
import { createStoreBilling } from '../services/storeBilling';

/**
 * `pending` waits for a payment or an approval. `unconfirmed` is paid, but the backend has not heard of it yet.
 * `lapsed` means that the store answered with an earlier subscription, which is not running.
 * @typedef {'bought' | 'restored' | 'nothingToRestore' | 'cancelled' | 'pending' | 'unconfirmed' | 'lapsed'} Outcome
 *
 * @typedef {object} Billing
 * @property {'local' | 'apple' | 'google'} name
 * @property {() => Promise<{plan: 'monthly' | 'yearly' | null}>} status The plan held, as the store knows it.
 * @property {() => Promise<{plan: string, price?: string}[]>} offers
 * @property {(plan: string) => Promise<Outcome>} buy
 * @property {() => Promise<Outcome>} restore
 */

/** What can take a payment here, or null if nothing can. @returns {Billing | null} */
export function useBilling() {
  const store = useStore();
  const { user, account } = useSession();
  const name = account.stores?.find((each) => each === appStoreName());
  return useMemo(() => {
    if (name) return createStoreBilling(store, name, user.id);
    return account.localBilling ? createLocalBilling(store) : null;
  }, [store, name, user.id, account.localBilling]);
}
