/**
 * The localStorage entries of a browser that is signed in, for tests that are not about signing in.
 * `token` and `user` are the reply of POST /auth/signin, and `key` is the private key that was sent.
 * It is in the form of release 1.0, which every later release must read.
 */
export const storedSessionFor = ({ token, user, key }) => ({
  session: JSON.stringify({ token, user, provider: 'key', credential: key }),
});
