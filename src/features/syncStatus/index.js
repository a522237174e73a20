import { loadOnDemand } from '@/shared/components';

export { SyncBadge } from './components/SyncBadge';

export const UnsentEntries = loadOnDemand('UnsentEntries');
