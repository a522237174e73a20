import { createContext, useContext } from 'react';

export const SessionContext = createContext({ status: 'loading' });

/**
 * Signed out, it also has `signIn(proof)`, and `lapsed` or `farewell` to say why.
 * Signed in, it has `user`, `provider`, `credential`, `account`, `signOut()` and `deleteAccount()`.
 * @returns {{status: 'loading' | 'signedOut' | 'onboarding' | 'ready'}}
 */
export const useSession = () => useContext(SessionContext);
