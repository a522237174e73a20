import { useEffect } from 'react';
import { surplusAfterSync } from '#core/account/reminders.js';
import { useStore } from '@/storage';
import { useSyncStatus } from '@/sync';
import { useSession } from '../hooks/useSession';
import { chosenLanguage } from '../services/keychain';

async function dropSurplusReminders(store) {
  const [profile] = await store.exportRows('Profile');
  await store.commit(surplusAfterSync(await store.exportRows('Reminder'), profile));
}

/**
 * Waits until the server has the profile, then notes that in the stored session, which on an iPhone outlives a
 * reinstall. Any sooner, a reinstall would skip an onboarding whose consent was never sent. Draws nothing.
 */
export function OnboardingArrival() {
  const store = useStore();
  const { user, account, amend } = useSession();
  const { onboardedAt, trialEndsAt } = account;
  // The server starts the trial when the profile arrives.
  const arrived = useSyncStatus().caughtUp && Boolean(trialEndsAt);

  useEffect(() => {
    if (!arrived) return;
    // A failure is tried again at the next start.
    Promise.all([dropSurplusReminders(store), chosenLanguage.write(null)])
      .then(() => amend({ user: { ...user, onboardedAt } }))
      .catch(() => {});
  }, [arrived, store, user, onboardedAt, amend]);

  return null;
}
