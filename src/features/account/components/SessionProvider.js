import { useEffect, useMemo, useState } from 'react';
import { api, configureApi } from '@/shared/api';
import { dismissNotice } from '@/shared/notices';
import { retryOpening } from '@/shared/platform/retryOpening';
import { JournalProvider, useLocal, useProfile } from '@/storage';
import { SyncProvider } from '@/sync';
import { useAccountLanguage } from '../hooks/useAccountLanguage';
import { SessionContext } from '../hooks/useSession';
import { amendSession, endSession, resumeSession } from '../services/session';
import { JournalUnavailable } from './JournalUnavailable';
import { OnboardingArrival } from './OnboardingArrival';

/**
 * Each change of session is a `task`. It runs after the screens and the sync engine have been unmounted,
 * so nothing reads a store that is closing or sends one user's entries with another's token.
 */
function useSessionState() {
  const [state, setState] = useState({ task: resumeSession });

  useEffect(() => {
    const { task, failed } = state;
    if (!task || failed) return;
    dismissNotice();

    function arrive(next) {
      const whileItLasts = (change) => setState((current) => (current.end === end ? change(current) : current));
      const end = (reason) => whileItLasts(() => ({ task: () => endSession(next, reason) }));
      async function amend(patch) {
        await amendSession(next.session, patch);
        whileItLasts((current) => ({ ...current, session: { ...current.session, ...patch } }));
      }
      const handlers = { onRefused: () => end('refused'), onDeleted: () => end('deleted') };
      configureApi(next.session ? { token: next.session.token, ...handlers } : null);
      setState({ ...next, end, amend });
    }

    task().then(arrive, () => setState({ task, failed: true }));
  }, [state]);

  return [state, setState];
}

export function SessionProvider({ children }) {
  const [{ task, failed, session, store, end, amend, kept, farewell }, setState] = useSessionState();

  if (failed) return <JournalUnavailable onRetry={() => retryOpening(() => setState({ task }))} />;
  if (task) return null;

  if (!session) {
    const reopen = () => setState({ task: resumeSession });
    return <SessionContext value={{ status: 'signedOut', kept, farewell, reopen }}>{children}</SessionContext>;
  }

  return (
    <JournalProvider store={store}>
      <SyncProvider>
        <SignedIn session={session} end={end} amend={amend}>
          {children}
        </SignedIn>
      </SyncProvider>
    </JournalProvider>
  );
}

function SignedIn({ session: { user, key, email, waysIn }, end, amend, children }) {
  const profile = useProfile();
  const pulledAccount = useLocal('account');
  const loaded = useAccountLanguage(profile) && pulledAccount !== undefined;
  // On a new device the profile may be the last row to arrive.
  const onboardedAt = user.onboardedAt ?? profile?.onboardedAt;

  const value = useMemo(() => {
    if (!loaded) return { status: 'loading' };
    return {
      status: onboardedAt ? 'ready' : 'onboarding',
      user,
      key,
      email,
      waysIn: waysIn ?? { key: Boolean(key), email: Boolean(email) },
      amend,
      account: { ...(pulledAccount ?? user), onboardedAt },
      signOut: () => end('signedOut'),
      deleteAccount: () => api.delete('/account').then(() => end('deleted')),
    };
  }, [loaded, onboardedAt, user, key, email, waysIn, pulledAccount, end, amend]);

  return (
    <SessionContext value={value}>
      {children}
      {value.status === 'ready' && !user.onboardedAt && <OnboardingArrival />}
    </SessionContext>
  );
}
