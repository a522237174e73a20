export const routes = [
  { name: 'MealEditor', path: 'meal', kind: 'sheet' },
  { name: 'OwnFoodEditor', path: 'own-food', kind: 'sheet' },
  { name: 'MergeOwnFood', path: 'own-food/merge', kind: 'sheet' },
];
