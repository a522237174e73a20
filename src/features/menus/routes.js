export const routes = [
  {
    name: 'MenuScan',
    path: 'menu-scan',
    kind: 'page',
    load: () => import('./screens/MenuScanScreen').then((m) => m.MenuScanScreen),
  },
];
