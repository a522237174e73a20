export const routes = [{ name: 'Backup', path: 'backup', kind: 'page' }];
