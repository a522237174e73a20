import { loadOnDemand } from '@/shared/components';

export { FactorsCard } from './components/FactorsCard';

export const FactorChoices = loadOnDemand('FactorChoices');
