import { useState } from 'react';
import { api, errorCodeOf } from '@/shared/api';
import { useCall } from './useCall';
import { useSession } from './useSession';

/**
 * A deletion that fails may still have happened, with only its reply lost. So after a failure, `outcome` is `notSent`
 * only if no deletion has left this screen, and `unconfirmed` otherwise.
 */
export function useAccountDeletion() {
  const { deleteAccount } = useSession();
  const { run, busy, failure } = useCall();
  const [sent, setSent] = useState(false);

  async function attempt() {
    await api.get('/health');
    setSent(true);
    // If the first call did delete, the second is refused with `account_deleted`, which clears this device too.
    await deleteAccount().catch((error) => errorCodeOf(error) === 'account_deleted' || deleteAccount());
  }

  return { start: () => run(attempt), busy, outcome: failure && (sent ? 'unconfirmed' : 'notSent') };
}
