import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/features/account';
import { laterCode } from '@/shared/laterCode';
import { appStoreName } from '@/shared/platform/appStore';
import { useStore } from '@/storage';

// Today is drawn and synced first.
const AFTER_START_MS = 5000;

/** Finds purchases that the backend missed because the app was closed or offline. Draws nothing. */
export function PurchaseWatcher() {
  const { status, user, account } = useSession();
  const name = status === 'ready' && account.stores?.find((each) => each === appStoreName());
  return name ? <StoreWatcher name={name} user={user} account={account} /> : null;
}

function StoreWatcher({ name, user, account }) {
  const store = useStore();

  const catchUp = useEffectEvent(({ evenIfActive }) => {
    if (account.subscription === 'active' && !evenIfActive) return;
    laterCode()
      .then(({ createStoreBilling }) => createStoreBilling(store, name, user.id).catchUp(account))
      // The store keeps the purchase for the next try, and Restore shows the reason.
      .catch(() => {});
  });

  useEffect(() => {
    const timer = setTimeout(() => catchUp({ evenIfActive: true }), AFTER_START_MS);
    const listener = AppState.addEventListener('change', (state) => state === 'active' && catchUp({}));
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, []);
  return null;
}
