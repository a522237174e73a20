import { createContext, useContext } from 'react';

export const SessionContext = createContext({ status: 'loading' });

/**
 * Signed out, it also has `kept` (the journals on this device), `farewell` (why the last user left) and `reopen()`,
 * which reads the stored session again.
 * Signed in, it has `user`, `account`, `waysIn`, the `key` and `email` where this device knows them,
 * `amend(patch)` to change the stored session, `signOut()` and `deleteAccount()`.
 * @returns {{status: 'loading' | 'signedOut' | 'onboarding' | 'ready'}}
 */
export const useSession = () => useContext(SessionContext);
