export const routes = [
  {
    name: 'FailedChanges',
    path: 'sync-status',
    kind: 'page',
    load: () => import('./screens/FailedChangesScreen').then((m) => m.FailedChangesScreen),
  },
];
