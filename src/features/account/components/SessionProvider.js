import { useEffect, useMemo, useState } from 'react';
import { api, configureApi } from '@/shared/api';
import { dismissNotice } from '@/shared/notices';
import { JournalProvider, useLocal, useProfile } from '@/storage';
import { SyncProvider } from '@/sync';
import { useAccountLanguage } from '../hooks/useAccountLanguage';
import { SessionContext } from '../hooks/useSession';
import { beginSession, endSession, resumeSession } from '../services/session';
import { JournalUnavailable } from './JournalUnavailable';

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
      const end = (reason) =>
        setState((current) => (current.session === next.session ? { task: () => endSession(next, reason) } : current));
      const handlers = { onRefused: () => end('refused'), onDeleted: () => end('deleted') };
      configureApi(next.session ? { token: next.session.token, ...handlers } : null);
      setState({ ...next, end });
    }

    task().then(arrive, () => setState({ task, failed: true }));
  }, [state]);

  return [state, setState];
}

export function SessionProvider({ children }) {
  const [{ task, failed, session, store, end, lapsed, farewell }, setState] = useSessionState();

  if (failed) return <JournalUnavailable onRetry={() => setState({ task })} />;
  if (task) return null;

  if (!session) {
    const signIn = async (proof) => {
      await beginSession(proof);
      setState({ task: resumeSession });
    };
    return <SessionContext value={{ status: 'signedOut', lapsed, farewell, signIn }}>{children}</SessionContext>;
  }

  return (
    <JournalProvider store={store}>
      <SyncProvider>
        <SignedIn session={session} end={end}>
          {children}
        </SignedIn>
      </SyncProvider>
    </JournalProvider>
  );
}

function SignedIn({ session: { user, provider, credential }, end, children }) {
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
      provider,
      credential,
      account: { ...(pulledAccount ?? user), onboardedAt },
      signOut: () => end('signedOut'),
      deleteAccount: () => api.delete('/account').then(() => end('deleted')),
    };
  }, [loaded, onboardedAt, user, provider, credential, pulledAccount, end]);

  return <SessionContext value={value}>{children}</SessionContext>;
}
