import { loadOnDemand } from '@/shared/components';

export { PhaseLine } from './components/PhaseLine';

export const BeforeAndSince = loadOnDemand(() => import('./screens').then((m) => m.BeforeAndSince));
