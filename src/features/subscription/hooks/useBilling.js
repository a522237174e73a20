import { useMemo } from 'react';
import { useSession } from '@/features/account';
import { useStore } from '@/storage';
import { createLocalBilling } from '../services/localBilling';

/** The store that can take a payment here, or null if none can. */
export function useBilling() {
  const store = useStore();
  const { localBilling } = useSession().account;
  return useMemo(() => (localBilling ? createLocalBilling(store) : null), [store, localBilling]);
}
