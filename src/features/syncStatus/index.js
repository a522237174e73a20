export { SyncBadge } from './components/SyncBadge';
