export { SyncProvider, useSyncNow, useSyncStatus } from './SyncProvider';
