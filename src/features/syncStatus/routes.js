export const routes = [
  {
    name: 'FailedChanges',
    path: 'sync-status',
    kind: 'page',
    load: () => import('./screens').then((m) => m.FailedChangesScreen),
  },
];
