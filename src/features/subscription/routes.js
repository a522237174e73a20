export const routes = [{ name: 'Paywall', path: 'subscription', kind: 'page' }];
