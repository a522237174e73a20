export { MealEditor } from './MealEditor';
export { MergeSheet as MergeOwnFood } from './MergeSheet';
export { OwnFoodEditor } from './OwnFoodEditor';
