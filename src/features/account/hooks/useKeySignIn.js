import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { beginSession } from '../services/signIn';
import { useCall } from './useCall';
import { useSession } from './useSession';

/**
 * `enter(key)` signs in with a key that should have a journal. If it has none, `question` holds the props of a
 * ConfirmDialog that says so and offers to start one. The rest is as from `useCall`.
 */
export function useKeySignIn() {
  const { t } = useTranslation('account');
  const { reopen } = useSession();
  const { run, ...call } = useCall();
  const [unused, setUnused] = useState(null);

  async function signIn(key, onlyToJournal) {
    setUnused(null);
    const { signedIn, previousDeleted } = await beginSession({ provider: 'key', token: key }, { onlyToJournal });
    if (signedIn) reopen();
    else setUnused({ key, previousDeleted });
  }

  const question = {
    visible: unused !== null,
    title: t('key.unused.title'),
    text: t('key.unused.text'),
    confirmLabel: t('key.unused.action'),
    onConfirm: () => run(() => signIn(unused.key, false)),
    // The deleted account's journal has just been erased here, so Welcome must stop listing it.
    onCancel: () => (unused?.previousDeleted ? reopen() : setUnused(null)),
  };

  return { ...call, question, enter: (key) => run(() => signIn(key, true)) };
}
