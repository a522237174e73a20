export const routes = [{ name: 'FailedChanges', path: 'sync-status', kind: 'page' }];
