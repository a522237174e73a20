import { loadOnDemand } from '@/shared/components';

export { DayCheckIns } from './components/DayCheckIns';
export { ReintroductionPrompt } from './components/ReintroductionPrompt';

export const FoodTrials = loadOnDemand(() => import('./screens').then((m) => m.FoodTrials));
