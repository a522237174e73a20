export const routes = [
  { name: 'Reintroductions', path: 'reintroductions', kind: 'page' },
  { name: 'StartReintroduction', path: 'reintroductions/start/:foodId', kind: 'page' },
  { name: 'PastReintroduction', path: 'reintroductions/past/:trialId', kind: 'page' },
];
