export const routes = [
  {
    name: 'Backup',
    path: 'backup',
    kind: 'page',
    load: () => import('./screens/BackupScreen').then((m) => m.BackupScreen),
  },
];
