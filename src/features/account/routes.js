const page = (name, path, load) => ({ name, path, kind: 'page', load });

const privacy = page('Privacy', 'privacy', () => import('./screens/PrivacyScreen').then((m) => m.PrivacyScreen));
const signOut = page('SignOut', 'sign-out', () => import('./screens/SignOutScreen').then((m) => m.SignOutScreen));

export const signedOutRoutes = [
  page('Welcome', '', () => import('./screens/WelcomeScreen').then((m) => m.WelcomeScreen)),
  page('EmailSignIn', 'sign-in/email', () => import('./screens/EmailSignInScreen').then((m) => m.EmailSignInScreen)),
  page('KeySignIn', 'sign-in/key', () => import('./screens/KeySignInScreen').then((m) => m.KeySignInScreen)),
  privacy,
];

export const onboardingRoutes = [
  page('Onboarding', 'start', () => import('./screens/OnboardingScreen').then((m) => m.OnboardingScreen)),
  privacy,
  signOut,
];

export const routes = [
  page('MyKey', 'my-key', () => import('./screens/MyKeyScreen').then((m) => m.MyKeyScreen)),
  page('NewKey', 'new-key', () => import('./screens/NewKeyScreen').then((m) => m.NewKeyScreen)),
  page('AddEmail', 'add-email', () => import('./screens/AddEmailScreen').then((m) => m.AddEmailScreen)),
  page('DeleteAccount', 'delete-account', () =>
    import('./screens/DeleteAccountScreen').then((m) => m.DeleteAccountScreen),
  ),
  privacy,
  signOut,
];
