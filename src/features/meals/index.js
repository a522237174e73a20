// Today draws these, so none of them may import the food list or the reader.
export { AddMealCard } from './components/AddMealCard';
export { LogDishButton } from './components/LogDishButton';
export { MealsCard } from './components/MealsCard';
export { useFoodName } from './hooks/useFoodName';
export { useMealHabits } from './hooks/useMealHabits';
