let signedIn = null;

/**
 * Says whose calls the client makes, or with null that nobody is signed in.
 * It is apart from the client, so that axios need not run before Today.
 * @param {{token: string, onRefused: () => void, onDeleted: () => void} | null} session
 */
export function configureApi(session) {
  signedIn = session;
}

export const currentCaller = () => signedIn;
