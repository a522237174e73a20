const page = (name, path) => ({ name, path, kind: 'page' });

const privacy = page('Privacy', 'privacy');
const signOut = page('SignOut', 'sign-out');

export const signedOutRoutes = [
  page('Welcome', ''),
  page('EmailSignIn', 'sign-in/email'),
  page('KeySignIn', 'sign-in/key'),
  privacy,
];

export const onboardingRoutes = [page('Onboarding', 'start'), privacy, signOut];

export const routes = [
  page('MyKey', 'my-key'),
  page('NewKey', 'new-key'),
  page('AddEmail', 'add-email'),
  page('DeleteAccount', 'delete-account'),
  privacy,
  signOut,
];
