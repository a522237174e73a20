export const routes = [{ name: 'MenuScan', path: 'menu-scan', kind: 'page' }];
