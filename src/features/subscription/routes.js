export const routes = [
  {
    name: 'Paywall',
    path: 'subscription',
    kind: 'page',
    load: () => import('./screens/PaywallScreen').then((m) => m.PaywallScreen),
  },
];
