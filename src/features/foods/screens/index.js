export { CategoryScreen } from './CategoryScreen';
export { FoodDetailScreen } from './FoodDetailScreen';
export { FoodsScreen } from './FoodsScreen';
export { ToleranceMapScreen } from './ToleranceMapScreen';
