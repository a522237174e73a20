export const routes = [
  {
    name: 'Reintroductions',
    path: 'reintroductions',
    kind: 'page',
    load: () => import('./screens').then((m) => m.ReintroductionsScreen),
  },
  {
    name: 'StartReintroduction',
    path: 'reintroductions/start/:foodId',
    kind: 'page',
    load: () => import('./screens').then((m) => m.StartScreen),
  },
  {
    name: 'PastReintroduction',
    path: 'reintroductions/past/:trialId',
    kind: 'page',
    load: () => import('./screens').then((m) => m.TrialScreen),
  },
];
