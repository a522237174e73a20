import { loadOnDemand } from '@/shared/components';

export { MealDoseChips, useMealDoses } from './components/MealDoseChips';
export { MedicinesCard } from './components/MedicinesCard';
export { PlanOffer } from './components/PlanOffer';
export { RescueDoseChips, useRescueDoses } from './components/RescueDoseChips';

export const PlanPanel = loadOnDemand('PlanPanel');
