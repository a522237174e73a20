export { MealEditor } from './MealEditor';
export { MergeSheet } from './MergeSheet';
export { OwnFoodEditor } from './OwnFoodEditor';
