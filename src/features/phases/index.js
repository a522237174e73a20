import { loadOnDemand } from '@/shared/components';

export { PhaseLine } from './components/PhaseLine';

export const BeforeAndSince = loadOnDemand('BeforeAndSince');
