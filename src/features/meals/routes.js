import { loadScreens as load } from './hooks/useReadAhead';

export const routes = [
  { name: 'MealEditor', path: 'meal', kind: 'sheet', load: async () => (await load()).MealEditor },
  { name: 'OwnFoodEditor', path: 'own-food', kind: 'sheet', load: async () => (await load()).OwnFoodEditor },
  { name: 'MergeOwnFood', path: 'own-food/merge', kind: 'sheet', load: async () => (await load()).MergeSheet },
];
